import Fraction from 'fraction.js';

/** The largest magnitude that is read or shown. */
export const MAX_MAGNITUDE = new Fraction('1e100');
/** The smallest magnitude other than 0 that is read or shown. */
export const MIN_MAGNITUDE = MAX_MAGNITUDE.inverse();

/**
 * Tests whether `value` is 0 or has a magnitude from 1e-100 to 1e100. Both bounds are inclusive,
 * so rounding never takes a value out of the range.
 * @param {Fraction} value
 * @returns {boolean}
 */
export function isInRange(value) {
  const magnitude = value.abs();
  return magnitude.equals(0) || (magnitude.gte(MIN_MAGNITUDE) && magnitude.lte(MAX_MAGNITUDE));
}
