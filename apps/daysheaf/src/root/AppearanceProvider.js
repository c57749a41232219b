import { FONT_FAMILIES, PALETTES } from '@daysheaf/config';
import { ThemeProvider } from '@daysheaf/ui';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';
import { useThemeMode } from '../shared/useThemeMode.js';
import { applySystemAppearance } from './applySystemAppearance';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  [FONT_FAMILIES.semibold]: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  [FONT_FAMILIES.bold]: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

/** Loads the fonts and applies the light or dark scheme. */
const AppearanceProvider = ({ children }) => {
  const { themeMode, scheme } = useThemeMode();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  useLayoutEffect(() => applySystemAppearance({ themeMode, scheme }), [themeMode, scheme]);

  // Only a browser redraws text when its font arrives.
  if (Platform.OS !== 'web' && !areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, overflow: 'hidden', backgroundColor: PALETTES[scheme].background }}>
        {children}
      </View>
    </ThemeProvider>
  );
};

export default AppearanceProvider;
