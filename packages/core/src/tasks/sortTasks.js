import { getDeadlineMs } from './dueDates.js';

const comparePriority = (left, right) => right.task.priority - left.task.priority;
const compareDueTime = (left, right) => left.dueMs - right.dueMs;
const COMPARATORS = {
  dueDate: (left, right) => compareDueTime(left, right) || comparePriority(left, right),
  priority: (left, right) => comparePriority(left, right) || compareDueTime(left, right),
  manual: () => 0,
  completion: (left, right) => right.task.doneAt - left.task.doneAt,
};

/**
 * @param {object} task
 * @returns {number} The task's key in the manual order, which starts as the order of creation.
 */
export function getTaskPosition({ position, createdAt }) {
  return position ?? createdAt;
}

/** @type {(left: object, right: object) => number} Orders tasks alike on every device. */
export const compareTaskPositions = (left, right) =>
  getTaskPosition(left) - getTaskPosition(right) || (left.id < right.id ? -1 : 1);

/**
 * Sorts tasks. Within a day, timed tasks come first; ties keep the manual order.
 * @param {object[]} tasks
 * @param {'dueDate' | 'priority' | 'manual' | 'completion'} sortOrder
 * @param {string} timeZone
 * @returns {object[]} A sorted copy.
 */
export function sortTasks(tasks, sortOrder, timeZone) {
  const compare = COMPARATORS[sortOrder];
  return tasks
    .map((task) => ({ task, dueMs: getDeadlineMs(task, timeZone) }))
    .sort((left, right) => compare(left, right) || compareTaskPositions(left.task, right.task))
    .map(({ task }) => task);
}
