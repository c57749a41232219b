import { DateTime, IANAZone } from 'luxon';
import { findWindows, WINDOWS_TO_IANA_MAP } from 'windows-iana';

/**
 * @typedef {{allDay: boolean, startMs: number, endMs: number, timeZone: string}} Times
 *   `timeZone` is an IANA name. An all-day event runs from midnight to midnight in it.
 */

/** Returns the IANA zone of an IANA or Windows `name`, or undefined. */
export function findIanaZone(name) {
  if (IANAZone.isValidZone(name)) return name;
  const isDefault = ({ windowsName, territory }) => windowsName === name && territory === '001';
  return WINDOWS_TO_IANA_MAP.find(isDefault)?.iana[0];
}

export const getWindowsZone = (ianaName) => findWindows(ianaName)[0] ?? ianaName;

export const toDateTime = (instantMs, zone) => DateTime.fromMillis(instantMs, { zone });

/** Parses ISO 8601 `text`, in `zone` unless it has an offset. Invalid input gives NaN. */
export const parseInstantMs = (text, zone) => DateTime.fromISO(text, { zone }).toMillis();

export const formatDate = (instantMs, zone) => toDateTime(instantMs, zone).toISODate();

export const formatInstant = (instantMs, zone = 'UTC') =>
  toDateTime(instantMs, zone).toISO({ suppressMilliseconds: true });

/** Formats an instant as an iCalendar UTC date-time. */
export const formatBasicInstant = (instantMs) => formatInstant(instantMs).replace(/[-:]/g, '');

/** Returns `times` moved to `startMs`, with the same duration or number of days. */
export function moveTimes(times, startMs) {
  if (!times.allDay) return { ...times, startMs, endMs: startMs + times.endMs - times.startMs };
  const [oldStart, oldEnd, start] = [times.startMs, times.endMs, startMs].map((instantMs) =>
    toDateTime(instantMs, times.timeZone),
  );
  return { ...times, startMs, endMs: start.plus(oldEnd.diff(oldStart, 'days')).toMillis() };
}

export const hasOffset = (text) => /T.*(Z|[+-]\d\d:\d\d)$/.test(text);
