import { getNoteTitle } from '@daysheaf/core';
import { selectRecord } from '@daysheaf/store';
import { duplicateNotes, organiseNotes } from '@daysheaf/store/notes';
import { useFormatter } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useUndoableActions } from '../../shared/useUndoableActions.js';

const listIds = (notes) => notes.map(({ id }) => id);

/**
 * @returns {{
 *   setPinned: (notes: {id: string}[], pinned: boolean) => Promise<boolean>,
 *   moveNotes: (notes: {id: string}[], folderId: string | null) => Promise<boolean>,
 *   duplicateNotes: (notes: {id: string}[]) => Promise<boolean>,
 *   deleteNotes: (notes: {id: string}[]) => Promise<boolean>,
 * }} Each changes stored notes, shows a message with Undo or the failure, and resolves to whether
 *   it succeeded. None closes the open note.
 */
export function useNoteActions() {
  const store = useStore();
  const { formatCount } = useFormatter();
  const { dispatchWithUndo, deleteWithUndo } = useUndoableActions();

  return useMemo(() => {
    const findRecord = (collection, id) => selectRecord(store.getState(), collection, id);
    const describeNotes = (notes) => {
      const note = notes.length === 1 && findRecord('notes', notes[0].id);
      return note?.deleted === false
        ? `“${getNoteTitle(note)}”`
        : formatCount(notes.length, 'note');
    };
    const describeTarget = (folderId) =>
      folderId ? `to ${findRecord('noteFolders', folderId).name}` : 'to No folder';

    return {
      setPinned: (notes, pinned) =>
        dispatchWithUndo(
          organiseNotes(listIds(notes), { pinned }),
          `${pinned ? 'Pinned' : 'Unpinned'} ${describeNotes(notes)}`,
        ),
      moveNotes: (notes, folderId) =>
        dispatchWithUndo(
          organiseNotes(listIds(notes), { folderId }),
          `Moved ${describeNotes(notes)} ${describeTarget(folderId)}`,
        ),
      duplicateNotes: (notes) =>
        dispatchWithUndo(duplicateNotes(listIds(notes)), `Duplicated ${describeNotes(notes)}`),
      deleteNotes: (notes) =>
        deleteWithUndo(
          notes.map(({ id }) => ({ collection: 'notes', id })),
          `Deleted ${describeNotes(notes)}`,
        ),
    };
  }, [store, formatCount, dispatchWithUndo, deleteWithUndo]);
}
