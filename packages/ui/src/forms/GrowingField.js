import { RADII, SPACING, TEXT_VARIANTS } from '@daysheaf/config';
import { Platform, TextInput } from 'react-native';
import { TEXT_STYLES } from '../general/Text.js';
import { createStylesHook, useColours } from '../theme/ThemeProvider.js';

// Browsers report this key code while an input method handles the key.
const COMPOSITION_KEY_CODE = 229;

/**
 * An input that Enter submits. It grows with its text and keeps the line breaks of a paste. With
 * `isHeading` it is large and has no frame; its caret shows the focus.
 */
const GrowingField = ({ label, isHeading, isInvalid, onSubmit, ...inputProps }) => {
  const styles = useStyles();
  // react-native-web has no `submitBehavior`.
  const handleKeyPress = (event) => {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSITION_KEY_CODE) return;
    event.preventDefault();
    onSubmit();
  };
  const submitProps =
    Platform.OS === 'web'
      ? { rows: 1, onKeyPress: handleKeyPress }
      : { submitBehavior: 'submit', onSubmitEditing: () => onSubmit() };

  return (
    <TextInput
      multiline
      aria-label={label}
      aria-invalid={isInvalid}
      enterKeyHint="done"
      autoComplete="off"
      maxFontSizeMultiplier={2}
      placeholderTextColor={useColours().textMuted}
      style={[
        TEXT_STYLES.body,
        styles.input,
        isHeading && [TEXT_STYLES.headline, styles.heading],
        isInvalid && styles.invalid,
      ]}
      {...submitProps}
      {...inputProps}
    />
  );
};

const useStyles = createStylesHook((colours) => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    maxHeight: 144,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.ms,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    borderRadius: RADII.card,
    outlineColor: colours.accent,
    backgroundColor: colours.background,
    color: colours.text,
    ...Platform.select({ web: { fieldSizing: 'content', minWidth: 0 } }),
  },
  heading: {
    maxHeight: 3 * TEXT_VARIANTS.headline.lineHeight + 2 * SPACING.sm,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colours.surface,
  },
  invalid: { borderColor: colours.error, outlineColor: colours.error },
}));

export default GrowingField;
