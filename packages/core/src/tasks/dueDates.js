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
