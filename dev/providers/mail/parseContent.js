import { compile } from 'html-to-text';
import parseAddresses from 'nodemailer/lib/addressparser';
import { decodeBody, decodeField, getField, getFileName, listLeaves, parseMime } from './mime.js';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
  ],
  limits: { maxDepth: 100 },
});

function decodeText(part) {
  const bytes = decodeBody(part);
  try {
    return new TextDecoder(part.parameters.charset).decode(bytes);
  } catch {
    return bytes.toString();
  }
}

function readText(root) {
  const findPart = (type) =>
    listLeaves(root).find((part) => part.type === type && !getFileName(part));
  const [plainPart, htmlPart] = ['text/plain', 'text/html'].map(findPart);
  if (plainPart) return decodeText(plainPart);
  return htmlPart ? convertHtml(decodeText(htmlPart)) : '';
}

/**
 * Reads what a mail server indexes of a message. Addresses are arrays of `{name, address}`.
 * @param {Buffer} raw
 */
export function parseContent(raw) {
  const root = parseMime(raw.toString('latin1'));
  const [from, to, cc, bcc] = ['From', 'To', 'Cc', 'Bcc'].map((field) =>
    parseAddresses(getField(root, field), { flatten: true }).map(({ name, address }) => ({
      name: decodeField(name),
      address: decodeField(address),
    })),
  );
  const text = readText(root);
  return {
    ...{ raw, root, from, to, cc, bcc, text },
    preview: text.slice(0, 2_000).replace(/\s+/g, ' ').trim(),
    hasAttachments: listLeaves(root).some(
      (part) => getFileName(part) && !getField(part, 'Content-ID'),
    ),
    subject: decodeField(getField(root, 'Subject')),
    messageId: getField(root, 'Message-ID'),
    references:
      `${getField(root, 'References')} ${getField(root, 'In-Reply-To')}`.match(/<[^>]+>/g) ?? [],
  };
}

/** Returns the addresses in To, Cc and Bcc, each once. */
export const listRecipients = ({ to, cc, bcc }) => [
  ...new Set([...to, ...cc, ...bcc].map(({ name, address }) => address || name)),
];

/** Returns whether Gmail and Graph accept `recipients`: 1 to 500 well-formed addresses. */
export const isDeliverable = (recipients) =>
  recipients.length > 0 &&
  recipients.length <= 500 &&
  recipients.every((address) => /^[^\s@]+@[^\s@]+$/.test(address));

/** Returns whether one of the content's `fields` has the whole words of `phrase`, ignoring case. */
export function containsPhrase(content, fields, phrase) {
  const source = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const pattern = new RegExp(
    `${/^\w/.test(phrase) ? '\\b' : ''}${source}${/\w$/.test(phrase) ? '\\b' : ''}`,
    'iu',
  );
  return fields
    .flatMap((field) => content[field])
    .some((value) =>
      pattern.test(typeof value === 'string' ? value : `${value.name} ${value.address}`),
    );
}
