import { selectTaskFilter, selectTaskSortOrder, setTaskSortOrder } from '@daysheaf/store';
import { ChipGroup, SectionHeading, Text } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { useMoveOverdueAction } from '../useTaskActions.js';
import ListedTask from './ListedTask.js';
import { useRowReordering } from './useRowReordering.js';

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
  { value: 'manual', label: 'Manual' },
];

const SortChoice = memo(function SortChoice({ sortOrder }) {
  const dispatch = useReportingDispatch();
  return (
    <ChipGroup
      label="Sort by"
      options={SORT_OPTIONS}
      value={sortOrder}
      onChange={(value) => dispatch(setTaskSortOrder(value))}
    >
      <Text variant="small" tone="textMuted">
        Sort
      </Text>
    </ChipGroup>
  );
});

const TaskSectionHeading = ({ sectionId, tasks, selection }) => {
  const heading = SECTION_HEADINGS[sectionId];
  const moveOverdueAction = useMoveOverdueAction(tasks);
  const action = selection.isActive
    ? { label: `Select all in ${heading.title}`, onPress: () => selection.selectSection(sectionId) }
    : sectionId === 'overdue' && moveOverdueAction;
  return <SectionHeading {...heading} count={tasks.length} action={action} />;
};

/** The `rows` of `useTaskRows`. */
const TaskList = ({ rows, viewKey, selection, expandedIds, onToggleExpanded }) => {
  const sortOrder = useSelector(selectTaskSortOrder);
  const hidesList = useSelector((state) => selectTaskFilter(state).listId !== null);
  const { reorderer, drag } = useRowReordering(rows);
  const canReorder = sortOrder === 'manual' && !selection.isActive;

  const renderRow = ({ key, type, sectionId, parentKey, task, tasks }) => {
    if (type === 'sort') return <SortChoice sortOrder={sortOrder} />;
    if (type === 'heading') return <TaskSectionHeading {...{ sectionId, tasks, selection }} />;
    return (
      <ListedTask
        rowKey={key}
        task={task}
        isOverdue={sectionId === 'overdue' && parentKey === null}
        isNested={parentKey !== null}
        isExpanded={expandedIds.has(task.id)}
        isSelected={selection.isRowSelected(key)}
        hidesList={hidesList}
        offset={drag?.offsets.get(key)}
        reorderer={canReorder && sectionId !== 'done' ? reorderer : undefined}
        onSelect={selection.toggleRow}
        onToggleExpanded={onToggleExpanded}
      />
    );
  };

  return (
    <VirtualList rows={rows} renderRow={renderRow} contentKey={viewKey} draggedKey={drag?.key} />
  );
};

export default TaskList;
