import { decodeHTML } from 'entities';
import { createSnippet, parseHeaderFields } from '../../../mail/message/parseHeaders.js';
import { getMessageFolderId } from './gmailFolders.js';
import { addTimeRange, listMessageIds, MAX_RESULT_COUNT } from './listMessageIds.js';

const TEXT_MIME_TYPES = ['text/plain', 'text/html'];

/** Returns the time of arrival of a message resource. */
export const getReceivedAt = ({ internalDate }) => Math.max(0, Number(internalDate) || 0);

/** Reads messages in the `metadata` format, without those that are gone or that Gmail refuses. */
export async function fetchMetadata(client, ids) {
  const ignoredReasons = ['providerRefused'];
  return (await client.sendBatch('getMetadata', { ids, ignoredReasons })).filter(Boolean);
}

// The `metadata` format has no parts. One search costs 5 units; `full` costs 40 more per message.
async function findAttachmentOwnerIds(client, messages, query) {
  const candidates = messages.filter(({ payload }) => !TEXT_MIME_TYPES.includes(payload?.mimeType));
  if (candidates.length === 0) return [];
  const timesMs = candidates.map(getReceivedAt);
  const attachmentQuery = addTimeRange(
    { ...query, q: `${query.q} has:attachment`.trim() },
    { fromMs: Math.min(...timesMs), toMs: Math.max(...timesMs) },
  );
  const ids = await listMessageIds(client, attachmentQuery, MAX_RESULT_COUNT);
  if (ids.length < MAX_RESULT_COUNT) return ids;
  // The search was cut off, so the top-level type decides for the others.
  const mixedMessages = candidates.filter(({ payload }) => payload?.mimeType === 'multipart/mixed');
  return [...ids, ...mixedMessages.map(({ id }) => id)];
}

function convertMessage(message, folderId) {
  const { id, threadId, labelIds = [], snippet = '', payload } = message;
  const fields = (payload?.headers ?? []).map(({ name, value }) => [name.toLowerCase(), value]);
  return {
    id,
    reference: id,
    folderId: getMessageFolderId(message, folderId),
    threadId,
    ...parseHeaderFields(Object.fromEntries(fields)),
    snippet: createSnippet(decodeHTML(snippet)),
    receivedAt: getReceivedAt(message),
    unread: labelIds.includes('UNREAD'),
    flagged: labelIds.includes('STARRED'),
  };
}

/**
 * Converts message resources to headers, newest first.
 * @param {object} client
 * @param {object[]} messages
 * @param {{folderId?: string | null, query?: object}} [source] The folder in which the messages were
 *   looked for, and a query of `messages.list` that matches them all.
 * @returns {Promise<import('@daysheaf/core/mail').MailHeader[]>}
 */
export async function createHeaders(client, messages, source = {}) {
  const { folderId, query = { q: '', includeSpamTrash: true } } = source;
  const ownerIds = await findAttachmentOwnerIds(client, messages, query);
  return messages
    .map((message) => ({
      ...convertMessage(message, folderId),
      hasAttachments: ownerIds.includes(message.id),
    }))
    .sort((first, second) => second.receivedAt - first.receivedAt);
}
