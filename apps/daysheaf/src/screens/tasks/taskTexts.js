import { hasDueTime, resolveDueAt } from '@daysheaf/core';

/** The list of the tasks that are in no other. */
export const INBOX = { id: null, name: 'Inbox' };

/** @returns {{value: string | null, label: string, colour?: string}} A list as a choice. */
export const convertToOption = ({ id, name, colour }) => ({ value: id, label: name, colour });

/** @returns {string} The date, and any time, at which `task` is due on this device. */
export function describeDueAt(task, formatter) {
  const dueAt = resolveDueAt(task, formatter.timeZone);
  return hasDueTime(dueAt)
    ? formatter.formatInstant(Date.parse(dueAt))
    : formatter.formatRelativeDate(dueAt);
}

/** @returns {{value: number, total: number, label: string}} The props of a `ProgressMeter`. */
export function getSubtaskProgress(subtasks, { formatNumber }) {
  const value = subtasks.filter(({ done }) => done).length;
  const total = subtasks.length;
  return { value, total, label: `${formatNumber(value)} of ${formatNumber(total)} done` };
}
