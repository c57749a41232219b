import { parseCalendars } from '../calendarObjects/readSourceEvents.js';
import { readText } from '../icalendar/properties.js';
import { createFileError } from '../importErrors.js';

/** @typedef {import('../icalendar/readComponents.js').Component} Component */

/**
 * Reads an iTIP message, which concerns one event (RFC 5546).
 * @param {string} calendarText
 * @returns {{calendar: Component, zones: Component[], events: Component[]}} `events` is the event
 *   or series if the object has it, and otherwise the occurrences that it names.
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` for any other text.
 */
export function readSchedulingObject(calendarText) {
  const [calendar] = parseCalendars(new TextEncoder().encode(calendarText));
  const listChildren = (name) => calendar?.children.filter((child) => child.name === name) ?? [];
  const events = listChildren('VEVENT');
  if (new Set(events.map((event) => readText(event, 'UID'))).size !== 1) {
    throw createFileError('calendarText does not hold one event', 'This is not an invitation.');
  }
  const master = events.findLast(({ lines }) => !lines.has('RECURRENCE-ID'));
  return { calendar, zones: listChildren('VTIMEZONE'), events: master ? [master] : events };
}
