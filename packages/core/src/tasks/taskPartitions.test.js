import { DAY_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { getDateRange, getLocalDate } from '../time/localDates.js';
import { joinDueAt } from './dueDates.js';
import { getTaskPartition, isStartupTaskPartition } from './taskPartitions.js';

const START_MS = Date.parse('2027-02-01T00:00:00Z');

const isLoadedAtStart = (fields, nowMs) =>
  isStartupTaskPartition(getTaskPartition({ done: false, dueAt: null, ...fields }), nowMs);

test('tasks that are overdue, due today or completed today load at start in every zone', () => {
  const property = fc.property(
    fc.integer({ min: START_MS, max: START_MS + 14 * DAY_MS }),
    fc.constantFrom('Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'),
    (nowMs, timeZone) => {
      const date = getLocalDate(nowMs, timeZone);
      return [
        { dueAt: '1969-07-20' },
        { dueAt: date },
        { dueAt: joinDueAt({ date, time: '23:59' }, timeZone) },
        { done: true, doneAt: getDateRange(date, { days: 1 }, timeZone).fromMs },
      ].every((fields) => isLoadedAtStart(fields, nowMs));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['without a date', {}],
  ['due next month', { dueAt: '2027-03-01' }],
  ['completed last month', { done: true, doneAt: START_MS - 20 * DAY_MS, dueAt: '2027-01-01' }],
])('a task %s loads later', (title, fields) => {
  expect(isLoadedAtStart(fields, START_MS)).toBe(false);
});
