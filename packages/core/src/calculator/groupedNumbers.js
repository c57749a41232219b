// A typed text writes the locale's grouping mark as "," and its decimal mark as ".".
const ONE_MARK_PATTERN = /^\d+,\d*$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/;
// Indian notation has groups of two digits before the last group.
const GROUPED_PREFIX_PATTERN = /^[1-9]\d{0,2}(,\d{2,3})+$/;

/**
 * Converts a typed text to a token. As in `parseNumber`, a lone grouping mark is a decimal mark
 * where it cannot be grouping, so "1,5" is 1.5 and "1,500" is 1500.
 * @param {string} typedText
 * @returns {import('./tokens.js').Token}
 */
export function convertTypedText(typedText) {
  const isDecimal = ONE_MARK_PATTERN.test(typedText) && !GROUPED_INTEGER_PATTERN.test(typedText);
  return typedText.replaceAll(',', isDecimal ? '.' : '');
}

/**
 * @param {string} typedText It has a grouping mark.
 * @param {string} key A digit, `.`, `,` or `backspace`.
 * @returns {string | null} The text after the key, or null if no further mark can follow.
 */
export function editTypedText(typedText, key) {
  if (key === 'backspace') return typedText.slice(0, -1);
  const pattern = { '.': GROUPED_INTEGER_PATTERN, ',': GROUPED_PREFIX_PATTERN }[key];
  return pattern && !pattern.test(typedText) ? null : typedText + key;
}
