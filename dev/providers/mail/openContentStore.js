import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseContent } from './parseContent.js';

/**
 * Opens the store of message sources. Each is written once, to a file named by its hash, so that
 * the state file of the accounts stays small.
 * @param {string} [stateDirectory] Without it, the sources are kept in memory only.
 */
export function openContentStore(stateDirectory) {
  const directory = stateDirectory && path.join(stateDirectory, 'mail');
  const getPath = (hash) => path.join(directory, `${hash}.eml`);
  const contentsByHash = new Map();
  if (directory) mkdirSync(directory, { recursive: true });

  return {
    /** Stores `raw` and returns its hash. */
    write(raw) {
      const hash = createHash('sha256').update(raw).digest('hex').slice(0, 32);
      if (directory) writeFileSync(getPath(hash), raw);
      contentsByHash.set(hash, parseContent(raw));
      return hash;
    },
    /** Returns the result of `parseContent` for a message of a mailbox. */
    read({ hash }) {
      if (!contentsByHash.has(hash))
        contentsByHash.set(hash, parseContent(readFileSync(getPath(hash))));
      return contentsByHash.get(hash);
    },
  };
}
