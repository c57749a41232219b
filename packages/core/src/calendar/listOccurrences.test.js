import { DAY_MS, HOUR_MS, LIMITS } from '@daysheaf/config';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { getDateRange, shiftDate } from '../time/localDates.js';
import { createExclusionChanges } from './createExclusionChanges.js';
import {
  eventCollection,
  findOccurrence,
  formatEventTime,
  formatRecurrenceId,
  getEventDateRange,
  listOccurrences,
} from './index.js';
import { createEvent, createOverride } from './testSupport/createEvent.js';

const BERLIN = 'Europe/Berlin';
const YEAR = getDateRange('2027-01-01', { months: 12 }, BERLIN);

const formatInBerlin = (epochMs) =>
  DateTime.fromMillis(epochMs, { zone: BERLIN }).toFormat('MM-dd HH:mm');
const listTimes = (event, fieldName = 'startMs') =>
  listOccurrences([event], YEAR).occurrences.map((item) => formatInBerlin(item[fieldName]));
const listDay = (events, date, timeZone = BERLIN) =>
  listOccurrences(events, getDateRange(date, { days: 1 }, timeZone));

test.each(['America/Los_Angeles', BERLIN, 'Pacific/Kiritimati'])(
  'an all-day event shows on its own date only in %s',
  (timeZone) => {
    const event = createEvent({ start: '2027-03-10', end: '2027-03-11', allDay: true });
    const counts = ['2027-03-09', '2027-03-10', '2027-03-11'].map(
      (date) => listDay([event], date, timeZone).occurrences.length,
    );
    expect(counts).toEqual([0, 1, 0]);
  },
);

test('a series follows the daylight saving of its own zone, not the viewer’s', () => {
  const event = createEvent({
    start: '2027-03-08T09:00:00',
    end: '2027-03-08T10:00:00',
    timeZone: 'America/New_York',
    rule: 'FREQ=WEEKLY;BYDAY=MO;COUNT=4',
  });
  expect(listTimes(event)).toEqual(['03-08 15:00', '03-15 14:00', '03-22 14:00', '03-29 15:00']);
});

test('deleting one occurrence keeps the excluded and moved ones as they were', () => {
  const event = createEvent({
    rule: 'FREQ=WEEKLY;COUNT=4',
    excludedDates: [{ id: '20270209T100000' }],
    overrides: [
      createOverride({
        id: '20270216T100000',
        start: '2027-02-17T14:00:00',
        end: '2027-02-17T15:00:00',
      }),
    ],
  });
  const deleteOccurrence = (id) => ({ ...event, ...createExclusionChanges(event, id) });
  expect(listTimes(event)).toEqual(['02-02 10:00', '02-17 14:00', '02-23 10:00']);
  expect(listTimes(deleteOccurrence('20270223T100000'))).toEqual(['02-02 10:00', '02-17 14:00']);
  expect(listTimes(deleteOccurrence('20270216T100000'))).toEqual(['02-02 10:00', '02-23 10:00']);
});

test('a skipped local time moves forward and a repeated one occurs once', () => {
  const event = createEvent({
    start: '2027-03-01T02:30:00',
    end: '2027-03-01T03:00:00',
    rule: 'FREQ=DAILY',
  });
  expect(listDay([event], '2027-03-28').occurrences).toMatchObject([
    { start: '2027-03-28T01:30:00Z', end: '2027-03-28T02:00:00Z' },
  ]);
  expect(listDay([event], '2027-10-31').occurrences).toMatchObject([
    { start: '2027-10-31T00:30:00Z', end: '2027-10-31T01:00:00Z' },
  ]);
});

