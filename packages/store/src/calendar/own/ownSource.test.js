import { getDateRange, getLocalDate, getLocalTime } from '@daysheaf/core';
import { createTimes } from '../../../../core/src/calendar/testSupport/createEvent.js';
import {
  createEvent,
  deleteEvent,
  deleteRecords,
  selectCalendars,
  selectEventDetailsReader,
  selectOccurrenceReader,
  selectRecords,
  setCalendarSettings,
  updateEvent,
} from '../../../index.js';
import { createServer, signInDevice, useFakeTime } from '../../testSupport/testDevices.js';
import { saveCalendarText } from '../saveCalendarText.js';

const BERLIN = 'Europe/Berlin';
const WEEKLY = {
  title: 'Planning',
  times: createTimes('2027-02-02T10:00'),
  rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=3',
  alerts: [10],
};
const SERIES_WITH_EXCEPTIONS = [
  'DTSTART;TZID=Europe/Berlin:20270202T100000\nDURATION:PT1H\nRRULE:FREQ=WEEKLY;COUNT=4\nEXDATE;TZID=Europe/Berlin:20270209T100000',
  'RECURRENCE-ID;TZID=Europe/Berlin:20270216T100000\nDTSTART;TZID=Europe/Berlin:20270217T140000\nDURATION:PT1H',
];

useFakeTime();

const wrap = (name, text) => `BEGIN:${name}\n${text}\nEND:${name}\n`;
const createEasternZone = (name) =>
  wrap(
    'VTIMEZONE',
    `TZID:${name}\n` +
      wrap(
        'STANDARD',
        'DTSTART:16010101T020000\nTZOFFSETFROM:-0400\nTZOFFSETTO:-0500\nRRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
      ) +
      wrap(
        'DAYLIGHT',
        'DTSTART:16010101T020000\nTZOFFSETFROM:-0500\nTZOFFSETTO:-0400\nRRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
      ),
  );

async function openCalendar(options) {
  const device = await signInDevice(options);
  const list = (range = getDateRange('2027-01-01', { months: 12 }, BERLIN)) =>
    device.select(selectOccurrenceReader)(range).occurrences;
  return {
    ...device,
    list,
    listFields: (name) =>
      list().map((item) => device.select(selectEventDetailsReader)(item).fields[name]),
    listStarts: (zone = BERLIN) =>
      list().map(({ allDay, start, startMs }) =>
        (allDay ? start : `${getLocalDate(startMs, zone)} ${getLocalTime(startMs, zone)}`).slice(5),
      ),
    add: (fields) => device.run(createEvent({ calendarId: null, fields })),
    update: (index, scope, changes, calendarId) =>
      device.run(
        updateEvent({ reference: list()[index], scope, changes, calendarId, isUndoable: true }),
      ),
    remove: (index, scope) =>
      device.run(deleteEvent({ reference: list()[index], scope, isUndoable: true })),
  };
}

async function importEvents(eventTexts, zoneText = '') {
  const calendar = await openCalendar();
  const events = eventTexts.map((text) =>
    wrap('VEVENT', `UID:planning\nSUMMARY:Planning\n${text}`),
  );
  const text = wrap('VCALENDAR', `VERSION:2.0\n${zoneText}${events.join('')}`);
  await calendar.run(saveCalendarText({ text, calendarName: 'work' }));
  return calendar;
}

test('a new location leaves an all-day event on its one date in every zone', async () => {
  const calendar = await importEvents(['DTSTART;VALUE=DATE:20270310\nDTEND;VALUE=DATE:20270311']);
  await calendar.update(0, 'all', { location: 'Room 2' });
  for (const zone of ['America/Los_Angeles', BERLIN]) {
    const countEvents = (date) => calendar.list(getDateRange(date, { days: 1 }, zone)).length;
    expect(['2027-03-09', '2027-03-10', '2027-03-11'].map(countEvents)).toEqual([0, 1, 0]);
  }
  expect(calendar.select(selectRecords, 'events')).toMatchObject([
    { start: '2027-03-10', end: '2027-03-11', location: 'Room 2' },
  ]);
});

