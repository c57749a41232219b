import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import mailsplit from '@zone-eu/mailsplit';
import { MailParser } from 'mailparser';
import { formatPlainText } from './html/formatPlainText.js';
import { MESSAGE_LIMITS } from './messageLimits.js';
import { splitMessage, SPLITTER_OPTIONS } from './splitMessage.js';

const PARSER_OPTIONS = { ...SPLITTER_OPTIONS, skipHtmlToText: true, checksumAlgo: false };

class MessageParser extends MailParser {
  remainingTextLength = MESSAGE_LIMITS.htmlLength;

  // Converts the plain parts of a message that also has HTML parts, keeping their indentation.
  textToHtml(text) {
    const start = text.slice(0, this.remainingTextLength);
    this.remainingTextLength -= start.length;
    return formatPlainText(start);
  }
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
  const { chunks, isIncomplete } = await splitMessage(raw);
  const message = { headerLines: [], text: '', html: '', parts: [], isIncomplete };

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
    await pipeline(chunks, new mailsplit.Joiner(), parser, collectContent);
  } catch {
    message.isIncomplete = true;
  }
  return message;
}
