export * from './groupReminders.js';
export * from './reminderCollection.js';
export * from './reminderTimes.js';
