import { MAIL } from '@daysheaf/config';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { quoteSearchWords } from '../../http/mail/deviceInput.js';
import { createGmailClient } from './createGmailClient.js';
import {
  createListQuery,
  isInFolder,
  isUserLabel,
  listUserLabels,
  readFolderLabel,
} from './gmailFolders.js';
import { createHeaders, getReceivedAt } from './gmailHeaders.js';
import { markGmailMessages, moveGmailMessages, sendGmailMessage } from './gmailWrites.js';
import { createCursor, listGmailChanges, parseCursor } from './listGmailChanges.js';
import { listGmailPage } from './listGmailPage.js';
import { listMessageIds, MAX_RESULT_COUNT } from './listMessageIds.js';
import { readGmailMessage } from './readGmailMessage.js';

async function countUnread(client, folderId) {
  if (folderId !== 'archive') return (await readFolderLabel(client, folderId)).messagesUnread ?? 0;
  // The archive has no label, and so no counter.
  const query = createListQuery({ folderId, isUnreadOnly: true });
  return (await listMessageIds(client, query, MAX_RESULT_COUNT)).length;
}

async function listFirstPage(client, request) {
  const [{ historyId }, unreadCount] = await Promise.all([
    client.sendCall('getProfile'),
    countUnread(client, request.folderId),
  ]);
  return {
    ...(await listGmailPage(client, request)),
    cursor: createCursor(historyId),
    unreadCount,
  };
}

async function listPage(client, request) {
  const { folderId } = request;
  if (folderId && isUserLabel(folderId)) await readFolderLabel(client, folderId);
  return listGmailPage(client, request);
}

async function listThread(client, id) {
  const thread = await ignoreReasons(['notFound'], client.sendCall('getThread', { id }));
  const messages = (thread?.messages ?? [])
    .filter((message) => isInFolder(message, null) && !isInFolder(message, 'drafts'))
    .sort((first, second) => getReceivedAt(second) - getReceivedAt(first));
  return createHeaders(client, messages.slice(0, MAIL.maxThreadSize));
}

/**
 * Creates the mail adapter for the Gmail API v1.
 * @param {import('../../../accounts/openConnection.js').MailConnection} connection
 * @returns {import('../../openMailAdapter.js').MailAdapter}
 */
export function createGmailAdapter(connection) {
  const openClient = (priority) => createGmailClient(connection, priority);
  let readCount = 0;

  async function verify() {
    await openClient('writing').sendCall('getProfile');
  }

  return {
    verify,
    listFolders: () => listUserLabels(openClient('reading')),
    listMessages: (request) =>
      request.pageToken
        ? listPage(openClient('background'), request)
        : listFirstPage(openClient('listing'), request),
    async listChanges({ folderId, cursor }) {
      const position = parseCursor(cursor);
      const client = openClient(position.pendingIds.length > 0 ? 'listing' : 'reading');
      const unreadCount = await countUnread(client, folderId);
      return { ...(await listGmailChanges(client, { folderId, ...position })), unreadCount };
    },
    readMessage(target) {
      // A user opens one message at a time, so a call's other messages are being fetched ahead.
      readCount += 1;
      return readGmailMessage(openClient(readCount > 1 ? 'background' : 'reading'), target);
    },
    listThread: ({ threadId }) => listThread(openClient('reading'), threadId),
    markMessages: (request) => markGmailMessages(openClient('writing'), request),
    moveMessages: (request) => moveGmailMessages(openClient('writing'), request),
    async searchMessages({ query, ...request }) {
      const terms = quoteSearchWords(query);
      if (!terms) return { headers: [], nextPageToken: null };
      const client = openClient(request.pageToken ? 'background' : 'listing');
      return listPage(client, { ...request, terms });
    },
    async sendMessage(message) {
      // An outage that shows here is transient. During the send it would make the outcome unknown.
      await verify();
      await sendGmailMessage(openClient('writing'), message);
      return { rejectedAddresses: [] };
    },
    async close() {},
  };
}
