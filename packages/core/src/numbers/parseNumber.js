import { LIMITS } from '@daysheaf/config';
import Fraction from 'fraction.js';
import { isInRange } from './numberRange.js';
import { getNumberSymbols, normaliseCharacters } from './numberSymbols.js';

const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?\/ ?([1-9]\d*)$/;
const EXPONENT_PATTERN = /^(.*?)(?:e([+-]?\d+))?$/i;
// Groups of three digits, or the Indian groups of two before the last three.
const GROUPED_INTEGER_PATTERN = /^[1-9](?:\d{0,2}(\D)\d{3}(?:\1\d{3})*|\d?(\D)(?:\d\d\2)+\d{3})$/;
const DECIMAL_MARK_PATTERN = /^(.*?)(?:([.,٫])(\d*))?$/;
// Separators that are no locale's decimal mark.
const NEUTRAL_SEPARATORS = [' ', "'", '٬'];
// Refused before any power is computed. No mantissa within the length limit can compensate for it.
const MAX_EXPONENT = 999;
// Endings that complete a digit group, an exponent or a fraction.
const COMPLETIONS = ['1', '11', '111', '/999'];

function readInteger(text, separators) {
  if (/^\d*$/.test(text)) return text;
  const match = GROUPED_INTEGER_PATTERN.exec(text);
  return match && separators.includes(match[1] ?? match[2]) ? text.replace(/\D/g, '') : null;
}

function parseMantissa(text, hasExponent, locale) {
  if (!/\d/.test(text)) return { error: 'notANumber' };
  const { decimal, group } = getNumberSymbols(locale);
  const separators = [...NEUTRAL_SEPARATORS, group];
  const digits = hasExponent && /[.,]/.test(text) ? null : readInteger(text, separators);
  if (digits) return { value: new Fraction(digits) };

  const [, integerText, mark, decimals] = DECIMAL_MARK_PATTERN.exec(text);
  const isOtherMark = mark !== decimal;
  const integer = readInteger(integerText, isOtherMark ? NEUTRAL_SEPARATORS : separators);
  if (integer === null) {
    return { error: /^\d+([.,٫' ]\d+)+$/.test(text) ? 'ambiguous' : 'notANumber' };
  }
  if (isOtherMark && GROUPED_INTEGER_PATTERN.test(text)) return { error: 'ambiguous' };
  return { value: new Fraction(`0${integer}.${decimals}0`) };
}

function parseMagnitude(text, locale) {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    const [, whole, numerator, denominator] = fractionMatch;
    const fraction = new Fraction(`${numerator}/${denominator}`);
    // "1 500/3" could also be 1500/3.
    return whole && fraction.gte(1) ? { error: 'ambiguous' } : { value: fraction.add(whole ?? 0) };
  }
  const [, mantissa, exponent] = EXPONENT_PATTERN.exec(text);
  const result = parseMantissa(mantissa, exponent !== undefined, locale);
  if (result.error || exponent === undefined) return result;
  if (Math.abs(Number(exponent)) > MAX_EXPONENT) return { error: 'outOfRange' };
  return { value: result.value.mul(`1e${exponent}`) };
}

/**
 * Parses typed or pasted text exactly: a sign, the locale's digits and grouping, an exponent, and
 * fractions ("1/2", "1 1/2", "½"). Another locale's decimal mark is accepted where it cannot be
 * grouping: in de-DE, "1.5" is 1.5 and "1.500" is 1500. A trailing decimal mark is ignored.
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {{value: Fraction} |
 *   {error: 'empty' | 'notANumber' | 'ambiguous' | 'tooLong' | 'outOfRange'}}
 */
export function parseNumber(text, locale) {
  if (text.length > LIMITS.numberLength) return { error: 'tooLong' };
  const expandedText = text.replace(
    VULGAR_FRACTION_PATTERN,
    (sign) => ` ${sign.normalize('NFKD')} `,
  );
  const plainText = normaliseCharacters(expandedText, locale).replace(/ +/g, ' ').trim();
  if (!plainText) return { error: 'empty' };
  const { value, error } = parseMagnitude(plainText.replace(/^[+-] ?/, ''), locale);
  if (error) return { error };
  if (!isInRange(value)) return { error: 'outOfRange' };
  return { value: plainText.startsWith('-') ? value.neg() : value };
}

/**
 * Tests whether `text` is not a number yet but is the start of one, such as "-", "1e" or "1 1/".
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {boolean}
 */
export function isIncompleteNumber(text, locale) {
  const isValid = (ending) => !parseNumber(text + ending, locale).error;
  return !isValid('') && COMPLETIONS.some(isValid);
}
