import {
  createStoredFields,
  findOccurrence,
  planEventDeletion,
  planEventUpdate,
  ServiceError,
} from '@daysheaf/core';
import { selectClock } from '../../clock/clockSlice.js';
import { selectLiveRecord, selectRecord } from '../../records/recordSelectors.js';
import {
  createRecord,
  deleteRecords,
  restoreRecords,
  saveRecords,
  updateRecord,
} from '../../records/recordThunks.js';
import {
  DEFAULT_CALENDAR,
  selectOwnCalendars,
  selectOwnDetailsReader,
  selectOwnReader,
} from './ownSelectors.js';

const collection = 'events';

function getEvent(state, eventId) {
  const event = selectLiveRecord(state, collection, eventId);
  if (!event) throw new ServiceError('notFound', 'No event has the given eventId.');
  return event;
}

// A new rule can remove the edited occurrence; the reference is then to the first one.
function getReference(state, eventId, recurrenceId) {
  const event = selectRecord(state, collection, eventId);
  const { timeZone } = selectClock(state);
  return (
    findOccurrence(event, recurrenceId, timeZone) ??
    findOccurrence(event, null, timeZone) ?? { eventId }
  );
}

function createDefaultCalendar() {
  return async (dispatch, getState) => {
    const { id, name } = DEFAULT_CALENDAR;
    if (selectLiveRecord(getState(), 'calendars', id)) return id;
    return dispatch(createRecord({ collection: 'calendars', id, fields: { name } }));
  };
}

// Undo reverses only what this write changed, so a later change from another device survives it.
function saveEvent({ event, fields, newRecords = [], isUndoable }) {
  return async (dispatch) => {
    const { id } = event;
    await dispatch(saveRecords([...newRecords, { collection, id, fields }]));
    async function undoThunk() {
      await dispatch(updateRecord({ collection, id, changes: event, baseRecord: fields }));
      await dispatch(deleteRecords(newRecords));
    }
    return { undoThunk: isUndoable ? undoThunk : null };
  };
}

/** Changes a calendar, and restores or creates its record when only its events exist. */
function setSettings({ calendarId, visible, colour }) {
  return (dispatch, getState) => {
    const name =
      selectRecord(getState(), 'calendars', calendarId)?.name ??
      selectOwnCalendars(getState()).find(({ id }) => id === calendarId)?.name;
    const fields = { name, visible, colour };
    return dispatch(saveRecords([{ collection: 'calendars', id: calendarId, fields }]));
  };
}

/** Adds an event; a null `calendarId` selects the default calendar. */
function createEvent(request) {
  return async (dispatch, getState) => {
    const calendarId = request.calendarId ?? (await dispatch(createDefaultCalendar()));
    const fields = { ...createStoredFields(request.fields), calendarId };
    const eventId = await dispatch(createRecord({ collection, fields }));
    return getReference(getState(), eventId, null);
  };
}

/** Also resolves to the new `reference`, which changes when a series is moved or divided. */
function updateEvent(request) {
  return async (dispatch, getState, { services }) => {
    const { reference, scope, changes, isUndoable } = request;
    const { eventId, recurrenceId } = reference;
    const calendarId =
      request.calendarId === null ? await dispatch(createDefaultCalendar()) : request.calendarId;
    const event = getEvent(getState(), eventId);
    const { timeZone } = selectClock(getState());
    const plan = planEventUpdate(event, { recurrenceId, scope, changes, calendarId, timeZone });

    const id = plan.remainder ? services.idGenerator.createId() : eventId;
    const newRecords = plan.remainder ? [{ collection, id, fields: plan.event }] : [];
    const fields = plan.remainder ?? plan.event;
    const { undoThunk } = await dispatch(saveEvent({ event, fields, newRecords, isUndoable }));
    return { undoThunk, reference: getReference(getState(), id, plan.recurrenceId) };
  };
}

/** Removes occurrences, and the record with its last one. */
function deleteEvent({ reference: { eventId, recurrenceId }, scope, isUndoable }) {
  return async (dispatch, getState) => {
    const event = getEvent(getState(), eventId);
    const { timeZone } = selectClock(getState());
    const fields = planEventDeletion(event, { recurrenceId, scope, timeZone });
    if (fields) return dispatch(saveEvent({ event, fields, isUndoable }));
    const records = [{ collection, id: eventId }];
    await dispatch(deleteRecords(records));
    return { undoThunk: isUndoable ? restoreRecords(records) : null };
  };
}

/** The calendar source of the user's own event records. */
export const ownSource = {
  selectCalendars: selectOwnCalendars,
  selectReader: selectOwnReader,
  selectDetailsReader: selectOwnDetailsReader,
  setSettings,
  createEvent,
  updateEvent,
  deleteEvent,
};
