import { randomUUID } from 'node:crypto';
import { computeDigest } from '../database/computeDigest.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { decryptValue, encryptValue } from './encryption.js';

const getCollection = (firestore) => firestore.collection(SERVER_COLLECTIONS.accountCredentials);
const getCipherOptions = ({ getCredentialKey }, { uid, accountId }) => ({
  key: getCredentialKey(),
  context: [uid, accountId],
});

/** Returns the id of an account at a provider, which is the same for every user who connects it. */
export const getIdentityId = ({ provider, subject }) => computeDigest(`${provider} ${subject}`);

/** Returns the reference of the document that `createCredentialDocument` builds. */
export function getCredentialReference(firestore, { uid, accountId }) {
  return getCollection(firestore).doc(`${uid}:${accountId}`);
}

/** Returns the query for the credential documents whose `uid` or `identityId` is `value`. */
export function createCredentialQuery(firestore, fieldName, value) {
  return getCollection(firestore).where(fieldName, '==', value).select('accountId', 'identityId');
}

/** Builds an account's credential document. `grantId` is new at every connect and reconnect. */
export function createCredentialDocument(
  dependencies,
  { uid, accountId, identityId, credentials },
) {
  const ciphertext = encryptValue(credentials, getCipherOptions(dependencies, { uid, accountId }));
  const connectedAt = dependencies.clock.now();
  return { uid, accountId, identityId, grantId: randomUUID(), connectedAt, ciphertext };
}

/** Decrypts the credentials in `snapshot`, provided that they were stored for `accountKey`. */
export function decryptCredentials(dependencies, accountKey, snapshot) {
  return decryptValue(snapshot.get('ciphertext'), getCipherOptions(dependencies, accountKey));
}

/** Stores refreshed credentials, unless the account was disconnected or reconnected since `snapshot`. */
export function updateCredentials(dependencies, snapshot, credentials) {
  const ciphertext = encryptValue(credentials, getCipherOptions(dependencies, snapshot.data()));
  return runUserTransaction(dependencies.firestore, snapshot.get('uid'), async (transaction) => {
    const currentSnapshot = await transaction.get(snapshot.ref);
    if (currentSnapshot.get('grantId') !== snapshot.get('grantId')) return;
    transaction.update(snapshot.ref, { ciphertext });
  });
}
