import { getOrCompute } from '../getOrCompute.js';

const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Latin, Arabic-Indic, Persian and full-width digits are read in every locale.
const COMMON_DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'];
const EQUIVALENT_SIGNS = {
  '−': '-',
  '–': '-',
  '－': '-',
  '．': '.',
  '，': ',',
  '’': "'",
  '⁄': '/',
};

const symbolsByLanguageTag = new Map();

const replaceCharacters = (text, replacements) =>
  Array.from(text, (character) => replacements[character] ?? character).join('');

const mapToLatin = (digits) => Array.from(digits, (digit, index) => [digit, String(index)]);

// Hermes has no `NumberFormat.formatToParts` on iOS, so the symbols are read from sample texts.
function readSymbols(languageTag) {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const formatSample = (value) => numberFormat.format(value).replace(DIRECTION_MARK_PATTERN, '');
  const digits = Array.from({ length: 10 }, (_, digit) => formatSample(digit));
  const latinDigits = Object.fromEntries([...COMMON_DIGIT_SETS, digits].flatMap(mapToLatin));
  const formatLatin = (value) => replaceCharacters(formatSample(value), latinDigits);
  const groupedSample = formatLatin(1_234_567_890);
  const groups = groupedSample.match(/\d+/g);
  return {
    digits,
    decimal: formatLatin(1.5).replace(/\d/g, ''),
    group: groupedSample.match(/\D/)?.[0] ?? '',
    minus: formatLatin(-1).replace(/\d/g, ''),
    secondaryGroupSize: groups.at(-2)?.length ?? 3,
    minGroupedLength: /\D/.test(formatLatin(1_234)) ? 4 : 5,
    replacements: { ...EQUIVALENT_SIGNS, ...latinDigits },
  };
}

/**
 * Returns the characters and the grouping of numbers in a locale.
 * @param {{languageTag: string}} locale
 * @returns {{digits: string[], decimal: string, group: string, minus: string,
 *   secondaryGroupSize: number, minGroupedLength: number}} `digits[7]` is the locale's 7. `group`
 *   is empty in a locale without grouping. `minGroupedLength` is the digit count of the smallest
 *   integer that is grouped.
 */
export function getNumberSymbols({ languageTag }) {
  return getOrCompute(symbolsByLanguageTag, languageTag, readSymbols);
}

/**
 * Replaces digits, minus signs, apostrophes and spaces with their ASCII equivalents, and removes
 * direction marks. Decimal marks keep their identity: "," does not become ".".
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {string}
 */
export function normaliseCharacters(text, locale) {
  const visibleText = text.replace(DIRECTION_MARK_PATTERN, '').replace(/\s/g, ' ');
  return replaceCharacters(visibleText, getNumberSymbols(locale).replacements);
}

/**
 * Replaces the ASCII digits of `text` with the locale's.
 * @param {string} text
 * @param {{languageTag: string}} locale
 * @returns {string}
 */
export function localiseDigits(text, locale) {
  const { digits } = getNumberSymbols(locale);
  return text.replace(/\d/g, (digit) => digits[digit]);
}
