import { compareCreationTimes, getItemKey, shoppingListCollection } from '@daysheaf/core';
import {
  compareItems,
  getSingleEntry,
  groupItems,
  indexItemHistory,
} from '@daysheaf/core/shopping';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { createSortedSelector } from '../records/createSortedSelector.js';
import { selectRecords } from '../records/recordSelectors.js';

/** Stands for a list while there is none. Its fixed id lets offline devices create the same one. */
export const DEFAULT_SHOPPING_LIST = Object.freeze({
  id: 'default',
  ...shoppingListCollection.defaults,
});

const resolveListId = (lists, listId) =>
  lists.some(({ id }) => id === listId) ? listId : lists[0].id;

const selectListedItems = createSortedSelector(
  'shoppingItems',
  ({ cleared }) => !cleared,
  () => compareItems,
);

/** @type {(state: object) => object[]} The lists, oldest first, or only `DEFAULT_SHOPPING_LIST`. */
export const selectShoppingLists = createSelector(
  [(state) => selectRecords(state, 'shoppingLists')],
  (lists) => (lists.length > 0 ? [...lists].sort(compareCreationTimes) : [DEFAULT_SHOPPING_LIST]),
);

/**
 * @param {object} state
 * @param {string} [listId]
 * @returns {object} That list, else the one that was last open on this device, else the first.
 */
export function selectOpenShoppingList(state, listId) {
  const lists = selectShoppingLists(state);
  const findList = (id) => lists.find((list) => list.id === id);
  return findList(listId) ?? findList(selectUserPreference(state, 'shoppingListId')) ?? lists[0];
}

/**
 * @param {object} state
 * @param {{listId: string}} item
 * @returns {string} The id of the list that shows `item`: its own, or the first if that is deleted.
 */
export function selectItemListId(state, { listId }) {
  return resolveListId(selectShoppingLists(state), listId);
}

const groupListItems = lruMemoize(
  (items, lists, listId) => {
    const isShown = (item) => resolveListId(lists, item.listId) === listId;
    const entriesByKey = groupItems(items.filter(isShown));
    const entries = [...entriesByKey.values()];
    return {
      entriesByKey,
      openEntries: entries.filter(({ checked }) => !checked),
      checkedEntries: entries.filter(({ checked }) => checked),
    };
  },
  // The screen and an editor can read different lists.
  { maxSize: 3 },
);

/**
 * @param {object} state
 * @param {string} listId
 * @returns {{entriesByKey: Map<string, object>, openEntries: object[], checkedEntries: object[]}}
 *   The list's `ShoppingEntry` objects, in order.
 */
export function selectShoppingEntries(state, listId) {
  return groupListItems(selectListedItems(state), selectShoppingLists(state), listId);
}

/**
 * @param {object} state
 * @param {object} item A record.
 * @returns {object} The `ShoppingEntry` that shows it, or one of its own if it is off its list.
 */
export function selectItemEntry(state, item) {
  if (item.cleared || item.deleted) return getSingleEntry(item);
  const { entriesByKey } = selectShoppingEntries(state, selectItemListId(state, item));
  return entriesByKey.get(getItemKey(item));
}

const indexHistory = lruMemoize(indexItemHistory);

/** @type {(state: object) => Map<string, object>} The result of `indexItemHistory`. */
export const selectItemHistory = (state) => indexHistory(selectRecords(state, 'shoppingItems'));
