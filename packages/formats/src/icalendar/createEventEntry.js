import { LIMITS } from '@daysheaf/config';
import { FLOATING_ZONE, parseTimeValue } from './timeValues.js';

/**
 * Converts an event of a format without identifiers or series, such as a row of a CSV file.
 * @param {object} event
 * @param {number} event.rowIndex Keeps equal rows apart. It is no part of the event's id.
 * @param {string} event.title
 * @param {string} [event.location]
 * @param {string} [event.notes]
 * @param {number[]} [event.alerts] Minutes before the start, up to `LIMITS.eventAlertMinutes`.
 * @param {string} event.start A date (`2027-03-10`) or a local time (`2027-03-10T09:00:00`).
 * @param {string | null} [event.end] In the form of `start`. A date is exclusive.
 * @param {string | null} [event.timeZone] An IANA name. Without it, times are floating.
 * @returns {import('./readEntry.js').Entry}
 * @throws {import('../importErrors.js').ItemError} When a time does not exist.
 */
export function createEventEntry({ rowIndex, title, location, notes, alerts = [], ...times }) {
  const zone = times.timeZone ? { timeZone: times.timeZone, customZone: null } : FLOATING_ZONE;
  return {
    rowIndex,
    uid: '',
    sequence: 0,
    isCancelled: false,
    includesFuture: false,
    isComplete: true,
    title,
    location: location ?? '',
    notes: notes ?? '',
    alerts: alerts.slice(0, LIMITS.eventAlertCount),
    start: parseTimeValue(times.start, () => zone),
    end: times.end ? parseTimeValue(times.end, () => zone) : undefined,
    rules: [],
    extraDates: [],
    excludedDates: [],
  };
}
