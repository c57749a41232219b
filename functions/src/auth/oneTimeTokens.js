import { randomBytes } from 'node:crypto';
import { computeDigest } from '../database/computeDigest.js';
import { runUserTransaction } from '../database/runUserTransaction.js';

const getTokenReference = (firestore, collectionName, token) =>
  firestore.collection(collectionName).doc(computeDigest(token));

/**
 * Stores a payload under the digest of a new random token.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} collectionName
 * @param {{payload: object, lifetimeMs: number}} options `payload.uid` names the owner, if any.
 * @returns {Promise<string>} The token.
 */
export async function issueToken({ firestore, clock }, collectionName, { payload, lifetimeMs }) {
  const token = randomBytes(32).toString('hex');
  const expiresAt = clock.now() + lifetimeMs;
  const reference = getTokenReference(firestore, collectionName, token);
  const fields = { payload, expiresAt, deleteAt: new Date(expiresAt) };
  await (payload.uid
    ? runUserTransaction(firestore, payload.uid, (transaction) =>
        transaction.create(reference, fields),
      )
    : reference.create(fields));
  return token;
}

/**
 * Deletes a token and returns its payload.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} collectionName
 * @param {string} token
 * @returns {Promise<object | null>} Null if the token is unknown, used or expired.
 */
export function consumeToken({ firestore, clock }, collectionName, token) {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getTokenReference(firestore, collectionName, token));
    if (!snapshot.exists) return null;
    transaction.delete(snapshot.ref);
    return clock.now() < snapshot.get('expiresAt') ? snapshot.get('payload') : null;
  });
}
