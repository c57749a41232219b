import { LIMITS, SPACING } from '@daysheaf/config';
import { selectHasCurrentRecords } from '@daysheaf/store';
import { ContentColumn, SearchField, StatusMessage } from '@daysheaf/ui';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { SelectionTitleBar, SelectionToolbar } from '../../../shared/selectionBars.js';
import { useSelectionMode } from '../../../shared/useSelectionMode.js';
import FolderStrip from '../folders/FolderStrip.js';
import UnavailableFolder from '../folders/UnavailableFolder.js';
import { useCurrentFolder } from '../folders/useCurrentFolder.js';
import EmptyNoteList from './EmptyNoteList.js';
import NoteList from './NoteList.js';
import NotesTitleBar from './NotesTitleBar.js';
import SearchStatus from './SearchStatus.js';
import { useListActions } from './useListActions.js';
import { useListedNotes } from './useListedNotes.js';

const BulkActions = ({ selection: { selectedRows, endSelection }, getActions }) => {
  const notes = selectedRows.map(({ note }) => note);
  const actions = Object.values(getActions(notes, endSelection)).map((action) => ({
    ...action,
    isDisabled: notes.length === 0,
  }));
  return <SelectionToolbar label="Selected notes" actions={actions} onEnd={endSelection} />;
};

const FolderView = ({ folder, onOpenFolder }) => {
  const { openRecordEditor } = useAppNavigation();
  const isLoaded = useSelector((state) => selectHasCurrentRecords(state, 'notes'));
  // The query stays out of the URL, which the browser's history keeps.
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const { notes, rows, sortOrder, search } = useListedNotes(folder.id, query);
  const viewKey = JSON.stringify([folder.id, sortOrder, query]);
  const selection = useSelectionMode(rows, viewKey);
  const { getActions, moveSheet } = useListActions();
  const openNewNote = useCallback(
    () => openRecordEditor({ collection: 'notes', params: folder.id && { folderId: folder.id } }),
    [openRecordEditor, folder.id],
  );

  const renderContent = () => {
    if (!isLoaded) return <StatusMessage />;
    if (rows.length === 0) {
      const showAllNotes = () => onOpenFolder(null);
      return (
        <EmptyNoteList {...{ folder, search }} onShowAll={showAllNotes} onCreate={openNewNote} />
      );
    }
    return (
      <NoteList
        {...{ rows, viewKey, selection, getActions }}
        timeField={sortOrder === 'createdAt' ? 'createdAt' : 'editedAt'}
        showsFolder={folder.id === null}
        getExcerpt={search.isSearching ? search.getExcerpt : undefined}
      />
    );
  };

  return (
    <>
      {selection.isActive ? (
        <SelectionTitleBar
          selectedCount={selection.selectedRows.length}
          onSelectAll={() => selection.selectRows(rows.filter(({ note }) => note))}
          onEnd={selection.endSelection}
        />
      ) : (
        <NotesTitleBar
          folder={folder}
          noteCount={notes.length}
          onOpenFolder={onOpenFolder}
          onSelect={selection.startSelection}
          onCreate={openNewNote}
        />
      )}
      <ContentColumn style={styles.toolbar}>
        {selection.isActive ? (
          <BulkActions selection={selection} getActions={getActions} />
        ) : (
          <SearchField
            label="Search notes"
            value={searchText}
            maxLength={LIMITS.noteQueryLength}
            onFocus={search.prepare}
            onChangeText={setSearchText}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setSearchText('')}
            onClear={searchText ? () => setSearchText('') : undefined}
          />
        )}
      </ContentColumn>
      <FolderStrip folderId={folder.id} onOpen={onOpenFolder} />
      {search.isSearching && isLoaded && <SearchStatus notes={notes} search={search} />}
      {renderContent()}
      {moveSheet}
    </>
  );
};

const NotesScreen = () => {
  const { folder, openFolder } = useCurrentFolder();
  if (folder?.deleted === false) return <FolderView folder={folder} onOpenFolder={openFolder} />;
  return <UnavailableFolder folder={folder} onShowAll={() => openFolder(null)} />;
};

const styles = StyleSheet.create({
  toolbar: {
    minHeight: 72,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.ms,
  },
});

export default NotesScreen;
