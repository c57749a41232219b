import { formatEventTime, formatUtcTime, parseEventTime } from '../eventTimes.js';
import { getZoneConverter } from '../zoneConverters.js';

/**
 * Formats an instant as a stored local time. In the second pass of a repeated hour it has no local
 * form, and stays in UTC.
 * @param {number} epochMs
 * @param {import('../zoneConverters.js').ZoneConverter} converter
 * @returns {string}
 */
export function formatLocalTime(epochMs, converter) {
  const localMs = converter.toLocalMs(epochMs);
  const isExact = converter.toEpochMs(localMs) === epochMs;
  return isExact ? formatEventTime(localMs, false) : formatUtcTime(epochMs);
}

/**
 * @param {import('./wallClock.js').EventTimes} times With a time of day.
 * @returns {{start: string, end: string}} Local times in `times.timeZone`, else in UTC.
 */
export function formatLocalTimes({ start, end, timeZone }) {
  const converter = getZoneConverter({ timeZone: timeZone ?? 'UTC' });
  return {
    start: formatLocalTime(parseEventTime(start), converter),
    end: formatLocalTime(parseEventTime(end), converter),
  };
}

/**
 * @param {Partial<import('../eventFields.js').EventFields>} fields
 * @returns {object} Those of `fields` that an override can inherit, as an event record stores them.
 */
export function convertDetails({ title, location, notes, alerts }) {
  return {
    ...(title !== undefined && { title }),
    ...(location !== undefined && { location: location || null }),
    ...(notes !== undefined && { notes: notes || null }),
    ...(alerts && { alerts }),
  };
}

/**
 * Converts event fields to the content of an event record without exceptions.
 * @param {Partial<import('../eventFields.js').EventFields>} fields `times` is required.
 * @returns {object}
 */
export function createStoredFields(fields) {
  const { times, rule } = fields;
  const { allDay, start, end } = times;
  return {
    ...convertDetails(fields),
    ...(rule && !allDay ? formatLocalTimes(times) : { start, end }),
    allDay,
    timeZone: allDay ? null : (times.timeZone ?? 'UTC'),
    customZone: null,
    recurrence: rule ? { rules: [rule], hasNominalDuration: false } : null,
    extraDates: [],
    excludedDates: [],
    overrides: [],
  };
}
