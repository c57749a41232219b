import { googleTasksReader } from './googleTasks/googleTasksReader.js';
import { enexReader, keepReader, textNoteReaders } from './notes/index.js';

/**
 * The first reader that detects a file reads it, so the specific ones come first.
 * @type {import('./importTypes.js').ImportReader[]}
 */
export const READERS = [googleTasksReader, keepReader, enexReader, ...textNoteReaders];
