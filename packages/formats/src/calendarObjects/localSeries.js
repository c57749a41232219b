import {
  expandFields,
  floorToDay,
  formatEventTime,
  formatUtcTime,
  parseBasicTime,
  ServiceError,
} from '@daysheaf/core';
import { formatSpan } from '../icalendar/formatSpan.js';
import {
  convertToLocalRule,
  readTimeFormat,
  setRule,
  setTimeList,
  setTimes,
} from './timeProperties.js';

// Core moves and splits series in IANA zones only. So that floating and file-defined zones work
// too, it is given "local times": the digits of the series' wall clock, labelled as UTC.

/** @typedef {import('./timeProperties.js').TimeFormat} TimeFormat */

const getLengthMs = ({ start, end }) =>
  parseBasicTime(end.replace(/[-:]/g, '')) - parseBasicTime(start.replace(/[-:]/g, ''));

/**
 * @param {number} timeMs
 * @param {boolean} allDay
 * @returns {string} A date or a UTC instant.
 */
export const formatTime = (timeMs, allDay) =>
  allDay ? formatEventTime(timeMs, true) : formatUtcTime(timeMs);

/**
 * @param {{allDay: boolean, start: string, end: string}} times
 * @param {number} startMs
 * @returns {object} Event times of the same length, labelled as UTC.
 */
export function placeTimes(times, startMs) {
  const { allDay } = times;
  const [start, end] = [0, getLengthMs(times)].map((ms) => formatTime(startMs + ms, allDay));
  return { allDay, start, end, timeZone: allDay ? null : 'UTC' };
}

/**
 * @param {object} times Event times.
 * @param {TimeFormat} format
 * @returns {object} Local times.
 */
export function convertToLocalTimes(times, { converter }) {
  const startMs = Date.parse(times.start);
  return placeTimes(times, times.allDay ? startMs : converter.toLocalMs(startMs));
}

/**
 * Sets DTSTART and DTEND. A start in a daylight-saving gap keeps its digits, which a rule repeats.
 * @param {import('../icalendar/readComponents.js').Component} component
 * @param {object} localTimes
 * @param {TimeFormat} format
 */
export function setLocalTimes(component, localTimes, format) {
  const localMs = Date.parse(localTimes.start);
  setTimes(component, placeTimes(localTimes, format.converter.toEpochMs(localMs)), format);
  setTimeList(component, 'DTSTART', [localMs], format);
}

/**
 * Makes a VEVENT the first occurrence of a new series.
 * @param {import('../icalendar/readComponents.js').Component} component
 * @param {{times: object, rule: string}} fields
 * @param {TimeFormat} format
 */
export function startSeries(component, { times, rule }, format) {
  setLocalTimes(component, convertToLocalTimes(times, format), format);
  setRule(component, convertToLocalRule(rule, format), format);
}

/**
 * Reads a series in local times. `parseId` gives the local start that a list item's id names.
 * @param {import('./openDraft.js').Draft} draft
 * @returns {{
 *   format: TimeFormat, times: object, rule: string | null,
 *   timeLists: {EXDATE: number[], RDATE: number[]}, parseId: (item: {id: string}) => number,
 * }}
 * @throws {ServiceError} `unsupportedRule` for a series that cannot be moved or split.
 */
export function readLocalSeries({ record, master, exceptions, timeZone }) {
  const { rules } = record.recurrence;
  if (
    rules.length > 1 ||
    record.extraDates.some(({ end }) => end) ||
    exceptions.some(({ includesFuture }) => includesFuture)
  ) {
    throw new ServiceError(
      'unsupportedRule',
      'The series has several RRULEs, an RDATE period or RANGE=THISANDFUTURE',
    );
  }
  const format = readTimeFormat(master, timeZone);
  const startMs = master.start.localMs;
  const parseId = ({ id }) =>
    parseBasicTime(id) + (id.includes('T') ? 0 : startMs - floorToDay(startMs));
  return {
    format,
    times: placeTimes(formatSpan(master), startMs),
    rule: rules[0] ? convertToLocalRule(rules[0], format) : null,
    timeLists: { EXDATE: record.excludedDates.map(parseId), RDATE: record.extraDates.map(parseId) },
    parseId,
  };
}

/**
 * @param {{times: object, rule: string}} series In local times.
 * @param {number} localMs
 * @returns {boolean} Whether DTSTART or the rule gives that start.
 */
export function isRuleStart(series, localMs) {
  return expandFields(series, { fromMs: localMs, toMs: localMs + 1 }).some(
    ({ start }) => Date.parse(start) === localMs,
  );
}
