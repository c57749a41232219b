import { LIMITS } from '@daysheaf/config';

/**
 * Splits records into batches that one transaction can purge. Firestore counts the removed content
 * towards a transaction's size.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number} getByteCount
 * @returns {Item[][]}
 */
export function splitPurgeBatches(items, getByteCount) {
  const batches = [];
  let batchByteCount = Infinity;
  for (const item of items) {
    const byteCount = getByteCount(item);
    batchByteCount += byteCount;
    if (batchByteCount > LIMITS.pushBytes || batches.at(-1).length === LIMITS.purgeRecordCount) {
      batches.push([]);
      batchByteCount = byteCount;
    }
    batches.at(-1).push(item);
  }
  return batches;
}
