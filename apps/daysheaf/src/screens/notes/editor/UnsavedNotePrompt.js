import { getNoteSessions } from '@daysheaf/store/notes';
import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { NEW_RECORD_ID } from '../../../context/useAppNavigation.js';
import UnsavedNoteDialog from './UnsavedNoteDialog.js';

/** On any screen, asks about a note that was left by navigation and could not be saved. */
const UnsavedNotePrompt = () => {
  const navigation = useNavigation();
  const store = useStore();
  const [{ subscribe, findUnsavedSession }] = useState(() => getNoteSessions(store));
  const session = useSyncExternalStore(subscribe, findUnsavedSession);
  if (!session) return null;

  // The route of a new record opens the editor even if the note is deleted or was never stored.
  const reopenNote = () => {
    const params = { noun: 'note', id: NEW_RECORD_ID, newId: session.id };
    navigation.navigate('notes', { screen: 'Record', params, initial: false });
  };
  return <UnsavedNoteDialog session={session} onKeepEditing={reopenNote} />;
};

export default UnsavedNotePrompt;
