import { CALENDAR_COLOURS, DAY_MS, MINUTE_MS } from '@daysheaf/config';
import {
  COLLECTIONS,
  floorToDay,
  formatEventTime,
  formatUtcTime,
  getZoneConverter,
} from '@daysheaf/core';

/**
 * Creates functions that build records relative to the current day. A `day` is a number of days
 * from today, and a `time` is `HH:mm` in `timeZone`.
 * @param {{nowMs: number, timeZone: string}} clock
 */
export function createRecordBuilder({ nowMs, timeZone }) {
  const converter = getZoneConverter({ timeZone });
  const todayMs = floorToDay(converter.toLocalMs(nowMs));

  const getLocalMs = (day, time = '00:00') =>
    todayMs + day * DAY_MS + Date.parse(`1970-01-01T${time}:00Z`);

  const buildRecord = (collection, id, fields) => ({
    collection,
    id,
    fields: { ...COLLECTIONS[collection].defaults, ...fields },
  });

  function buildTimes({ day, time, minutes = 60, dayCount = 1 }) {
    const allDay = !time;
    const startMs = getLocalMs(day, time);
    const endMs = startMs + (allDay ? dayCount * DAY_MS : minutes * MINUTE_MS);
    return { start: formatEventTime(startMs, allDay), end: formatEventTime(endMs, allDay), allDay };
  }

  function formatDueAt(day, time) {
    if (day === undefined) return null;
    const localMs = getLocalMs(day, time);
    return time ? formatUtcTime(converter.toEpochMs(localMs)) : formatEventTime(localMs, true);
  }

  return {
    getLocalMs,
    buildTimes,
    buildCalendar: (id, name, colourIndex) =>
      buildRecord('calendars', id, { name, colour: CALENDAR_COLOURS[colourIndex].hex }),
    buildEvent: (id, { day, time, minutes, dayCount, rule, ...fields }) =>
      buildRecord('events', id, {
        ...buildTimes({ day, time, minutes, dayCount }),
        timeZone: time ? timeZone : null,
        recurrence: rule ? { rules: [rule], hasNominalDuration: false } : null,
        ...fields,
      }),
    buildTask: (id, { day, time, doneAt = null, ...fields }) =>
      buildRecord('tasks', id, {
        dueAt: formatDueAt(day, time),
        done: doneAt !== null,
        doneAt,
        ...fields,
      }),
  };
}
