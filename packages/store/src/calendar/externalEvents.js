import {
  describeRule,
  findMeetingUrl,
  getEventFields,
  getOwnResponse,
  getZoneConverter,
} from '@daysheaf/core';

const UNKNOWN_RULE_TEXT = 'Repeats';

/** The parts of a series that a change can apply to. */
export const SERIES_SCOPES = Object.freeze(['this', 'following', 'all']);

/**
 * Creates the occurrence that shows an instance from a provider, the device or the holidays.
 * @param {object} event An `ExternalEvent`.
 * @param {string} calendarId
 * @param {string} timeZone The viewer's.
 * @returns {object} A new object at each call.
 */
export function createExternalOccurrence(event, calendarId, timeZone) {
  const { eventId, recurrenceId, allDay, start, end } = event;
  const { toEpochMs } = getZoneConverter({ timeZone });
  const getInstantMs = (time) => (allDay ? toEpochMs(Date.parse(time)) : Date.parse(time));
  const occurrence = {
    key: `${calendarId}:${eventId}:${recurrenceId ?? ''}`,
    eventId,
    calendarId,
    recurrenceId,
    title: event.title,
    location: event.location || null,
    notes: event.notes || null,
    allDay,
    start,
    end,
    startMs: getInstantMs(start),
    endMs: getInstantMs(end),
  };
  const response = getOwnResponse(event);
  if (response) occurrence.response = response;
  if (event.attendees.length > 0) occurrence.hasGuests = true;
  if (!event.canEdit) occurrence.isLocked = true;
  if (event.isPending) occurrence.isPending = true;
  return occurrence;
}

// A source can withhold the rule, and this device may not know the series' zone.
function describeSeries({ rule, times }) {
  try {
    return describeRule(rule, times) ?? UNKNOWN_RULE_TEXT;
  } catch {
    return UNKNOWN_RULE_TEXT;
  }
}

/**
 * @param {object} event An `ExternalEvent`.
 * @param {object} calendar Its `CalendarInfo`.
 * @param {string} timeZone The viewer's.
 * @returns {object} The `EventDetails`.
 */
export function createExternalDetails(event, calendar, timeZone) {
  const response = getOwnResponse(event);
  const fields = getEventFields(event);
  const canEdit = calendar.writable && event.canEdit;
  return {
    occurrence: createExternalOccurrence(event, calendar.id, timeZone),
    calendar,
    fields,
    recurrenceText: event.recurrenceId ? describeSeries(fields) : null,
    attendees: event.attendees,
    response,
    meetingUrl: findMeetingUrl(event),
    canEdit,
    canDelete: canEdit,
    canReply: calendar.source === 'provider' && calendar.writable && response !== null,
    scopes: event.recurrenceId ? SERIES_SCOPES : [],
  };
}
