import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@daysheaf/config';
import { assertRequest } from '../ApiError.js';
import {
  addEvent,
  compileRecurrence,
  expandEvents,
  getItem,
  isActive,
  updateItem,
} from '../calendar/items.js';
import { findIanaZone, formatDate, moveTimes, parseInstantMs } from '../calendar/times.js';
import { createStatus, hasAddress } from './formatEvent.js';
import { createDefaultProperties, parseProperties } from './parseProperties.js';
import { formatRecurrenceLines, parseRecurrence } from './recurrence.js';

function parseTime({ dateTime, timeZone }) {
  const zone = findIanaZone(timeZone);
  assertRequest(
    zone,
    'TimeZoneNotSupportedException',
    `The time zone '${timeZone}' is not supported.`,
  );
  return parseInstantMs(dateTime, zone);
}

function parseTimes({ start, end, isAllDay }, current) {
  const times = {
    allDay: isAllDay ?? current.allDay,
    startMs: start ? parseTime(start) : current.startMs,
    endMs: end ? parseTime(end) : current.endMs,
    timeZone: start ? findIanaZone(start.timeZone) : current.timeZone,
  };
  const { allDay, startMs, endMs, timeZone } = times;
  assertRequest(startMs <= endMs, 'ErrorPropertyValidationFailure', 'start or end is invalid.');
  const isMidnight = (instantMs) =>
    instantMs === parseInstantMs(formatDate(instantMs, timeZone), timeZone);
  const isValid = !allDay || (startMs < endMs && isMidnight(startMs) && isMidnight(endMs));
  assertRequest(
    isValid,
    'ErrorInvalidRequest',
    'An all-day event must last from midnight to midnight.',
  );
  return times;
}

/** Parses the changes of a single event or a series master. A series starts at its first match. */
function parseEventChanges(input, current) {
  const times = parseTimes(input, current.times);
  const originalStartTimeZone = input.start?.timeZone ?? current.properties.originalStartTimeZone;
  const { recurrence: recurrenceInput } = { ...current.properties, ...input };
  const properties = {
    ...parseProperties(input, current.properties),
    originalStartTimeZone,
    recurrence: recurrenceInput && parseRecurrence(recurrenceInput, times, originalStartTimeZone),
  };
  if (!properties.recurrence) return { times, properties, recurrence: null };

  const recurrence = formatRecurrenceLines(properties.recurrence);
  const rule = compileRecurrence({ times, recurrence }, { includeDtstart: false });
  const firstStart = rule.next(new Date(times.startMs), true);
  assertRequest(firstStart, 'ErrorRecurrenceHasNoOccurrence', 'The recurrence has no occurrence.');
  return { times: moveTimes(times, firstStart.epochMilliseconds), properties, recurrence };
}

function assertWithinNeighbours({ event, originalStartMs }, { startMs }) {
  const getDate = (instantMs) => formatDate(instantMs, event.times.timeZone);
  const isCrossed = (other) =>
    (other.originalStartMs < originalStartMs && getDate(other.times.startMs) >= getDate(startMs)) ||
    (other.originalStartMs > originalStartMs && getDate(other.times.startMs) <= getDate(startMs));
  const neighbours = expandEvents([event], {
    fromMs: Math.min(originalStartMs, startMs) - 2 * DAY_MS,
    toMs: Math.max(originalStartMs, startMs) + 2 * DAY_MS,
  });
  assertRequest(
    !neighbours.filter(isActive).some(isCrossed),
    'ErrorOccurrenceCrossingBoundary',
    'Modified occurrence is crossing or overlapping adjacent occurrence.',
  );
}

/** Creates an event, or returns the one that has the same `transactionId`. */
export function insertEvent({ account, calendar, body }) {
  const { transactionId = null } = body;
  const duplicate = calendar.events
    .filter(isActive)
    .find(({ properties }) => transactionId && properties.transactionId === transactionId);
  if (duplicate) return getItem(duplicate);

  const defaults = { ...createDefaultProperties(account), transactionId };
  const fields = parseEventChanges(body, { times: { allDay: false }, properties: defaults });
  const properties = { ...defaults, ...fields.properties };
  return addEvent(calendar, { ...fields, id: randomUUID(), properties });
}

/** Changes an item. New times or a new pattern of a series discard all of its exceptions. */
export function patchEvent({ item, body }) {
  if (item.originalStartMs !== null) {
    const times = parseTimes(body, item.times);
    assertRequest(
      !body.recurrence,
      'ErrorInvalidRequest',
      'An occurrence cannot have a recurrence.',
    );
    assertWithinNeighbours(item, times);
    return updateItem(item, { times, properties: parseProperties(body, item.properties) });
  }
  const changes = parseEventChanges(body, item);
  const [oldSchedule, schedule] = [item, changes].map(({ times, properties }) =>
    JSON.stringify([times.allDay, times.startMs, times.endMs, properties.recurrence?.pattern]),
  );
  return updateItem(item, { ...changes, ...(schedule !== oldSchedule && { exceptions: {} }) });
}

/** Records the user's reply. Outlook removes a declined meeting from the calendar. */
export function replyToEvent({ account, item }, reply) {
  const { organizer, attendees } = item.properties;
  const message = "You can't respond to this meeting because you're the meeting organizer.";
  assertRequest(!hasAddress(organizer, account.email), 'ErrorInvalidRequest', message);
  const applyReply = (attendee) =>
    hasAddress(attendee, account.email) ? { ...attendee, status: createStatus(reply) } : attendee;
  updateItem(item, {
    isCancelled: reply === 'declined',
    properties: { attendees: attendees.map(applyReply) },
  });
}
