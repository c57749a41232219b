import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createFileError } from '../../importErrors.js';

const SLICE_BYTES = 16_384;
const REPLACEMENT_CHARACTER = '\uFFFD';

const createEncodingError = (isCutOff) =>
  createFileError(
    'bytes has an invalid sequence',
    isCutOff
      ? 'This file is cut off in the middle of a character. Export or download it again.'
      : 'This file is not UTF-8 text, so some letters would be wrong. Save it again with the UTF-8 encoding (in Excel, as “CSV UTF-8”).',
  );

/** @type {(bytes: Uint8Array) => string} The WHATWG decode: invalid bytes become U+FFFD. */
export const decodeLoosely = (bytes) => legacyHookDecode(bytes);

function countMatches(sequence, value, isMatch = () => true) {
  let count = 0;
  for (let at = sequence.indexOf(value); at >= 0; at = sequence.indexOf(value, at + 1)) {
    if (isMatch(at)) count += 1;
  }
  return count;
}

/**
 * @param {Uint8Array} bytes
 * @param {string} text Decoded from `bytes`.
 * @returns {number} How many U+FFFD the decoder inserted. A web clip can hold some of its own.
 */
export function countInvalidSequences(bytes, text) {
  const count = countMatches(text, REPLACEMENT_CHARACTER);
  const isEncoded = (index) => bytes[index + 1] === 0xbf && bytes[index + 2] === 0xbd;
  return count && count - countMatches(bytes, 0xef, isEncoded);
}

/**
 * Decodes UTF-8, or UTF-16 with a byte-order mark.
 * @param {Uint8Array} bytes
 * @returns {string}
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile` for invalid bytes.
 */
export function decodeText(bytes) {
  const text = decodeLoosely(bytes);
  const invalidCount = countInvalidSequences(bytes, text);
  if (invalidCount <= 0) return text;
  throw createEncodingError(invalidCount === 1 && text.endsWith(REPLACEMENT_CHARACTER));
}

/**
 * Like `decodeText`, for a file that is too large to decode without a pause.
 * @param {Uint8Array} bytes
 * @yields {string} The text of the next 16 kB.
 */
export function* decodeTextSlices(bytes) {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
  function decodeSlice(slice) {
    try {
      return decoder.decode(slice, { stream: slice !== undefined });
    } catch {
      throw createEncodingError(slice === undefined);
    }
  }
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield decodeSlice(bytes.subarray(start, start + SLICE_BYTES));
  }
  yield decodeSlice();
}
