import { ServiceError } from '@daysheaf/core';
import { getDeletionMarkerReference } from './references.js';

/**
 * Throws `accountDeleted` if a deletion marker exists.
 * @param {import('firebase-admin/firestore').DocumentSnapshot} deletionMarker
 */
export function assertAccountNotDeleted(deletionMarker) {
  if (deletionMarker.exists) throw new ServiceError('accountDeleted', 'The account is deleted.');
}

/**
 * Runs a transaction that writes data of `uid`. It reads the deletion marker, so it either commits
 * before the marker exists or rejects with `accountDeleted`.
 * @template Result
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {string} uid
 * @param {(transaction: import('firebase-admin/firestore').Transaction) => Result} update
 * @returns {Promise<Result>}
 */
export function runUserTransaction(firestore, uid, update) {
  return firestore.runTransaction(async (transaction) => {
    assertAccountNotDeleted(await transaction.get(getDeletionMarkerReference(firestore, uid)));
    return update(transaction);
  });
}
