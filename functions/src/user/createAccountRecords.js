import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { getRecordReference } from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecord } from '../database/serverRecords.js';

/**
 * Creates a user's sync head and profile. An account that has a profile is left unchanged.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @param {object | null} [profile] Content fields that replace the defaults.
 */
export async function createAccountRecords(dependencies, uid, profile) {
  const { firestore } = dependencies;
  await runUserTransaction(firestore, uid, async (transaction) => {
    const snapshot = await transaction.get(
      getRecordReference(firestore, uid, profileCollection.name, PROFILE_ID),
    );
    if (snapshot.exists) return;
    const fields = { ...profileCollection.defaults, ...profile };
    await writeRecord(dependencies, transaction, { uid, snapshot, fields });
  });
}