test('a series keeps the wall clock of its own zone until that is changed', async () => {
  const calendar = await openCalendar();
  const times = createTimes('2027-03-08T09:00', { timeZone: 'America/New_York' });
  await calendar.add({ title: 'Call', times, rule: 'FREQ=WEEKLY;BYDAY=MO;COUNT=4' });
  expect(calendar.listStarts()).toEqual([
    '03-08 15:00',
    '03-15 14:00',
    '03-22 14:00',
    '03-29 15:00',
  ]);
  await calendar.update(1, 'all', { times: createTimes('2027-03-15T14:00') });
  expect(calendar.listStarts()).toEqual([
    '03-08 14:00',
    '03-15 14:00',
    '03-22 14:00',
    '03-29 14:00',
  ]);
});

test('deleting one occurrence keeps the excluded and moved ones as they were', async () => {
  const calendar = await importEvents(SERIES_WITH_EXCEPTIONS);
  expect(calendar.listStarts()).toEqual(['02-02 10:00', '02-17 14:00', '02-23 10:00']);
  await calendar.remove(2, 'this');
  expect(calendar.listStarts()).toEqual(['02-02 10:00', '02-17 14:00']);
  const phone = await openCalendar({ backend: calendar.services.backend });
  expect(phone.listStarts()).toEqual(['02-02 10:00', '02-17 14:00']);
});

test('an event in a Windows zone has daylight time, also after an edit', async () => {
  const calendar = await importEvents(
    ['DTSTART;TZID=Eastern Standard Time:20270706T140000'],
    createEasternZone('Eastern Standard Time'),
  );
  await calendar.update(0, 'all', { title: 'Review' });
  expect(calendar.list()).toMatchObject([{ title: 'Review', start: '2027-07-06T18:00:00Z' }]);
  expect(calendar.listStarts('America/Chicago')).toEqual(['07-06 13:00']);
  expect(calendar.listStarts()).toEqual(['07-06 20:00']);
});

test.each([
  [';TZID=Office', ['03-08 16:00', '03-15 15:00'], { customZone: { name: 'Office' } }],
  ['', ['03-08 16:00', '03-15 16:00'], { customZone: null, start: '2027-03-08T16:00:00' }],
])(
  'a moved series with DTSTART%s does not take the zone of the viewer',
  async (parameter, starts, fields) => {
    const text = `DTSTART${parameter}:20270308T090000\nRRULE:FREQ=WEEKLY;COUNT=2`;
    const calendar = await importEvents([text], createEasternZone('Office'));
    await calendar.update(0, 'all', { times: createTimes('2027-03-08T16:00') });
    expect(calendar.listStarts()).toEqual(starts);
    expect(calendar.select(selectRecords, 'events')).toMatchObject([{ timeZone: null, ...fields }]);
  },
);

test.each([
  [
    2,
    'all',
    { times: createTimes('2027-02-25T08:00') },
    ['02-04 08:00', '02-17 14:00', '02-25 08:00'],
  ],
  [2, 'all', { times: createTimes('2027-02-24') }, ['02-03', '02-17 14:00', '02-24']],
  [
    1,
    'following',
    { times: createTimes('2027-02-17T15:00') },
    ['02-02 10:00', '02-17 15:00', '02-23 11:00'],
  ],
  [0, 'this', { times: createTimes('2027-02-01') }, ['02-01', '02-17 14:00', '02-23 10:00']],
  [0, 'all', { rule: 'FREQ=WEEKLY;BYDAY=FR;COUNT=2' }, ['02-05 10:00', '02-12 10:00']],
  [
    2,
    'following',
    { rule: 'FREQ=DAILY;COUNT=2' },
    ['02-02 10:00', '02-17 14:00', '02-23 10:00', '02-24 10:00'],
  ],
  [1, 'following', { rule: null }, ['02-02 10:00', '02-17 14:00']],
])('occurrence %i changed for %s with %j can be undone', async (index, scope, changes, starts) => {
  const calendar = await importEvents(SERIES_WITH_EXCEPTIONS);
  const original = calendar.list();
  const { undoThunk, reference } = await calendar.update(index, scope, changes);
  expect(calendar.listStarts()).toEqual(starts);
  expect(reference).toEqual(calendar.list()[index]);
  await calendar.run(undoThunk);
  expect(calendar.list()).toEqual(original);
});

