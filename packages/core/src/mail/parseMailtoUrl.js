import { joinLines } from './outgoingMessageSchema.js';
import { listDistinctRecipients, parseRecipients } from './recipients.js';

/**
 * Parses a mailto URL (RFC 6068). Other fields than these, such as `attach`, are ignored.
 * @param {string} url
 * @returns {{to: object[], cc: object[], bcc: object[], subject: string, text: string}}
 */
export function parseMailtoUrl(url) {
  const [, path, query] = url.match(/^(?:mailto:)?([^?#]*)\??([^#]*)/i);
  // In a mailto URL, a plus sign is not a space.
  const fields = [
    ...new URLSearchParams(`to=${path.replaceAll('&', '%26')}&${query}`.replaceAll('+', '%2B')),
  ];
  const listValues = (name) =>
    fields.filter(([key]) => key.toLowerCase() === name).map(([, value]) => value);
  const listRecipients = (name) =>
    listDistinctRecipients(listValues(name).flatMap(parseRecipients));
  return {
    to: listRecipients('to'),
    cc: listRecipients('cc'),
    bcc: listRecipients('bcc'),
    subject: joinLines(listValues('subject')[0] ?? ''),
    text: (listValues('body')[0] ?? '').replace(/\r\n?/g, '\n'),
  };
}
