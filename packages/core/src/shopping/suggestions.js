import { getOrCompute } from '../getOrCompute.js';
import { foldText, listWords } from '../searchText.js';
import { getItemKey } from './getItemKey.js';

const MAX_SUGGESTION_COUNT = 8;

const searchTextsByItem = new WeakMap();

const createSearchText = ({ text }) => ` ${foldText(text).replace(/[-(/]/g, ' $& ')}`;

/**
 * @param {object[]} items The live records of all lists, including cleared ones.
 * @returns {Map<string, object>} By item key, the record with the highest `useCount`, which counts
 *   the additions to any list.
 */
export function indexItemHistory(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getItemKey(item);
    if (item.useCount > (itemsByKey.get(key)?.useCount ?? 0)) itemsByKey.set(key, item);
  }
  return itemsByKey;
}

/**
 * @param {string} query Each of its words must start a word of the item, whatever the accents.
 * @param {object} context
 * @param {Map<string, object>} context.history From `indexItemHistory`.
 * @param {Map<string, object>} context.entriesByKey The open list, whose unchecked items are omitted.
 * @returns {object[]} Records, the most used first, then the most recent.
 */
export function listSuggestions(query, { history, entriesByKey }) {
  const words = listWords(createSearchText({ text: query })).map((word) => ` ${word}`);
  if (words.length === 0) return [];
  const isMatch = (item) => {
    const searchText = getOrCompute(searchTextsByItem, item, createSearchText);
    return words.every((word) => searchText.includes(word));
  };
  return [...history.values()]
    .filter((item) => entriesByKey.get(getItemKey(item))?.checked !== false && isMatch(item))
    .sort((left, right) => right.useCount - left.useCount || right.order - left.order)
    .slice(0, MAX_SUGGESTION_COUNT);
}
