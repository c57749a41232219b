import { Button, StatusMessage } from '@daysheaf/ui';
import ImportButton from '../../../shared/ImportButton.js';
import { useIsFirstSyncRunning } from '../../../shared/loadingState.js';

/** Replaces a list without rows. `search` is the result of `useNoteSearch`. */
const EmptyNoteList = ({ folder, search, onShowAll, onCreate }) => {
  if (useIsFirstSyncRunning()) return <StatusMessage title="Fetching your notes" />;
  if (search.isIndexing) return <StatusMessage />;
  if (search.isSearching) {
    return (
      <StatusMessage
        icon="search-outline"
        title={folder.id ? 'No notes match in this folder' : 'No notes match'}
        description="Search looks in titles and text. Try other words."
      >
        {folder.id && <Button variant="secondary" label="Search all notes" onPress={onShowAll} />}
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon={folder.id ? 'folder-open-outline' : 'document-text-outline'}
      title={folder.id ? 'This folder is empty' : 'No notes yet'}
      description={
        folder.id
          ? 'Write a note here, or move some in from All notes.'
          : 'Ideas, checklists and pictures are saved as you type.'
      }
    >
      <Button variant="secondary" label="Write a note" onPress={onCreate} />
      {!folder.id && <ImportButton />}
    </StatusMessage>
  );
};

export default EmptyNoteList;
