import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { formatUtcTime } from '@daysheaf/core';
import { createFakeDeviceCalendar } from '../../../../../dev/fakes/createFakeDeviceCalendar.js';
import { MemoryProvider } from '../../../../../dev/fakes/memoryServices.js';
import {
  createEvent as createStoredEvent,
  createOverride,
} from '../../../../core/src/calendar/testSupport/createEvent.js';
import {
  answerNotification,
  changeNotificationSettings,
  createEvent,
  deleteEvent,
  enableDeviceCalendar,
  loadCalendarRange,
  selectDueNotifications,
  selectOccurrenceReader,
  setCalendarSettings,
} from '../../../index.js';
import { selectAlertListing } from '../../calendar/alerts/alertSelectors.js';
import { selectRequestedMonths } from '../../calendar/requestedMonths.js';
import {
  addEvents,
  createFields,
  getMonthRange,
  listOccurrences,
  setPlanStatus,
  updateOccurrence,
} from '../../testSupport/connectedCalendars.js';
import {
  createPhoneNotifier,
  listPlannedRequests,
  terminatePhone,
} from '../../testSupport/notifyingDevices.js';
import {
  advanceTime,
  createServer,
  signInDevice,
  startDevice,
  useFakeTime,
} from '../../testSupport/testDevices.js';
import { eventSource } from './eventSource.js';

useFakeTime();

const createAlertFields = (title, time, alerts, rule) => ({
  ...createFields(title, time, rule),
  alerts,
});

/** `own` has stored events, and `connected` those of a provider with two calendars. */
async function createAlertDevice({ own = [], connected, ...options }) {
  const { backend, account } = createServer();
  setPlanStatus(account, 'active');
  account.writeRecords([
    { collection: 'calendars', id: 'calendar', fields: { name: 'Home' } },
    ...own
      .map(createStoredEvent)
      .map(({ id, ...fields }) => ({ collection: 'events', id, fields })),
  ]);
  const provider =
    connected && new MemoryProvider(account, { calendars: [{ name: 'Work' }, { name: 'Team' }] });
  if (provider) addEvents(provider, connected);
  const device = await signInDevice({ backend, notifier: createPhoneNotifier(), ...options });
  return { device, provider };
}

/** Resolves to `MM-DDTHH:mm title` in UTC for each planned alert. */
const listAlerts = async (device) =>
  (await listPlannedRequests(device, 'event')).map(
    ({ trigger, title }) => `${formatUtcTime(trigger.fireAt).slice(5, 16)} ${title}`,
  );

test('each alert of an own event is planned with its date, place and link', async () => {
  const { device } = await createAlertDevice({ own: [{ alerts: [0, 15], location: 'Room 4' }] });
  expect(await listAlerts(device)).toEqual(['02-02T08:45 Planning', '02-02T09:00 Planning']);
  expect((await listPlannedRequests(device, 'event'))[0]).toMatchObject({
    body: expect.stringMatching(/^Tue,? 2 Feb, 10:00 – 11:00 · Room 4$/),
    category: 'event',
    link: { toolId: 'calendar', noun: 'event', id: 'event', params: {} },
  });
  expect(await listPlannedRequests(device, 'refill')).toEqual([]);
});

test('a series follows its exclusions, moves and overridden alerts', async () => {
  const moveTo = (id, day, fields) =>
    createOverride({ id, start: `${day}T14:00:00`, end: `${day}T15:00:00`, ...fields });
  const series = {
    rule: 'FREQ=DAILY;COUNT=5',
    alerts: [10],
    excludedDates: [{ id: '20270203T100000' }],
    overrides: [
      moveTo('20270204T100000', '2027-02-10', { title: 'Moved' }),
      moveTo('20270205T100000', '2027-02-05', { alerts: [] }),
      moveTo('20270206T100000', '2027-02-06', { alerts: [60] }),
    ],
  };
  const { device } = await createAlertDevice({ own: [series] });
  expect(await listAlerts(device)).toEqual([
    '02-02T08:50 Planning',
    '02-06T12:00 Planning',
    '02-10T12:50 Moved',
  ]);
  expect((await listPlannedRequests(device, 'event'))[2].link.params).toEqual({
    occurrence: '20270204T100000',
  });
});

