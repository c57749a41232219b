import { findNextOccurrence } from '@daysheaf/core';
import {
  completeTasks,
  deleteTasks,
  moveTasks,
  reopenTasks,
  rescheduleTasks,
  selectClock,
  skipTaskOccurrence,
} from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useStore } from 'react-redux';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import { describeDueAt } from './taskTexts.js';

const listIds = (tasks) => tasks.map(({ id }) => id);

/** @returns {object} Changes to tasks. Each is confirmed by a message with Undo. */
export function useTaskActions() {
  const store = useStore();
  const formatter = useFormatter();
  const { dispatchWithUndo } = useUndoableActions();

  const describeTasks = (tasks) =>
    tasks.length === 1 ? `“${tasks[0].title}”` : formatter.formatCount(tasks.length, 'task');
  const describeNextOccurrence = (tasks) => {
    const next = tasks.length === 1 && findNextOccurrence(tasks[0], selectClock(store.getState()));
    return next ? `. Next: ${describeDueAt(next, formatter)}` : '';
  };

  return {
    completeTasks: (tasks) =>
      dispatchWithUndo(
        completeTasks(listIds(tasks)),
        `Completed ${describeTasks(tasks)}${describeNextOccurrence(tasks)}`,
      ),
    reopenTasks: (tasks) =>
      dispatchWithUndo(reopenTasks(listIds(tasks)), `Reopened ${describeTasks(tasks)}`),
    skipOccurrence: (task) =>
      dispatchWithUndo(
        skipTaskOccurrence(task.id),
        `Skipped “${task.title}”${describeNextOccurrence([task])}`,
      ),
    rescheduleTasks: (tasks, date) =>
      dispatchWithUndo(
        rescheduleTasks(listIds(tasks), date),
        `Moved ${describeTasks(tasks)} to ${date ? formatter.formatRelativeDate(date) : 'No date'}`,
      ),
    moveTasks: (tasks, list) =>
      dispatchWithUndo(
        moveTasks(listIds(tasks), list.id),
        `Moved ${describeTasks(tasks)} to ${list.name}`,
      ),
    deleteTasks: (tasks) =>
      dispatchWithUndo(deleteTasks(listIds(tasks)), `Deleted ${describeTasks(tasks)}`),
  };
}

/**
 * @param {object[]} overdueTasks
 * @returns {object} The `action` of the Overdue heading.
 */
export function useMoveOverdueAction(overdueTasks) {
  const { today } = useFormatter();
  const actions = useTaskActions();
  return {
    label: 'Move all overdue to today',
    onPress: () => actions.rescheduleTasks(overdueTasks, today),
  };
}
