import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { expandFields, formatRecurrenceId, formatUtcTime, WEEKDAY_CODES } from '@daysheaf/core';
import fc from 'fast-check';
import { createAllDayTimes, createTimes } from '../testSupport/commands.js';
import { convertRecurrenceToRule, convertRuleToRecurrence } from './graphRecurrence.js';

// Tuesday 2 February at 00:30 in Berlin.
const TIMES = createTimes('2027-02-01T23:30');

test.each([
  ['FREQ=WEEKLY', { type: 'weekly', daysOfWeek: ['tuesday'], firstDayOfWeek: 'monday' }],
  ['FREQ=DAILY;BYDAY=MO,TU', { type: 'weekly', interval: 1, daysOfWeek: ['monday', 'tuesday'] }],
  ['FREQ=MONTHLY;INTERVAL=3', { type: 'absoluteMonthly', interval: 3, dayOfMonth: 2 }],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', { type: 'absoluteMonthly', dayOfMonth: 31 }],
  ['FREQ=MONTHLY;BYDAY=1TU', { type: 'relativeMonthly', index: 'first', daysOfWeek: ['tuesday'] }],
  ['FREQ=YEARLY', { type: 'absoluteYearly', month: 2, dayOfMonth: 2 }],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1', { type: 'absoluteYearly', dayOfMonth: 29 }],
  ['FREQ=YEARLY;BYMONTH=5;BYDAY=SA,SU;BYSETPOS=-1', { type: 'relativeYearly', index: 'last' }],
])('converts %s to a pattern on the local date', (rule, pattern) => {
  expect(convertRuleToRecurrence(rule, TIMES)).toMatchObject({
    pattern,
    range: {
      type: 'noEnd',
      startDate: '2027-02-02',
      recurrenceTimeZone: 'W. Europe Standard Time',
    },
  });
});

test.each([
  'FREQ=HOURLY',
  'FREQ=DAILY;BYHOUR=9,17',
  'FREQ=DAILY;INTERVAL=2;BYDAY=MO,TU',
  'FREQ=WEEKLY;BYMONTH=6',
  'FREQ=MONTHLY;BYMONTHDAY=1,15',
  'FREQ=MONTHLY;BYMONTHDAY=-2',
  'FREQ=MONTHLY;BYDAY=TU',
  'FREQ=MONTHLY;BYDAY=5TU',
  'FREQ=MONTHLY;BYDAY=1TU,3TU',
  'FREQ=MONTHLY;BYDAY=1MO,1TU',
  'FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13',
  'FREQ=YEARLY;BYDAY=1MO',
  'FREQ=YEARLY;BYMONTH=1,7',
  'FREQ=YEARLY;BYWEEKNO=5',
])('refuses %s', (rule) => {
  expect(() => convertRuleToRecurrence(rule, TIMES)).toThrow(
    expect.objectContaining({ reason: 'unsupportedRule' }),
  );
});

test("reads day 30 back as Outlook repeats it, with February's last day", () => {
  const times = createAllDayTimes('2027-01-30', '2027-01-31');
  const rule = convertRecurrenceToRule(convertRuleToRecurrence('FREQ=MONTHLY', times), times);
  const range = { fromMs: Date.parse('2027-02-01'), toMs: Date.parse('2027-04-01') };
  const starts = expandFields({ times, rule }, range).map(({ start }) => start);
  expect(starts).toEqual(['2027-02-28', '2027-03-30']);
});

test('keeps the stored pattern when only the end changes', () => {
  const pattern = {
    type: 'weekly',
    interval: 1,
    daysOfWeek: ['tuesday'],
    firstDayOfWeek: 'sunday',
  };
  expect(convertRuleToRecurrence('FREQ=WEEKLY;COUNT=3', TIMES, pattern).pattern).toBe(pattern);
});

test('a rule has the same occurrences after conversion to Graph and back', () => {
  const weekdays = fc.subarray(WEEKDAY_CODES, { minLength: 1 });
  const weekday = fc.constantFrom(...WEEKDAY_CODES);
  const position = fc.constantFrom(1, 2, 3, 4, -1);
  const joinParts = (...parts) =>
    fc
      .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
      .map((values) => values.join(''));
  const monthDays = fc.oneof(
    joinParts(';BYMONTHDAY=', fc.integer({ min: 1, max: 28 })),
    joinParts(';BYMONTHDAY=', fc.constantFrom('-1', '28,29;BYSETPOS=-1', '28,29,30;BYSETPOS=-1')),
    joinParts(';BYDAY=', position, weekday),
    joinParts(';BYDAY=', weekdays, ';BYSETPOS=', position),
  );
  const series = fc.record({
    pattern: fc.oneof(
      fc.constantFrom('DAILY', 'WEEKLY'),
      joinParts('WEEKLY;BYDAY=', weekdays, ';WKST=', weekday),
      joinParts('MONTHLY', monthDays),
      joinParts('YEARLY;BYMONTH=', fc.integer({ min: 1, max: 12 }), monthDays),
    ),
    interval: fc.integer({ min: 1, max: 3 }),
    end: fc.oneof(
      fc.constant(''),
      joinParts(';COUNT=', fc.integer({ min: 1, max: 20 })),
      fc
        .nat(365 * 24)
        .map((hourCount) => Date.parse('2028-01-02') + hourCount * HOUR_MS)
        .map((untilMs) => `;UNTIL=${formatRecurrenceId(untilMs, false)}Z`),
    ),
    startMs: fc.nat(364 * 24).map((hourCount) => Date.parse('2027-01-01') + hourCount * HOUR_MS),
    timeZone: fc.constantFrom(null, 'America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'),
  });
  const range = { fromMs: Date.parse('2026-12-30'), toMs: Date.parse('2030-06-01') };

  const property = fc.property(series, ({ pattern, interval, end, startMs, timeZone }) => {
    const [start, nextDay] = [startMs, startMs + DAY_MS].map(formatUtcTime);
    const times = timeZone
      ? createTimes(start.slice(0, 16), timeZone)
      : createAllDayTimes(start.slice(0, 10), nextDay.slice(0, 10));
    const rule = `FREQ=${pattern};INTERVAL=${interval}${end}`;
    const convertedRule = convertRecurrenceToRule(convertRuleToRecurrence(rule, times), times);
    const expectedInstances = expandFields({ times, rule }, range);
    expect(expectedInstances).not.toEqual([]);
    expect(expandFields({ times, rule: convertedRule }, range)).toEqual(expectedInstances);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
