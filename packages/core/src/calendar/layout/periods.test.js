import { HOUR_MS } from '@daysheaf/config';
import fc from 'fast-check';
import {
  getAdjacentDate,
  getPeriod,
  getPeriodDate,
  getPeriodIndex,
  isShowableDate,
  VIEWS,
} from './periods.js';

test.each([
  ['day', 1, '2027-01-01', '2027-01-01'],
  ['week', 1, '2026-12-28', '2027-01-03'],
  ['week', 6, '2026-12-26', '2027-01-01'],
  ['week', 7, '2026-12-27', '2027-01-02'],
  ['month', 1, '2026-12-28', '2027-01-31'],
  ['month', 7, '2026-12-27', '2027-02-06'],
  ['agenda', 7, '2027-01-01', '2027-01-31'],
])('the %s of 1 January with firstWeekday %d is %s to %s', (view, firstWeekday, first, last) => {
  const { days } = getPeriod({ view, date: '2027-01-01', firstWeekday, timeZone: 'Asia/Tokyo' });
  expect([days[0].date, days.at(-1).date]).toEqual([first, last]);
});

test.each([
  ['America/New_York', '2027-03-14', 2, 3],
  ['America/New_York', '2026-11-01', 2, 1],
  ['Europe/Berlin', '2026-10-25', 3, 2],
  ['Australia/Lord_Howe', '2026-10-04', 2, 2.5],
  ['Pacific/Chatham', '2026-09-27', 2.75, 3.75],
  ['America/Santiago', '2024-09-08', 0, 1],
  ['America/Santiago', '2024-04-06', 24, 23],
  ['America/Havana', '2024-11-03', 1, 0],
])('in %s, clocks change on %s from hour %d to %d', (timeZone, date, before, after) => {
  const { days } = getPeriod({ view: 'month', date, firstWeekday: 1, timeZone });
  expect(days.filter(({ clockChange }) => clockChange)).toMatchObject([
    { date, clockChange: { beforeMs: before * HOUR_MS, afterMs: after * HOUR_MS } },
  ]);
});

test.each([
  ['day', 1, '2027-02-01'],
  ['week', -1, '2027-01-24'],
  ['month', 1, '2027-02-28'],
  ['agenda', -1, '2026-12-01'],
])('a step of the %s by %d from 31 January reaches %s', (view, direction, expectedDate) => {
  expect(getAdjacentDate({ view, date: '2027-01-31' }, direction)).toBe(expectedDate);
});

test('an index names the same days as its date, and a step changes it by one', () => {
  const selections = fc.record({
    view: fc.constantFrom(...VIEWS),
    date: fc
      .integer({ min: -4e12, max: 4e12 })
      .map((ms) => new Date(ms).toISOString().slice(0, 10)),
    firstWeekday: fc.integer({ min: 1, max: 7 }),
    timeZone: fc.constant('UTC'),
  });
  const property = fc.property(selections, (selection) => {
    const { view, firstWeekday } = selection;
    const index = getPeriodIndex(selection, firstWeekday);
    const date = getPeriodDate(view, index, firstWeekday);
    expect(getPeriod({ ...selection, date }).range).toEqual(getPeriod(selection).range);
    expect(getPeriodIndex({ view, date: getAdjacentDate(selection, 1) }, firstWeekday)).toBe(
      index + 1,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('only existing dates can be shown', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '9999-12-31', '2027-1-1', undefined];
  expect(texts.filter(isShowableDate)).toEqual(['2028-02-29']);
});
