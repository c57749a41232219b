import { DAY_MS } from '@daysheaf/config';
import { hasDueTime } from '@daysheaf/core';

/**
 * Allows for what the day and the time zone of an import change.
 * @param {object} record A stored task.
 * @param {import('../importTypes.js').ImportedTask} task
 * @returns {boolean} Whether both can come from the same date in a file.
 */
export function hasSameDueAt(record, { dueAt = null, isDueInferred }) {
  if (record.dueAt === dueAt || record.repeat) return true;
  if (!record.dueAt || !dueAt) return false;
  if (isDueInferred) return true;
  const distanceMs = Math.abs(Date.parse(dueAt) - Date.parse(record.dueAt));
  return hasDueTime(dueAt) && distanceMs < DAY_MS;
}
