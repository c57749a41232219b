import { noteFolderCollection } from '@daysheaf/core';
import { selectLiveRecord } from '@daysheaf/store';
import { selectNoteFolders } from '@daysheaf/store/notes';
import { Button, ChoiceSheet } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import NameDialog from '../../shared/NameDialog.js';
import { getCurrentChoiceProps } from './getCurrentChoiceProps.js';
import { useNoteActions } from './useNoteActions.js';

const NO_FOLDER = { id: null, name: 'No folder' };

function selectFolderId(state, noteId) {
  const folderId = selectLiveRecord(state, 'notes', noteId)?.folderId;
  return selectLiveRecord(state, 'noteFolders', folderId)?.id ?? null;
}

/** Moves `notes` to the chosen or a new folder, and then calls the optional `onMove`. */
const MoveNotesSheet = ({ notes, onMove, onClose }) => {
  const { moveNotes } = useNoteActions();
  const [isCreating, setIsCreating] = useState(false);
  const currentFolderId = useSelector((state) =>
    notes.length === 1 ? selectFolderId(state, notes[0].id) : undefined,
  );
  const moveToFolder = (folderId) => {
    moveNotes(notes, folderId);
    onMove?.();
  };
  const handleCreate = (folderId) => {
    onClose();
    moveToFolder(folderId);
  };
  const choices = [NO_FOLDER, ...useSelector(selectNoteFolders)].map(({ id, name }) => ({
    ...getCurrentChoiceProps(id === currentFolderId),
    icon: id ? 'folder-outline' : 'document-text-outline',
    label: name,
    onPress: () => moveToFolder(id),
  }));

  return (
    <ChoiceSheet title="Move to" choices={choices} onClose={onClose}>
      <Button
        variant="secondary"
        icon="add"
        label="New folder"
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <NameDialog
          collection={noteFolderCollection}
          noun="folder"
          onCreate={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ChoiceSheet>
  );
};

export default MoveNotesSheet;
