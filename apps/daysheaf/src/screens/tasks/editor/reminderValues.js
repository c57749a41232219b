import { parseTimeOfDay } from '@daysheaf/core';
import { INVALID_TIME_MESSAGE } from '@daysheaf/ui';

/** @returns {boolean} Whether `reminderTime` applies, rather than `reminderMinutes`. */
export const hasOnlyDueDate = ({ dueDate, dueTime }) => dueDate !== null && dueTime.trim() === '';

/** @returns {object} The input values of the task's reminder. `reminderTime` is null or text. */
export function convertToReminderValues({ reminderMinutes, reminderTime }, { formatTimeOfDay }) {
  return { reminderMinutes, reminderTime: reminderTime && formatTimeOfDay(reminderTime) };
}

/** @returns {object} The task fields of `values`. An unreadable time leaves that of `task`. */
export function convertToReminderFields({ reminderMinutes, reminderTime: text }, task) {
  const reminderTime = text === null ? null : (parseTimeOfDay(text) ?? task.reminderTime);
  return { reminderMinutes, reminderTime };
}

/** @returns {string | false} The message for an unreadable `reminderTime` that is shown. */
export function findReminderError(values) {
  const isShown = hasOnlyDueDate(values) && values.reminderTime !== null;
  return isShown && !parseTimeOfDay(values.reminderTime) && INVALID_TIME_MESSAGE;
}
