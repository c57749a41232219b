import ICAL from 'ical.js';
import {
  createAlarm,
  createComponent,
  createEvent,
  createFile,
} from '../icalendar/testSupport/calendarFiles.js';
import { createObjectEvent, replyToObjectEvent } from './index.js';
import {
  editObject,
  getTarget,
  listEvents,
  listLines,
  USER,
  VIEWER,
} from './testSupport/objects.js';

const ZONE = ';TZID=Europe/Berlin';
const GUEST_LINE = 'ATTENDEE;PARTSTAT=ACCEPTED;X-SEAT="A;1":mailto:guest@example.test';

const createMaster = (...lines) =>
  createEvent(
    'UID:a',
    'SUMMARY;LANGUAGE=en:Review',
    `DTSTART${ZONE}:20270202T100000`,
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;COUNT=4',
    ...lines,
  );
const createException = (...lines) =>
  createEvent(
    'UID:a',
    'SUMMARY:Audit',
    `RECURRENCE-ID${ZONE}:20270223T100000`,
    `DTSTART${ZONE}:20270224T140000`,
    'DURATION:PT1H',
    ...lines,
  );
const createTimes = (date, timeZone = 'Europe/Berlin') => ({
  allDay: false,
  start: `${date}T12:00:00Z`,
  end: `${date}T13:00:00Z`,
  timeZone,
});
const filterLines = (text, pattern) => listLines(text).filter((line) => pattern.test(line));

function createObject(fields) {
  const defaults = { title: '', times: createTimes('2027-07-06'), alerts: [], guests: [] };
  return createObjectEvent({ ...defaults, ...fields }, { uid: 'a', nowMs: 0, ...VIEWER });
}

test.each(['this', 'following', 'all'])('keeps what it does not know with scope %s', (scope) => {
  const eventLines = [
    'X-TAGS;X-LIST="a","b";VALUE=TEXT:one,two\\;three',
    GUEST_LINE,
    createAlarm(';RELATED=END:PT0S', 'EMAIL'),
  ];
  const calendarLines = ['X-OWNER:team', createComponent('X-POLL', 'X-STATE:open')];
  const text = createFile(...calendarLines, createMaster(...eventLines));
  const changes = { title: 'Audit', alerts: [5], times: createTimes('2027-02-10') };
  const editedTexts = editObject(text, changes, { index: 1, scope });
  for (const editedText of editedTexts) {
    for (const line of calendarLines) expect(editedText).toContain(line);
    for (const line of eventLines) expect(editedText.split('BEGIN:VEVENT').at(-1)).toContain(line);
  }
  expect(editedTexts.at(-1)).toContain('SUMMARY;LANGUAGE=en:Audit');
});

test.each(['\n', '\r', '\r\n'])('writes text with the line break %j as one line', (lineBreak) => {
  const lines = [`a;b,c\\n ${'☕😀'.repeat(40)}`, 'END:VEVENT', 'ATTENDEE:mailto:a@example.test'];
  const [typedText, expectedText] = [lines.join(lineBreak), lines.join('\n')];
  const text = createObject({ title: typedText, location: typedText, notes: `${typedText}\0` });
  expect(text).not.toContain('\0');
  expect(listEvents(text)).toMatchObject([
    { title: expectedText, location: expectedText, notes: expectedText, attendees: [] },
  ]);
});

test.each(['Europe/Berlin', 'Europe/Oslo', 'America/New_York', 'Australia/Sydney', 'Asia/Kolkata'])(
  'defines %s so that ical.js reads the same instants',
  (timeZone) => {
    for (const times of ['2027-01-05', '2027-07-06'].map((date) => createTimes(date, timeZone))) {
      const event = ICAL.Component.fromString(createObject({ times })).getFirstSubcomponent(
        'vevent',
      );
      const start = event.getFirstPropertyValue('dtstart');
      expect(start.convertToZone(ICAL.Timezone.utcTimezone).toString()).toBe(times.start);
    }
  },
);