test('an all-day alert counts from local midnight, and the longest lead time is covered', async () => {
  const allDay = { allDay: true, timeZone: null };
  const { device } = await createAlertDevice({
    own: [
      { ...allDay, id: 'a', title: '', start: '2027-02-03', end: '2027-02-04', alerts: [900] },
      { ...allDay, id: 'b', start: '2027-03-26', end: '2027-03-29', alerts: [0, 40_320] },
    ],
  });
  expect(await listAlerts(device)).toEqual(['02-02T08:00 Untitled event', '02-25T23:00 Planning']);
  expect((await listPlannedRequests(device, 'event')).map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Wed,? 3 Feb, all day$/),
    expect.stringMatching(/^Fri,? 26 Mar – Sun,? 28 Mar$/),
  ]);
});

test('four weeks are planned, and the app asks by day to be opened before they end', async () => {
  const { device } = await createAlertDevice({ own: [{ rule: 'FREQ=WEEKLY', alerts: [10] }] });
  expect(await listAlerts(device)).toHaveLength(4);
  const [refill] = await listPlannedRequests(device, 'refill');
  expect(formatUtcTime(refill.trigger.fireAt)).toBe('2027-02-28T11:00:00Z');

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS);
  expect((await listAlerts(device)).at(-1)).toBe('03-02T08:50 Planning');
});

test('hidden calendars, declined invitations and the setting silence alerts', async () => {
  const attendees = [{ email: 'me@example.test', response: 'declined', isSelf: true }];
  const { device, provider } = await createAlertDevice({
    own: [{ alerts: [10] }],
    connected: [
      createAlertFields('Review', '02-03T10', [5]),
      { ...createAlertFields('Declined', '02-04T10', [5]), attendees },
    ],
  });
  expect(await listAlerts(device)).toEqual(['02-02T08:50 Planning', '02-03T09:55 Review']);
  await device.run(setCalendarSettings({ calendarId: 'calendar', visible: false }));
  expect(await listAlerts(device)).toEqual(['02-03T09:55 Review']);
  await device.run(setCalendarSettings({ calendarId: provider.calendarIds[0], visible: false }));
  expect(await listAlerts(device)).toEqual([]);
  expect(await listPlannedRequests(device, 'refill')).toEqual([]);

  await device.run(setCalendarSettings({ calendarId: 'calendar', visible: true }));
  await device.run(changeNotificationSettings({ events: false }));
  expect(await listAlerts(device)).toEqual([]);
});

test('copies in two calendars share their alerts, and a link names the occurrence', async () => {
  const { device, provider } = await createAlertDevice({
    connected: [createAlertFields('Review', '02-03T10', [5], 'FREQ=DAILY;COUNT=1')],
  });
  const [calendarId, otherCalendarId] = provider.calendarIds;
  addEvents(provider, [
    { ...createAlertFields('Review', '02-03T10', [5, 30]), calendarId: otherCalendarId },
  ]);
  expect(await listAlerts(device)).toEqual(['02-03T09:30 Review', '02-03T09:55 Review']);
  const { eventId, recurrenceId, start } = listOccurrences(device)[0];
  expect((await listPlannedRequests(device, 'event'))[0].link).toEqual({
    toolId: 'calendar',
    noun: 'external-event',
    id: 'provider',
    params: { calendar: calendarId, event: eventId, start, occurrence: recurrenceId },
  });
});

test('commands that wait offline create, change and cancel alerts', async () => {
  const { device, provider } = await createAlertDevice({
    connected: [createAlertFields('Review', '02-16T10', [], 'FREQ=WEEKLY;COUNT=3')],
  });
  await device.setOnline(false);
  await updateOccurrence(device, 0, { alerts: [10_080] }, { scope: 'all' });
  await device.run(deleteEvent({ reference: listOccurrences(device)[1], scope: 'this' }));
  const fields = createAlertFields('New', '02-05T10', [15]);
  await device.run(createEvent({ calendarId: provider.calendarIds[0], fields }));
  const expectedAlerts = ['02-05T09:45 New', '02-09T10:00 Review', '02-23T10:00 Review'];
  expect(await listAlerts(device)).toEqual(expectedAlerts);

  await device.setOnline(true);
  expect(await listAlerts(device)).toEqual(expectedAlerts);
  expect(provider.events.find('New')).toBeDefined();
});

