import { LAYOUT } from '@daysheaf/config';
import { Platform, TextInput } from 'react-native';
import { TEXT_STYLES } from '../general/Text.js';
import { createStylesHook, useColours } from '../theme/ThemeProvider.js';

/** A text input without a frame; its caret shows the focus. A multiline one grows with its text. */
const PlainInput = ({ label, style, ...inputProps }) => {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={useColours().textMuted}
      scrollEnabled={false}
      style={[TEXT_STYLES.body, styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
};

const useStyles = createStylesHook((colours) => ({
  input: {
    minHeight: LAYOUT.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colours.text,
  },
  multiline: { verticalAlign: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
}));

export default PlainInput;
