import { DateTime } from 'luxon';
import { findGridTarget, getDayGridDragTimes, getTimeGridDragTimes } from './dragTimes.js';
import { createAllDay, createGeometry, createTimed, NEW_YORK } from './testSupport/gridFixtures.js';

const formatTimes = ({ allDay, start, end }) =>
  [start, end]
    .map((time) =>
      allDay ? time : DateTime.fromISO(time, { zone: NEW_YORK }).toFormat('dd HH:mmZ'),
    )
    .join(' to ');

describe('getTimeGridDragTimes', () => {
  // Drags start in the first column, a Sunday; y is the minute of the day.
  const dragOnSunday = (date, fromY, to, target) =>
    formatTimes(
      getTimeGridDragTimes(
        { from: { x: 70, y: fromY }, to: { x: 70, ...to }, ...target },
        createGeometry(date),
      ),
    );

  test.each([
    ['a tap', '2026-10-18', 590, 590, '18 09:30-4 to 18 10:30-4'],
    ['a drag down', '2026-10-18', 560, 628, '18 09:15-4 to 18 10:30-4'],
    ['a drag up', '2026-10-18', 628, 560, '18 09:15-4 to 18 10:30-4'],
    ['a drag past the bottom', '2026-10-18', 1380, 2000, '18 23:00-4 to 19 00:00-4'],
    ['a tap in the skipped hour', '2027-03-14', 125, 125, '14 03:00-4 to 14 04:00-4'],
    ['a drag after the skipped hour', '2027-03-14', 540, 600, '14 09:00-4 to 14 10:00-4'],
    ['a drag across the repeated hour', '2026-11-01', 30, 150, '01 00:30-4 to 01 02:30-5'],
  ])('%s creates an event', (_, date, fromY, y, expected) => {
    expect(dragOnSunday(date, fromY, { y })).toBe(expected);
  });

  test.each([
    [
      'keeps odd minutes',
      '2026-10-18',
      '09:10-04:00',
      '09:50-04:00',
      { x: 350, y: 620 },
      '20 09:25-4 to 20 10:05-4',
    ],
    [
      'stays in the week',
      '2026-10-18',
      '09:00-04:00',
      '10:00-04:00',
      { x: 5000, y: 600 },
      '24 09:00-4 to 24 10:00-4',
    ],
    [
      'over the skipped hour follows the wall clock',
      '2027-03-14',
      '00:30-05:00',
      '01:30-05:00',
      { y: 840 },
      '14 04:30-4 to 14 05:30-4',
    ],
    [
      'keeps the elapsed length',
      '2027-03-14',
      '01:30-05:00',
      '03:30-04:00',
      { x: 210, y: 600 },
      '15 01:30-4 to 15 02:30-4',
    ],
    [
      'stays in the second pass',
      '2026-11-01',
      '01:00-05:00',
      '01:30-05:00',
      { y: 615 },
      '01 01:15-5 to 01 01:45-5',
    ],
  ])('a move %s', (_, date, start, end, to, expected) => {
    const occurrence = createTimed('A', `${date}T${start}`, `${date}T${end}`);
    expect(dragOnSunday(date, 600, to, { occurrence })).toBe(expected);
  });

  test.each([
    ['lengthens', '2026-10-18', '09:00-04:00', '10:00-04:00', 644, '18 09:00-4 to 18 10:45-4'],
    [
      'leaves one step',
      '2026-10-18',
      '09:00-04:00',
      '10:00-04:00',
      100,
      '18 09:00-4 to 18 09:15-4',
    ],
    [
      'passes the skipped hour',
      '2027-03-14',
      '01:00-05:00',
      '02:00-05:00',
      720,
      '14 01:00-5 to 14 04:00-4',
    ],
    [
      'passes the repeated hour',
      '2026-11-01',
      '00:00-04:00',
      '00:30-04:00',
      750,
      '01 00:00-4 to 01 03:00-5',
    ],
  ])('a resize %s', (_, date, start, end, y, expected) => {
    const occurrence = createTimed('A', `${date}T${start}`, `${date}T${end}`);
    expect(dragOnSunday(date, 600, { y }, { occurrence, isResize: true })).toBe(expected);
  });
});

describe('getDayGridDragTimes', () => {
  const month = createGeometry('2027-03-10', { view: 'month' });
  const trip = createAllDay('T', '2027-03-09', '2027-03-11');
  const call = createTimed('C', '2027-03-10T09:00-05:00', '2027-03-10T10:00-05:00');

  test.each([
    ['creates backwards', {}, 50, '2027-03-03 to 2027-03-11'],
    ['moves dates', { occurrence: trip }, 250, '2027-03-16 to 2027-03-18'],
    ['resizes', { occurrence: trip, isResize: true }, 250, '2027-03-09 to 2027-03-18'],
    ['leaves one day', { occurrence: trip, isResize: true }, -99, '2027-03-09 to 2027-03-10'],
    ['keeps the time over a clock change', { occurrence: call }, 250, '17 09:00-4 to 17 10:00-4'],
  ])('a drag from 10 March %s', (_, target, y, expected) => {
    const drag = { from: { x: 490, y: 150 }, to: { x: 490, y }, ...target };
    expect(formatTimes(getDayGridDragTimes(drag, month))).toBe(expected);
  });
});

test('findGridTarget leaves two thirds of a small item for moving it', () => {
  const items = [{ left: 0, top: 0, width: 100, height: 24, resizeEdge: 'bottom' }];
  const targets = [15, 17, 24].map((y) => findGridTarget(items, { x: 50, y }, 14));
  expect(targets).toMatchObject([{ isResize: false }, { isResize: true }, null]);
});
