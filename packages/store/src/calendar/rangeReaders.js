import { compareOccurrences } from '@daysheaf/core';

const CACHED_RANGE_COUNT = 8;

/**
 * Creates a cache of one value for each of the ranges that were used last.
 * @returns {(range: object, getValue: (cachedValue: unknown) => unknown) => unknown} Caches and
 *   returns the result of `getValue`.
 */
export function createRangeCache() {
  const values = new Map();
  return ({ fromMs, toMs, timeZone }, getValue) => {
    const key = `${fromMs} ${toMs} ${timeZone}`;
    const value = getValue(values.get(key));
    values.delete(key);
    values.set(key, value);
    if (values.size > CACHED_RANGE_COUNT) values.delete(values.keys().next().value);
    return value;
  };
}

/**
 * @param {(range: object) => object} readRange
 * @returns {(range: object) => object} Remembers the results for the ranges that were used last.
 */
export function memoizeByRange(readRange) {
  const updateCache = createRangeCache();
  return (range) => updateCache(range, (result) => result ?? readRange(range));
}

/**
 * @param {object[][]} sortedLists Occurrences in the order of `compareOccurrences`.
 * @returns {object[]} All of them in that order. It can be one of `sortedLists`.
 */
export function mergeOccurrences(sortedLists) {
  const lists = sortedLists.filter((list) => list.length > 0);
  if (lists.length <= 1) return lists[0] ?? [];
  const left = mergeOccurrences(lists.slice(0, lists.length >> 1));
  const right = mergeOccurrences(lists.slice(lists.length >> 1));
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compareOccurrences(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++] : right[rightIndex++]);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
