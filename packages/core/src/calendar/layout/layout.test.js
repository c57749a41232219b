import { MINUTE_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { overlapsRange } from '../../time/overlapsRange.js';
import { layoutDayGrid } from './layoutDayGrid.js';
import { layoutTimeGrid } from './layoutTimeGrid.js';
import { createAllDay, createGeometry, createTimed, NEW_YORK } from './testSupport/gridFixtures.js';

const listFrames = (items) =>
  items.map(({ occurrence, hiddenOccurrences, left, top, width, height }) => [
    occurrence?.title ?? `+${hiddenOccurrences.map(({ title }) => title).join('')}`,
    ...[left, top, width, height].map(Math.round),
  ]);
const createOnSunday = (title, start, end) =>
  createTimed(title, `2026-10-18T${start}-04:00`, `2026-10-18T${end}-04:00`);

describe('layoutTimeGrid', () => {
  const week = createGeometry('2026-10-20');

  test('overlapping events share a day, and widen where a lane is free', () => {
    const occurrences = [
      createOnSunday('A', '09:00', '12:00'),
      createOnSunday('B', '09:00', '10:00'),
      createOnSunday('C', '09:30', '10:00'),
      createOnSunday('D', '10:00', '11:00'),
      createOnSunday('E', '12:00', '12:00'),
    ];
    expect(listFrames(layoutTimeGrid(occurrences, week))).toEqual([
      ['A', 0, 540, 47, 180],
      ['B', 47, 540, 47, 60],
      ['C', 93, 570, 47, 30],
      ['D', 47, 600, 93, 60],
      ['E', 0, 720, 140, 24],
    ]);
  });

  test('events that would be too narrow join an overflow control', () => {
    const occurrences = [...'ABCD'].map((title) => createOnSunday(title, '09:00', '10:00'));
    expect(listFrames(layoutTimeGrid(occurrences, week))).toEqual([
      ['A', 0, 540, 58, 60],
      ['B', 58, 540, 58, 60],
      ['+CD', 116, 540, 24, 60],
    ]);
  });

  test('an event across midnight has a block on each day, and only the last resizes', () => {
    const night = createTimed('N', '2026-10-18T22:00-04:00', '2026-10-19T06:00-04:00');
    expect(layoutTimeGrid([night], week)).toMatchObject([
      { left: 0, top: 1320, height: 120, resizeEdge: null },
      { left: 140, top: 0, height: 360, resizeEdge: 'bottom' },
    ]);
  });

  test.each([
    ['after the skipped hour', '2027-03-14', '09:00-04:00', '10:00-04:00', 540, 60],
    ['until the skipped hour', '2027-03-14', '01:00-05:00', '03:00-04:00', 60, 60],
    ['across the skipped hour', '2027-03-14', '01:30-05:00', '03:30-04:00', 90, 120],
    ['after the repeated hour', '2026-11-01', '23:00-05:00', '24:00-05:00', 1380, 60],
    ['in the first pass', '2026-11-01', '01:00-04:00', '01:00-05:00', 60, 60],
    ['in the second pass', '2026-11-01', '01:00-05:00', '02:00-05:00', 60, 60],
    ['from the first pass into the second', '2026-11-01', '01:20-04:00', '01:10-05:00', 80, 40],
  ])('an event %s follows the wall clock', (_, date, start, end, top, height) => {
    const occurrence = createTimed('A', `${date}T${start}`, `${date}T${end}`);
    expect(layoutTimeGrid([occurrence], createGeometry(date))).toMatchObject([{ top, height }]);
  });
});

describe('layoutDayGrid', () => {
  const month = createGeometry('2026-10-20', { view: 'month' });
  const busySunday = [...'ABCD'].map((title) => createOnSunday(title, '09:00', '10:00'));

  test('a bar continues in the next week, and only its end resizes', () => {
    expect(layoutDayGrid([createAllDay('T', '2026-10-02', '2026-10-06')], month)).toMatchObject([
      { left: 700, top: 26, width: 280, resizeEdge: null },
      { left: 0, top: 126, width: 280, resizeEdge: 'right' },
    ]);
  });

  test('the overflow control takes the last row only when the events do not fit', () => {
    expect(listFrames(layoutDayGrid(busySunday.slice(0, 3), month))[2]).toEqual([
      'C',
      0,
      374,
      140,
      24,
    ]);
    expect(listFrames(layoutDayGrid(busySunday, month))[2]).toEqual(['+CD', 0, 374, 140, 24]);
  });

  test('an overflow control in the header leaves every row to the events', () => {
    const items = layoutDayGrid(busySunday, { ...month, hasOverflowInHeader: true });
    expect(listFrames(items)[3]).toEqual(['+D', 70, 302, 70, 24]);
  });
});

describe.each([
  ['layoutTimeGrid', layoutTimeGrid],
  ['layoutDayGrid', layoutDayGrid],
])('%s with arbitrary events', (_, layoutItems) => {
  const TOLERANCE = 1e-6;
  const scenarios = fc
    .record({
      zoneDay: fc.constantFrom(
        ['2027-03-14', NEW_YORK],
        ['2026-11-01', NEW_YORK],
        ['2024-04-06', 'America/Santiago'],
        ['2024-09-08', 'America/Santiago'],
      ),
      width: fc.integer({ min: 280, max: 2000 }),
      hasOverflowInHeader: fc.boolean(),
      periods: fc.array(
        fc.tuple(fc.integer({ min: -600, max: 10_500 }), fc.oneof(fc.nat(120), fc.nat(4000))),
        { maxLength: 40, size: 'max' },
      ),
    })
    .map(({ zoneDay: [date, timeZone], periods, ...sizes }) => {
      const geometry = createGeometry(date, { timeZone, ...sizes });
      const occurrences = periods.map(([startMinute, minuteCount]) => {
        const startMs = geometry.days[0].fromMs + startMinute * MINUTE_MS;
        return { allDay: false, startMs, endMs: startMs + minuteCount * MINUTE_MS };
      });
      return { geometry, occurrences, items: layoutItems(occurrences, geometry) };
    });
  const assertProperty = (predicate) =>
    fc.assert(fc.property(scenarios, predicate), { seed: 1, numRuns: 200 });

  test('each is shown or counted exactly once on each of its days', () => {
    assertProperty(({ geometry: { days, width }, occurrences, items }) =>
      days.every((day, index) => {
        const listed = items
          .filter((item) => item.left < ((index + 1) * width) / 7 - TOLERANCE)
          .filter((item) => item.left + item.width > (index * width) / 7 + TOLERANCE)
          .flatMap((item) => item.hiddenOccurrences ?? item.occurrence);
        const expected = occurrences.filter((occurrence) => overlapsRange(occurrence, day));
        return (
          listed.length === expected.length &&
          expected.every((occurrence) => listed.includes(occurrence))
        );
      }),
    );
  });

  test('no item covers another or is too small to press', () => {
    const isBefore = (first, second) =>
      first.left + first.width <= second.left + TOLERANCE || first.top + first.height <= second.top;
    assertProperty(({ items }) =>
      items.every(
        (item, index) =>
          item.width > 19 &&
          item.height >= 24 &&
          items.slice(0, index).every((other) => isBefore(item, other) || isBefore(other, item)),
      ),
    );
  });
});
