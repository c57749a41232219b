import { MAIL } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import { selectClock } from '../../clock/clockSlice.js';
import { createRefusedCommandsSelector } from '../../commands/commandSelectors.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { getFolderKey, SNOOZED_FOLDER_ID } from '../cache/folders.js';
import { MAIL_COMMAND_FUNCTION } from '../commandEffects.js';
import { hasSameItems, takeSince } from '../messageLists.js';
import { selectCanRead, selectFolders, selectViewAccounts } from './cacheSelectors.js';
import { memoizeSelector, selectMergedMessages } from './memoizeSelector.js';
import { selectAccountMessages } from './selectAccountMessages.js';
import { getQuery, getViewKey, selectNeedsServerSearch, selectServerSearch } from './views.js';

/** @typedef {import('./views.js').View} View */

const NO_FOLDERS = Object.freeze([]);

/** @type {(state: object) => boolean} */
export const selectIsMailOffline = selectIsOffline;

/** @type {(state: object, accountId: string) => object[]} The `MailFolder`s of an account. */
export const selectMailFolders = (state, accountId) =>
  state.mail.folderLists.get(accountId) ?? NO_FOLDERS;

function selectFailureReason(state, view, accountId) {
  const searchReason = selectServerSearch(state, view, accountId)?.failureReason;
  if (getQuery(view)) return searchReason;
  return state.mail.failures.get(getFolderKey(accountId, view.folderId)) ?? searchReason;
}

/**
 * Selects how far each account that can deliver more has listed a view.
 * @param {object} state
 * @param {View} view
 * @returns {{accountId: string, since: number, isSearch: boolean, isWaiting: boolean}[]} `since` is
 *   0 at the end of the list, and before the account's first answer.
 */
export function selectListEnds(state, view) {
  if (selectIsOffline(state) || (view.folderId === SNOOZED_FOLDER_ID && !getQuery(view))) return [];
  return selectViewAccounts(state, view)
    .filter(({ id }) => selectCanRead(state, id) && !selectFailureReason(state, view, id))
    .map(({ id: accountId }) => {
      const isSearch = selectNeedsServerSearch(state, view, accountId);
      const search = selectServerSearch(state, view, accountId);
      const folder = getQuery(view) ? null : selectFolders(state, accountId).get(view.folderId);
      const ends = [search, folder].filter(Boolean).map(({ since }) => since);
      const hasAllUnread = view.isUnreadOnly && !isSearch;
      const since = ends.length === 0 || hasAllUnread ? 0 : Math.min(...ends);
      return { accountId, since, isSearch, isWaiting: !(isSearch ? search : folder) };
    });
}

// A search shows every cached match at once, and holds back only the servers' results.
function selectSources(state, view) {
  const since = Math.max(0, ...selectListEnds(state, view).map((end) => end.since));
  const [listSince, searchSince] = getQuery(view) ? [0, since] : [since, 0];
  const lists = selectViewAccounts(state, view).map(({ id }) =>
    selectAccountMessages(state, { ...view, accountId: id }, searchSince),
  );
  return [listSince, ...lists];
}

const selectMessages = memoizeSelector({
  getKey: getViewKey,
  getInputs: selectSources,
  compute(state, view) {
    const [since, ...lists] = selectSources(state, view);
    const messages =
      lists.length === 1 ? lists[0] : selectMergedMessages(state, getViewKey(view), lists);
    return takeSince(messages, since);
  },
  isSame: hasSameItems,
});

const listStateInputs = (state) => [
  state.mail,
  state.replica,
  state.clock,
  state.billing,
  selectIsOffline(state),
];

/**
 * Selects a view's messages, newest first. The list ends where the account that has been listed
 * least far ends, so a further page only appends to it.
 * @type {(state: object, view: View) => {messages: object[], hasMore: boolean, isLoading: boolean,
 *   isSearchingServers: boolean}}
 */
export const selectMailList = memoizeSelector({
  getKey: getViewKey,
  getInputs: listStateInputs,
  compute(state, view) {
    const ends = selectListEnds(state, view);
    return {
      messages: selectMessages(state, view),
      hasMore: ends.some(({ since }) => since > 0),
      isLoading:
        state.mail.pagingViews.has(getViewKey(view)) ||
        selectViewAccounts(state, view).some(({ id }) => !state.mail.folders.has(id)) ||
        ends.some(({ isWaiting, isSearch }) => isWaiting && !isSearch),
      isSearchingServers: ends.some(({ isWaiting, isSearch }) => isWaiting && isSearch),
    };
  },
  isSame: (left, right) => hasSameItems(Object.values(left), Object.values(right)),
});

function findProblem(state, view, { id: accountId, status }) {
  const folderId = getQuery(view) || view.folderId === SNOOZED_FOLDER_ID ? 'inbox' : view.folderId;
  const syncedAt = selectFolders(state, accountId).get(folderId)?.syncedAt ?? null;
  const createProblem = (reason) => ({ accountId, reason, syncedAt });
  if (status === 'needsReauth') return createProblem('needsReauth');

  const isOffline = selectIsOffline(state);
  const failureReason = selectFailureReason(state, view, accountId);
  if (failureReason && failureReason !== 'offline' && !isOffline)
    return createProblem(failureReason);
  const isStale =
    syncedAt === null
      ? isOffline && state.mail.folders.has(accountId)
      : selectClock(state).nowMs - syncedAt > MAIL.staleAfterMs;
  return isStale && createProblem('stale');
}

/**
 * Selects the accounts whose mail in a view may be missing or outdated.
 * @type {(state: object, view: View) => {accountId: string, reason: string,
 *   syncedAt: number | null}[]}
 */
export const selectMailProblems = memoizeSelector({
  getKey: getViewKey,
  getInputs: listStateInputs,
  compute: (state, view) =>
    selectViewAccounts(state, view).flatMap((account) => findProblem(state, view, account) || []),
  isSame: isEqual,
});

/**
 * Selects the marks and moves that were refused for good, until `discardCommand` removes them.
 * @type {(state: object) => {id: string, accountId: string, reason: string,
 *   summary: {type: string, folderId?: string, messageCount: number}}[]}
 */
export const selectRefusedMailCommands = createRefusedCommandsSelector(MAIL_COMMAND_FUNCTION);
