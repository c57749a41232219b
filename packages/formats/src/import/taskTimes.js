import { LIMITS, MINUTE_MS } from '@daysheaf/config';
import { formatUtcTime, hasDueTime, splitDueAt } from '@daysheaf/core';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/**
 * @param {number} epochMs
 * @returns {string} An instant in whole minutes. Tasks.org marks a time of day with one second.
 */
export const formatInstant = (epochMs) =>
  formatUtcTime(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS);

/** @type {(date: string) => string} For example `14 September`. */
export const formatDayAndMonth = (date) =>
  `${Number(date.slice(8))} ${MONTHS[date.slice(5, 7) - 1]}`;

/**
 * @param {string} dueAt
 * @param {string} timeZone
 * @returns {string} For example `14 September 2027 at 09:00`, whichever way the file spelt it.
 */
export function describeDueAt(dueAt, timeZone) {
  const { date, time } = splitDueAt(dueAt, timeZone);
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}${time ? ` at ${time}` : ''}`;
}

/**
 * A task has one reminder: before its due time, or on its due date.
 * @param {string} reminderAt An instant.
 * @param {string | null} dueAt
 * @param {string} timeZone
 * @returns {{reminderMinutes: number} | {reminderTime: string} | null} Null for any other instant.
 */
export function fitReminder(reminderAt, dueAt, timeZone) {
  if (!dueAt) return null;
  if (!hasDueTime(dueAt)) {
    const { date, time } = splitDueAt(reminderAt, timeZone);
    return date === dueAt ? { reminderTime: time } : null;
  }
  const reminderMinutes = Math.round((Date.parse(dueAt) - Date.parse(reminderAt)) / MINUTE_MS);
  const isInRange = reminderMinutes >= 0 && reminderMinutes <= LIMITS.taskReminderMinutes;
  return isInRange ? { reminderMinutes } : null;
}
