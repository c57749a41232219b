import { CALENDAR_SYNC } from '@daysheaf/config';
import { pickFields, ServiceError } from '@daysheaf/core';
import { enqueueCommand } from '../../commands/commandThunks.js';
import { CALENDAR_COMMAND_FUNCTION } from './commandEffects.js';
import {
  selectInstanceReader,
  selectProviderCalendars,
  selectProviderDetailsReader,
} from './providerSelectors.js';

function getDetails(state, reference, permissionName) {
  const details = selectProviderDetailsReader(state)(reference);
  if (!details) throw new ServiceError('notFound', 'No loaded event matches reference.');
  if (!details[permissionName]) throw new ServiceError('readOnly', `${permissionName} is false.`);
  return details;
}

// A new rule can remove the edited occurrence; the reference is then to another one.
function findReference(state, { calendarId, eventId, start }) {
  const instances = selectInstanceReader(state)({ calendarId, eventId });
  const event = instances.find((instance) => instance.start === start) ?? instances[0];
  return {
    calendarId,
    eventId,
    recurrenceId: event?.recurrenceId ?? null,
    start: event?.start ?? start,
  };
}

function enqueueCalendarCommand({ calendar, occurrence, fields: oldFields }, data, isUndoable) {
  return async (dispatch, getState, { services }) => {
    const calendarId = calendar.id;
    const { type, scope } = data;
    const fields = { ...oldFields, ...data.changes };
    const event =
      occurrence &&
      selectInstanceReader(getState())(occurrence).find(
        ({ recurrenceId }) => recurrenceId === occurrence.recurrenceId,
      );
    const createsEvent =
      !event || (type === 'update' && scope === 'following' && event.recurrenceId);
    const eventId = createsEvent ? services.idGenerator.createId() : event.eventId;
    const targetData = event && {
      target: pickFields(event, ['eventId', 'recurrenceId', 'instanceId', 'start']),
      scope: event.recurrenceId ? scope : 'this',
    };
    const { undoThunk } = await dispatch(
      enqueueCommand({
        accountId: calendar.accountId,
        functionName: CALENDAR_COMMAND_FUNCTION,
        timeoutMs: CALENDAR_SYNC.timeoutMs,
        data: { ...data, ...targetData, calendarId },
        summary: { type, title: fields.title, calendarId, fields, originalTimes: oldFields.times },
        ...(createsEvent && { creates: { provisionalId: eventId, resultKey: 'eventId' } }),
        targetId: event?.eventId,
        isUndoable,
      }),
    );
    const reference = findReference(getState(), { calendarId, eventId, start: fields.times.start });
    return { undoThunk, reference };
  };
}

/** Resolves to a reference whose `eventId` is provisional. */
export function createEvent({ calendarId, fields }) {
  return async (dispatch, getState) => {
    const calendar = selectProviderCalendars(getState()).find(({ id }) => id === calendarId);
    if (!calendar.writable) throw new ServiceError('readOnly', 'calendarId is not writable.');
    const data = { type: 'create', fields };
    return (await dispatch(enqueueCalendarCommand({ calendar, fields }, data))).reference;
  };
}

/** Sends the changed fields with the values that the user saw of them. */
export function updateEvent({ reference, scope, changes, base, isUndoable }) {
  return async (dispatch, getState) => {
    const details = getDetails(getState(), reference, 'canEdit');
    const names = Object.keys(changes);
    if (names.length === 0) return { undoThunk: null, reference };
    const data = { type: 'update', scope, changes, base: pickFields(base, names) };
    return dispatch(enqueueCalendarCommand(details, data, isUndoable));
  };
}

/** The server refuses the deletion if the title or the times are no longer those shown. */
export function deleteEvent({ reference, scope, isUndoable }) {
  return async (dispatch, getState) => {
    const details = getDetails(getState(), reference, 'canDelete');
    const data = { type: 'delete', scope, base: pickFields(details.fields, ['title', 'times']) };
    return dispatch(enqueueCalendarCommand(details, data, isUndoable));
  };
}

/**
 * Answers an invitation. Only events of connected accounts have one.
 * @param {{reference: object, scope: 'this' | 'all', response: string}} request
 * @returns {Function} A thunk.
 */
export function replyToEvent({ reference, scope, response }) {
  return async (dispatch, getState) => {
    const details = getDetails(getState(), reference, 'canReply');
    await dispatch(enqueueCalendarCommand(details, { type: 'reply', scope, response }));
  };
}
