import { domainToASCII } from 'node:url';
import { ServiceError } from '@daysheaf/core';
import { joinLines } from '@daysheaf/core/mail';
import { createInvitationReply } from '@daysheaf/formats/invitations';
import MailComposer from 'nodemailer/lib/mail-composer';
import { collectAttachments } from './collectAttachments.js';
import { composeBody } from './composeBody.js';
import { readMessageParts } from './message/parseMessage.js';
import { listEnvelopeAddresses } from './recipients.js';

const MAX_REFERENCE_COUNT = 20;
// Printable ASCII that fits a line of 998 characters, since an id cannot be encoded or folded.
const MESSAGE_ID_PATTERN = /^<[!-;=?-~]{1,900}>$/;

const cleanAddress = ({ name, address }) => ({ name: joinLines(name).trim(), address });

/** A long chain keeps its first id, by which other programs find the thread, and its newest ones. */
function createThreadHeaders({ inReplyTo, references }) {
  const [rootId, ...otherIds] = new Set(
    [...references.filter((id) => id !== inReplyTo), inReplyTo].filter((id) =>
      MESSAGE_ID_PATTERN.test(id),
    ),
  );
  return {
    inReplyTo: MESSAGE_ID_PATTERN.test(inReplyTo) ? inReplyTo : undefined,
    references: rootId && [rootId, ...otherIds.slice(1 - MAX_REFERENCE_COUNT)],
  };
}

function createReplyPart(reply) {
  try {
    return { method: 'REPLY', content: createInvitationReply(reply) };
  } catch (cause) {
    throw new ServiceError('invalidArgument', 'calendarText is not an invitation.', { cause });
  }
}

/**
 * @typedef {object} ComposedMessage
 * @property {string} messageId
 * @property {{from: string, to: string[]}} envelope `to` includes Cc and Bcc.
 * @property {string | null} threadId
 * @property {{name: string, contentType: string, content: Buffer, contentId?: string}[]} attachments
 * @property {(options?: {keepBcc?: boolean, omitsAttachments?: boolean}) => Promise<Buffer>} buildMime
 */

/**
 * Prepares a message for an adapter.
 * @param {object} options
 * @param {string} options.address The sender.
 * @param {string} options.commandId A UUID, which determines the Message-ID.
 * @param {import('@daysheaf/core/mail').OutgoingMessage} options.message
 * @param {number} options.nowMs
 * @param {Buffer} [options.sourceRaw] The message that `message.source` names.
 * @returns {Promise<ComposedMessage>} Rejects with `messageTooLarge`, `sourceNotFound` or
 *   `sourceTooLong`.
 */
export async function composeMessage({ address, commandId, message, nowMs, sourceRaw }) {
  const { thread, invitationReply } = message;
  const source = sourceRaw && (await readMessageParts(sourceRaw));
  const isForward = Boolean(source) && message.source.preamble !== null;
  if (isForward && source.isShortened) {
    throw new ServiceError('sourceTooLong', 'sourceRaw exceeds MESSAGE_LIMITS.');
  }
  const attachments = collectAttachments(message, {
    sourceParts: source?.attachments ?? [],
    keepsInlineParts: isForward,
  });
  const from = cleanAddress({ name: message.senderName, address });
  const messageId = `<${commandId}@${domainToASCII(address.split('@').at(-1))}>`;
  const fields = {
    from,
    to: message.to.map(cleanAddress),
    cc: message.cc.map(cleanAddress),
    bcc: message.bcc.map(cleanAddress),
    subject: joinLines(message.subject),
    messageId,
    date: new Date(nowMs),
    ...(thread && createThreadHeaders(thread)),
    ...composeBody(message, isForward ? source : null),
    icalEvent: invitationReply && createReplyPart({ ...invitationReply, attendee: from, nowMs }),
    disableFileAccess: true,
    disableUrlAccess: true,
    newline: 'windows',
  };
  const parts = attachments.map(({ name, contentType, content, contentId }) => ({
    filename: name,
    contentType,
    content,
    cid: contentId,
    contentDisposition: contentId ? 'inline' : 'attachment',
  }));
  return {
    messageId,
    envelope: { from: address, to: listEnvelopeAddresses(message) },
    threadId: thread?.threadId ?? null,
    attachments,
    buildMime({ keepBcc = false, omitsAttachments = false } = {}) {
      const composer = new MailComposer({ ...fields, attachments: omitsAttachments ? [] : parts });
      return Object.assign(composer.compile(), { keepBcc }).build();
    },
  };
}
