import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import {
  COLLECTIONS,
  getDateRange,
  getLocalDate,
  groupTasksBySection,
  listOccurrences,
  validateFields,
} from '@daysheaf/core';
import { createSampleWeek, generateAccount } from './index.js';

const CLOCK = { nowMs: Date.parse('2027-03-10T08:00:00Z'), timeZone: 'America/New_York' };

const selectFields = (records, name) =>
  records
    .filter(({ collection }) => collection === name)
    .map(({ id, fields }) => ({ id, ...fields }));

function expectValidRecords(records) {
  const invalidRecords = records.filter(({ collection, fields }) => {
    const definition = COLLECTIONS[collection];
    const hasAllFields =
      Object.keys(fields).sort().join() === Object.keys(definition.fields).sort().join();
    return !hasAllFields || Object.keys(validateFields(definition, fields)).length > 0;
  });
  expect(invalidRecords).toEqual([]);
  expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
}

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the sample week fills Today and every task section on day %i',
  (dayIndex) => {
    const clock = { ...CLOCK, nowMs: CLOCK.nowMs + dayIndex * (DAY_MS + 3 * HOUR_MS) };
    const records = createSampleWeek(clock);
    expectValidRecords(records);
    const sections = groupTasksBySection(selectFields(records, 'tasks'), clock);
    expect(Object.values(sections).every((tasks) => tasks.length > 0)).toBe(true);
    const today = getDateRange(
      getLocalDate(clock.nowMs, clock.timeZone),
      { days: 1 },
      clock.timeZone,
    );
    const { occurrences } = listOccurrences(selectFields(records, 'events'), today);
    expect(occurrences.length).toBeGreaterThanOrEqual(6);
  },
);

test('a generated account has the stated size and depends only on its arguments', () => {
  const records = generateAccount({ size: 'baseline', seed: 1, ...CLOCK });
  expectValidRecords(records);
  const events = selectFields(records, 'events');
  expect(selectFields(records, 'tasks')).toHaveLength(1_000);
  expect(events).toHaveLength(5_000);
  expect(selectFields(records, 'notes')).toHaveLength(2_000);
  expect(events.filter((event) => event.recurrence)).toHaveLength(500);
  expect(generateAccount({ size: 'baseline', seed: 1, ...CLOCK })).toEqual(records);
  expect(generateAccount({ size: 'baseline', seed: 2, ...CLOCK }).at(-1)).not.toEqual(
    records.at(-1),
  );
});
