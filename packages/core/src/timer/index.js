export * from './timerEdits.js';
export * from './timerInput.js';
export * from './timerLimits.js';
