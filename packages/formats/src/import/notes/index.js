export { enexReader } from './enex/enexReader.js';
export { keepReader } from './keepReader.js';
export { textNoteReaders } from './textReaders.js';
