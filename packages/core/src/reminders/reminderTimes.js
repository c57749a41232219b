import { createWeeklyRule, findRepeatInstant } from '../time/findRepeatInstant.js';

/**
 * @param {{freq: string, weekdays: number[]}} repeat
 * @returns {string} An RRULE value. A weekly rule without days repeats on its start's weekday.
 */
export function getReminderRule({ freq, weekdays }) {
  const hasWeekdays = freq === 'weekly' && weekdays.length > 0;
  return hasWeekdays ? createWeeklyRule(weekdays) : `FREQ=${freq.toUpperCase()}`;
}

/**
 * @param {{fireAt: number, repeat: object | null, doneUntil?: number | null}} reminder
 * @param {number} afterMs
 * @param {string} timeZone
 * @returns {number | null} The first occurrence after `afterMs` that is not done.
 */
export function findReminderTime({ fireAt, repeat, doneUntil }, afterMs, timeZone) {
  const fromMs = Math.max(afterMs, doneUntil ?? 0);
  if (!repeat) return fireAt > fromMs ? fireAt : null;
  const { startDate, time } = repeat;
  const schedule = { rule: getReminderRule(repeat), startDate, getTime: () => time };
  return findRepeatInstant(schedule, fromMs, timeZone)?.instantMs ?? null;
}
