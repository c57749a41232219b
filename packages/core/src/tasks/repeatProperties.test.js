import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { planCompletion, planRescheduling, planSkip, resolveDueAt } from './index.js';
import { applyPlanner, createRepeatingTask, TIME_ZONES } from './testSupport/taskFixtures.js';

// The oracle tests one day after another with `Date` and `Intl`, and shares no code with core.
// A "day" is a number of days since 1970.

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const FORMATTERS = Object.fromEntries(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

const formatDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
const readWallClockMs = (instantMs, timeZone) =>
  Date.parse(`${FORMATTERS[timeZone].format(instantMs).replace(' ', 'T')}Z`);

function getExpectedDueAt(day, time, timeZone) {
  if (time === null) return formatDay(day);
  const wallMs = Date.parse(`${formatDay(day)}T${time}Z`);
  const candidates = [wallMs - DAY_MS, wallMs + DAY_MS].map(
    (nearbyMs) => wallMs - (readWallClockMs(nearbyMs, timeZone) - nearbyMs),
  );
  const matchMs = candidates.find((instantMs) => readWallClockMs(instantMs, timeZone) === wallMs);
  return new Date(matchMs ?? candidates[0]).toISOString().replace('.000', '');
}

function describeDay(day) {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return {
    day,
    weekday: WEEKDAY_CODES[date.getUTCDay()],
    weekIndex: Math.floor((day + 3) / 7),
    monthIndex: year * 12 + month,
    monthDay: date.getUTCDate(),
    weekOfMonth: Math.ceil(date.getUTCDate() / 7),
    monthLength: new Date(Date.UTC(year, month + 1, 0)).getUTCDate(),
  };
}

function createPattern({ kind, interval, weekdays }, startDay) {
  const start = describeDay(startDay);
  const codes = [...new Set([start.weekday, ...weekdays])];
  const isInMonth = (date, step) => (date.monthIndex - start.monthIndex) % step === 0;
  const isMonthDay = (date) => date.monthDay === Math.min(start.monthDay, date.monthLength);
  const isMonthWeekday = (date) => isInMonth(date, interval) && date.weekday === start.weekday;
  const [frequency, matchesDate] = {
    daily: ['DAILY', (date) => (date.day - startDay) % interval === 0],
    weekly: ['WEEKLY', (date) => (date.day - startDay) % (7 * interval) === 0],
    monthly: ['MONTHLY', (date) => isInMonth(date, interval) && isMonthDay(date)],
    yearly: ['YEARLY', (date) => isInMonth(date, 12 * interval) && isMonthDay(date)],
    weekdays: [
      `WEEKLY;BYDAY=${codes}`,
      (date) => (date.weekIndex - start.weekIndex) % interval === 0 && codes.includes(date.weekday),
    ],
    nthWeekday: [
      `MONTHLY;BYDAY=${start.weekOfMonth}${start.weekday}`,
      (date) => isMonthWeekday(date) && date.weekOfMonth === start.weekOfMonth,
    ],
    lastWeekday: [
      `MONTHLY;BYDAY=-1${start.weekday}`,
      (date) => isMonthWeekday(date) && date.monthDay + 7 > date.monthLength,
    ],
  }[kind];
  return {
    rule: `FREQ=${frequency};INTERVAL=${interval}`,
    findDay(fromDay) {
      let day = Math.max(fromDay, startDay);
      while (!matchesDate(describeDay(day))) day += 1;
      return day;
    },
  };
}

// Month ends, a leap day, and the days on which clocks change in `TIME_ZONES`.
const BOUNDARY_DATES = [
  ...['2027-01-31', '2027-08-31', '2027-12-31', '2028-02-29', '2027-03-14', '2027-03-28'],
  ...['2027-04-04', '2027-09-05', '2027-10-03', '2027-10-31', '2027-11-07'],
];
const INTERVAL_KINDS = ['daily', 'weekly', 'monthly', 'yearly'];
const PLANNERS = { complete: planCompletion, skip: planSkip, reschedule: planRescheduling };

const zoneArbitrary = fc.constantFrom(...TIME_ZONES);
const createSeriesArbitrary = (kinds) =>
  fc.record({
    kind: fc.constantFrom(...kinds),
    interval: fc.constantFrom(1, 1, 2, 3, 5),
    weekdays: fc.subarray(WEEKDAY_CODES),
    startDay: fc
      .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.nat(2))
      .map(([date, daysBefore]) => Date.parse(date) / DAY_MS - daysBefore),
    time: fc.constantFrom(null, '00:00', '00:30', '01:30', '02:15', '09:00', '23:30'),
    timeZone: zoneArbitrary,
  });
const stepArbitrary = fc.record({
  action: fc.constantFrom('complete', 'complete', 'skip', 'reschedule'),
  timeZone: zoneArbitrary,
  delayDays: fc.constantFrom(-3, 0, 0, 0, 1, 40),
  postponedDays: fc.integer({ min: 1, max: 10 }),
  hour: fc.integer({ min: -9, max: 9 }),
});

test.each([
  ['its anchor', false, [...INTERVAL_KINDS, 'weekdays', 'nthWeekday', 'lastWeekday']],
  ['each completion', true, INTERVAL_KINDS],
])('a repeat that counts from %s never drifts', (title, isAfterCompletion, kinds) => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 10 });
  fc.assert(
    fc.property(createSeriesArbitrary(kinds), stepsArbitrary, (series, steps) => {
      const { startDay, time } = series;
      const pattern = createPattern(series, startDay);
      const repeatFields = { time, timeZone: series.timeZone, isAfterCompletion };
      let task = createRepeatingTask(pattern.rule, formatDay(startDay), repeatFields);
      let dueDay = startDay;

      const findNextDay = (action, today) => {
        if (!isAfterCompletion) return pattern.findDay(Math.max(today, dueDay + 1));
        const fromDay = action === 'skip' ? Math.max(today, dueDay) : today;
        return createPattern(series, fromDay).findDay(fromDay + 1);
      };

      for (const { action, timeZone, delayDays, postponedDays, hour } of steps) {
        expect(resolveDueAt(task, timeZone)).toBe(getExpectedDueAt(dueDay, time, timeZone));
        const today = dueDay + delayDays;
        const nowMs = Date.parse(getExpectedDueAt(today, '12:00', timeZone)) + hour * HOUR_MS;
        const date = formatDay(today + postponedDays);
        task = applyPlanner(task, PLANNERS[action], { nowMs, timeZone, date });
        dueDay = action === 'reschedule' ? today + postponedDays : findNextDay(action, today);
        expect(task.dueAt).toBe(getExpectedDueAt(dueDay, time, timeZone));
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
