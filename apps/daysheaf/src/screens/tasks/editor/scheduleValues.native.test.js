import { createFormatter, createRepeat, findNextOccurrence } from '@daysheaf/core';
import {
  convertToScheduleFields,
  convertToScheduleValues,
  findScheduleErrors,
} from './scheduleValues.js';

const CLOCK = { nowMs: Date.parse('2027-02-20T12:00:00Z'), timeZone: 'America/New_York' };
const FORMATTER = createFormatter({ ...CLOCK, languageTag: 'en-US', today: '2027-02-20' });
// Created in Berlin for 09:00 on the 31st, and now at its February occurrence.
const TASK = {
  dueAt: '2027-02-28T08:00:00Z',
  repeat: createRepeat({
    rule: 'FREQ=MONTHLY;BYMONTHDAY=31',
    startDate: '2026-08-31',
    time: '09:00',
    timeZone: 'Europe/Berlin',
    occurrenceIndex: 6,
  }),
};

function editValues(task, { repeat, ...changes }) {
  const values = convertToScheduleValues(task, FORMATTER);
  return { ...values, ...changes, ...(repeat && { repeat: { ...values.repeat, ...repeat } }) };
}

test.each([
  ['nothing', {}, '02-28T14', '03-31T13'],
  ['the date', { dueDate: '2027-03-02' }, '03-02T14', '03-31T13'],
  ['the date of all', { dueDate: '2027-03-02', movesSeries: true }, '03-02T14', '04-02T13'],
  ['the time', { dueTime: '11am' }, '02-28T16', '03-31T15'],
  ['the time of one', { dueTime: '11am', movesSeries: false }, '02-28T16', '03-31T13'],
  ['the end', { repeat: { endMode: 'date' } }, '02-28T14', '03-31T13'],
  ['the frequency', { repeat: { frequency: 'weekly' } }, '02-28T14', '03-07T14'],
  ['the anchor mode', { repeat: { isAfterCompletion: true } }, '02-28T14', '03-20T13'],
])('changing %s gives the expected open and next occurrence', (name, changes, ...expectedHours) => {
  const fields = convertToScheduleFields(editValues(TASK, changes), TASK, FORMATTER);
  expect([fields.dueAt, findNextOccurrence(fields, CLOCK).dueAt]).toEqual(
    expectedHours.map((hour) => `2027-${hour}:00:00Z`),
  );
  expect(fields.repeat).toMatchObject({ occurrenceIndex: 6, timeZone: CLOCK.timeZone });
});

test('a rule that the fields cannot express survives a new date', () => {
  const rule = 'FREQ=MONTHLY;BYMONTHDAY=1,15';
  const task = { ...TASK, repeat: { ...TASK.repeat, rule } };
  const values = editValues(task, { dueDate: '2027-03-02' });
  expect(convertToScheduleFields(values, task, FORMATTER).repeat.rule).toBe(rule);
});

test.each([
  [{ interval: '0' }, 'Enter a whole number from 1 to 999.'],
  [{ endMode: 'date', endDate: '2027-02-27' }, 'The repeat can’t end before it starts.'],
])('the repeat options %j are refused', (repeat, message) => {
  expect(findScheduleErrors(editValues(TASK, { repeat }), TASK, FORMATTER).repeat).toBe(message);
});
