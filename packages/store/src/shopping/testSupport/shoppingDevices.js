import { getItemKey } from '@daysheaf/core';
import { listSuggestions, parseListText } from '@daysheaf/core/shopping';
import { createRecord } from '../../../index.js';
import { advanceTime, signInDevice } from '../../testSupport/testDevices.js';
import { selectTrashEntries } from '../../trash/index.js';
import {
  addShoppingItems,
  clearShoppingEntries,
  selectItemHistory,
  selectOpenShoppingList,
  selectShoppingEntries,
  toggleShoppingEntry,
} from '../index.js';

const describeEntry = ({ checked, qty, text }) =>
  [checked && '✓', qty, text].filter(Boolean).join(' ');

/** Signs in a device with functions that act on a list, by default the first one. */
export async function signInShopper(options) {
  const device = await signInDevice(options);
  const getListId = (listId) => device.select(selectOpenShoppingList, listId).id;
  const getEntries = (listId) => device.select(selectShoppingEntries, getListId(listId));
  const findEntry = (text, listId) => getEntries(listId).entriesByKey.get(getItemKey({ text }));
  // Each action gets a later time than the one before it.
  const run = (thunk) => advanceTime(10).then(() => device.run(thunk));

  return {
    ...device,
    run,
    getEntries,
    findEntry,
    createList: (name) => run(createRecord({ collection: 'shoppingLists', fields: { name } })),
    addText: (text, listId) => run(addShoppingItems(getListId(listId), parseListText(text).items)),
    toggleItem: (text, listId) => run(toggleShoppingEntry(findEntry(text, listId))),
    clearChecked: (listId) => run(clearShoppingEntries(getEntries(listId).checkedEntries)),
    listRows(listId) {
      const { openEntries, checkedEntries } = getEntries(listId);
      return [...openEntries, ...checkedEntries].map(describeEntry);
    },
    listSuggestedTexts: (query, listId) =>
      listSuggestions(query, {
        history: device.select(selectItemHistory),
        ...getEntries(listId),
      }).map(({ text }) => text),
    listTrashTitles: () => device.select(selectTrashEntries).map(({ title }) => title),
  };
}
