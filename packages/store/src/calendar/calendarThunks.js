import { ServiceError } from '@daysheaf/core';
import { combineStopFunctions } from '../background/subscriptions.js';
import { retryRequested } from '../requests/requestsSlice.js';
import { syncNow } from '../sync/syncThunks.js';
import { selectCalendarsById } from './calendarSelectors.js';
import { listRangeMonths, monthsRequested } from './requestedMonths.js';
import { SOURCES } from './sources.js';

/** @typedef {import('./calendarSelectors.js').EventReference} EventReference */

const createThunks = (methodName, request) =>
  Object.values(SOURCES).flatMap((source) => source[methodName]?.(request) ?? []);

function callEverySource(methodName, request) {
  return async (dispatch, getState, { services }) => {
    const thunks = createThunks(methodName, request);
    for (const { reason } of await Promise.allSettled(
      thunks.map(async (thunk) => dispatch(thunk)),
    )) {
      if (reason) services.logger.error(`calendar.${methodName}Failed`, reason);
    }
  };
}

function callSource(calendarId, methodName, request) {
  return async (dispatch, getState) => {
    const sourceName = selectCalendarsById(getState())[calendarId]?.source ?? 'own';
    const createThunk = SOURCES[sourceName][methodName];
    if (!createThunk)
      throw new ServiceError('readOnly', `The ${sourceName} source has no ${methodName}.`);
    return dispatch(createThunk(request));
  };
}

/**
 * Starts each source's background work for the signed-in user.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startCalendarSources() {
  return (dispatch) => combineStopFunctions(createThunks('start').map((thunk) => dispatch(thunk)));
}

/**
 * Makes a range's events available from every source.
 * @param {{fromMs: number, toMs: number, timeZone: string}} range
 * @returns {Function} A thunk that never rejects; `selectSourceProblems` holds the outcome.
 */
export function loadCalendarRange(range) {
  return (dispatch) => {
    dispatch(monthsRequested(listRangeMonths(range)));
    return dispatch(callEverySource('loadRange', range));
  };
}

/**
 * Syncs every source now, and retries waiting changes.
 * @param {{accountId?: string}} [request] Leaves out the other accounts.
 * @returns {Function} A thunk that never rejects; `selectSourceProblems` holds the outcome.
 */
export function refreshCalendars(request = {}) {
  return async (dispatch) => {
    dispatch(retryRequested());
    await Promise.all([dispatch(syncNow()), dispatch(callEverySource('refresh', request))]);
  };
}

/**
 * @param {{calendarId: string, visible?: boolean, colour?: string}} request
 * @returns {Function} A thunk.
 */
export function setCalendarSettings(request) {
  return callSource(request.calendarId, 'setSettings', request);
}

/**
 * Adds an event. Like every change, it shows at once and resolves when it is stored on the device.
 * @param {{calendarId: string | null, fields: object}} request A null `calendarId` selects the
 *   user's default calendar.
 * @returns {Function} A thunk that resolves to the `EventReference` of the first occurrence. It
 *   rejects with `notFound` if the calendar is gone.
 */
export function createEvent(request) {
  return async (dispatch, getState) => {
    const { calendarId } = request;
    if (calendarId && !selectCalendarsById(getState())[calendarId]) {
      throw new ServiceError('notFound', 'No calendar has the given calendarId.');
    }
    return dispatch(callSource(calendarId, 'createEvent', request));
  };
}

/**
 * @param {object} request
 * @param {EventReference} request.reference
 * @param {'this' | 'following' | 'all'} request.scope Ignored for a single event.
 * @param {object} request.changes The `EventFields` that the user changed.
 * @param {object} request.base The `EventFields` that the user saw.
 * @param {string | null} [request.calendarId] Moves an own event to another own calendar.
 * @param {boolean} [request.isUndoable]
 * @returns {Function} A thunk that resolves to `{undoThunk, reference}`. `undoThunk` rejects with
 *   `alreadySent` once the change has left the device.
 */
export function updateEvent(request) {
  return callSource(request.reference.calendarId, 'updateEvent', request);
}

/**
 * @param {{reference: EventReference, scope: string, isUndoable?: boolean}} request
 * @returns {Function} A thunk that resolves to `{undoThunk}`, as `updateEvent` does.
 */
export function deleteEvent(request) {
  return callSource(request.reference.calendarId, 'deleteEvent', request);
}
