import { MINUTE_MS } from '@daysheaf/config';
import { formatEventTime, formatUtcTime, splitDueAt } from '@daysheaf/core';
import { getEpochMs } from './itemProperties.js';

/** @typedef {import('../../icalendar/timeValues.js').TimeValue} TimeValue */

/**
 * @param {number} epochMs
 * @returns {string} An instant in whole minutes. Tasks.org marks a time of day with one second.
 */
export const formatInstant = (epochMs) =>
  formatUtcTime(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS);

/**
 * @param {TimeValue} time
 * @param {string} timeZone The user's.
 * @returns {string} A value of `dueAt`.
 */
export function formatDueAt(time, timeZone) {
  return time.isDate
    ? formatEventTime(time.localMs, true)
    : formatInstant(getEpochMs(time, timeZone));
}

/**
 * @param {string} dueAt
 * @param {string} timeZone The user's.
 * @returns {string} `2027-03-10` or `2027-03-10 09:00`, for a task's notes.
 */
export function describeDueAt(dueAt, timeZone) {
  const { date, time } = splitDueAt(dueAt, timeZone);
  return time ? `${date} ${time}` : date;
}
