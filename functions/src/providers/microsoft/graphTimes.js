import { HOUR_MS } from '@daysheaf/config';
import {
  floorToDay,
  formatEventTime,
  formatUtcTime,
  formatWallTime,
  readWallTime,
} from '@daysheaf/core';
import { findIanaZone, findWindowsZone } from '@daysheaf/formats/zoneNames';
import { findWindows } from 'windows-iana';

// Takes midnight in any zone from UTC-10 to UTC+13 into the same date in UTC.
const MIDNIGHT_ROUNDING_MS = 13 * HOUR_MS;

// `name` is a Windows name, an IANA name, `tzone://Microsoft/Utc` or the name of a custom zone.
function parseZoneName(name) {
  return findWindowsZone(name?.replace('tzone://Microsoft/', '')) ?? findIanaZone(name);
}

/** Returns the IANA zone in which Graph stores an event, or null for a custom zone. */
export function readZone({ recurrence, originalStartTimeZone }) {
  return (
    parseZoneName(recurrence?.range.recurrenceTimeZone) ?? parseZoneName(originalStartTimeZone)
  );
}

/** Returns the Windows name of an IANA zone, since Graph accepts only some IANA names. */
export function getGraphZone(timeZone) {
  const canonicalZone = findIanaZone(timeZone) ?? 'UTC';
  return findWindows(canonicalZone)[0] ?? canonicalZone;
}

/**
 * Reads an event's times, which Graph gives in UTC without an offset. All-day dates are never
 * converted. Throws `RangeError` for an invalid time.
 * @param {object} resource
 * @param {object} [master] Its zone applies to all instances.
 */
export function readTimes({ isAllDay, start, end, ...resource }, master = resource) {
  const allDay = isAllDay === true;
  function readTime({ dateTime }) {
    const timeMs = Date.parse(dateTime.replace(/Z?$/, 'Z'));
    return allDay ? formatEventTime(timeMs, true) : formatUtcTime(timeMs);
  }
  const timeZone = allDay ? null : readZone(master);
  return { allDay, start: readTime(start), end: readTime(end), timeZone };
}

/** Returns the original start of a series' instance, as a date or a UTC instant. */
export function readRecurrenceId(resource, master) {
  if (resource.type !== 'exception') return readTimes(resource).start;
  const startMs = Date.parse(resource.originalStart);
  // An all-day series' `originalStart` is midnight in a zone that Graph does not disclose.
  return master.isAllDay
    ? formatEventTime(startMs + MIDNIGHT_ROUNDING_MS, true)
    : formatUtcTime(startMs);
}

/** Returns the original start for an item of `cancelledOccurrences`: `OID.<master id>.<date>`. */
export function readCancelledRecurrenceId(occurrenceId, master) {
  const start = readWallTime(readTimes(master));
  const dayMs = Date.parse(occurrenceId.split('.').at(-1));
  return formatWallTime({ ...start, localMs: dayMs + start.localMs - floorToDay(start.localMs) });
}

/** Returns `isAllDay`, `start` and `end`, on the event's own wall clock. */
export function formatTimes(times) {
  function formatTime(time, timeZone = times.timeZone) {
    const wallTime = readWallTime({ ...times, timeZone }, time);
    // A local time cannot name the second pass through the hour that repeats in autumn.
    if (timeZone !== 'UTC' && formatWallTime(wallTime) !== time) return formatTime(time, 'UTC');
    return { dateTime: formatEventTime(wallTime.localMs, false), timeZone: getGraphZone(timeZone) };
  }
  return { isAllDay: times.allDay, start: formatTime(times.start), end: formatTime(times.end) };
}
