import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, getStackPath, ROOT_DIRECTORY } from './paths.js';

/**
 * Returns the development entry's Expo project, with a Metro cache that changes with app.json.
 * @returns {{projectDirectory: string, cacheDirectory: string}}
 */
export function getDevelopmentProject() {
  const configurationHash = hash('sha1', readFileSync(path.join(APP_DIRECTORY, 'app.json')));
  return {
    projectDirectory: path.join(ROOT_DIRECTORY, 'dev'),
    cacheDirectory: getStackPath(`metro-${configurationHash.slice(0, 8)}`),
  };
}
