import { MINUTE_MS } from '@daysheaf/config';
import { getInstantMs } from '../time/localDates.js';
import { getDeadlineMs, getDueParts, hasDueTime } from './dueDates.js';

/**
 * @param {object} task
 * @param {string} timeZone
 * @returns {number | null} When the task's open occurrence notifies: `reminderMinutes` before a due
 *   time, or at `reminderTime` on a due date without a time.
 */
export function getTaskReminderTime(task, timeZone) {
  const { done, dueAt, reminderMinutes, reminderTime } = task;
  if (done || dueAt === null) return null;
  if (!hasDueTime(dueAt)) {
    return reminderTime && getInstantMs(getDueParts(task, timeZone).date, reminderTime, timeZone);
  }
  if (reminderMinutes === null) return null;
  return getDeadlineMs(task, timeZone) - reminderMinutes * MINUTE_MS;
}
