import { getItemKey } from '@daysheaf/core';
import { listSuggestions, parseListText } from '@daysheaf/core/shopping';
import {
  addShoppingItems,
  selectItemHistory,
  selectShoppingEntries,
} from '@daysheaf/store/shopping';
import { showToast, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { describeAddition } from './describeAddition.js';
import { useEntryText } from './useEntryText.js';

/**
 * The state of the field that adds items to a list.
 * @param {string} listId
 * @returns {object} `items` and `error` are those of `parseListText`. `keepInName` stops reading a
 *   quantity from the current text, and `addItems` empties the field.
 */
export function useItemEntry(listId) {
  const dispatch = useReportingDispatch();
  const formatter = useFormatter();
  const { text, changeText, takeText } = useEntryText('shoppingEntry');
  const [keptText, setKeptText] = useState(null);
  if (keptText && !text.startsWith(keptText)) setKeptText(null);
  const [refusedText, setRefusedText] = useState(null);
  // An empty field reads nothing, so that checking an item does not index the history.
  const history = useSelector((state) => text && selectItemHistory(state));
  const entries = useSelector((state) => text && selectShoppingEntries(state, listId));

  const isName = (line) => keptText !== null || history.has(getItemKey({ text: line }));
  const { items, error } = parseListText(text, isName);
  const suggestions =
    items.length === 1
      ? listSuggestions(items[0].text, { history, entriesByKey: entries.entriesByKey })
      : [];

  const addItems = async (newItems) => {
    setRefusedText(newItems.length === 0 && text.trim() ? text : null);
    if (newItems.length === 0) return;
    const restoreText = takeText();
    const isAdded = await dispatch(async (storeDispatch) => {
      const { existingEntries, undoThunk } = await storeDispatch(
        addShoppingItems(listId, newItems),
      );
      const { message, hasChanged } = describeAddition(newItems, existingEntries, formatter);
      const action = hasChanged && { label: 'Undo', onPress: () => dispatch(undoThunk) };
      showToast({ message, action });
    });
    if (!isAdded) restoreText();
  };

  return {
    text,
    items,
    error: error ?? (text === refusedText && 'Enter the name of an item.'),
    suggestions,
    changeText,
    addItems,
    keepInName: () => setKeptText(text.trimEnd()),
  };
}
