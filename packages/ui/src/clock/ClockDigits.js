import { StyleSheet } from 'react-native';
import Text from '../general/Text.js';
import { getFontFamily } from '../theme/ThemeProvider.js';

/**
 * A running time in large tabular digits of `size` dp, which ignore the system's font scale. Its
 * role, `timer`, is read on request and never announced. Other props go to `Text`.
 */
const ClockDigits = ({ size = 64, style, ...textProps }) => (
  <Text
    role="timer"
    isCentred
    maxFontSizeMultiplier={1}
    style={[styles.digits, { fontSize: size, lineHeight: Math.floor(size * 1.2) }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  digits: { fontFamily: getFontFamily('semibold'), fontVariant: ['tabular-nums'] },
});

export default ClockDigits;
