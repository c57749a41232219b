import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CALENDAR_SYNC, MINUTE_MS } from '@daysheaf/config';
import { hasCalendar, ServiceError } from '@daysheaf/core';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { getSyncReferences } from './getSyncReferences.js';

const LEASE_DURATION_MS = MINUTE_MS;
const RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 4;
const POLL_INTERVAL_MS = 250;

/**
 * @typedef {object} SyncState
 * @property {object[]} ranges What the cache covers; see `planRanges`.
 * @property {string} timeZone The zone in which floating times were read.
 * @property {Record<string, object>} calendars Each calendar's listings; see `syncCalendar`.
 * @property {string[]} unindexedChunkIds Chunks that the index does not name yet, or any more.
 */
const INITIAL_STATE = { ranges: [], timeZone: 'UTC', calendars: {}, unindexedChunkIds: [] };

/**
 * @typedef {object} Lease
 * @property {string} uid
 * @property {object} account The account's record when the lease was acquired.
 * @property {SyncState} state
 * @property {{hash?: string, chunks: object}} index
 * @property {ReturnType<typeof getSyncReferences>} references
 * @property {(update: (transaction: object, accountSnapshot: object) => unknown) => Promise<unknown>}
 *   runTransaction Rejects once another holder has the lease, or the calendars are disconnected.
 */

/**
 * Calls `run` as the only writer of an account's calendar data. It waits for the current holder.
 * @template Result
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId: string, maxWaitMs?: number}} options The default wait outlasts
 *   the lease of a holder that crashed.
 * @param {(lease: Lease) => Promise<Result>} run
 * @returns {Promise<Result>} Rejects with `unavailable` without the lease, and with `notFound`
 *   without an account that has calendars.
 */
export async function runWithLease({ firestore, clock }, options, run) {
  const { uid, maxWaitMs = 1.5 * LEASE_DURATION_MS } = options;
  const references = getSyncReferences(firestore, options);
  const leaseId = randomUUID();

  const runWithSnapshots = (update) =>
    runUserTransaction(firestore, uid, async (transaction) => {
      const [account, state] = await transaction.getAll(references.account, references.state);
      if (account.get('deleted') !== false || !hasCalendar(account.data())) {
        throw new ServiceError('notFound', 'accountId names no connected account with calendars.');
      }
      return update(transaction, account, state);
    });
  const tryAcquire = () =>
    runWithSnapshots((transaction, account, snapshot) => {
      if (clock.now() < snapshot.get('leaseExpiresAt')) return null;
      const leaseExpiresAt = clock.now() + LEASE_DURATION_MS;
      const state = { ...INITIAL_STATE, ...snapshot.data(), uid, leaseId, leaseExpiresAt };
      transaction.set(references.state, state);
      return { account: account.data(), state };
    });
  const runTransaction = (update) =>
    runWithSnapshots((transaction, account, state) => {
      if (state.get('leaseId') === leaseId) return update(transaction, account);
      throw new ServiceError('unavailable', 'The lease expired and another sync acquired it.');
    });
  // A failure needs no handling: the lease then expires, or the next write reports its loss.
  const updateLease = (fields) =>
    runTransaction((transaction) => transaction.update(references.state, fields)).catch(() => {});

  let documents;
  for (let waitedMs = 0; !(documents = await tryAcquire()); waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs >= maxWaitMs) throw new ServiceError('unavailable', 'Another sync has the lease.');
    await sleep(POLL_INTERVAL_MS);
  }
  const deadline = clock.now() + CALENDAR_SYNC.timeoutMs;
  const renewalTimer = setInterval(
    () => updateLease({ leaseExpiresAt: Math.min(clock.now() + LEASE_DURATION_MS, deadline) }),
    RENEWAL_INTERVAL_MS,
  );
  try {
    const index = (await references.index.get()).data() ?? { chunks: {} };
    return await run({ ...documents, uid, index, references, runTransaction });
  } finally {
    clearInterval(renewalTimer);
    await updateLease({ leaseId: null, leaseExpiresAt: 0 });
  }
}
