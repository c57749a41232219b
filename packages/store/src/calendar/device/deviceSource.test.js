import { getDateRange } from '@daysheaf/core';
import { createFakeDeviceCalendar } from '../../../../../dev/fakes/createFakeDeviceCalendar.js';
import { MemoryProvider } from '../../../../../dev/fakes/memoryServices.js';
import { createTimes } from '../../../../core/src/calendar/testSupport/createEvent.js';
import {
  createEvent,
  deleteEvent,
  disableDeviceCalendar,
  enableDeviceCalendar,
  loadCalendarRange,
  refreshCalendars,
  selectCalendars,
  selectDeviceCalendarState,
  selectEventDetailsReader,
  selectOccurrenceReader,
  selectSourceProblems,
  setCalendarSettings,
  updateEvent,
} from '../../../index.js';
import { addEvents, setPlanStatus } from '../../testSupport/connectedCalendars.js';
import {
  advanceTime,
  createServer,
  signInDevice,
  useFakeTime,
} from '../../testSupport/testDevices.js';
import { isSameCalendar, removeDuplicateOccurrences } from './duplicates.js';

const WEEK = getDateRange('2027-02-01', { days: 7 }, 'Europe/Berlin');

useFakeTime();

const listOccurrences = (device, range = WEEK) =>
  device.select(selectOccurrenceReader)(range).occurrences;
const listTitles = (device, range) => listOccurrences(device, range).map(({ title }) => title);
const listProblems = (device, range = WEEK) =>
  device.select(selectSourceProblems, range).map(({ kind }) => kind);

async function openPhone({ calendarPermission = 'undetermined', ...options } = {}) {
  const states = { calendarPermission };
  const deviceCalendar = createFakeDeviceCalendar({
    fakeStates: { read: async () => states },
    clock: { now: Date.now, getTimeZone: () => 'Europe/Berlin' },
  });
  const phone = await signInDevice({ deviceCalendar, ...options });
  await phone.run(enableDeviceCalendar());
  async function returnToForeground() {
    phone.services.appLifecycle.emit('active');
    await advanceTime();
  }
  return { ...phone, states, deviceCalendar, returnToForeground };
}

test('events show only while the user has opted in', async () => {
  const phone = await openPhone();
  expect(listTitles(phone)).toEqual(['Track session', 'Boiler service']);
  await phone.run(disableDeviceCalendar());
  await phone.returnToForeground();
  expect(phone.select(selectDeviceCalendarState)).toEqual({
    permission: 'granted',
    isEnabled: false,
  });
  expect([...listTitles(phone), ...phone.select(selectCalendars)]).toEqual([]);
});

test('a permission that changes in the settings applies at the next foreground', async () => {
  const phone = await openPhone({ calendarPermission: 'blocked' });
  expect(listProblems(phone)).toEqual(['devicePermission']);
  phone.states.calendarPermission = 'granted';
  await phone.returnToForeground();
  expect([listTitles(phone).length, listProblems(phone)]).toEqual([2, []]);
  phone.states.calendarPermission = 'denied';
  await phone.returnToForeground();
  expect([listTitles(phone).length, listProblems(phone)]).toEqual([0, ['devicePermission']]);
});

test('a failed read is reported and keeps the last events', async () => {
  const phone = await openPhone();
  jest.spyOn(phone.deviceCalendar, 'listEvents').mockRejectedValueOnce(new Error('Busy'));
  await phone.returnToForeground();
  expect([listTitles(phone).length, listProblems(phone)]).toEqual([2, ['failed']]);
  await phone.run(refreshCalendars());
  expect(listProblems(phone)).toEqual([]);
});

test('settings survive a restart, and no event is stored or synced', async () => {
  const { backend, account } = createServer();
  const phone = await openPhone({ backend });
  const { revision } = account.head;
  await phone.run(setCalendarSettings({ calendarId: 'device-club', visible: false }));
  await phone.run(setCalendarSettings({ calendarId: 'device-club', colour: '#EF4444' }));
  const fields = { title: 'Delivery', times: createTimes('2027-02-03') };
  await phone.run(createEvent({ calendarId: 'device-home', fields }));

  const scope = phone.services.storage.openScope(`user-${account.user.uid}`);
  expect((await scope.getMany(await scope.getKeys(''))).join()).not.toMatch(/Boiler|Delivery/);
  expect(account.head.revision).toBe(revision);
  phone.persistentOptions.deviceCalendar = phone.deviceCalendar;
  expect(listTitles(await phone.restart())).toEqual(['Boiler service', 'Delivery']);
});

