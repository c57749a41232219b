import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { MAX_HEADER_VALUE_LENGTH, outgoingMessageSchema } from './outgoingMessageSchema.js';
import { listDistinctRecipients, parseRecipients, RECIPIENT_FIELDS } from './recipients.js';

/**
 * A message that is being written. It has the fields of an `OutgoingMessage`, except as follows.
 * @typedef {object} MailDraft
 * @property {string} id
 * @property {string} accountId
 * @property {{to: string, cc: string, bcc: string}} typedRecipients Input not yet in those lists.
 * @property {object | null} thread With the `accountId` to which its `threadId` belongs.
 * @property {object | null} source With `attachments` (`MailAttachment`s) instead of their indexes,
 *   and the `text` of a forwarded message.
 * @property {{id: string, name: string, contentType: string, byteCount: number}[]} attachments
 * @property {object | null} replaces The header and `accountId` of the provider's draft of which
 *   this is a copy.
 */

/** The fields of a new `MailDraft`. */
export const EMPTY_DRAFT = Object.freeze({
  to: [],
  cc: [],
  bcc: [],
  typedRecipients: { to: '', cc: '', bcc: '' },
  subject: '',
  text: '',
  thread: null,
  quote: null,
  source: null,
  attachments: [],
  invitationReply: null,
  replaces: null,
});

/**
 * @param {MailDraft} draft
 * @param {string} field One of `RECIPIENT_FIELDS`.
 * @returns {object[]} The field's recipients, with those that are still being typed.
 */
export function listDraftRecipients(draft, field) {
  return listDistinctRecipients([
    ...draft[field],
    ...parseRecipients(draft.typedRecipients[field]),
  ]);
}

/** @type {(draft: MailDraft) => {name: string, byteCount: number}[]} Copied files, then added ones. */
export const listDraftFiles = ({ source, attachments }) => [
  ...(source?.attachments ?? []),
  ...attachments,
];

/** @type {(files: {byteCount: number}[]) => number} */
export const getTotalByteCount = (files) => files.reduce((sum, file) => sum + file.byteCount, 0);

/**
 * @param {{byteCount: number}[]} files
 * @returns {string | undefined} The limit that the files of one message exceed, for the user.
 */
export function findAttachmentError(files) {
  if (files.length > LIMITS.mailAttachmentCount) {
    return `A message can have up to ${LIMITS.mailAttachmentCount} attachments.`;
  }
  return getTotalByteCount(files) > LIMITS.mailAttachmentBytes
    ? `Attachments can total up to ${LIMITS.mailAttachmentBytes / 1_000_000} MB.`
    : undefined;
}

/**
 * @param {MailDraft} draft
 * @param {string} senderName
 * @returns {import('./mailTypes.js').OutgoingMessage} Without the files that the user added.
 */
export function createOutgoingMessage(draft, senderName) {
  const { accountId, subject, text, thread, quote, source, invitationReply } = draft;
  const [to, cc, bcc] = RECIPIENT_FIELDS.map((field) =>
    listDraftRecipients(draft, field).map(({ name, address }) => ({
      name: name.slice(0, MAX_HEADER_VALUE_LENGTH),
      address,
    })),
  );
  const usesSource = source?.preamble || source?.attachments.length > 0;
  return {
    senderName,
    to,
    cc,
    bcc,
    subject: subject.trim(),
    text,
    thread: thread && {
      inReplyTo: thread.inReplyTo,
      references: thread.references,
      threadId: thread.accountId === accountId ? thread.threadId : null,
    },
    quote,
    source: usesSource
      ? {
          accountId: source.accountId,
          target: source.target,
          attachmentIndexes: source.attachments.map(({ index }) => index),
          preamble: source.preamble,
        }
      : null,
    attachments: [],
    invitationReply,
  };
}

/**
 * @param {MailDraft} draft
 * @returns {Record<string, string>} By field, why the draft cannot be sent, for the user.
 */
export function validateDraft(draft) {
  const { issues = [] } = v.safeParse(outgoingMessageSchema, createOutgoingMessage(draft, ''));
  const errors = {};
  for (const { path, message } of issues) {
    const [{ key }] = path;
    errors[key] = errors[key] ? `${errors[key]} ${message}` : message;
  }
  const attachmentError = findAttachmentError(listDraftFiles(draft));
  return attachmentError ? { ...errors, attachments: attachmentError } : errors;
}

const formatSignature = (signature) => (signature.trim() ? `\n\n-- \n${signature.trim()}` : '');

/**
 * @param {string} text
 * @param {string} oldSignature
 * @param {string} newSignature
 * @returns {string} `text` with the new signature, unless the user has edited the old one.
 */
export function replaceSignature(text, oldSignature, newSignature) {
  const oldBlock = formatSignature(oldSignature);
  const index = `${text}\n`.lastIndexOf(`${oldBlock}\n`);
  if (index === -1 || (!oldBlock && text.includes('\n-- \n'))) return text;
  return text.slice(0, index) + formatSignature(newSignature) + text.slice(index + oldBlock.length);
}
