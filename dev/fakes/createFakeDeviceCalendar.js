import { ServiceError } from '@daysheaf/core';
import { DateTime } from 'luxon';

const MAX_RANGE = { years: 4 };
const CALENDARS = [
  { id: 'home', name: 'Home', colour: '#10B981', writable: true },
  { id: 'club', name: 'Running club', colour: '#F59E0B', writable: false },
];

function createInitialEvents(clock) {
  const today = DateTime.fromMillis(clock.now(), { zone: clock.getTimeZone() }).startOf('day');
  const createEvent = (id, calendarId, title, days, hour) => {
    const start = today.plus({ days }).set({ hour });
    const end = start.plus({ hours: 1 });
    return { id, calendarId, title, startMs: start.toMillis(), endMs: end.toMillis() };
  };
  return [
    createEvent('boiler', 'home', 'Boiler service', 1, 9),
    ...[0, 7, 14, 21].map((days) => createEvent('track', 'club', 'Track session', days, 19)),
  ];
}

/**
 * Creates an in-memory device calendar with the limits of expo-calendar: every call needs the
 * permission, an empty `calendarIds` is refused, a range is cut to 4 years without error, the
 * occurrences of a series share one id, and a read-only calendar refuses changes.
 * An event is `{id, calendarId, title, startMs, endMs}`.
 * @param {{fakeStates: {read: Function}, clock: object}} options
 * @returns {object}
 */
export function createFakeDeviceCalendar({ fakeStates, clock }) {
  let events = createInitialEvents(clock);
  let createdEventCount = 0;

  const permissionState = async () => (await fakeStates.read()).calendarPermission;

  async function assertPermission() {
    const state = await permissionState();
    if (state !== 'granted') {
      throw new ServiceError('permissionDenied', `calendarPermission is ${state}.`);
    }
  }

  function assertWritable(calendarId) {
    if (!CALENDARS.find(({ id }) => id === calendarId)?.writable) {
      throw new ServiceError('readOnlyCalendar', `calendarId "${calendarId}" is not writable.`);
    }
  }

  function removeEvent(eventId) {
    const event = events.find(({ id }) => id === eventId);
    if (!event) throw new ServiceError('notFound', `No event has the id "${eventId}".`);
    assertWritable(event.calendarId);
    events = events.filter(({ id }) => id !== eventId);
  }

  return {
    permissionState,
    async listCalendars() {
      await assertPermission();
      return CALENDARS;
    },
    async listEvents({ calendarIds, fromMs, toMs }) {
      await assertPermission();
      if (calendarIds.length === 0)
        throw new ServiceError('invalidArgument', 'calendarIds is empty.');
      const limitMs = Math.min(toMs, DateTime.fromMillis(fromMs).plus(MAX_RANGE).toMillis());
      return events.filter(
        ({ calendarId, startMs, endMs }) =>
          calendarIds.includes(calendarId) && startMs < limitMs && endMs > fromMs,
      );
    },
    async saveEvent(event) {
      await assertPermission();
      assertWritable(event.calendarId);
      if (event.id) removeEvent(event.id);
      const id = event.id ?? `created-${++createdEventCount}`;
      events.push({ ...event, id });
      return id;
    },
    async deleteEvent(eventId) {
      await assertPermission();
      removeEvent(eventId);
    },
  };
}
