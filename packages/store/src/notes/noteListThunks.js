import { LIMITS } from '@daysheaf/config';
import { noteCollection, noteFolderCollection, pickFields } from '@daysheaf/core';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { writeRecords, writeRecordsWithUndo } from '../records/recordThunks.js';
import { readNoteRecords } from './noteThunks.js';

const COPY_SUFFIX = ' (copy)';

/**
 * Pins or moves notes, which leaves their `editedAt` as it is.
 * @param {string[]} ids
 * @param {{pinned: boolean} | {folderId: string | null}} fields
 * @returns {Function} A thunk that resolves to the thunk which reverses it.
 */
export function organiseNotes(ids, fields) {
  return writeRecordsWithUndo(
    ids.map((id) => ({ collection: noteCollection.name, id, fields, mustExist: true })),
  );
}

function createCopyTitle(title) {
  const codePoints = [...title.trim()].slice(0, LIMITS.noteTitleLength - COPY_SUFFIX.length);
  return codePoints.length > 0 ? codePoints.join('') + COPY_SUFFIX : '';
}

/**
 * Adds an unpinned copy of each note to its folder. A copy has the same images and lock; no key is
 * needed. Deleted and unknown notes are skipped.
 * @param {string[]} ids
 * @returns {Function} A thunk that resolves to the thunk which reverses it.
 */
export function duplicateNotes(ids) {
  return async (dispatch, getState, { services }) => {
    const notes = await dispatch(readNoteRecords(ids));
    const requests = notes
      .filter((note) => note?.deleted === false)
      .map((note) => ({
        collection: noteCollection.name,
        id: services.idGenerator.createId(),
        hasNewId: true,
        fields: {
          ...pickFields(note, Object.keys(noteCollection.fields)),
          title: createCopyTitle(note.title),
          pinned: false,
          editedAt: services.clock.now(),
        },
      }));
    return dispatch(writeRecordsWithUndo(requests));
  };
}

/**
 * Stores the order of the folders. Positions are negative, so that a new folder comes last.
 * @param {string[]} ids Of all folders, in their new order.
 * @returns {Function} A thunk.
 */
export function reorderNoteFolders(ids) {
  return writeRecords(
    ids.map((id, index) => ({
      collection: noteFolderCollection.name,
      id,
      fields: { position: index - ids.length },
      mustExist: true,
    })),
  );
}

/** @type {(sortOrder: import('./noteListSelectors.js').NoteSortOrder) => Function} A thunk. */
export const setNoteSortOrder = (sortOrder) => setUserPreference('noteSortOrder', sortOrder);
