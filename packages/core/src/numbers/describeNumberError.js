import { LIMITS } from '@daysheaf/config';
import Fraction from 'fraction.js';
import { formatRational } from './formatRational.js';
import { MAX_MAGNITUDE, MIN_MAGNITUDE } from './numberRange.js';

const DESCRIBERS = {
  empty: () => 'Enter a number.',
  notANumber: (format) => `Enter a number, such as ${format(12)} or ${format('2.5')}.`,
  ambiguous: (format) =>
    `This could be read in more than one way. Write it like ${format(1500)} or ${format('1.5')}.`,
  tooLong: (format) => `Use at most ${format(LIMITS.numberLength)} characters.`,
  outOfRange: (format) =>
    `This number is too large or too close to zero. The limits are ${format(MAX_MAGNITUDE)} and ${format(MIN_MAGNITUDE)}.`,
};

/**
 * Returns the message for an error of `parseNumber`, with examples in the locale's notation.
 * @param {'empty' | 'notANumber' | 'ambiguous' | 'tooLong' | 'outOfRange'} error
 * @param {{languageTag: string}} locale
 * @returns {string}
 */
export function describeNumberError(error, locale) {
  return DESCRIBERS[error]((value) =>
    formatRational(new Fraction(value), locale, { isGrouped: false }),
  );
}
