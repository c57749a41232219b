import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE } from '@daysheaf/config';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { releaseSend, reserveSend } from './sendLimits.js';

/**
 * @typedef {object} CodeRequest
 * @property {string} addressId
 * @property {string | null} [clientId]
 * @property {string} codeHash
 * @property {number} nowMs
 */

const getCodeReference = (firestore, addressId) =>
  firestore.collection(SERVER_COLLECTIONS.signInCodes).doc(addressId);

/**
 * Replaces an address's code, or throws `rateLimited`.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {CodeRequest} request
 */
export async function saveCode(firestore, request) {
  const expiresAt = request.nowMs + SIGN_IN_CODE.lifetimeMs;
  await firestore.runTransaction(async (transaction) => {
    await reserveSend(firestore, transaction, request);
    transaction.set(getCodeReference(firestore, request.addressId), {
      codeHash: request.codeHash,
      attemptCount: 0,
      expiresAt,
      deleteAt: new Date(expiresAt),
    });
  });
}

/**
 * Removes a code that could not be sent, so that a mail outage does not use up the address's
 * limit. A code that was already guessed at stays counted: otherwise an outage would allow
 * unlimited guesses.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {CodeRequest} request The argument of `saveCode`.
 */
export async function discardUnsentCode(firestore, request) {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCodeReference(firestore, request.addressId));
    if (snapshot.get('codeHash') !== request.codeHash || snapshot.get('attemptCount') > 0) return;
    transaction.delete(snapshot.ref);
    releaseSend(firestore, transaction, request);
  });
}

/**
 * Counts one attempt, and deletes the code if it matches. The outcome is returned because a throw
 * would roll back the count.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {CodeRequest} request
 * @returns {Promise<'accepted' | 'wrongCode' | 'codeExpired' | 'tooManyAttempts'>}
 */
export function redeemCode(firestore, { addressId, codeHash, nowMs }) {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCodeReference(firestore, addressId));
    const storedCode = snapshot.data();
    if (!storedCode || nowMs >= storedCode.expiresAt) return 'codeExpired';
    if (storedCode.attemptCount >= SIGN_IN_CODE.maxAttemptCount) return 'tooManyAttempts';
    if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
      transaction.delete(snapshot.ref);
      return 'accepted';
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(snapshot.ref, { attemptCount });
    return attemptCount < SIGN_IN_CODE.maxAttemptCount ? 'wrongCode' : 'tooManyAttempts';
  });
}
