import { DateTime } from 'luxon';
import { eventCollection } from '../calendarCollections.js';

/** Creates an event on Tuesday 2 February 2027, 10:00 to 11:00 in Berlin, with changed fields. */
export function createEvent({ rule, ...fields } = {}) {
  return {
    ...eventCollection.defaults,
    id: 'event',
    calendarId: 'calendar',
    title: 'Planning',
    start: '2027-02-02T10:00:00',
    end: '2027-02-02T11:00:00',
    timeZone: 'Europe/Berlin',
    recurrence: rule ? { rules: [rule], hasNominalDuration: false } : null,
    ...fields,
  };
}

/** Creates an override that inherits all text. */
export function createOverride(fields) {
  return {
    includesFuture: false,
    title: null,
    location: null,
    notes: null,
    allDay: false,
    ...fields,
  };
}

/** Creates the `EventTimes` of one day from a date, or of `hours` from a local time. */
export function createTimes(localStart, { hours = 1, timeZone = 'Europe/Berlin' } = {}) {
  const start = DateTime.fromISO(localStart, { zone: timeZone });
  if (!localStart.includes('T')) {
    return {
      allDay: true,
      start: localStart,
      end: start.plus({ days: 1 }).toISODate(),
      timeZone: null,
    };
  }
  const formatTime = (time) => time.toUTC().toISO({ suppressMilliseconds: true });
  return {
    allDay: false,
    start: formatTime(start),
    end: formatTime(start.plus({ hours })),
    timeZone,
  };
}
