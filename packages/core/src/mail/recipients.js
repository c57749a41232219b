import { joinLines } from './outgoingMessageSchema.js';

/** @typedef {import('./mailTypes.js').MailAddress} MailAddress */

/** The fields of a message that list recipients, in the order of the server's `rejectedIndexes`. */
export const RECIPIENT_FIELDS = Object.freeze(['to', 'cc', 'bcc']);

const ENTRY_PATTERN = /(?:"(?:[^"\\\r\n]|\\.)*"|\([^()\r\n]*\)|[^,;\r\n])+/g;
const ADDRESS_PATTERN = /"(?:[^"\\]|\\.)*"|<([^<>]*)>|[^\s<>"]+/g;

function parseName(text) {
  const name = text.trim().replace(/^"(.*)"$/, (_, quoted) => quoted.replace(/\\(.)/g, '$1'));
  return joinLines(name);
}

// An entry can hold several addresses, such as a row of a spreadsheet.
function parseEntry(entry) {
  const recipients = [];
  let nameStart = 0;
  for (const { 0: token, 1: bracketedAddress, index } of entry.matchAll(ADDRESS_PATTERN)) {
    if (bracketedAddress === undefined && (token[0] === '"' || !token.includes('@'))) continue;
    const address = (bracketedAddress ?? token).trim().replace(/^\(|^mailto:|\)$/gi, '');
    recipients.push({ name: parseName(entry.slice(nameStart, index)), address });
    nameStart = index + token.length;
  }
  const remainder = entry.slice(nameStart).replace(/^\s+\(.*\)/, '');
  return [...recipients, { name: '', address: parseName(remainder) }];
}

/**
 * Parses typed or pasted recipients. Unlike a header parser, it drops no entry: one without an
 * address becomes a recipient whose `address` is invalid, which the user can correct.
 * @param {string} text Entries between commas, semicolons or line breaks.
 * @returns {MailAddress[]}
 */
export function parseRecipients(text) {
  return (text.match(ENTRY_PATTERN) ?? []).flatMap(parseEntry).filter(({ address }) => address);
}

/**
 * @param {MailAddress[]} recipients
 * @param {string[]} [excludedAddresses]
 * @returns {MailAddress[]} The first recipient with each other address, ignoring case.
 */
export function listDistinctRecipients(recipients, excludedAddresses = []) {
  const seenAddresses = new Set(['', ...excludedAddresses].map((address) => address.toLowerCase()));
  return recipients.filter(({ address }) => {
    const isNew = !seenAddresses.has(address.toLowerCase());
    seenAddresses.add(address.toLowerCase());
    return isNew;
  });
}

/**
 * @param {MailAddress} recipient
 * @returns {string} A text that `parseRecipients` reads back.
 */
export function formatRecipient({ name, address }) {
  if (!name || !address) return name || address;
  const needsQuotes = /[",;<>@\\]/.test(name);
  return `${needsQuotes ? `"${name.replace(/["\\]/g, '\\$&')}"` : name} <${address}>`;
}
