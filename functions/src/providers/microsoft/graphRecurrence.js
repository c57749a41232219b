import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import {
  compileRule,
  floorToDay,
  formatEventTime,
  formatUntil,
  formatWallTime,
  joinRule,
  MAX_EVENT_TIME_MS,
  moveTimes,
  parseRule,
  readWallTime,
  ServiceError,
  splitRule,
} from '@daysheaf/core';
import { convertPatternToParts, findPattern } from './graphPatterns.js';
import { getGraphZone } from './graphTimes.js';

const MAX_SEARCH_STEP_COUNT = 100_000;

/**
 * Converts a patternedRecurrence to an RRULE value.
 * @param {{pattern: object, range: object}} recurrence
 * @param {object} times Of the series' first occurrence.
 * @returns {string}
 */
export function convertRecurrenceToRule({ pattern, range }, times) {
  const parts = convertPatternToParts(pattern);
  if (range.type === 'numbered') parts.COUNT = range.numberOfOccurrences;
  if (range.type === 'endDate') {
    const untilMs = Date.parse(range.endDate) + DAY_MS - SECOND_MS;
    if (untilMs < MAX_EVENT_TIME_MS) parts.UNTIL = formatUntil(untilMs, readWallTime(times));
  }
  return joinRule(parts);
}

function getRangeEnd(rule, { localMs, converter }) {
  const { COUNT, UNTIL } = parseRule(rule);
  if (COUNT) return { type: 'numbered', numberOfOccurrences: COUNT };
  if (!UNTIL) return { type: 'noEnd' };
  // The date of UNTIL has no occurrence when UNTIL is earlier in the day than the start.
  const { untilMs } = compileRule(rule, localMs, converter);
  const lastMs = localMs + Math.max(0, floorToDay(untilMs - localMs));
  return { type: 'endDate', endDate: formatEventTime(lastMs, true) };
}

/**
 * Converts an RRULE value to a patternedRecurrence.
 * @param {string} rule
 * @param {object} times Of the series' first occurrence.
 * @param {object} [oldPattern] Kept if it is equivalent, since a new pattern discards exceptions.
 * @returns {{pattern: object, range: object}}
 * @throws {ServiceError} `unsupportedRule` when no pattern expresses `rule`.
 */
export function convertRuleToRecurrence(rule, times, oldPattern) {
  const start = readWallTime(times);
  const pattern = findPattern(parseRule(rule), start.localMs);
  if (!pattern) throw new ServiceError('unsupportedRule', 'Graph has no pattern for the rule.');
  const formatPattern = (value) => joinRule(convertPatternToParts(value));
  const isUnchanged = oldPattern && formatPattern(oldPattern) === formatPattern(pattern);
  return {
    pattern: isUnchanged ? oldPattern : pattern,
    range: {
      ...getRangeEnd(rule, start),
      startDate: formatEventTime(start.localMs, true),
      recurrenceTimeZone: getGraphZone(times.timeZone),
    },
  };
}

/**
 * Returns a series' rule and times as Outlook stores them. It starts on the pattern's first day,
 * and a month without the pattern's day has the occurrence on its last day.
 * @param {{rule: string, times: object}} series
 * @returns {{rule: string, times: object}}
 * @throws {ServiceError} `unsupportedRule` when no pattern expresses `rule`, or it has no day.
 */
export function getStoredSchedule({ rule: requestedRule, times }) {
  const rule = convertRecurrenceToRule(convertRuleToRecurrence(requestedRule, times), times);
  const start = readWallTime(times);
  const firstDayRule = joinRule({ ...splitRule(rule), COUNT: 1 });
  const { visitStarts } = compileRule(firstDayRule, start.localMs, start.converter);
  let firstTimes;
  visitStarts(start.localMs, Infinity, { stepCount: MAX_SEARCH_STEP_COUNT }, (localMs) => {
    firstTimes =
      localMs === start.localMs ? times : moveTimes(times, formatWallTime({ ...start, localMs }));
  });
  if (!firstTimes) throw new ServiceError('unsupportedRule', 'The rule has no occurrence.');
  return { rule, times: firstTimes };
}
