import { DAY_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { formatRecurrenceId, parseBasicTime } from '../eventTimes.js';
import { compileRule } from './compileRule.js';
import { joinRule, MAX_PERIOD_MS, WEEKDAY_CODES } from './ruleParts.js';

function listStarts(compiledRule, fromMs, toMs) {
  const starts = [];
  const budget = { stepCount: 1_000_000 };
  expect(compiledRule.visitStarts(fromMs, toMs, budget, (localMs) => starts.push(localMs))).toBe(
    true,
  );
  return starts;
}

test.each([
  ['FREQ=MONTHLY;COUNT=3', '20270131 20270331 20270531'],
  ['FREQ=YEARLY;COUNT=2', '20960229 21040229'],
  ['FREQ=YEARLY;COUNT=2', '00990301 01000301'],
  ['FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=MO', '19970805 19970810 19970819 19970824'],
  ['FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=SU', '19970805 19970817 19970819 19970831'],
  ['FREQ=YEARLY;COUNT=3;BYDAY=20MO', '19970519 19980518 19990517'],
  ['FREQ=YEARLY;COUNT=3;BYWEEKNO=20', '19970512 19980511 19990517'],
  ['FREQ=YEARLY;COUNT=3;BYWEEKNO=53;BYDAY=SU', '20160103 20210103 20270103'],
  ['FREQ=YEARLY;COUNT=3;BYWEEKNO=1;BYDAY=MO', '20240101 20241230 20251229'],
  ['FREQ=YEARLY;COUNT=3;BYYEARDAY=60,-1', '20270301 20271231 20280229'],
  ['FREQ=MONTHLY;COUNT=3;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-2', '19970929 19971030 19971127'],
  ['FREQ=DAILY;COUNT=9;UNTIL=20270102', '20270101 20270102'],
])('%s gives %s', (rule, expectedDates) => {
  const startMs = parseBasicTime(`${expectedDates.slice(0, 8)}T090000`);
  const starts = listStarts(compileRule(rule, startMs, null), startMs, startMs + 9_000 * DAY_MS);
  expect(starts.map((localMs) => formatRecurrenceId(localMs, true)).join(' ')).toBe(expectedDates);
});

test.each([
  'COUNT=2',
  'FREQ=FORTNIGHTLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;UNTIL=20270230',
  'FREQ=MONTHLY;BYMONTHDAY=0',
  'FREQ=MONTHLY;BYDAY=0MO',
  'FREQ=YEARLY;BYMONTH=13',
  'FREQ=YEARLY;RSCALE=HEBREW',
])('%s is rejected', (rule) => {
  expect(() => compileRule(rule, 0, null)).toThrow(RangeError);
});

test('agrees with rrule-temporal for windows queried in any order', () => {
  const listOf = (values) => fc.subarray(values, { minLength: 1 }).map(String);
  const sharedParts = {
    INTERVAL: fc.integer({ min: 1, max: 5 }),
    COUNT: fc.integer({ min: 1, max: 30 }),
    WKST: fc.constantFrom(...WEEKDAY_CODES),
  };
  const createParts = (frequencies, parts) =>
    fc.record(
      { FREQ: fc.constantFrom(...frequencies), ...sharedParts, ...parts },
      { requiredKeys: ['FREQ', ...Object.keys(parts)] },
    );
  const ruleParts = fc.oneof(
    createParts(Object.keys(MAX_PERIOD_MS), {}),
    createParts(['HOURLY', 'DAILY'], { BYMINUTE: listOf([0, 20, 59]), BYSECOND: listOf([0, 30]) }),
    createParts(['DAILY', 'WEEKLY'], { BYDAY: listOf(WEEKDAY_CODES), BYHOUR: listOf([0, 9, 23]) }),
    createParts(['MONTHLY'], { BYDAY: listOf(['1MO', '3WE', '-1FR', '-2SU']) }),
    createParts(['MONTHLY'], { BYMONTHDAY: listOf([1, 15, 29, -1, -3]) }),
    createParts(['MONTHLY'], { BYDAY: listOf(WEEKDAY_CODES), BYSETPOS: listOf([1, 3, -1]) }),
    createParts(['YEARLY'], { BYMONTH: listOf([1, 2, 11]), BYDAY: listOf(['2SU', '-1TH']) }),
  );
  const starts = fc.integer({ min: -1e8, max: 2e9 }).map((seconds) => seconds * 1_000);
  const periodOffsets = fc.array(fc.integer({ min: -2, max: 30 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(ruleParts, starts, periodOffsets, (parts, startMs, offsets) => {
      const rule = joinRule(parts);
      const compiledRule = compileRule(rule, startMs, null);
      const reference = new RRuleTemporal({
        rruleString: `DTSTART:${formatRecurrenceId(startMs, false)}Z\nRRULE:${rule}`,
      });
      for (const offset of offsets) {
        const fromMs = startMs + offset * MAX_PERIOD_MS[parts.FREQ];
        const toMs = fromMs + 6 * MAX_PERIOD_MS[parts.FREQ];
        const expected = reference.between(new Date(fromMs), new Date(toMs), true);
        expect(listStarts(compiledRule, fromMs, toMs)).toEqual(
          expected.map((time) => time.epochMilliseconds),
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
