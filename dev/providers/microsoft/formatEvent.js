import { assertRequest } from '../ApiError.js';
import { isActive, listExceptions } from '../calendar/items.js';
import { formatDate, formatInstant, toDateTime } from '../calendar/times.js';

export const createStatus = (response) => ({ response, time: '0001-01-01T00:00:00Z' });

export const hasAddress = ({ emailAddress }, email) => emailAddress.address.toLowerCase() === email;

export const getItemId = ({ event, originalStartMs }) =>
  `${Buffer.from(`${event.id} ${originalStartMs ?? ''}`).toString('base64url')}=`;

export function parseItemId(itemId) {
  const [eventId, originalStart] = Buffer.from(itemId, 'base64url').toString().split(' ');
  return { eventId, originalStartMs: originalStart ? Number(originalStart) : null };
}

/** Exchange stores a series as one item, so a change to any instance changes all of their ETags. */
export function getEtag({ event }) {
  const parts = [event, ...Object.values(event.exceptions)];
  return `W/"${parts.reduce((sum, { version }) => sum + version, 0)}"`;
}

// An all-day event is labelled UTC, but keeps the midnights of its own zone.
const formatTime = (instantMs, { allDay, timeZone }) => ({
  dateTime: `${toDateTime(instantMs, allDay ? timeZone : 'UTC').toISO({ includeOffset: false })}0000`,
  timeZone: 'UTC',
});

export function getType({ event, originalStartMs }) {
  if (originalStartMs === null) return event.recurrence ? 'seriesMaster' : 'singleInstance';
  return event.exceptions[originalStartMs] ? 'exception' : 'occurrence';
}

/** The user's own reply is in `responseStatus` only: their entry in `attendees` says `none`. */
function formatParticipants({ organizer, attendees }, email) {
  const isOrganizer = hasAddress(organizer, email);
  const self = attendees.find((attendee) => hasAddress(attendee, email));
  const reply = (self?.status.response ?? 'none').replace('none', 'notResponded');
  return {
    isOrganizer,
    responseStatus: createStatus(isOrganizer ? 'organizer' : reply),
    attendees: attendees.map((attendee) =>
      attendee === self ? { ...attendee, status: createStatus('none') } : attendee,
    ),
  };
}

function formatDefaultFields(item, email) {
  const { event, originalStartMs, times, properties } = item;
  const isInstance = originalStartMs !== null;
  return {
    ...properties,
    ...formatParticipants(properties, email),
    type: getType(item),
    seriesMasterId: isInstance ? getItemId({ event }) : null,
    recurrence: isInstance ? null : properties.recurrence,
    uid: event.id,
    iCalUId: `${event.id}${originalStartMs ?? ''}`,
    isCancelled: false,
    isAllDay: times.allDay,
    start: event.isMalformed
      ? { dateTime: 'invalid', timeZone: 'UTC' }
      : formatTime(times.startMs, times),
    end: formatTime(times.endMs, times),
    originalEndTimeZone: properties.originalStartTimeZone,
    locations: properties.location.displayName ? [properties.location] : [],
    isOnlineMeeting: Boolean(properties.onlineMeeting),
    onlineMeetingProvider: properties.onlineMeeting ? 'teamsForBusiness' : 'unknown',
    onlineMeetingUrl: null,
  };
}

/** Formats the fields that Graph returns only when `$select` names them. */
function formatOptionalFields(item, email, { $select, $expand }) {
  const { event, originalStartMs } = item;
  const exceptions = originalStartMs === null ? listExceptions(event) : [];
  const formatOccurrenceId = (instance) =>
    `OID.${getItemId({ event })}.${formatDate(instance.originalStartMs, event.times.timeZone)}`;
  return {
    originalStart: originalStartMs === null ? undefined : formatInstant(originalStartMs),
    occurrenceId: originalStartMs === null ? null : formatOccurrenceId(item),
    cancelledOccurrences: exceptions
      .filter(({ isCancelled }) => isCancelled)
      .map(formatOccurrenceId),
    exceptionOccurrences: $expand?.startsWith('exceptionOccurrences')
      ? exceptions.filter(isActive).map((exception) => formatEvent(exception, email, { $select }))
      : undefined,
  };
}

/** Formats an `Item` in the mailbox of `email` as an event resource, applying `$select` and `$expand`. */
export function formatEvent(item, email, query = {}) {
  const identity = { '@odata.etag': getEtag(item), id: getItemId(item) };
  const defaultFields = { ...identity, ...formatDefaultFields(item, email) };
  if (!query.$select) return defaultFields;

  const fields = { ...defaultFields, ...formatOptionalFields(item, email, query) };
  const entries = query.$select.split(',').map((name) => {
    assertRequest(
      name in fields,
      'RequestBroker--ParseUri',
      `Could not find a property named '${name}'.`,
    );
    return [name, fields[name]];
  });
  return { ...identity, ...Object.fromEntries(entries) };
}
