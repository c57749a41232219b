import { describeRepeat, formatDuration, getTaskReminderTime } from '@daysheaf/core';
import { selectClock, selectLiveRecord } from '@daysheaf/store';
import { CheckRow, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { PRIORITIES } from './priorities.js';
import { describeDueAt, getSubtaskProgress } from './taskTexts.js';
import { useSubtasks } from './useSubtasks.js';
import { useTaskActions } from './useTaskActions.js';

function listDetails(task, { isOverdue, hasReminder, subtasks, parentTitle, list }, formatter) {
  const { dueAt, repeat, priority, durationMinutes, tags, notes, done } = task;
  return [
    dueAt && {
      label: describeDueAt(task, formatter),
      icon: 'calendar-clear-outline',
      ...(isOverdue && { icon: 'alert-circle-outline', tone: 'error' }),
    },
    hasReminder && { icon: 'notifications-outline', label: 'Reminder set', isLabelHidden: true },
    repeat && !done && { icon: 'repeat', label: describeRepeat(repeat) },
    priority > 0 && { icon: 'flag', ...PRIORITIES[priority], ...(done && { tone: 'textMuted' }) },
    subtasks.length > 0 && { icon: 'list', ...getSubtaskProgress(subtasks, formatter) },
    durationMinutes && { icon: 'hourglass-outline', label: formatDuration(durationMinutes) },
    notes && { icon: 'document-text-outline', label: 'Notes' },
    parentTitle && { icon: 'return-down-forward', label: `Part of ${parentTitle}` },
    list && { colour: list.colour, label: list.name },
    ...tags.map(({ id }) => ({ label: `#${id}` })),
  ].filter(Boolean);
}

/**
 * A task that can be ticked and opened. `isNested` says that its parent is shown above it, and
 * `isInEditor` that closing its editor returns to the open one. Other props go to `CheckRow`.
 */
const TaskRow = ({ task, isOverdue, isNested, isInEditor, hidesList, ...rowProps }) => {
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { completeTasks, reopenTasks } = useTaskActions();
  const { id, title, done } = task;
  const subtasks = useSubtasks(id);
  const parentTitle = useSelector(
    (state) => !isNested && selectLiveRecord(state, 'tasks', task.parentId)?.title,
  );
  const list = useSelector(
    (state) => !isNested && !hidesList && selectLiveRecord(state, 'taskLists', task.listId),
  );
  const reminderAt = getTaskReminderTime(task, formatter.timeZone);
  const hasReminder = useSelector((state) => reminderAt > selectClock(state).nowMs);

  return (
    <CheckRow
      title={title}
      isChecked={done}
      details={listDetails(
        task,
        { isOverdue, hasReminder, subtasks, parentTitle, list },
        formatter,
      )}
      onToggle={() => (done ? reopenTasks : completeTasks)([task])}
      onOpen={() => openRecordEditor({ collection: 'tasks', id, isNested: isInEditor })}
      {...rowProps}
    />
  );
};

export default memo(TaskRow);
