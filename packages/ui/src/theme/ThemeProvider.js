import { FONT_FAMILIES, PALETTES } from '@daysheaf/config';
import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

const ColoursContext = createContext(PALETTES.light);

/**
 * @param {'regular' | 'semibold' | 'bold'} weight
 * @returns {string} The `fontFamily` value. The web shows the system font until the file loads.
 */
export function getFontFamily(weight) {
  return FONT_FAMILIES[weight] + (Platform.OS === 'web' ? ', system-ui, sans-serif' : '');
}

// Sets every colour that Button and TextField read. Paper's Babel plugin does not map
// `MD3DarkTheme`, so importing that would bundle all of Paper.
function createPaperTheme(scheme) {
  const colours = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colours.accent,
      onPrimary: colours.textOnAccent,
      background: colours.surface,
      onSurface: colours.text,
      onSurfaceVariant: colours.textMuted,
      surfaceDisabled: colours.hoverFill,
      onSurfaceDisabled: colours.textMuted,
      outline: colours.controlBorder,
      error: colours.error,
    },
  };
}

const PAPER_THEMES = { light: createPaperTheme('light'), dark: createPaperTheme('dark') };

/** Supplies the colour tokens of `scheme` (`light` or `dark`) to the components and to Paper. */
export const ThemeProvider = ({ scheme, children }) => (
  <ColoursContext value={PALETTES[scheme]}>
    <PaperThemeProvider theme={PAPER_THEMES[scheme]}>{children}</PaperThemeProvider>
  </ColoursContext>
);

/** @returns {Record<string, string>} The colour tokens of the current scheme. */
export const useColours = () => useContext(ColoursContext);

/**
 * Creates a hook that returns a style sheet, built once per colour scheme.
 * @param {(colours: Record<string, string>) => object} createStyles
 * @returns {() => object}
 */
export function createStylesHook(createStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const colours = useColours();
    if (!styleSheets.has(colours))
      styleSheets.set(colours, StyleSheet.create(createStyles(colours)));
    return styleSheets.get(colours);
  };
}
