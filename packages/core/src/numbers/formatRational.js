import Big from 'big.js';
import { getNumberSymbols, localiseDigits } from './numberSymbols.js';

// Decimal exponents that are written without scientific notation.
const MIN_PLAIN_EXPONENT = -7;
const MAX_PLAIN_EXPONENT = 14;

// A constructor with its own settings. Its division truncates, so that only `prec` rounds.
const Decimal = Big();
Decimal.RM = Decimal.roundDown;

function divideMagnitude({ n, d }, digitCount) {
  const [numerator, denominator] = [String(n), String(d)];
  Decimal.DP = Math.max(0, digitCount + denominator.length - numerator.length);
  return new Decimal(numerator).div(denominator);
}

function groupDigits(integer, { group, secondaryGroupSize, minGroupedLength }) {
  if (integer.length < minGroupedLength) return integer;
  return integer.replace(new RegExp(`\\B(?=(\\d{${secondaryGroupSize}})*\\d{3}$)`, 'g'), group);
}

/**
 * Formats an exact value, rounded half away from zero and without trailing zeros. Magnitudes below
 * 1e-7 and from 1e15 use scientific notation ("1.5e21"). Otherwise every integer digit is kept,
 * even beyond `significantDigits`. `parseNumber` reads the result back.
 * @param {import('fraction.js').default} value
 * @param {{languageTag: string}} locale
 * @param {{significantDigits?: number, isGrouped?: boolean}} [options]
 * @returns {string}
 */
export function formatRational(value, locale, { significantDigits = 15, isGrouped = true } = {}) {
  const symbols = getNumberSymbols(locale);
  const quotient = divideMagnitude(value, Math.max(significantDigits, MAX_PLAIN_EXPONENT + 1) + 1);
  const integerDigitCount = quotient.e > MAX_PLAIN_EXPONENT ? 0 : quotient.e + 1;
  const rounded = quotient.prec(
    Math.max(significantDigits, integerDigitCount),
    Decimal.roundHalfUp,
  );
  const isPlain = rounded.e >= MIN_PLAIN_EXPONENT && rounded.e <= MAX_PLAIN_EXPONENT;
  const [mantissa, exponent] = (isPlain ? rounded.toFixed() : rounded.toExponential()).split('e');
  const [integer, decimals] = mantissa.split('.');
  const parts = [
    value.lt(0) ? symbols.minus : '',
    isGrouped ? groupDigits(integer, symbols) : integer,
    decimals ? symbols.decimal + decimals : '',
    exponent ? `e${exponent.replace('+', '').replace('-', symbols.minus)}` : '',
  ];
  return localiseDigits(parts.join(''), locale);
}
