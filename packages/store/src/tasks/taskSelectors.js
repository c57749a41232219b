import {
  compareTaskPositions,
  createTaskComparator,
  filterTasks,
  getTaskListId,
  groupSubtasks,
  groupTasksBySection,
  INBOX_LIST_ID,
  isNestedTask,
  listTagNames,
  searchTasks,
} from '@daysheaf/core';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { selectTodayRange } from '../calendar/requestedMonths.js';
import { selectClock } from '../clock/clockSlice.js';
import { findPrefixLength } from '../findPrefixLength.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { createSortedSelector } from '../records/createSortedSelector.js';
import { selectRecords } from '../records/recordSelectors.js';
import { findShardedRecord } from '../records/recordShards.js';

const NO_TASKS = [];

// The default memoizer would keep a result for every query that was typed.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

const selectTasks = (state) => selectRecords(state, 'tasks');
const selectTaskShards = (state) => state.replica.shardsByCollection.tasks;
const selectTimeZone = (state) => selectClock(state).timeZone;

const createOrderSelector = (sortOrder, isDone = false) =>
  createSortedSelector(
    'tasks',
    ({ done }) => done === isDone,
    createSelector([selectTimeZone], (timeZone) => createTaskComparator(sortOrder, timeZone)),
  );

const OPEN_TASK_SELECTORS = {
  dueDate: createOrderSelector('dueDate'),
  priority: createOrderSelector('priority'),
  manual: createOrderSelector('manual'),
};
const selectDoneTasks = createOrderSelector('completion', true);
const selectAllSubtasks = createSortedSelector(
  'tasks',
  ({ parentId }) => parentId !== null,
  () => compareTaskPositions,
);
const selectSubtasksByParentId = createSelector([selectAllSubtasks], groupSubtasks);

function omitNestedTasks(tasks, shards, isInView = () => true) {
  const findTask = (id) => {
    const task = findShardedRecord(shards, id);
    return task && !task.deleted && isInView(task) ? task : undefined;
  };
  return tasks.filter((task) => !isNestedTask(task, findTask));
}

const selectRemainingTasks = createSelector(
  [OPEN_TASK_SELECTORS.dueDate, selectTaskShards],
  omitNestedTasks,
);
const selectRemainingSections = createSelector(
  [selectRemainingTasks, selectClock],
  groupTasksBySection,
);

/** @type {(state: object) => object[]} Overdue tasks, oldest first. */
export const selectOverdueTasks = (state) => selectRemainingSections(state).overdue;

/** @type {(state: object) => object[]} Open tasks that are due in the rest of today. */
export const selectDueTodayTasks = (state) => selectRemainingSections(state).today;

/**
 * @param {object} state
 * @returns {number} The number of loaded open tasks, without those nested under another.
 */
export function selectRemainingTaskCount(state) {
  return selectRemainingTasks(state).length;
}

/** @type {(state: object) => number} The number of tasks completed since local midnight. */
export const selectDoneTodayCount = createSelector(
  [selectDoneTasks, selectTaskShards, selectTodayRange],
  (tasks, shards, { fromMs }) => {
    const count = findPrefixLength(tasks, ({ doneAt }) => doneAt >= fromMs);
    return omitNestedTasks(tasks.slice(0, count), shards).length;
  },
);

/** @type {(state: object, taskId: string) => object[]} A task's subtasks in manual order. */
export const selectSubtasks = (state, taskId) =>
  selectSubtasksByParentId(state).get(taskId) ?? NO_TASKS;

/** @type {(state: object) => string[]} The tags in use, in alphabetical order. */
export const selectTagNames = createSelector([selectTasks], listTagNames);

/** @type {(state: object) => object[]} The lists in alphabetical order. */
export const selectTaskLists = createSelector(
  [(state) => selectRecords(state, 'taskLists')],
  (lists) => [...lists].sort((left, right) => left.name.localeCompare(right.name)),
);

const selectListIds = createSelector(
  [selectTaskLists],
  (lists) => new Set(lists.map(({ id }) => id)),
);

/** @type {(state: object) => Map<string, number>} The number of remaining tasks by list id. */
export const selectRemainingCountsByList = createSelector(
  [selectRemainingTasks, selectListIds],
  (tasks, listIds) => {
    const counts = new Map();
    for (const task of tasks) {
      const listId = getTaskListId(task, listIds);
      counts.set(listId, (counts.get(listId) ?? 0) + 1);
    }
    return counts;
  },
);

/**
 * @param {object} state
 * @returns {'dueDate' | 'priority' | 'manual'} The order of open tasks on this device.
 */
export function selectTaskSortOrder(state) {
  return selectUserPreference(state, 'taskSortOrder') ?? 'dueDate';
}

/** @type {(state: object) => object} This device's `TaskFilter`, without a deleted list. */
export const selectTaskFilter = createSelector(
  [(state) => selectUserPreference(state, 'taskFilter'), selectListIds],
  ({ listId, tag = null, priority = null } = {}, listIds) => ({
    listId: listId === INBOX_LIST_ID || listIds.has(listId) ? listId : null,
    tag,
    priority,
  }),
);

/**
 * The filtered and sorted tasks by section id. With a `query`, no subtask is nested.
 * @type {(state: object, query?: string) => Record<string, object[]>}
 */
export const selectSortedTaskSections = createSelector(
  [
    (state) => OPEN_TASK_SELECTORS[selectTaskSortOrder(state)](state),
    selectDoneTasks,
    selectTaskShards,
    selectTaskFilter,
    selectListIds,
    selectClock,
    (_, query) => query || '',
  ],
  (openTasks, doneTasks, shards, filter, listIds, clock, query) => {
    const applyFilter = (tasks) => filterTasks(tasks, filter, listIds);
    const listTasks = (tasks) =>
      query
        ? searchTasks(applyFilter(tasks), query)
        : omitNestedTasks(applyFilter(tasks), shards, (task) => applyFilter([task]).length > 0);
    return { ...groupTasksBySection(listTasks(openTasks), clock), done: listTasks(doneTasks) };
  },
);
