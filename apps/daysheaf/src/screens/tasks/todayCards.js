import { selectDoneTodayCount, selectDueTodayTasks, selectOverdueTasks } from '@daysheaf/store';
import { Button, ListGroup, ListRow, Section, Spinner, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import QuickAddField from './QuickAddField.js';
import TaskRow from './TaskRow.js';

const MAX_OVERDUE_ROW_COUNT = 5;
const MAX_DUE_ROW_COUNT = 12;

const TaskRows = ({ tasks, maxRowCount, isOverdue }) => {
  const { formatNumber } = useFormatter();
  const { openTool } = useAppNavigation();
  const hiddenCount = tasks.length - maxRowCount;
  return (
    <>
      {tasks.slice(0, maxRowCount).map((task) => (
        <TaskRow key={task.id} task={task} isOverdue={isOverdue} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`${formatNumber(hiddenCount)} more in Tasks`}
          onPress={() => openTool('tasks')}
        />
      )}
    </>
  );
};

export const QuickAddCard = () => (
  <QuickAddField
    draftId="todayQuickAdd"
    placeholder="Add a task for today"
    dueAt={useFormatter().today}
  />
);

export const OverdueCard = () => {
  const tasks = useSelector(selectOverdueTasks);
  if (tasks.length === 0) return null;
  return (
    <Section title="Overdue" count={tasks.length} tone="error">
      <TaskRows tasks={tasks} maxRowCount={MAX_OVERDUE_ROW_COUNT} isOverdue />
    </Section>
  );
};

const NothingDueRow = () => {
  const { formatCount } = useFormatter();
  const doneCount = useSelector(selectDoneTodayCount);
  if (useIsFirstSyncRunning()) return <ListRow leading={<Spinner />} title="Fetching your tasks" />;
  return doneCount > 0 ? (
    <ListRow
      icon="checkmark-done-outline"
      title="Nothing more due today"
      description={`You completed ${formatCount(doneCount, 'task')} today.`}
    />
  ) : (
    <ListRow
      icon="checkmark-circle-outline"
      title="Nothing due today"
      description="Add a task above to plan your day."
    />
  );
};

export const DueTodayCard = () => {
  const tasks = useSelector(selectDueTodayTasks);
  return (
    <Section title="Due today" count={tasks.length}>
      {tasks.length > 0 ? (
        <TaskRows tasks={tasks} maxRowCount={MAX_DUE_ROW_COUNT} />
      ) : (
        <ListGroup>
          <NothingDueRow />
        </ListGroup>
      )}
    </Section>
  );
};
