import { DAY_MS } from '@daysheaf/config';
import { IANAZone } from 'luxon';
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
 * @returns {{date: string | null, time: string | null}} The date and `HH:mm` time in `timeZone`.
 */
export function splitDueAt(dueAt, timeZone) {
  if (dueAt === null || !hasDueTime(dueAt)) return { date: dueAt, time: null };
  const instantMs = Date.parse(dueAt);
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
 * @returns {string | null} `dueAt` on a device in `timeZone`. A repeating task keeps the date and
 *   wall-clock time that it has in `repeat.timeZone`.
 */
export function resolveDueAt({ dueAt, repeat }, timeZone) {
  const hasOtherZone =
    repeat && repeat.timeZone !== timeZone && IANAZone.create(repeat.timeZone).isValid;
  return hasOtherZone ? joinDueAt(splitDueAt(dueAt, repeat.timeZone), timeZone) : dueAt;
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
