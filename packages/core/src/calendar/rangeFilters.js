import { DAY_MS } from '@daysheaf/config';
import { canOverlapRange, getEventBounds, MAX_OFFSET_MS } from './eventBounds.js';
import {
  formatEventTime,
  MAX_EVENT_TIME_MS,
  MIN_EVENT_TIME_MS,
  parseEventTime,
} from './eventTimes.js';

// Matches a rule whose occurrences all have the day of the month of the series' start.
const FIXED_DAY_RULE_PATTERN = /^(?!.*BY).*FREQ=(YEARLY|MONTHLY)/;
const MAX_MONTH_DAY_FILTER_MS = 14 * DAY_MS;

const formatDate = (timeMs) =>
  formatEventTime(Math.min(Math.max(timeMs, MIN_EVENT_TIME_MS), MAX_EVENT_TIME_MS), true);
const getMonthDay = (time) => time.slice('YYYY-MM-'.length, 'YYYY-MM-DD'.length);

/**
 * Creates a test that rejects stored times which cannot overlap a range in any zone. Stored times
 * sort as strings, so it parses no date.
 * @param {number} fromMs
 * @param {number} toMs
 * @returns {(times: {start: string, end: string}) => boolean}
 */
export function createTimesFilter(fromMs, toMs) {
  const minDate = formatDate(fromMs - MAX_OFFSET_MS - DAY_MS);
  const exclusiveMaxMs = toMs + MAX_OFFSET_MS + DAY_MS;
  const exclusiveMaxDate = exclusiveMaxMs > MAX_EVENT_TIME_MS ? null : formatDate(exclusiveMaxMs);
  return ({ start, end }) =>
    (end >= minDate || start >= minDate) && (exclusiveMaxDate === null || start < exclusiveMaxDate);
}

function staysOnStartMonthDay({ start, end, recurrence: { rules }, extraDates, overrides }) {
  return (
    rules.length === 1 &&
    extraDates.length + overrides.length === 0 &&
    FIXED_DAY_RULE_PATTERN.test(rules[0]) &&
    !start.endsWith('Z') &&
    !end.endsWith('Z') &&
    parseEventTime(end) - parseEventTime(start) <= DAY_MS
  );
}

/**
 * Creates a test that rejects series which cannot overlap a range, without compiling them. Most
 * endless series are birthdays and monthly dates, which a short range rejects by day of the month.
 * @param {number} fromMs
 * @param {number} toMs
 * @returns {(event: object) => boolean}
 */
export function createSeriesFilter(fromMs, toMs) {
  const isWithinBounds = (event) => canOverlapRange(getEventBounds(event), fromMs, toMs);
  if (toMs - fromMs > MAX_MONTH_DAY_FILTER_MS) return isWithinBounds;
  const monthDays = new Set();
  const lastMs = toMs + MAX_OFFSET_MS + DAY_MS;
  for (let timeMs = fromMs - MAX_OFFSET_MS - DAY_MS; timeMs < lastMs; timeMs += DAY_MS) {
    monthDays.add(getMonthDay(formatDate(timeMs)));
  }
  return (event) =>
    (monthDays.has(getMonthDay(event.start)) || !staysOnStartMonthDay(event)) &&
    isWithinBounds(event);
}