test.each([
  [1, 'following', 1],
  [0, 'following', 0],
  [1, 'all', 0],
])('deleting occurrence %i with %s leaves %i until it is undone', async (index, scope, count) => {
  const calendar = await importEvents(SERIES_WITH_EXCEPTIONS);
  const original = calendar.list();
  const { undoThunk } = await calendar.remove(index, scope);
  expect(calendar.list()).toHaveLength(count);
  expect(calendar.select(selectRecords, 'events')).toHaveLength(count);
  const request = { reference: original[2], scope: 'this', changes: { title: 'Late' } };
  await expect(calendar.run(updateEvent(request))).rejects.toMatchObject({ reason: 'notFound' });
  await calendar.run(undoThunk);
  expect(calendar.list()).toEqual(original);
});

test('one occurrence has its own alerts and zone, which survive a change of the series', async () => {
  const calendar = await openCalendar();
  await calendar.add(WEEKLY);
  await calendar.update(1, 'this', {
    alerts: [],
    times: createTimes('2027-02-09T18:00', { timeZone: 'Asia/Tokyo' }),
  });
  expect(calendar.listFields('alerts')).toEqual([[10], [], [10]]);
  await calendar.update(0, 'all', { alerts: [30] });
  expect(calendar.listFields('alerts')).toEqual([[30], [], [30]]);
  expect(calendar.listFields('times').map(({ timeZone }) => timeZone)).toEqual([
    BERLIN,
    'Asia/Tokyo',
    BERLIN,
  ]);
});

test('a series becomes its edited occurrence, and that a series again', async () => {
  const calendar = await importEvents(SERIES_WITH_EXCEPTIONS);
  await calendar.update(1, 'all', { rule: null });
  expect(calendar.listStarts()).toEqual(['02-17 14:00']);
  await calendar.update(0, 'this', { rule: 'FREQ=MONTHLY;INTERVAL=2;COUNT=2' });
  expect(calendar.listStarts()).toEqual(['02-17 14:00', '04-17 14:00']);
});

test('an edit and its Undo keep what another device changed meanwhile', async () => {
  const { backend } = createServer();
  const [laptop, phone] = [await openCalendar({ backend }), await openCalendar({ backend })];
  await laptop.add(WEEKLY);
  await phone.setOnline(false);
  await laptop.update(0, 'all', { title: 'Review' });
  await laptop.remove(2, 'this');
  await phone.update(0, 'all', { location: 'Room 2' });
  const { undoThunk } = await phone.remove(0, 'this');
  await phone.setOnline(true);
  expect(laptop.list()).toMatchObject([{ title: 'Review', location: 'Room 2' }]);
  await phone.run(undoThunk);
  expect(laptop.listStarts()).toEqual(['02-02 10:00', '02-09 10:00']);
});

test('events whose calendar is gone can be opened, moved to another calendar and hidden', async () => {
  const calendar = await importEvents(SERIES_WITH_EXCEPTIONS);
  const [{ calendarId }] = calendar.list();
  const [{ name }] = calendar.select(selectCalendars);
  await calendar.run(deleteRecords([{ collection: 'calendars', id: calendarId }]));
  expect(calendar.select(selectCalendars)).toMatchObject([{ name: 'Other events' }]);
  expect(calendar.listFields('title')).toEqual(['Planning', 'Planning', 'Planning']);
  await calendar.update(1, 'this', {}, null);
  await calendar.run(setCalendarSettings({ calendarId, visible: false }));
  expect(calendar.listStarts()).toEqual(['02-17 14:00']);
  expect(calendar.select(selectCalendars)).toContainEqual(
    expect.objectContaining({ name, visible: false }),
  );
});
