import { diffShards, EMPTY_SHARDS } from './recordShards.js';
import { updateSortedRecords } from './updateSortedRecords.js';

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
      const records = updateSortedRecords(last.records, difference, comparator);
      last = { comparator, shards, records };
    }
    return last.records;
  };
}
