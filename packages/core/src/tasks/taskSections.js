import { getLocalDate } from '../time/localDates.js';
import { getDeadlineReader } from './getDeadlineReader.js';

/** Section ids in display order. */
export const TASK_SECTION_IDS = Object.freeze(['overdue', 'today', 'upcoming', 'noDate', 'done']);

/**
 * Assigns every task to exactly one section. A task with a date and no time is overdue from the
 * next local midnight.
 * @param {object[]} tasks
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {Record<string, object[]>} Tasks by section id, in their given order.
 */
export function groupTasksBySection(tasks, { nowMs, timeZone }) {
  const getDeadlineMs = getDeadlineReader(timeZone);
  const todayEndMs = getDeadlineMs({ dueAt: getLocalDate(nowMs, timeZone) });
  const getSectionId = (task) => {
    if (task.done) return 'done';
    if (task.dueAt === null) return 'noDate';
    const deadlineMs = getDeadlineMs(task);
    if (deadlineMs < nowMs) return 'overdue';
    return deadlineMs <= todayEndMs ? 'today' : 'upcoming';
  };

  const sections = Object.fromEntries(TASK_SECTION_IDS.map((sectionId) => [sectionId, []]));
  for (const task of tasks) sections[getSectionId(task)].push(task);
  return sections;
}
