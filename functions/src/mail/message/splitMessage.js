import mailsplit from '@zone-eu/mailsplit';
import { MESSAGE_LIMITS } from './messageLimits.js';

/** An attached message stays one attachment. */
export const SPLITTER_OPTIONS = { ignoreEmbedded: true };

// The splitter pauses only between writes.
const WRITE_BYTES = 65_536;
// A byte order mark and blank lines, read as Latin-1.
const PREFIX_PATTERN = /^(?:\xef\xbb\xbf)?(?:\s+(?=[\w-]+:|From ))?/;

const isTextNode = ({ contentType }) => /^text\/(?:plain|html)$/.test(contentType);
const getDisposition = ({ headers }) => headers.getFirst('Content-Disposition');

// mailparser would merge an inline text file into the body, and drop its name.
function markTextFileAsAttachment(node) {
  if (node.root || !node.filename || !isTextNode(node)) return;
  node.headers.update('Content-Disposition', getDisposition(node).replace(/^[^;]*/, 'attachment'));
}

/**
 * Prepares a message for mailparser, which gives no text at all once it has met a limit.
 * @param {Buffer} raw
 * @returns {Promise<{chunks: object[], isIncomplete: boolean}>} The input of mailsplit's `Joiner`,
 *   up to the point where the message exceeds a limit.
 */
export async function splitMessage(raw) {
  const [prefix] = PREFIX_PATTERN.exec(raw.toString('latin1', 0, 1_000));
  const splitter = new mailsplit.Splitter({ ...SPLITTER_OPTIONS, maxChildNodes: Infinity });
  for (let offset = prefix.length; offset < raw.length; offset += WRITE_BYTES) {
    splitter.write(raw.subarray(offset, offset + WRITE_BYTES));
  }
  splitter.end();
  const chunks = [];
  let remainingPartCount = MESSAGE_LIMITS.partCount;
  // Decoding a body takes many times its size in memory.
  let remainingBodyBytes = MESSAGE_LIMITS.bodyBytes;
  let isInBody = false;
  try {
    for await (const chunk of splitter) {
      if (chunk.type === 'node') {
        markTextFileAsAttachment(chunk);
        isInBody = isTextNode(chunk) && !/^attachment/i.test(getDisposition(chunk));
        remainingPartCount -= 1;
        if (remainingPartCount < 0) return { chunks, isIncomplete: true };
      } else if (chunk.type === 'body' && isInBody) {
        chunk.value = chunk.value.subarray(0, remainingBodyBytes);
        remainingBodyBytes -= chunk.value.length;
      }
      chunks.push(chunk);
      if (remainingBodyBytes === 0) return { chunks, isIncomplete: true };
    }
  } catch {
    return { chunks, isIncomplete: true };
  }
  return { chunks, isIncomplete: false };
}
