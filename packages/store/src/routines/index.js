export * from './routineSelectors.js';
export { startRoutine } from './startRoutine.js';
export { selectStepTimers, updateStepTimers } from './stepTimers.js';
