import { compareTaskPositions, createTaskComparator, groupSubtasks } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';
import { createSortedSelector } from '../records/createSortedSelector.js';

const NO_TASKS = [];

const createOrderSelector = (sortOrder) =>
  createSortedSelector(
    'tasks',
    ({ done }) => done === (sortOrder === 'completion'),
    createSelector([(state) => selectClock(state).timeZone], (timeZone) =>
      createTaskComparator(sortOrder, timeZone),
    ),
  );

const ORDER_SELECTORS = Object.fromEntries(
  ['dueDate', 'priority', 'manual', 'completion'].map((name) => [name, createOrderSelector(name)]),
);

const selectSubtasksByParentId = createSelector(
  [
    createSortedSelector(
      'tasks',
      ({ parentId }) => parentId !== null,
      () => compareTaskPositions,
    ),
  ],
  groupSubtasks,
);

/** @type {(state: object, sortOrder: string) => object[]} The open tasks, then the done ones. */
export const selectSortedTasks = (state, sortOrder) =>
  ORDER_SELECTORS[sortOrder](state).concat(ORDER_SELECTORS.completion(state));

/** @type {(state: object, taskId: string) => object[]} A task's subtasks in manual order. */
export const selectSubtasks = (state, taskId) =>
  selectSubtasksByParentId(state).get(taskId) ?? NO_TASKS;
