import ICAL from 'ical.js';
import {
  createAlarm,
  createEasternZone,
  createEvent,
  createFile,
} from '../icalendar/testSupport/calendarFiles.js';
import { createInvitationReply, parseInvitation } from './index.js';

const START = 'DTSTART;TZID=Custom:20270315T090000';
const END = 'DTEND;TZID=Custom:20270315T100000';
const RECURRENCE_ID = 'RECURRENCE-ID;TZID=Custom:20270308T090000';
const TIMES = { start: '2027-03-15T13:00:00Z', end: '2027-03-15T14:00:00Z', allDay: false };

const createMeeting = (...lines) =>
  createEvent(
    'UID:plan',
    'SUMMARY:Plan',
    'ORGANIZER;CN="Ruiz, Ana":MAILTO:ana@example.test',
    ...lines,
  );
const createObject = (method, ...lines) =>
  createFile(`METHOD:${method}`, createEasternZone('Custom'), ...lines);
const parse = (...args) => parseInvitation(createObject(...args), { timeZone: 'Asia/Tokyo' });

describe('parseInvitation', () => {
  test('reads a request', () => {
    const start = 'DTSTART;TZID=W. Europe Standard Time:20270315T140000';
    expect(parse('REQUEST', createMeeting(start, 'DURATION:PT1H', 'LOCATION:Room 4'))).toEqual({
      method: 'request',
      uid: 'plan',
      fields: { ...TIMES, title: 'Plan', location: 'Room 4', timeZone: 'Europe/Berlin' },
      isSeries: false,
      organiser: { name: 'Ruiz, Ana', address: 'ana@example.test' },
      calendarText: expect.stringContaining(start),
    });
  });

  test.each([
    ['a custom zone', [START, END], TIMES],
    ['a floating time', ['DTSTART:20270315T220000', 'DURATION:PT1H'], TIMES],
    ['a date', ['DTSTART;VALUE=DATE:20270315'], { start: '2027-03-15', end: '2027-03-16' }],
    ['one moved occurrence', [RECURRENCE_ID, START, END], TIMES],
    ['an occurrence without DTSTART', [RECURRENCE_ID], { start: '2027-03-08T14:00:00Z' }],
  ])('reads the times of %s', (_, lines, fields) => {
    expect(parse('REQUEST', createMeeting(...lines))).toMatchObject({ fields, isSeries: false });
  });

  test('gives a series the times of its first occurrence that is not excluded', () => {
    const exception = createMeeting('RECURRENCE-ID:20270329T130000Z', 'DTSTART:20270330T130000Z');
    const series = createMeeting(START, END, 'RRULE:FREQ=WEEKLY', 'EXDATE:20270315T130000Z');
    expect(parse('REQUEST', exception, series)).toMatchObject({
      isSeries: true,
      fields: { start: '2027-03-22T13:00:00Z' },
    });
  });

  test.each([
    ['CANCEL', 'CONFIRMED', 'cancel'],
    ['REQUEST', 'CANCELLED', 'cancel'],
    ['COUNTER', 'CONFIRMED', 'other'],
    ['PUBLISH', 'CONFIRMED', 'other'],
  ])('reads METHOD:%s with STATUS:%s as %s', (sourceMethod, status, method) => {
    const event = createMeeting(START, END, `STATUS:${status}`);
    expect(parse(sourceMethod, event)).toMatchObject({ method, fields: TIMES });
  });

  test('keeps neither a calendar name nor a nested event for an import', () => {
    const event = createMeeting(START, createAlarm(':-PT5M'), createEvent('UID:unseen', START));
    const { calendarText } = parse('REQUEST', 'X-WR-CALNAME:Work', event);
    expect(calendarText).toContain('TRIGGER:-PT5M');
    expect(calendarText).not.toMatch(/Work|unseen/);
  });

  test.each([
    ['other text', 'Hello'],
    ['a truncated object', createObject('REQUEST', createMeeting(START)).slice(0, -30)],
    ['an invalid date', createObject('REQUEST', createMeeting('DTSTART:soon'))],
    ['no start', createObject('REQUEST', createMeeting())],
    ['two events', createObject('PUBLISH', createMeeting(START), createEvent('UID:b', START))],
  ])('gives null for %s', (_, text) => {
    expect(parseInvitation(text, { timeZone: 'UTC' })).toBeNull();
  });
});

describe('createInvitationReply', () => {
  function createReply(event, { name = 'Ben', response = 'accepted' } = {}) {
    const text = createInvitationReply({
      calendarText: parse('REQUEST', event).calendarText,
      attendee: { name, address: 'ben@example.test' },
      response,
      nowMs: Date.parse('2027-03-01T08:00:00.123Z'),
    });
    return new ICAL.Component(ICAL.parse(text));
  }

  test.each(['accepted', 'tentative', 'declined'])('answers one revision as %s', (response) => {
    const otherLines = ['ATTENDEE:mailto:cy@example.test', createAlarm(':-PT5M')];
    const event = createMeeting(RECURRENCE_ID, START, END, 'SEQUENCE:3', ...otherLines);
    const calendar = createReply(event, { response });
    expect(calendar.getFirstPropertyValue('method')).toBe('REPLY');
    expect(calendar.getFirstSubcomponent('vtimezone').getFirstPropertyValue('tzid')).toBe('Custom');
    expect(calendar.getFirstSubcomponent('vevent').toString()).toBe(
      createEvent(
        'DTSTAMP:20270301T080000Z',
        `ATTENDEE;PARTSTAT=${response.toUpperCase()};CN=Ben:mailto:ben@example.test`,
        'UID:plan',
        RECURRENCE_ID,
        'SEQUENCE:3',
        'ORGANIZER;CN="Ruiz, Ana":MAILTO:ana@example.test',
        'SUMMARY:Plan',
        START,
        END,
      ),
    );
  });

  test('keeps a line break in the name from starting a property', () => {
    const name = 'Ben";X=:\nATTENDEE:mailto:cy@example.test';
    const event = createReply(createMeeting(START), { name }).getFirstSubcomponent('vevent');
    const addresses = event.getAllProperties('attendee').map((item) => item.getFirstValue());
    expect(addresses).toEqual(['mailto:ben@example.test']);
  });
});
