import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createFileError } from '../../importErrors.js';

const SLICE_BYTES = 16_384;

const createEncodingError = (isCutOff) =>
  createFileError(
    'bytes has an invalid sequence',
    isCutOff
      ? 'This file is cut off in the middle of a character. Export or download it again.'
      : 'This file is not UTF-8 text, so some letters would be wrong. Save it again with the UTF-8 encoding (in Excel, as “CSV UTF-8”).',
  );

/** @type {(bytes: Uint8Array) => string} The WHATWG decode: invalid bytes become U+FFFD. */
export const decodeLoosely = (bytes) => legacyHookDecode(bytes);

/**
 * Decodes UTF-8, or UTF-16 with a byte-order mark.
 * @param {Uint8Array} bytes
 * @yields {string} The text of the next 16 kB.
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile` for invalid bytes.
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

/** @type {(bytes: Uint8Array) => string} Joins `decodeTextSlices`. */
export const decodeText = (bytes) => [...decodeTextSlices(bytes)].join('');

/**
 * Like `decodeText`, for a file that is too large to decode without a pause.
 * @param {Uint8Array} bytes
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<string>} With LF line endings.
 */
export async function decodeLines(bytes, pause) {
  let text = '';
  let endsWithReturn = false;
  for (const slice of decodeTextSlices(bytes)) {
    text += slice.slice(endsWithReturn && slice[0] === '\n' ? 1 : 0).replace(/\r\n?/g, '\n');
    endsWithReturn = slice.endsWith('\r');
    await pause();
  }
  return text;
}
