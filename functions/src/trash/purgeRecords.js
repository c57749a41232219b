import { noteCollection } from '@daysheaf/core';
import { getRecordReference } from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecords } from '../database/serverRecords.js';
import { reconcileImagesOfNotes } from '../notes/reconcileImages.js';

const READ_OPTIONS = { fieldMask: ['deleted', 'revision', 'createdAt', 'updatedAt', 'imageIds'] };

/**
 * Replaces deleted records with bare tombstones in one revision. A record that is not deleted or
 * has another revision is left unchanged, so a restore wins and a repeated call writes nothing.
 * The images of purged notes are deleted afterwards, unless another note names them.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @param {{collection: string, id: string, revision: number}[]} versions A result of
 *   `splitPurgeBatches`.
 */
export async function purgeRecords(dependencies, uid, versions) {
  if (versions.length === 0) return;
  const { firestore } = dependencies;
  const references = versions.map(({ collection, id }) =>
    getRecordReference(firestore, uid, collection, id),
  );
  const notes = await runUserTransaction(firestore, uid, async (transaction) => {
    const snapshots = await transaction.getAll(...references, READ_OPTIONS);
    const writes = snapshots
      .filter((snapshot, index) => snapshot.get('revision') === versions[index].revision)
      .filter((snapshot) => snapshot.get('deleted') === true)
      .map((snapshot) => ({ snapshot, fields: null }));
    await writeRecords(dependencies, transaction, { uid, writes });
    return snapshots
      .filter((snapshot) => snapshot.ref.parent.id === noteCollection.name)
      .map((snapshot) => ({ id: snapshot.id, imageIds: snapshot.get('imageIds') ?? [] }));
  });
  await reconcileImagesOfNotes(firestore, { uid, notes });
}
