const KINDS_BY_COLLECTION = {
  tasks: 'tasks',
  notes: 'notes',
  events: 'events',
  taskLists: 'lists',
  noteFolders: 'folders',
  calendars: 'calendars',
};

/** @type {(collectionName: string) => string} The key under which its records are counted. */
export const getRecordKind = (collectionName) => KINDS_BY_COLLECTION[collectionName] ?? 'others';

/** @returns {import('./import/importTypes.js').ImportCounts} All zero. */
export function createCounts() {
  const kinds = [...Object.values(KINDS_BY_COLLECTION), 'images', 'others'];
  return Object.fromEntries(kinds.map((kind) => [kind, 0]));
}

/** @type {(count: number, noun: string) => string} As in "1,200 images". */
export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
