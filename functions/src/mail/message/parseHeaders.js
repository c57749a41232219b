import { LIMITS, MAIL } from '@daysheaf/config';
import { truncateText } from '@daysheaf/formats/truncateText';
import libmime from 'libmime';
import { parseAddressHeader } from 'mailparser';

const MAX_NAME_LENGTH = 200;
const MAX_LISTED_RECIPIENT_COUNT = 20;
const MAX_SOURCE_LENGTH = 8_000;
const SOURCE_LENGTH_PER_ADDRESS = 200;

// Directional overrides can disguise a name, such as the extension of a file.
const DIRECTIONAL_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const LINE_BREAKS_AND_CONTROLS = /(?:(?!\t)[\p{Cc}\u2028\u2029])+/gu;
// Newsletters pad their preview text with these. A joiner after a visible character has a meaning.
const INVISIBLE_PADDING =
  /\u034f|[\u00ad\u200b\u2060\ufeff]|(?<![\p{L}\p{M}\p{S}])[\u200c-\u200f]/gu;

/**
 * @param {string} text Decoded.
 * @param {number} maxLength
 * @returns {string} One line without control characters.
 */
export function normaliseLine(text, maxLength) {
  return truncateText(text, maxLength)
    .replace(DIRECTIONAL_OVERRIDES, '')
    .replace(LINE_BREAKS_AND_CONTROLS, ' ')
    .trim();
}

// Header bytes are UTF-8 (RFC 6532), except in an encoded word, which names its own charset.
function decodeHeaderBytes(bytes) {
  const escapeByte = (character) => `=${character.charCodeAt(0).toString(16)}`;
  const text = bytes
    .toString('latin1')
    .replace(/=\?[\w-]+\?Q\?[^?]*\?=/gi, (word) => word.replace(/[\x80-\xff]/g, escapeByte));
  return Buffer.from(text, 'latin1').toString();
}

function unfoldValue(value, maxLength) {
  const text = Buffer.isBuffer(value) ? decodeHeaderBytes(value.subarray(0, maxLength)) : value;
  return (text ?? '').slice(0, maxLength).replace(/\r?\n[ \t]/g, ' ');
}

/** Decodes the value of a Subject header. */
export function parseSubject(value) {
  const subject = libmime.decodeWords(unfoldValue(value, MAX_SOURCE_LENGTH));
  return normaliseLine(subject, LIMITS.mailSubjectLength);
}

/**
 * Decodes the value of an address header. A group is replaced by its members.
 * @param {string | Buffer | undefined} value
 * @param {number} maxCount
 * @returns {import('@daysheaf/core/mail').MailAddress[]}
 */
export function parseAddresses(value, maxCount) {
  const text = unfoldValue(value, MAX_SOURCE_LENGTH + maxCount * SOURCE_LENGTH_PER_ADDRESS);
  return parseAddressHeader(text, { flatten: true })
    .value.slice(0, maxCount)
    .map(({ name, address }) => ({
      name: normaliseLine(name ?? '', MAX_NAME_LENGTH),
      address: normaliseLine(address ?? '', LIMITS.emailLength),
    }))
    .filter(({ name, address }) => name || address);
}

/** Decodes the value of a From header. Both fields are empty if it names nobody. */
export function parseSender(value) {
  const senders = parseAddresses(value, MAX_LISTED_RECIPIENT_COUNT);
  return senders.find(({ address }) => address) ?? senders[0] ?? { name: '', address: '' };
}

/**
 * @param {Record<'from' | 'to' | 'cc' | 'subject', string | Buffer | undefined>} values Raw or
 *   already decoded.
 * @returns {Pick<import('@daysheaf/core/mail').MailHeader, 'from' | 'to' | 'subject'>}
 */
export function parseHeaderFields({ from, to, cc, subject }) {
  const recipients = [to, cc].flatMap((value) => parseAddresses(value, MAX_LISTED_RECIPIENT_COUNT));
  return {
    from: parseSender(from),
    to: recipients.slice(0, MAX_LISTED_RECIPIENT_COUNT),
    subject: parseSubject(subject),
  };
}

/**
 * @param {string | undefined} text The start of a body.
 * @returns {string} A MailHeader's `snippet`, without quoted lines if there are others.
 */
export function createSnippet(text) {
  const source = (text ?? '').trimStart().slice(0, MAX_SOURCE_LENGTH);
  const ownText = source.replace(/^>(?:[ >].*)?$/gm, '').trim() || source;
  const line = ownText.replace(INVISIBLE_PADDING, '').replace(/\s+/g, ' ').trim();
  return normaliseLine(line, MAIL.snippetLength);
}
