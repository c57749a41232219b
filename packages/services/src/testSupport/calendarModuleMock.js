// Stands in for both entry points of expo-calendar 57, with the behaviour of its Swift and Kotlin
// sources. A series repeats weekly, four times.
import { DAY_MS } from '@daysheaf/config';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const IOS_RESET_VALUES = {
  title: '',
  location: '',
  notes: '',
  allDay: false,
  alarms: [],
  availability: 'notSupported',
};
const ANDROID_RESET_VALUES = {
  alarms: [],
  timeZone: 'Europe/Berlin',
  endTimeZone: 'Europe/Berlin',
};

/** What the operating system holds. An event also has `attendees` and `cancelledStarts`. */
export const system = { permission: {}, calendars: [], events: [] };
export const EntityTypes = { EVENT: 'event' };

let createdEventCount = 0;

function assertNative(condition, code) {
  if (!condition) throw Object.assign(new Error(code), { code });
}

function findEvent(id) {
  const event = system.events.find((item) => item.id === id);
  assertNative(event, isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
  return event;
}

function addEvent(details) {
  const id = `created-${++createdEventCount}`;
  system.events.push({ cancelledStarts: [], ...details, id });
  return id;
}

function listInstances(event) {
  const addWeeks = (date, count) => new Date(Date.parse(date) + count * 7 * DAY_MS).toISOString();
  return (event.recurrenceRule ? [0, 1, 2, 3] : [0])
    .map((count) => ({
      ...event,
      startDate: addWeeks(event.startDate, count),
      endDate: addWeeks(event.endDate, count),
    }))
    .filter(({ startDate }) => !event.cancelledStarts.includes(startDate));
}

const serialiseEvent = (event) => (isIos ? { ...event, timeZone: 'GMT-5' } : event);

function cancelInstances(event, { instanceStartDate = event.startDate, futureEvents }) {
  const instances = listInstances(event).filter(({ startDate }) =>
    futureEvents ? startDate >= instanceStartDate : startDate === instanceStartDate,
  );
  event.cancelledStarts = [
    ...event.cancelledStarts,
    ...instances.map(({ startDate }) => startDate),
  ];
  return instances;
}

function completeDetails(details) {
  const { startDate, endDate, timeZone, allDay, recurrenceRule: rule } = details;
  const dates = [startDate, endDate, rule?.endDate].filter(Boolean);
  assertNative(
    dates.every((date) => /\.\d{3}Z$/.test(date)),
    'ERR_DATE_PARSE',
  );
  assertNative(timeZone !== 'GMT-5', 'ERR_INVALID_TIME_ZONE');
  assertNative(isIos || !allDay || !rule || rule.endDate || rule.occurrence, 'ERR_DURATION');
  return { ...(isIos ? IOS_RESET_VALUES : ANDROID_RESET_VALUES), ...details };
}

export const getCalendarPermissionsAsync = async () => system.permission;
export const requestCalendarPermissionsAsync = async () =>
  (system.permission = { status: 'granted' });

export async function getCalendarsAsync(entityType) {
  assertNative(system.permission.status === 'granted' && (entityType || !isIos), 'ERR_PERMISSIONS');
  return system.calendars;
}

export async function listEvents(calendarIds, from, to) {
  return system.events
    .filter(({ calendarId }) => calendarIds.length === 0 || calendarIds.includes(calendarId))
    .flatMap(listInstances)
    .filter(({ startDate, endDate }) => new Date(startDate) <= to && new Date(endDate) >= from)
    .map(serialiseEvent);
}

export async function getEventsAsync(calendarIds, from, to) {
  assertNative(calendarIds.length > 0, 'ERR_EMPTY_IDS');
  return (await listEvents(calendarIds, from, to)).filter(
    ({ startDate, endDate }) => isIos || (new Date(startDate) >= from && new Date(endDate) <= to),
  );
}

export async function getEventAsync(id) {
  const event = serialiseEvent(findEvent(id));
  return !isIos && event.recurrenceRule ? { ...event, endDate: '' } : { ...event };
}

export async function getAttendeesForEventAsync(id) {
  const { attendees = [] } = findEvent(id);
  assertNative(isIos || attendees.every(({ name }) => name), 'ERR_COLUMN_MISSING');
  return attendees;
}

export const createEventAsync = async (calendarId, details) =>
  addEvent({ ...completeDetails(details), calendarId });

export async function updateEventAsync(id, details, options = {}) {
  const event = findEvent(id);
  const values = completeDetails(details);
  if (!isIos || !event.recurrenceRule || (options.futureEvents && !options.instanceStartDate)) {
    assertNative(isIos || !event.recurrenceRule || !values.endDate, 'ERR_DTEND_AND_DURATION');
    return Object.assign(event, values).id;
  }
  const [instance] = cancelInstances(event, options);
  const recurrenceRule = options.futureEvents ? event.recurrenceRule : null;
  return addEvent({ ...instance, recurrenceRule, ...values });
}

export async function deleteEventAsync(id, options = {}) {
  const event = findEvent(id);
  if (isIos) cancelInstances(event, options);
  else if (options.instanceStartDate) cancelInstances(event, { ...options, futureEvents: false });
  else system.events = system.events.filter((item) => item !== event);
}
