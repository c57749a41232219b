export * from './dragTimes.js';
export * from './layoutDayGrid.js';
export * from './layoutTimeGrid.js';
export * from './periods.js';
