import { LIMITS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { SNOOZED_FOLDER_ID } from '../cache/folders.js';
import { isDiscardFolder } from '../messageLists.js';
import { selectFolders } from './cacheSelectors.js';

/**
 * @typedef {object} View
 * @property {string} folderId A standard id, `snoozed`, or another folder of `accountId`.
 * @property {string | null} accountId Null for every account.
 * @property {boolean} isUnreadOnly
 * @property {string} query
 */

const unreadMessagesByList = new WeakMap();

/** @type {View} */
export const INBOX_VIEW = Object.freeze({
  folderId: 'inbox',
  accountId: null,
  isUnreadOnly: false,
  query: '',
});

/** @type {(view: View) => string} */
export const getQuery = ({ query }) => (query ?? '').trim().slice(0, LIMITS.mailQueryLength);

/** @type {(view: View) => string} */
export const getViewKey = (view) =>
  JSON.stringify([view.accountId, view.folderId, Boolean(view.isUnreadOnly), getQuery(view)]);

/** @type {(view: View) => string | null} Null if the view spans all folders but junk and trash. */
export const getOnlyFolderId = (view) =>
  getQuery(view) && !isDiscardFolder(view.folderId) ? null : view.folderId;

/** @type {(view: View, folderId: string) => boolean} */
export function includesFolder(view, folderId) {
  const onlyFolderId = getOnlyFolderId(view);
  if (onlyFolderId) return folderId === onlyFolderId;
  return !isDiscardFolder(folderId) && folderId !== SNOOZED_FOLDER_ID;
}

/** @type {(view: View, accountId: string) => string} The key of the server's results. */
export const getSearchKey = (view, accountId) =>
  `search/${getViewKey({ ...view, accountId, folderId: getOnlyFolderId(view) })}`;

/** @type {(messages: object[]) => object[]} */
export const listUnread = (messages) =>
  getOrCompute(unreadMessagesByList, messages, () => messages.filter(({ unread }) => unread));

/** @type {(state: object, view: View, accountId: string) => boolean} */
export function selectNeedsServerSearch(state, view, accountId) {
  if (getQuery(view)) return true;
  const folder = selectFolders(state, accountId).get(view.folderId);
  if (!view.isUnreadOnly || !folder?.nextPageToken) return false;
  return folder.unreadCount > listUnread(folder.messages).length;
}

/**
 * @type {(state: object, view: View, accountId: string) => {messages: object[], since: number,
 *   nextPageToken: string | null, syncedAt: number, failureReason?: string} | undefined}
 */
export const selectServerSearch = (state, view, accountId) =>
  selectNeedsServerSearch(state, view, accountId)
    ? state.mail.results.get(getSearchKey(view, accountId))
    : undefined;
