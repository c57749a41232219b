import { convertAmount, formatAmount } from '@daysheaf/core/converter';

const RANGE_TEXTS = { tooLarge: 'Too large to show', tooSmall: 'Too small to show' };

/**
 * @param {object | undefined} value The amount as a Fraction, or undefined if there is none.
 * @param {{from: object, to: object, locale: object, significantDigits: number}} options
 * @returns {{text: string, result?: object}} Without `result`, `text` is a dash or a message.
 */
export function describeConversion(value, { from, to, locale, significantDigits }) {
  if (!value) return { text: '–' };
  const { value: result, error } = convertAmount(value, from, to);
  return {
    result,
    text: error ? RANGE_TEXTS[error] : formatAmount(result, locale, significantDigits),
  };
}
