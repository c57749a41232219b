import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import mailsplit from '@zone-eu/mailsplit';
import { MailParser } from 'mailparser';
import { formatPlainText } from './html/formatPlainText.js';
import { MESSAGE_LIMITS } from './messageLimits.js';

// An attached message stays one attachment.
const SPLITTER_OPTIONS = { ignoreEmbedded: true };
const PARSER_OPTIONS = { ...SPLITTER_OPTIONS, skipHtmlToText: true, checksumAlgo: false };
// A byte order mark and blank lines, read as Latin-1.
const PREFIX_PATTERN = /^(?:\xef\xbb\xbf)?(?:\s+(?=[\w-]+:))?/;

class MessageParser extends MailParser {
  remainingTextLength = MESSAGE_LIMITS.htmlLength;

  // Converts the plain parts of a message that also has HTML parts, keeping their indentation.
  textToHtml(text) {
    const start = text.slice(0, this.remainingTextLength);
    this.remainingTextLength -= start.length;
    return formatPlainText(start);
  }
}

// mailparser would merge an inline text file into the body, and drop its name.
function markTextFileAsAttachment(node) {
  if (node.root || !node.filename || !/^text\//.test(node.contentType)) return;
  const disposition = node.headers.getFirst('Content-Disposition');
  node.headers.update('Content-Disposition', disposition.replace(/^[^;]*/, 'attachment'));
}

/**
 * @typedef {object} MimePart
 * @property {number} index
 * @property {string} [filename]
 * @property {string} [cid]
 * @property {string} [contentDisposition]
 * @property {boolean} [related] Whether it is a resource of the HTML.
 * @property {string} contentType
 * @property {Map<string, unknown>} headers
 * @property {Buffer} content
 */

/**
 * Splits and decodes a message. It is read up to the point where it exceeds a limit of the parser.
 * @param {Buffer} raw
 * @returns {Promise<{headerLines: {key: string, line: string}[], text: string, html: string,
 *   parts: MimePart[], isIncomplete: boolean}>} `headerLines` hold bytes as Latin-1.
 */
export async function readMime(raw) {
  const message = { headerLines: [], text: '', html: '', parts: [], isIncomplete: false };

  async function* splitMessage() {
    const splitter = new mailsplit.Splitter(SPLITTER_OPTIONS);
    const chunks = [];
    splitter.on('data', (chunk) => chunks.push(chunk));
    const [prefix] = PREFIX_PATTERN.exec(raw.toString('latin1', 0, 1_000));
    message.isIncomplete = await new Promise((resolve) => {
      splitter.on('end', () => resolve(false)).on('error', () => resolve(true));
      splitter.end(raw.subarray(prefix.length));
    });
    chunks.filter(({ type }) => type === 'node').forEach(markTextFileAsAttachment);
    yield* chunks;
  }

  async function collectContent(items) {
    for await (const item of items) {
      if (item.type === 'text') {
        Object.assign(message, { text: item.text ?? '', html: item.html ?? '' });
      } else {
        const content = await buffer(item.content);
        message.parts.push({ ...item, index: message.parts.length, content });
        item.release();
      }
    }
  }

  const parser = new MessageParser(PARSER_OPTIONS);
  parser.on('headerLines', (headerLines) => Object.assign(message, { headerLines }));
  try {
    await pipeline(splitMessage, new mailsplit.Joiner(), parser, collectContent);
  } catch {
    message.isIncomplete = true;
  }
  return message;
}
