export { default as ListEditor } from './editor/ListEditor.js';
export { default as TaskEditor } from './editor/TaskEditor.js';
export { default as TasksScreen } from './list/TasksScreen.js';