test('a day includes an instant at its start and excludes an event that ends then', () => {
  const events = [
    createEvent({ id: 'evening', start: '2027-02-01T22:00:00', end: '2027-02-02T00:00:00' }),
    createEvent({ id: 'instant', start: '2027-02-02T00:00:00', end: '2027-02-02T00:00:00' }),
    createEvent({ id: 'whole-day', start: '2027-02-02', end: '2027-02-03', allDay: true }),
  ];
  expect(listDay(events, '2027-02-02').occurrences.map(({ key }) => key)).toEqual([
    'whole-day',
    'instant',
  ]);
});

test('an extra date that is longer than its series shows on each of its days', () => {
  const extraDates = [{ id: '20270210T100000', end: '2027-02-20T10:00:00Z' }];
  const event = createEvent({ rule: 'FREQ=YEARLY', extraDates });
  expect(listDay([event], '2027-02-18').occurrences).toMatchObject([
    { recurrenceId: '20270210T100000' },
  ]);
});

test('finds an occurrence by its recurrence id, and no occurrence that the series lacks', () => {
  const event = createEvent({ rule: 'FREQ=MONTHLY;COUNT=3', excludedDates: [{ id: '20270202' }] });
  expect(findOccurrence(event, null, BERLIN).recurrenceId).toBe('20270302T100000');
  expect(findOccurrence(event, '20270402T100000', BERLIN).start).toBe('2027-04-02T08:00:00Z');
  for (const id of ['20270202T100000', '20270502T100000', '20270302T110000', 'invalid']) {
    expect(findOccurrence(event, id, BERLIN)).toBeNull();
  }
});

test.each([
  [undefined, '2027-02-02'],
  ['FREQ=WEEKLY;UNTIL=20270228', '2027-02-23'],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=1;COUNT=3', '2027-04-06'],
  ['FREQ=WEEKLY', null],
])('the date range of the rule %s ends on %s', (rule, lastDate) => {
  expect(getEventDateRange([createEvent({ rule })])).toEqual({ firstDate: '2027-02-02', lastDate });
});

describe('expansion limits', () => {
  test('a series past the occurrence limit is cut and reported', () => {
    const { occurrences, incompleteEventIds } = listDay(
      [createEvent({ rule: 'FREQ=SECONDLY' })],
      '2027-03-10',
    );
    expect(occurrences).toHaveLength(LIMITS.seriesOccurrenceCount);
    expect(incompleteEventIds).toEqual(['event']);
  });

  test.each([
    { rule: 'FREQ=SECONDLY;COUNT=999999999' },
    { rule: 'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30' },
    { rule: 'FREQ=SECONDLY;BYSETPOS=2' },
    { rule: 'FREQ=DAILY;INTERVAL=0' },
    { rule: 'FREQ=DAILY', timeZone: 'Nowhere/Unknown' },
  ])('50 series with %j are reported and do not affect another', (fields) => {
    const events = Array.from({ length: 50 }, (_, index) =>
      createEvent({ id: `${index}`, ...fields }),
    );
    const range = getDateRange('2027-06-01', { days: 7 }, BERLIN);
    const query = { ...range, queryStepCount: 50_000 };
    const result = listOccurrences([...events, createEvent({ rule: 'FREQ=DAILY' })], query);
    expect(result.incompleteEventIds).toEqual(events.map(({ id }) => id));
    expect(result.occurrences.filter(({ eventId }) => eventId === 'event')).toHaveLength(7);
  });

  test('a dense series among thousands of sparse ones is complete', () => {
    const events = Array.from({ length: 3_000 }, (_, index) =>
      createEvent({ id: `${index}`, rule: 'FREQ=WEEKLY' }),
    );
    const result = listDay([...events, createEvent({ rule: 'FREQ=HOURLY' })], '2027-03-12');
    expect(result.incompleteEventIds).toEqual([]);
    expect(result.occurrences).toHaveLength(24);
  });
});

