import { getStepEndMs } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { replaceTimerNotifications } from '../notifications/notificationThunks.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { selectRoutineStatuses } from './routineSelectors.js';

const TIMER_ID_PREFIX = 'routineRuns/';

/** Key of the user preference that has, by routine id, the run that this device last showed. */
export const SHOWN_RUNS_KEY = 'shownRoutineRuns';

function createStepTimer(run) {
  const fireAt = getStepEndMs(run);
  if (fireAt === null) return [];
  const [step, nextStep] = run.steps.slice(run.stepIndex);
  return {
    id: `${TIMER_ID_PREFIX}${run.id}/${step.id}/${fireAt}`,
    fireAt,
    title: `Time’s up: ${step.title}`,
    body: nextStep ? `Next: ${nextStep.title}` : `That’s the last step of ${run.name}.`,
    link: { toolId: 'routines', noun: 'run', id: run.id },
  };
}

/** @type {(state: object) => object[]} The timers of the open runs that this device has shown. */
export const selectStepTimers = createSelector(
  [selectRoutineStatuses, (state) => selectUserPreference(state, SHOWN_RUNS_KEY)],
  (statuses, shownRunIds) =>
    statuses.flatMap(({ routine, openRun }) =>
      openRun && shownRunIds?.[routine.id] === openRun.id ? createStepTimer(openRun) : [],
    ),
);

/**
 * Makes the timer notifications agree with `selectStepTimers`. A timer that has already ended is
 * not added, so that resuming in overtime does not notify again.
 * @returns {Function} A thunk.
 */
export function updateStepTimers() {
  return (dispatch, getState) =>
    dispatch(replaceTimerNotifications(TIMER_ID_PREFIX, selectStepTimers(getState())));
}
