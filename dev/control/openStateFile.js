import path from 'node:path';
import { JSONFileSync } from 'lowdb/node';

/**
 * Opens a JSON object that is replaced atomically, so that other processes can read it at any time.
 * @param {string} stateDirectory
 * @param {string} name
 * @returns {{read: () => object, write: (state: object) => void}}
 */
export function openStateFile(stateDirectory, name) {
  const file = new JSONFileSync(path.join(stateDirectory, `${name}.json`));
  return { read: () => file.read() ?? {}, write: (state) => file.write(state) };
}
