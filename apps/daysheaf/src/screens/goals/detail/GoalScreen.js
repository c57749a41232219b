import { SPACING } from '@daysheaf/config';
import { selectGoalSummary, writeRecordsWithUndo } from '@daysheaf/store';
import { Button, ContentColumn, DetailPane, ignoreDoublePress, StatusMessage } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import EntryDialog from '../editor/EntryDialog.js';
import { useAreEntriesLoaded } from '../useAreEntriesLoaded.js';
import EntryRow from './EntryRow.js';
import GoalOverview from './GoalOverview.js';

const NEW_ENTRY = {};
// The overview, and about as many entries as fit under it.
const INITIAL_ROW_COUNT = 4;

const GoalContent = memo(function GoalContent({ goal, onOpenEntry }) {
  const summary = useSelector((state) => selectGoalSummary(state, goal));
  // A new total is painted before the new row, which the dialog still covers.
  const entries = useDeferredValue(summary.entries);
  const rows = useMemo(
    () =>
      [{ key: 'section:overview', type: 'overview' }].concat(
        entries.map((entry) => ({ key: entry.id, type: 'entry', entry })),
      ),
    [entries],
  );
  if (!useAreEntriesLoaded()) return <StatusMessage />;
  const renderRow = ({ entry }) =>
    entry ? (
      <EntryRow entry={entry} unit={goal.unit} onOpen={onOpenEntry} />
    ) : (
      <GoalOverview summary={summary} />
    );
  return (
    <VirtualList
      rows={rows}
      renderRow={renderRow}
      estimatedRowHeight={58}
      initialRowCount={INITIAL_ROW_COUNT}
    />
  );
});

/** A goal's page. Its entries are edited in a dialog, so that the list keeps its scroll position. */
const GoalScreen = ({ goal, onClose }) => {
  const { openRecordEditor } = useAppNavigation();
  const { dispatchWithUndo, deleteWithUndo } = useUndoableActions();
  const [openEntry, setOpenEntry] = useState(null);
  const reference = { collection: 'goals', id: goal.id };

  const editGoal = () =>
    openRecordEditor({ ...reference, params: { action: 'edit' }, isNested: true });
  const setArchived = (archived) =>
    dispatchWithUndo(
      writeRecordsWithUndo([{ ...reference, fields: { archived } }]),
      `${archived ? 'Archived' : 'Unarchived'} “${goal.title}”`,
    );
  const deleteGoal = () => {
    onClose();
    deleteWithUndo([reference], `Deleted “${goal.title}”`);
  };

  const actions = [
    { icon: 'create-outline', label: 'Edit goal', onPress: editGoal },
    !goal.archived && {
      icon: 'archive-outline',
      label: 'Archive goal',
      onPress: ignoreDoublePress(() => setArchived(true)),
    },
    { icon: 'trash-outline', label: 'Delete goal', onPress: deleteGoal },
  ].filter(Boolean);
  const mainButton = goal.archived ? (
    <Button variant="secondary" label="Unarchive goal" onPress={() => setArchived(false)} />
  ) : (
    <Button icon="add" label="Log progress" onPress={() => setOpenEntry(NEW_ENTRY)} />
  );

  const footer = <ContentColumn style={styles.footer}>{mainButton}</ContentColumn>;

  return (
    <DetailPane isExpanded isScrollable={false} title="Goal" {...{ actions, footer, onClose }}>
      <GoalContent goal={goal} onOpenEntry={setOpenEntry} />
      {openEntry && (
        <EntryDialog
          goal={goal}
          entry={openEntry === NEW_ENTRY ? undefined : openEntry}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </DetailPane>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.ms, paddingVertical: SPACING.xs },
});

export default GoalScreen;
