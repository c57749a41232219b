import {
  addMissingDefaults,
  COLLECTIONS,
  getRecordKey,
  isPurgedRecord,
  ServiceError,
} from '@daysheaf/core';
import { getWholeRecordKey, MANIFEST_KEY, parseManifest } from './storageFormat.js';

function parseRecord(value) {
  try {
    return JSON.parse(value);
  } catch {
    return null;
  }
}

function isDetached(collection, copy) {
  return (
    copy?.isValid &&
    !(collection.detachedField in copy.record) &&
    !isPurgedRecord(collection, copy.record)
  );
}

/**
 * Completes server copies with their detached fields. The caller holds the replica's mutex. If a
 * value is damaged, it rejects with `storageFailed` and lists the copy in `damagedCopies`.
 * @param {import('./Replica.js').Replica} replica
 * @param {{collection: string, id: string}[]} references Of collections with a `detachedField`.
 * @returns {Promise<Map<string, object | undefined> | null>} Copies by record key, or null if another
 *   tab may have changed one of them since this tab loaded it.
 */
export async function readWholeCopies({ scope, view }, references) {
  const getCopy = ({ collection, id }) => view.serverCopies.getCopy(collection, id);
  const copies = new Map(
    references.map((reference) => [getRecordKey(reference), getCopy(reference)]),
  );
  const detachedReferences = references.filter((reference) =>
    isDetached(COLLECTIONS[reference.collection], getCopy(reference)),
  );
  const values = await scope.getMany(detachedReferences.map(getWholeRecordKey));

  let damagedCollection;
  for (const [index, reference] of detachedReferences.entries()) {
    const copy = getCopy(reference);
    const record = parseRecord(values[index]);
    if (record?.revision === copy.record.revision) {
      const wholeRecord = addMissingDefaults(COLLECTIONS[reference.collection], record);
      copies.set(getRecordKey(reference), { ...copy, record: wholeRecord });
      continue;
    }
    const { generation } = parseManifest((await scope.getMany([MANIFEST_KEY]))[0]);
    if (generation !== view.manifest.generation) return null;
    const { collection } = reference;
    view.serverCopies.damagedCopies.set(getRecordKey(reference), {
      collection,
      revision: copy.record.revision,
    });
    damagedCollection = collection;
  }
  if (damagedCollection) {
    throw new ServiceError('storageFailed', `A whole record of "${damagedCollection}" is damaged.`);
  }
  return copies;
}
