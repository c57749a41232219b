/**
 * A binary search.
 * @param {object[]} items
 * @param {(item: object) => boolean} isInPrefix Holds for a prefix of `items` only.
 * @returns {number} The length of that prefix.
 */
export function findPrefixLength(items, isInPrefix) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isInPrefix(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}
