import { createRunFields } from '@daysheaf/core';
import { readClock } from '../clock/clockSlice.js';
import { createRecord } from '../records/recordThunks.js';
import { selectRoutineStatus } from './routineSelectors.js';

/**
 * Starts a run, unless the routine has an open one.
 * @param {object} routine With at least one step.
 * @returns {Function} A thunk that resolves to the run's id.
 */
export function startRoutine(routine) {
  return async (dispatch, getState, { services }) => {
    const openRun = selectRoutineStatus(getState(), routine.id)?.openRun;
    if (openRun) return openRun.id;
    const fields = createRunFields(routine, readClock(services));
    return dispatch(createRecord({ collection: 'routineRuns', fields }));
  };
}
