import { LIMITS } from '@daysheaf/config';
import { describeNumberError, formatRational, Fraction } from '../numbers/index.js';

const MAX_QUOTED_LENGTH = 24;

const DESCRIBERS = {
  divisionByZero: () => 'You can’t divide by zero.',
  overflow: ({ format }) => `The result is too large. The limit is ${format('1e100')}.`,
  underflow: ({ format }) => `The result is too close to zero. The limit is ${format('1e-100')}.`,
  secondDecimal: () => 'This number already has a decimal mark.',
  tooManyDigits: ({ format }) =>
    `A number can have up to ${format(LIMITS.calculatorDigitCount)} digits.`,
  tooLong: ({ format }) =>
    `A calculation can have up to ${format(LIMITS.calculatorTokenCount)} numbers and signs.`,
  tooDeep: ({ format }) =>
    `Up to ${format(LIMITS.calculatorNestingDepth)} brackets can be open at once.`,
  clipboardRefused: () => 'The clipboard couldn’t be read. Allow pasting and try again.',
  noNumber: () => 'There’s no number to paste.',
  pasteTooLong: ({ format }) => `Paste up to ${format(LIMITS.calculatorPasteLength)} characters.`,
  numberTooLong: ({ format }) =>
    `A pasted number can have up to ${format(LIMITS.numberLength)} characters.`,
  severalLines: () => 'Paste one line or cell at a time.',
  unknownText: ({ quote }) => `Not pasted: ${quote} isn’t a number or an operator.`,
  notANumber: ({ quote }) => `Not pasted: ${quote} isn’t a number.`,
  missingOperator: ({ quote }) => `Not pasted: an operator is missing before ${quote}.`,
  misplacedSymbol: ({ quote }) => `Not pasted: ${quote} is out of place.`,
  ambiguous: ({ quote }) => `Not pasted: ${quote} could be read in more than one way.`,
  outOfRange: ({ locale }) => describeNumberError('outOfRange', locale),
};

/**
 * @param {{reason: string, text?: string}} error Of a `Calculation` or of `parseExpression`.
 * @param {{languageTag: string}} locale
 * @returns {string} The message for the user.
 */
export function describeCalculatorError({ reason, text = '' }, locale) {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  const format = (value) => formatRational(new Fraction(value), locale);
  return DESCRIBERS[reason]({ format, locale, quote: `“${excerpt}”` });
}
