import mergePatch from 'json-merge-patch';
import { IANAZone } from 'luxon';
import { ApiError, assertRequest } from '../ApiError.js';
import { addEvent, isValidRecurrence, updateItem } from '../calendar/items.js';
import { hasOffset, parseInstantMs } from '../calendar/times.js';
import { CALENDAR_TIME_ZONE, formatTime, getUid } from './formatEvent.js';
import { createId } from './seedFormat.js';

const GUEST_FIELDS = ['attendees', 'colorId', 'extendedProperties', 'reminders', 'transparency'];
const SHARED_FIELDS = ['summary', 'description', 'location', 'conferenceData'];
const MAX_REMINDER_COUNT = 5;
const MAX_REMINDER_MINUTES = 40_320;

function parseTime({ date, dateTime, timeZone } = {}, name) {
  assertRequest(date || dateTime, 'required', `Missing ${name} time.`);
  const hasZone = timeZone ? IANAZone.isValidZone(timeZone) : date || hasOffset(dateTime);
  assertRequest(hasZone, 'invalid', `Invalid time zone definition for ${name} time.`);
  const instantMs = date ? parseInstantMs(`${date}T00:00Z`) : parseInstantMs(dateTime, timeZone);
  assertRequest(
    !(date && dateTime) && !Number.isNaN(instantMs),
    'invalid',
    `Invalid ${name} time.`,
  );
  return instantMs;
}

function parseSchedule({ start, end, recurrence }) {
  const [startMs, endMs] = [parseTime(start, 'start'), parseTime(end, 'end')];
  const allDay = Boolean(start.date);
  assertRequest(
    allDay === Boolean(end.date),
    'invalid',
    'Start and end must both be dates or times.',
  );
  assertRequest(startMs <= endMs, 'timeRangeEmpty', 'The specified time range is empty.');
  const timeZone = allDay ? 'UTC' : start.timeZone;
  const times = { allDay, startMs, endMs, timeZone: timeZone ?? CALENDAR_TIME_ZONE };
  if (!recurrence?.length) return { times, recurrence: null };

  assertRequest(timeZone, 'required', 'Missing time zone definition for start time.');
  assertRequest(isValidRecurrence({ times, recurrence }), 'invalid', 'Invalid recurrence rule.');
  return { times, recurrence };
}

function assertValidReminders({ useDefault, overrides = [] }) {
  assertRequest(
    !useDefault || overrides.length === 0,
    'cannotUseDefaultRemindersAndSpecifyOverride',
    'Cannot specify both default reminders and overrides at the same time.',
  );
  const isInRange = ({ minutes }) => minutes >= 0 && minutes <= MAX_REMINDER_MINUTES;
  const isValid = overrides.length <= MAX_REMINDER_COUNT && overrides.every(isInRange);
  assertRequest(isValid, 'invalid', 'The reminders exceed the allowed count or minutes.');
}

/** Merges the writable fields of `body` into `current`, and returns those fields only. */
function parseProperties({ body, query }, current) {
  const names = [...GUEST_FIELDS, ...SHARED_FIELDS].filter(
    (name) => name in body && (name !== 'conferenceData' || query.conferenceDataVersion === '1'),
  );
  const properties = Object.fromEntries(
    names.map((name) => [name, mergePatch.apply(structuredClone(current[name]), body[name])]),
  );
  assertValidReminders(properties.reminders ?? {});
  for (const attendee of properties.attendees ?? []) {
    assertRequest(attendee.email?.includes('@'), 'invalid', 'Invalid attendee email.');
    attendee.responseStatus ??= 'needsAction';
  }
  return properties;
}

/** Handles events.insert and returns the new `Item`. */
export function insertEvent(request) {
  const { body, calendar } = request;
  const { id = createId() } = body;
  assertRequest(/^[a-v\d]{5,1024}$/.test(id), 'invalid', 'Invalid resource id value.');
  if (calendar.events.some((event) => event.id === id || getUid(event) === body.iCalUID)) {
    throw new ApiError(409, 'duplicate', 'The requested identifier already exists.');
  }
  const defaults = { organizer: { email: calendar.id }, reminders: { useDefault: true } };
  const properties = { ...defaults, ...parseProperties(request, {}) };
  return addEvent(calendar, { id, properties, ...parseSchedule(body) });
}

function parseScheduleChanges({ event, times, originalStartMs }, body) {
  const current = {
    start: formatTime(times.startMs, times),
    end: formatTime(times.endMs, times),
    recurrence: originalStartMs === null ? event.recurrence : null,
  };
  const schedule = parseSchedule(mergePatch.apply(current, body));
  if (originalStartMs === null) return schedule;
  assertRequest(!schedule.recurrence, 'invalid', 'An instance cannot have a recurrence.');
  return { times: schedule.times };
}

/** Handles events.patch and returns the changed `Item`. */
export function patchEvent(request) {
  const { body, calendar, item } = request;
  const isOrganiser = item.properties.organizer.email === calendar.id;
  const changesSchedule = ['start', 'end', 'recurrence'].some((name) => name in body);
  if (!isOrganiser && (changesSchedule || SHARED_FIELDS.some((name) => name in body))) {
    const message = 'Shared properties can only be changed by the organizer of the event.';
    throw new ApiError(403, 'forbiddenForNonOrganizer', message);
  }

  const properties = parseProperties(request, item.properties);
  if (properties.attendees && (body.attendeesOmitted || !isOrganiser)) {
    const reply = properties.attendees.find(({ email }) => email === calendar.id);
    properties.attendees = item.properties.attendees?.map((attendee) =>
      attendee.email === calendar.id ? { ...attendee, ...reply } : attendee,
    );
  }
  return updateItem(item, {
    properties,
    ...(changesSchedule && parseScheduleChanges(item, body)),
    ...(body.status && { isCancelled: body.status === 'cancelled' }),
  });
}
