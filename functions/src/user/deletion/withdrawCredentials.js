import { getAccountReference } from '../../accounts/accountRecords.js';
import { decryptCredentials, getIdentityId } from '../../accounts/credentialStore.js';
import { decryptPendingGrant } from '../../accounts/pendingGrants.js';
import { isRevocable } from '../../accounts/revokeUnusedGrant.js';
import { logError } from '../../callables/logError.js';
import { getDeletionJobReference, SERVER_COLLECTIONS } from '../../database/references.js';
import { encryptRevocations } from './revocations.js';
import { createUserQuery } from './userDocuments.js';

async function readConnectedGrant(dependencies, transaction, snapshot) {
  const accountKey = snapshot.data();
  const account = await transaction.get(getAccountReference(dependencies.firestore, accountKey));
  return {
    provider: account.get('provider'),
    identityId: snapshot.get('identityId'),
    credentials: decryptCredentials(dependencies, accountKey, snapshot),
  };
}

async function readPendingGrant(dependencies, snapshot) {
  const grant = decryptPendingGrant(dependencies, snapshot.get('payload'));
  return { ...grant, identityId: getIdentityId(grant) };
}

// Credentials that were encrypted with an earlier key cannot be revoked, only deleted.
function skipUnreadable(error) {
  if (error.reason !== 'needsReauth') throw error;
  logError('credentialsUnreadable', error);
  return null;
}

/**
 * Deletes a user's credentials and unclaimed OAuth grants. The same commit adds those that can be
 * revoked to the deletion job, so a provider's outage does not delay the remaining steps.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {string} uid
 */
export function withdrawCredentials(dependencies, uid) {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const readDocuments = async (collectionName) =>
      (await transaction.get(createUserQuery(firestore, collectionName, uid))).docs;
    const connected = await readDocuments(SERVER_COLLECTIONS.accountCredentials);
    const pending = await readDocuments(SERVER_COLLECTIONS.accountGrants);
    const grantReads = [
      ...connected.map((snapshot) => readConnectedGrant(dependencies, transaction, snapshot)),
      ...pending.map((snapshot) => readPendingGrant(dependencies, snapshot)),
    ];
    const revocations = (await Promise.all(grantReads.map((read) => read.catch(skipUnreadable))))
      .filter((grant) => grant && isRevocable(dependencies, grant.provider))
      .map(({ provider, identityId, credentials: { refreshToken } }) => ({
        provider,
        identityId,
        credentials: { refreshToken },
      }));

    const entries = Object.entries(encryptRevocations(dependencies, uid, revocations));
    for (const [id, ciphertext] of entries) {
      transaction.update(getDeletionJobReference(firestore, uid), `revocations.${id}`, ciphertext);
    }
    for (const { ref } of [...connected, ...pending]) transaction.delete(ref);
  });
}
