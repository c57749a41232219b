import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/build/paths.js';
import { getPortOffset } from './environment.js';

export { APP_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/build/paths.js';

/**
 * Returns a path in the cache directory of the stack that `DAYSHEAF_PORT_OFFSET` selects.
 * @param {string} name
 * @returns {string}
 */
export function getStackPath(name) {
  return path.join(ROOT_DIRECTORY, '.cache', `stack-${getPortOffset()}`, name);
}
