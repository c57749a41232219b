import { advanceHead, ServiceError } from '@daysheaf/core';
import { getDeletionMarkerReference, getHeadReference } from './references.js';

/**
 * Builds a whole record from all of its content fields.
 * @param {object} options
 * @param {string} options.uid
 * @param {string} options.id
 * @param {object} options.fields
 * @param {number} options.revision
 * @param {number} options.nowMs
 * @param {object} [options.previousRecord] The version that this one replaces.
 * @returns {object}
 */
export function createRecordVersion({ uid, id, fields, revision, nowMs, previousRecord }) {
  const updatedAt = previousRecord ? Math.max(nowMs, previousRecord.updatedAt + 1) : nowMs;
  const editedFieldNames = previousRecord ? Object.keys(fields) : [];
  return {
    ...fields,
    id,
    userId: uid,
    createdAt: previousRecord?.createdAt ?? nowMs,
    updatedAt,
    deleted: false,
    revision,
    fieldUpdatedAt: Object.fromEntries(editedFieldNames.map((name) => [name, updatedAt])),
  };
}

/**
 * Throws `accountDeleted` if a deletion marker exists.
 * @param {import('firebase-admin/firestore').DocumentSnapshot} deletionMarker
 */
export function assertAccountNotDeleted(deletionMarker) {
  if (deletionMarker.exists) throw new ServiceError('accountDeleted', 'The account is deleted.');
}

/**
 * Writes a synced record and advances the head, so that devices pull it. It reads documents, so
 * it must precede the transaction's other writes.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {import('firebase-admin/firestore').Transaction} transaction
 * @param {{uid: string, snapshot: object, fields: object}} write `snapshot` is the record as read
 *   in this transaction.
 * @returns {Promise<object>} The record written.
 */
export async function writeRecord({ firestore, clock }, transaction, { uid, snapshot, fields }) {
  const [headSnapshot, deletionMarker] = await transaction.getAll(
    getHeadReference(firestore, uid),
    getDeletionMarkerReference(firestore, uid),
  );
  assertAccountNotDeleted(deletionMarker);
  const head = advanceHead(headSnapshot.data(), [snapshot.ref.parent.id]);
  const record = createRecordVersion({
    uid,
    id: snapshot.id,
    fields,
    revision: head.revision,
    nowMs: clock.now(),
    previousRecord: snapshot.data(),
  });
  transaction.set(headSnapshot.ref, head).set(snapshot.ref, record);
  return record;
}
