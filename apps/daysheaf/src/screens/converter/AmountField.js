import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { toggleSign } from '@daysheaf/core/converter';
import { formatRational, getNumberSymbols, localiseDigits } from '@daysheaf/core/numbers';
import {
  createStylesHook,
  FormField,
  IconButton,
  Stack,
  Text,
  Touchable,
  useColours,
  useFormatter,
} from '@daysheaf/ui';
import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, useNumberStyle } from './useNumberStyle.js';

/** Whether `text` has one group separator, which a user could have meant as a decimal mark. */
const hasDoubtfulGrouping = (text, locale) =>
  /^\s*[+−-]?[1-9]\d{0,2}([.,])\d{3}\s*$/.exec(text)?.[1] === getNumberSymbols(locale).group;

/** The typed amount. `amount` is its `readAmount` result. The decimal keypad has no minus key. */
const AmountField = ({ text, defaultText, amount, onChange }) => {
  const styles = useStyles();
  const locale = useFormatter();
  const inputRef = useRef(null);
  const [isEditing, setIsEditing] = useState(false);
  const error = amount.isIncomplete && isEditing ? undefined : amount.message;
  const formatPlainly = (value) => formatRational(value, locale, { isGrouped: false });
  const replaceText = (newText) => {
    onChange(newText);
    inputRef.current.focus();
  };

  return (
    <FormField error={error}>
      <Stack direction="row">
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            aria-label="Amount"
            aria-invalid={Boolean(error)}
            value={text}
            placeholder={localiseDigits(defaultText, locale)}
            placeholderTextColor={useColours().textMuted}
            inputMode="decimal"
            enterKeyHint="done"
            autoComplete="off"
            autoCorrect={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={onChange}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
            style={[styles.input, useNumberStyle(text), error && styles.invalid]}
          />
          {text !== '' && (
            <View style={styles.clearButton}>
              <IconButton icon="close" label="Clear amount" onPress={() => replaceText('')} />
            </View>
          )}
        </View>
        <Touchable
          aria-label="Change sign"
          onPress={() => replaceText(toggleSign(text, locale))}
          style={styles.signButton}
        >
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            +/−
          </Text>
        </Touchable>
      </Stack>
      {amount.value && hasDoubtfulGrouping(text, locale) && (
        <Text variant="small" tone="textMuted">
          Read as {formatPlainly(amount.value)}, not {formatPlainly(amount.value.div(1000))}.
        </Text>
      )}
    </FormField>
  );
};

const useStyles = createStylesHook((colours) => {
  const frame = {
    minHeight: 56,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    borderRadius: RADII.card,
  };
  return {
    field: { flex: 1, justifyContent: 'center' },
    input: {
      ...frame,
      paddingVertical: 0,
      paddingLeft: SPACING.ms,
      paddingRight: LAYOUT.touchTarget,
      outlineColor: colours.accent,
      color: colours.text,
    },
    invalid: { borderColor: colours.error, outlineColor: colours.error },
    clearButton: { position: 'absolute', right: 0 },
    signButton: { ...frame, alignItems: 'center', justifyContent: 'center' },
  };
});

export default AmountField;
