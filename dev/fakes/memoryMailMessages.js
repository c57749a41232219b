import { MAIL } from '@daysheaf/config';

/**
 * @param {number} sequence Unique in the mailbox.
 * @param {object} fields Those of a `MailHeader`, and `cc`, `text`, `attachments` (`{name,
 *   contentType, content}`, in Base64), `body` (properties of its `MailBody`) and, for Gmail,
 *   `folderIds`.
 * @returns {object} A message of a `MemoryMailbox`.
 */
export function createStoredMessage(sequence, { folderId = 'inbox', ...fields }) {
  return {
    sequence,
    id: `id-${sequence}`,
    reference: `reference-${String(sequence).padStart(6, '0')}`,
    threadId: `thread-${sequence}`,
    folderIds: [folderId],
    from: { name: 'Ada Sender', address: 'ada@example.test' },
    cc: [],
    subject: `Message ${sequence}`,
    text: '',
    unread: true,
    flagged: false,
    attachments: [],
    ...fields,
  };
}

/** @type {(message: object, folderId?: string) => object} Its `MailHeader`. */
export function createHeader(message, folderId) {
  const { id, reference, threadId, from, subject, receivedAt, unread, flagged } = message;
  return {
    id,
    reference,
    folderId: message.folderIds.includes(folderId) ? folderId : message.folderIds[0],
    threadId,
    from,
    to: [...message.to, ...message.cc],
    subject,
    snippet: message.text.replace(/\s+/g, ' ').slice(0, MAIL.snippetLength),
    receivedAt,
    unread,
    flagged,
    hasAttachments: message.attachments.length > 0,
  };
}

/** @type {(message: object) => object} Its `MailBody`. */
export function createBody({ reference, subject, from, to, cc, text, attachments, body }) {
  return {
    subject,
    from,
    to,
    cc,
    bcc: [],
    replyTo: [],
    messageId: `<${reference}@example.test>`,
    inReplyTo: null,
    references: [],
    text,
    html: `<p>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p>`,
    hasRemoteContent: false,
    hasOwnColours: false,
    isShortened: false,
    attachments: attachments.map(({ name, contentType, content }, index) => ({
      index,
      name,
      contentType,
      byteCount: atob(content).length,
      isInline: false,
    })),
    invitation: null,
    ...body,
  };
}
