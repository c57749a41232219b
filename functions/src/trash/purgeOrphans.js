import { LIMITS } from '@daysheaf/config';
import { COLLECTIONS, getCollectionPath, isPurgedRecord } from '@daysheaf/core';
import { readPages } from '../database/readPages.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecords } from '../database/serverRecords.js';

const DEPENDENT_COLLECTIONS = Object.values(COLLECTIONS).filter(({ purgedWith }) => purgedWith);

/** Tests whether a purge in `collectionName` can leave work for `purgeOrphans`. */
export const hasDependentRecords = (collectionName) =>
  DEPENDENT_COLLECTIONS.some(({ purgedWith }) => purgedWith.collection === collectionName);

// A tombstone has no parent id, so each transaction's query returns the next page. A late edit can
// recreate the parent, so each transaction also reads that.
async function purgeChildren(dependencies, { uid, collection, parentReference }) {
  const { firestore } = dependencies;
  const { collection: parentName, fieldName } = collection.purgedWith;
  const query = firestore
    .collection(getCollectionPath(uid, collection.name))
    .where(fieldName, '==', parentReference.id)
    .limit(LIMITS.purgeRecordCount);
  const purgePage = async (transaction) => {
    const parent = await transaction.get(parentReference);
    if (!parent.exists || !isPurgedRecord(COLLECTIONS[parentName], parent.data())) return [];
    const { docs } = await transaction.get(query);
    const writes = docs.map((snapshot) => ({ snapshot, fields: null }));
    return writeRecords(dependencies, transaction, { uid, writes });
  };
  let tombstones;
  do {
    tombstones = await runUserTransaction(firestore, uid, purgePage);
  } while (tombstones.length === LIMITS.purgeRecordCount);
}

/**
 * Purges the records whose `purgedWith` parent is purged. It keeps no cursor, since a device that
 * was offline can push such a record at any later time.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 */
export async function purgeOrphans(dependencies, uid) {
  for (const collection of DEPENDENT_COLLECTIONS) {
    const parentQuery = dependencies.firestore
      .collection(getCollectionPath(uid, collection.purgedWith.collection))
      .where('deleted', '==', true)
      .orderBy('revision');
    for await (const parents of readPages(parentQuery, LIMITS.purgeRecordCount)) {
      for (const { ref: parentReference } of parents) {
        await purgeChildren(dependencies, { uid, collection, parentReference });
      }
    }
  }
}
