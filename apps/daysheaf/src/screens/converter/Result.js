import { SPACING } from '@daysheaf/config';
import { formatRational } from '@daysheaf/core/numbers';
import { IconButton, Stack, Text, useFormatter } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../shared/useCopyText.js';
import { describeConversion } from './describeConversion.js';
import { MAX_FONT_SCALE, useNumberStyle } from './useNumberStyle.js';

const significantDigits = 12;

/** `value` in the unit `to`. With `isDefault`, it is muted like the placeholder that it converts. */
const Result = ({ value, from, to, isDefault }) => {
  const locale = useFormatter();
  const copyText = useCopyText();
  const { text, result } = describeConversion(value, { from, to, locale, significantDigits });
  const handleCopy = () => {
    const number = formatRational(result, locale, { significantDigits, isGrouped: false });
    copyText(number, `Copied ${number}`);
  };

  return (
    <Stack direction="row" gap="xs" style={styles.row}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label="Result"
        accessibilityValue={{ text }}
        style={styles.result}
      >
        <Text
          selectable
          tone={result && !isDefault ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={useNumberStyle(text)}
        >
          {text}
          {result && (
            <Text tone="textMuted" style={styles.symbol}>
              {' '}
              {to.symbol.replaceAll(' ', '\u00a0')}
            </Text>
          )}
        </Text>
      </View>
      {result && <IconButton icon="copy-outline" label="Copy result" onPress={handleCopy} />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: SPACING.xxl },
  // A nested text's line height would replace that of the number on a phone.
  symbol: { lineHeight: undefined },
  result: { flex: 1, paddingLeft: SPACING.xs },
});

export default Result;
