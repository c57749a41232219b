export { default as RoutineEditor } from './editor/RoutineEditor.js';
export { default as HistoryScreen } from './history/HistoryScreen.js';
export { default as RoutinesScreen } from './list/RoutinesScreen.js';
export { default as RunScreen } from './run/RunScreen.js';
