export { default as ReminderEditor } from './editor/ReminderEditor.js';
export { default as RemindersScreen } from './list/RemindersScreen.js';
