import { getOrCompute } from '../getOrCompute.js';
import { getInstantMs } from '../time/localDates.js';
import { hasDueTime } from './dueDates.js';

const comparePriority = (left, right) => right.task.priority - left.task.priority;
const compareDueTime = (left, right) => left.dueMs - right.dueMs;
const COMPARATORS = {
  dueDate: (left, right) => compareDueTime(left, right) || comparePriority(left, right),
  priority: (left, right) => comparePriority(left, right) || compareDueTime(left, right),
  completion: (left, right) => right.task.doneAt - left.task.doneAt,
};

// Zone offsets are slow to compute, and an account has few distinct due dates.
const dayEndCache = new Map();

function getDueMs(dueAt, timeZone) {
  if (dueAt === null) return Number.MAX_SAFE_INTEGER;
  if (hasDueTime(dueAt)) return Date.parse(dueAt);
  return getOrCompute(dayEndCache, dueAt + timeZone, () =>
    getInstantMs(dueAt, '23:59:59.999', timeZone),
  );
}

/**
 * Sorts tasks in the same order on every device. Within a day, timed tasks come first; ties keep
 * the order of creation.
 * @param {object[]} tasks
 * @param {'dueDate' | 'priority' | 'completion'} sortOrder
 * @param {string} timeZone
 * @returns {object[]} A sorted copy.
 */
export function sortTasks(tasks, sortOrder, timeZone) {
  const compare = COMPARATORS[sortOrder];
  return tasks
    .map((task) => ({
      task,
      dueMs: sortOrder === 'completion' ? 0 : getDueMs(task.dueAt, timeZone),
    }))
    .sort(
      (left, right) =>
        compare(left, right) ||
        left.task.createdAt - right.task.createdAt ||
        (left.task.id < right.task.id ? -1 : 1),
    )
    .map(({ task }) => task);
}
