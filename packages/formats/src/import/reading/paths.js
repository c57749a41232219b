import { getOrCompute } from '@daysheaf/core';

const SYSTEM_NAME_PATTERN = /^(\.|__MACOSX$|Thumbs\.db$|desktop\.ini$)/i;

/**
 * @param {string} path With either kind of slash.
 * @returns {string[]} Its segments in NFC, with `.` and `..` resolved.
 */
export function splitPath(path) {
  const segments = [];
  for (const segment of path.normalize('NFC').split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment && segment !== '.') segments.push(segment);
  }
  return segments;
}

/** @type {(fileName: string) => {stem: string, extension: string}} */
export function splitFileName(fileName) {
  const match = /(?<=.)\.([a-z][a-z0-9]{0,7}|7z|3gp)$/i.exec(fileName);
  return { stem: fileName.slice(0, match?.index), extension: match?.[1].toLowerCase() ?? '' };
}

/** @type {(segments: string[]) => boolean} Whether a system or an app keeps the file for itself. */
export const isSystemPath = (segments) => segments.some((name) => SYSTEM_NAME_PATTERN.test(name));

/**
 * Removes the directories that only wrap an export: Takeout's with the product's, or the one that
 * holds a whole archive. Files directly inside the latter keep it as their folder.
 * @param {string[]} directories
 * @param {boolean} hasWrapper
 * @returns {string[]}
 */
export function removeWrappers(directories, hasWrapper) {
  const takeoutIndex = directories.indexOf('Takeout');
  if (takeoutIndex >= 0) return directories.slice(takeoutIndex + 2);
  return hasWrapper && directories.length > 1 ? directories.slice(1) : directories;
}

/** @type {(path: string) => string} Returns `path` unchanged if it is not valid percent-encoding. */
export function decodePercentEncoding(path) {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

const getPathKey = (segments) => segments.join('/').toLowerCase();

/**
 * @param {{segments: string[]}[]} entries The files of one archive or choice.
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<(from: {segments: string[]}, path: string) => object | null>} Resolves a link
 *   from one entry to another: relative to it, else by the end of the path, as Obsidian does.
 */
export async function createEntryFinder(entries, pause) {
  const entriesByPath = new Map();
  for (const entry of entries) {
    await pause();
    entriesByPath.set(`/${getPathKey(entry.segments)}`, entry);
    for (const length of [1, 2]) {
      getOrCompute(entriesByPath, getPathKey(entry.segments.slice(-length)), () => entry);
    }
  }
  return (from, path) => {
    const directory = from.segments.slice(0, -1).join('/');
    const spellings = [path, decodePercentEncoding(path)];
    const keys = [
      ...spellings.map((text) => `/${getPathKey(splitPath(`${directory}/${text}`))}`),
      ...spellings.map((text) => `/${getPathKey(splitPath(text))}`),
      ...spellings.map((text) => getPathKey(splitPath(text).slice(-2))),
      ...spellings.map((text) => getPathKey(splitPath(text).slice(-1))),
    ];
    return entriesByPath.get(keys.find((key) => entriesByPath.has(key))) ?? null;
  };
}
