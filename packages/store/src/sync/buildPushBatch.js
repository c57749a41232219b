import { LIMITS } from '@daysheaf/config';
import {
  coalesceEdits,
  COLLECTIONS,
  createConflictCopy,
  findRecordIssue,
  getRecordByteCount,
  getRecordKey,
  mergeEdits,
} from '@daysheaf/core';

const EMPTY_GROUP = Object.freeze({ edits: [], records: [], byteCount: 0 });

function appendEdit(edits, edit) {
  const coalescedEdit = edits.length > 0 && coalesceEdits(edits.at(-1), edit);
  return coalescedEdit ? [...edits.slice(0, -1), coalescedEdit] : [...edits, edit];
}

// Returns the records that the edits of one record write, or null if one of them is invalid.
function mergeIntoServerCopy(edits, { getCopy, uid, revision, createId }) {
  const collection = COLLECTIONS[edits[0].collection];
  if (!collection) return null;
  const copy = getCopy(edits[0]);
  if (copy && !copy.isValid) return null;

  const merge = mergeEdits(collection, { record: copy?.record, edits, userId: uid });
  if (merge.record === copy?.record) return [];
  const record = { ...merge.record, revision };
  const conflictCopies = merge.lostValues.map((lostValue) =>
    createConflictCopy(collection, { record, lostValue, id: createId() }),
  );
  // A device without the note's public key could not encrypt the losing text.
  if (record.locked && conflictCopies.some(({ locked }) => !locked)) return null;
  const records = [record, ...conflictCopies];
  return records.some((candidate) => findRecordIssue(collection, candidate)) ? null : records;
}

/**
 * Merges the longest prefix of `edits` that is valid and fits in one push into the server copies.
 * @param {object[]} edits Sealed edits in sequence order.
 * @param {{getCopy: (edit: object) => object, uid: string, revision: number, createId: () => string}} options
 * @returns {{writes: {collection: string, record: object}[], editCount: number}} `editCount` is the
 *   length of the prefix, and 0 when the first edit gives an invalid record.
 */
export function buildPushBatch(edits, options) {
  const groupsByRecord = new Map();
  let editCount = 0;
  let totalRecordCount = 0;
  let totalByteCount = 0;

  for (const edit of edits) {
    const previousGroup = groupsByRecord.get(getRecordKey(edit)) ?? EMPTY_GROUP;
    const groupEdits = appendEdit(previousGroup.edits, edit);
    const records = mergeIntoServerCopy(groupEdits, options);
    if (!records) break;

    const byteCount = records.reduce((sum, record) => sum + getRecordByteCount(record), 0);
    totalRecordCount += records.length - previousGroup.records.length;
    totalByteCount += byteCount - previousGroup.byteCount;
    if (totalRecordCount > LIMITS.pushRecordCount || totalByteCount > LIMITS.pushBytes) break;
    groupsByRecord.set(getRecordKey(edit), { edits: groupEdits, records, byteCount });
    editCount += 1;
  }

  const writes = [...groupsByRecord.values()].flatMap(({ edits: [{ collection }], records }) =>
    records.map((record) => ({ collection, record })),
  );
  return { writes, editCount };
}
