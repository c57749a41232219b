import libmime from 'libmime';
import { DateTime } from 'luxon';
import { getField, parseMime } from '../mail/mime.js';
import { listFlags } from './flags.js';
import { formatLiteral, formatValue, ImapError } from './syntax.js';

const SECTION_PATTERN = /^BODY(?:\.PEEK)?\[(([\d.]*)([A-Z.]*)(?: \((.*)\))?)\](?:<(\d+)\.(\d+)>)?$/;

const listParameters = (parameters) =>
  Object.entries(parameters).flatMap(([name, value]) => [name, libmime.encodeWords(value)]);

function formatEnvelope(root, content) {
  const formatAddress = ({ name, address }) => {
    const [localPart, domain] = address.split('@');
    return formatValue([libmime.encodeWords(name), null, localPart, domain]);
  };
  const formatAddresses = (name) =>
    content?.[name].length ? `(${content[name].map(formatAddress).join('')})` : 'NIL';
  const formatField = (name) => formatValue(getField(root, name));
  return `(${[
    ...['Date', 'Subject'].map(formatField),
    ...['from', 'from', 'from', 'to', 'cc', 'bcc'].map(formatAddresses),
    ...['In-Reply-To', 'Message-ID'].map(formatField),
  ].join(' ')})`;
}

function formatStructure(part) {
  const [type, subtype] = part.type.split('/');
  const parameters = listParameters(part.parameters);
  const { value, params } = part.disposition;
  const disposition = formatValue(value && [value, listParameters(params)]);
  if (part.parts.length > 0) {
    return `(${part.parts.map(formatStructure).join('')} ${formatValue(subtype)} ${formatValue(parameters)} ${disposition} NIL NIL)`;
  }
  const values = [
    type,
    subtype,
    parameters,
    getField(part, 'Content-ID'),
    null,
    part.encoding,
    part.body.length,
  ].map(formatValue);
  const attached = part.type === 'message/rfc822' && parseMime(part.body);
  if (attached) values.push(formatEnvelope(attached), formatStructure(attached));
  if (attached || type === 'text') values.push(part.body.split('\n').length);
  return `(${values.join(' ')} NIL ${disposition} NIL NIL)`;
}

const openAttachedMessage = (part) =>
  part?.type === 'message/rfc822' ? parseMime(part.body) : part;

// Part 1 of a message that is no multipart is its body.
const findPart = (root, numbers) =>
  numbers.reduce((parent, number, depth) => {
    const container = depth > 0 ? openAttachedMessage(parent) : parent;
    return (container?.parts.length ? container.parts : [container])[number - 1];
  }, root);

function readSection(root, path, specifier, fieldNames = '') {
  const part = findPart(root, path.split('.').filter(Boolean));
  if (!part) return '';
  if (specifier === '') return path ? part.body : root.header + root.body;
  if (specifier === 'MIME') return part.header;
  const { header, body, fields } = path ? openAttachedMessage(part) : root;
  if (specifier === 'TEXT') return body;
  if (specifier === 'HEADER') return header;
  if (specifier !== 'HEADER.FIELDS') throw new ImapError(`BAD Unsupported section ${specifier}`);
  const names = fieldNames.replaceAll('"', '').split(' ');
  const lines = fields
    .filter(({ name }) => names.includes(name.toUpperCase()))
    .map(({ line }) => line);
  return `${lines.join('')}\r\n`;
}

const FORMATTERS = {
  UID: ({ uid }) => uid,
  FLAGS: (message) => `(${listFlags(message).join(' ')})`,
  INTERNALDATE: ({ receivedAt }) =>
    DateTime.fromMillis(receivedAt, { zone: 'utc', locale: 'en-US' }).toFormat(
      '"dd-LLL-yyyy HH:mm:ss ZZZ"',
    ),
  'RFC822.SIZE': (message, { raw }) => raw.length,
  ENVELOPE: (message, content) => formatEnvelope(content.root, content),
  BODYSTRUCTURE: (message, { root }) => formatStructure(root),
};

/**
 * Returns the name and value of one item of a FETCH reply.
 * @param {string} item As requested, in upper case.
 * @param {import('../mail/Mailbox.js').Message} message
 * @param {object} content The result of `parseContent`.
 */
export function formatFetchItem(item, message, content) {
  if (FORMATTERS[item]) return `${item} ${FORMATTERS[item](message, content)}`;
  const match = SECTION_PATTERN.exec(item);
  if (!match) throw new ImapError(`BAD Unsupported item ${item}`);
  const [, section, path, specifier, fieldNames, start, length] = match;
  const bytes = readSection(content.root, path, specifier, fieldNames);
  if (!start) return `BODY[${section}] ${formatLiteral(bytes)}`;
  return `BODY[${section}]<${start}> ${formatLiteral(bytes.slice(start, Number(start) + Number(length)))}`;
}
