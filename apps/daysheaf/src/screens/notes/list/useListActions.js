import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import MoveNotesSheet from '../MoveNotesSheet.js';
import { useNoteActions } from '../useNoteActions.js';

/** @type {(navigationState: object) => string | undefined} The id of the note beside the list. */
export const getOpenNoteId = ({ routes }) => routes[1]?.params.id;

/**
 * @returns {{getActions: (notes: object[], onDone?: () => void) => object, moveSheet: object}}
 *   `getActions` has a stable identity and gives `pin`, `move`, `duplicate` and `delete`, each
 *   `{icon, label, tone?, onPress}`. The caller renders `moveSheet`.
 */
export function useListActions() {
  const navigation = useNavigation();
  const noteActions = useNoteActions();
  const [moveProps, setMoveProps] = useState(null);

  const getActions = useCallback(
    (notes, onDone) => {
      const arePinned = notes.length > 0 && notes.every(({ pinned }) => pinned);
      const createHandler = (changeNotes, value) => () => {
        onDone?.();
        changeNotes(notes, value);
      };
      const deleteNotes = () => {
        const openId = getOpenNoteId(navigation.getState());
        if (notes.some(({ id }) => id === openId)) navigation.popToTop();
        noteActions.deleteNotes(notes);
      };
      return {
        pin: {
          icon: arePinned ? 'pin' : 'pin-outline',
          label: arePinned ? 'Unpin' : 'Pin',
          onPress: createHandler(noteActions.setPinned, !arePinned),
        },
        move: {
          icon: 'folder-outline',
          label: 'Move',
          onPress: () => setMoveProps({ notes, onMove: onDone }),
        },
        duplicate: {
          icon: 'copy-outline',
          label: 'Duplicate',
          onPress: createHandler(noteActions.duplicateNotes),
        },
        delete: {
          icon: 'trash-outline',
          label: 'Delete',
          tone: 'error',
          onPress: createHandler(deleteNotes),
        },
      };
    },
    [navigation, noteActions],
  );
  return {
    getActions,
    moveSheet: moveProps && <MoveNotesSheet {...moveProps} onClose={() => setMoveProps(null)} />,
  };
}
