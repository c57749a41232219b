export * from './calendarSelectors.js';
export * from './importCalendarFile.js';
export * from './occurrenceThunks.js';
