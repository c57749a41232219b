import { getDateRange, getLocalDate } from '../time/localDates.js';
import { hasDueTime } from './dueDates.js';

/** Section ids in display order. */
export const TASK_SECTION_IDS = Object.freeze(['overdue', 'today', 'upcoming', 'noDate', 'done']);

/**
 * Assigns every task to exactly one section. A task with a date and no time is overdue from the
 * next local midnight.
 * @param {object[]} tasks
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {Record<string, object[]>} Unsorted tasks by section id.
 */
export function groupTasksBySection(tasks, { nowMs, timeZone }) {
  const today = getLocalDate(nowMs, timeZone);
  const tomorrowStartMs = getDateRange(today, { days: 1 }, timeZone).toMs;
  const getSectionId = ({ done, dueAt }) => {
    if (done) return 'done';
    if (dueAt === null) return 'noDate';
    if (hasDueTime(dueAt)) {
      const dueMs = Date.parse(dueAt);
      if (dueMs < nowMs) return 'overdue';
      return dueMs < tomorrowStartMs ? 'today' : 'upcoming';
    }
    if (dueAt < today) return 'overdue';
    return dueAt === today ? 'today' : 'upcoming';
  };

  const sections = Object.fromEntries(TASK_SECTION_IDS.map((sectionId) => [sectionId, []]));
  for (const task of tasks) sections[getSectionId(task)].push(task);
  return sections;
}

/**
 * @param {boolean} isDone
 * @param {number} nowMs
 * @returns {{done: boolean, doneAt: number | null}} The changes that tick or untick a task.
 */
export function createCompletionChanges(isDone, nowMs) {
  return { done: isDone, doneAt: isDone ? nowMs : null };
}
