import { MAIL, MINUTE_MS } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import { combineStopFunctions } from '../background/subscriptions.js';
import { parseCachedValue } from '../calendar/provider/eventCache.js';
import { retryRequested } from '../requests/requestsSlice.js';
import { selectIsOffline } from '../sync/syncSelectors.js';
import { syncNow } from '../sync/syncThunks.js';
import { TAB_MESSAGE } from '../tabMessages.js';
import { SNOOZED_FOLDER_ID } from './cache/folders.js';
import { getAccountPrefix } from './cache/storageKeys.js';
import { PRIORITY } from './Mailbox.js';
import { createMailThunk } from './MailSession.js';
import { selectListEnds, selectMailList } from './selectors/listSelectors.js';
import {
  getQuery,
  getViewKey,
  selectNeedsServerSearch,
  selectServerSearch,
} from './selectors/views.js';
import { searchServer } from './work/searchServer.js';
import { subscribeToResume } from './work/subscribeToResume.js';
import { loadNextPage, refreshFolder, reportFolderFailure } from './work/syncFolder.js';

/** @typedef {import('./selectors/views.js').View} View */

const SEARCH_DEBOUNCE_MS = 400;
const SEARCH_MAX_AGE_MS = 5 * MINUTE_MS;
const MAX_PAGING_ROUND_COUNT = 10;
const MIN_ROW_COUNT = 20;

const priority = PRIORITY.user;

const getCachedFolderId = ({ folderId }) => (folderId === SNOOZED_FOLDER_ID ? 'inbox' : folderId);

// A search is repeated only on request, because it costs far more than a folder's changes.
function refreshView(session, view, { searchMaxAgeMs, isCancelled }) {
  async function refreshAccount(mailbox) {
    if (!getQuery(view)) await refreshFolder(mailbox, getCachedFolderId(view), { priority });
    const state = session.getState();
    if (!mailbox.canRead || !selectNeedsServerSearch(state, view, mailbox.accountId)) return;
    const search = selectServerSearch(state, view, mailbox.accountId);
    const ageMs = Math.abs(session.services.clock.now() - search?.syncedAt);
    if (ageMs < searchMaxAgeMs && !search.failureReason) return;
    await searchServer(mailbox, view, { isCancelled });
  }
  return Promise.all(session.listMailboxes(view.accountId).map(refreshAccount));
}

/**
 * Refreshes a view now.
 * @param {View} view
 * @returns {Function} A thunk that never rejects.
 */
export function refreshMail(view) {
  return createMailThunk(async (session) => {
    session.dispatch(syncNow());
    session.dispatch(retryRequested());
    await refreshView(session, view, { searchMaxAgeMs: 0 });
  });
}

async function extendListEnd(session, view, { accountId, isSearch }) {
  const mailbox = session.getMailbox(accountId);
  if (isSearch) return searchServer(mailbox, view, { isNextPage: true });
  return loadNextPage(mailbox, view.folderId, { priority, limit: MAIL.pageSize }).catch((error) =>
    reportFolderFailure(mailbox, view.folderId, error),
  );
}

/**
 * Lengthens a view with pages of the account that limits it.
 * @param {View} view
 * @returns {Function} A thunk that never rejects.
 */
export function loadMoreMail(view) {
  return createMailThunk(async (session) => {
    const viewKey = getViewKey(view);
    const getList = () => selectMailList(session.getState(), view);
    if (session.state.pagingViews.has(viewKey) || !getList().hasMore) return;
    const targetCount = getList().messages.length + MIN_ROW_COUNT;

    session.setEntry('pagingViews', viewKey, true);
    for (let roundCount = 0; roundCount < MAX_PAGING_ROUND_COUNT; roundCount += 1) {
      const { hasMore, messages } = getList();
      if (!session.isOpen || !hasMore || messages.length >= targetCount) break;
      const ends = selectListEnds(session.getState(), view);
      await extendListEnd(session, view, ends.sort((left, right) => right.since - left.since)[0]);
    }
    session.setEntry('pagingViews', viewKey, undefined);
  });
}

function keepViewCurrent(session, view) {
  let isStopped = false;
  const refresh = (searchMaxAgeMs) =>
    refreshView(session, view, { searchMaxAgeMs, isCancelled: () => isStopped });

  function refreshPeriodically() {
    if (!session.isInForeground || selectIsOffline(session.getState())) return;
    if (session.isLeader) return refresh(Infinity);
    session.services.tabCoordinator.broadcast({
      type: TAB_MESSAGE.mailRefreshRequested,
      accountId: view.accountId,
      folderId: getCachedFolderId(view),
    });
  }

  // A list that the user has cleared is too short to scroll to its end.
  function refillList() {
    if (getQuery(view) || view.isUnreadOnly) return;
    const { messages } = selectMailList(session.getState(), view);
    if (messages.length < MIN_ROW_COUNT) session.dispatch(loadMoreMail(view));
  }

  const timer = setInterval(refreshPeriodically, MAIL.refreshIntervalMs);
  return combineStopFunctions([
    subscribeToResume(session, () => refresh(SEARCH_MAX_AGE_MS)),
    session.subscribe([(state) => state.mail.folders, (state) => state.mail.commands], refillList),
    () => clearInterval(timer),
    () => (isStopped = true),
  ]);
}

/**
 * Refreshes a view now, and every minute while the app is in the foreground. A query reaches the
 * servers once the user has stopped typing.
 * @param {View} view
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function watchMailView(view) {
  function watch(session) {
    if (!getQuery(view)) return keepViewCurrent(session, view);
    let stop;
    const timer = setTimeout(() => (stop = keepViewCurrent(session, view)), SEARCH_DEBOUNCE_MS);
    return combineStopFunctions([() => clearTimeout(timer), () => stop?.()]);
  }
  return createMailThunk(watch, () => {});
}

async function loadFolderList(mailbox) {
  const { session, accountId, scope } = mailbox;
  const key = `${getAccountPrefix(accountId)}folders`;
  function showFolders(folders) {
    const isChanged = !isEqual(folders, session.state.folderLists.get(accountId));
    if (mailbox.isOpen && isChanged) session.setEntry('folderLists', accountId, folders);
  }

  const [storedText] = await scope.getMany([key]);
  const storedFolders = parseCachedValue(storedText);
  if (Array.isArray(storedFolders) && !session.state.folderLists.has(accountId)) {
    showFolders(storedFolders);
  }
  if (!mailbox.canRead) return;
  const { folders } = await mailbox.read({ type: 'folders' }, { priority });
  showFolders(folders);
  const text = JSON.stringify(folders);
  if (text !== storedText) await scope.update([], () => ({ [key]: text }));
}

/**
 * Loads the folders of every account from storage, and then from its server.
 * @returns {Function} A thunk that never rejects.
 */
export function loadMailFolders() {
  return createMailThunk(async (session) => {
    const logFailure = (error) => session.logFailure('mail.foldersFailed', error);
    const mailboxes = session.listMailboxes();
    await Promise.all(mailboxes.map((mailbox) => loadFolderList(mailbox).catch(logFailure)));
  });
}
