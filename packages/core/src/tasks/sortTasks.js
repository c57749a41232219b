import { compareIds } from '../records/compareRecords.js';
import { getDeadlineReader } from './getDeadlineReader.js';

const comparePriority = (left, right) => right.priority - left.priority;

/**
 * @param {object} task
 * @returns {number} The task's key in the manual order, which starts as the order of creation.
 */
export function getTaskPosition({ position, createdAt }) {
  return position ?? createdAt;
}

/** @type {(left: object, right: object) => number} Orders tasks alike on every device. */
export const compareTaskPositions = (left, right) =>
  getTaskPosition(left) - getTaskPosition(right) || compareIds(left, right);

/**
 * Within a day, timed tasks come first; ties keep the manual order.
 * @param {'dueDate' | 'priority' | 'manual' | 'completion'} sortOrder
 * @param {string} timeZone
 * @returns {(left: object, right: object) => number}
 */
export function createTaskComparator(sortOrder, timeZone) {
  const getDeadlineMs = getDeadlineReader(timeZone);
  const compareDueTime = (left, right) => getDeadlineMs(left) - getDeadlineMs(right);
  const compareTasks = {
    dueDate: (left, right) => compareDueTime(left, right) || comparePriority(left, right),
    priority: (left, right) => comparePriority(left, right) || compareDueTime(left, right),
    manual: () => 0,
    completion: (left, right) => right.doneAt - left.doneAt,
  }[sortOrder];
  return (left, right) => compareTasks(left, right) || compareTaskPositions(left, right);
}

/** @type {(tasks: object[], sortOrder: string, timeZone: string) => object[]} A sorted copy. */
export const sortTasks = (tasks, sortOrder, timeZone) =>
  [...tasks].sort(createTaskComparator(sortOrder, timeZone));
