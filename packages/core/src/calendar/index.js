export * from './calendarCollections.js';
