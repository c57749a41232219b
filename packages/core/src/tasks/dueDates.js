import { DAY_MS } from '@daysheaf/config';
import { IANAZone } from 'luxon';
import { formatEventTime } from '../calendar/eventTimes.js';
import { getZoneConverter } from '../calendar/zoneConverters.js';
import { getInstantMs, getLocalDate, getLocalTime } from '../time/localDates.js';

/**
 * @param {string} dueAt
 * @returns {boolean} Whether `dueAt` is an instant rather than a date.
 */
export function hasDueTime(dueAt) {
  return dueAt.length > 'YYYY-MM-DD'.length;
}

/**
 * @param {string | null} dueAt
 * @param {string} timeZone
 * @returns {{date: string | null, time: string | null}} The date and `HH:mm` time in `timeZone`. A
 *   day past the end of its month, which the schema admits, is read as a day of the next month.
 */
export function splitDueAt(dueAt, timeZone) {
  if (dueAt === null) return { date: null, time: null };
  const instantMs = Date.parse(dueAt);
  if (!hasDueTime(dueAt)) return { date: formatEventTime(instantMs, true), time: null };
  return { date: getLocalDate(instantMs, timeZone), time: getLocalTime(instantMs, timeZone) };
}

/**
 * Inverse of `splitDueAt`. A date without a time stays a date, so it never shifts between zones.
 * @param {{date: string | null, time: string | null}} parts
 * @param {string} timeZone
 * @returns {string | null}
 */
export function joinDueAt({ date, time }, timeZone) {
  if (date === null || time === null) return date;
  return new Date(getInstantMs(date, time, timeZone)).toISOString().replace('.000Z', 'Z');
}

/**
 * @param {{dueAt: string | null, repeat?: object | null}} task
 * @param {string} timeZone
 * @returns {{date: string | null, time: string | null}} Like `getDueParts`, but an occurrence that
 *   daylight saving moved has the date and time for which it was scheduled.
 */
export function getScheduledParts({ dueAt, repeat }, timeZone) {
  if (!repeat || !IANAZone.create(repeat.timeZone).isValid) return splitDueAt(dueAt, timeZone);
  const parts = splitDueAt(dueAt, repeat.timeZone);
  if (!parts.time || !repeat.time || parts.time === repeat.time) return parts;
  const daysMs = parts.time < repeat.time ? DAY_MS : 0;
  const date = formatEventTime(Date.parse(parts.date) - daysMs, true);
  const scheduledParts = { date, time: repeat.time };
  return joinDueAt(scheduledParts, repeat.timeZone) === dueAt ? scheduledParts : parts;
}

/**
 * @param {{dueAt: string | null, repeat?: object | null}} task
 * @param {string} timeZone
 * @returns {string | null} `dueAt` on a device in `timeZone`. A repeating task keeps the date and
 *   wall-clock time that it has in `repeat.timeZone`.
 */
export function resolveDueAt(task, timeZone) {
  const { dueAt, repeat } = task;
  const hasOtherZone = repeat && repeat.timeZone !== timeZone;
  if (dueAt === null || (hasDueTime(dueAt) && !hasOtherZone)) return dueAt;
  return joinDueAt(getScheduledParts(task, timeZone), timeZone);
}

/**
 * @param {object} task
 * @param {string} timeZone
 * @returns {number} The last instant at which the task is not overdue.
 */
export function getDeadlineMs(task, timeZone) {
  if (task.dueAt === null) return Number.MAX_SAFE_INTEGER;
  if (hasDueTime(task.dueAt)) return Date.parse(resolveDueAt(task, timeZone));
  return getZoneConverter({ timeZone }).toEpochMs(Date.parse(task.dueAt) + DAY_MS) - 1;
}

/**
 * @param {object} task
 * @param {string} timeZone
 * @returns {{date: string | null, time: string | null}} When the task is due in `timeZone`.
 */
export function getDueParts(task, timeZone) {
  return splitDueAt(resolveDueAt(task, timeZone), timeZone);
}
