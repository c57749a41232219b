import { randomUUID } from 'node:crypto';
import { assertRequest } from '../ApiError.js';
import { createHtmlBody, formatMeetingBlock, hasMeetingLink } from './bodies.js';
import { createStatus, hasAddress } from './formatEvent.js';

const WRITABLE_DEFAULTS = {
  subject: '',
  location: { displayName: '' },
  categories: [],
  importance: 'normal',
  sensitivity: 'normal',
  showAs: 'busy',
  isReminderOn: true,
  reminderMinutesBeforeStart: 15,
  responseRequested: true,
  allowNewTimeProposals: true,
  hideAttendees: false,
};

export const createRecipient = (address, name = address) => ({ emailAddress: { name, address } });

export const createDefaultProperties = (organiser) => ({
  ...WRITABLE_DEFAULTS,
  organizer: createRecipient(organiser.email, organiser.name),
  attendees: [],
  body: createHtmlBody(),
  onlineMeeting: null,
  recurrence: null,
  transactionId: null,
});

/** Only a guest's reply sets a status: a listed guest keeps theirs, and a new one has none. */
const parseAttendees = (attendees, currentAttendees) =>
  attendees.map(({ emailAddress: { address, name } = {}, type = 'required' }) => {
    assertRequest(address?.includes('@'), 'ErrorInvalidRecipients', 'A recipient is not valid.');
    const current = currentAttendees.find((attendee) =>
      hasAddress(attendee, address.toLowerCase()),
    );
    return {
      type,
      status: current?.status ?? createStatus('none'),
      ...createRecipient(address, name),
    };
  });

function parseBodyAndMeeting(input, current) {
  if (input.isOnlineMeeting && !current.onlineMeeting) {
    const joinUrl = `https://teams.microsoft.com/l/meetup-join/stand-in-${randomUUID()}`;
    const body = createHtmlBody(input.body ?? current.body, formatMeetingBlock(joinUrl));
    return { body, onlineMeeting: { joinUrl } };
  }
  if (!input.body) return {};
  const body = createHtmlBody(input.body);
  const losesMeeting =
    current.onlineMeeting && !hasMeetingLink(body, current.onlineMeeting.joinUrl);
  return { body, ...(losesMeeting && { onlineMeeting: null }) };
}

/** Returns the properties that the request body `input` changes, except the schedule. */
export const parseProperties = (input, current) => ({
  ...Object.fromEntries(
    Object.entries(WRITABLE_DEFAULTS)
      .filter(([name]) => name in input)
      .map(([name, defaultValue]) => [name, input[name] ?? defaultValue]),
  ),
  ...(input.attendees && { attendees: parseAttendees(input.attendees, current.attendees) }),
  ...parseBodyAndMeeting(input, current),
});
