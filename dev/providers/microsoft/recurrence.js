import * as v from 'valibot';
import { assertRequest } from '../ApiError.js';
import { compileRecurrence } from '../calendar/items.js';
import {
  findIanaZone,
  formatBasicInstant,
  formatDate,
  parseInstantMs,
  toDateTime,
} from '../calendar/times.js';

const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const POSITIONS = { first: 1, second: 2, third: 3, fourth: 4, last: -1 };

const getDayCode = (dayName) => dayName.slice(0, 2).toUpperCase();
const formatDays = ({ daysOfWeek }) => `BYDAY=${daysOfWeek.map(getDayCode)}`;
const formatRelativeDay = (pattern) =>
  `${formatDays(pattern)};BYSETPOS=${POSITIONS[pattern.index]}`;
// In a month that lacks `dayOfMonth`, Outlook uses the last day, where RRULE skips the month.
const formatAbsoluteDay = ({ dayOfMonth }) => `BYMONTHDAY=${dayOfMonth},-1;BYSETPOS=1`;

const RULE_FORMATTERS = {
  daily: () => 'DAILY',
  weekly: (pattern) => `WEEKLY;${formatDays(pattern)};WKST=${getDayCode(pattern.firstDayOfWeek)}`,
  absoluteMonthly: (pattern) => `MONTHLY;${formatAbsoluteDay(pattern)}`,
  relativeMonthly: (pattern) => `MONTHLY;${formatRelativeDay(pattern)}`,
  absoluteYearly: (pattern) => `YEARLY;BYMONTH=${pattern.month};${formatAbsoluteDay(pattern)}`,
  relativeYearly: (pattern) => `YEARLY;BYMONTH=${pattern.month};${formatRelativeDay(pattern)}`,
};

const countSchema = v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);
const dateSchema = v.pipe(v.string(), v.isoDate());
const recurrenceSchema = v.strictObject({
  pattern: v.pipe(
    v.strictObject({
      type: v.picklist(Object.keys(RULE_FORMATTERS)),
      interval: v.pipe(v.number(), v.integer(), v.minValue(1)),
      month: countSchema,
      dayOfMonth: countSchema,
      daysOfWeek: v.optional(v.array(v.picklist(DAY_NAMES))),
      firstDayOfWeek: v.optional(v.picklist(DAY_NAMES), 'sunday'),
      index: v.optional(v.picklist(Object.keys(POSITIONS)), 'first'),
    }),
    v.check(({ type, daysOfWeek }) => !/weekly|relative/.test(type) || daysOfWeek?.length > 0),
    v.check(
      ({ type, dayOfMonth }) => !/absolute/.test(type) || (dayOfMonth > 0 && dayOfMonth <= 31),
    ),
    v.check(({ type, month }) => !/Yearly/.test(type) || (month > 0 && month <= 12)),
  ),
  range: v.pipe(
    v.strictObject({
      type: v.picklist(['noEnd', 'endDate', 'numbered']),
      startDate: dateSchema,
      endDate: v.optional(dateSchema, '0001-01-01'),
      recurrenceTimeZone: v.optional(v.pipe(v.string(), v.check(findIanaZone))),
      numberOfOccurrences: countSchema,
    }),
    v.check(({ type, numberOfOccurrences }) => type !== 'numbered' || numberOfOccurrences > 0),
    v.check(({ type, startDate, endDate }) => type !== 'endDate' || endDate >= startDate),
  ),
});

/** Validates a patternedRecurrence for a series at `times`, and adds the defaults that Graph returns. */
export function parseRecurrence(input, times, zoneName) {
  const { success, output, issues } = v.safeParse(recurrenceSchema, input);
  assertRequest(success, 'ErrorInvalidRequest', `Invalid recurrence: ${issues?.[0].message}`);
  const startsOnTime = output.range.startDate === formatDate(times.startMs, times.timeZone);
  assertRequest(startsOnTime, 'ErrorInvalidRequest', 'range.startDate must be the date of start.');
  return { ...output, range: { recurrenceTimeZone: zoneName, ...output.range } };
}

/** Converts the result of `parseRecurrence` to the lines that `addEvent` takes. */
export function formatRecurrenceLines({ pattern, range }) {
  const parts = [
    `RRULE:FREQ=${RULE_FORMATTERS[pattern.type](pattern)}`,
    `INTERVAL=${pattern.interval}`,
  ];
  if (range.type === 'numbered') parts.push(`COUNT=${range.numberOfOccurrences}`);
  if (range.type === 'endDate') {
    const untilMs = parseInstantMs(
      `${range.endDate}T23:59:59`,
      findIanaZone(range.recurrenceTimeZone),
    );
    parts.push(`UNTIL=${formatBasicInstant(untilMs)}`);
  }
  return [parts.join(';')];
}

/** Converts a seed's RRULE value, which must be one that Outlook can express, to a patternedRecurrence. */
export function convertRule(rule, times) {
  const options = compileRecurrence({ times, recurrence: [`RRULE:${rule}`] }).options();
  const { freq, interval = 1, count, until, byDay, byMonth, byMonthDay, bySetPos, wkst } = options;
  const start = toDateTime(times.startMs, times.timeZone);
  const findDayName = (code) => DAY_NAMES.find((name) => code.endsWith(getDayCode(name)));
  const position = bySetPos?.[0] ?? parseInt(byDay?.[0]);
  const kind = byDay ? 'relative' : 'absolute';
  const type = { MONTHLY: `${kind}Monthly`, YEARLY: `${kind}Yearly` }[freq] ?? freq.toLowerCase();
  return {
    pattern: {
      type,
      interval,
      ...(freq === 'YEARLY' && { month: byMonth?.[0] ?? start.month }),
      ...(type.startsWith('absolute') && { dayOfMonth: byMonthDay?.[0] ?? start.day }),
      ...(type === 'weekly' && {
        daysOfWeek: [DAY_NAMES[start.weekday - 1]],
        firstDayOfWeek: findDayName(wkst ?? 'MO'),
      }),
      ...(byDay && { daysOfWeek: byDay.map(findDayName) }),
      index: Object.keys(POSITIONS).find((name) => POSITIONS[name] === position),
    },
    range: {
      type: 'noEnd',
      startDate: start.toISODate(),
      ...(count && { type: 'numbered', numberOfOccurrences: count }),
      ...(until && {
        type: 'endDate',
        endDate: formatDate(until.epochMilliseconds, times.timeZone),
      }),
    },
  };
}
