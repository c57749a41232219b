import { CALENDAR_SYNC, MINUTE_MS } from '@daysheaf/config';
import { getDateRange } from '@daysheaf/core';
import {
  loadCalendarRange,
  refreshCalendars,
  selectCalendarsById,
  selectOccurrenceReader,
  selectTodayOccurrences,
  setCalendarSettings,
} from '../../../index.js';
import {
  addEvents,
  createConnectedDevice,
  createFields,
  getDetails,
  getMonthRange,
  listAgenda,
  listOccurrences,
  listProblemKinds,
  listProblems,
  recordChanges,
  throwReason,
} from '../../testSupport/connectedCalendars.js';
import {
  advanceTime,
  restoreDevice,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../../testSupport/testDevices.js';

useFakeTime();

const EVENTS = [
  createFields('Lunch', '02-01T11'),
  createFields('Audit', '06-15T09'),
  createFields('Picnic', '07-15T09'),
];
const RETRO = createFields('Retro', '02-20T09');
const JUNE = getMonthRange('2027-06');

const createAllDayEvent = (title, start, end) => ({
  title,
  times: { allDay: true, start, end, timeZone: null },
});
const openScope = (device) => device.services.storage.openScope('user-uid-1');
const spyOnReads = (device) => jest.spyOn(device.services.recordBackend, 'readCacheDocument');

test('offline, Today is there at the first paint and other months load when asked for', async () => {
  const { device } = await createConnectedDevice(EVENTS);
  await device.setOnline(false);
  const restarted = await restoreDevice(device.persistentOptions);
  expect(restarted.select(selectTodayOccurrences).occurrences).toMatchObject([{ title: 'Lunch' }]);
  expect(listAgenda(restarted, JUNE)).toEqual([]);
  expect(listProblemKinds(restarted, JUNE)).toEqual(['loading']);

  await restarted.run(loadCalendarRange(JUNE));
  expect(listAgenda(restarted, JUNE)).toEqual(['06-15T09 Audit']);
  expect(listAgenda(restarted, getMonthRange('2027-07'))).toEqual(['07-15T09 Picnic']);
  expect(listProblems(restarted, JUNE)).toEqual([]);
});

test('Today follows the clock into another month', async () => {
  const { device } = await createConnectedDevice(EVENTS);
  await device.setOnline(false);
  jest.setSystemTime(Date.parse('2027-06-15T06:00:00Z'));
  await advanceTime(MINUTE_MS);
  expect(device.select(selectTodayOccurrences).occurrences).toMatchObject([{ title: 'Audit' }]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'all-day events at the edge of a month show once on their dates in %s',
  async (timeZone) => {
    const { device } = await createConnectedDevice([
      createAllDayEvent('Fair', '2027-04-29', '2027-05-03'),
      createAllDayEvent('Deadline', '2027-04-30', '2027-05-01'),
      createAllDayEvent('Launch', '2027-05-01', '2027-05-02'),
    ]);
    const range = getDateRange('2027-05-01', { days: 1 }, timeZone);
    await device.run(loadCalendarRange(range));
    expect(listAgenda(device, range)).toEqual(['04-29 Fair', '05-01 Launch']);
  },
);

test('only a changed chunk is fetched, and unchanged occurrences keep their identity', async () => {
  const { device, provider } = await createConnectedDevice(EVENTS);
  const spy = spyOnReads(device);
  const readRange = device.select(selectOccurrenceReader);
  const [lunch] = listOccurrences(device);
  await device.run(refreshCalendars());
  expect(spy).not.toHaveBeenCalled();
  expect(device.select(selectOccurrenceReader)).toBe(readRange);

  addEvents(provider, [RETRO]);
  await advanceTime();
  expect(spy.mock.calls.map(([{ path }]) => path.split('/')[2])).toEqual([
    'eventIndexes',
    'eventChunks',
  ]);
  expect(listAgenda(device)).toEqual(['02-01T11 Lunch', '02-20T09 Retro']);
  expect(listOccurrences(device)[0]).toBe(lunch);
  expect(await openScope(device).getKeys('eventChunks/')).toHaveLength(EVENTS.length);
});

test('the months in use show first, and a failed download is named and resumed', async () => {
  const { device, provider, account } = await createConnectedDevice();
  await device.run(loadCalendarRange(JUNE));
  const spy = spyOnReads(device).mockImplementation(async ({ path }) => {
    const document = account.cacheDocuments.get(path);
    return document.month === '2026-11' ? throwReason('unavailable')() : document;
  });
  const problemKinds = recordChanges(device, listProblemKinds);
  addEvents(provider, [createAllDayEvent('Fair', '2026-11-10', '2026-11-11'), ...EVENTS]);
  await advanceTime();
  expect(listAgenda(device, JUNE)).toEqual(['06-15T09 Audit']);
  expect(problemKinds).toEqual([['loading'], ['failed']]);

  spy.mockRestore();
  const retrySpy = spyOnReads(device);
  await advanceTime(1_000);
  expect(retrySpy).toHaveBeenCalledTimes(2);
  expect(listProblems(device)).toEqual([]);
});

test('an index whose chunk a later sync has deleted is read again', async () => {
  const { device, provider, account } = await createConnectedDevice();
  spyOnReads(device).mockImplementationOnce(async ({ path }) => {
    const index = account.cacheDocuments.get(path);
    addEvents(provider, [RETRO]);
    return index;
  });
  const problemKinds = recordChanges(device, listProblemKinds);
  addEvents(provider, EVENTS);
  await advanceTime(1_000);
  expect(listAgenda(device)).toEqual(['02-01T11 Lunch', '02-20T09 Retro']);
  expect(problemKinds).toEqual([['loading'], []]);
});

test.each([
  ['eventChunks/', '[{"title'],
  ['eventChunks/', null],
  ['eventIndexes', '{"account'],
])('when %s holds %s, the source is named until it is fetched again', async (prefix, value) => {
  const { device } = await createConnectedDevice(EVENTS);
  await device.setOnline(false);
  const keys = await openScope(device).getKeys(prefix);
  await openScope(device).update([], () => Object.fromEntries(keys.map((key) => [key, value])));

  const restarted = await device.restart();
  expect(listProblems(restarted)).toMatchObject([{ kind: 'notLoaded', label: 'Office' }]);
  await restarted.setOnline(true);
  await restarted.run(loadCalendarRange(JUNE));
  expect([...listAgenda(restarted), ...listAgenda(restarted, JUNE)]).toEqual([
    '02-01T11 Lunch',
    '06-15T09 Audit',
  ]);
  expect(listProblems(restarted)).toEqual([]);
});

test('months outside the window are requested three at a time, and only once', async () => {
  const { device, provider } = await createConnectedDevice([
    createAllDayEvent('Jubilee', '2030-05-10', '2030-05-11'),
  ]);
  const spy = jest.spyOn(provider, 'sync');
  const range = getDateRange('2030-01-10', { months: 4, days: 5 }, 'Europe/Berlin');
  const problemKinds = recordChanges(device, () => listProblemKinds(device, range));
  await device.run(loadCalendarRange(range));
  await device.run(loadCalendarRange(range));
  expect(spy.mock.calls).toEqual([[['2030-01', '2030-02', '2030-03']], [['2030-04', '2030-05']]]);
  expect(listAgenda(device, range)).toEqual(['05-10 Jubilee']);
  expect(problemKinds).toEqual([['loading'], []]);
});

test('a month that was asked for offline is fetched on reconnection', async () => {
  const { device } = await createConnectedDevice();
  const range = getMonthRange('2030-05');
  await device.setOnline(false);
  await device.run(loadCalendarRange(range));
  expect(listProblemKinds(device, range)).toEqual(['notLoaded']);
  await device.setOnline(true);
  expect(listProblems(device, range)).toEqual([]);
});

test('a source is stale after a long time without a sync', async () => {
  const { device, provider } = await createConnectedDevice(EVENTS);
  await device.setOnline(false);
  await advanceTime(CALENDAR_SYNC.staleAfterMs);
  expect(listProblems(device)).toEqual([]);
  await advanceTime(MINUTE_MS);
  const problems = listProblems(device);
  expect(problems).toMatchObject([{ kind: 'stale', accountId: provider.id, lastSyncAt: START_MS }]);
  await advanceTime(MINUTE_MS);
  expect(listProblems(device)).toBe(problems);
});

test('a source is stale when its record arrived but its events did not', async () => {
  const { device, provider } = await createConnectedDevice();
  await advanceTime(MINUTE_MS);
  spyOnReads(device).mockImplementation(throwReason('offline'));
  addEvents(provider, EVENTS);
  await advanceTime();
  await device.setOnline(false);
  expect(listProblems(await device.restart())).toMatchObject([
    { kind: 'stale', lastSyncAt: START_MS },
  ]);
});

test('failures of accounts and calendars are named while they have a visible calendar', async () => {
  const { device, provider } = await createConnectedDevice();
  const [workId, teamId] = provider.calendarIds;
  provider.updateCalendar(workId, { skippedEventCount: 2 });
  provider.updateCalendar(teamId, { failureReason: 'rateLimited' });
  await advanceTime();
  expect(listProblems(device)).toMatchObject([
    { kind: 'skippedEvents', label: 'Work', skippedEventCount: 2 },
    { kind: 'failed', label: 'Team', failureReason: 'rateLimited' },
  ]);

  await device.run(setCalendarSettings({ calendarId: teamId, visible: false }));
  expect(listProblemKinds(device)).toEqual(['skippedEvents']);
  provider.updateAccount({ status: 'needsReauth' });
  await advanceTime();
  expect(listProblemKinds(device)).toEqual(['needsReauth']);
  await device.run(setCalendarSettings({ calendarId: workId, visible: false }));
  expect(listProblems(device)).toEqual([]);
});

test('settings reach another device, and an event of a hidden calendar still opens', async () => {
  const { device, backend, calendarId } = await createConnectedDevice(EVENTS);
  const [lunch] = listOccurrences(device);
  await device.run(setCalendarSettings({ calendarId, colour: '#EC4899' }));
  await device.run(setCalendarSettings({ calendarId, visible: false }));

  const phone = await signInDevice({ backend });
  expect(phone.select(selectCalendarsById)[calendarId]).toMatchObject({
    colour: '#EC4899',
    groupLabel: 'Office',
  });
  expect(listAgenda(phone)).toEqual([]);
  expect(getDetails(phone, lunch)).toMatchObject({ fields: EVENTS[0], canEdit: true, scopes: [] });
});
