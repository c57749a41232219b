import { noteKeyCollection } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../records/recordSelectors.js';

/** @type {(state: object) => object[]} Every key record, the latest passcode first. */
export const selectNoteKeys = createSelector(
  [(state) => selectRecords(state, noteKeyCollection.name)],
  (records) =>
    [...records].sort((first, second) => second.passcodeWrap.setAt - first.passcodeWrap.setAt),
);

/** @type {(state: object) => object[]} Those that are not retired. None means no passcode. */
export const selectActiveNoteKeys = createSelector([selectNoteKeys], (records) =>
  records.filter(({ isRetired }) => !isRetired),
);
