export * from './calendarCollections.js';
export * from './compileRule.js';
export * from './createExclusionChanges.js';
export { convertLocalPeriod } from './createOccurrence.js';
export * from './describeRecurrence.js';
export {
  floorToDay,
  formatEventTime,
  formatRecurrenceId,
  formatUtcTime,
  parseBasicTime,
} from './eventTimes.js';
export * from './findOccurrence.js';
export * from './getEventDateRange.js';
export * from './getOrCompute.js';
export * from './listOccurrences.js';
export { joinRule, splitRule } from './ruleParts.js';
export * from './zoneConverters.js';
