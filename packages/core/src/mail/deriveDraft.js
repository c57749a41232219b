import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { joinLines, MAX_REFERENCE_COUNT, messageIdSchema } from './outgoingMessageSchema.js';
import { formatRecipient, listDistinctRecipients } from './recipients.js';

// With the prefixes of German, Nordic, Dutch, French and Spanish mail apps.
const PREFIX_PATTERNS = {
  Re: /^(\s*(re|aw|sv|antw)(\[\d+\])?\s*:)+/i,
  Fwd: /^(\s*(fwd?|wg|tr|rv)\s*:)+/i,
};

function prefixSubject(prefix, subject) {
  const topic = joinLines(subject).replace(PREFIX_PATTERNS[prefix], '').trim();
  return `${prefix}: ${topic}`.slice(0, LIMITS.mailSubjectLength);
}

const limitText = (text) => text.slice(0, LIMITS.mailTextLength).trimEnd();
const isMessageId = (text) => v.is(messageIdSchema, text);

// Mail apps find a conversation by its first id and a message's parent by the last one.
function createThread({ accountId, threadId }, inReplyTo, ancestorIds) {
  const references = [...new Set([...ancestorIds, inReplyTo])].filter(isMessageId);
  references.splice(1, references.length - MAX_REFERENCE_COUNT);
  return {
    accountId,
    threadId: threadId || null,
    inReplyTo: isMessageId(inReplyTo) ? inReplyTo : null,
    references,
  };
}

const locateMessage = ({ accountId, reference, folderId, id }) => ({
  accountId,
  target: { reference, folderId, id },
});

function listReplyRecipients({ message, body, accounts }, includesAll) {
  const accountAddress = accounts.find(({ id }) => id === message.accountId)?.address;
  // What another account of the user sent to this one is answered like anyone's message. So is a
  // contact form's, which is sent in the account's name with the visitor as Reply-To.
  const isOwnMessage =
    message.folderId === 'sent' ||
    (body.from.address.toLowerCase() === accountAddress?.toLowerCase() &&
      listDistinctRecipients(body.replyTo, [accountAddress]).length === 0);
  const authors = body.replyTo.length > 0 ? body.replyTo : [body.from];
  const to = listDistinctRecipients(isOwnMessage ? body.to : authors);
  if (!includesAll) return { to };

  const excludedAddresses = [...accounts, ...to].map(({ address }) => address);
  return { to, cc: listDistinctRecipients([...body.to, ...body.cc], excludedAddresses) };
}

function deriveReply(original, includesAll) {
  const { message, body, timeText } = original;
  const ancestorIds = body.references.length > 0 ? body.references : [body.inReplyTo];
  return {
    ...listReplyRecipients(original, includesAll),
    subject: prefixSubject('Re', body.subject),
    thread: createThread(message, body.messageId, ancestorIds),
    quote: {
      attribution: joinLines(`On ${timeText}, ${formatRecipient(body.from) || 'someone'} wrote:`),
      text: limitText(body.text),
    },
  };
}

function deriveForward({ message, body, timeText }) {
  const formatList = (recipients) => recipients.map(formatRecipient).join(', ');
  const headerLines = Object.entries({
    From: formatRecipient(body.from),
    Date: timeText,
    Subject: body.subject,
    To: formatList(body.to),
    Cc: formatList(body.cc),
  }).flatMap(([name, value]) => (value ? `${name}: ${joinLines(value)}` : []));
  return {
    subject: prefixSubject('Fwd', body.subject),
    source: {
      ...locateMessage(message),
      attachments: body.attachments.filter(({ isInline }) => !isInline),
      preamble: limitText(['---------- Forwarded message ----------', ...headerLines].join('\n')),
      text: limitText(body.text),
    },
  };
}

function deriveCopy({ message, body }) {
  const { subject, text, inReplyTo, references, attachments } = body;
  return {
    to: listDistinctRecipients(body.to),
    cc: listDistinctRecipients(body.cc),
    bcc: listDistinctRecipients(body.bcc),
    subject: joinLines(subject),
    text,
    thread: inReplyTo ? createThread(message, inReplyTo, references) : null,
    source: { ...locateMessage(message), attachments, preamble: null, text: '' },
    replaces: message,
  };
}

const DERIVERS_BY_MODE = {
  reply: (original) => deriveReply(original, false),
  replyAll: (original) => deriveReply(original, true),
  forward: deriveForward,
  continue: deriveCopy,
};

/**
 * @param {'reply' | 'replyAll' | 'forward' | 'continue'} mode The last edits a provider's draft.
 * @param {object} original
 * @param {object} original.message A `MailHeader` with its `accountId`.
 * @param {import('./mailTypes.js').MailBody} original.body
 * @param {{id: string, address: string}[]} original.accounts The user's mail accounts.
 * @param {string} original.timeText When the message arrived, in the user's format.
 * @returns {object} The fields of a `MailDraft` from the account that holds the message.
 */
export function deriveDraft(mode, original) {
  return { accountId: original.message.accountId, ...DERIVERS_BY_MODE[mode](original) };
}
