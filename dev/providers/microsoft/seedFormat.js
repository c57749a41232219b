import { randomUUID } from 'node:crypto';
import { getWindowsZone } from '../calendar/times.js';
import { createHtmlBody, formatMeetingBlock, readNotes } from './bodies.js';
import { createStatus, hasAddress } from './formatEvent.js';
import { createDefaultProperties, createRecipient } from './parseProperties.js';
import { convertRule, formatRecurrenceLines, parseRecurrence } from './recurrence.js';

const GRAPH_RESPONSES = {
  accepted: 'accepted',
  tentative: 'tentativelyAccepted',
  declined: 'declined',
  needsAction: 'none',
};

const createTextProperties = ({ title, location }) => ({
  ...(title !== undefined && { subject: title }),
  ...(location !== undefined && { location: { displayName: location } }),
});

const createAttendee = ({ email, name, response = 'needsAction' }) => ({
  type: 'required',
  status: createStatus(GRAPH_RESPONSES[response]),
  ...createRecipient(email, name),
});

const readAttendee = ({ emailAddress, status }) => ({
  email: emailAddress.address,
  response: Object.keys(GRAPH_RESPONSES).find((name) => GRAPH_RESPONSES[name] === status.response),
});

/** Converts between the driver's seeds and Graph's event properties. */
export const seedFormat = {
  createCalendarId: () => `AAMk${randomUUID()}=`,
  createTextProperties,
  createEvent({ rule, meetingUrl, alerts = [], attendees = [], ...seed }, { account, times }) {
    const organiser = attendees.find(({ email }) => email === seed.organiser);
    const zoneName = getWindowsZone(times.timeZone);
    const recurrence = rule ? parseRecurrence(convertRule(rule, times), times, zoneName) : null;
    return {
      id: randomUUID(),
      recurrence: recurrence && formatRecurrenceLines(recurrence),
      properties: {
        ...createDefaultProperties(organiser ?? { email: seed.organiser ?? account.email }),
        ...createTextProperties(seed),
        body: createHtmlBody(
          { content: seed.notes },
          meetingUrl ? formatMeetingBlock(meetingUrl) : '',
        ),
        onlineMeeting: meetingUrl ? { joinUrl: meetingUrl } : null,
        attendees: attendees.map(createAttendee),
        categories: seed.extension ? [seed.extension] : [],
        isReminderOn: alerts.length > 0,
        ...(alerts.length > 0 && { reminderMinutesBeforeStart: alerts[0] }),
        originalStartTimeZone: zoneName,
        recurrence,
      },
    };
  },
  readProperties: ({ organizer, attendees, ...properties }) => ({
    title: properties.subject,
    location: properties.location.displayName ?? '',
    notes: readNotes(properties.body),
    alerts: properties.isReminderOn ? [properties.reminderMinutesBeforeStart] : [],
    attendees: attendees
      .filter((attendee) => !hasAddress(attendee, organizer.emailAddress.address))
      .map(readAttendee),
    meetingUrl: properties.onlineMeeting?.joinUrl ?? null,
    extension: properties.categories[0] ?? null,
  }),
};
