import { compareCreationTimes, getRoutineStatus } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';
import { selectRecords } from '../records/recordSelectors.js';

/** @type {(state: object) => object[]} The loaded runs of all routines, newest first. */
export const selectRoutineRuns = createSelector(
  [(state) => selectRecords(state, 'routineRuns')],
  (runs) => [...runs].sort((left, right) => right.startedAt - left.startedAt),
);

/** @type {(state: object) => object[]} The `RoutineStatus` of each routine, oldest first. */
export const selectRoutineStatuses = createSelector(
  [(state) => selectRecords(state, 'routines'), selectRoutineRuns, selectClock],
  (routines, allRuns, clock) =>
    [...routines].sort(compareCreationTimes).map((routine) => {
      const runs = allRuns.filter(({ routineId }) => routineId === routine.id);
      return getRoutineStatus(routine, runs, clock);
    }),
);

/** @type {(state: object, routineId: string) => object | undefined} */
export const selectRoutineStatus = (state, routineId) =>
  selectRoutineStatuses(state).find(({ routine }) => routine.id === routineId);
