import { createFileError } from '../importErrors.js';

const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

// Lines are unfolded before decoding, since a fold can split a UTF-8 sequence (RFC 5545, section
// 3.1). Any run of CR and LF is one line break.
function unfoldLines(bytes) {
  const output = new Uint8Array(bytes.length);
  let length = 0;
  let isAtLineStart = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      isAtLineStart = true;
      continue;
    }
    if (isAtLineStart) {
      isAtLineStart = false;
      if (byte === SPACE || byte === TAB) continue;
      output[length++] = LINE_FEED;
    }
    output[length++] = byte;
  }
  return output.subarray(0, length);
}

/**
 * Decodes an iCalendar file into unfolded lines, separated by `\n`.
 * @param {Uint8Array} bytes
 * @param {{fatal?: boolean}} [options] Unless `fatal`, invalid bytes become U+FFFD.
 * @returns {string}
 * @throws {import('@daysheaf/core').ServiceError} When `bytes` is not UTF-8.
 */
export function decodeContentLines(bytes, { fatal = true } = {}) {
  const unfoldedBytes = unfoldLines(bytes);
  try {
    // With `stream`, a file that ends inside a character is later reported as truncated.
    return new TextDecoder('utf-8', { fatal }).decode(unfoldedBytes, { stream: true });
  } catch {
    throw createFileError(
      'bytes is not valid UTF-8',
      'This file is not UTF-8 text, so it cannot be read as a calendar. Choose an .ics file. If this is one, save it again with the UTF-8 encoding.',
    );
  }
}
