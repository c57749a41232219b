import { getPeriod } from '../calendar/layout/periods.js';
import { createFormatter } from './createFormatter.js';
import { groupOccurrencesByDay } from './groupOccurrencesByDay.js';
import { isRepeatedTime, listMonthWeeks } from './localDates.js';
import { formatTimeOfDay, parseTimeOfDay } from './timeOfDay.js';

describe('parseTimeOfDay', () => {
  test.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['2105', '21:05'],
    [' 9.30 ', '09:30'],
    ['14h15', '14:15'],
    ['9:30pm', '21:30'],
    ['12 a.m.', '00:00'],
    ['12:15 PM', '12:15'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTimeOfDay(text)).toBe(expectedTime);
  });

  test.each(['', '24:00', '9:60', '13 pm', '0 am', '9:5', 'soon'])('refuses %j', (text) => {
    expect(parseTimeOfDay(text)).toBeNull();
  });

  test.each([true, false])('reads back every hour when uses24HourClock is %s', (is24Hour) => {
    const times = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:05`);
    expect(times.map((time) => parseTimeOfDay(formatTimeOfDay(time, is24Hour)))).toEqual(times);
  });
});

test('listMonthWeeks starts each week on firstWeekday', () => {
  expect(listMonthWeeks('2027-02-01', 1)).toHaveLength(4);
  const sundayWeeks = listMonthWeeks('2027-02-01', 7);
  expect(sundayWeeks[0].slice(0, 2)).toEqual([null, '2027-02-01']);
  expect(sundayWeeks[4].slice(0, 2)).toEqual(['2027-02-28', null]);
});

test('createFormatter follows the locale and never shifts a date', () => {
  const formatter = createFormatter({
    languageTag: 'de-DE',
    uses24HourClock: true,
    timeZone: 'America/Los_Angeles',
    today: '2027-03-09',
  });
  expect(formatter.formatDate('2027-03-10', 'long')).toBe('Mittwoch, 10. März');
  expect(formatter.formatRelativeDate('2027-03-10')).toBe('Tomorrow');
  expect(formatter.formatRelativeDate('2028-03-10')).toBe('10. März 2028');
  expect(formatter.formatInstant(Date.parse('2027-03-10T06:30:00Z'))).toBe('Today, 22:30');
  expect(formatter.formatCount(1200, 'task')).toBe('1.200 tasks');
});

test('isRepeatedTime is true for both passes of the hour that clocks repeat', () => {
  const times = [
    '00:59-04:00',
    '01:00-04:00',
    '01:59-04:00',
    '01:00-05:00',
    '01:59-05:00',
    '02:00-05:00',
  ];
  const isRepeated = (time) => isRepeatedTime(Date.parse(`2026-11-01T${time}`), 'America/New_York');
  expect(times.filter(isRepeated)).toEqual(times.slice(1, -1));
});

test('an occurrence is listed on every local day that it overlaps, after all-day ones', () => {
  const createOccurrence = (title, start, end, allDay = false) => ({
    title,
    allDay,
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  });
  const occurrences = [
    createOccurrence('Night train', '2027-03-27T22:00+01:00', '2027-03-28T07:00+02:00'),
    createOccurrence('Holiday', '2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00', true),
    createOccurrence('Deadline', '2027-03-31T00:00+02:00', '2027-03-31T00:00+02:00'),
  ];
  const { days } = getPeriod({ view: 'agenda', date: '2027-03-01', timeZone: 'Europe/Berlin' });
  expect(
    groupOccurrencesByDay(occurrences, days).map(({ day, dayOccurrences }) => [
      day.date,
      ...dayOccurrences.map(({ title }) => title),
    ]),
  ).toEqual([
    ['2027-03-27', 'Night train'],
    ['2027-03-28', 'Holiday', 'Night train'],
    ['2027-03-31', 'Deadline'],
  ]);
});
