export * from './alarmCollection.js';
export * from './alarmTimes.js';
