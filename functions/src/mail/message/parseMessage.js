import { LIMITS } from '@daysheaf/config';
import { parseInvitation } from '@daysheaf/formats/invitations';
import { decode as decodeCharset } from 'libmime/lib/charset';
import { formatTextBlock } from './html/formatPlainText.js';
import { renderForDisplay, renderForForwarding } from './html/renderHtml.js';
import { MESSAGE_LIMITS } from './messageLimits.js';
import { normaliseLine, parseAddresses, parseSender, parseSubject } from './parseHeaders.js';
import { readContent } from './readContent.js';
import { readMime } from './readMime.js';

const MESSAGE_ID_PATTERN = /<[!-;=?-~]{1,900}>/g;
const CONTENT_TYPE_PATTERN = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/;
const CALENDAR_TYPES = ['text/calendar', 'application/ics'];

function parseMessageIds(value = '') {
  return (value.includes('<') ? value : `<${value.trim()}>`).match(MESSAGE_ID_PATTERN) ?? [];
}

function readHeaders({ headerLines }) {
  const listValues = (name) =>
    headerLines
      .filter(({ key }) => key === name)
      .map(({ line }) => line.slice(line.indexOf(':') + 1));
  const readFirst = (name) => Buffer.from(listValues(name)[0] ?? '', 'latin1');
  const readAddresses = (name) =>
    parseAddresses(Buffer.from(listValues(name).join(', '), 'latin1'), LIMITS.mailRecipientCount);
  const readIds = (name) => parseMessageIds(listValues(name)[0]);
  const references = readIds('references');
  // The first reference identifies the conversation, and the last ones the position in it.
  references.splice(1, references.length - MESSAGE_LIMITS.referenceCount);
  return {
    subject: parseSubject(readFirst('subject')),
    from: parseSender(readFirst('from')),
    to: readAddresses('to'),
    cc: readAddresses('cc'),
    bcc: readAddresses('bcc'),
    replyTo: readAddresses('reply-to'),
    messageId: readIds('message-id')[0] ?? null,
    inReplyTo: readIds('in-reply-to')[0] ?? null,
    references,
  };
}

function describePart({ index, filename, contentType }, inlineIndexes) {
  return {
    index,
    name: normaliseLine(filename ?? '', MESSAGE_LIMITS.fileNameLength),
    contentType: CONTENT_TYPE_PATTERN.test(contentType) ? contentType : 'application/octet-stream',
    isInline: inlineIndexes.has(index),
  };
}

const isCalendarPart = ({ contentType }) => CALENDAR_TYPES.includes(contentType);

function readInvitation(parts, timeZone) {
  const part = parts.find(isCalendarPart);
  if (!part || part.content.length > MESSAGE_LIMITS.calendarBytes) return null;
  const charset = part.headers.get('content-type')?.params.charset;
  return parseInvitation(decodeCharset(part.content, charset), { timeZone });
}

async function formatAttachedMessage({ content }) {
  const mime = await readMime(content.subarray(0, MESSAGE_LIMITS.attachedMessageBytes));
  const { from, subject } = readHeaders(mime);
  const sender = `${from.name} <${from.address}>`.trim();
  return `\n----- Attached message -----\nFrom: ${sender}\nSubject: ${subject}\n\n${readContent(mime).text}`;
}

// A device may have no app that opens an attached message, so its text is shown below the body.
function readAttachedMessages(parts) {
  const messageParts = parts.filter(({ contentType }) => contentType === 'message/rfc822');
  return Promise.all(
    messageParts.slice(0, MESSAGE_LIMITS.attachedMessageCount).map(formatAttachedMessage),
  );
}

/**
 * Parses a message for display. A malformed one gives whatever can be read of it.
 * @param {Buffer} raw
 * @param {{timeZone?: string}} [options] The zone of an invitation's floating times.
 * @returns {Promise<import('@daysheaf/core/mail').MailBody>}
 */
export async function parseMessage(raw, { timeZone = 'UTC' } = {}) {
  const mime = await readMime(raw);
  const headers = readHeaders(mime);
  const content = readContent(mime);
  const { inlineIndexes, ...display } = renderForDisplay(content, {
    ...headers,
    parts: mime.parts,
  });
  const invitation = readInvitation(mime.parts, timeZone);
  const attachments = mime.parts
    .filter((part) => part.filename || !(invitation && isCalendarPart(part)))
    .map((part) => ({ ...describePart(part, inlineIndexes), byteCount: part.content.length }));
  const { text, isShortened } = content;
  const attachedTexts = await readAttachedMessages(mime.parts);
  const html = display.html + attachedTexts.map((item) => formatTextBlock(item)).join('');
  return { ...headers, text, ...display, html, isShortened, attachments, invitation };
}

/**
 * Reads what a forward or a download needs. Indexes are those of `parseMessage`.
 * @param {Buffer} raw
 * @returns {Promise<{text: string, html: string | null, isShortened: boolean,
 *   attachments: {index: number, name: string, contentType: string, content: Buffer,
 *   contentId: string | null, isInline: boolean}[]}>} `html` refers to each inline attachment as
 *   `cid:<contentId>`.
 */
export async function readMessageParts(raw) {
  const mime = await readMime(raw);
  const content = readContent(mime);
  const { html, inlineIndexes } = renderForForwarding(content);
  const attachments = mime.parts.map((part) => ({
    ...describePart(part, inlineIndexes),
    content: part.content,
    contentId: part.cid || null,
  }));
  const { text, isShortened } = content;
  return { text, html: mime.html ? html : null, isShortened, attachments };
}