test('a day has the same occurrences as in a longer range, and their events load at start', () => {
  const zones = [BERLIN, 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Australia/Lord_Howe'];
  const scenarios = fc.record({
    startHour: fc.nat(24 * 40),
    hourCount: fc.constantFrom(0, 1, 24, 80),
    allDay: fc.boolean(),
    timeZone: fc.constantFrom(null, ...zones),
    viewerZone: fc.constantFrom(...zones),
    rule: fc.constantFrom(
      undefined,
      'FREQ=MONTHLY',
      'FREQ=MONTHLY;COUNT=2',
      'FREQ=DAILY;COUNT=9',
      'FREQ=WEEKLY;UNTIL=20270410T000000Z',
    ),
    move: fc.option(
      fc.record({ hours: fc.integer({ min: -400, max: 400 }), includesFuture: fc.boolean() }),
      { freq: 2 },
    ),
  });
  fc.assert(
    fc.property(scenarios, ({ startHour, hourCount, allDay, viewerZone, move, ...fields }) => {
      const startMs = Date.parse('2027-02-25') + startHour * HOUR_MS;
      const createTimes = (localMs) => ({
        start: formatEventTime(localMs, allDay),
        end: formatEventTime(localMs + hourCount * HOUR_MS, allDay),
        allDay,
      });
      const movedMs = startMs + 7 * DAY_MS;
      const override =
        move &&
        createOverride({
          id: formatRecurrenceId(movedMs, allDay),
          includesFuture: move.includesFuture,
          ...createTimes(movedMs + move.hours * HOUR_MS),
        });
      const event = createEvent({
        ...fields,
        ...createTimes(startMs),
        overrides: move ? [override] : [],
      });
      const { occurrences } = listOccurrences([event], { ...YEAR, timeZone: viewerZone });
      const partition = eventCollection.getPartition(event);
      expect(occurrences.length).toBeGreaterThan(0);

      for (let days = 0; days < 80; days += 1) {
        const range = getDateRange(shiftDate('2027-02-14', { days }), { days: 1 }, viewerZone);
        const expected = occurrences.filter(
          (item) =>
            item.startMs < range.toMs && Math.max(item.startMs + 1, item.endMs) > range.fromMs,
        );
        expect(listOccurrences([event], range).occurrences).toEqual(expected);
        if (expected.length > 0)
          expect(eventCollection.isStartupPartition(partition, range.fromMs)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('an occurrence keeps its identity across ranges and after another event changes', () => {
  const events = [createEvent({ id: 'single' }), createEvent({ id: 'series', rule: 'FREQ=DAILY' })];
  const [first, second] = listDay(events, '2027-02-02').occurrences;
  listDay(events, '2027-02-03');
  const added = createEvent({ start: '2027-06-01', end: '2027-06-02', allDay: true });
  const { occurrences } = listOccurrences([...events, added], YEAR);
  expect(occurrences[0]).toBe(first);
  expect(occurrences[1]).toBe(second);
});

test('an array that is edited step by step lists what a fresh copy of it lists', () => {
  const events = fc
    .record({
      days: fc.nat(120),
      rule: fc.constantFrom(undefined, 'FREQ=MONTHLY;INTERVAL=2', 'FREQ=DAILY;COUNT=9'),
    })
    .map(({ days, rule }) => {
      const start = shiftDate('2027-01-01', { days });
      return createEvent({ id: `${start} ${rule}`, start, end: start, allDay: true, rule });
    });
  const splices = fc.array(fc.tuple(fc.nat(6), fc.nat(2), fc.array(events, { maxLength: 3 })));
  const march = getDateRange('2027-03-01', { months: 1 }, BERLIN);
  const property = fc.property(splices, (steps) => {
    let current = [];
    for (const [index, removedCount, added] of steps) {
      current = current.toSpliced(index, removedCount, ...added);
      const copies = current.map((event) => ({ ...event }));
      const { occurrences } = listOccurrences(copies, YEAR);
      expect(listOccurrences(current, march).occurrences).toEqual(
        occurrences.filter(({ start }) => start.startsWith('2027-03')),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
