import { createAlarm, createEvent, createFile, importFile } from './testSupport/calendarFiles.js';

const SERIES_LINES = ['UID:a', 'SUMMARY:Review', 'DTSTART:20270202T090000Z', 'RRULE:FREQ=DAILY'];

test.each([
  ['lead times in any unit', [':-P1W', ':-P0DT0H10M0S', ':PT0S', ':-PT10M'], [0, 10, 10_080]],
  ['the five shortest', [6, 5, 4, 3, 2, 1].map((minutes) => `:-PT${minutes}M`), [1, 2, 3, 4, 5]],
  [
    'no trigger that is damaged or is not a lead time',
    [':PT9H', ':-P5W', ';RELATED=END:-PT5M', ';VALUE=DATE-TIME:20270202T080000Z', ':soon', ';"'],
    [],
  ],
])('imports as alerts %s', (_, triggers, alerts) => {
  const alarms = [...triggers.map((text) => createAlarm(text)), createAlarm(':-PT7M', 'EMAIL')];
  const { events } = importFile(createFile(createEvent(...SERIES_LINES, ...alarms)));
  expect(events).toMatchObject([{ alerts }]);
});

test('stores the alerts of an occurrence only when they differ from those of its series', () => {
  const alarm = createAlarm(':-PT10M');
  const createException = (day, ...lines) =>
    createEvent('UID:a', 'SUMMARY:Review', `RECURRENCE-ID:2027020${day}T090000Z`, ...lines);
  const { events } = importFile(
    createFile(createEvent(...SERIES_LINES, alarm), createException(3, alarm), createException(4)),
  );
  expect(events[0].overrides.map(({ alerts }) => alerts)).toEqual([undefined, []]);
});
