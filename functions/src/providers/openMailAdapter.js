const loadImapFactory = async () => (await import('./imap/createImapAdapter.js')).createImapAdapter;

const FACTORY_LOADERS = {
  google: async () => (await import('./google/mail/createGmailAdapter.js')).createGmailAdapter,
  microsoft: async () =>
    (await import('./microsoft/mail/createGraphMailAdapter.js')).createGraphMailAdapter,
  icloud: loadImapFactory,
  imap: loadImapFactory,
};

/**
 * @typedef {import('@daysheaf/core/mail').MailHeader} MailHeader
 * @typedef {import('@daysheaf/core/mail').MailTarget} MailTarget
 */

/**
 * @typedef {object} MailPage
 * @property {MailHeader[]} headers Newest first, also across pages. Empty only at the end.
 * @property {string | null} nextPageToken Skips nothing if the folder changes, but can repeat.
 * @property {string} [cursor] Only on a folder's first page, which it predates.
 * @property {number} [unreadCount] Of the whole folder; only on its first page.
 */

/**
 * @typedef {object} MailChanges `updates` and `removedIds` can name ids that a device never saw.
 * @property {MailHeader[]} headers To add or replace by id. They include whatever entered the
 *   folder with `receivedAt >= since`.
 * @property {{id: string, unread?: boolean, flagged?: boolean}[]} updates
 * @property {string[]} removedIds
 * @property {string[] | null} presentIds If not null, every id with `receivedAt >= since`.
 * @property {number} unreadCount
 * @property {string} cursor
 * @property {boolean} hasMore Whether `cursor` gives further changes at once.
 */

/**
 * An adapter connects at its first use and lives for one function call. Devices store its tokens
 * and cursors, so it treats them as untrusted, and rejects an unusable one with `cursorExpired`.
 * @typedef {object} MailAdapter
 * @property {() => Promise<void>} verify Checks reading and, for IMAP, the SMTP login.
 * @property {() => Promise<import('@daysheaf/core/mail').MailFolder[]>} listFolders
 * @property {(request: {folderId: string, pageToken: string | null, limit: number}) =>
 *   Promise<MailPage>} listMessages A missing standard folder is empty.
 * @property {(request: {folderId: string, cursor: string, since: number}) => Promise<MailChanges>}
 *   listChanges `since` is the oldest `receivedAt` that the device holds, or 0 for a whole folder.
 * @property {(target: MailTarget) => Promise<{header: MailHeader, raw: Buffer}>} readMessage Finds
 *   a message that moved, and does not mark it read. Over 60 MB gives `responseTooLarge`.
 * @property {(request: {threadId: string, subject: string}) => Promise<MailHeader[]>} listThread
 *   The newest 50 messages outside junk, trash and drafts.
 * @property {(request: {targets: MailTarget[], unread?: boolean, flagged?: boolean}) =>
 *   Promise<void>} markMessages Idempotent; skips a target that no longer exists.
 * @property {(request: {targets: MailTarget[], folderId: string}) => Promise<void>} moveMessages
 *   Likewise. Creates a missing standard folder; any other gives `folderNotFound`.
 * @property {(request: {query: string, folderId: string | null, isUnreadOnly: boolean,
 *   pageToken: string | null, limit: number}) => Promise<MailPage>} searchMessages Every word must
 *   occur, as plain text. A null `folderId` is everything but junk and trash.
 * @property {(message: import('../mail/composeMessage.js').ComposedMessage) =>
 *   Promise<{rejectedAddresses: string[], isCopyMissing?: true}>} sendMessage Leaves one Sent copy,
 *   unless storing it fails. Gives `outcomeUnknown` if the provider may have accepted the message;
 *   any other ServiceError means that nothing was sent.
 * @property {() => Promise<void>} close Never rejects.
 */

/**
 * Creates the adapter for a connection's provider. Its libraries load here, so that they do not slow
 * the start of other functions.
 * @param {import('../accounts/openConnection.js').MailConnection} connection
 * @returns {Promise<MailAdapter>}
 */
export async function openMailAdapter(connection) {
  const createAdapter = await FACTORY_LOADERS[connection.provider]();
  return createAdapter(connection);
}
