import { createFileError } from '../importErrors.js';

const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const CHUNK_BYTE_COUNT = 32_768;

// Lines are unfolded before decoding, since a fold can split a UTF-8 sequence (RFC 5545, section
// 3.1). Any run of CR and LF is one line break.
function unfoldLines(bytes, state) {
  const output = new Uint8Array(bytes.length + 1);
  let length = 0;
  let { isAtLineStart } = state;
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
  state.isAtLineStart = isAtLineStart;
  return output.subarray(0, length);
}

function decodeChunk(decoder, bytes) {
  try {
    // With `stream`, a file that ends inside a character is later reported as truncated.
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw createFileError(
      'bytes is not valid UTF-8',
      'This file is not UTF-8 text, so it cannot be read as a calendar. Choose an .ics file. If this is one, save it again with the UTF-8 encoding.',
    );
  }
}

/**
 * Decodes an iCalendar file into blocks of whole unfolded lines, separated by `\n`.
 * @param {Uint8Array} bytes
 * @param {{fatal?: boolean, maxLineLength?: number}} [options] Unless `fatal`, invalid bytes become
 *   U+FFFD. A line is cut somewhere after `maxLineLength` characters.
 * @returns {import('../steps.js').Steps<string[]>}
 * @throws {import('@daysheaf/core').ServiceError} When `bytes` is not UTF-8.
 */
export function* decodeContentLines(bytes, { fatal = true, maxLineLength = Infinity } = {}) {
  const decoder = new TextDecoder('utf-8', { fatal });
  const state = { isAtLineStart: false };
  const blocks = [];
  let openLine = '';
  for (let index = 0; index < bytes.length; index += CHUNK_BYTE_COUNT) {
    const chunk = unfoldLines(bytes.subarray(index, index + CHUNK_BYTE_COUNT), state);
    const text = decodeChunk(decoder, chunk);
    const isFull = openLine.length > maxLineLength;
    const lastBreakIndex = text.lastIndexOf('\n');
    if (lastBreakIndex >= 0) {
      blocks.push(openLine + text.slice(isFull ? text.indexOf('\n') : 0, lastBreakIndex));
      openLine = text.slice(lastBreakIndex + 1);
    } else if (!isFull) {
      openLine += text;
    }
    yield;
  }
  return [...blocks, openLine];
}
