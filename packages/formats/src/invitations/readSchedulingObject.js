import { createCalendar } from '../calendarObjects/contentLines.js';
import { parseCalendars } from '../calendarObjects/readSourceEvents.js';
import { readText } from '../icalendar/properties.js';
import { createFileError } from '../importErrors.js';

/** @typedef {import('../icalendar/readComponents.js').Component} Component */

const SUBCOMPONENT_NAMES = ['VALARM', 'STANDARD', 'DAYLIGHT'];

// An import reads events at any depth, so an invitation could otherwise carry unseen ones.
function omitNestedEvents(component) {
  const children = component.children.filter(({ name }) => SUBCOMPONENT_NAMES.includes(name));
  return { ...component, children: children.map((child) => ({ ...child, children: [] })) };
}

/**
 * Reads an iTIP message, which concerns one event (RFC 5546).
 * @param {string} calendarText
 * @returns {{calendar: Component, zones: Component[], events: Component[]}} `calendar` has only the
 *   method, the zones and the event. `events` is the event or series if the object has it, and
 *   otherwise the occurrences that it names.
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` for any other text.
 */
export function readSchedulingObject(calendarText) {
  const [source] = parseCalendars(new TextEncoder().encode(calendarText));
  const listChildren = (name) => source?.children.filter((child) => child.name === name) ?? [];
  const events = listChildren('VEVENT').map(omitNestedEvents);
  if (new Set(events.map((event) => readText(event, 'UID'))).size !== 1) {
    throw createFileError('calendarText does not hold one event', 'This is not an invitation.');
  }
  const master = events.findLast(({ lines }) => !lines.has('RECURRENCE-ID'));
  const zones = listChildren('VTIMEZONE').map(omitNestedEvents);
  const calendar = { ...createCalendar(), children: [...zones, ...events] };
  calendar.lines.set('METHOD', source.lines.get('METHOD') ?? []);
  return { calendar, zones, events: master ? [master] : events };
}
