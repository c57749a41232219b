import { weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

// A change copies one shard, which holds about 400 of 50,000 records.
const SHARD_COUNT = 128;

/** The shards of a collection without records. A shard is an immutable `Map` of records by id. */
export const EMPTY_SHARDS = Object.freeze(Array(SHARD_COUNT).fill(new Map()));

function getShardIndex(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) | 0;
  return (hash >>> 0) % SHARD_COUNT;
}

/**
 * @param {Map[]} shards
 * @param {string} id
 * @returns {object | undefined}
 */
export function findShardedRecord(shards, id) {
  return shards[getShardIndex(id)].get(id);
}

/**
 * Replaces records without modifying `shards`. A record that equals its replacement is kept.
 * @param {Map[]} shards
 * @param {{id: string, record: object | undefined}[]} changes An undefined `record` is removed.
 * @returns {Map[]} `shards` itself when nothing differs.
 */
export function updateShards(shards, changes) {
  let nextShards = shards;
  for (const { id, record } of changes) {
    const index = getShardIndex(id);
    if (isEqual(nextShards[index].get(id), record)) continue;
    if (nextShards === shards) nextShards = [...shards];
    if (nextShards[index] === shards[index]) nextShards[index] = new Map(shards[index]);
    if (record) nextShards[index].set(id, record);
    else nextShards[index].delete(id);
  }
  return nextShards;
}

const listShardRecords = weakMapMemoize((shard) =>
  [...shard.values()].filter((record) => !record.deleted),
);

/**
 * Lists the records that are not deleted, as the same array for the same shards.
 * @type {(shards: Map[]) => object[]}
 */
export const listLiveRecords = weakMapMemoize((shards) =>
  [].concat(...shards.map((shard) => listShardRecords(shard))),
);

/**
 * Compares the live records of two versions. A changed record is both removed and added.
 * @param {Map[]} shards
 * @param {Map[]} nextShards
 * @param {(record: object) => boolean} [isIncluded]
 * @returns {{removedRecords: object[], addedRecords: object[]}}
 */
export function diffShards(shards, nextShards, isIncluded = () => true) {
  const subtractShards = (left, right) =>
    left.flatMap((shard, index) =>
      shard === right[index]
        ? []
        : listShardRecords(shard).filter(
            (record) => isIncluded(record) && right[index].get(record.id) !== record,
          ),
    );
  return {
    removedRecords: subtractShards(shards, nextShards),
    addedRecords: subtractShards(nextShards, shards),
  };
}
