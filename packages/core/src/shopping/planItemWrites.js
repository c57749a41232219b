import { planReordering } from '../tasks/planTaskEdits.js';
import { getItemKey } from './getItemKey.js';
import { indexItemHistory } from './suggestions.js';

/**
 * @typedef {import('./groupItems.js').ShoppingEntry} ShoppingEntry
 * @typedef {{id: string, fields: object, hasNewId?: boolean, undoFields?: object}} ItemWrite
 * @typedef {object} ListContext
 * @property {string} listId
 * @property {Map<string, ShoppingEntry>} entriesByKey The list's rows, from `groupItems`.
 * @property {object[]} items The live records of all lists, including cleared ones.
 * @property {number} nowMs
 * @property {() => string} createId
 */

// `order` is an integer, and `planReordering` needs fractions of a millisecond.
const ORDER_SCALE = 1_000;
const CLEARED_FIELDS = { checked: true, cleared: true };

// Undoing the creation leaves nothing in Trash, which hides cleared items.
const planInsertion = (fields, createId) => ({
  id: createId(),
  fields,
  hasNewId: true,
  undoFields: { ...CLEARED_FIELDS, deleted: true },
});

// The time orders the additions of offline devices.
function getEndOrder({ entriesByKey, nowMs }) {
  const lastOrder = [...entriesByKey.values()].at(-1)?.order ?? 0;
  return Math.max(nowMs * ORDER_SCALE, lastOrder + ORDER_SCALE);
}

/** @type {(entry: ShoppingEntry, fields: object) => ItemWrite[]} Changes each of its records. */
export const planEntryChange = ({ records }, fields) => records.map(({ id }) => ({ id, fields }));

/**
 * Appends items to a list. One that is there is unchecked in its position, and keeps its quantity
 * unless it gets a new one. The cleared record of an item is reused.
 * @param {{text: string, qty: string | null}[]} newItems With distinct keys.
 * @param {ListContext} context
 * @returns {ItemWrite[]}
 */
export function planAddition(newItems, context) {
  const { listId, entriesByKey, items, createId } = context;
  const history = indexItemHistory(items);
  const clearedIdsByKey = new Map(
    items
      .filter((item) => item.cleared && item.listId === listId)
      .map((item) => [getItemKey(item), item.id]),
  );
  const endOrder = getEndOrder(context);

  return newItems.flatMap((item, index) => {
    const key = getItemKey(item);
    const entry = entriesByKey.get(key);
    const useCount = (history.get(key)?.useCount ?? 0) + 1;
    if (entry) {
      return planEntryChange(entry, {
        ...(entry.checked && { checked: false, useCount }),
        ...(item.qty && { qty: item.qty }),
      });
    }
    const order = endOrder + index * ORDER_SCALE;
    const fields = { ...item, listId, order, useCount, checked: false, cleared: false };
    const id = clearedIdsByKey.get(key);
    return id ? { id, fields } : planInsertion(fields, createId);
  });
}

/**
 * Changes an item. A moved one goes to the end of its new list. Where the result equals another
 * item of that list, the two become one row, which takes the edited item's quantity if it has one.
 * @param {ShoppingEntry} entry
 * @param {{text?: string, qty?: string | null, listId?: string}} changes
 * @param {ListContext} context Of the list that has the item afterwards.
 * @returns {ItemWrite[]}
 */
export function planEdit(entry, changes, context) {
  const editedEntry = { ...entry, ...changes };
  const otherEntry = context.entriesByKey.get(getItemKey(editedEntry));
  const { qty } = editedEntry;
  const isMerged = otherEntry && otherEntry.id !== entry.id;
  const fields = { ...changes, ...(changes.listId && { order: getEndOrder(context) }) };
  return [
    ...planEntryChange(entry, fields),
    ...(isMerged && qty ? planEntryChange(otherEntry, { qty }) : []),
  ];
}

/**
 * Deletes rows, with one record of each in Trash. An item that was added more than once leaves a
 * cleared record, so that it is still suggested.
 * @param {ShoppingEntry[]} entries
 * @param {ListContext} context
 * @returns {ItemWrite[]}
 */
export function planDeletion(entries, { listId, items, createId }) {
  const deletedIds = new Set(entries.flatMap(({ records }) => records.map(({ id }) => id)));
  const history = indexItemHistory(items.filter(({ id }) => !deletedIds.has(id)));
  return entries.flatMap((entry) => {
    const { id, text, qty, checked, order, records } = entry;
    const useCount = Math.max(...records.map((record) => record.useCount)) - 1;
    const needsHistory = useCount > (history.get(getItemKey(entry))?.useCount ?? 0);
    const historyFields = { listId, text, order, useCount, ...CLEARED_FIELDS };
    return [
      { id, fields: { listId, qty, checked, deleted: true } },
      ...planEntryChange({ records: records.slice(1) }, { ...CLEARED_FIELDS, deleted: true }),
      ...(needsHistory ? [planInsertion(historyFields, createId)] : []),
    ];
  });
}

/**
 * Stops suggesting an item until it is added again. It stays on the lists that show it.
 * @param {{text: string}} suggestion
 * @param {object[]} items The live records of all lists.
 * @returns {ItemWrite[]}
 */
export function planForgetting(suggestion, items) {
  return items
    .filter((item) => getItemKey(item) === getItemKey(suggestion))
    .map(({ id, cleared }) => ({ id, fields: cleared ? { deleted: true } : { useCount: 0 } }));
}

/**
 * @param {ShoppingEntry[]} entries In their current order.
 * @param {number} fromIndex
 * @param {number} toIndex
 * @returns {ItemWrite[]}
 */
export function planMove(entries, fromIndex, toIndex) {
  const positions = entries.map(({ order }, id) => ({ id, position: order / ORDER_SCALE }));
  return planReordering(positions, fromIndex, toIndex).flatMap(({ id, fields }) =>
    planEntryChange(entries[id], { order: Math.round(fields.position * ORDER_SCALE) }),
  );
}
