import { createCompletionChanges } from '@daysheaf/core';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { updateRecord } from '../records/recordThunks.js';

/**
 * Ticks or unticks a task.
 * @param {{id: string, isDone: boolean, doneAt?: number | null}} request `doneAt` defaults to now.
 * @returns {Function} A thunk.
 */
export function setTaskDone({ id, isDone, doneAt }) {
  return (dispatch, getState, { services }) => {
    const changes = createCompletionChanges(isDone, doneAt ?? services.clock.now());
    return dispatch(updateRecord({ collection: 'tasks', id, changes }));
  };
}

/**
 * @param {'dueDate' | 'priority'} sortOrder
 * @returns {Function} A thunk.
 */
export function setTaskSortOrder(sortOrder) {
  return setUserPreference('taskSortOrder', sortOrder);
}
