const MAX_KEY_LENGTH = 100;
const TRUE_PATTERN =
  /^(?:true|t|yes|y|x|on|checked|wahr|ja|ein|vrai|oui|verdadei?ro|vero|s[ií]|waar|\[x\]|[✓✔☑✅]\uFE0F?)$/i;
const FALSE_PATTERN =
  /^(?:false|f|no|n|off|unchecked|falsch|nein|aus|faux|non|falso|onwaar|nee|\[ ?\]|☐)$/i;
const BLANK_PATTERN = /^(?:|[-–—]|none|null|nan|nat|#?n\/?a|keine?)$/i;
const TAG_PATTERN = / *"((?:[^"]|""){1,200})" *(?=[,;\n]|$)|[^,;\n]+/g;

/**
 * @param {string} text
 * @returns {string} A key that ignores case, accents, spaces and punctuation other than `%`.
 */
export const getCellKey = (text) =>
  text
    .slice(0, MAX_KEY_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%]/gu, '');

/** @type {(text: string) => boolean} Whether a cell is empty or a word for "no value". */
export const isBlank = (text) => BLANK_PATTERN.test(text);

/**
 * @param {string} text For example `3`, `3.0`, `3,0` or `3.0E+00`.
 * @returns {number | null}
 */
export function parseNumber(text) {
  if (text === '' || text.length > MAX_KEY_LENGTH) return null;
  const digits = text.normalize('NFKC').replace('−', '-').replace(',', '.');
  return /^[+-]?\d{1,15}(?:\.\d*)?(?:e[+-]?0?\d)?$/i.test(digits) ? Number(digits) : null;
}

/**
 * @param {string} text For example `TRUE`, `Yes`, `x` or `1.0`.
 * @returns {boolean | null} Null for an empty cell and for any other text.
 */
export function parseBoolean(text) {
  const number = parseNumber(text);
  if (number === 1 || number === -1 || TRUE_PATTERN.test(text)) return true;
  return number === 0 || FALSE_PATTERN.test(text) ? false : null;
}

/** @type {(text: string) => string} One spelling for `7` and `7.0`; other text is unchanged. */
export const parseKey = (text) => String(parseNumber(text) ?? text);

/**
 * @param {string} text Names between commas or semicolons. A name in quotes is taken as it is.
 * @returns {string[]}
 */
export function splitTags(text) {
  return [...text.matchAll(TAG_PATTERN)]
    .map(([name, quotedName]) => quotedName?.replaceAll('""', '"') ?? name.trim().replace(/^#/, ''))
    .filter(Boolean);
}
