import { randomUUID } from 'node:crypto';
import MailComposer from 'nodemailer/lib/mail-composer';

/**
 * @typedef {object} SeedMessage A message as every provider's driver takes it.
 * @property {string} [folder] A standard id or another folder's name; `inbox` by default.
 * @property {number | string} [receivedAt] Milliseconds or an ISO time; now by default.
 * @property {boolean} [unread] True by default.
 * @property {boolean} [flagged]
 * @property {string} [raw] The whole message in Base64, in place of the fields below.
 * @property {string} [from] Header text, as are `to`, `cc` and `replyTo`.
 * @property {string | string[]} [to] The account's address by default.
 * @property {string | string[]} [cc]
 * @property {string} [replyTo]
 * @property {string} [subject]
 * @property {string} [text]
 * @property {string} [html]
 * @property {string} [messageId]
 * @property {string | string[]} [references] The last one is also `In-Reply-To`.
 * @property {{name: string, contentType: string, content: string, contentId?: string}[]} [attachments]
 *   `content` is Base64.
 * @property {string} [calendarText] An iTIP message.
 */

/** Returns the `receivedAt` of a seed in milliseconds. */
export const getReceivedAt = ({ receivedAt = Date.now() }) => new Date(receivedAt).getTime();

/**
 * Builds the MIME form of a seed.
 * @param {SeedMessage} seed
 * @param {{email: string}} account
 * @returns {Promise<Buffer>}
 */
export async function buildSeedMessage(seed, { email }) {
  if (seed.raw !== undefined) return Buffer.from(seed.raw, 'base64');
  const { from, to = email, cc, replyTo, subject, text, html, calendarText } = seed;
  const references = [seed.references ?? []].flat().flatMap((value) => value.split(/\s+/));
  const composer = new MailComposer({
    ...{ from, to, cc, replyTo, subject, text, html },
    date: new Date(getReceivedAt(seed)),
    messageId: seed.messageId ?? `<${randomUUID()}@seed.test>`,
    ...(references.length > 0 && { references, inReplyTo: references.at(-1) }),
    attachments: seed.attachments?.map(({ name, contentType, content, contentId }) => ({
      filename: name,
      contentType,
      content: Buffer.from(content, 'base64'),
      cid: contentId,
      contentTransferEncoding: contentType.startsWith('message/') ? '8bit' : 'base64',
    })),
    icalEvent: calendarText && {
      method: /^METHOD:(\w+)/m.exec(calendarText)?.[1] ?? 'REQUEST',
      content: calendarText,
    },
  });
  const raw = await composer.compile().build();
  return Buffer.from(raw.toString('latin1').replace(/\r?\n/g, '\r\n'), 'latin1');
}
