import { COLLECTIONS, getLocalDate, isPurgedRecord } from '@daysheaf/core';
import { selectHasCompletedFirstPull } from '../records/recordSelectors.js';
import { getReplica } from '../runtime.js';
import { selectSyncProblems } from '../sync/syncSelectors.js';
import { createPause } from './createPause.js';

const hasContent = (name) => (record) => record && !isPurgedRecord(COLLECTIONS[name], record);

// Of notes with the same title, the oldest gets the file name without a number.
async function listStoredRecords(state, collections, pause) {
  const records = {};
  for (const { name } of collections) {
    const shards = state.replica.shardsByCollection[name];
    records[name] = shards.flatMap((shard) => [...shard.values()]).filter(hasContent(name));
    await pause();
    records[name].sort((first, second) => first.createdAt - second.createdAt);
    await pause();
  }
  return records;
}

// One damaged value must not prevent the export of everything else.
function createWholeRecordReader(replica) {
  const unreadableIds = [];
  async function readWholeRecords(collection, records) {
    try {
      const references = records.map(({ id }) => ({ collection, id }));
      return (await replica.readWholeRecords(references)).filter(hasContent(collection));
    } catch (error) {
      if (error.reason !== 'storageFailed') throw error;
      if (records.length === 1) {
        unreadableIds.push(records[0].id);
        return [];
      }
      const results = records.map((record) => readWholeRecords(collection, [record]));
      return (await Promise.all(results)).flat();
    }
  }
  return { readWholeRecords, unreadableIds };
}

/**
 * Writes the account as it is on the device to a zip, and hands that to the browser's downloads or
 * the share sheet. It needs neither a connection nor a plan.
 * @param {object} options
 * @param {string} options.timeZone
 * @param {() => boolean} [options.isCancelled]
 * @param {(fraction: number) => void} [options.onProgress]
 * @returns {Function} A thunk that resolves to an `ExportSummary` with `fileName`. It rejects with
 *   `cancelled`, also at a sign-out, `fileUnwritable` or `storageFailed`, and then leaves no file.
 */
export function exportAccount({ timeZone, isCancelled, onProgress }) {
  return async (dispatch, getState, context) => {
    const { services, runtime } = context;
    const replica = getReplica(runtime);
    const pause = createPause({
      isCancelled: () => runtime.replica !== replica || Boolean(isCancelled?.()),
    });
    const { BACKUP_COLLECTIONS, writeExport } = await import('@daysheaf/formats/files');
    const { createImageReader } = await import('../notes/images/index.js');
    await replica.loadAll();
    await pause();

    const state = getState();
    const source = {
      ...createImageReader(dispatch, getState, context),
      records: await listStoredRecords(state, BACKUP_COLLECTIONS, pause),
      ...createWholeRecordReader(replica),
      isPartial: !selectHasCompletedFirstPull(state),
      syncProblemCount: selectSyncProblems(state).length,
    };

    const nowMs = services.clock.now();
    const fileName = `Daysheaf export ${getLocalDate(nowMs, timeZone)}.zip`;
    const file = services.fileSystem.createFileWriter({
      name: fileName,
      contentType: 'application/zip',
    });
    const allowExit = services.appLifecycle.preventExit();
    try {
      const options = { write: file.write, pause, onProgress, nowMs, timeZone };
      const summary = await writeExport(source, options);
      await pause();
      allowExit();
      await file.save();
      return { ...summary, fileName };
    } finally {
      allowExit();
      file.discard();
    }
  };
}
