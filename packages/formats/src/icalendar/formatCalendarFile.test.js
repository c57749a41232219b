import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listOccurrences, planEventUpdate } from '@daysheaf/core';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { createEvent, createOverride } from '../../../core/src/calendar/testSupport/createEvent.js';
import {
  createSeriesArbitrary,
  listAll,
  VIEWER_ZONE,
} from '../../../core/src/calendar/testSupport/seriesArbitrary.js';
import { formatCalendarFile } from './formatCalendarFile.js';
import { importFile } from './testSupport/calendarFiles.js';

const RUN_COUNT = Number(process.env.EXPORT_TEST_RUN_COUNT ?? 60);
const CALENDAR = { id: 'calendar', name: 'Work, home', colour: '#2F6FDE', sourceName: null };
const RULE_LISTS = [
  ['FREQ=DAILY;COUNT=40'],
  ['FREQ=WEEKLY;INTERVAL=2;UNTIL=20271115'],
  ['FREQ=DAILY;UNTIL=20270420T090000'],
  ['FREQ=DAILY;UNTIL=20270420T090000Z'],
  ['FREQ=DAILY;COUNT=30;UNTIL=20270410'],
  ['FREQ=MONTHLY;COUNT=12', 'FREQ=WEEKLY;COUNT=5'],
  [],
];

const exportEvents = (events, calendar = CALENDAR) =>
  formatCalendarFile({
    calendar,
    events: events.map((event) => ({ ...event, updatedAt: Date.parse('2027-01-11') })),
    pause: () => undefined,
  });

const describeOccurrences = (occurrences) =>
  occurrences
    .map(({ start, end, title, location, notes }) =>
      JSON.stringify([start, end, title, location, notes]),
    )
    .sort();

const describeEvents = (events) => describeOccurrences(listAll(...events));

// Expands a file of one event with ical.js, which reads zones from the file's definitions alone.
function expandWithIcalJs(text) {
  const [master, ...exceptions] = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents(
    'vevent',
  );
  const event = new ICAL.Event(master, { exceptions });
  const formatTime = (time) =>
    time.isDate ? time.toString() : time.convertToZone(ICAL.Timezone.utcTimezone).toString();
  const iterator = event.iterator();
  const starts = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const { startDate, item } = event.getOccurrenceDetails(time);
    starts.push(`${formatTime(startDate)} ${item.summary}`);
  }
  return starts.sort();
}

test('a random series has the same occurrences after export and import', async () => {
  const series = createSeriesArbitrary(RULE_LISTS, [
    'exclusion',
    'extraDate',
    'override',
    'future',
  ]);
  await fc.assert(
    fc.asyncProperty(fc.array(series, { minLength: 1, maxLength: 6 }), async (list) => {
      const events = list.map((event, index) => ({ ...event, id: `event${index}` }));
      const text = await exportEvents(events);
      expect(text).not.toMatch(/COUNT.*UNTIL|UNTIL.*COUNT/);
      const result = importFile(text);
      expect([...result.skipped, ...result.omissions]).toEqual([]);
      expect(describeEvents(result.events)).toEqual(describeEvents(events));
    }),
    { seed: 9, numRuns: RUN_COUNT },
  );
}, 600_000);

test('ical.js finds the same starts in a random series', async () => {
  const series = createSeriesArbitrary(RULE_LISTS.slice(0, 5), ['exclusion', 'override'])
    .filter(({ allDay, timeZone, customZone }) => allDay || timeZone || customZone)
    // Unlike RFC 5545, ical.js reads a time within a clock change with the later offset.
    .filter(({ overrides }) => !overrides.some(({ start }) => /T0[12]:00:00$/.test(start)));
  await fc.assert(
    fc.asyncProperty(series, async (event) => {
      const expected = listAll(event).map(({ start, title }) => `${start} ${title}`);
      expect(expandWithIcalJs(await exportEvents([event]))).toEqual(expected.sort());
    }),
    { seed: 9, numRuns: RUN_COUNT },
  );
}, 600_000);

