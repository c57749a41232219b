const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * @param {string} text
 * @returns {number} The size of `text` in UTF-8.
 */
export function getByteCount(text) {
  return new TextEncoder().encode(text).length;
}

/**
 * Tests the UTF-8 size of `text`, without encoding a text that is too short to reach the limit.
 * @param {string} text
 * @param {number} maxByteCount
 * @returns {boolean}
 */
export function exceedsByteCount(text, maxByteCount) {
  return text.length * MAX_BYTES_PER_CODE_UNIT > maxByteCount && getByteCount(text) > maxByteCount;
}
