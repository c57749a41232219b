import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecords } from '../database/serverRecords.js';
import { getSyncReferences } from './getSyncReferences.js';
import { listChunkBatches } from './listChunkBatches.js';

/**
 * Removes the calendars, cached events, checkpoints and sync state of an account. Its record must
 * already be a tombstone or of kind `mail`, which stops every running sync or command from writing.
 * Safe to repeat.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId: string}} accountKey
 */
export async function removeCalendarData(dependencies, accountKey) {
  const { firestore } = dependencies;
  const references = getSyncReferences(firestore, accountKey);
  const [state, index] = await firestore.getAll(references.state, references.index);
  if (!state.exists) return;

  const commands = await references.unfinishedCommands.select().get();
  await Promise.all(commands.docs.map(({ ref }) => ref.delete()));
  const chunkIds = [...Object.keys(index.get('chunks') ?? {}), ...state.get('unindexedChunkIds')];
  for (const batchIds of listChunkBatches(chunkIds)) {
    const batch = firestore.batch();
    for (const chunkId of batchIds) batch.delete(references.getChunk(chunkId));
    await batch.commit();
  }
  await runUserTransaction(firestore, accountKey.uid, async (transaction) => {
    const calendarReferences = Object.keys(state.get('calendars')).map(references.getCalendar);
    if (calendarReferences.length > 0) {
      const snapshots = await transaction.getAll(...calendarReferences);
      const writes = snapshots.map((snapshot) => ({ snapshot, fields: null }));
      await writeRecords(dependencies, transaction, { uid: accountKey.uid, writes });
    }
    transaction.delete(references.index).delete(references.state);
  });
}
