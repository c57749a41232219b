import { LIMITS, TRASH_RETENTION_MS } from '@daysheaf/config';
import { COLLECTIONS, getCollectionPath, getRecordByteCount, isPurgedRecord } from '@daysheaf/core';
import { splitPurgeBatches } from '@daysheaf/core/trash';
import { FieldPath } from 'firebase-admin/firestore';
import { getPurgeStateReference } from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { sweepImages } from '../notes/sweepImages.js';
import { PURGED_COLLECTION_NAMES } from './purgedCollections.js';
import { purgeOrphans } from './purgeOrphans.js';
import { purgeRecords } from './purgeRecords.js';

function mergePurgeState(firestore, uid, fields) {
  return runUserTransaction(firestore, uid, (transaction) =>
    transaction.set(getPurgeStateReference(firestore, uid), fields, { merge: true }),
  );
}

// Streaming keeps a page of large records out of memory.
async function readDeletionPage(firestore, { uid, collection, cursor }) {
  const query = firestore
    .collection(getCollectionPath(uid, collection))
    .where('deleted', '==', true)
    .orderBy('revision')
    .orderBy(FieldPath.documentId())
    .limit(LIMITS.purgeRecordCount);
  const pageQuery = cursor ? query.startAfter(cursor.revision, cursor.id) : query;
  const deletions = [];
  for await (const snapshot of pageQuery.stream()) {
    const record = snapshot.data();
    deletions.push({
      collection,
      id: snapshot.id,
      revision: record.revision,
      hasContent: !isPurgedRecord(COLLECTIONS[collection], record),
      byteCount: getRecordByteCount(record),
      expiresAt: snapshot.updateTime.toMillis() + TRASH_RETENTION_MS,
    });
  }
  return deletions;
}

// Revisions are in commit order, so the first unexpired record ends the scan. Resolves to its
// expiry time, or to Infinity if there is none.
async function purgeCollection(dependencies, { uid, collection, cursor: startCursor, nowMs }) {
  const { firestore } = dependencies;
  let cursor = startCursor;
  for (;;) {
    const page = await readDeletionPage(firestore, { uid, collection, cursor });
    const firstRetained = page.find(({ hasContent, expiresAt }) => hasContent && expiresAt > nowMs);
    const scannedDeletions = firstRetained ? page.slice(0, page.indexOf(firstRetained)) : page;
    const expiredDeletions = scannedDeletions.filter(({ hasContent }) => hasContent);
    for (const batch of splitPurgeBatches(expiredDeletions, ({ byteCount }) => byteCount)) {
      await purgeRecords(dependencies, uid, batch);
    }
    if (scannedDeletions.length > 0) {
      const { revision, id } = scannedDeletions.at(-1);
      cursor = { revision, id };
      await mergePurgeState(firestore, uid, { cursors: { [collection]: cursor } });
    }
    if (scannedDeletions.length < LIMITS.purgeRecordCount) {
      return firstRetained?.expiresAt ?? Infinity;
    }
  }
}

/**
 * Purges a user's deleted records whose last write reached Firestore `TRASH_RETENTION_MS` ago. A
 * cursor is stored after each page, so an interrupted run resumes and a tombstone is read once.
 * Orphans and unused note images are swept afterwards.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 */
export async function purgeExpiredRecords(dependencies, uid) {
  const nowMs = dependencies.clock.now();
  const stateReference = getPurgeStateReference(dependencies.firestore, uid);
  const { cursors = {}, imageSweep: lastSweep } = (await stateReference.get()).data() ?? {};
  let nextPurgeAt = nowMs + TRASH_RETENTION_MS;
  for (const collection of PURGED_COLLECTION_NAMES) {
    const scan = { uid, collection, cursor: cursors[collection], nowMs };
    nextPurgeAt = Math.min(nextPurgeAt, await purgeCollection(dependencies, scan));
  }
  await purgeOrphans(dependencies, uid);
  const imageSweep = await sweepImages(dependencies, uid, lastSweep);
  if (imageSweep.unusedIds.length > 0) nextPurgeAt = Math.min(nextPurgeAt, imageSweep.nextSweepAt);
  await mergePurgeState(dependencies.firestore, uid, { nextPurgeAt, imageSweep });
}
