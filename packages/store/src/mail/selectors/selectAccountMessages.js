import { listWords } from '@daysheaf/core';
import { coversMessage, SNOOZED_FOLDER_ID } from '../cache/folders.js';
import { listCachedCopies } from '../commandEffects.js';
import {
  compareMessages,
  hasSameItems,
  NO_MESSAGES,
  removeCopies,
  takeSince,
} from '../messageLists.js';
import { selectEffects, selectFolders } from './cacheSelectors.js';
import { memoizeSelector, selectMergedMessages } from './memoizeSelector.js';
import { searchMessages } from './searchMessages.js';
import { selectIsSnoozed, selectSnoozedMessages } from './snoozeSelectors.js';
import { getQuery, getViewKey, includesFolder, listUnread, selectServerSearch } from './views.js';

// A Gmail message is listed in several folders; its copy in the inbox represents it.
const compareFolderIds = (left, right) => Number(right === 'inbox') - Number(left === 'inbox');

function listCachedLists(state, view) {
  return [...selectFolders(state, view.accountId)]
    .filter(([folderId]) => includesFolder(view, folderId))
    .sort(([left], [right]) => compareFolderIds(left, right))
    .map(([, { messages }]) => messages);
}

/**
 * @param {object} state
 * @param {object} message From a result of the server.
 * @returns {object[]} Its predicted copies, else its cached ones, else itself.
 */
export function selectCurrentCopies(state, message) {
  const predictedCopies = selectEffects(state, message.accountId).copiesByKey.get(message.key);
  if (predictedCopies) return predictedCopies;
  const cachedCopies = listCachedCopies(selectFolders(state, message.accountId), message);
  return cachedCopies.length > 0 ? cachedCopies : [message];
}

function listServerMatches(state, view, searchSince) {
  const messages = selectServerSearch(state, view, view.accountId)?.messages ?? NO_MESSAGES;
  const folder = selectFolders(state, view.accountId).get(view.folderId);
  return takeSince(messages, searchSince)
    .filter((message) => getQuery(view) || !coversMessage(folder, message))
    .flatMap((message) => selectCurrentCopies(state, message));
}

function listMessages(state, view, searchSince) {
  const words = listWords(getQuery(view));
  const passesFilter = ({ unread }) => unread || !view.isUnreadOnly;
  const showsSnoozes = !getQuery(view) && ['inbox', SNOOZED_FOLDER_ID].includes(view.folderId);
  const snoozedMessages = showsSnoozes ? selectSnoozedMessages(state, view.accountId) : [];
  const isSnoozedView = showsSnoozes && view.folderId === SNOOZED_FOLDER_ID;
  const shownSnoozes = snoozedMessages.filter(
    (message) => selectIsSnoozed(state, message) === isSnoozedView && passesFilter(message),
  );
  if (isSnoozedView) return shownSnoozes;

  const predictedCopies = [...selectEffects(state, view.accountId).copiesByKey.values()].flat();
  const snoozedKeys = new Set(snoozedMessages.map(({ key }) => key));
  const cachedLists = listCachedLists(state, view)
    .map((messages) => searchMessages(view.isUnreadOnly ? listUnread(messages) : messages, words))
    .map((matches) => removeCopies(matches, [...predictedCopies, ...snoozedMessages]));
  const otherMessages = searchMessages(predictedCopies, words)
    .concat(listServerMatches(state, view, searchSince))
    .filter((message) => includesFolder(view, message.folderId))
    .filter((message) => passesFilter(message) && !snoozedKeys.has(message.key))
    .sort(
      (left, right) =>
        compareMessages(left, right) || compareFolderIds(left.folderId, right.folderId),
    );
  const lists = [...cachedLists, otherMessages, shownSnoozes];
  return selectMergedMessages(state, getViewKey(view), lists);
}

/**
 * Selects every known message of a view of one account, with predicted effects and snoozes.
 * Results of the server that are older than `searchSince` are left out.
 * @type {(state: object, view: object, searchSince: number) => object[]} Sorted.
 */
export const selectAccountMessages = memoizeSelector({
  getKey: getViewKey,
  getInputs(state, view, searchSince) {
    const snoozedMessages = selectSnoozedMessages(state, view.accountId);
    return [
      searchSince,
      selectEffects(state, view.accountId),
      selectServerSearch(state, view, view.accountId)?.messages,
      snoozedMessages,
      snoozedMessages.findLast((message) => selectIsSnoozed(state, message)),
      ...listCachedLists(state, view),
    ];
  },
  compute: listMessages,
  isSame: hasSameItems,
});
