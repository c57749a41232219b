import { getOrCompute } from '../getOrCompute.js';
import { compareIds } from '../records/compareRecords.js';
import { getFieldsUpdatedAt } from '../records/recordContent.js';
import { getItemKey } from './getItemKey.js';

/**
 * @typedef {object} ShoppingEntry One row of a list. It has several records where the same item was
 *   added on two offline devices, restored, moved or renamed.
 * @property {string} id Of the first record.
 * @property {string} text
 * @property {string | null} qty The one that was set last.
 * @property {boolean} checked Whether every record is checked.
 * @property {number} order
 * @property {object[]} records
 */

const entriesByRecord = new WeakMap();

const getQuantityTime = (record) => getFieldsUpdatedAt(record, ['qty']);

function createEntry(records) {
  const { id, text, order } = records[0];
  const latestRecord = records
    .filter(({ qty }) => qty !== null)
    .sort((left, right) => getQuantityTime(right) - getQuantityTime(left))[0];
  const checked = records.every((record) => record.checked);
  return { id, text, qty: latestRecord?.qty ?? null, checked, order, records };
}

/** @type {(record: object) => ShoppingEntry} The same object for the same `record`. */
export const getSingleEntry = (record) =>
  getOrCompute(entriesByRecord, record, () => createEntry([record]));

/** @type {(left: object, right: object) => number} Orders items alike on every device. */
export const compareItems = (left, right) => left.order - right.order || compareIds(left, right);

/**
 * @param {object[]} items The records on one list, in the order of `compareItems`.
 * @returns {Map<string, ShoppingEntry>} By item key, in the same order. The entry of an unchanged
 *   single record keeps its identity.
 */
export function groupItems(items) {
  const entriesByKey = new Map();
  for (const item of items) {
    const key = getItemKey(item);
    const entry = entriesByKey.get(key);
    entriesByKey.set(key, entry ? createEntry([...entry.records, item]) : getSingleEntry(item));
  }
  return entriesByKey;
}
