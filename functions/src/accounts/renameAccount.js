import { accountCollection, recordIdSchema } from '@daysheaf/core';
import * as v from 'valibot';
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
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getAccountReference(firestore, { uid, accountId }));
      const fields = { ...getAccountFields(snapshot), label };
      await writeRecord(dependencies, transaction, { uid, snapshot, fields });
    });
    return {};
  },
};
