import { advanceHead } from '@daysheaf/core';
import { getHeadReference } from './references.js';

/**
 * Builds a whole record from all of its content fields.
 * @param {object} options
 * @param {string} options.uid
 * @param {string} options.id
 * @param {object | null} options.fields Null builds a tombstone without content.
 * @param {number} options.revision
 * @param {number} options.nowMs
 * @param {object} [options.previousRecord] The version that this one replaces.
 * @returns {object}
 */
export function createRecordVersion({ uid, id, fields, revision, nowMs, previousRecord }) {
  const updatedAt = previousRecord ? Math.max(nowMs, previousRecord.updatedAt + 1) : nowMs;
  const editedFieldNames = previousRecord ? Object.keys(fields ?? { deleted: true }) : [];
  return {
    ...fields,
    id,
    userId: uid,
    createdAt: previousRecord?.createdAt ?? nowMs,
    updatedAt,
    deleted: fields === null,
    revision,
    fieldUpdatedAt: Object.fromEntries(editedFieldNames.map((name) => [name, updatedAt])),
  };
}

/**
 * Writes synced records and advances the head once, so that devices pull them. It reads documents,
 * so it must precede the transaction's other writes.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {import('firebase-admin/firestore').Transaction} transaction Of `runUserTransaction`.
 * @param {{uid: string, writes: {snapshot: object, fields: object | null}[]}} options Each
 *   `snapshot` is the record as read in this transaction. Without writes, the head is unchanged.
 * @returns {Promise<object[]>} The records written.
 */
export async function writeRecords({ firestore, clock }, transaction, { uid, writes }) {
  if (writes.length === 0) return [];
  const headSnapshot = await transaction.get(getHeadReference(firestore, uid));
  const collectionNames = writes.map(({ snapshot }) => snapshot.ref.parent.id);
  const head = advanceHead(headSnapshot.data(), collectionNames);
  transaction.set(headSnapshot.ref, head);
  return writes.map(({ snapshot, fields }) => {
    const record = createRecordVersion({
      uid,
      id: snapshot.id,
      fields,
      revision: head.revision,
      nowMs: clock.now(),
      previousRecord: snapshot.data(),
    });
    transaction.set(snapshot.ref, record);
    return record;
  });
}

/** Calls `writeRecords` for one record, and returns the record written. */
export async function writeRecord(dependencies, transaction, { uid, ...write }) {
  const [record] = await writeRecords(dependencies, transaction, { uid, writes: [write] });
  return record;
}
