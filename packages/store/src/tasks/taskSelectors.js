import {
  filterTasks,
  getTaskListId,
  groupSubtasks,
  groupTasksBySection,
  INBOX_LIST_ID,
  listTagNames,
  omitNestedTasks,
  searchTasks,
  sortTasks,
} from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectTodayRange } from '../calendar/requestedMonths.js';
import { selectClock } from '../clock/clockSlice.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { selectRecords } from '../records/recordSelectors.js';

const NO_TASKS = [];

const selectTasks = (state) => selectRecords(state, 'tasks');
const selectTimeZone = (state) => selectClock(state).timeZone;
const selectListedTasks = createSelector([selectTasks], omitNestedTasks);
const selectTaskSections = createSelector([selectListedTasks, selectClock], groupTasksBySection);
const selectSubtasksByParentId = createSelector([selectTasks], groupSubtasks);

const createSectionSelector = (sectionId) =>
  createSelector([selectTaskSections, selectTimeZone], (sections, timeZone) =>
    sortTasks(sections[sectionId], 'dueDate', timeZone),
  );

/** @type {(state: object) => object[]} Overdue tasks, oldest first. */
export const selectOverdueTasks = createSectionSelector('overdue');

/** @type {(state: object) => object[]} Open tasks that are due in the rest of today. */
export const selectDueTodayTasks = createSectionSelector('today');

/**
 * @param {object} state
 * @returns {number} The number of loaded open tasks, without those nested under another.
 */
export function selectRemainingTaskCount(state) {
  return selectListedTasks(state).length - selectTaskSections(state).done.length;
}

/** @type {(state: object) => number} The number of tasks completed since local midnight. */
export const selectDoneTodayCount = createSelector(
  [selectTaskSections, selectTodayRange],
  ({ done }, { fromMs }) => done.filter(({ doneAt }) => doneAt >= fromMs).length,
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
  [selectListedTasks, selectListIds],
  (tasks, listIds) => {
    const counts = new Map();
    for (const task of tasks.filter(({ done }) => !done)) {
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
    selectTasks,
    selectTaskFilter,
    selectListIds,
    selectTaskSortOrder,
    selectClock,
    (_, query) => query,
  ],
  (tasks, filter, listIds, sortOrder, clock, query) => {
    const filteredTasks = filterTasks(tasks, filter, listIds);
    const listedTasks = query ? searchTasks(filteredTasks, query) : omitNestedTasks(filteredTasks);
    return Object.fromEntries(
      Object.entries(groupTasksBySection(listedTasks, clock)).map(([sectionId, sectionTasks]) => [
        sectionId,
        sortTasks(sectionTasks, sectionId === 'done' ? 'completion' : sortOrder, clock.timeZone),
      ]),
    );
  },
);
