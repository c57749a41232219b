import { getItemKey } from '@daysheaf/core';
import {
  planAddition,
  planDeletion,
  planEdit,
  planEntryChange,
  planForgetting,
  planMove,
} from '@daysheaf/core/shopping';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { selectIsFullyLoaded, selectRecord, selectRecords } from '../records/recordSelectors.js';
import { writeRecordsWithUndo } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';
import {
  DEFAULT_SHOPPING_LIST,
  selectItemEntry,
  selectItemListId,
  selectShoppingEntries,
  selectShoppingLists,
} from './shoppingSelectors.js';

/**
 * @typedef {Function} UndoableThunk Resolves to the thunk that reverses it.
 * @typedef {import('@daysheaf/core/shopping').ShoppingEntry} ShoppingEntry
 */

const collection = 'shoppingItems';

const writeItems = (writes, listRequests = []) =>
  writeRecordsWithUndo([...listRequests, ...writes.map((write) => ({ ...write, collection }))]);

function createListContext(state, listId, { clock, idGenerator }) {
  return {
    listId,
    entriesByKey: selectShoppingEntries(state, listId).entriesByKey,
    items: selectRecords(state, collection),
    nowMs: clock.now(),
    createId: () => idGenerator.createId(),
  };
}

// A default list that returns after its deletion gets the name under which the screen showed it.
function planDefaultList(state) {
  if (selectShoppingLists(state)[0] !== DEFAULT_SHOPPING_LIST) return [];
  const { id, name } = DEFAULT_SHOPPING_LIST;
  const fields = selectRecord(state, 'shoppingLists', id) ? { name, deleted: false } : {};
  return [{ collection: 'shoppingLists', id, fields, undoFields: {} }];
}

/**
 * Adds items as `planAddition` describes, and creates the default list if there is none.
 * @param {string} listId
 * @param {{text: string, qty: string | null}[]} items With distinct keys.
 * @returns {Function} A thunk that resolves to `{undoThunk, existingEntries}`. The entries are
 *   those of `items` that were on the list, as they were before.
 */
export function addShoppingItems(listId, items) {
  return async (dispatch, getState, { services, runtime }) => {
    if (!selectIsFullyLoaded(getState())) await getReplica(runtime).loadAll();
    const state = getState();
    const context = createListContext(state, selectItemListId(state, { listId }), services);
    return {
      existingEntries: items.flatMap((item) => context.entriesByKey.get(getItemKey(item)) ?? []),
      undoThunk: await dispatch(writeItems(planAddition(items, context), planDefaultList(state))),
    };
  };
}

/** @type {(entry: ShoppingEntry) => UndoableThunk} */
export const toggleShoppingEntry = (entry) =>
  writeItems(planEntryChange(entry, { checked: !entry.checked }));

/** @type {(checkedEntries: ShoppingEntry[]) => UndoableThunk} They remain as suggestions. */
export const clearShoppingEntries = (checkedEntries) =>
  writeItems(checkedEntries.flatMap((entry) => planEntryChange(entry, { cleared: true })));

/** @type {(entries: ShoppingEntry[], fromIndex: number, toIndex: number) => UndoableThunk} */
export const moveShoppingEntry = (entries, fromIndex, toIndex) =>
  writeItems(planMove(entries, fromIndex, toIndex));

/** @type {(suggestion: {text: string}) => UndoableThunk} */
export const forgetSuggestion = (suggestion) => (dispatch, getState) =>
  dispatch(writeItems(planForgetting(suggestion, selectRecords(getState(), collection))));

function changeItem(id, targetListId, planWrites) {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const item = selectRecord(state, collection, id);
    const entry = selectItemEntry(state, item);
    const listId = targetListId ?? selectItemListId(state, item);
    return dispatch(writeItems(planWrites(entry, createListContext(state, listId, services))));
  };
}

/**
 * @param {string} id Of a live record. The other records of its row change too.
 * @param {{text?: string, qty?: string | null, listId?: string}} changes
 * @returns {UndoableThunk}
 */
export const editShoppingItem = (id, changes) =>
  changeItem(id, changes.listId, (entry, context) => planEdit(entry, changes, context));

/** @type {(id: string) => UndoableThunk} Deletes the row that has this live record. */
export const deleteShoppingItem = (id) =>
  changeItem(id, undefined, (entry, context) => planDeletion([entry], context));

/** @type {(id: string) => UndoableThunk} Deletes a list with its rows. Suggestions remain. */
export const deleteShoppingList =
  (id) =>
  (dispatch, getState, { services }) => {
    const context = createListContext(getState(), id, services);
    const writes = planDeletion([...context.entriesByKey.values()], context);
    return dispatch(
      writeItems(writes, [{ collection: 'shoppingLists', id, fields: { deleted: true } }]),
    );
  };

/** @type {(id: string) => Function} A thunk that stores which list is open on this device. */
export const rememberShoppingList = (id) => setUserPreference('shoppingListId', id);
