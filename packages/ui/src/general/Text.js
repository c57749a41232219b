import { TEXT_VARIANTS } from '@daysheaf/config';
import { Text as NativeText, StyleSheet } from 'react-native';
import { createStylesHook, getFontFamily } from '../theme/ThemeProvider.js';

/** Text in a `TEXT_VARIANTS` style. `tone` is a colour token. */
const Text = ({
  variant = 'body',
  tone = 'text',
  headingLevel,
  isCentred,
  style,
  ...textProps
}) => (
  <NativeText
    role={headingLevel && 'heading'}
    aria-level={headingLevel}
    style={[TEXT_STYLES[variant], useToneStyles()[tone], isCentred && styles.centred, style]}
    {...textProps}
  />
);

/** Style sheet of the text variants, for components that render their own text. */
export const TEXT_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, { weight, ...metrics }]) => [
      name,
      { ...metrics, fontFamily: getFontFamily(weight), fontWeight: 'normal', letterSpacing: 0 },
    ]),
  ),
);
const useToneStyles = createStylesHook((colours) =>
  Object.fromEntries(Object.entries(colours).map(([token, color]) => [token, { color }])),
);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });

export default Text;
