import { ChoiceSheet } from '@daysheaf/ui';
import { Platform } from 'react-native';
import { useNoteActions } from '../useNoteActions.js';

// iOS cannot present a dialog or the share sheet while it dismisses this sheet.
const IOS_DISMISSAL_MS = 350;

const runAfterDismissal = (action) => () =>
  Platform.OS === 'ios' ? setTimeout(action, IOS_DISMISSAL_MS) : action();

/** The actions for the open note. `exportAction` is absent while its text is hidden. */
const NoteActionSheet = ({
  record,
  lock,
  exportAction,
  onMove,
  onDuplicate,
  onDelete,
  onClose,
}) => {
  const { setPinned } = useNoteActions();
  const { pinned, locked } = record;
  const choices = [
    {
      icon: 'pin-outline',
      label: pinned ? 'Unpin' : 'Pin',
      onPress: () => setPinned([record], !pinned),
    },
    { icon: 'folder-outline', label: 'Move', onPress: onMove },
    { icon: 'copy-outline', label: 'Duplicate', onPress: onDuplicate },
    locked
      ? { icon: 'lock-open-outline', label: 'Remove lock', onPress: lock.removeLock }
      : { icon: 'lock-closed-outline', label: 'Lock note', onPress: lock.addLock },
    exportAction && { icon: 'share-outline', ...exportAction },
    { icon: 'trash-outline', label: 'Delete', tone: 'error', onPress: onDelete },
  ]
    .filter(Boolean)
    .map((choice) => ({ ...choice, onPress: runAfterDismissal(choice.onPress) }));
  return <ChoiceSheet title="Note actions" choices={choices} onClose={onClose} />;
};

export default NoteActionSheet;
