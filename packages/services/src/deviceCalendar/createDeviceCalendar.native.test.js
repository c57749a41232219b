import { Platform } from 'react-native';
import { createTimes } from '../../../core/src/calendar/testSupport/createEvent.js';
import { system } from '../testSupport/calendarModuleMock.js';
import { createDeviceCalendar } from './createDeviceCalendar';

jest.mock('expo-calendar', () => require('../testSupport/calendarModuleMock.js'));
jest.mock('expo-calendar/legacy', () => require('../testSupport/calendarModuleMock.js'));

const isIos = Platform.OS === 'ios';
const calendarId = 'home';
const HOME = {
  id: calendarId,
  title: 'Home',
  color: '#10b981',
  allowsModifications: true,
  source: { name: 'user@example.test' },
  ownerAccount: 'user@example.test',
};
const WEEKLY = {
  recurrenceRule: {
    frequency: 'weekly',
    interval: 1,
    occurrence: 4,
    daysOfTheWeek: [{ dayOfTheWeek: 3, weekNumber: 0 }],
  },
};
const KEPT_DETAILS = {
  notes: 'Agenda',
  availability: 'free',
  timeZone: 'America/New_York',
  alarms: [{ relativeOffset: -10, method: 'email' }, { relativeOffset: 540 }],
};

const deviceCalendar = createDeviceCalendar({ getTimeZone: () => 'Europe/Berlin' });
const listEvents = async () =>
  (await deviceCalendar.listEvents('2027-02')).sort((left, right) =>
    left.start.localeCompare(right.start),
  );
const listValues = async (name) => (await listEvents()).map((event) => event[name]);
const createEvent = (fields) => deviceCalendar.createEvent({ calendarId, fields });
const getReason = (promise) =>
  promise.then(
    () => null,
    ({ reason }) => reason,
  );
const updateEvent = async (index, scope, changes, base) =>
  deviceCalendar.updateEvent({
    calendarId,
    target: (await listEvents())[index],
    scope,
    changes,
    base,
  });
const deleteEvent = async (index, scope) =>
  deviceCalendar.deleteEvent({ calendarId, target: (await listEvents())[index], scope });

function storeEvent(details) {
  const dates = { startDate: '2027-02-02T09:00:00.000Z', endDate: '2027-02-02T10:00:00.000Z' };
  system.events = [
    {
      id: 'stored',
      calendarId,
      title: 'Planning',
      allDay: false,
      cancelledStarts: [],
      ...dates,
      ...KEPT_DETAILS,
      ...details,
    },
  ];
}

function createMeeting(organiserName) {
  const attendees = ['user', 'colleague'].map((name) => ({
    name,
    status: 'accepted',
    ...(isIos
      ? { url: `mailto:${name}@example.test`, isCurrentUser: name === 'user' }
      : { email: `${name}@example.test`, role: name === organiserName ? 'organizer' : 'attendee' }),
  }));
  return { attendees, organizer: attendees.find(({ name }) => isIos && name === organiserName) };
}

beforeEach(() =>
  Object.assign(system, { permission: { status: 'granted' }, calendars: [HOME], events: [] }),
);

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission %j is %s and allows no read', async (permission, expected) => {
  system.permission = permission;
  expect(await deviceCalendar.getPermission()).toBe(expected);
  expect(await getReason(listEvents())).toBe('permissionDenied');
  expect(await deviceCalendar.requestPermission()).toBe('granted');
});

test('lists neither a hidden calendar nor its events', async () => {
  storeEvent();
  expect(await deviceCalendar.listCalendars()).toMatchObject([
    { name: 'Home', colour: '#10B981', accountName: 'user@example.test' },
  ]);
  system.calendars = [{ ...HOME, isVisible: false }];
  expect([await deviceCalendar.listCalendars(), await listEvents()]).toEqual([[], []]);
});

test('lists an event that is longer than the month, unless it is cancelled', async () => {
  storeEvent({ startDate: '2026-09-01T00:00:00.000Z', endDate: '2027-08-01T00:00:00.000Z' });
  expect(await listEvents()).toMatchObject([
    { alerts: [10], isBusy: false, timeZone: isIos ? null : 'America/New_York' },
  ]);
  storeEvent({ status: 'canceled' });
  expect(await listEvents()).toEqual([]);
});

test('an all-day event has the form of the platform, which a new location does not change', async () => {
  const times = createTimes('2027-02-10');
  await createEvent({ times });
  await updateEvent(0, 'all', { location: 'Room 2' });
  expect(system.events).toMatchObject([
    isIos
      ? { startDate: '2027-02-09T23:00:00.000Z', endDate: '2027-02-10T22:59:59.000Z' }
      : {
          startDate: '2027-02-10T00:00:00.000Z',
          endDate: '2027-02-11T00:00:00.000Z',
          timeZone: 'UTC',
        },
  ]);
  expect(await listEvents()).toMatchObject([{ ...times, location: 'Room 2' }]);
});

test('an update keeps every field and alarm that it does not change', async () => {
  storeEvent();
  const timeZone = isIos ? 'Europe/Berlin' : 'America/New_York';
  await updateEvent(0, 'all', { times: createTimes('2027-02-03T12:00', { timeZone }) });
  await updateEvent(0, 'all', { alerts: [10, 60] });
  const alarms = [...KEPT_DETAILS.alarms, { relativeOffset: -60 }];
  expect(system.events).toMatchObject([{ ...KEPT_DETAILS, title: 'Planning', alarms }]);
});

