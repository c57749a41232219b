import { eventCollection } from '../calendarCollections.js';
import { formatEventTime, parseEventTime } from '../eventTimes.js';
import { getZoneConverter } from '../zoneConverters.js';

/**
 * Converts event fields to the content of an event record, without `calendarId`.
 * @param {object} fields Event fields; `times` is required.
 * @returns {object}
 */
export function createStoredFields({ title = '', location, notes, alerts = [], times, rule }) {
  const { allDay } = times;
  const timeZone = allDay ? null : (times.timeZone ?? 'UTC');
  const converter = rule && getZoneConverter({ timeZone });
  // The second instant of a repeated local time has no local form.
  function formatTime(time) {
    const localMs = converter.toLocalMs(parseEventTime(time));
    const isExact = converter.toEpochMs(localMs) === parseEventTime(time);
    return isExact ? formatEventTime(localMs, false) : time;
  }
  return {
    ...eventCollection.defaults,
    title,
    location: location || null,
    notes: notes || null,
    alerts,
    allDay,
    start: converter ? formatTime(times.start) : times.start,
    end: converter ? formatTime(times.end) : times.end,
    timeZone,
    recurrence: rule ? { rules: [rule], hasNominalDuration: false } : null,
  };
}
