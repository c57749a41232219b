// Letters that Unicode does not decompose.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_PATTERN = /[\u0300-\u036f]|[ßæœøłđıς’]/g;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** @type {(text: string) => string} In lower case and without diacritics. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, (letter) => BASE_LETTERS[letter] ?? '');
}

/** @type {(query: string | undefined) => string[]} The folded words of a query. */
export const listWords = (query = '') => foldText(query).split(/\s+/).filter(Boolean);
