import { createExclusionChanges } from '@daysheaf/core';
import { selectRecord } from '../records/recordSelectors.js';
import { updateRecord } from '../records/recordThunks.js';

function updateEvent(id, createChanges) {
  return (dispatch, getState) => {
    const changes = createChanges(selectRecord(getState(), 'events', id));
    return dispatch(updateRecord({ collection: 'events', id, changes }));
  };
}

/**
 * Removes one occurrence from a series.
 * @param {{eventId: string, recurrenceId: string}} occurrence
 * @returns {Function} A thunk.
 */
export function deleteOccurrence({ eventId, recurrenceId }) {
  return updateEvent(eventId, (event) => createExclusionChanges(event, recurrenceId));
}

/**
 * Reverses `deleteOccurrence`.
 * @param {{eventId: string, recurrenceId: string}} occurrence
 * @returns {Function} A thunk.
 */
export function restoreOccurrence({ eventId, recurrenceId }) {
  return updateEvent(eventId, ({ excludedDates }) => ({
    excludedDates: excludedDates.filter(({ id }) => id !== recurrenceId),
  }));
}
