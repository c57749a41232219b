/** The number of characters that is parsed between two pauses. */
export const SLICE_LENGTH = 8_192;

/**
 * @param {string} text
 * @yields {string} Its parts of `SLICE_LENGTH` characters.
 */
export function* sliceText(text) {
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    yield text.slice(start, start + SLICE_LENGTH);
  }
}

/**
 * @param {string} text
 * @param {number} start
 * @param {number} [maxLength]
 * @returns {number} The end of a slice from `start`: after its last line, else its last word.
 */
export function findSliceEnd(text, start, maxLength = SLICE_LENGTH) {
  const slice = text.slice(start, start + maxLength);
  if (start + slice.length === text.length) return text.length;
  return start + (slice.lastIndexOf('\n') + 1 || slice.lastIndexOf(' ') + 1 || slice.length);
}
