import { getOrCompute } from '../getOrCompute.js';
import { foldText, listWords } from '../searchText.js';
import { getTagKey } from './taskTags.js';

/** The `listId` of a filter that selects the tasks without a list. No record can have this id. */
export const INBOX_LIST_ID = '$inbox';

/**
 * A null property selects every task.
 * @typedef {{listId: string | null, tag: string | null, priority: number | null}} TaskFilter
 */

const searchTextsByTask = new WeakMap();

const createSearchText = ({ title, notes, tags }) =>
  foldText([title, notes, ...tags.map(({ id }) => `#${id}`)].join('\n'));

/**
 * @param {object} task
 * @param {Set<string>} listIds The lists that exist.
 * @returns {string} The task's list; the inbox if it has none or its list is deleted.
 */
export function getTaskListId({ listId }, listIds) {
  return listIds.has(listId) ? listId : INBOX_LIST_ID;
}

/**
 * @param {object[]} tasks
 * @param {TaskFilter} filter
 * @param {Set<string>} listIds The lists that exist.
 * @returns {object[]} The tasks that meet every condition.
 */
export function filterTasks(tasks, { listId, tag, priority }, listIds) {
  const tagKey = tag && getTagKey(tag);
  return tasks.filter(
    (task) =>
      (listId === null || getTaskListId(task, listIds) === listId) &&
      (priority === null || task.priority === priority) &&
      (tag === null || task.tags.some(({ id }) => getTagKey(id) === tagKey)),
  );
}

/**
 * @param {object[]} tasks
 * @param {string} query
 * @returns {object[]} The tasks with each word in their title, notes or tags, ignoring case and
 *   diacritics.
 */
export function searchTasks(tasks, query) {
  const words = listWords(query);
  return tasks.filter((task) => {
    const searchText = getOrCompute(searchTextsByTask, task, createSearchText);
    return words.every((word) => searchText.includes(word));
  });
}
