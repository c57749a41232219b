import { SPACING } from '@daysheaf/config';
import { TASK_SECTION_IDS } from '@daysheaf/core';
import {
  selectIsFullyLoaded,
  selectSortedTaskSections,
  selectTaskSortOrder,
  setTaskSortOrder,
} from '@daysheaf/store';
import {
  Chip,
  ContentColumn,
  SectionHeading,
  Stack,
  StatusMessage,
  Text,
  TitleBar,
} from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import QuickAddField from './QuickAddField.js';
import TaskRow from './TaskRow.js';
import { useRemainingText } from './useRemainingText.js';

const SECTION_HEADINGS = {
  overdue: { title: 'Overdue', tone: 'error' },
  today: { title: 'Today' },
  upcoming: { title: 'Upcoming' },
  noDate: { title: 'No date' },
  done: { title: 'Done' },
};
const SORT_OPTIONS = [
  { value: 'dueDate', label: 'Due date' },
  { value: 'priority', label: 'Priority' },
];

function listRows(sections) {
  const rows = [{ key: 'sort:', type: 'sort' }];
  for (const sectionId of TASK_SECTION_IDS) {
    const tasks = sections[sectionId];
    if (tasks.length === 0) continue;
    rows.push({ key: `heading:${sectionId}`, type: 'heading', sectionId, count: tasks.length });
    for (const task of tasks) rows.push({ key: task.id, type: 'task', sectionId, task });
  }
  return rows;
}

const SortChoice = () => {
  const dispatch = useReportingDispatch();
  const sortOrder = useSelector(selectTaskSortOrder);
  return (
    <Stack role="radiogroup" aria-label="Sort by" direction="wrap">
      <Text variant="small" tone="textMuted">
        Sort by
      </Text>
      {SORT_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === sortOrder}
          onPress={() => dispatch(setTaskSortOrder(value))}
        />
      ))}
    </Stack>
  );
};

function renderRow({ type, sectionId, count, task }) {
  if (type === 'sort') return <SortChoice />;
  if (type === 'heading') return <SectionHeading {...SECTION_HEADINGS[sectionId]} count={count} />;
  return <TaskRow task={task} isOverdue={sectionId === 'overdue'} />;
}

const TaskList = () => {
  const sections = useSelector(selectSortedTaskSections);
  const rows = useMemo(() => listRows(sections), [sections]);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (rows.length > 1) return <VirtualList rows={rows} renderRow={renderRow} />;
  if (isFirstSyncRunning) return <StatusMessage title="Fetching your tasks" />;
  return (
    <StatusMessage
      icon="checkmark-circle-outline"
      title="No tasks yet"
      description="Type one above, or press + to add one with a date and a priority."
    />
  );
};

const TasksScreen = () => {
  const { openRecordEditor } = useAppNavigation();
  const openNewTask = () => openRecordEditor({ collection: 'tasks' });
  return (
    <>
      <TitleBar
        title="Tasks"
        subtitle={useRemainingText()}
        actions={[{ icon: 'add', label: 'New task', isPrimary: true, onPress: openNewTask }]}
      />
      <ContentColumn style={styles.toolbar}>
        <QuickAddField draftId="tasksQuickAdd" placeholder="Add a task" />
      </ContentColumn>
      {useSelector(selectIsFullyLoaded) ? <TaskList /> : <StatusMessage />}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    padding: SPACING.md,
    paddingBottom: SPACING.ms,
  },
});

export default TasksScreen;
