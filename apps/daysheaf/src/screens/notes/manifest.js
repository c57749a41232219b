import { selectRecords } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useIsAccountLoaded } from '../../shared/loadingState.js';

const createNoteComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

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
