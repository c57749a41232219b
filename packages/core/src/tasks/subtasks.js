import { getOrCompute } from '../getOrCompute.js';
import { compareTaskPositions } from './sortTasks.js';

/**
 * @param {object[]} tasks
 * @returns {Map<string, object[]>} Subtasks in manual order, by the id of their parent.
 */
export function groupSubtasks(tasks) {
  const subtasksByParentId = new Map();
  for (const task of tasks.filter(({ parentId }) => parentId).sort(compareTaskPositions)) {
    getOrCompute(subtasksByParentId, task.parentId, () => []).push(task);
  }
  return subtasksByParentId;
}

/**
 * Tests whether a task shows only under its parent. A subtask has a row of its own if it has a
 * date, if it is open although its parent is done, or if its parent is not a top-level task in the
 * view.
 * @param {object} task
 * @param {(id: string) => object | undefined} findTask Finds a task of the view.
 * @returns {boolean}
 */
export function isNestedTask({ parentId, dueAt, done }, findTask) {
  const parent = parentId && dueAt === null && findTask(parentId);
  if (!parent || (parent.done && !done)) return false;
  return !parent.parentId || !findTask(parent.parentId);
}
