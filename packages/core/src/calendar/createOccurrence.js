import { DAY_MS } from '@daysheaf/config';
import { floorToDay, formatEventTime, formatUtcTime, parseEventTime } from './eventTimes.js';
import { getZoneConverter } from './zoneConverters.js';

/**
 * @typedef {object} Occurrence
 * @property {string} key Unique among all occurrences of all events.
 * @property {string} eventId
 * @property {string} calendarId
 * @property {string | null} recurrenceId Null for a single event.
 * @property {string} title Can be empty.
 * @property {string | null} location
 * @property {string | null} notes
 * @property {boolean} allDay
 * @property {string} start A date or a UTC instant.
 * @property {string} end An exclusive date or a UTC instant.
 * @property {number} startMs For a date, its first instant in the viewer's zone.
 * @property {number} endMs
 */

/**
 * @typedef {object} Period
 * @property {boolean} allDay
 * @property {number} startMs Local milliseconds when `allDay`, else epoch milliseconds.
 * @property {number} endMs
 */

/**
 * Converts a period between two local times to instants. When a daylight-saving gap moves the
 * start to or past the end, the period keeps its length.
 * @param {number} localStartMs
 * @param {number} localEndMs
 * @param {import('./zoneConverters.js').ZoneConverter} converter
 * @returns {Period}
 */
export function convertLocalPeriod(localStartMs, localEndMs, converter) {
  const startMs = converter.toEpochMs(localStartMs);
  const endMs = converter.toEpochMs(localEndMs);
  const shiftedEndMs = startMs + localEndMs - localStartMs;
  return { allDay: false, startMs, endMs: endMs > startMs ? endMs : shiftedEndMs };
}

/**
 * Resolves the stored times of an event or of one of its overrides.
 * @param {{start: string, end: string, allDay: boolean}} times
 * @param {object} event
 * @param {import('./zoneConverters.js').ZoneConverter} viewerConverter
 * @returns {Period}
 */
export function resolvePeriod({ start, end, allDay }, event, viewerConverter) {
  const startMs = parseEventTime(start);
  const endMs = parseEventTime(end);
  if (allDay) {
    const firstDayMs = floorToDay(startMs);
    return { allDay, startMs: firstDayMs, endMs: Math.max(floorToDay(endMs), firstDayMs + DAY_MS) };
  }
  if (start.endsWith('Z') && end.endsWith('Z')) return { allDay, startMs, endMs };
  const converter = getZoneConverter(event) ?? viewerConverter;
  if (start.endsWith('Z')) return { allDay, startMs, endMs: converter.toEpochMs(endMs) };
  if (end.endsWith('Z')) return { allDay, startMs: converter.toEpochMs(startMs), endMs };
  return convertLocalPeriod(startMs, endMs, converter);
}

/**
 * Creates an occurrence of an event.
 * @param {object} event
 * @param {{period: Period, recurrenceId?: string, override?: object}} instance
 * @param {import('./zoneConverters.js').ZoneConverter} viewerConverter
 * @returns {Occurrence}
 */
export function createOccurrence(
  event,
  { period, recurrenceId = null, override },
  viewerConverter,
) {
  const { allDay, startMs } = period;
  const endMs = Math.max(startMs, period.endMs);
  return {
    key: recurrenceId ? `${event.id}:${recurrenceId}` : event.id,
    eventId: event.id,
    calendarId: event.calendarId,
    recurrenceId,
    title: override?.title ?? event.title,
    location: (override?.location ?? event.location) || null,
    notes: (override?.notes ?? event.notes) || null,
    allDay,
    start: allDay ? formatEventTime(startMs, true) : formatUtcTime(startMs),
    end: allDay ? formatEventTime(endMs, true) : formatUtcTime(endMs),
    startMs: allDay ? viewerConverter.toEpochMs(startMs) : startMs,
    endMs: allDay ? viewerConverter.toEpochMs(endMs) : endMs,
  };
}
