export { default as NoteEditor } from './editor/NoteEditor.js';
export { default as UnsavedNotePrompt } from './editor/UnsavedNotePrompt.js';
export { default as NotesScreen } from './list/NotesScreen.js';
