import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { formatEventTime } from '../calendar/eventTimes.js';
import { WEEKDAY_CODES } from '../calendar/rules/ruleParts.js';
import { findRepeatDate } from './findRepeatDate.js';
import { getInstantMs, getLocalDate } from './localDates.js';

// A time that daylight saving skips can move into the next day.
const MAX_SHIFT_MS = 2 * HOUR_MS;

/** @type {(weekdays: number[]) => string} The RRULE value for 1 (Monday) to 7 (Sunday). */
export const createWeeklyRule = (weekdays) =>
  `FREQ=WEEKLY;BYDAY=${weekdays.map((weekday) => WEEKDAY_CODES[weekday % 7])}`;

/**
 * Finds the first occurrence after `afterMs` of a schedule that follows the wall clock.
 * @param {{rule: string, startDate: string, getTime: (date: string) => string | null}} schedule
 *   `getTime` returns the `HH:mm` time on a date, or null to omit the date.
 * @param {number} afterMs
 * @param {string} timeZone
 * @returns {{date: string, instantMs: number} | null}
 */
export function findRepeatInstant(schedule, afterMs, timeZone) {
  let date = findRepeatDate(schedule, getLocalDate(afterMs - MAX_SHIFT_MS, timeZone));
  while (date !== null) {
    const time = schedule.getTime(date);
    const instantMs = time === null ? -Infinity : getInstantMs(date, time, timeZone);
    if (instantMs > afterMs) return { date, instantMs };
    date = findRepeatDate(schedule, formatEventTime(Date.parse(date) + DAY_MS, true));
  }
  return null;
}
