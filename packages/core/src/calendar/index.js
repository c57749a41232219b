export * from './assertFieldsUnchanged.js';
export * from './calendarCollections.js';
export { convertLocalPeriod } from './createOccurrence.js';
export * from './describeRecurrence.js';
export * from './editing/planEventEdits.js';
export { readOccurrenceFields } from './editing/seriesParts.js';
export { createStoredFields, formatLocalTime } from './editing/storedFields.js';
export { getSeriesChanges, shiftRecurrenceId, splitSeries } from './editing/seriesChanges.js';
export { formatUntil, formatWallTime, moveTimes, readWallTime } from './editing/wallClock.js';
export { canOverlapRange, getEventBounds } from './eventBounds.js';
export * from './eventFields.js';
export * from './eventFieldSchemas.js';
export {
  floorToDay,
  formatEventTime,
  formatRecurrenceId,
  formatUtcTime,
  MAX_EVENT_TIME_MS,
  MIN_EVENT_TIME_MS,
  parseBasicTime,
} from './eventTimes.js';
export * from './findMeetingUrl.js';
export { findOccurrence } from './findOccurrence.js';
export * from './getEventDateRange.js';
export * from './listOccurrences.js';
export * from './listUtcMonths.js';
export * from './providerCollections.js';
export * from './repeatOptions.js';
export { compileRule } from './rules/compileRule.js';
export { getImpliedParts } from './rules/createDayFilter.js';
export { parseRule } from './rules/parseRule.js';
export { joinRule, MAX_PERIOD_MS, splitRule, WEEKDAY_CODES } from './rules/ruleParts.js';
export * from './zoneConverters.js';
