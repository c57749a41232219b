import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { shiftDate } from '../time/localDates.js';
import { formatMonthWeekday } from './editing/moveRule.js';
import { formatUntil, readWallTime } from './editing/wallClock.js';
import { eventFieldSchemas } from './eventFieldSchemas.js';
import { floorToDay, formatEventTime, parseEventTime } from './eventTimes.js';
import { compileRule } from './rules/compileRule.js';
import { getImpliedParts } from './rules/createDayFilter.js';
import { parseRule } from './rules/parseRule.js';
import { joinRule, WEEKDAY_CODES } from './rules/ruleParts.js';

/**
 * A rule as the event editor shows it.
 * @typedef {object} RepeatOptions
 * @property {'none' | 'daily' | 'weekly' | 'monthly' | 'yearly'} frequency
 * @property {number} interval
 * @property {number[]} weekdays 1 for Monday to 7 for Sunday; empty means the start's weekday.
 * @property {'day' | 'weekday' | 'lastWeekday'} monthlyMode
 * @property {'never' | 'date' | 'count'} endMode
 * @property {string} endDate The last date that may have an occurrence.
 * @property {number} count
 */

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];
const DEFAULT_COUNT = 10;
const DEFAULT_DURATION = { months: 3 };

function getDayParts({ frequency, weekdays, monthlyMode }, startMs) {
  const start = new Date(startMs);
  const startCode = WEEKDAY_CODES[start.getUTCDay()];
  const BYMONTHDAY = start.getUTCDate();
  if (frequency === 'daily') return {};
  if (frequency === 'yearly') return { BYMONTH: start.getUTCMonth() + 1, BYMONTHDAY };
  if (frequency === 'weekly') {
    const codes = [...weekdays].sort().map((weekday) => WEEKDAY_CODES[weekday % 7]);
    return { BYDAY: codes.join() || startCode };
  }
  if (monthlyMode === 'day') return { BYMONTHDAY };
  return { BYDAY: monthlyMode === 'weekday' ? formatMonthWeekday(startMs) : `-1${startCode}` };
}

/**
 * @param {RepeatOptions} options
 * @param {import('./editing/wallClock.js').EventTimes} times
 * @returns {string | null} An RRULE value that names its days, so that it means the same from any
 *   start.
 */
export function formatRepeatRule(options, times) {
  const { frequency, interval, endMode, endDate, count } = options;
  if (frequency === 'none') return null;
  const start = readWallTime(times);
  return joinRule({
    FREQ: frequency.toUpperCase(),
    ...(Number(interval) !== 1 && { INTERVAL: interval }),
    ...getDayParts(options, start.localMs),
    ...(endMode === 'count' && { COUNT: count }),
    ...(endMode === 'date' && {
      UNTIL: formatUntil(parseEventTime(endDate) + DAY_MS - SECOND_MS, start),
    }),
  });
}

// Returns what decides a rule's days, in a form that equivalent rules share.
function parsePattern(rule, startMs) {
  const { COUNT, UNTIL, WKST, ...pattern } = parseRule(rule);
  const weekdays = Object.keys(pattern.BYDAY ?? {});
  if (pattern.FREQ === 'MONTHLY' && pattern.BYSETPOS && weekdays.length === 1) {
    pattern.BYDAY = { [weekdays[0]]: pattern.BYSETPOS };
    delete pattern.BYSETPOS;
  }
  if (pattern.FREQ === 'WEEKLY' && pattern.INTERVAL > 1 && weekdays.length > 1) {
    pattern.firstWeekday = weekdays.find((weekday) => weekday >= WKST) ?? weekdays[0];
  }
  return { ...pattern, ...getImpliedParts(pattern, startMs) };
}

function readOptions(rule, start) {
  const { FREQ, INTERVAL, COUNT, UNTIL, BYDAY = {} } = parseRule(rule);
  const weekdays = Object.keys(FREQ === 'WEEKLY' ? BYDAY : {}).map(Number);
  const isStartWeekday = isEqual(weekdays, [new Date(start.localMs).getUTCDay()]);
  const { untilMs } = compileRule(rule, start.localMs, start.converter);
  const lastStartMs = start.localMs + floorToDay(untilMs - start.localMs);
  return {
    frequency: FREQ.toLowerCase(),
    interval: INTERVAL,
    weekdays: isStartWeekday ? [] : weekdays.map((weekday) => weekday || 7).sort(),
    ...(COUNT && { endMode: 'count', count: COUNT }),
    ...(UNTIL && { endMode: 'date', endDate: formatEventTime(lastStartMs, true) }),
  };
}

/**
 * @param {string | null} rule
 * @param {import('./editing/wallClock.js').EventTimes} times Of the occurrence being edited.
 * @returns {RepeatOptions | null} Null when no options give that rule for these times.
 */
export function parseRepeatOptions(rule, times) {
  const start = readWallTime(times);
  const defaults = {
    frequency: 'none',
    interval: 1,
    weekdays: [],
    monthlyMode: 'day',
    endMode: 'never',
    endDate: shiftDate(formatEventTime(start.localMs, true), DEFAULT_DURATION),
    count: DEFAULT_COUNT,
  };
  if (rule === null) return defaults;
  if (!v.is(eventFieldSchemas.rule, rule)) return null;
  const options = { ...defaults, ...readOptions(rule, start) };
  if (!FREQUENCIES.includes(options.frequency)) return null;
  const pattern = parsePattern(rule, start.localMs);
  const hasSamePattern = (candidate) =>
    isEqual(parsePattern(formatRepeatRule(candidate, times), start.localMs), pattern);
  const candidates = ['day', 'lastWeekday', 'weekday'].map((monthlyMode) => ({
    ...options,
    monthlyMode,
  }));
  return candidates.find(hasSamePattern) ?? null;
}
