import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { STANDARD_FOLDER_IDS } from '@daysheaf/core/mail';
import pLimit from 'p-limit';
import { markMessages, moveMessages } from './changeMessages.js';
import { fetchHeaders } from './fetchHeaders.js';
import { listAllFolders, openFolderById } from './folders.js';
import { countUnread, formatCursor, readEntries } from './folderState.js';
import { listChanges } from './listChanges.js';
import { listPage } from './listPage.js';
import { locateMessages } from './locateMessages.js';
import { openImapSession } from './openImapSession.js';
import { saveSentCopy } from './saveSentCopy.js';
import { listThread, searchMessages } from './searchMessages.js';
import { submitMessage, verifySmtp } from './smtp.js';

async function listFolders(session) {
  return (await listAllFolders(session))
    .filter(({ id }) => !STANDARD_FOLDER_IDS.includes(id))
    .map(({ id, name }) => ({ id, name }));
}

async function listMessages(session, { folderId, pageToken, limit }) {
  const folder = await openFolderById(session, folderId);
  const entries = pageToken ? null : await readEntries(session, folder);
  return {
    ...(await listPage(session, folder.path ? [folder] : [], { pageToken, limit })),
    ...(entries && { cursor: formatCursor(folder, entries), unreadCount: countUnread(entries) }),
  };
}

async function readMessage(session, target) {
  for await (const { folder, messages } of locateMessages(session, [target])) {
    const [{ uid, size }] = messages;
    if (size > MAIL.maxMessageBytes) {
      throw new ServiceError('responseTooLarge', 'The message exceeds MAIL.maxMessageBytes.');
    }
    const [header] = await fetchHeaders(session, folder, [uid]);
    const [fetched] = await session.fetch([uid], { source: true });
    if (header && fetched?.source) return { header, raw: fetched.source };
  }
  throw new ServiceError('notFound', 'No message has this reference.');
}

const createServerErrorHandler = (server) => (error) => {
  throw Object.assign(error, { details: { ...error.details, server } });
};

/**
 * Creates the adapter of an IMAP and SMTP account. It logs in on first use, and its calls take
 * turns on that one connection.
 * @returns {import('../openMailAdapter.js').MailAdapter}
 */
export function createImapAdapter(connection) {
  const enqueue = pLimit(1);
  let session;
  const bindSession = (operation) => (argument) =>
    enqueue(async () => {
      if (!session?.isUsable()) session = await openImapSession(connection);
      return operation(session, argument);
    });

  return {
    async verify() {
      await bindSession(openFolderById)('inbox').catch(createServerErrorHandler('imap'));
      await verifySmtp(connection).catch(createServerErrorHandler('smtp'));
    },
    listFolders: bindSession(listFolders),
    listMessages: bindSession(listMessages),
    listChanges: bindSession(listChanges),
    readMessage: bindSession(readMessage),
    listThread: bindSession(listThread),
    markMessages: bindSession(markMessages),
    moveMessages: bindSession(moveMessages),
    searchMessages: bindSession(searchMessages),
    async sendMessage(message) {
      const raw = await message.buildMime();
      const rejectedAddresses = await submitMessage(connection, {
        envelope: message.envelope,
        raw,
      });
      if (connection.savesSentCopy) return { rejectedAddresses };
      const saveCopy = () => bindSession(saveSentCopy)({ provider: connection.provider, message });
      // The message is sent, so a second failure to store it must not reject.
      return saveCopy()
        .catch(saveCopy)
        .then(
          () => ({ rejectedAddresses }),
          () => ({ rejectedAddresses, isCopyMissing: true }),
        );
    },
    close: () => enqueue(async () => session?.close()),
  };
}