test('an alert that the phone’s calendar also has is left to the phone', async () => {
  const deviceCalendar = createFakeDeviceCalendar({
    fakeStates: { read: async () => ({ calendarPermission: 'granted' }) },
    clock: { now: Date.now, getTimeZone: () => 'Europe/Berlin' },
  });
  for (const title of ['Review', 'Only on the phone']) {
    const fields = createAlertFields(title, '03-01T09', [5]);
    await deviceCalendar.createEvent({ calendarId: 'home', fields });
  }
  const { device } = await createAlertDevice({
    connected: [createAlertFields('Review', '03-01T09', [5, 30])],
    deviceCalendar,
  });
  expect(await listAlerts(device)).toHaveLength(2);
  await device.run(enableDeviceCalendar());
  expect(await listAlerts(device)).toEqual(['03-01T08:30 Review']);
});

test('minutes, paging and an offline restart leave the plan and the screen’s months alone', async () => {
  const { device } = await createAlertDevice({
    own: [{ rule: 'FREQ=WEEKLY', alerts: [10] }],
    connected: [createAlertFields('Far', '03-20T10', [40_320])],
  });
  const { notifier } = device.services;
  expect(await listAlerts(device)).toContain('02-20T10:00 Far');
  expect(device.select(selectRequestedMonths)).toEqual([]);
  const selectors = [selectAlertListing, selectOccurrenceReader];
  const results = selectors.map((selector) => device.select(selector));
  notifier.calls.length = 0;

  await advanceTime(2 * MINUTE_MS);
  selectors.forEach((selector, index) => expect(device.select(selector)).toBe(results[index]));
  for (const month of ['2027-06', '2027-09', '2027-12', '2028-01']) {
    await device.run(loadCalendarRange(getMonthRange(month)));
  }
  await device.setOnline(false);
  terminatePhone(device);
  const restarted = await startDevice({ ...device.persistentOptions, notifier });
  expect(await listAlerts(restarted)).toContain('02-20T10:00 Far');
  expect(notifier.calls).toEqual([]);

  const listSchedules = jest.spyOn(eventSource, 'list');
  await advanceTime(5_000);
  expect(listSchedules).not.toHaveBeenCalled();
});

test('in a browser, an alert is a card that can be snoozed until its event ends', async () => {
  const times = { start: '2027-02-01T11:10:00', end: '2027-02-01T11:40:00' };
  const { backend, account } = createServer();
  const { id, ...fields } = createStoredEvent({ ...times, alerts: [5] });
  account.writeRecords([{ collection: 'events', id, fields }]);
  const tab = await signInDevice({ backend });
  const listCards = () => tab.select(selectDueNotifications);

  await advanceTime(5 * MINUTE_MS + 1_000);
  expect(listCards()).toMatchObject([{ title: 'Planning', isMissed: false }]);
  await tab.run(answerNotification({ action: 'snooze', request: listCards()[0] }));
  expect(listCards()).toEqual([]);
  await advanceTime(34 * MINUTE_MS);
  expect(listCards()).toMatchObject([{ title: 'Planning' }]);
  await advanceTime(MINUTE_MS);
  expect(listCards()).toEqual([]);
});

test('the background task plans an event that only the provider knew', async () => {
  const { device, provider } = await createAlertDevice({ connected: [] });
  const runBackgroundTask = terminatePhone(device);
  await advanceTime(15 * MINUTE_MS);
  const { guests, ...event } = createAlertFields('Late invitation', '02-01T15', [10]);
  provider.events.add({ ...event, calendarId: provider.calendarIds[0] });

  await runBackgroundTask();
  expect(await listAlerts(device)).toEqual(['02-01T14:50 Late invitation']);
});
