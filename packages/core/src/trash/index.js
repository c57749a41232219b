export * from './deletionTimes.js';
export * from './listTrashEntries.js';
export * from './splitPurgeBatches.js';
