import { recordIdSchema } from '@daysheaf/core';
import * as v from 'valibot';
import { removeCalendarData } from '../calendar/removeCalendarData.js';
import { logError } from '../callables/logError.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecord } from '../database/serverRecords.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';
import { decryptCredentials, getCredentialReference } from './credentialStore.js';
import { CONNECTION_SECRET_NAMES } from './openConnection.js';
import { isRevocable, revokeUnusedGrant } from './revokeUnusedGrant.js';

/** Resolves to the provider and the deleted credentials, or to null if an earlier call did this. */
function deleteAccountDocuments(dependencies, accountKey) {
  const { firestore } = dependencies;
  return runUserTransaction(firestore, accountKey.uid, async (transaction) => {
    const [snapshot, credentialSnapshot] = await transaction.getAll(
      getAccountReference(firestore, accountKey),
      getCredentialReference(firestore, accountKey),
    );
    if (snapshot.get('deleted')) return null;
    const { provider } = getAccountFields(snapshot);
    await writeRecord(dependencies, transaction, { uid: accountKey.uid, snapshot, fields: null });
    transaction.delete(credentialSnapshot.ref);
    return { provider, credentialSnapshot };
  });
}

async function revokeGrant(dependencies, accountKey, { provider, credentialSnapshot }) {
  if (!isRevocable(dependencies, provider)) return;
  await revokeUnusedGrant(dependencies, {
    provider,
    identityId: credentialSnapshot.get('identityId'),
    credentials: decryptCredentials(dependencies, accountKey, credentialSnapshot),
  });
}

/** Callable that removes an account's credentials and cached data. A repeat completes the removal. */
export const disconnectAccount = {
  schema: v.strictObject({ accountId: recordIdSchema }),
  secretNames: CONNECTION_SECRET_NAMES,
  async handle(dependencies, { uid, data: { accountId } }) {
    const accountKey = { uid, accountId };
    const deletedAccount = await deleteAccountDocuments(dependencies, accountKey);
    await Promise.all([
      removeCalendarData(dependencies, accountKey),
      deletedAccount &&
        revokeGrant(dependencies, accountKey, deletedAccount).catch((error) =>
          logError('revocationFailed', error),
        ),
    ]);
    return {};
  },
};
