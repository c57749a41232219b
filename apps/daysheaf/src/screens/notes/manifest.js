import { selectRecords } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useIsAccountLoaded } from '../../shared/loadingState.js';
import { useDelayedFlag } from '../../shared/useDelayedFlag.js';

const createNoteComponent = (exportName, options) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName, ...options });

// The delay keeps the notes chunk out of the app's start.
const PROMPT_DELAY_MS = 1_000;
const UnsavedNotePrompt = createNoteComponent('UnsavedNotePrompt', { hasFallback: false });
const NotesBackground = () => useDelayedFlag(true, PROMPT_DELAY_MS) && <UnsavedNotePrompt />;

function useNoteCountText() {
  const { formatCount } = useFormatter();
  const noteCount = useSelector((state) => selectRecords(state, 'notes').length);
  return useIsAccountLoaded() && noteCount > 0 ? formatCount(noteCount, 'note') : null;
}

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const notesManifest = {
  id: 'notes',
  title: 'Notes',
  description: 'Write it down',
  icon: 'document-text',
  Screen: createNoteComponent('NotesScreen'),
  Background: NotesBackground,
  startupCollections: ['notes'],
  useSummary: useNoteCountText,
  recordTypes: [
    {
      collection: 'notes',
      noun: 'note',
      isCreatable: true,
      Editor: createNoteComponent('NoteEditor'),
    },
  ],
};
