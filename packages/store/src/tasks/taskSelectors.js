import { groupTasksBySection, sortTasks } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectTodayRange } from '../calendar/requestedMonths.js';
import { selectClock } from '../clock/clockSlice.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { selectRecords } from '../records/recordSelectors.js';

const selectTasks = (state) => selectRecords(state, 'tasks');
const selectTimeZone = (state) => selectClock(state).timeZone;
const selectTaskSections = createSelector([selectTasks, selectClock], groupTasksBySection);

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
 * @returns {number} The number of loaded tasks that are not done.
 */
export function selectRemainingTaskCount(state) {
  return selectTasks(state).length - selectTaskSections(state).done.length;
}

/** @type {(state: object) => number} The number of tasks completed since local midnight. */
export const selectDoneTodayCount = createSelector(
  [selectTaskSections, selectTodayRange],
  ({ done }, { fromMs }) => done.filter(({ doneAt }) => doneAt >= fromMs).length,
);

/**
 * @param {object} state
 * @returns {'dueDate' | 'priority'} The order of open tasks on this device.
 */
export function selectTaskSortOrder(state) {
  return selectUserPreference(state, 'taskSortOrder') ?? 'dueDate';
}

/** @type {(state: object) => Record<string, object[]>} Sorted tasks by section id. */
export const selectSortedTaskSections = createSelector(
  [selectTaskSections, selectTaskSortOrder, selectTimeZone],
  (sections, sortOrder, timeZone) =>
    Object.fromEntries(
      Object.entries(sections).map(([sectionId, tasks]) => [
        sectionId,
        sortTasks(tasks, sectionId === 'done' ? 'completion' : sortOrder, timeZone),
      ]),
    ),
);
