// U+F0B7 is Word's bullet, and U+FE0F follows a symbol that is shown as an emoji.
const BULLET = '[•◦▪▫‣·⁃●○■\\uf0b7]\\ufe0f?\\s*';
// Without a space it needs a word after it, unlike "-5 °C" and "3.x".
const SIGN_OR_NUMBER = '(?:[-*+–—]|\\d{1,3}[.)])(?:\\s+|$|(?=[A-Za-z][a-z]))';
const CHECKBOX = '\\[[ xX]?\\](?!\\S)|[☐☑☒□▢◻◼⬜✓✔✅]\\ufe0f?';
const LIST_MARKER = new RegExp(`^(?:${BULLET}|${SIGN_OR_NUMBER})?(?:${CHECKBOX})?`);

/**
 * @param {string} text Pasted text.
 * @returns {string[]} Its non-empty lines, trimmed, without bullets, numbering or checkboxes.
 */
export function splitTaskLines(text) {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.trim().replace(LIST_MARKER, '').trim())
    .filter(Boolean);
}
