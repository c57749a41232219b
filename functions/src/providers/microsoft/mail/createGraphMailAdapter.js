import { MAIL } from '@daysheaf/config';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { listTargetIds } from '../../http/mail/deviceInput.js';
import { TRANSFER_TIMEOUT_MS } from '../../http/mail/messageTransfer.js';
import { createFolderDirectory, getFolderMessagesPath } from './createFolderDirectory.js';
import { createGraphMailClient } from './createGraphMailClient.js';
import {
  convertMessage,
  createHeaders,
  createListQuery,
  fetchMessage,
  getMessagePath,
  HEADER_FIELDS,
  MAX_PAGE_SIZE,
  MESSAGES_PATH,
  quoteODataString,
} from './graphMessages.js';
import { INITIAL_CURSOR, listGraphChanges } from './listGraphChanges.js';
import { listGraphPage } from './listGraphPage.js';
import { searchGraphMessages } from './searchGraphMessages.js';
import { sendGraphMessage } from './sendGraphMessage.js';

const UNTHREADED_FOLDER_IDS = ['junk', 'trash', 'drafts'];

/**
 * Creates the mail adapter for Microsoft Graph v1.0. Each method makes one request at a time.
 * @param {import('../../../accounts/openConnection.js').MailConnection} connection
 * @returns {import('../../openMailAdapter.js').MailAdapter}
 */
export function createGraphMailAdapter(connection) {
  const client = createGraphMailClient(connection);
  const directory = createFolderDirectory(client);

  async function verify() {
    await directory.readFolder('inbox');
  }

  async function listMessages({ folderId, pageToken, limit }) {
    const folder = await directory.readFolder(folderId);
    const { messages, nextPageToken } = folder
      ? await listGraphPage(client, { path: getFolderMessagesPath(folder), pageToken, limit })
      : { messages: [], nextPageToken: null };
    return {
      headers: messages.map((message) => convertMessage(message, folderId)),
      nextPageToken,
      ...(!pageToken && { cursor: INITIAL_CURSOR, unreadCount: folder?.unreadItemCount ?? 0 }),
    };
  }

  async function readMessage({ reference, folderId }) {
    const message = await fetchMessage(client, reference);
    const [header] =
      message.parentFolderId === folderId
        ? [convertMessage(message, folderId)]
        : await createHeaders(directory, [message]);
    const raw = await client.sendRequest('GET', `${getMessagePath(reference)}/$value`, {
      headers: { Accept: '*/*' },
      timeoutMs: TRANSFER_TIMEOUT_MS,
      maxResponseBytes: MAIL.maxMessageBytes,
      readBody: async (response) => Buffer.from(await response.arrayBuffer()),
    });
    return { header, raw };
  }

  async function listThread({ threadId }) {
    const query = createListQuery({ condition: `conversationId eq ${quoteODataString(threadId)}` });
    const request = client.listItems(MESSAGES_PATH, {
      query: { ...query, $select: `${HEADER_FIELDS},internetMessageId`, $top: MAX_PAGE_SIZE },
      hasEnough: ({ length }) => length >= MAX_PAGE_SIZE,
    });
    const messages = (await ignoreReasons(['notFound'], request))?.items ?? [];
    const headersByMessageId = new Map();
    for (const [index, header] of (await createHeaders(directory, messages)).entries()) {
      const messageId = messages[index].internetMessageId || header.id;
      // A message to oneself has a Sent copy beside the received one.
      const isCopy = header.folderId === 'sent' && headersByMessageId.has(messageId);
      if (isCopy || UNTHREADED_FOLDER_IDS.includes(header.folderId)) continue;
      headersByMessageId.set(messageId, header);
    }
    return [...headersByMessageId.values()].slice(0, MAIL.maxThreadSize);
  }

  async function writeMessages(targets, { method, pathSuffix = '', body }) {
    for (const id of listTargetIds(targets)) {
      const request = client.sendRequest(method, getMessagePath(id) + pathSuffix, { body });
      await ignoreReasons(['notFound'], request);
    }
  }

  return {
    verify,
    listFolders: directory.listOtherFolders,
    listMessages,
    listChanges: async (request) =>
      listGraphChanges(client, await directory.readFolder(request.folderId), request),
    readMessage,
    listThread,
    markMessages({ targets, unread, flagged }) {
      const body = {
        ...(unread != null && { isRead: !unread }),
        ...(flagged != null && { flag: { flagStatus: flagged ? 'flagged' : 'notFlagged' } }),
      };
      return writeMessages(targets, { method: 'PATCH', body });
    },
    async moveMessages({ targets, folderId }) {
      const body = { destinationId: (await directory.readOrCreateFolder(folderId)).id };
      await writeMessages(targets, { method: 'POST', pathSuffix: '/move', body });
    },
    searchMessages: (request) => searchGraphMessages(client, directory, request),
    async sendMessage(message) {
      // An outage that shows here is transient. During the send it would make the outcome unknown.
      await verify();
      await sendGraphMessage(client, message);
      return { rejectedAddresses: [] };
    },
    async close() {},
  };
}
