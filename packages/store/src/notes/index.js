export * from './noteThunks.js';
export { getNoteTextIndex } from './search/NoteTextIndex.js';
export * from './search/searchNotes.js';
export * from './listNoteSections.js';
export * from './noteListSelectors.js';
export * from './noteListThunks.js';
export { exportNote } from './exportNote.js';
export { getNoteSessions } from './noteSessions.js';
export * from './images/imageThunks.js';
