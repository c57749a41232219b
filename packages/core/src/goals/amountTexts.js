import { LIMITS } from '@daysheaf/config';
import { describeNumberError, formatRational, Fraction, parseNumber } from '../numbers/index.js';
import { AMOUNT_SCALE, scaleAmount, unscaleAmount } from './goalProgress.js';

/**
 * @param {number} amount
 * @param {{languageTag: string}} locale
 * @returns {string} The text of an input, which `parseAmount` reads back.
 */
export const formatAmountInput = (amount, locale) =>
  formatRational(new Fraction(`${scaleAmount(amount)}/${AMOUNT_SCALE}`), locale);

/**
 * Reads a typed target or entry of either sign. It refuses what it would have to round.
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {{amount: number} | {message: string}} `message` is for the person typing.
 */
export function parseAmount(text, locale) {
  const { value, error } = parseNumber(text, locale);
  if (error && error !== 'outOfRange') return { message: describeNumberError(error, locale) };
  if (error || value.abs().gt(LIMITS.goalAmount)) {
    const [minimum, maximum] = [1 / AMOUNT_SCALE, LIMITS.goalAmount].map((limit) =>
      formatAmountInput(limit, locale),
    );
    return { message: `Enter a number from ${minimum} to ${maximum}.` };
  }
  const { s: sign, n: numerator, d: denominator } = value.mul(AMOUNT_SCALE);
  if (denominator !== 1n) return { message: 'Use at most 3 decimal places.' };
  return { amount: unscaleAmount(sign * numerator) };
}
