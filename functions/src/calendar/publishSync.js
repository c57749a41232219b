import { isDeepStrictEqual } from 'node:util';
import { accountCollection, pickFields, providerCalendarCollection } from '@daysheaf/core';
import { FieldValue } from 'firebase-admin/firestore';
import { writeRecords } from '../database/serverRecords.js';
import { createIndex, listIndexedChunks } from './eventChunks.js';
import { listChunkBatches } from './listChunkBatches.js';

// The calendars' share of the state document's 1 MiB.
const MAX_LISTINGS_BYTES = 400_000;

function listRecordWrites(collection, snapshot, changes) {
  if (changes === null) return [{ snapshot, fields: null }];
  const previousFields = pickFields(snapshot.data() ?? {}, Object.keys(collection.fields));
  const fields = { ...collection.defaults, ...previousFields, ...changes };
  return isDeepStrictEqual(fields, previousFields) ? [] : [{ snapshot, fields }];
}

function mergeListings(previousCalendars, results) {
  const calendars = { ...previousCalendars };
  for (const { calendarId, fields, listings } of results) {
    if (fields) calendars[calendarId] = listings;
    else delete calendars[calendarId];
  }
  const maxByteCount = MAX_LISTINGS_BYTES / Object.keys(calendars).length;
  for (const [calendarId, listings] of Object.entries(calendars)) {
    if (Buffer.byteLength(JSON.stringify(listings)) > maxByteCount) calendars[calendarId] = {};
  }
  return calendars;
}

async function writeChunks({ account, references, runTransaction }, chunks) {
  for (const batch of listChunkBatches(chunks)) {
    await runTransaction((transaction) => {
      for (const { id, ...chunk } of batch) {
        transaction.set(references.getChunk(id), { ...chunk, accountId: account.id });
      }
      const unindexedChunkIds = FieldValue.arrayUnion(...batch.map(({ id }) => id));
      transaction.update(references.state, { unindexedChunkIds });
    });
  }
}

async function deleteChunks({ references, runTransaction }, chunkIds) {
  for (const batchIds of listChunkBatches(chunkIds)) {
    await runTransaction((transaction) => {
      for (const chunkId of batchIds) transaction.delete(references.getChunk(chunkId));
      transaction.update(references.state, {
        unindexedChunkIds: FieldValue.arrayRemove(...batchIds),
      });
    });
  }
}

/**
 * Stores the result of a sync: first the new chunks, then the index, records and cursors in one
 * commit, and last the removal of old chunks. An interruption leaves a complete index, and the next
 * sync removes the chunks that it left behind.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {import('./runWithLease.js').Lease} lease
 * @param {object} sync
 * @param {object} sync.accountChanges
 * @param {import('./syncCalendar.js').CalendarResult[]} [sync.results] Null `fields` remove a
 *   calendar. One without a result stays as it is.
 * @param {{ranges: object[], timeZone: string}} [sync.coverage] Needs a result for every calendar.
 */
export async function publishSync(dependencies, lease, sync) {
  const { uid, state, index: previousIndex, references } = lease;
  const { accountChanges, results = [], coverage: { ranges, timeZone } = state } = sync;
  const calendarIds = results.map(({ calendarId }) => calendarId);
  const syncedChunks = results.flatMap(({ chunks }) => chunks);
  const otherChunks = listIndexedChunks(previousIndex).filter(
    ({ calendarId }) => !calendarIds.includes(calendarId),
  );
  const index = createIndex([...syncedChunks, ...otherChunks], ranges);
  const unindexedChunkIds = [
    ...Object.keys(previousIndex.chunks),
    ...state.unindexedChunkIds,
  ].filter((id) => !index.chunks[id]);

  const newChunks = syncedChunks.filter(({ id }) => !previousIndex.chunks[id]);
  await writeChunks(lease, newChunks);
  await lease.runTransaction(async (transaction, accountSnapshot) => {
    const snapshots =
      results.length > 0
        ? await transaction.getAll(...calendarIds.map(references.getCalendar))
        : [];
    const writes = [
      ...listRecordWrites(accountCollection, accountSnapshot, {
        ...accountChanges,
        eventIndexHash: index.hash,
      }),
      ...snapshots.flatMap((snapshot, resultIndex) =>
        listRecordWrites(providerCalendarCollection, snapshot, results[resultIndex].fields),
      ),
    ];
    await writeRecords(dependencies, transaction, { uid, writes });
    if (index.hash !== previousIndex.hash) transaction.set(references.index, index);
    const calendars = mergeListings(state.calendars, results);
    transaction.update(references.state, { ranges, timeZone, calendars, unindexedChunkIds });
  });
  await deleteChunks(lease, unindexedChunkIds);
}
