import { DAY_MS } from '@daysheaf/config';
import { findReminderTime } from './reminderTimes.js';

/**
 * @typedef {object} ReminderStatus
 * @property {object} reminder
 * @property {number | null} dueAt The latest occurrence that has fired and is not done.
 * @property {number | null} nextAt The next occurrence that is not done, also while paused.
 */

// The longest gap between two occurrences, with a day to spare for daylight saving.
const LOOKBACK_DAYS = { daily: 2, weekly: 8, monthly: 32, yearly: 367 };

// A result holds from the time of its computation until its `nextAt`, in one time zone.
function memoizeUntilNext(computeResult) {
  const cache = new WeakMap();
  return (key, { nowMs, timeZone }) => {
    const entry = cache.get(key);
    const isValid = entry?.timeZone === timeZone && nowMs >= entry.fromMs && nowMs < entry.untilMs;
    if (isValid) return entry.result;
    const result = computeResult(key, { nowMs, timeZone });
    cache.set(key, { result, timeZone, fromMs: nowMs, untilMs: result.nextAt ?? Infinity });
    return result;
  };
}

const getReminderStatus = memoizeUntilNext((reminder, { nowMs, timeZone }) => {
  const { repeat, active } = reminder;
  const fromMs = repeat ? nowMs - LOOKBACK_DAYS[repeat.freq] * DAY_MS : 0;
  let dueAt = null;
  let nextAt = findReminderTime(reminder, fromMs, timeZone);
  while (nextAt !== null && nextAt <= nowMs) {
    if (active) dueAt = nextAt;
    nextAt = findReminderTime(reminder, nextAt, timeZone);
  }
  return { reminder, dueAt, nextAt };
});

const sortStatuses = (statuses, getKey) =>
  statuses.sort(
    (left, right) =>
      (left.dueAt === null) - (right.dueAt === null) ||
      getKey(left) - getKey(right) ||
      (left.reminder.id < right.reminder.id ? -1 : 1),
  );

/**
 * Sorts reminders into `ReminderStatus` lists, each with its due ones first. `due` repeats those of
 * `upcoming` and `past`, latest first. The result and each status keep their identity until their
 * records change or their `nextAt` passes, so most clock ticks cost nothing.
 * @type {(reminders: object[], clock: {nowMs: number, timeZone: string}) => {
 *   due: ReminderStatus[], upcoming: ReminderStatus[], paused: ReminderStatus[],
 *   past: ReminderStatus[], nextAt: number}}
 */
export const groupReminders = memoizeUntilNext((reminders, clock) => {
  const statuses = reminders.map((reminder) => getReminderStatus(reminder, clock));
  const future = statuses.filter(({ nextAt }) => nextAt !== null);
  const past = statuses.filter(({ nextAt }) => nextAt === null);
  const due = statuses.filter(({ dueAt }) => dueAt !== null);
  sortStatuses(future, ({ nextAt }) => nextAt);
  return {
    due: sortStatuses(due, ({ dueAt }) => -dueAt),
    upcoming: future.filter(({ reminder }) => reminder.active),
    paused: future.filter(({ reminder }) => !reminder.active),
    past: sortStatuses(past, ({ reminder }) => -reminder.fireAt),
    nextAt: future.reduce((earliestMs, { nextAt }) => Math.min(earliestMs, nextAt), Infinity),
  };
});

/**
 * @param {object} reminder
 * @param {number} nowMs
 * @returns {object} The changes that resume it, without the repeats that passed while it was paused.
 */
export function createResumeChanges({ repeat, doneUntil }, nowMs) {
  return { active: true, ...(repeat && { doneUntil: Math.max(doneUntil ?? 0, nowMs) }) };
}
