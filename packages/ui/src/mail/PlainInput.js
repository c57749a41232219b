import { LAYOUT } from '@daysheaf/config';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { TEXT_STYLES } from '../general/Text.js';
import { createStylesHook, useColours } from '../theme/ThemeProvider.js';

/** A text input without a frame; its caret shows the focus. A multiline one grows with its text. */
const PlainInput = ({ ref, label, autoFocus, style, ...inputProps }) => {
  const styles = useStyles();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  // On the web, a modal that closes as this mounts would take back the focus of `autoFocus`.
  useEffect(() => {
    if (autoFocus) inputRef.current.focus();
  }, [autoFocus]);

  return (
    <TextInput
      ref={inputRef}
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
