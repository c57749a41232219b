import { LIMITS } from '@daysheaf/config';
import {
  createComponent,
  createEasternZone,
  createEvent,
  createFile,
  importFile,
  listStarts,
  listYear,
} from './testSupport/calendarFiles.js';

const START = 'DTSTART;TZID=Europe/Berlin:20270202T100000';
const SERIES = createEvent(
  'UID:a',
  'SUMMARY:Planning',
  'LOCATION:Room 1',
  START,
  'RRULE:FREQ=WEEKLY;COUNT=3',
);

const importEvent = (...lines) => importFile(createFile(createEvent(...lines)));
const importException = (...lines) =>
  importFile(createFile(createEvent('UID:a', ...lines), SERIES));

describe('time zones', () => {
  test('a Windows zone named Standard Time observes daylight saving', () => {
    const event = createEvent('DTSTART;TZID=Eastern Standard Time:20270706T140000');
    const result = importFile(createFile(createEasternZone('Eastern Standard Time'), event));
    expect(result.events).toMatchObject([
      { start: '2027-07-06T18:00:00Z', timeZone: 'America/New_York' },
    ]);
  });

  test.each([
    '"Eastern Standard Time"',
    'US/Eastern',
    'america/new_york',
    '/mozilla.org/20050126_1/America/New_York',
  ])('%s needs no definition', (zoneId) => {
    expect(listStarts(importEvent(`DTSTART;TZID=${zoneId}:20270706T140000`))).toEqual([
      '2027-07-06T18:00:00Z',
    ]);
  });

  test.each(['Customized Time Zone', 'EST', '(UTC-05:00) Eastern Time'])(
    '%s follows its definition in the file',
    (zoneId) => {
      const event = createEvent(
        `DTSTART;TZID=${zoneId}:20270313T090000`,
        'RRULE:FREQ=DAILY;COUNT=2',
      );
      expect(listStarts(importFile(createFile(event, createEasternZone(zoneId))))).toEqual([
        '2027-03-13T14:00:00Z',
        '2027-03-14T13:00:00Z',
      ]);
    },
  );

  test.each(['Head office', 'BST'])(
    'the undefined zone %s is floating, with a warning',
    (zoneId) => {
      const result = importEvent(`DTSTART;TZID=${zoneId}:20270706T140000`);
      expect(listStarts(result)).toEqual(['2027-07-06T12:00:00Z']);
      expect(result.warnings).toEqual([expect.stringContaining(`“${zoneId}”`)]);
    },
  );
});

test.each([
  ['DTSTART;VALUE=DATE:20270310', 'DTEND;VALUE=DATE:20270311', '2027-03-10', '2027-03-11'],
  ['DTSTART:20270310', 'DTEND:20270310', '2027-03-10', '2027-03-11'],
  ['DTSTART:20270310', 'DURATION:P1W', '2027-03-10', '2027-03-17'],
  [
    'DTSTART;TZID=Asia/Tokyo:20270310T000000',
    'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    '2027-03-10',
    '2027-03-11',
  ],
  [
    'DTSTART:2027-03-10T09:00:00.000Z',
    'DURATION:PT90M',
    '2027-03-10T09:00:00Z',
    '2027-03-10T10:30:00Z',
  ],
  [
    START,
    'DTEND;TZID=America/New_York:20270202T090000',
    '2027-02-02T09:00:00Z',
    '2027-02-02T14:00:00Z',
  ],
])('%s with %s lasts from %s to %s', (startLine, endLine, start, end) => {
  expect(listYear(importEvent(startLine, endLine))).toMatchObject([{ start, end }]);
  expect(listYear(importEvent(startLine, endLine, 'RRULE:FREQ=YEARLY'))).toMatchObject([
    { start, end },
  ]);
});

