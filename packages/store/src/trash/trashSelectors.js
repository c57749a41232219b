import { COLLECTIONS, isPurgedRecord } from '@daysheaf/core';
import { listTrashEntries } from '@daysheaf/core/trash';
import { createSelector } from '@reduxjs/toolkit';
import { findShardedRecord } from '../records/recordShards.js';

const TRASH_COLLECTIONS = Object.values(COLLECTIONS).filter(({ trash }) => trash);

const selectShardsByCollection = (state) => state.replica.shardsByCollection;

const createDeletionsSelector = (collection) =>
  createSelector([(state) => selectShardsByCollection(state)[collection.name]], (shards) =>
    shards.flatMap((shard) =>
      [...shard.values()]
        .filter((record) => record.deleted && !isPurgedRecord(collection, record))
        .map((record) => ({ collection: collection.name, id: record.id, record })),
    ),
  );

/** @type {(state: object) => object[]} A `Deletion` for each record in Trash, listed or hidden. */
export const selectDeletions = createSelector(
  TRASH_COLLECTIONS.map(createDeletionsSelector),
  (...deletionLists) => deletionLists.flat(),
);

/** @type {(state: object) => object[]} Each `TrashEntry`, newest first. */
export const selectTrashEntries = createSelector(
  [selectDeletions, selectShardsByCollection],
  (deletions, shardsByCollection) =>
    listTrashEntries(deletions, ({ collection, id }) =>
      findShardedRecord(shardsByCollection[collection], id),
    ),
);
