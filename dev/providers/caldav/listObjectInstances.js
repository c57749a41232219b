import ICAL from 'ical.js';
import { EXTENSION_PROPERTY } from './createSeedObject.js';

// How far past a range the original start of an occurrence that was moved into it can lie.
const MAX_MOVE_MS = 366 * 86_400_000;

const getEmail = (address) => address?.replace(/^mailto:/i, '');
const formatTime = (time) =>
  (time.isDate ? time : time.convertToZone(ICAL.Timezone.utcTimezone)).toString();

function createInstance({ item: { component }, startDate, endDate }) {
  const getValue = (name) => component.getFirstPropertyValue(name);
  const attendees = component.getAllProperties('attendee').map((attendee) => {
    const status = attendee.getParameter('partstat') ?? 'NEEDS-ACTION';
    const response = status === 'NEEDS-ACTION' ? 'needsAction' : status.toLowerCase();
    return { email: getEmail(attendee.getFirstValue()), response };
  });
  return {
    title: getValue('summary') ?? '',
    location: getValue('location') ?? '',
    notes: getValue('description') ?? '',
    allDay: startDate.isDate,
    start: formatTime(startDate),
    end: formatTime(endDate),
    alerts: component
      .getAllSubcomponents('valarm')
      .map((alarm) => 0 - alarm.getFirstPropertyValue('trigger').toSeconds() / 60)
      .sort((left, right) => left - right),
    attendees: attendees.filter(({ email }) => email !== getEmail(getValue('organizer'))),
    meetingUrl: getValue('conference'),
    extension: getValue(EXTENSION_PROPERTY),
  };
}

/**
 * Expands a calendar object with ical.js and the object's own VTIMEZONE. It shares no code with
 * the app, so that tests compare two implementations.
 * @param {string} text
 * @param {{fromMs: number, toMs: number}} range
 * @returns {object[] | null} Null when ical.js cannot read the object.
 */
export function listObjectInstances(text, { fromMs, toMs }) {
  try {
    const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
    const event = new ICAL.Event(components.find((item) => !item.hasProperty('recurrence-id')));
    const instances = [];
    const iterator = event.iterator();
    for (let start = iterator.next(); start; start = iterator.next()) {
      if (start.toUnixTime() * 1_000 > toMs + (components.length > 1 ? MAX_MOVE_MS : 0)) break;
      instances.push(createInstance(event.getOccurrenceDetails(start)));
    }
    return instances.filter(
      ({ start, end }) =>
        Date.parse(start) < toMs && (Date.parse(end) > fromMs || Date.parse(start) >= fromMs),
    );
  } catch {
    return null;
  }
}
