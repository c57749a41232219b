import { selectRecords, updateRecord } from '../../index.js';
import { createServer, signInDevice, useFakeTime } from '../testSupport/testDevices.js';
import { deleteEvent, selectTodayOccurrences, updateEvent } from './index.js';
import { saveCalendarText } from './saveCalendarText.js';

useFakeTime();

const createFile = (text) => ({ text, calendarName: 'club' });

const createCalendarFile = (...eventLines) =>
  createFile(
    [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'BEGIN:VEVENT',
      'UID:training',
      'DTSTART;TZID=Europe/Berlin:20270125T180000',
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY',
      ...eventLines,
      'END:VEVENT',
      'END:VCALENDAR',
    ].join('\r\n'),
  );

const listTodayTitles = (device) =>
  device.select(selectTodayOccurrences).occurrences.map(({ title }) => title);

test('an imported series reaches another device, and a second import updates it', async () => {
  const { backend } = createServer();
  const [laptop, phone] = [await signInDevice({ backend }), await signInDevice({ backend })];

  await laptop.run(saveCalendarText(createCalendarFile('SUMMARY:Training')));
  expect(listTodayTitles(phone)).toEqual(['Training']);

  await phone.run(saveCalendarText(createCalendarFile('SUMMARY:Match')));
  expect(listTodayTitles(laptop)).toEqual(['Match']);
  expect(laptop.select(selectRecords, 'calendars')).toHaveLength(1);
});

test('a second import replaces both parts of a series that was split', async () => {
  const device = await signInDevice();
  const file = createCalendarFile('SUMMARY:Training');
  await device.run(saveCalendarText(file));
  const [reference] = device.select(selectTodayOccurrences).occurrences;
  await device.run(updateEvent({ reference, scope: 'following', changes: { title: 'Match' } }));
  expect(device.select(selectRecords, 'events')).toHaveLength(2);

  await device.run(saveCalendarText(file));
  expect(listTodayTitles(device)).toEqual(['Training']);
});

test('an event that a later export marks as cancelled is deleted', async () => {
  const device = await signInDevice();
  await device.run(saveCalendarText(createCalendarFile('SUMMARY:Training')));
  await device.run(saveCalendarText(createCalendarFile('SUMMARY:Training', 'STATUS:CANCELLED')));
  expect(listTodayTitles(device)).toEqual([]);
});

test('a file that is no calendar stores nothing', async () => {
  const device = await signInDevice();
  await expect(device.run(saveCalendarText(createFile('name,amount')))).rejects.toMatchObject({
    reason: 'invalidFile',
  });
  expect(device.select(selectRecords, 'calendars')).toEqual([]);
  expect(device.select(selectRecords, 'events')).toEqual([]);
});

test('a deleted occurrence and a hidden calendar leave Today until they are restored', async () => {
  const device = await signInDevice();
  await device.run(saveCalendarText(createCalendarFile('SUMMARY:Training')));
  const [calendar] = device.select(selectRecords, 'calendars');
  const [occurrence] = device.select(selectTodayOccurrences).occurrences;

  const { undoThunk } = await device.run(
    deleteEvent({ reference: occurrence, scope: 'this', isUndoable: true }),
  );
  expect(listTodayTitles(device)).toEqual([]);
  await device.run(undoThunk);
  expect(listTodayTitles(device)).toEqual(['Training']);

  const changes = { visible: false };
  await device.run(updateRecord({ collection: 'calendars', id: calendar.id, changes }));
  expect(listTodayTitles(device)).toEqual([]);
});
