import { LIMITS } from '@daysheaf/config';
import { isSingleNumber } from './tokens.js';

/** @typedef {import('./calculation.js').Calculation} Calculation */

/**
 * @typedef {object} HistoryEntry
 * @property {string} id
 * @property {number} at Epoch milliseconds.
 * @property {import('./tokens.js').Token[]} expression
 * @property {import('./tokens.js').Token[]} result
 */

/** @type {(before: Calculation, after: Calculation) => boolean} Whether a key made an entry. */
export const isNewResult = (before, after) =>
  !before.source && after.source !== null && !isSingleNumber(after.source);

/** @type {(history: HistoryEntry[], entry: HistoryEntry) => HistoryEntry[]} Newest first. */
export const addEntry = (history, entry) =>
  [entry, ...history].slice(0, LIMITS.calculatorHistoryCount);

/**
 * @param {HistoryEntry[]} history The current entries.
 * @param {HistoryEntry[]} previousHistory The entries before the removal.
 * @param {string[]} removedIds
 * @returns {HistoryEntry[]} `history` with the removed entries at their previous positions.
 */
export function restoreEntries(history, previousHistory, removedIds) {
  const includesId = (entries, id) => entries.some((entry) => entry.id === id);
  return [
    ...history.filter(({ id }) => !includesId(previousHistory, id)),
    ...previousHistory.filter(({ id }) => removedIds.includes(id) || includesId(history, id)),
  ].slice(0, LIMITS.calculatorHistoryCount);
}
