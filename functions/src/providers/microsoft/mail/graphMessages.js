import * as v from 'valibot';
import { createSnippet, parseHeaderFields } from '../../../mail/message/parseHeaders.js';
import { encodeId } from '../../http/mail/deviceInput.js';

/** The messages of every folder. */
export const MESSAGES_PATH = '/me/messages';

/** Larger pages of headers risk status 504. */
export const MAX_PAGE_SIZE = 500;

/** The `$select` that `convertMessage` needs. */
export const HEADER_FIELDS =
  'id,conversationId,parentFolderId,from,toRecipients,ccRecipients,subject,bodyPreview,' +
  'receivedDateTime,isRead,flag,hasAttachments';

/** Validates the query string of a link. A token holds no more of it, and so cannot name a path. */
export const linkQuerySchema = v.pipe(v.string(), v.startsWith('?'));

/** Throws `notFound` if `id` is malformed. */
export const getMessagePath = (id) => `${MESSAGES_PATH}/${encodeId(id)}`;

/** Formats `text` as a literal of `$filter`. */
export const quoteODataString = (text) => `'${text.replaceAll("'", "''")}'`;

const formatSecond = (timeMs) => new Date(timeMs).toISOString().replace(/\.\d+/, '');

/**
 * Creates the query that lists headers, newest first. The times are rounded down to seconds.
 * @param {{fromMs?: number, beforeMs?: number, condition?: string | false}} filter
 */
export function createListQuery({ fromMs = 0, beforeMs, condition }) {
  // Graph refuses a `$filter` that does not start with the property of `$orderby`.
  const conditions = [
    `receivedDateTime ge ${formatSecond(fromMs)}`,
    beforeMs && `receivedDateTime lt ${formatSecond(beforeMs)}`,
    condition,
  ];
  return {
    $select: HEADER_FIELDS,
    $filter: conditions.filter(Boolean).join(' and '),
    $orderby: 'receivedDateTime desc',
  };
}

/** Reads one message resource with `HEADER_FIELDS`. */
export const fetchMessage = async (client, id) =>
  client.sendRequest('GET', getMessagePath(id), { query: { $select: HEADER_FIELDS } });

/** Returns the time of arrival of a message resource. */
export const getReceivedAt = ({ receivedDateTime }) =>
  Math.max(0, Date.parse(receivedDateTime) || 0);

/** Returns those of `unread` and `flagged` that a possibly partial resource gives. */
export const convertState = ({ isRead, flag }) => ({
  ...(isRead != null && { unread: !isRead }),
  ...(flag && { flagged: flag.flagStatus === 'flagged' }),
});

const formatRecipient = ({ emailAddress }) =>
  `"${(emailAddress?.name ?? '').replace(/["\\]/g, '\\$&')}" <${emailAddress?.address ?? ''}>`;

/** @returns {import('@daysheaf/core/mail').MailHeader} */
export function convertMessage(message, folderId) {
  const { id, from, toRecipients, ccRecipients } = message;
  return {
    id,
    reference: id,
    folderId,
    threadId: message.conversationId ?? id,
    ...parseHeaderFields({
      from: from && formatRecipient(from),
      to: toRecipients?.map(formatRecipient).join(),
      cc: ccRecipients?.map(formatRecipient).join(),
      subject: message.subject,
    }),
    snippet: createSnippet(message.bodyPreview),
    receivedAt: getReceivedAt(message),
    unread: false,
    flagged: false,
    ...convertState(message),
    hasAttachments: message.hasAttachments === true,
  };
}

/** Converts message resources of any folders. `directory` is a folder directory. */
export async function createHeaders(directory, messages) {
  const headers = [];
  for (const message of messages) {
    headers.push(convertMessage(message, await directory.resolveFolderId(message.parentFolderId)));
  }
  return headers;
}
