import { ACCOUNT_DELETION } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { getCurrentUser } from '../../auth/signInMethods.js';
import { logError } from '../../callables/logError.js';
import { getDeletionJobReference, getDeletionMarkerReference } from '../../database/references.js';
import { runUserTransaction } from '../../database/runUserTransaction.js';
import { deleteSignIn } from './deleteSignIn.js';
import { encryptRevocations, runRevocations } from './revocations.js';
import { deleteUserDocuments } from './userDocuments.js';
import { withdrawCredentials } from './withdrawCredentials.js';

/**
 * Writes the marker, which ends all access to the account, and the job, in one commit.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, authTimeMs?: number, appleGrant?: object | null}} request
 */
export async function startDeletion(dependencies, { uid, authTimeMs, appleGrant }) {
  const { auth, firestore, clock } = dependencies;
  const { providerData } = await getCurrentUser(auth, { uid, authTimeMs });
  const revocations = providerData
    .filter(({ providerId }) => appleGrant && providerId === 'apple.com')
    .map(({ uid: subject }) => ({ provider: 'apple', subject, grant: appleGrant }));
  await runUserTransaction(firestore, uid, (transaction) => {
    transaction.create(getDeletionMarkerReference(firestore, uid), {});
    transaction.create(getDeletionJobReference(firestore, uid), {
      requestedAt: clock.now(),
      revocations: encryptRevocations(dependencies, uid, revocations),
    });
  });
}

/**
 * Runs the steps whose duration does not grow with the account: credentials, then the sign-in.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {string} uid An account whose deletion has started.
 * @returns {Promise<number>} The count of revocations that need another attempt.
 */
export async function removeAccess(dependencies, uid) {
  await withdrawCredentials(dependencies, uid);
  const remainingCount = await runRevocations(dependencies, uid);
  await deleteSignIn(dependencies, uid);
  return remainingCount;
}

/**
 * Runs every step of a started deletion, and then deletes its job. Each step is safe to repeat.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {string} uid Without a job, nothing happens.
 * @returns {Promise<void>} Rejects while the deletion needs another run.
 */
export async function finishDeletion(dependencies, uid) {
  const job = await getDeletionJobReference(dependencies.firestore, uid).get();
  if (!job.exists) return;
  const remainingCount = await removeAccess(dependencies, uid);
  await deleteUserDocuments(dependencies, uid);
  if (remainingCount > 0) {
    const error = new ServiceError('providerUnavailable', `${remainingCount} revocations failed.`);
    const deadline = job.get('requestedAt') + ACCOUNT_DELETION.revocationTimeoutMs;
    if (dependencies.clock.now() < deadline) throw error;
    logError('revocationAbandoned', error);
  }
  await job.ref.delete();
}
