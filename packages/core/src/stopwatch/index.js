export * from './laps.js';
export * from './stopwatchSchema.js';
export * from './transitions.js';
