export { default as AlarmEditor } from './editor/AlarmEditor.js';
export { default as AlarmsScreen } from './list/AlarmsScreen.js';
