import { PALETTES } from '@daysheaf/config';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/**
 * Makes the keyboard, system dialogs and the root view follow the app's appearance.
 * @param {{themeMode: string, scheme: string}} appearance
 */
export function applySystemAppearance({ themeMode, scheme }) {
  Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  setBackgroundColorAsync(PALETTES[scheme].background);
}
