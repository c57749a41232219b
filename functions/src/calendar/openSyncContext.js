import { openConnection } from '../accounts/openConnection.js';
import { createCalendarAdapter } from '../providers/createCalendarAdapter.js';

/**
 * Opens an account's adapter, and returns it as part of the context that `syncCalendar` takes.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {import('./runWithLease.js').Lease} lease
 * @param {{ranges: object[], timeZone: string}} coverage
 */
export async function openSyncContext(dependencies, lease, { ranges, timeZone }) {
  const { uid, account, index, references } = lease;
  const connection = await openConnection(dependencies, { uid, account });
  return {
    adapter: createCalendarAdapter({ ...connection, timeZone }),
    index,
    ranges,
    timeZone,
    async readChunks(chunks) {
      const chunkReferences = chunks.map(({ id }) => references.getChunk(id));
      const snapshots = await dependencies.firestore.getAll(...chunkReferences);
      return snapshots.map((snapshot) => snapshot.data());
    },
  };
}
