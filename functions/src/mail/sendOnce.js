import { DAY_MS, MAIL, MINUTE_MS, TRANSIENT_COMMAND_REASONS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { logError } from '../callables/logError.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';

const CLAIM_DURATION_MS = MAIL.sendTimeoutMs + MINUTE_MS;
// A device that missed the answer repeats the send at its next start, however late that is.
const RECORD_LIFETIME_MS = 730 * DAY_MS;

/** @typedef {{reason: string | null, details?: object}} Outcome A null `reason` means sent. */

/** @returns {Promise<Outcome | null>} Null if this call now holds the claim. */
function claimSend({ firestore, clock }, reference, uid) {
  return runUserTransaction(firestore, uid, async (transaction) => {
    const record = (await transaction.get(reference)).data();
    const nowMs = clock.now();
    if (!record) {
      const deleteAt = new Date(nowMs + RECORD_LIFETIME_MS);
      transaction.create(reference, { uid, claimedAt: nowMs, outcome: null, deleteAt });
      return null;
    }
    if (record.outcome) return record.outcome;
    if (nowMs < record.claimedAt + CLAIM_DURATION_MS) {
      throw new ServiceError('unavailable', 'Another call has claimed this commandId.');
    }
    const outcome = { reason: 'outcomeUnknown' };
    transaction.update(reference, { outcome });
    return outcome;
  });
}

/** A claim that expired meanwhile stays: its user may have sent the message again. */
function releaseClaim(reference, uid) {
  return runUserTransaction(reference.firestore, uid, async (transaction) => {
    if (!(await transaction.get(reference)).get('outcome')) transaction.delete(reference);
  });
}

async function runClaimedSend(reference, uid, send) {
  // Without the write the claim expires, which is safe, so the caller still gets its answer.
  const logWriteFailure = (error) => logError('sendRecordFailed', error);
  let outcome = { reason: null };
  try {
    await send();
  } catch (error) {
    if (!(error instanceof ServiceError) || TRANSIENT_COMMAND_REASONS.includes(error.reason)) {
      await releaseClaim(reference, uid).catch(logWriteFailure);
      throw error;
    }
    const { rejectedIndexes } = error.details;
    outcome = { reason: error.reason, ...(rejectedIndexes && { details: { rejectedIndexes } }) };
  }
  await runUserTransaction(reference.firestore, uid, (transaction) =>
    transaction.update(reference, { outcome }),
  ).catch(logWriteFailure);
  return outcome;
}

/**
 * Calls `send` unless `commandId` is claimed, and gives every repeat the same outcome.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, commandId: string}} command
 * @param {() => Promise<void>} send If it rejects with a transient reason or an unexpected error,
 *   it must have sent nothing, since a repeat then calls it again.
 */
export async function sendOnce(dependencies, { uid, commandId }, send) {
  const records = dependencies.firestore.collection(SERVER_COLLECTIONS.mailSends);
  const reference = records.doc(`${uid}_${commandId}`);
  const { reason, details } =
    (await claimSend(dependencies, reference, uid)) ?? (await runClaimedSend(reference, uid, send));
  if (reason) throw new ServiceError(reason, `The send ended with ${reason}.`, { details });
}
