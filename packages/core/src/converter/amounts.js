import {
  describeNumberError,
  formatRational,
  Fraction,
  getNumberSymbols,
  isIncompleteNumber,
  isInRange,
  localiseDigits,
  normaliseCharacters,
  parseNumber,
} from '../numbers/index.js';

/** @typedef {import('./categories.js').Unit} Unit */

// As in SI writing, four digits are not grouped: de-DE's "1.500 m" is easily misread as 1.5 m.
const MIN_GROUPED_MAGNITUDE = 10_000;

function describeDomainError(value, { categoryId, offset, symbol }, locale) {
  if (categoryId === 'fuelEconomy' && value.lte(0)) return 'Fuel economy must be more than zero.';
  if (categoryId !== 'temperature') return null;
  const absoluteZero = new Fraction(offset ?? 0).neg();
  return value.lt(absoluteZero)
    ? `That is below absolute zero (${formatRational(absoluteZero, locale)} ${symbol}).`
    : null;
}

/**
 * Parses the amount field and checks that `unit` can have that value.
 * @param {string} text
 * @param {Unit} unit
 * @param {{languageTag: string}} locale
 * @returns {{value: Fraction} | {message: string, isIncomplete: boolean}} With `isIncomplete`,
 *   `text` is the start of a number.
 */
export function readAmount(text, unit, locale) {
  const { value, error } = parseNumber(text, locale);
  if (error) {
    const isIncomplete = isIncompleteNumber(text, locale);
    return { message: describeNumberError(error, locale), isIncomplete };
  }
  const message = describeDomainError(value, unit, locale);
  return message ? { message, isIncomplete: false } : { value };
}

/**
 * Converts exactly between two units of one category.
 * @param {Fraction} value A value that `readAmount` accepts for `from`.
 * @param {Unit} from
 * @param {Unit} to
 * @returns {{value: Fraction} | {error: 'tooLarge' | 'tooSmall'}}
 */
export function convertAmount(value, from, to) {
  const base = from.isReciprocal
    ? from.factor.div(value)
    : value.add(from.offset ?? 0).mul(from.factor);
  const result = to.isReciprocal ? to.factor.div(base) : base.div(to.factor).sub(to.offset ?? 0);
  if (isInRange(result)) return { value: result };
  return { error: result.abs().gt(1) ? 'tooLarge' : 'tooSmall' };
}

/**
 * Formats a converted value for display.
 * @param {Fraction} value
 * @param {{languageTag: string}} locale
 * @param {number} significantDigits
 * @returns {string}
 */
export function formatAmount(value, locale, significantDigits) {
  const isGrouped = value.abs().gte(MIN_GROUPED_MAGNITUDE);
  return formatRational(value, locale, { significantDigits, isGrouped });
}

/**
 * Adds or removes the leading minus sign of typed text.
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {string}
 */
export function toggleSign(text, locale) {
  const plainText = normaliseCharacters(text, locale).trimStart();
  const unsignedText = localiseDigits(plainText.replace(/^[+-]/, ''), locale);
  return plainText.startsWith('-') ? unsignedText : getNumberSymbols(locale).minus + unsignedText;
}
