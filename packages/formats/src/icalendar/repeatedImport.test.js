import { createEvent, createFile, importFile, listStarts } from './testSupport/calendarFiles.js';

const SERIES = createEvent(
  'UID:a',
  'SUMMARY:Planning',
  'DTSTART;TZID=Europe/Berlin:20270202T100000',
  'RRULE:FREQ=WEEKLY;COUNT=2',
);
const EVENT_WITHOUT_UID = createEvent('SUMMARY:Fair', 'DTSTART:20270310');
const FILE = createFile(SERIES, EVENT_WITHOUT_UID);

test('a first import creates a calendar, with the same ids on every device', () => {
  const result = importFile(FILE);
  expect(result).toMatchObject({
    calendars: [{ name: 'Work' }],
    newCalendarCount: 1,
    newEventCount: 2,
    eventDates: { firstDate: '2027-02-02', lastDate: '2027-03-10' },
  });
  // Accounts hold these ids, so they must never change.
  expect(result.records.map(({ id }) => id)).toEqual([
    '0ba471a4314083dd186d1cbf',
    '4ea14111ab712c3fe3653977',
    'e34b26d4048f6ea7b7a7c829',
  ]);
});

test.each(['Work.ics', 'Work (1).ics', 'renamed.ics'])(
  'a second import as %s updates the events and keeps the calendar’s settings',
  (fileName) => {
    const first = importFile(FILE);
    const calendars = [{ ...first.calendars[0], name: 'Office', visible: false }];
    const second = importFile(
      FILE.replace('COUNT=2', 'COUNT=1'),
      { ...first, calendars },
      fileName,
    );
    expect(second).toMatchObject({
      calendars,
      newEventCount: 0,
      updatedEventCount: 1,
      unchangedEventCount: 1,
    });
    expect(listStarts(second)).toEqual(['2027-02-02T09:00:00Z', '2027-03-10']);
  },
);

test('an unrelated file that reuses a short UID overwrites nothing', () => {
  const otherFile = createFile(createEvent('UID:a', 'SUMMARY:Concert', 'DTSTART:20270401'));
  const { events, calendars } = importFile(otherFile, importFile(FILE), 'ticket.ics');
  expect(events.map(({ title }) => title)).toEqual(['Planning', 'Fair', 'Concert']);
  expect(calendars[1].colour).not.toBe(calendars[0].colour);
});

test.each([
  ['REQUEST', ['2027-02-02T09:00:00Z', '2027-02-10T09:00:00Z']],
  ['CANCEL', ['2027-02-02T09:00:00Z']],
  ['REPLY', ['2027-02-02T09:00:00Z', '2027-02-09T09:00:00Z']],
])('a %s for one occurrence keeps the rest of the stored series', (method, expected) => {
  const exception = createEvent(
    'UID:a',
    'SUMMARY:Planning',
    'RECURRENCE-ID:20270209T090000Z',
    'DTSTART:20270210T090000Z',
  );
  const result = importFile(
    createFile(`METHOD:${method}`, exception),
    importFile(createFile(SERIES)),
    'invite.ics',
  );
  expect(listStarts(result)).toEqual(expected);
});

test('a cancelled event is reported for deletion only when it is stored', () => {
  const first = importFile(FILE);
  const cancellation = createFile(createEvent('UID:a', 'STATUS:CANCELLED'));
  expect(importFile(cancellation, first)).toMatchObject({
    records: [],
    deletions: [{ collection: 'events', id: first.events[0].id }],
  });
  expect(importFile(cancellation)).toMatchObject({
    records: [],
    deletions: [],
    skipped: [{ explanation: 'It is cancelled.' }],
  });
});

test('of events with one UID, the highest SEQUENCE wins and different equals are all kept', () => {
  const createVersion = (sequence, date) =>
    createEvent('UID:a', `SEQUENCE:${sequence}`, `DTSTART:${date}`);
  const result = importFile(
    createFile(
      createVersion(2, '20270302'),
      createVersion(1, '20270301'),
      createVersion(2, '20270303'),
    ),
  );
  expect(listStarts(result)).toEqual(['2027-03-02', '2027-03-03']);
  expect(result.warnings).toHaveLength(2);
});

test('events without a UID that differ only in location are both kept', () => {
  const events = ['Room 1', 'Room 2'].map((room) =>
    createEvent('SUMMARY:Exam', 'DTSTART:20270310', `LOCATION:${room}`),
  );
  expect(importFile(createFile(...events)).events).toMatchObject([
    { location: 'Room 1' },
    { location: 'Room 2' },
  ]);
});
