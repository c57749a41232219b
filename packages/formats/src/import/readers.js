import { googleTasksReader } from './googleTasks/googleTasksReader.js';
import { icalendarReader } from './icalendar/icalendarReader.js';
import { enexReader, keepReader, textNoteReaders } from './notes/index.js';
import { tableReaders } from './tables/index.js';

/**
 * The first reader that detects a file reads it, so the specific ones come first.
 * @type {import('./importTypes.js').ImportReader[]}
 */
export const READERS = [
  icalendarReader,
  googleTasksReader,
  keepReader,
  enexReader,
  ...tableReaders,
  ...textNoteReaders,
];
