import { applyGuests } from '../http/attendeeLists.js';
import { convertTextToHtml } from '../http/htmlText.js';
import { isAlert, isHtml, listReminders, readAttendee, readTimes } from './convertGoogleEvent.js';
import { createRecurrenceLines, readRule } from './recurrenceLines.js';

const MAX_REMINDER_COUNT = 5;
const ATTENDEE_FORMAT = { readAttendee, createAttendee: (email) => ({ email }) };
const SERVER_PROPERTY_NAMES = [
  ...['id', 'iCalUID', 'etag', 'sequence', 'created', 'updated'],
  ...['creator', 'organizer', 'htmlLink', 'hangoutLink'],
];

// PATCH merges objects, so the unused form of the time is cleared.
function formatTimes({ allDay, start, end, timeZone }) {
  const formatTime = (time) =>
    allDay
      ? { date: time, dateTime: null, timeZone: null }
      : { date: null, dateTime: time, timeZone: timeZone ?? 'UTC' };
  return { start: formatTime(start), end: formatTime(end) };
}

function formatReminders(alerts, oldReminders) {
  const overrides = [
    ...alerts.map((minutes) => ({ method: 'popup', minutes })),
    ...oldReminders.filter((reminder) => !isAlert(reminder)),
  ];
  return { useDefault: false, overrides: overrides.slice(0, MAX_REMINDER_COUNT) };
}

function formatSchedule({ resource = {}, changes, mapRecurrenceId }, calendar) {
  const oldTimes = resource.start && readTimes(resource, calendar);
  const oldLines = resource.recurrence ?? [];
  const { times = oldTimes, rule = readRule(oldLines) } = changes;
  if (!changes.times && changes.rule === undefined) return {};
  // A series needs an explicit zone, which a single event can lack.
  const needsZone = rule && !times.allDay && !resource.start?.timeZone;
  return {
    ...((changes.times || needsZone) && formatTimes(times)),
    ...((rule || oldLines.length > 0) && {
      recurrence: createRecurrenceLines(oldLines, { rule, oldTimes, times, mapRecurrenceId }),
    }),
  };
}

/**
 * Creates the body of `events.patch`. Unchanged properties are undefined, which JSON omits.
 * @param {import('../http/createRestAdapter.js').Write} write
 * @param {object} calendar The calendar list entry.
 */
export function createGooglePatch(write, calendar) {
  const { resource = {}, changes } = write;
  const { title, location, notes, alerts, guests } = changes;
  return {
    summary: title,
    location,
    description: notes && isHtml(notes) ? convertTextToHtml(notes) : notes,
    reminders: alerts && formatReminders(alerts, listReminders(resource, calendar)),
    attendees: guests && applyGuests(resource.attendees ?? [], guests, ATTENDEE_FORMAT),
    ...formatSchedule(write, calendar),
  };
}

/**
 * Creates the body of `events.insert`: the changes over every writable property of the resource.
 * @param {import('../http/createRestAdapter.js').Write} write
 * @param {object} calendar The calendar list entry.
 */
export function createGoogleCopy(write, calendar) {
  const { conferenceData, ...properties } = write.resource ?? {};
  const entries = [
    ...Object.entries(properties).filter(([name]) => !SERVER_PROPERTY_NAMES.includes(name)),
    // `createRequest` would replace the conference with a new one.
    ['conferenceData', conferenceData && { ...conferenceData, createRequest: undefined }],
    ...Object.entries(createGooglePatch(write, calendar)),
  ];
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
