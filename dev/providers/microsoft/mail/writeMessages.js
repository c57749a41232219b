import { ApiError, assertRequest } from '../../ApiError.js';
import { replaceFields } from '../../mail/mime.js';
import { isDeliverable, listRecipients, parseContent } from '../../mail/parseContent.js';
import { getFolder } from './ids.js';

const MAX_MESSAGE_BYTES = 35 * 1024 * 1024;

function readMime({ body }) {
  const isValid = typeof body === 'string' && !/[^A-Za-z\d+/=\r\n]/.test(body);
  assertRequest(
    isValid,
    'ErrorMimeContentInvalidBase64String',
    'Invalid base64 string for MIME content.',
  );
  return Buffer.from(body, 'base64');
}

async function deliverContent({ account, acceptSend }, content) {
  const recipients = listRecipients(content);
  assertRequest(
    isDeliverable(recipients),
    'ErrorInvalidRecipients',
    'At least one recipient is not valid.',
  );
  if (content.raw.length > MAX_MESSAGE_BYTES) {
    throw new ApiError(
      413,
      'ErrorMessageSizeExceeded',
      'The message exceeds the maximum supported size.',
    );
  }
  await acceptSend({
    email: account.email,
    recipients,
    raw: replaceFields(content.raw, { Bcc: null }),
  });
}

/** Answers `sendMail` with a MIME body. */
export async function sendMime(request, context) {
  const raw = readMime(request);
  await deliverContent(context, parseContent(raw));
  context.mailbox.addMessage({ raw, folder: 'sent' });
}

/** Creates a draft from a MIME body, and returns it. */
export const createDraft = (request, { mailbox }) =>
  mailbox.addMessage({ raw: readMime(request), folder: 'drafts' });

/** Sends a draft, which keeps its immutable id in Sent Items. */
export async function sendDraft(request, context) {
  const { mailbox, message } = context;
  assertRequest(
    message.folders.includes('drafts'),
    'ErrorInvalidOperation',
    'Only a draft can be sent.',
  );
  await deliverContent(context, mailbox.readContent(message));
  mailbox.updateMessage(message, { folder: 'sent', receivedAt: Date.now() });
}

/** Changes `isRead` and `flag`, and returns the message. */
export function patchMessage({ body: { isRead, flag } }, { mailbox, message }) {
  mailbox.updateMessage(message, {
    ...(isRead !== undefined && { unread: !isRead }),
    ...(flag && { flagged: flag.flagStatus === 'flagged' }),
  });
  return message;
}

/** Moves a message, and returns it. */
export function moveMessage({ body }, { mailbox, message }) {
  mailbox.updateMessage(message, { folder: getFolder(mailbox, body.destinationId) });
  return message;
}
