import { HOUR_MS } from '@daysheaf/config';
import {
  assertFieldsUnchanged,
  createStoredFields,
  eventCollection,
  findOccurrence,
  formatUtcTime,
  getDateRange,
  getInstantMs,
  getLocalDate,
  listOccurrences,
  planEventDeletion,
  planEventUpdate,
  readOccurrenceFields,
  ServiceError,
  shiftDate,
} from '@daysheaf/core';

const TIME_SCOPES = ['this', 'following'];
const CALENDARS = [
  { id: 'home', name: 'Home', colour: '#10B981', writable: true, isPrimary: true },
  { id: 'club', name: 'Running club', colour: '#F59E0B', writable: false, isPrimary: false },
].map((calendar) => ({ ...calendar, accountName: 'On this device', ownerAddress: null }));

function createSampleRequests(clock) {
  const timeZone = clock.getTimeZone();
  function createRequest(calendarId, title, days, time, rule) {
    const date = shiftDate(getLocalDate(clock.now(), timeZone), { days });
    const startMs = getInstantMs(date, time, timeZone);
    const [start, end] = [startMs, startMs + HOUR_MS].map(formatUtcTime);
    return { calendarId, fields: { title, times: { allDay: false, start, end, timeZone }, rule } };
  }
  return [
    createRequest('home', 'Boiler service', 1, '09:00'),
    createRequest('club', 'Track session', 0, '19:00', 'FREQ=WEEKLY;COUNT=4'),
  ];
}

/**
 * Creates a `DeviceCalendar` in memory, with the scopes that iOS offers. A permission request is
 * granted while `calendarPermission` is undetermined, and otherwise leaves that state.
 * @param {{fakeStates: {read: Function}, clock: object}} options
 * @returns {object}
 */
export function createFakeDeviceCalendar({ fakeStates, clock }) {
  const records = new Map();
  let recordCount = 0;
  let hasRequested = false;

  function addRecord(content) {
    const id = `event-${++recordCount}`;
    records.set(id, { ...eventCollection.defaults, ...content, id });
    return id;
  }
  const addEvent = ({ calendarId, fields }) =>
    addRecord({ ...createStoredFields(fields), calendarId });
  createSampleRequests(clock).forEach(addEvent);

  async function getPermission() {
    const { calendarPermission } = await fakeStates.read();
    return hasRequested && calendarPermission === 'undetermined' ? 'granted' : calendarPermission;
  }

  const requirePermission = (operation) => async (request) => {
    if ((await getPermission()) !== 'granted') {
      throw new ServiceError('permissionDenied', 'calendarPermission is not granted.');
    }
    if (CALENDARS.some(({ id, writable }) => id === request?.calendarId && !writable)) {
      throw new ServiceError('readOnly', `calendarId "${request.calendarId}" is not writable.`);
    }
    return operation(request);
  };

  const listMonth = (month) =>
    listOccurrences([...records.values()], getDateRange(`${month}-01`, { months: 1 }, 'UTC'))
      .occurrences;

  function convertOccurrence(occurrence) {
    const { calendarId, eventId, recurrenceId, start } = occurrence;
    const { times, guests, ...fields } = readOccurrenceFields(
      records.get(eventId),
      occurrence,
      'UTC',
    );
    return {
      ...{ calendarId, eventId, recurrenceId: recurrenceId && start, instanceId: null, uid: null },
      ...fields,
      ...times,
      ...{ attendees: [], meetingUrl: null, isBusy: true, canEdit: true, canDelete: true },
      scopes: recurrenceId ? [...TIME_SCOPES, 'all'] : [],
      timeScopes: recurrenceId ? TIME_SCOPES : [],
    };
  }

  function openTarget({ target: { eventId, recurrenceId }, scope, changes, base }) {
    const record = records.get(eventId);
    const isTarget = (item) => item.eventId === eventId && item.start === recurrenceId;
    const occurrence = recurrenceId
      ? listMonth(recurrenceId.slice(0, 7)).find(isTarget)
      : record && findOccurrence(record, null, 'UTC');
    if (!occurrence) throw new ServiceError('notFound', `eventId "${eventId}" has no such target.`);
    assertFieldsUnchanged(readOccurrenceFields(record, occurrence, 'UTC'), { base, changes });
    return [record, { recurrenceId: occurrence.recurrenceId, scope, changes, timeZone: 'UTC' }];
  }

  return {
    getPermission,
    requestPermission() {
      hasRequested = true;
      return getPermission();
    },
    listCalendars: requirePermission(() => CALENDARS),
    listEvents: requirePermission((month) => listMonth(month).map(convertOccurrence)),
    createEvent: requirePermission(addEvent),
    updateEvent: requirePermission((request) => {
      const { event, remainder } = planEventUpdate(...openTarget(request));
      records.set(event.id, remainder ?? event);
      return remainder ? addRecord(event) : event.id;
    }),
    deleteEvent: requirePermission((request) => {
      const remainder = planEventDeletion(...openTarget(request));
      if (remainder) records.set(remainder.id, remainder);
      else records.delete(request.target.eventId);
    }),
  };
}
