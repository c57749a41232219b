import { toByteArray } from 'base64-js';
import { sliceText } from './sliceText.js';

/**
 * Decodes Base64 in slices, ignoring white space and padding.
 * @param {Iterable<string>} parts
 * @yields {Uint8Array}
 */
export function* decodeBase64(parts) {
  let remainder = '';
  for (const part of parts) {
    for (const slice of sliceText(part)) {
      const text = remainder + slice.replace(/[^A-Za-z\d+/_-]+/g, '');
      const length = text.length - (text.length % 4);
      remainder = text.slice(length);
      yield toByteArray(text.slice(0, length));
    }
  }
  if (remainder.length > 1) yield toByteArray(remainder.padEnd(4, '='));
}

/**
 * @param {Iterable<Uint8Array>} chunks
 * @returns {Uint8Array}
 */
export function joinBytes(chunks) {
  const parts = [...chunks];
  const bytes = new Uint8Array(parts.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
