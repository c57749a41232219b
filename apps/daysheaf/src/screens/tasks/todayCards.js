import { selectDoneTodayCount, selectDueTodayTasks, selectOverdueTasks } from '@daysheaf/store';
import { ListGroup, ListRow, Section, Spinner, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import TodayRows from '../../shared/TodayRows.js';
import QuickAddField from './quickAdd/QuickAddField.js';
import TaskRow from './TaskRow.js';
import { useMoveOverdueAction } from './useTaskActions.js';

const MAX_OVERDUE_ROW_COUNT = 5;

export const QuickAddCard = () => (
  <QuickAddField
    draftId="todayQuickAdd"
    placeholder="Add a task for today"
    defaultFields={{ dueAt: useFormatter().today }}
  />
);

export const OverdueCard = () => {
  const tasks = useSelector(selectOverdueTasks);
  const moveAction = useMoveOverdueAction(tasks);
  if (tasks.length === 0) return null;
  return (
    <Section title="Overdue" count={tasks.length} tone="error" action={moveAction}>
      <TodayRows
        toolId="tasks"
        items={tasks}
        maxRowCount={MAX_OVERDUE_ROW_COUNT}
        renderItem={(task) => <TaskRow key={task.id} task={task} isOverdue />}
      />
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
        <TodayRows
          toolId="tasks"
          items={tasks}
          renderItem={(task) => <TaskRow key={task.id} task={task} />}
        />
      ) : (
        <ListGroup>
          <NothingDueRow />
        </ListGroup>
      )}
    </Section>
  );
};
