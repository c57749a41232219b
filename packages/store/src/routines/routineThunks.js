import { planRunAction } from '@daysheaf/core/runProgress';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { selectIsFullyLoaded, selectLiveRecord } from '../records/recordSelectors.js';
import { deleteRecords, restoreRecords, writeRecordsWithUndo } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';
import { selectRoutineRuns } from './routineSelectors.js';
import { SHOWN_RUNS_KEY } from './stepTimers.js';

/**
 * Applies an action of `planRunAction`. A deleted run stays unchanged.
 * @param {string} id
 * @param {string} action
 * @returns {Function} A thunk that resolves to the thunk which reverses it.
 */
export function changeRun(id, action) {
  return (dispatch, getState, { services }) => {
    const collection = 'routineRuns';
    const run = selectLiveRecord(getState(), collection, id);
    const fields = run && planRunAction(run, action, services.clock.now());
    return dispatch(writeRecordsWithUndo(run ? [{ collection, id, fields }] : []));
  };
}

/**
 * Makes this device notify at the end of a run's timed steps.
 * @param {{id: string, routineId: string}} run
 * @returns {Function} A thunk.
 */
export function markRunShown({ id, routineId }) {
  return async (dispatch, getState) => {
    const shownRunIds = selectUserPreference(getState(), SHOWN_RUNS_KEY);
    if (shownRunIds?.[routineId] === id) return;
    await dispatch(setUserPreference(SHOWN_RUNS_KEY, { ...shownRunIds, [routineId]: id }));
  };
}

/**
 * Deletes a routine with all its runs.
 * @param {string} id
 * @returns {Function} A thunk that resolves to the thunk which reverses it.
 */
export function deleteRoutine(id) {
  return async (dispatch, getState, { runtime }) => {
    if (!selectIsFullyLoaded(getState())) await getReplica(runtime).loadAll();
    const references = selectRoutineRuns(getState())
      .filter(({ routineId }) => routineId === id)
      .map((run) => ({ collection: 'routineRuns', id: run.id }))
      .concat({ collection: 'routines', id });
    await dispatch(deleteRecords(references));
    return restoreRecords(references);
  };
}
