import {
  createComponent,
  createEvent,
  createFile,
} from '../icalendar/testSupport/calendarFiles.js';
import { findObjectEvent, parseFeed } from './index.js';
import { listEvents, readObjects, VIEWER, YEAR } from './testSupport/objects.js';

const createReview = (...lines) =>
  createEvent('UID:a', 'SUMMARY:Review', 'DTSTART:20270202T090000Z', ...lines);
const readReview = (...lines) => listEvents(createFile(createReview(...lines)))[0];

test('recognises the user by a principal path, and reads addresses from EMAIL', () => {
  const event = readReview(
    'ORGANIZER;CN="Design, team";EMAIL=Design@example.test:/456/principal/',
    'ATTENDEE;PARTSTAT=ACCEPTED;EMAIL=design@example.test:/456/principal/',
    'ATTENDEE;PARTSTAT=TENTATIVE;EMAIL=alias@example.test:/123/principal/',
    'ATTENDEE;PARTSTAT=DELEGATED:MAILTO:guest@example.test',
    'ATTENDEE;CN="Unclosed',
  );
  expect(event).toMatchObject({
    canEdit: false,
    attendees: [
      { email: 'design@example.test', name: 'Design, team', isOrganiser: true, isSelf: false },
      { email: 'alias@example.test', response: 'tentative', isOrganiser: false, isSelf: true },
      { email: 'guest@example.test', response: 'needsAction', isSelf: false },
    ],
  });
});

test.each([
  ['ORGANIZER:mailto:other@example.test', { attendees: [], canEdit: true, isBusy: true }],
  ['TRANSP:TRANSPARENT', { isBusy: false }],
  ['X-GOOGLE-CONFERENCE:https://meet.google.com/a', { meetingUrl: 'https://meet.google.com/a' }],
  ['URL:https://facetime.apple.com/join#a', { meetingUrl: 'https://facetime.apple.com/join#a' }],
  ['URL:https://example.test/agenda', { meetingUrl: null }],
  ['CONFERENCE;VALUE=URI:tel:+15550100', { meetingUrl: null }],
])('reads %s', (line, expectedFields) => {
  expect(readReview(line)).toMatchObject(expectedFields);
});

test('reports each unreadable resource, ignores tasks, and locks a partly read series', () => {
  const { events, skipped } = readObjects([
    '<html></html>',
    createFile(createComponent('VTODO', 'SUMMARY:Task')),
    createFile(createReview('STATUS:CANCELLED')),
    createFile(createReview('RRULE:FREQ=DAILY;COUNT=1'), createEvent('UID:a', 'RECURRENCE-ID:x')),
  ]);
  expect(events).toMatchObject([{ eventId: '3', canEdit: false }]);
  expect(skipped).toMatchObject([{ eventId: '0' }, { eventId: '3' }]);
});

test('reports a series that is too dense to list in full', () => {
  expect(readObjects(createFile(createReview('RRULE:FREQ=SECONDLY'))).skipped).toEqual([
    { eventId: '0', title: 'Review', explanation: expect.stringMatching(/repeats too often/) },
  ]);
});

test.each([
  ['2027-02-03T09:00:00Z', '2027-02-03T09:00:00Z'],
  [null, '2027-02-02T09:00:00Z'],
  ['2027-02-03T10:00:00Z', undefined],
  ['2027-02-03', undefined],
  ['tomorrow', undefined],
])('finds for recurrence id %s the start %s', (recurrenceId, expectedStart) => {
  const bytes = Buffer.from(createFile(createReview('RRULE:FREQ=DAILY')));
  expect(findObjectEvent(bytes, { recurrenceId }, VIEWER)?.start).toBe(expectedStart);
});

test('reads a feed that has bytes which are not UTF-8', () => {
  const bytes = Buffer.from(createFile(createReview('LOCATION:Café')), 'latin1');
  expect(parseFeed(bytes).listEvents(YEAR, 'UTC').events).toMatchObject([
    { title: 'Review', location: 'Caf\uFFFD', canEdit: false },
  ]);
});
