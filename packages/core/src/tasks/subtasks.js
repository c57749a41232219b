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
 * Omits the subtasks that show only under their parent. A subtask has a row of its own if it has a
 * date, if it is open although its parent is done, or if its parent is not a top-level task in
 * `tasks`.
 * @param {object[]} tasks
 * @returns {object[]} In their given order.
 */
export function omitNestedTasks(tasks) {
  const parentIds = new Set(tasks.filter((task) => task.parentId).map((task) => task.parentId));
  if (parentIds.size === 0) return tasks;
  const parentsById = new Map(
    tasks.filter(({ id }) => parentIds.has(id)).map((task) => [task.id, task]),
  );
  return tasks.filter(({ parentId, dueAt, done }) => {
    const parent = parentsById.get(parentId);
    return !parent || parentsById.has(parent.parentId) || dueAt !== null || (parent.done && !done);
  });
}
