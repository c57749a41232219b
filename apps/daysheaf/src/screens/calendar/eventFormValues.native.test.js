import { createFormatter } from '@daysheaf/core';
import { convertToFields, convertToValues, validateEventForm } from './eventFormValues.js';
import { createInitialFields } from './newEventDefaults.js';
import { keepDuration } from './scheduleValues.js';

const NOW_MS = Date.parse('2027-03-10T15:20:00Z');
const formatter = createFormatter({
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 7,
  timeZone: 'America/New_York',
  today: '2027-03-10',
});

const createFields = (params, fields) => ({
  ...createInitialFields(params, NOW_MS, formatter),
  calendarId: 'work',
  ...fields,
});

function editFields(baseFields, { schedule, repeat, ...edits }) {
  const base = convertToValues(baseFields, formatter);
  const values = {
    ...base,
    ...edits,
    schedule: { ...base.schedule, ...schedule },
    repeat: base.repeat && { ...base.repeat, ...repeat },
  };
  const fields = convertToFields(values, baseFields);
  return { fields, errors: validateEventForm(fields, values, baseFields) };
}

test.each([
  [{}, '2027-03-10T16:00:00Z'],
  [{ date: '2027-03-15' }, '2027-03-15T13:00:00Z'],
  [{ date: '2027-02-30' }, '2027-03-10T16:00:00Z'],
  [{ start: '2027-03-12', end: '2027-03-11' }, '2027-03-10T16:00:00Z'],
])('a new event with the parameters %j starts at %s', (params, expectedStart) => {
  expect(createFields(params).times.start).toBe(expectedStart);
});

test('an all-day event shows its last day and keeps its exclusive end', () => {
  const base = createFields({ start: '2027-03-10', end: '2027-03-11' });
  expect(convertToValues(base, formatter).schedule.endDate).toBe('2027-03-10');
  expect(editFields(base, { location: 'Hall' }).fields).toEqual({ ...base, location: 'Hall' });
});

test('a new end leaves a start in the repeated daylight-saving hour unchanged', () => {
  const base = createFields({ start: '2027-11-07T06:30:00Z', end: '2027-11-07T07:30:00Z' });
  expect(editFields(base, { schedule: { endTime: '3am' } }).fields.times).toMatchObject({
    start: '2027-11-07T06:30:00Z',
    end: '2027-11-07T08:00:00Z',
  });
});

test('another time zone keeps the wall-clock times', () => {
  const { times } = editFields(createFields({}), { schedule: { timeZone: 'Asia/Tokyo' } }).fields;
  expect(times).toMatchObject({ start: '2027-03-10T02:00:00Z', timeZone: 'Asia/Tokyo' });
});

test('a single event in UTC is edited in the device’s zone', () => {
  const { times, ...fields } = createFields({});
  const { schedule } = convertToValues(
    { ...fields, times: { ...times, timeZone: 'UTC' } },
    formatter,
  );
  expect(schedule).toMatchObject({ startTime: '11:00 AM', timeZone: 'America/New_York' });
});

test('the end follows a new start, also past midnight', () => {
  const { schedule } = convertToValues(createFields({}), formatter);
  expect(keepDuration({ ...schedule, startTime: '23:30' }, schedule, formatter)).toMatchObject({
    endDate: '2027-03-11',
    endTime: '12:30 AM',
  });
});

test.each(['FREQ=WEEKLY', 'FREQ=YEARLY;BYWEEKNO=10'])(
  'moving an event keeps the rule %s',
  (rule) => {
    const schedule = { startDate: '2027-03-11', endDate: '2027-03-11' };
    expect(editFields(createFields({}, { rule }), { schedule }).fields.rule).toBe(rule);
  },
);

test('pasted addresses become guests without their names', () => {
  const guestText =
    '"Team, Design" <Design@example.test>; legal@example.test Sales <s@example.test>';
  const { fields, errors } = editFields(createFields({}), { guestText });
  expect(fields.guests).toEqual(['design@example.test', 'legal@example.test', 's@example.test']);
  expect(errors).toEqual({});
});

test.each([
  [{ schedule: { endTime: 'noonish' } }, 'schedule', /Enter a time/],
  [{ schedule: { endTime: '9:00' } }, 'schedule', /end/i],
  [{ repeat: { frequency: 'daily', interval: '0' } }, 'repeat', /from 1 to 999/],
  [{ repeat: { frequency: 'daily', endMode: 'date', endDate: '2027-03-09' } }, 'repeat', /before/],
  [{ guestText: 'design' }, 'guestText', /“design” isn’t an email address/],
  [{ title: 'x'.repeat(1_001) }, 'title', /1,000 characters/],
])('invalid input %# gets a message at its field', (edits, name, expectedMessage) => {
  expect(editFields(createFields({}), edits).errors).toEqual({
    [name]: expect.stringMatching(expectedMessage),
  });
});
