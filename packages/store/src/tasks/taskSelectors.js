import { getTaskListId, INBOX_LIST_ID, listTagNames, TASK_SECTION_IDS } from '@daysheaf/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectTodayRange } from '../calendar/requestedMonths.js';
import { selectClock } from '../clock/clockSlice.js';
import { findPrefixLength } from '../findPrefixLength.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { selectRecords } from '../records/recordSelectors.js';
import { createSectionsSelector } from './createSectionsSelector.js';

export { selectSubtasks } from './sortedTasks.js';

const OPEN_SECTION_IDS = TASK_SECTION_IDS.filter((id) => id !== 'done');

const selectTasks = (state) => selectRecords(state, 'tasks');
const selectAllSections = createSectionsSelector(
  createSelector([selectClock], (clock) => ({ sortOrder: 'dueDate', clock })),
);

/** @type {(state: object) => object[]} Overdue tasks, oldest first. */
export const selectOverdueTasks = (state) => selectAllSections(state).overdue;

/** @type {(state: object) => object[]} Open tasks that are due in the rest of today. */
export const selectDueTodayTasks = (state) => selectAllSections(state).today;

/**
 * @param {object} state
 * @returns {number} The number of loaded open tasks, without those nested under another.
 */
export function selectRemainingTaskCount(state) {
  return OPEN_SECTION_IDS.reduce((sum, id) => sum + selectAllSections(state)[id].length, 0);
}

/**
 * @param {object} state
 * @returns {number} The number of tasks completed since local midnight.
 */
export function selectDoneTodayCount(state) {
  const { fromMs } = selectTodayRange(state);
  return findPrefixLength(selectAllSections(state).done, ({ doneAt }) => doneAt >= fromMs);
}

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
  [selectAllSections, selectListIds],
  (sections, listIds) => {
    const counts = new Map();
    for (const task of OPEN_SECTION_IDS.flatMap((id) => sections[id])) {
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
export const selectSortedTaskSections = createSectionsSelector(
  createSelector(
    [selectTaskFilter, selectListIds, selectTaskSortOrder, selectClock, (_, query) => query],
    (filter, listIds, sortOrder, clock, query) => ({ filter, listIds, sortOrder, clock, query }),
    // The default memoizer would keep a result for every query that was typed.
    { memoize: lruMemoize, argsMemoize: lruMemoize },
  ),
);
