import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { getMonthStart, shiftDate } from '../../time/localDates.js';
import { formatEventTime } from '../eventTimes.js';
import { getZoneConverter } from '../zoneConverters.js';

/**
 * @typedef {object} Day
 * @property {string} date
 * @property {number} localMs Its midnight in local milliseconds.
 * @property {number} fromMs
 * @property {number} toMs Exclusive.
 * @property {{instantMs: number, beforeMs: number, afterMs: number} | null} clockChange At
 *   `instantMs`, the time of day jumps from `beforeMs` to `afterMs`.
 */

const VIEW_STEPS = {
  day: ['days', 1],
  week: ['days', 7],
  month: ['months', 1],
  agenda: ['months', 1],
};

/** The names of the calendar's views. */
export const VIEWS = Object.keys(VIEW_STEPS);

/**
 * @param {unknown} text For example, a URL parameter.
 * @returns {boolean} Whether it is an existing `YYYY-MM-DD` date well inside the storable years.
 */
export function isShowableDate(text) {
  return /^[1-8]\d{3}-\d\d-\d\d$/.test(text) && shiftDate(text, {}) === text;
}

function findClockChange({ localMs, fromMs, toMs }, { getOffsetMs }) {
  if (toMs - fromMs === DAY_MS) return null;
  const offsetBeforeMs = localMs - fromMs;
  let lowMs = fromMs;
  let instantMs = toMs;
  while (lowMs < instantMs) {
    const middleMs = lowMs + Math.floor((instantMs - lowMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (getOffsetMs(middleMs) === offsetBeforeMs) lowMs = middleMs + MINUTE_MS;
    else instantMs = middleMs;
  }
  return { instantMs, beforeMs: instantMs - fromMs, afterMs: DAY_MS - (toMs - instantMs) };
}

function createDay(localMs, converter) {
  const day = {
    date: formatEventTime(localMs, true),
    localMs,
    fromMs: converter.toEpochMs(localMs),
    toMs: converter.toEpochMs(localMs + DAY_MS),
  };
  return { ...day, clockChange: findClockChange(day, converter) };
}

function getDayBounds(view, date, firstWeekday) {
  const isMonthly = VIEW_STEPS[view][0] === 'months';
  const first = new Date(isMonthly ? getMonthStart(date) : date);
  const last = new Date(first);
  if (isMonthly) last.setUTCMonth(first.getUTCMonth() + 1, 0);
  if (view === 'day' || view === 'agenda') return [first.getTime(), last.getTime()];
  const getWeekStartMs = (day) => day - ((day.getUTCDay() - firstWeekday + 7) % 7) * DAY_MS;
  return [getWeekStartMs(first), getWeekStartMs(last) + 6 * DAY_MS];
}

/**
 * Lists the days that a view shows around `date`. The month view has whole weeks.
 * @param {{view: 'day' | 'week' | 'month' | 'agenda', date: string, firstWeekday: number,
 *   timeZone: string}} selection `firstWeekday` is 1 for Monday to 7 for Sunday.
 * @returns {{view: string, date: string, days: Day[],
 *   range: {fromMs: number, toMs: number, timeZone: string}}}
 */
export function getPeriod({ view, date, firstWeekday, timeZone }) {
  const converter = getZoneConverter({ timeZone });
  const [firstMs, lastMs] = getDayBounds(view, date, firstWeekday);
  const days = Array.from({ length: (lastMs - firstMs) / DAY_MS + 1 }, (_, index) =>
    createDay(firstMs + index * DAY_MS, converter),
  );
  return { view, date, days, range: { fromMs: days[0].fromMs, toMs: days.at(-1).toMs, timeZone } };
}

/**
 * @param {{view: string, date: string}} period
 * @param {1 | -1} direction
 * @returns {string} The corresponding date in the next or the previous period; for the agenda,
 *   which opens at its date, the first of the month.
 */
export function getAdjacentDate({ view, date }, direction) {
  const [unit, count] = VIEW_STEPS[view];
  if (unit === 'days') return formatEventTime(Date.parse(date) + direction * count * DAY_MS, true);
  return shiftDate(view === 'agenda' ? getMonthStart(date) : date, { months: direction });
}

// 5 January 1970, day 4 of the epoch, was a Monday.
const getOriginMs = (firstWeekday) => (3 + firstWeekday) * DAY_MS;

/**
 * Numbers the periods of a view consecutively.
 * @param {{view: string, date: string}} period
 * @param {number} firstWeekday
 * @returns {number}
 */
export function getPeriodIndex({ view, date }, firstWeekday) {
  const [unit, count] = VIEW_STEPS[view];
  const day = new Date(date);
  if (unit === 'months') return day.getUTCFullYear() * 12 + day.getUTCMonth();
  return Math.floor((day - getOriginMs(firstWeekday)) / (count * DAY_MS));
}

/**
 * @param {string} view
 * @param {number} index A result of `getPeriodIndex`.
 * @param {number} firstWeekday
 * @returns {string} The first date of that day, week or month.
 */
export function getPeriodDate(view, index, firstWeekday) {
  const [unit, count] = VIEW_STEPS[view];
  const localMs =
    unit === 'months'
      ? Date.UTC(Math.floor(index / 12), index % 12)
      : getOriginMs(firstWeekday) + index * count * DAY_MS;
  return formatEventTime(localMs, true);
}