test('an event across two months shows once when its range has loaded, until it is deleted', async () => {
  const phone = await openPhone();
  const range = getDateRange('2027-05-31', { days: 7 }, 'Europe/Berlin');
  const fields = { title: 'Trip', times: createTimes('2027-05-31T09:00', { hours: 48 }) };
  const reference = await phone.run(createEvent({ calendarId: 'device-home', fields }));
  expect(phone.select(selectEventDetailsReader)(reference)).toMatchObject({
    fields,
    canEdit: true,
  });
  expect(listProblems(phone, range)).toEqual(['loading']);
  await phone.run(loadCalendarRange(range));
  expect(listTitles(phone, range)).toEqual(['Trip']);
  await phone.run(deleteEvent({ reference, scope: 'all' }));
  expect(listTitles(phone, range)).toEqual([]);
});

test('a change from another app survives a move and its Undo, and is never overwritten', async () => {
  const phone = await openPhone();
  const [, reference] = listOccurrences(phone);
  const base = phone.select(selectEventDetailsReader)(reference).fields;
  const update = (changes) =>
    phone.run(updateEvent({ reference, scope: 'all', changes, base, isUndoable: true }));
  await phone.deviceCalendar.updateEvent({ target: reference, changes: { title: 'Theirs' } });

  await expect(update({ title: 'Mine' })).rejects.toMatchObject({
    reason: 'conflict',
    details: { current: { title: 'Theirs' } },
  });
  expect(listTitles(phone)).toContain('Theirs');
  const { undoThunk } = await update({ times: createTimes('2027-02-04') });
  expect(listOccurrences(phone)[1].start).toBe('2027-02-04');
  await phone.run(undoThunk);
  expect(listOccurrences(phone)[1]).toMatchObject({
    title: 'Theirs',
    start: '2027-02-02T08:00:00Z',
  });
});

test('a calendar that a connected account also has is listed once', async () => {
  const { backend, account } = createServer();
  const fields = {
    provider: 'caldav',
    kind: 'calendar',
    label: 'Server',
    address: 'on this device',
    status: 'ok',
  };
  const calendar = {
    externalId: '/home/',
    name: 'Home',
    colour: '#3B82F6',
    writable: true,
    isPrimary: true,
  };
  const phone = await openPhone({ backend });
  account.writeRecords([
    { collection: 'accounts', id: 'server', fields },
    { collection: 'providerCalendars', id: 'home', fields: { ...calendar, accountId: 'server' } },
  ]);
  await phone.returnToForeground();
  expect(phone.select(selectCalendars).map(({ id }) => id)).toEqual(['home', 'device-club']);
  expect(listTitles(phone)).toEqual(['Track session']);
});

test.each([
  ['the same events', 'Boiler service', ['provider']],
  ['other events', 'Dentist', ['provider', 'device']],
])(
  'a calendar named like a connected one with %s loses no event',
  async (_, title, expectedSources) => {
    const { backend, account } = createServer();
    setPlanStatus(account, 'active');
    const phone = await openPhone({ backend });
    const { start, end } = listOccurrences(phone).find((event) => event.title === 'Boiler service');
    const provider = new MemoryProvider(account, {
      provider: 'icloud',
      calendars: [{ name: 'Home' }],
    });
    const times = { allDay: false, start, end, timeZone: 'Europe/Berlin' };
    addEvents(provider, [{ title, times }]);
    await phone.returnToForeground();

    const calendars = phone.select(selectCalendars).filter(({ name }) => name === 'Home');
    expect(calendars.map(({ source }) => source)).toEqual(expectedSources);
    expect(listTitles(phone).sort()).toEqual([
      ...new Set(['Boiler service', title, 'Track session']),
    ]);
  },
);

test.each([
  [{ accountName: 'User@example.test', name: 'Events', ownerAddress: 'external-id' }, true],
  [{ accountName: 'other@example.test', name: 'Calendar' }, false],
])('the address of %j identifies a connected calendar: %s', (deviceCalendar, expected) => {
  const providerCalendar = { name: 'Calendar', externalId: 'external-id' };
  expect(isSameCalendar(deviceCalendar, providerCalendar, { address: 'user@example.test' })).toBe(
    expected,
  );
});

test('only an event with the same title, start and end is a duplicate', () => {
  const event = { title: 'Review', start: '2027-02-02', end: '2027-02-03' };
  const others = [
    { ...event, title: 'Lunch' },
    { ...event, end: '2027-02-04' },
  ];
  expect(removeDuplicateOccurrences([{ ...event }, ...others], [event])).toEqual(others);
});
