import { DAY_MS } from '@daysheaf/config';
import { formatEventTime, getLocalDate, getLocalTime, joinRule } from '@daysheaf/core';
import { parseTimestamp } from '../parseTimestamp.js';
import { formatInstant } from '../taskTimes.js';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];
const WEEKDAY_PATTERN = /(MON|TUES|WEDNES|THURS|FRI|SATUR|SUN)DAY/g;

/**
 * @param {number} timeMs
 * @param {string} timeZone
 * @returns {string | null} The day that starts at `timeMs`, in UTC or else in `timeZone`.
 */
export function findStartedDay(timeMs, timeZone) {
  if (timeMs % DAY_MS === 0) return formatEventTime(timeMs, true);
  return getLocalTime(timeMs, timeZone) === '00:00' ? getLocalDate(timeMs, timeZone) : null;
}

/**
 * Reads `scheduled_time`, which newer exports have instead of `due`, and which can have a time.
 * @param {object} item
 * @param {string} timeZone
 * @returns {string | null} A `dueAt`.
 */
export function readScheduledTime({ scheduled_time: times }, timeZone) {
  if (!Array.isArray(times)) return null;
  const timeMs = parseTimestamp((times.find((time) => time?.current) ?? times.at(-1))?.start);
  if (timeMs === undefined) return null;
  return findStartedDay(timeMs, timeZone) ?? formatInstant(timeMs);
}

/**
 * Converts the schedule of one of a list's `recurrences`. Google does not document the details of
 * an interval, so only the names of weekdays are taken from them, and the rest from `date`.
 * @param {object} schedule
 * @param {string} date That of an occurrence.
 * @param {string} timeZone
 * @returns {string | null} An RRULE value.
 */
export function convertSchedule({ interval, end_condition: end }, date, timeZone) {
  const frequency = FREQUENCIES.find((name) => interval?.[name]);
  const endMs = parseTimestamp(end?.date_boundary);
  if (!frequency || (end && Object.keys(end).length > 0 && endMs === undefined)) return null;
  const details = JSON.stringify(interval[frequency]).toUpperCase();
  const weekdays = (details.match(WEEKDAY_PATTERN) ?? []).map((name) => name.slice(0, 2));
  const isLast = /LAST|-1/.test(details);
  const weekNumber = isLast ? -1 : Math.ceil(Number(date.slice(8)) / 7);
  const parts = { FREQ: frequency.toUpperCase() };
  if (interval.interval_multiplier > 1) parts.INTERVAL = interval.interval_multiplier;
  if (frequency === 'weekly' && weekdays.length > 0) parts.BYDAY = weekdays.join(',');
  if (frequency === 'monthly' && weekdays.length > 0) parts.BYDAY = weekNumber + weekdays[0];
  else if (frequency === 'monthly' && isLast) parts.BYMONTHDAY = -1;
  if (endMs !== undefined) {
    parts.UNTIL = (findStartedDay(endMs, timeZone) ?? getLocalDate(endMs, timeZone)).replaceAll(
      '-',
      '',
    );
  }
  return joinRule(parts);
}
