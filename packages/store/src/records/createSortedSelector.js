import { findPrefixLength } from '../findPrefixLength.js';
import { diffShards, EMPTY_SHARDS } from './recordShards.js';

// Each insertion shifts the array, so one sort is faster for more records than this.
const MAX_INSERTION_COUNT = 32;

function applyDifference(records, { removedRecords, addedRecords }, compareRecords) {
  if (removedRecords.size === 0 && addedRecords.length === 0) return records;
  const nextRecords = records.filter((record) => !removedRecords.has(record));
  if (addedRecords.length > MAX_INSERTION_COUNT) {
    return nextRecords.concat(addedRecords).sort(compareRecords);
  }
  for (const record of addedRecords) {
    const index = findPrefixLength(nextRecords, (other) => compareRecords(other, record) < 0);
    nextRecords.splice(index, 0, record);
  }
  return nextRecords;
}

/**
 * Creates a selector of sorted live records, which applies only the changes since its last call.
 * @param {string} collection
 * @param {(record: object) => boolean} isIncluded
 * @param {(state: object) => Function} selectComparator A total order. A new one sorts all records.
 * @returns {(state: object) => object[]} The array keeps its identity until its records change.
 */
export function createSortedSelector(collection, isIncluded, selectComparator) {
  let last = {};
  return (state) => {
    const shards = state.replica.shardsByCollection[collection];
    const comparator = selectComparator(state);
    if (comparator !== last.comparator) last = { comparator, shards: EMPTY_SHARDS, records: [] };
    if (shards !== last.shards) {
      const difference = diffShards(last.shards, shards, isIncluded);
      last = { comparator, shards, records: applyDifference(last.records, difference, comparator) };
    }
    return last.records;
  };
}
