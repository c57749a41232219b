export * from './alarmCollection.js';
export * from './alarmTimes.js';
export * from './formatRingDelay.js';
