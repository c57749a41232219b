import path from 'node:path';
import { getPortOffset } from './environment.js';

/** Absolute path of the repository. */
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/**
 * Returns a path in the cache directory of the stack that `DAYSHEAF_PORT_OFFSET` selects.
 * @param {string} name
 * @returns {string}
 */
export function getStackPath(name) {
  return path.join(ROOT_DIRECTORY, '.cache', `stack-${getPortOffset()}`, name);
}
