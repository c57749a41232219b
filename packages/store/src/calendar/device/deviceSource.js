import { pickFields } from '@daysheaf/core';
import {
  combineStopFunctions,
  subscribeToForeground,
  subscribeToState,
} from '../../background/subscriptions.js';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { setUserPreference } from '../../preferences/preferenceThunks.js';
import { selectTodayRange } from '../requestedMonths.js';
import { CALENDAR_ID_PREFIX, SETTINGS_KEY } from './deviceCalendarState.js';
import {
  selectDeviceCalendars,
  selectDeviceDetailsReader,
  selectDeviceProblems,
  selectDeviceReader,
} from './deviceSelectors.js';
import { readDeviceCalendar } from './readDeviceCalendar.js';

// The device reports no changes, so it is read again, also after a refusal. Resolves to the
// reference of the written occurrence, which begins at `start`.
function writeToDevice(methodName, { calendarId, start }, request) {
  return async (dispatch, getState, { services }) => {
    const eventId = await services.deviceCalendar[methodName]({
      ...request,
      calendarId: calendarId.slice(CALENDAR_ID_PREFIX.length),
    }).finally(() => dispatch(readDeviceCalendar({ extraMonths: [start.slice(0, 7)] })));
    const reference = { calendarId, eventId, recurrenceId: null, start };
    return selectDeviceDetailsReader(getState())(reference)?.occurrence ?? reference;
  };
}

/** Stores a calendar's visibility or colour on this device. */
function setSettings({ calendarId, ...changes }) {
  return (dispatch, getState) => {
    const settingsById = selectUserPreference(getState(), SETTINGS_KEY);
    const settings = {
      ...settingsById?.[calendarId],
      ...pickFields(changes, ['visible', 'colour']),
    };
    return dispatch(setUserPreference(SETTINGS_KEY, { ...settingsById, [calendarId]: settings }));
  };
}

/** Undo writes the old values back, so it is offered only for a change of one occurrence. */
function updateEvent({ reference: target, scope, changes, base: seenFields = {}, isUndoable }) {
  return async (dispatch) => {
    const base = pickFields(seenFields, Object.keys(changes));
    const destination = { ...target, ...changes.times };
    const request = { target, scope, changes, base };
    const reference = await dispatch(writeToDevice('updateEvent', destination, request));
    const canUndo = isUndoable && !changes.rule && (!target.recurrenceId || scope === 'this');
    const reversal = { reference, scope, changes: base, base: changes };
    return { undoThunk: canUndo ? updateEvent(reversal) : null, reference };
  };
}

/** There is no Undo, since a recreated event would lack what the device does not report. */
function deleteEvent({ reference: target, scope }) {
  return async (dispatch, getState) => {
    const details = selectDeviceDetailsReader(getState())(target);
    const base = pickFields(details?.fields ?? {}, ['title', 'times']);
    await dispatch(writeToDevice('deleteEvent', target, { target, scope, base }));
    return { undoThunk: null };
  };
}

/** Reads the device now, at each return to the foreground and on each new day. */
function startReading() {
  return (dispatch, getState, { services }) => {
    const refresh = () => dispatch(readDeviceCalendar());
    return combineStopFunctions([
      subscribeToForeground(services, refresh),
      dispatch(subscribeToState([selectTodayRange], refresh)),
    ]);
  };
}

/** The calendar source of the phone's own calendars. */
export const deviceSource = {
  selectCalendars: selectDeviceCalendars,
  selectReader: selectDeviceReader,
  selectDetailsReader: selectDeviceDetailsReader,
  selectProblems: selectDeviceProblems,
  /** Reads the requested months that are not in memory. */
  loadRange: () => readDeviceCalendar({ isRefresh: false }),
  /** Reads every month in use again. */
  refresh: () => readDeviceCalendar(),
  start: startReading,
  setSettings,
  /** Resolves when the device has stored the event and it has been read back. */
  createEvent: ({ calendarId, fields }) =>
    writeToDevice('createEvent', { calendarId, start: fields.times.start }, { fields }),
  updateEvent,
  deleteEvent,
};
