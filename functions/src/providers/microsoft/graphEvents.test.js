import { createTimes } from '../testSupport/commands.js';
import { createGraphConverter } from './createGraphConverter.js';
import { createGraphCopy, createGraphPatch } from './graphWrites.js';

const USER = 'user@example.test';
const JOIN_URL = 'https://teams.microsoft.com/l/meetup-join/review';
const SEPARATOR = `<div><span>${'_'.repeat(80)}</span></div>`;
const BLOB = `${SEPARATOR}\r\n<div class="me-email-text"><div><a href="${JOIN_URL}">Join</a></div></div>${SEPARATOR}`;

const createTime = (time) => ({ dateTime: `${time}:00.0000000`, timeZone: 'UTC' });
const createRecipient = (address) => ({ emailAddress: { address, name: address } });
const createMeeting = (html) => ({
  isOnlineMeeting: true,
  onlineMeeting: { joinUrl: JOIN_URL },
  body: { contentType: 'html', content: `<html><body>${html}</body></html>` },
});

const EVENT = {
  id: 'review',
  isOrganizer: true,
  start: createTime('2027-02-02T09:00'),
  end: createTime('2027-02-02T10:00'),
};
const convertEvent = (properties) =>
  createGraphConverter({ canEdit: true }, USER)({ ...EVENT, ...properties });

describe('times', () => {
  test.each([
    ['Eastern Standard Time', 'America/New_York'],
    ['Europe/Paris', 'Europe/Paris'],
    ['tzone://Microsoft/Utc', 'UTC'],
    ['tzone://Microsoft/Custom', null],
  ])('reads the zone %s as %s', (originalStartTimeZone, timeZone) => {
    const event = convertEvent({ originalStartTimeZone });
    expect(event).toMatchObject({ start: '2027-02-02T09:00:00Z', timeZone });
  });

  test.each([
    ['2027-07-06T18:00', 'America/New_York', '2027-07-06T14:00:00', 'Eastern Standard Time'],
    ['2027-07-06T18:00', 'Europe/Kyiv', '2027-07-06T21:00:00', 'FLE Standard Time'],
    ['2027-10-31T00:30', 'Europe/Berlin', '2027-10-31T02:30:00', 'W. Europe Standard Time'],
    ['2027-10-31T01:30', 'Europe/Berlin', '2027-10-31T01:30:00', 'UTC'],
  ])('writes %sZ in %s as %s %s', (utcStart, ianaZone, dateTime, timeZone) => {
    const changes = { times: createTimes(utcStart, ianaZone) };
    expect(createGraphPatch({ resource: EVENT, changes }).start).toEqual({ dateTime, timeZone });
  });

  test.each(['2027-03-09T11:00:00Z', '2027-03-10T00:00:00Z', '2027-03-10T10:00:00Z'])(
    'reads the original date of a moved all-day occurrence from %s',
    (originalStart) => {
      const [start, end] = ['2027-03-12T00:00', '2027-03-13T00:00'].map(createTime);
      const exception = { type: 'exception', seriesMasterId: 'series', isAllDay: true };
      expect(convertEvent({ ...exception, originalStart, start, end })).toMatchObject({
        recurrenceId: '2027-03-10',
        start: '2027-03-12',
        end: '2027-03-13',
      });
    },
  );
});

describe('the meeting blob', () => {
  const meeting = createMeeting(`<p>Above</p>${BLOB}<p>Below</p>`);

  test('is not part of the notes', () => {
    expect(convertEvent(meeting)).toMatchObject({ notes: 'Above\nBelow', meetingUrl: JOIN_URL });
  });

  test('survives an edit of the notes unchanged', () => {
    const { body } = createGraphPatch({ resource: meeting, changes: { notes: 'New' } });
    expect(body.content).toBe(`<html><body><div>New</div>${BLOB}</body></html>`);
  });

  test('leaves its link when it has an unknown form', () => {
    const resource = createMeeting(`<a href="${JOIN_URL}">Join</a>`);
    const { body } = createGraphPatch({ resource, changes: { notes: 'New' } });
    expect(body.content).toContain(JOIN_URL);
  });

  test('is left out of a copy, which requests its own meeting', () => {
    const { isOnlineMeeting, body } = createMeeting('<p>Above</p><p>Below</p>');
    expect(createGraphCopy({ resource: meeting, changes: {} })).toEqual({ isOnlineMeeting, body });
  });
});

test('lists the user with their reply when they were invited through a group', () => {
  const event = convertEvent({
    isOrganizer: false,
    organizer: createRecipient('organiser@example.test'),
    attendees: ['Organiser@example.test', 'team@example.test'].map(createRecipient),
    responseStatus: { response: 'tentativelyAccepted' },
  });
  expect(event.attendees).toMatchObject([
    { email: 'organiser@example.test', isOrganiser: true },
    { email: 'team@example.test', response: 'needsAction' },
    { email: USER, response: 'tentative', isSelf: true },
  ]);
});
