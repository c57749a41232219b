import { formatUtcTime } from '@daysheaf/core';
import {
  createCalendar,
  createComponent,
  formatComponent,
  setProperty,
} from '../calendarObjects/contentLines.js';
import { readSchedulingObject } from './readSchedulingObject.js';

// The first four identify what is answered; the organiser's client shows the others.
const COPIED_PROPERTIES = [
  'UID',
  'RECURRENCE-ID',
  'SEQUENCE',
  'ORGANIZER',
  'SUMMARY',
  'DTSTART',
  'DTEND',
  'DURATION',
];

/**
 * Creates the iTIP REPLY to an invitation (RFC 5546, section 3.2.3).
 * @param {{
 *   calendarText: string,
 *   attendee: import('@daysheaf/core/mail').MailAddress,
 *   response: 'accepted' | 'tentative' | 'declined',
 *   nowMs: number,
 * }} reply
 * @returns {string}
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` unless `calendarText` has one event.
 */
export function createInvitationReply({ calendarText, attendee, response, nowMs }) {
  const { zones, events } = readSchedulingObject(calendarText);
  const parameters = {
    partstat: response.toUpperCase(),
    ...(attendee.name && { cn: attendee.name }),
  };
  const replies = events.map(({ lines }) => {
    const reply = createComponent('VEVENT', [
      ['dtstamp', {}, 'date-time', formatUtcTime(nowMs)],
      ['attendee', parameters, 'cal-address', `mailto:${attendee.address}`],
    ]);
    for (const name of COPIED_PROPERTIES) reply.lines.set(name, lines.get(name)?.slice(0, 1) ?? []);
    if (lines.has('DTEND')) reply.lines.delete('DURATION');
    return reply;
  });
  const calendar = { ...createCalendar(), children: [...zones, ...replies] };
  setProperty(calendar, ['method', {}, 'text', 'REPLY']);
  return formatComponent(calendar);
}
