export * from './reminderCollection.js';
export * from './reminderTimes.js';
