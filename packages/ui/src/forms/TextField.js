import { RADII, SPACING } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { getFontFamily } from '../theme/ThemeProvider.js';
import FormField from './FormField.js';

/**
 * A labelled text input. With `isLabelHidden`, `label` is only its accessible name. `isLarge` is
 * for a form's one main value.
 */
const TextField = ({ label, isLabelHidden = false, isLarge, error, style, ...inputProps }) => (
  <FormField label={isLabelHidden ? undefined : label} error={error} style={style}>
    <TextInput
      mode="outlined"
      aria-label={label}
      aria-invalid={Boolean(error)}
      error={Boolean(error)}
      maxFontSizeMultiplier={isLarge ? 1.2 : 2}
      outlineStyle={styles.outline}
      style={[!inputProps.multiline && styles.singleLine, isLarge && styles.large]}
      contentStyle={[styles.content, inputProps.multiline && styles.multiline]}
      {...inputProps}
    />
  </FormField>
);

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.card },
  content: { fontFamily: getFontFamily('regular'), letterSpacing: 0, minWidth: 0 },
  singleLine: { height: 48 },
  large: { height: 72, fontSize: 40, textAlign: 'center' },
  multiline: { minHeight: 120, paddingTop: SPACING.ms, paddingBottom: SPACING.ms },
});

export default TextField;