describe('series', () => {
  test.each([
    ['P1D', '2027-03-28T10:00:00Z'],
    ['PT24H', '2027-03-28T11:00:00Z'],
  ])('a duration of %s across a clock change ends at %s', (duration, end) => {
    const result = importEvent(
      'DTSTART;TZID=Europe/Berlin:20270320T120000',
      `DURATION:${duration}`,
      'RRULE:FREQ=WEEKLY',
    );
    expect(listYear(result)[1].end).toBe(end);
  });

  test.each([
    '20270311',
    '20270310T230000Z',
    '20270311T080000Z',
    '20270311T235959Z',
    '20270312T045959Z',
  ])('an all-day series until %s ends on 11 March', (until) => {
    expect(listStarts(importEvent('DTSTART:20270310', `RRULE:FREQ=DAILY;UNTIL=${until};`))).toEqual(
      ['2027-03-10', '2027-03-11'],
    );
  });

  test('excluded and extra dates can be in any zone', () => {
    const result = importEvent(
      START,
      'RRULE:FREQ=WEEKLY;COUNT=4',
      'EXDATE:20270209T090000Z,20270216',
      'EXDATE;TZID=Europe/London:20270223T090000',
      'RDATE;VALUE=PERIOD:20270701T120000Z/PT2H',
    );
    expect(listYear(result)).toMatchObject([
      { start: '2027-02-02T09:00:00Z' },
      { start: '2027-07-01T12:00:00Z', end: '2027-07-01T14:00:00Z' },
    ]);
  });

  test('an exception replaces all text, unless it omits the title too', () => {
    const lines = ['RECURRENCE-ID:20270209T090000Z', 'DTSTART:20270210T130000Z'];
    const start = '2027-02-10T13:00:00Z';
    expect(listYear(importException(...lines, 'SUMMARY:Review'))[1]).toMatchObject({
      start,
      title: 'Review',
      location: null,
    });
    expect(listYear(importException(...lines))[1]).toMatchObject({
      start,
      title: 'Planning',
      location: 'Room 1',
    });
  });

  test.each([
    ['', 'STATUS:CANCELLED', ['02T09', '16T09']],
    [';RANGE=THISANDFUTURE', 'STATUS:CANCELLED', ['02T09']],
    [';RANGE=THISANDFUTURE', 'DTSTART:20270210T130000Z', ['02T09', '10T13', '17T13']],
  ])('RECURRENCE-ID%s with %s leaves %j', (range, line, expected) => {
    const result = importException(`RECURRENCE-ID${range}:20270209T090000Z`, line);
    expect(listStarts(result)).toEqual(expected.map((time) => `2027-02-${time}:00:00Z`));
  });

  test('exceptions without their series occur on their own', () => {
    const exceptions = ['02', '03'].map((month) =>
      createEvent(
        'UID:a',
        `RECURRENCE-ID:2027${month}09T090000Z`,
        `DTSTART:2027${month}10T090000Z`,
      ),
    );
    expect(listStarts(importFile(createFile(...exceptions)))).toEqual([
      '2027-02-10T09:00:00Z',
      '2027-03-10T09:00:00Z',
    ]);
  });
});

describe('items that cannot be imported as written', () => {
  const createBrokenEvent = (...lines) => createEvent('SUMMARY:Broken', ...lines);
  const manyDates = Array.from(
    { length: 40_000 },
    (_, index) => `${2030 + (index % 5_000)}010${1 + Math.floor(index / 5_000)}T100000`,
  );

  test.each([
    [/no start date/, createBrokenEvent()],
    [/“20270230” is not a valid date/, createBrokenEvent('DTSTART:20270230')],
    [/not a valid duration/, createBrokenEvent(START, 'DURATION:P1M')],
    [/outside the years/, createBrokenEvent(START, 'DURATION:P99999999999W')],
    [/cannot be read/, createBrokenEvent(`DTSTART${';A=B'.repeat(100_000)}:20270310`)],
    [
      /repeat rule “FREQ=DAILY;INTERVAL=0”/,
      createBrokenEvent(START, 'RRULE:FREQ=DAILY;INTERVAL=0'),
    ],
    [/EXRULE/, createBrokenEvent(START, 'EXRULE:FREQ=DAILY')],
    [/QUOTED-PRINTABLE/, createBrokenEvent(START, 'LOCATION;ENCODING=QUOTED-PRINTABLE:Caf=C3=A9')],
    [/limit of 900 kB/, createBrokenEvent(START, `EXDATE:${manyDates}`)],
    ...['FREQ=SECONDLY', 'FREQ=YEARLY;COUNT=5000'].map((rule) => [
      /clock-change rules/,
      `${createEasternZone('X', rule)}\r\n${createBrokenEvent('DTSTART;TZID=X:20270310T090000')}`,
    ]),
    [/is a task/, createComponent('VTODO', 'SUMMARY:Broken')],
  ])('one is skipped with %s and the rest is imported', (explanation, item) => {
    expect(importFile(createFile(item, SERIES))).toMatchObject({
      newEventCount: 1,
      skipped: [{ title: 'Broken', explanation: expect.stringMatching(explanation) }],
    });
  });

  test('shortened text, a reversed end and a stray line each give a warning', () => {
    const { events, warnings } = importEvent(
      'SUMMARY:Fair',
      `LOCATION:${'🎡'.repeat(2_000)}`,
      'stray text',
      START,
      'DTEND:20270101T000000Z',
    );
    expect(events).toMatchObject([
      { location: '🎡'.repeat(LIMITS.eventLocationLength), end: '2027-02-02T09:00:00Z' },
    ]);
    expect(warnings).toEqual([
      'Lines that are not calendar data were left out: “stray text”.',
      'Events whose text was too long and was shortened: “Fair”.',
      'Events that end before they start, imported without their end: “Fair”.',
    ]);
  });
});
