import {
  compareCreationTimes,
  compareIds,
  getNoteTitle,
  noteCollection,
  noteFolderCollection,
} from '@daysheaf/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { createSortedSelector } from '../records/createSortedSelector.js';
import { selectRecords } from '../records/recordSelectors.js';

/** @typedef {'editedAt' | 'createdAt' | 'title'} NoteSortOrder Times are newest first. */

// The default memoizer would keep the results of former versions.
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

let collator;
function compareTitles(left, right) {
  collator ??= new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
  return collator.compare(getNoteTitle(left), getNoteTitle(right));
}

const createComparator = (compareNotes) => (left, right) =>
  right.pinned - left.pinned || compareNotes(left, right) || compareIds(left, right);
const COMPARATORS = {
  editedAt: createComparator((left, right) => right.editedAt - left.editedAt),
  createdAt: createComparator((left, right) => right.createdAt - left.createdAt),
  title: createComparator(compareTitles),
};
const compareFolders = (left, right) =>
  left.position - right.position || compareCreationTimes(left, right);

/** @type {(state: object) => NoteSortOrder} The order of notes on this device. */
export function selectNoteSortOrder(state) {
  const sortOrder = selectUserPreference(state, 'noteSortOrder');
  return sortOrder in COMPARATORS ? sortOrder : 'editedAt';
}

const selectSortedNotes = createSortedSelector(
  noteCollection.name,
  () => true,
  (state) => COMPARATORS[selectNoteSortOrder(state)],
);

/**
 * Selects the notes of a folder, or all notes for null: pinned ones first, then in the sort order.
 * @type {(state: object, folderId: string | null) => object[]}
 */
export const selectListedNotes = createSelector(
  [selectSortedNotes, (state, folderId) => folderId],
  (notes, folderId) => (folderId ? notes.filter((note) => note.folderId === folderId) : notes),
  { ...LAST_RESULT_ONLY, devModeChecks: { identityFunctionCheck: 'never' } },
);

/** @type {(state: object) => object[]} The folders in the user's order. */
export const selectNoteFolders = createSortedSelector(
  noteFolderCollection.name,
  () => true,
  () => compareFolders,
);

/** @type {(state: object) => Map<string | null, number>} By `folderId`; null counts all notes. */
export const selectNoteCounts = createSelector(
  [(state) => selectRecords(state, noteCollection.name)],
  (notes) => {
    const counts = new Map();
    for (const { folderId } of notes) counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
    return counts.set(null, notes.length);
  },
  LAST_RESULT_ONLY,
);
