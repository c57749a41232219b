import Fraction from 'fraction.js';

/**
 * @typedef {object} Unit A value `x` is `(x + offset) × factor` base units of its category, or
 *   `factor / x` if `isReciprocal`.
 * @property {string} id Stored on devices, so it never changes.
 * @property {string} name The plural, in British spelling.
 * @property {string} symbol
 * @property {Fraction} factor
 * @property {Fraction} [offset]
 * @property {boolean} [isReciprocal]
 * @property {string[]} aliases Further search terms.
 */

/**
 * Creates a unit. `factor` is never a non-integer number, which fraction.js would approximate.
 * @type {(id: string, name: string, symbol: string, factor: Fraction | string | number,
 *   ...aliases: string[]) => Unit}
 */
export const defineUnit = (id, name, symbol, factor, ...aliases) => ({
  id,
  name,
  symbol,
  factor: new Fraction(factor),
  aliases,
});

/** The international inch, in metres. */
export const INCH = new Fraction('0.0254');
/** In metres. */
export const FOOT = INCH.mul(12);
/** In metres. */
export const YARD = FOOT.mul(3);
/** In metres. */
export const MILE = FOOT.mul(5280);
/** In metres. */
export const NAUTICAL_MILE = new Fraction(1852);
/** The avoirdupois pound, in kilograms. */
export const POUND = new Fraction('0.45359237');
/** In seconds. */
export const HOUR = new Fraction(3600);
/** In seconds. */
export const DAY = HOUR.mul(24);
/** In litres. */
export const CUBIC_INCH = INCH.pow(3).mul(1000);
/** In litres. */
export const US_GALLON = CUBIC_INCH.mul(231);
/** In litres. */
export const IMPERIAL_GALLON = new Fraction('4.54609');
/** In metres per second squared. */
export const STANDARD_GRAVITY = new Fraction('9.80665');
/** In newtons. */
export const POUND_FORCE = POUND.mul(STANDARD_GRAVITY);
