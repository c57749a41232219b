import { findOccurrence, getEventFields, listOccurrences } from '@daysheaf/core';
import ICAL from 'ical.js';
import { listValidProperties } from './contentLines.js';
import { createExternalEvent, findSourceOccurrence } from './externalEvents.js';
import { parseCalendars, readCalendarObject, readSourceEvents } from './readSourceEvents.js';

/** @typedef {import('./externalEvents.js').Viewer} Viewer */
/** @typedef {{fromMs: number, toMs: number}} Range */
/** @typedef {{eventId: string, title: string, explanation: string}} SkippedEvent */

// One query expands all sources, so that they share its work budget.
function expandSources(sourcesById, skipped, { fromMs, toMs }, viewer) {
  const { occurrences, incompleteEventIds } = listOccurrences(
    [...sourcesById].map(([id, { record }]) => ({ ...record, id })),
    { fromMs, toMs, timeZone: viewer.timeZone },
  );
  const events = occurrences.map((occurrence) => ({
    eventId: occurrence.eventId,
    ...createExternalEvent(sourcesById.get(occurrence.eventId), occurrence, viewer),
  }));
  const incompleteEvents = incompleteEventIds.map((eventId) => ({
    eventId,
    title: sourcesById.get(eventId).record.title,
    explanation: 'It repeats too often for every occurrence to be shown.',
  }));
  return { events, skipped: [...skipped, ...incompleteEvents] };
}

/**
 * Lists the instances of CalDAV resources that overlap a range.
 * @param {Map<string, Uint8Array>} bytesByEventId
 * @param {Range} range
 * @param {Viewer} viewer
 * @returns {{events: object[], skipped: SkippedEvent[]}}
 */
export function listObjectEvents(bytesByEventId, range, viewer) {
  const sourcesById = new Map();
  const skipped = [...bytesByEventId].flatMap(([eventId, bytes]) => {
    const object = readCalendarObject(bytes);
    if (object.source) sourcesById.set(eventId, object.source);
    return object.skipped.map((item) => ({ eventId, ...item }));
  });
  return expandSources(sourcesById, skipped, range, viewer);
}

/**
 * Finds one instance of a CalDAV resource.
 * @param {Uint8Array} bytes
 * @param {{eventId: string, recurrenceId: string | null}} target
 * @param {Viewer} viewer
 * @returns {object | null} An external event.
 */
export function findObjectEvent(bytes, { eventId, recurrenceId }, viewer) {
  const { source } = readCalendarObject(bytes);
  const occurrence = source && findSourceOccurrence(source, recurrenceId, viewer);
  return occurrence ? { eventId, ...createExternalEvent(source, occurrence, viewer) } : null;
}

/**
 * Reads the event fields of a CalDAV resource's master, at DTSTART and without its exceptions.
 * @param {Uint8Array} bytes
 * @param {Viewer} viewer
 * @returns {object | null}
 */
export function readMasterFields(bytes, viewer) {
  const { source } = readCalendarObject(bytes);
  const record = source?.master && { ...source.record, recurrence: null };
  const occurrence = record && findOccurrence(record, null, viewer.timeZone);
  return occurrence ? getEventFields(createExternalEvent(source, occurrence, viewer)) : null;
}

/**
 * Parses a published calendar. `name` and `colour` are as the feed states them, or empty.
 * @param {Uint8Array} bytes
 * @returns {{
 *   name: string,
 *   colour: string,
 *   listEvents: (range: Range, timeZone: string) => {events: object[], skipped: SkippedEvent[]},
 * }}
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` unless it is a whole calendar.
 */
export function parseFeed(bytes) {
  const calendars = parseCalendars(bytes);
  function readHeader(...names) {
    const [property] = names.flatMap((name) => listValidProperties(calendars[0], name));
    return ICAL.design.icalendar.value.text.fromICAL(property?.value ?? '');
  }
  return {
    name: readHeader('X-WR-CALNAME', 'NAME'),
    colour: readHeader('X-APPLE-CALENDAR-COLOR', 'COLOR'),
    listEvents(range, timeZone) {
      const { events, skipped } = readSourceEvents(calendars);
      return expandSources(
        new Map(events.map((source) => [source.externalId, { ...source, isLocked: true }])),
        skipped.map((item, index) => ({ eventId: `skipped-${index}`, ...item })),
        range,
        { timeZone, ownAddresses: [] },
      );
    },
  };
}
