import { getOrCompute } from '../getOrCompute.js';

/**
 * @param {string} name
 * @returns {string} A key that is equal for spellings of a tag that differ only in case.
 */
export function getTagKey(name) {
  return name.normalize('NFC').toLowerCase();
}

/**
 * @param {string[]} names
 * @returns {{id: string}[]} A task's `tags`, with the first spelling of each.
 */
export function createTags(names) {
  const tagsByKey = new Map();
  for (const name of new Set(names)) getOrCompute(tagsByKey, getTagKey(name), () => ({ id: name }));
  return [...tagsByKey.values()];
}

/**
 * @param {object[]} tasks
 * @returns {string[]} The name of each tag in use, in alphabetical order.
 */
export function listTagNames(tasks) {
  return createTags(tasks.flatMap(({ tags }) => tags.map(({ id }) => id)))
    .map(({ id }) => id)
    .sort((left, right) => left.localeCompare(right));
}