test('refuses to write over a changed field, to a deleted event or to a read-only calendar', async () => {
  storeEvent();
  expect(await getReason(updateEvent(0, 'all', { title: 'Mine' }, { title: 'Old' }))).toBe(
    'conflict',
  );
  expect(
    await getReason(deviceCalendar.deleteEvent({ calendarId, target: { eventId: 'gone' } })),
  ).toBe('notFound');
  system.calendars = [{ ...HOME, allowsModifications: false }];
  expect(await getReason(deleteEvent(0, 'all'))).toBe('readOnly');
  expect(await listValues('title')).toEqual(['Planning']);
});

test('an invitation shows its attendees and cannot be changed', async () => {
  storeEvent(createMeeting('colleague'));
  expect(await listValues('attendees')).toMatchObject([
    [
      { email: 'user@example.test', isSelf: true, isOrganiser: false, response: 'accepted' },
      { email: 'colleague@example.test', isSelf: false, isOrganiser: true },
    ],
  ]);
  expect(await getReason(updateEvent(0, 'all', { title: 'Mine' }))).toBe('readOnly');
});

test('an event whose guests Android cannot report is listed, but locked', async () => {
  storeEvent({ attendees: [{ email: 'guest@example.test' }] });
  expect(await listValues('canEdit')).toEqual([isIos]);
});

test.each([
  ['this', ['Planning', 'Review', 'Planning', 'Planning']],
  ['all', ['Review', 'Review', 'Review', 'Review']],
])('renames the second occurrence with the scope %s', async (scope, titles) => {
  storeEvent(WEEKLY);
  const starts = await listValues('recurrenceId');
  await updateEvent(1, scope, { title: 'Review' });
  expect([await listValues('title'), await listValues('start')]).toEqual([titles, starts]);
  expect(system.events.at(-1)).toMatchObject(KEPT_DETAILS);
});

test.each([
  ['this', ['02', '16', '23'], null],
  ['all', [], null],
  isIos
    ? ['following', ['02'], null]
    : ['following', ['02', '09', '16', '23'], 'unsupportedChange'],
])('deleting the second occurrence with the scope %s leaves %j', async (scope, days, reason) => {
  storeEvent(WEEKLY);
  expect((await listValues('scopes'))[1].includes(scope)).toBe(reason === null);
  expect(await getReason(deleteEvent(1, scope))).toBe(reason);
  expect((await listValues('start')).map((start) => start.slice(8, 10))).toEqual(days);
});

test('only iOS moves following occurrences, with the remaining count and no old weekday', async () => {
  storeEvent(WEEKLY);
  const changes = { times: createTimes('2027-02-10T10:00') };
  expect(await getReason(updateEvent(1, 'all', changes))).toBe('unsupportedChange');
  expect(await getReason(updateEvent(1, 'following', changes))).toBe(
    isIos ? null : 'unsupportedChange',
  );
  expect(system.events.at(-1).recurrenceRule).toEqual(
    isIos ? { frequency: 'weekly', interval: 1, occurrence: 3 } : WEEKLY.recurrenceRule,
  );
});

test('only iOS ends a repetition, by keeping a copy of the edited occurrence', async () => {
  storeEvent(WEEKLY);
  expect(await getReason(updateEvent(1, 'following', { rule: null }))).toBe(
    isIos ? null : 'unsupportedChange',
  );
  expect((await listValues('recurrenceId')).map(Boolean)).toEqual(
    isIos ? [true, false] : [true, true, true, true],
  );
});

test('Android offers no single occurrence of a series with guests or in a local calendar', async () => {
  const scopes = isIos ? ['this', 'following', 'all'] : ['all'];
  storeEvent({ ...WEEKLY, ...createMeeting('user') });
  expect((await listEvents())[0]).toMatchObject({ scopes, canEdit: true });
  storeEvent(WEEKLY);
  system.calendars = [{ ...HOME, source: { type: 'LOCAL' } }];
  expect((await listEvents())[0]).toMatchObject({ scopes });
});

test('an exception is not deleted, which would restore the occurrence that it replaces', async () => {
  storeEvent({ originalId: 'series' });
  expect(await getReason(deleteEvent(0, 'this'))).toBe('unsupportedChange');
});

test.each([
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;COUNT=4',
    '2027-02-02T10:00',
    'FREQ=WEEKLY;INTERVAL=2;COUNT=4',
    true,
  ],
  ['FREQ=DAILY;UNTIL=20270301', '2027-02-02', 'FREQ=DAILY;UNTIL=20270301', true],
  ['FREQ=WEEKLY;BYDAY=TU,SU', '2027-02-02T10:00', 'FREQ=WEEKLY;BYDAY=TU,SU', false],
  ['FREQ=YEARLY;BYMONTH=2;BYDAY=1TU', '2027-02-02T10:00', 'FREQ=YEARLY;BYDAY=1TU;BYMONTH=2', false],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=2', '2027-02-02', 'FREQ=YEARLY', false],
])('%s from %s is stored whole or refused', async (rule, start, iosRule, isStoredOnAndroid) => {
  const isStored = isIos || isStoredOnAndroid;
  expect(await getReason(createEvent({ rule, times: createTimes(start) }))).toBe(
    isStored ? null : 'unsupportedRule',
  );
  expect([...new Set(await listValues('rule'))]).toEqual(isStored ? [isIos ? iosRule : null] : []);
});
