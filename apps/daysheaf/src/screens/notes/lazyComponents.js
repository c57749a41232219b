export { default as NotesScreen } from './list/NotesScreen.js';
