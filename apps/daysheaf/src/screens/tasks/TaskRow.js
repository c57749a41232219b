import { hasDueTime } from '@daysheaf/core';
import { completeTasks, reopenTasks } from '@daysheaf/store';
import { CheckRow, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import { PRIORITIES } from './priorities.js';

function listTags({ dueAt, priority, notes, done }, isOverdue, formatter) {
  const tags = [];
  if (dueAt) {
    const label = hasDueTime(dueAt)
      ? formatter.formatInstant(Date.parse(dueAt))
      : formatter.formatRelativeDate(dueAt);
    tags.push(
      isOverdue
        ? { icon: 'alert-circle-outline', label, tone: 'error' }
        : { icon: 'calendar-clear-outline', label },
    );
  }
  if (priority > 0) {
    const { label, tone } = PRIORITIES[priority];
    tags.push({ icon: 'flag', label, tone: done ? undefined : tone });
  }
  if (notes) tags.push({ icon: 'document-text-outline', label: 'Notes' });
  return tags;
}

const TaskRow = ({ task, isOverdue = false }) => {
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { dispatchWithUndo } = useUndoableActions();
  const { id, title, done } = task;

  const toggleDone = () =>
    dispatchWithUndo(
      done ? reopenTasks([id]) : completeTasks([id]),
      `${done ? 'Reopened' : 'Completed'} “${title}”`,
    );

  return (
    <CheckRow
      title={title}
      isChecked={done}
      tags={listTags(task, isOverdue, formatter)}
      onToggle={toggleDone}
      onOpen={() => openRecordEditor({ collection: 'tasks', id })}
    />
  );
};

export default memo(TaskRow);