test('keeps an instant in the second pass of a repeated hour', () => {
  const period = { start: '2027-10-31T00:30:00Z', end: '2027-10-31T01:30:00Z' };
  const times = { ...createTimes('2027-10-31'), ...period };
  expect(listEvents(createObject({ times }))).toMatchObject([times]);
});

test('keeps a moved floating event floating', () => {
  const text = createFile(createEvent('UID:a', 'DTSTART:20270202T100000'));
  const changes = { times: createTimes('2027-02-03'), rule: 'FREQ=DAILY;UNTIL=20270205T225959Z' };
  expect(filterLines(editObject(text, changes)[0], /^(DTSTART|RRULE)/)).toEqual([
    'DTSTART:20270203T130000',
    'RRULE:FREQ=DAILY;UNTIL=20270205T235959',
  ]);
});

test('moves exclusions and recurrence ids with their series', () => {
  const text = createFile(createMaster('EXDATE:20270209T090000Z'), createException());
  const [editedText] = editObject(text, { times: createTimes('2027-02-04') });
  expect(filterLines(editedText, /^(DTSTART|EXDATE|RECURRENCE-ID)/)).toEqual([
    `DTSTART${ZONE}:20270204T130000`,
    `EXDATE${ZONE}:20270211T130000`,
    `RECURRENCE-ID${ZONE}:20270225T130000`,
    `DTSTART${ZONE}:20270224T140000`,
  ]);
});

test('gives the later exceptions and a new UID to the tail of a split', () => {
  const text = createFile(createMaster(), createException());
  const texts = editObject(text, { location: 'Hall' }, { index: 1, scope: 'following' });
  expect(texts.map((part) => filterLines(part, /^(UID|RRULE)/))).toEqual([
    ['UID:a', 'RRULE:FREQ=WEEKLY;COUNT=1'],
    ['UID:tail', 'RRULE:FREQ=WEEKLY;COUNT=3', 'UID:tail'],
  ]);
});

test('increases SEQUENCE and sets DTSTAMP only where something changed', () => {
  const text = createFile(createMaster('SEQUENCE:3'), createException('SEQUENCE:7'));
  expect(filterLines(editObject(text, { title: 'Plan' })[0], /^(SEQUENCE|DTSTAMP)/)).toEqual([
    'SEQUENCE:4',
    'DTSTAMP:20270101T000000Z',
    'SEQUENCE:7',
  ]);
});

test('removes the alternative form of a text only when that text changes', () => {
  const text = createFile(
    createMaster('X-ALT-DESC:<p>A</p>', 'X-APPLE-STRUCTURED-LOCATION:geo:1,2'),
  );
  expect(filterLines(editObject(text, { location: 'Hall' })[0], /^X-/)).toEqual([
    'X-ALT-DESC:<p>A</p>',
  ]);
});

test('makes the user the organiser of the first guests, and keeps the guests of an exception', () => {
  const text = createFile(createMaster(), createException(`ORGANIZER:mailto:${USER}`, GUEST_LINE));
  const events = listEvents(editObject(text, { guests: ['new@example.test'] }));
  const organiser = { email: USER, isOrganiser: true };
  const newGuest = { email: 'new@example.test', response: 'needsAction' };
  expect(events[0].attendees).toMatchObject([organiser, newGuest]);
  expect(events[3].attendees).toMatchObject([organiser, { response: 'accepted' }, newGuest]);
});

test.each([
  ['a series', createMaster],
  ['one occurrence without its series', createException],
])("changes only the user's reply in an invitation to %s", (_, createInvitation) => {
  const ownLine = 'ATTENDEE;RSVP=TRUE;X-SEAT=B2:/123/principal/';
  const text = createFile(createInvitation('SEQUENCE:3', GUEST_LINE, ownLine));
  const editedText = replyToObjectEvent(getTarget(text), 'declined');
  expect(filterLines(editedText, /^(?!DTSTAMP|LAST-MODIFIED)/)).toEqual(
    listLines(text.replace(ownLine, 'ATTENDEE;X-SEAT=B2;PARTSTAT=DECLINED:/123/principal/')),
  );
});
