import {
  formatEventTime,
  formatRecurrenceId,
  formatUtcTime,
  parseEventTime,
} from '../eventTimes.js';
import { getZoneConverter } from '../zoneConverters.js';

/**
 * @typedef {object} EventTimes
 * @property {boolean} allDay
 * @property {string} start A date or a UTC instant.
 * @property {string} end An exclusive date or a UTC instant.
 * @property {string | null} timeZone The IANA zone whose wall clock the event keeps.
 */

/**
 * A time on an event's wall clock.
 * @typedef {object} WallTime
 * @property {number} localMs
 * @property {boolean} allDay
 * @property {import('../zoneConverters.js').ZoneConverter | null} converter Null for a date or a
 *   floating time.
 */

/**
 * Reads a date or an instant on the wall clock of `times`. An unknown zone is read as UTC.
 * @param {EventTimes} times
 * @param {string} [time] Defaults to the start.
 * @returns {WallTime}
 */
export function readWallTime({ allDay, timeZone, start }, time = start) {
  const converter = allDay ? null : getZoneConverter({ timeZone: timeZone ?? 'UTC' });
  const timeMs = parseEventTime(time);
  return { localMs: converter?.toLocalMs(timeMs) ?? timeMs, allDay, converter };
}

/**
 * @param {WallTime} wallTime A date or a zoned time.
 * @returns {string} A date or a UTC instant.
 */
export function formatWallTime({ localMs, allDay, converter }) {
  return allDay ? formatEventTime(localMs, true) : formatUtcTime(converter.toEpochMs(localMs));
}

/**
 * Formats an UNTIL value in the form that RFC 5545 requires for a series' start.
 * @param {number} localMs The last time that may occur.
 * @param {WallTime} start
 * @returns {string}
 */
export function formatUntil(localMs, { allDay, converter }) {
  return converter
    ? `${formatRecurrenceId(converter.toEpochMs(localMs), false)}Z`
    : formatRecurrenceId(localMs, allDay);
}

/**
 * @param {EventTimes} times
 * @param {string} start A date or a UTC instant, like `times.start`.
 * @returns {EventTimes} Times of the same length.
 */
export function moveTimes(times, start) {
  const endMs = parseEventTime(start) + parseEventTime(times.end) - parseEventTime(times.start);
  const end = times.allDay ? formatEventTime(endMs, true) : formatUtcTime(endMs);
  return { ...times, start, end };
}
