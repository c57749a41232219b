import { createSafeName } from '../createSafeName.js';

// Windows and macOS compare names without regard to case, and macOS also to their Unicode form.
const foldPath = (path) => path.normalize('NFKD').toUpperCase().toLowerCase();

/**
 * Creates the function that gives each file or directory of an archive a path of its own.
 * @returns {(entry: {directory: string, title: string, extension?: string}) => string} A repeated
 *   title gets a number.
 */
export function createPathAllocator() {
  const nextNumbers = new Map();
  return ({ directory, title, extension = '' }) => {
    const stem = `${directory}/${createSafeName(title, 'Untitled')}`;
    const key = foldPath(stem + extension);
    let path = stem + extension;
    while (nextNumbers.has(foldPath(path))) {
      path = `${stem} (${nextNumbers.get(key)})${extension}`;
      nextNumbers.set(key, nextNumbers.get(key) + 1);
    }
    nextNumbers.set(foldPath(path), 2);
    return path;
  };
}
