import { findPrefixLength } from '../findPrefixLength.js';

// Each splice shifts the array, so one sort is faster for more changes than this.
const MAX_SPLICE_COUNT = 32;

/**
 * @param {object[]} records In the order of `compareRecords`.
 * @param {{removedRecords: object[], addedRecords: object[]}} difference A removed record that
 *   `records` lacks is ignored.
 * @param {(left: object, right: object) => number} compareRecords A total order.
 * @returns {object[]} A sorted copy, or `records` itself for an empty `difference`.
 */
export function updateSortedRecords(records, { removedRecords, addedRecords }, compareRecords) {
  const changeCount = removedRecords.length + addedRecords.length;
  if (changeCount === 0) return records;
  if (changeCount > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedRecords);
    const keptRecords = records.filter((record) => !removedSet.has(record));
    return keptRecords.concat(addedRecords).sort(compareRecords);
  }
  const nextRecords = records.slice();
  for (const record of removedRecords) {
    const index = nextRecords.indexOf(record);
    if (index >= 0) nextRecords.splice(index, 1);
  }
  for (const record of addedRecords) {
    const index = findPrefixLength(nextRecords, (other) => compareRecords(other, record) < 0);
    nextRecords.splice(index, 0, record);
  }
  return nextRecords;
}
