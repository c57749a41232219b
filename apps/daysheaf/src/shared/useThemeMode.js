import { selectDevicePreference, setDevicePreference } from '@daysheaf/store';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from './useReportingDispatch.js';

/**
 * @returns {{themeMode: 'system' | 'light' | 'dark', scheme: 'light' | 'dark',
 *   setThemeMode: (themeMode: string) => void}}
 */
export function useThemeMode() {
  const dispatch = useReportingDispatch();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode = useSelector((state) => selectDevicePreference(state, 'themeMode')) ?? 'system';
  return {
    themeMode,
    scheme: themeMode === 'system' ? systemScheme : themeMode,
    setThemeMode: (value) => dispatch(setDevicePreference('themeMode', value)),
  };
}
