import { selectNoteSortOrder, setNoteSortOrder } from '@daysheaf/store/notes';
import { ChoiceSheet, TitleBar, useFormatter } from '@daysheaf/ui';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import FolderSheet from '../folders/FolderSheet.js';
import { getCurrentChoiceProps } from '../getCurrentChoiceProps.js';

const SORT_CHOICES = [
  { value: 'editedAt', icon: 'create-outline', label: 'Date edited' },
  { value: 'createdAt', icon: 'calendar-outline', label: 'Date created' },
  { value: 'title', icon: 'text-outline', label: 'Title' },
];

const SortSheet = ({ onClose }) => {
  const dispatch = useReportingDispatch();
  const sortOrder = useSelector(selectNoteSortOrder);
  const choices = SORT_CHOICES.map(({ value, ...choice }) => ({
    ...choice,
    ...getCurrentChoiceProps(value === sortOrder),
    onPress: () => dispatch(setNoteSortOrder(value)),
  }));
  return <ChoiceSheet title="Sort by" choices={choices} onClose={onClose} />;
};

const NotesTitleBar = ({ folder, noteCount, onOpenFolder, onSelect, onCreate }) => {
  const { formatCount } = useFormatter();
  const isLoaded = useIsAccountLoaded();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <TitleBar
        title={folder.id ? folder.name : 'Notes'}
        subtitle={isLoaded ? formatCount(noteCount, 'note') : undefined}
        actions={[
          { icon: 'folder-open-outline', label: 'Folders', onPress: () => setSheetName('folders') },
          { icon: 'swap-vertical', label: 'Sort notes', onPress: () => setSheetName('sort') },
          { icon: 'checkbox-outline', label: 'Select notes', onPress: onSelect },
          { icon: 'add', label: 'New note', isPrimary: true, onPress: onCreate },
        ]}
      />
      {sheetName === 'folders' && (
        <FolderSheet folderId={folder.id} onOpen={onOpenFolder} onClose={closeSheet} />
      )}
      {sheetName === 'sort' && <SortSheet onClose={closeSheet} />}
    </>
  );
};

export default memo(NotesTitleBar);
