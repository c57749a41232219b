import { LIMITS } from '@daysheaf/config';
import { findOccurrence } from '@daysheaf/core';
import { formatComponent, listValidProperties } from '../calendarObjects/contentLines.js';
import { getShownZone } from '../calendarObjects/externalEvents.js';
import { readParticipant } from '../calendarObjects/participants.js';
import { readSourceEvents } from '../calendarObjects/readSourceEvents.js';
import { readText } from '../icalendar/properties.js';
import { truncateText } from '../truncateText.js';
import { readSchedulingObject } from './readSchedulingObject.js';

function omitProperties(component, names) {
  const lines = [...component.lines].filter(([name]) => !names.includes(name));
  return { ...component, lines: new Map(lines) };
}

// The calendar reader skips replies and cancellations, and treats an occurrence as part of a series.
function readAsPlainEvent({ calendar, zones, events: [event] }) {
  const plainEvent = omitProperties(event, ['STATUS', 'RECURRENCE-ID']);
  if (!event.lines.has('DTSTART'))
    plainEvent.lines.set('DTSTART', event.lines.get('RECURRENCE-ID'));
  const children = [...zones, plainEvent];
  return readSourceEvents([{ ...omitProperties(calendar, ['METHOD']), children }]).events[0];
}

function readOrganiser(event) {
  const [property] = listValidProperties(event, 'ORGANIZER');
  const { name, email } = property ? readParticipant(property, []) : {};
  return email ? { name, address: email } : null;
}

function readMethod(calendar, event) {
  const method = readText(calendar, 'METHOD').toUpperCase();
  if (method === 'CANCEL' || /^CANCELL?ED$/i.test(readText(event, 'STATUS'))) return 'cancel';
  return method === 'REQUEST' && readText(event, 'UID') ? 'request' : 'other';
}

function readInvitation(calendarText, viewerZone) {
  const object = readSchedulingObject(calendarText);
  const source = readAsPlainEvent(object);
  const occurrence = source && findOccurrence(source.record, null, viewerZone);
  if (!occurrence) return null;
  const [event] = object.events;
  const { title, location, start, end, allDay } = occurrence;
  return {
    method: readMethod(object.calendar, event),
    uid: source.master.uid,
    fields: {
      title: truncateText(title, LIMITS.eventTitleLength),
      start,
      end,
      allDay,
      timeZone: allDay ? null : getShownZone(source.master, source.record),
      location: truncateText(location ?? '', LIMITS.eventLocationLength),
    },
    isSeries: source.record.recurrence !== null,
    organiser: readOrganiser(event),
    calendarText: formatComponent(object.calendar),
  };
}

/**
 * @param {string} calendarText The calendar part of a message.
 * @param {{timeZone: string}} viewer The zone in which floating times are read.
 * @returns {import('@daysheaf/core/mail').MailInvitation | null} Null unless the text holds exactly
 *   one readable event or series.
 */
export function parseInvitation(calendarText, { timeZone }) {
  try {
    return readInvitation(calendarText, timeZone);
  } catch {
    return null;
  }
}
