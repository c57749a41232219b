import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecord } from '../database/serverRecords.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';
import { getCredentialReference } from './credentialStore.js';

/**
 * Records that the provider refused an account's credentials, unless the account was reconnected or
 * removed after `startedAt`.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId: string, startedAt: number}} options `startedAt` is the time of
 *   `dependencies.clock` before the credentials were read.
 */
export function markNeedsReauth(dependencies, { uid, accountId, startedAt }) {
  const { firestore } = dependencies;
  return runUserTransaction(firestore, uid, async (transaction) => {
    const [snapshot, credentialSnapshot] = await transaction.getAll(
      getAccountReference(firestore, { uid, accountId }),
      getCredentialReference(firestore, { uid, accountId }),
    );
    if (snapshot.get('deleted') !== false || snapshot.get('status') === 'needsReauth') return;
    if (credentialSnapshot.get('connectedAt') > startedAt) return;
    const changes = { status: 'needsReauth', failureReason: 'needsReauth' };
    const fields = { ...getAccountFields(snapshot), ...changes };
    await writeRecord(dependencies, transaction, { uid, snapshot, fields });
  });
}
