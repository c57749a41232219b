import { ChoiceSheet, showToast } from '@daysheaf/ui';
import { runAfterDismissal } from '../runAfterDismissal.js';
import { useNoteActions } from '../useNoteActions.js';

/** The actions for the open note. `exportAction` is absent while its text is hidden. */
const NoteActionSheet = ({ session, record, lock, exportAction, onMove, onDelete, onClose }) => {
  const { setPinned, duplicateNotes } = useNoteActions();
  const { pinned, locked } = record;
  const runWhenSaved = (action) => async () => {
    if (await session.save()) action();
    else showToast({ message: 'That has to wait until this note is saved.', isError: true });
  };
  const choices = [
    {
      icon: 'pin-outline',
      label: pinned ? 'Unpin' : 'Pin',
      onPress: () => setPinned([record], !pinned),
    },
    { icon: 'folder-outline', label: 'Move', onPress: onMove },
    {
      icon: 'copy-outline',
      label: 'Duplicate',
      onPress: runWhenSaved(() => duplicateNotes([record])),
    },
    locked
      ? { icon: 'lock-open-outline', label: 'Remove lock', onPress: runWhenSaved(lock.removeLock) }
      : { icon: 'lock-closed-outline', label: 'Lock note', onPress: runWhenSaved(lock.addLock) },
    exportAction && { icon: 'share-outline', ...exportAction },
    { icon: 'trash-outline', label: 'Delete', tone: 'error', onPress: onDelete },
  ]
    .filter(Boolean)
    .map((choice) => ({ ...choice, onPress: runAfterDismissal(choice.onPress) }));
  return <ChoiceSheet title="Note actions" choices={choices} onClose={onClose} />;
};

export default NoteActionSheet;
