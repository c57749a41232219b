import { getNoteTitle } from '@daysheaf/core';
import { ChoiceSheet, SectionHeading, useFormatter } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useNavigationState } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { runAfterDismissal } from '../runAfterDismissal.js';
import NoteRow from './NoteRow.js';
import { getOpenNoteId } from './useListActions.js';

const ROW_HEIGHT = 104;
const SECTION_TITLES = {
  pinned: 'Pinned',
  unpinned: 'Other notes',
  today: 'Today',
  yesterday: 'Yesterday',
  last7Days: 'Previous 7 days',
  last30Days: 'Previous 30 days',
};

const ActionSheet = ({ note, getActions, onSelect, onClose }) => {
  const actions = getActions([note]);
  const move = { ...actions.move, onPress: runAfterDismissal(actions.move.onPress) };
  const choices = [
    { icon: 'checkbox-outline', label: 'Select', onPress: () => onSelect(note.id) },
    ...Object.values({ ...actions, move }),
  ];
  return <ChoiceSheet title={getNoteTitle(note)} choices={choices} onClose={onClose} />;
};

/** The `rows` of `useListedNotes`. Other props go to each `NoteRow`. */
const NoteList = ({ rows, viewKey, selection, ...rowProps }) => {
  const { formatDate } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const openId = useNavigationState(getOpenNoteId);
  const [sheetNote, setSheetNote] = useState(null);
  const openNote = useCallback(
    (id) => openRecordEditor({ collection: 'notes', id }),
    [openRecordEditor],
  );

  const renderRow = ({ key, type, sectionId }) =>
    type === 'heading' ? (
      <SectionHeading title={SECTION_TITLES[sectionId] ?? formatDate(`${sectionId}-01`, 'month')} />
    ) : (
      <NoteRow
        {...rowProps}
        noteId={key}
        isCurrent={key === openId}
        isSelected={selection.isRowSelected(key)}
        onOpen={openNote}
        onToggle={selection.toggleRow}
        onShowActions={setSheetNote}
      />
    );

  return (
    <>
      <VirtualList
        rows={rows}
        renderRow={renderRow}
        contentKey={viewKey}
        estimatedRowHeight={ROW_HEIGHT}
      />
      {sheetNote && (
        <ActionSheet
          note={sheetNote}
          getActions={rowProps.getActions}
          onSelect={selection.toggleRow}
          onClose={() => setSheetNote(null)}
        />
      )}
    </>
  );
};

export default NoteList;
