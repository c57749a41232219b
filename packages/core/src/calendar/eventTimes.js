import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import { getOrCompute } from '../getOrCompute.js';

// "Local milliseconds" (`localMs`) are a wall-clock time encoded as if it were UTC. Arithmetic on
// them is free of daylight saving and of the host's zone.

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

// `toISOString` is slow, and occurrences share few dates and times of day.
const datesByDayIndex = new Map();
const timesBySecond = new Map();
const formatDate = (dayIndex) => new Date(dayIndex * DAY_MS).toISOString().slice(0, DATE_LENGTH);
const formatTimeOfDay = (second) =>
  new Date(second * SECOND_MS).toISOString().slice(DATE_LENGTH, DATE_TIME_LENGTH);

/** The earliest time that the stored format can hold. */
export const MIN_EVENT_TIME_MS = Date.parse('0000-01-01T00:00:00Z');
/** The latest time that the stored format can hold. */
export const MAX_EVENT_TIME_MS = Date.parse('9999-12-31T23:59:59Z');

/**
 * Removes the time of day from local milliseconds.
 * @param {number} localMs
 * @returns {number}
 */
export function floorToDay(localMs) {
  return Math.floor(localMs / DAY_MS) * DAY_MS;
}

/**
 * Reads the digits of a stored time, ignoring any zone.
 * @param {string} time A date, a local time or a UTC instant.
 * @returns {number} Local milliseconds; for a UTC instant, these are its epoch milliseconds.
 */
export function parseEventTime(time) {
  return Date.parse(time.length === DATE_TIME_LENGTH ? `${time}Z` : time);
}

/**
 * Formats local milliseconds as a stored date or local time.
 * @param {number} localMs
 * @param {boolean} allDay Whether to omit the time of day.
 * @returns {string}
 */
export function formatEventTime(localMs, allDay) {
  const dayIndex = Math.floor(localMs / DAY_MS);
  const date = getOrCompute(datesByDayIndex, dayIndex, formatDate);
  if (allDay) return date;
  const second = Math.floor((localMs - dayIndex * DAY_MS) / SECOND_MS);
  return date + getOrCompute(timesBySecond, second, formatTimeOfDay);
}

/**
 * Formats epoch milliseconds as a stored UTC instant.
 * @param {number} epochMs
 * @returns {string}
 */
export function formatUtcTime(epochMs) {
  return `${formatEventTime(epochMs, false)}Z`;
}

/**
 * Formats an occurrence's original local start as its recurrence id.
 * @param {number} localMs
 * @param {boolean} allDay
 * @returns {string} `20270310` or `20270310T090000`.
 */
export function formatRecurrenceId(localMs, allDay) {
  return formatEventTime(localMs, allDay).replace(/[-:]/g, '');
}

/**
 * Reads the digits of a time in ISO 8601 basic format, such as a recurrence id or an UNTIL value.
 * @param {string} text `20270310`, `20270310T090000` or `20270310T090000Z`.
 * @returns {number} Local milliseconds, or NaN when `text` has another form or does not exist.
 */
export function parseBasicTime(text) {
  const match = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)Z?)?$/.exec(text);
  if (!match) return NaN;
  const [, year, month, day, hour = '00', minute = '00', second = '00'] = match;
  const date = `${year}-${month}-${day}`;
  // `Date` reads 30 February as a day in March.
  if (day > 28 && new Date(date).getUTCDate() !== Number(day)) return NaN;
  return Date.parse(`${date}T${hour}:${minute}:${second}Z`);
}
