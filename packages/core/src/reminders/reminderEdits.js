import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { formatEventTime } from '../calendar/eventTimes.js';
import {
  getInstantMs,
  getLocalDate,
  getLocalTime,
  getPresetDates,
  getWeekday,
} from '../time/localDates.js';
import { createResumeChanges } from './groupReminders.js';
import { findReminderTime } from './reminderTimes.js';

/**
 * A schedule as the editor shows it. `weekdays` counts only when `freq` is `weekly`.
 * @typedef {{date: string, time: string, freq: string | null, weekdays: number[]}} ScheduleParts
 * @typedef {{nowMs: number, timeZone: string}} Clock
 */

const MIN_LEAD_MS = 15 * MINUTE_MS;
const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';

const splitInstant = (instantMs, timeZone) => ({
  date: getLocalDate(instantMs, timeZone),
  time: getLocalTime(instantMs, timeZone),
});

/**
 * @param {{fireAt: number, repeat: object | null}} reminder
 * @param {string} timeZone
 * @returns {ScheduleParts} For a repeating reminder, its anchor rather than an occurrence.
 */
export function splitReminderSchedule({ fireAt, repeat }, timeZone) {
  if (!repeat) return { ...splitInstant(fireAt, timeZone), freq: null, weekdays: [] };
  const { startDate: date, time, freq, weekdays } = repeat;
  const hasImplicitDay = freq === 'weekly' && weekdays.length === 0;
  return { date, time, freq, weekdays: hasImplicitDay ? [getWeekday(date)] : weekdays };
}

/**
 * @param {ScheduleParts} parts
 * @param {string} timeZone
 * @returns {{fireAt: number, repeat: object | null}} The inverse of `splitReminderSchedule`.
 */
export function joinReminderSchedule({ date, time, freq, weekdays }, timeZone) {
  const days = freq === 'weekly' ? [...weekdays].sort() : [];
  return {
    fireAt: getInstantMs(date, time, timeZone),
    repeat: freq && { freq, weekdays: days, startDate: date, time },
  };
}

/**
 * @param {{fireAt: number, repeat: object | null, doneUntil?: number | null}} reminder
 * @param {Clock} clock
 * @param {number} maxCount
 * @returns {number[]} The next occurrences.
 */
export function listReminderTimes(reminder, { nowMs, timeZone }, maxCount) {
  const times = [];
  while (times.length < maxCount) {
    const timeMs = findReminderTime(reminder, times.at(-1) ?? nowMs, timeZone);
    if (timeMs === null) break;
    times.push(timeMs);
  }
  return times;
}

/** @type {(changes: object) => boolean} */
export const hasScheduleChange = (changes) => 'fireAt' in changes || 'repeat' in changes;

/**
 * Completes an editor's changes. A new schedule starts now: none of its earlier occurrences is due,
 * and none of its later ones is done.
 * @param {{fields: object, changes: object, baseRecord?: object}} edit `changes` holds those of
 *   `fields` that differ from `baseRecord`, or all of them without one.
 * @param {Clock} clock
 * @returns {object} The fields to write.
 */
export function planReminderEdit({ fields, changes, baseRecord }, { nowMs, timeZone }) {
  if (!hasScheduleChange(changes)) {
    return { ...changes, ...(changes.active && createResumeChanges(baseRecord, nowMs)) };
  }
  const { fireAt, repeat } = fields;
  return {
    ...changes,
    fireAt: findReminderTime({ fireAt, repeat }, nowMs, timeZone) ?? fireAt,
    repeat,
    doneUntil: repeat && nowMs,
  };
}

/**
 * @param {Clock} clock
 * @returns {{date: string, time: string}} The first whole hour that is over 15 minutes away.
 */
export function getDefaultReminderTime({ nowMs, timeZone }) {
  const { date, time } = splitInstant(nowMs + MIN_LEAD_MS, timeZone);
  const localMs = Date.parse(`${date}T${time.slice(0, 2)}:00Z`) + HOUR_MS;
  return {
    date: formatEventTime(localMs, true),
    time: formatEventTime(localMs, false).slice(11, 16),
  };
}

/**
 * @param {Clock} clock
 * @returns {{id: string, date: string, time: string}[]} Shortcuts, each later than the one before.
 */
export function listReminderPresets({ nowMs, timeZone }) {
  const { today, tomorrow, nextWeek } = getPresetDates(getLocalDate(nowMs, timeZone));
  const candidates = [
    { id: 'quarterHour', ...splitInstant(nowMs + MIN_LEAD_MS, timeZone) },
    { id: 'hour', ...splitInstant(nowMs + HOUR_MS, timeZone) },
    { id: 'evening', date: today, time: EVENING_TIME },
    { id: 'tomorrow', date: tomorrow, time: MORNING_TIME },
    { id: 'nextWeek', date: nextWeek, time: MORNING_TIME },
  ];
  const presets = [];
  let previousMs = nowMs;
  for (const preset of candidates) {
    const instantMs = getInstantMs(preset.date, preset.time, timeZone);
    if (instantMs <= previousMs) continue;
    presets.push(preset);
    previousMs = instantMs;
  }
  return presets;
}
