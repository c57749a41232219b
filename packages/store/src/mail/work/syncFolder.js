import { MAIL } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { syncNow } from '../../sync/syncThunks.js';
import {
  applyChanges,
  applyFirstPage,
  applyNextPage,
  getFolderKey,
  SNOOZED_FOLDER_ID,
} from '../cache/folders.js';
import { PRIORITY } from '../Mailbox.js';
import { selectMailCommands } from './followCommands.js';
import { readSnoozedFolder } from './readSnoozedFolder.js';

/** @typedef {import('../Mailbox.js').Mailbox} Mailbox */

const UNREACHABLE_REASONS = ['offline', 'unavailable'];

// The server refuses a token of a former release as an invalid argument.
const isExpired = ({ reason }) => reason === 'cursorExpired' || reason === 'invalidArgument';

/** @type {(mailbox: Mailbox) => object[]} */
export const listAnsweredCommands = ({ session, accountId }) =>
  selectMailCommands(session.getState()).filter(
    (command) => command.accountId === accountId && command.status === 'answered',
  );

async function readUpdate(mailbox, folderId, folder, priority) {
  if (folderId === SNOOZED_FOLDER_ID) return { folder: await readSnoozedFolder(mailbox, priority) };
  if (folder?.cursor) {
    try {
      const request = { type: 'changes', folderId, cursor: folder.cursor, since: folder.since };
      const changes = await mailbox.read(request, { priority });
      return { folder: applyChanges(folder, mailbox.accountId, changes), hasMore: changes.hasMore };
    } catch (error) {
      if (!isExpired(error)) throw error;
    }
  }
  const request = { type: 'page', folderId, pageToken: null, limit: MAIL.pageSize };
  const page = await mailbox.read(request, { priority });
  return { folder: applyFirstPage(folder, mailbox.accountId, page) };
}

/**
 * Brings a folder up to date. The caller holds its lock.
 * @param {Mailbox} mailbox
 * @param {string} folderId
 * @param {{priority: number, listsAnew?: boolean}} options
 * @returns {Promise<void>}
 */
export async function updateFolder(mailbox, folderId, { priority, listsAnew }) {
  for (let isCurrent = false; !isCurrent;) {
    const base = mailbox.folders.get(folderId);
    const syncedAt = mailbox.session.services.clock.now();
    const reflectedCommandIds = listAnsweredCommands(mailbox).map(({ id }) => id);
    const startingFolder = listsAnew ? { ...base, cursor: null } : base;
    const { folder, hasMore } = await readUpdate(mailbox, folderId, startingFolder, priority);
    // Another tab's version has arrived, which the response can predate.
    if (mailbox.folders.get(folderId) !== base) continue;
    const saved = mailbox.setFolder(folderId, { ...folder, syncedAt, reflectedCommandIds });
    mailbox.setFailure(folderId, undefined);
    await saved;
    isCurrent = !hasMore || folder.cursor === base.cursor;
  }
}

/**
 * Shows why a folder's request failed, and drops a folder that no longer exists.
 * @param {Mailbox} mailbox
 * @param {string} folderId
 * @param {Error} error
 * @returns {Promise<void>}
 */
export async function reportFolderFailure(mailbox, folderId, error) {
  const { session } = mailbox;
  const reason = session.logFailure('mail.refreshFailed', error);
  mailbox.setFailure(folderId, reason);
  if (reason === 'folderNotFound') await mailbox.setFolder(folderId, undefined);
  // Sync decides whether the device is offline, and notices when it no longer is.
  if (UNREACHABLE_REASONS.includes(reason) && !selectIsOffline(session.getState())) {
    session.dispatch(syncNow());
  }
}

/**
 * Drops the failures that a lost connection caused, so that none shows after reconnection.
 * @param {import('../MailSession.js').MailSession} session
 */
export function clearConnectionFailures(session) {
  const { failures, results } = session.state;
  const isKept = (reason) => !UNREACHABLE_REASONS.includes(reason);
  session.publish({
    failures: new Map([...failures].filter(([, reason]) => isKept(reason))),
    results: new Map([...results].filter(([, { failureReason }]) => isKept(failureReason))),
  });
}

/**
 * Refreshes a folder after the requests that are changing it. Calls that wait together share one.
 * @param {Mailbox} mailbox
 * @param {string} folderId
 * @param {{priority: number, maxAgeMs?: number}} options A folder that has not failed since a
 *   refresh within `maxAgeMs` is left as it is.
 * @returns {Promise<void>} Never rejects.
 */
export function refreshFolder(mailbox, folderId, { priority, maxAgeMs = 0 }) {
  const { session, accountId, waitingRefreshes } = mailbox;
  const key = `${folderId} ${maxAgeMs}`;
  async function refresh() {
    waitingRefreshes.delete(key);
    const ageMs = session.services.clock.now() - mailbox.folders.get(folderId)?.syncedAt;
    const hasFailed = session.state.failures.has(getFolderKey(accountId, folderId));
    if (!mailbox.canRead || (ageMs >= 0 && ageMs < maxAgeMs && !hasFailed)) return;
    await updateFolder(mailbox, folderId, { priority }).catch((error) =>
      reportFolderFailure(mailbox, folderId, error),
    );
  }
  return getOrCompute(waitingRefreshes, key, () => mailbox.lockFolder(folderId, priority, refresh));
}

/**
 * Appends the page that follows the cached ones, unless another request does so first.
 * @param {Mailbox} mailbox
 * @param {string} folderId
 * @param {{priority: number, limit: number}} options
 * @returns {Promise<void>}
 */
export function loadNextPage(mailbox, folderId, { priority, limit }) {
  const { nextPageToken: pageToken, since } = mailbox.folders.get(folderId);
  return mailbox.lockFolder(folderId, priority, async () => {
    const base = mailbox.folders.get(folderId);
    if (!pageToken || base?.nextPageToken !== pageToken || base.since !== since) return;
    try {
      const page = await mailbox.read({ type: 'page', folderId, pageToken, limit }, { priority });
      if (mailbox.folders.get(folderId) !== base) return;
      await mailbox.setFolder(folderId, applyNextPage(base, mailbox.accountId, page));
    } catch (error) {
      if (!isExpired(error)) throw error;
      await updateFolder(mailbox, folderId, { priority, listsAnew: true });
      // The backfill backs off, in case the new token is refused too.
      if (priority === PRIORITY.background) throw error;
    }
  });
}
