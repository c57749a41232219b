import { getOrCompute } from '@daysheaf/core';
import { deriveId } from '../../deriveId.js';
import { cleanLine, getNameKey, splitText } from './texts.js';

/**
 * Creates the function that finds a list or a folder by name, and plans it if there is none.
 * @param {import('./createPlanner.js').Planner} planner
 * @param {object} options
 * @param {string} options.collection
 * @param {number} options.maxNameLength
 * @param {(index: number) => object} options.createFields The other fields of the account's
 *   record number `index`.
 * @returns {(name?: string) => string | null} Gives the id, or null for an empty name.
 */
export function createContainerFinder(planner, { collection, maxNameLength, createFields }) {
  const records = planner.listRecords(collection);
  const idsByKey = new Map(records.map(({ id, name }) => [getNameKey(name), id]));
  const idsByName = new Map();
  let recordCount = records.length;

  function findId(wholeName) {
    const [name, rest] = splitText(cleanLine(wholeName), maxNameLength);
    if (!name) return null;
    if (rest) planner.omit(wholeName, `The name was shortened to ${maxNameLength} characters.`);
    const key = getNameKey(name);
    return getOrCompute(idsByKey, key, () => {
      const id = deriveId(collection, key);
      // One that the user has renamed since an earlier import still has this id.
      if (planner.getLiveRecord(collection, id)) return id;
      planner.addRecord({ collection, id, fields: { name, ...createFields(recordCount) } });
      recordCount += 1;
      return id;
    });
  }
  return (name) => getOrCompute(idsByName, name, findId);
}
