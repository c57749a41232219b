import { logError } from '../callables/logError.js';
import { readPages } from '../database/readPages.js';
import { getPurgeStateReference } from '../database/references.js';

const PAGE_USER_COUNT = 300;

/** Enqueues the purge task of `uid`. A failure is only logged, since the schedule repeats it. */
export const enqueuePurge = ({ taskQueue }, uid) =>
  taskQueue.enqueue('purgeTrashTask', { uid }).catch((error) => logError('enqueueFailed', error));

/**
 * Enqueues one task for each user who can have an expired record. Users are found by their sync
 * heads; that query has no filter, so it needs no index.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 */
export async function enqueuePurges({ firestore, clock, taskQueue }) {
  const headQuery = firestore.collectionGroup('metadata').select();
  for await (const heads of readPages(headQuery, PAGE_USER_COUNT)) {
    const states = await firestore.getAll(
      ...heads.map(({ ref }) => getPurgeStateReference(firestore, ref.parent.parent.id)),
    );
    const dueStates = states.filter((state) => (state.get('nextPurgeAt') ?? 0) <= clock.now());
    await Promise.all(dueStates.map(({ id: uid }) => enqueuePurge({ taskQueue }, uid)));
  }
}
