import isEqual from 'fast-deep-equal';
import {
  changeMessage,
  compareMessages,
  createMessage,
  hasSameItems,
  NO_MESSAGES,
} from '../messageLists.js';

/**
 * The newest part of a folder, as of its cursor. It is immutable.
 * @typedef {object} Folder
 * @property {import('../messageLists.js').Message[]} messages Sorted.
 * @property {string | null} cursor
 * @property {number} since The `receivedAt` that the pages have reached, or 0 after the last page.
 * @property {string | null} nextPageToken
 * @property {{since: number, nextPageToken: string}[]} checkpoints Earlier ends of the listing,
 *   at which it can be cut.
 * @property {number} unreadCount
 * @property {number} syncedAt When the last refresh was requested.
 * @property {string[]} reflectedCommandIds The commands that were answered by then.
 * @property {boolean} [isTrimmed] Whether it was cut to fit into storage.
 * @property {boolean} [isPreview] Whether its older chunks are still being read from storage.
 */

const CHECKPOINT_INTERVAL = 500;

/** The id of the cached folder that holds the snoozed messages which the cached inbox lacks. */
export const SNOOZED_FOLDER_ID = 'snoozed';

/** @type {(accountId: string, folderId: string) => string} */
export const getFolderKey = (accountId, folderId) => `${accountId}/${folderId}`;

/** @type {(folder: Folder | undefined, message: object) => boolean} Whether it would be listed. */
export const coversMessage = (folder, { receivedAt }) =>
  Boolean(folder) && (folder.since === 0 || receivedAt > folder.since);

/** @type {(page: object) => {since: number, nextPageToken: string | null}} */
export function getPageEnd({ headers, nextPageToken }) {
  if (!nextPageToken || headers.length === 0) return { since: 0, nextPageToken: null };
  const oldestAt = Math.min(...headers.map(({ receivedAt }) => receivedAt));
  return { since: Math.max(oldestAt, 1), nextPageToken };
}

/**
 * Adds headers or replaces them by id. An unchanged message keeps its identity.
 * @param {object[]} messages Sorted.
 * @param {string} accountId
 * @param {object[]} headers
 * @returns {object[]}
 */
function addHeaders(messages, accountId, headers) {
  if (headers.length === 0) return messages;
  const additions = new Map(headers.map((header) => [header.id, createMessage(accountId, header)]));
  const keptMessages = messages.filter((message) => {
    const addition = additions.get(message.id);
    return !addition || (isEqual(addition, message) && additions.delete(message.id));
  });
  return keptMessages.concat([...additions.values()]).sort(compareMessages);
}

const keepIfSame = (previous, next) => (hasSameItems(previous, next) ? previous : next);

/** @type {(folder: Folder | undefined, accountId: string, page: object) => Folder} */
export function applyFirstPage(folder, accountId, page) {
  const formerMessages = folder?.messages ?? NO_MESSAGES;
  const ids = new Set(page.headers.map(({ id }) => id));
  const keptMessages = formerMessages.filter(({ id }) => ids.has(id));
  return {
    messages: keepIfSame(formerMessages, addHeaders(keptMessages, accountId, page.headers)),
    cursor: page.cursor,
    unreadCount: page.unreadCount,
    checkpoints: [],
    ...getPageEnd(page),
  };
}

/** @type {(folder: Folder, accountId: string, page: object) => Folder} */
export function applyNextPage(folder, accountId, page) {
  const { since, nextPageToken, checkpoints } = folder;
  const messages = addHeaders(folder.messages, accountId, page.headers);
  const getIntervalIndex = ({ length }) => Math.ceil(length / CHECKPOINT_INTERVAL);
  const isCheckpoint =
    checkpoints.length === 0 || getIntervalIndex(messages) > getIntervalIndex(folder.messages);
  return {
    ...folder,
    ...getPageEnd(page),
    messages,
    checkpoints: isCheckpoint ? [...checkpoints, { since, nextPageToken }] : checkpoints,
  };
}

/** @type {(folder: Folder, accountId: string, changes: object) => Folder} */
export function applyChanges(folder, accountId, changes) {
  const { cursor, unreadCount, headers, updates, removedIds, presentIds } = changes;
  let { messages } = folder;
  if (removedIds.length > 0 || presentIds) {
    const removed = new Set(removedIds);
    const present = presentIds && new Set(presentIds);
    messages = messages.filter(({ id }) => !removed.has(id) && (present?.has(id) ?? true));
  }
  if (updates.length > 0) {
    const updatesById = new Map();
    for (const update of updates) {
      updatesById.set(update.id, { ...updatesById.get(update.id), ...update });
    }
    messages = messages.map((message) => {
      const update = updatesById.get(message.id);
      if (!update) return message;
      return changeMessage(message, {
        unread: update.unread ?? message.unread,
        flagged: update.flagged ?? message.flagged,
      });
    });
  }
  const newHeaders = headers.filter(
    ({ receivedAt }) => !folder.since || receivedAt >= folder.since,
  );
  messages = keepIfSame(folder.messages, addHeaders(messages, accountId, newHeaders));
  return { ...folder, messages, cursor, unreadCount };
}
