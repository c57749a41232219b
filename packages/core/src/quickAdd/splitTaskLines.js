const LIST_MARKER =
  /^(?:[•◦▪‣·]\s*|(?:[-*+–—]|\d{1,3}[.)])(?:\s+|$))?(?:\[[ xX]?\](?!\S)|[☐☑☒□])?/u;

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
