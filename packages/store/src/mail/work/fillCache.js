import { MAIL, MINUTE_MS, TRANSIENT_COMMAND_REASONS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { selectRecord } from '../../records/recordSelectors.js';
import { listLinksWithoutBody } from '../cache/bodyStorage.js';
import { getFolderKey, SNOOZED_FOLDER_ID } from '../cache/folders.js';
import { PRIORITY } from '../Mailbox.js';
import { fetchMessages } from './fetchMessages.js';
import { listUncachedSnoozes } from './readSnoozedFolder.js';
import { loadNextPage, refreshFolder, updateFolder } from './syncFolder.js';

const PREFETCHED_BODY_COUNT = 25;
const SECONDARY_MAX_AGE_MS = 15 * MINUTE_MS;
const DEFAULT_POLICY = {
  maxInboxCount: MAIL.maxCachedHeaderCount,
  pageSize: MAIL.maxPageSize,
  unitsPerMinute: Infinity,
};
// All of a user's devices share Gmail's 6,000 quota units a minute.
const POLICIES = {
  google: { maxInboxCount: 500, pageSize: 25, unitsPerMinute: 2_000 },
  microsoft: { ...DEFAULT_POLICY, maxInboxCount: 5_000, pageSize: 250 },
};
const HEADER_UNITS = 20;
const BODY_UNITS = 60;
const BACKFILL_QUOTA_SHARE = 0.5;

const priority = PRIORITY.background;
const progressByMailbox = new WeakMap();

const hasFailed = ({ session, accountId }, folderId) =>
  session.state.failures.has(getFolderKey(accountId, folderId));

const isOutdated = ({ session }, timeMs) =>
  !(Math.abs(session.services.clock.now() - timeMs) < SECONDARY_MAX_AGE_MS);

function planSnoozes(mailbox) {
  const snoozes = listUncachedSnoozes(mailbox);
  const { snoozeIds = [], syncedAt } = mailbox.folders.get(SNOOZED_FOLDER_ID) ?? {};
  const isDue =
    snoozes.some(({ id }) => !snoozeIds.includes(id)) ||
    (snoozeIds.length > 0 && isOutdated(mailbox, syncedAt));
  const run = () => updateFolder(mailbox, SNOOZED_FOLDER_ID, { priority });
  return isDue && { units: snoozes.length * BODY_UNITS, run };
}

async function planBodies(mailbox, { attemptedKeys }) {
  const messages = mailbox.folders
    .get('inbox')
    .messages.slice(0, PREFETCHED_BODY_COUNT)
    .filter(({ key }) => !attemptedKeys.has(key));
  const missingLinks =
    messages.length > 0 ? await listLinksWithoutBody(mailbox.scope, messages) : [];
  const recordAttempt = ({ key }) => attemptedKeys.add(key);
  messages.filter((message) => !missingLinks.includes(message)).forEach(recordAttempt);

  const links = missingLinks.slice(0, MAIL.maxBodyBatchSize);
  const run = () =>
    fetchMessages(mailbox, links, { priority, onMessage: recordAttempt }).catch((error) => {
      if (!TRANSIENT_COMMAND_REASONS.includes(error.reason)) links.forEach(recordAttempt);
      throw error;
    });
  return links.length > 0 && { units: links.length * BODY_UNITS, run };
}

function planSent(mailbox, progress, { pageSize }) {
  function run() {
    progress.sentRequestedAt = mailbox.session.services.clock.now();
    return refreshFolder(mailbox, 'sent', { priority, maxAgeMs: SECONDARY_MAX_AGE_MS });
  }
  const units = mailbox.folders.has('sent') ? 0 : pageSize * HEADER_UNITS;
  return isOutdated(mailbox, progress.sentRequestedAt) && { units, run };
}

function planBackfill(mailbox, { maxInboxCount, pageSize }) {
  const { messages, nextPageToken, isTrimmed } = mailbox.folders.get('inbox');
  let remainingCount = MAIL.maxCachedHeaderCount;
  for (const folder of mailbox.folders.values()) remainingCount -= folder.messages.length;
  const limit = Math.min(pageSize, remainingCount, maxInboxCount - messages.length);
  const run = () => loadNextPage(mailbox, 'inbox', { priority, limit });
  const units = (limit * HEADER_UNITS) / BACKFILL_QUOTA_SHARE;
  return nextPageToken && !isTrimmed && limit > 0 && { units, run };
}

/**
 * Fetches what the user will need, one request at a time: snoozed messages, the newest bodies,
 * Sent, and then older headers of the inbox.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {() => boolean} shouldContinue
 * @returns {Promise<number | undefined>} The delay after which the provider's quota allows more.
 */
export async function fillCache(mailbox, shouldContinue) {
  const { session, accountId } = mailbox;
  const { provider } = selectRecord(session.getState(), 'accounts', accountId);
  const policy = POLICIES[provider] ?? DEFAULT_POLICY;
  const progress = getOrCompute(progressByMailbox, mailbox, () => ({ attemptedKeys: new Set() }));

  await mailbox.loaded;
  while (shouldContinue() && mailbox.folders.has('inbox') && !hasFailed(mailbox, 'inbox')) {
    const job =
      planSnoozes(mailbox) ||
      (await planBodies(mailbox, progress)) ||
      planSent(mailbox, progress, policy) ||
      planBackfill(mailbox, policy);
    if (!job) return;

    const nowMs = session.services.clock.now();
    const elapsedMs = nowMs - progress.windowStartedAt;
    if (!(elapsedMs >= 0 && elapsedMs < MINUTE_MS)) {
      Object.assign(progress, { windowStartedAt: nowMs, spentUnits: 0 });
    } else if (progress.spentUnits + job.units > policy.unitsPerMinute) {
      return MINUTE_MS - elapsedMs;
    }
    progress.spentUnits += job.units;
    await job.run();
  }
}
