import { accountCollection, recordIdSchema } from '@daysheaf/core';
import * as v from 'valibot';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecord } from '../database/serverRecords.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';

/** Callable that changes a connected account's label. */
export const renameAccount = {
  schema: v.strictObject({
    accountId: recordIdSchema,
    label: v.pipe(v.string(), v.trim(), accountCollection.fields.label),
  }),
  async handle(dependencies, { uid, data: { accountId, label } }) {
    const { firestore } = dependencies;
    await runUserTransaction(firestore, uid, async (transaction) => {
      const snapshot = await transaction.get(getAccountReference(firestore, { uid, accountId }));
      const fields = { ...getAccountFields(snapshot), label };
      await writeRecord(dependencies, transaction, { uid, snapshot, fields });
    });
    return {};
  },
};