test('text, alerts, zones and a nominal duration survive unchanged', async () => {
  const times = { start: '2027-03-29T09:00:00Z', end: '2027-03-29T10:00:00Z' };
  const events = [
    createEvent({
      id: 'single',
      title: `Café ☕; ${'long, '.repeat(40)}\\`,
      location: 'Room 1: "East"',
      notes: 'One\nEND:VEVENT\nTwo',
      alerts: [0, 40_320],
      // The second pass of a repeated hour.
      start: '2027-10-31T01:30:00Z',
      end: '2027-10-31T02:30:00Z',
      timeZone: null,
    }),
    createEvent({ id: 'zoned', ...times, timeZone: 'Asia/Tokyo' }),
    createEvent({ id: 'floating', timeZone: null }),
    createEvent({
      id: 'series',
      title: '',
      location: 'Hall',
      alerts: [10],
      start: '2027-03-20T10:00:00',
      end: '2027-03-21T12:00:00',
      recurrence: { rules: ['FREQ=WEEKLY;COUNT=3'], hasNominalDuration: true },
      overrides: [createOverride({ id: '20270403T100000', location: '', alerts: [], ...times })],
    }),
  ];
  const result = importFile(await exportEvents(events));
  expect(result.events).toEqual(events);
  expect(result.calendars).toMatchObject([{ id: CALENDAR.id, name: CALENDAR.name }]);
});

test('different definitions of one zone name stay apart', async () => {
  const events = [60, 330].map((minutes) => {
    const offsets = { offsetFromMinutes: minutes, offsetToMinutes: minutes };
    const observances = [{ start: '1601-01-01T00:00:00', rule: null, ...offsets }];
    const customZone = { name: '(UTC+01:00) Office, "East"', observances };
    return createEvent({
      id: `z${minutes}`,
      rule: 'FREQ=DAILY;COUNT=2',
      timeZone: null,
      customZone,
    });
  });
  expect(describeEvents(importFile(await exportEvents(events)).events)).toEqual(
    describeEvents(events),
  );
});

test('importing an export into its own account adds and deletes nothing', async () => {
  const imported = createEvent({ id: 'head', externalId: 'planning', rule: 'FREQ=DAILY;COUNT=6' });
  const { event, remainder } = planEventUpdate(imported, {
    recurrenceId: '20270205T100000',
    scope: 'following',
    changes: { title: 'Review' },
    timeZone: VIEWER_ZONE,
  });
  const events = [{ ...event, id: 'tail' }, remainder, createEvent({ id: 'own', title: 'Lunch' })];
  const calendars = [{ ...CALENDAR, id: 'other', sourceName: CALENDAR.name }, CALENDAR];

  const text = await exportEvents(events);
  // Another app keeps the UIDs and drops the calendar's own properties.
  for (const file of [text, text.replace(/^X-.*\r\n/gm, '')]) {
    const result = importFile(file, { calendars, events }, 'renamed.ics');
    expect(result).toMatchObject({ newCalendarCount: 0, newEventCount: 0, deletions: [] });
    expect(result.events).toMatchObject(
      events.map(({ id, calendarId, externalId }) => ({ id, calendarId, externalId })),
    );
    expect(describeEvents(result.events)).toEqual(describeEvents(events));
  }
});

test('two exported calendars of one name stay two', async () => {
  const first = importFile(await exportEvents([createEvent({ id: 'a' })]));
  const text = await exportEvents([createEvent({ id: 'b' })], { ...CALENDAR, id: 'second' });
  expect(importFile(text, first).events).toMatchObject([
    { calendarId: 'calendar' },
    { calendarId: 'second' },
  ]);
});

const { CORPUS_DIRECTORY } = process.env;

(CORPUS_DIRECTORY ? test : test.skip)(
  'each corpus calendar has the same occurrences after export and import',
  async () => {
    const readCorpusFile = (name) => readFileSync(path.join(CORPUS_DIRECTORY, 'ical', name));
    const cases = JSON.parse(readCorpusFile('expected.json'));
    expect(cases.length).toBeGreaterThan(0);
    for (const { file, rangeStart, rangeEnd, timeZone } of cases) {
      const account = importFile(readCorpusFile(file));
      const text = await exportEvents(account.events, account.calendars[0]);
      const range = { fromMs: Date.parse(rangeStart), toMs: Date.parse(rangeEnd), timeZone };
      const describeAccount = ({ events }) => [
        file,
        ...describeOccurrences(listOccurrences(events, range).occurrences),
      ];
      expect(describeAccount(account).length).toBeGreaterThan(1);
      expect(describeAccount(importFile(text))).toEqual(describeAccount(account));
      expect(importFile(text, account)).toMatchObject({ newCalendarCount: 0, newEventCount: 0 });
      expect(ICAL.parse(text)[0]).toBe('vcalendar');
    }
  },
  120_000,
);
