import { groupReminders } from './groupReminders.js';
import {
  getDefaultReminderTime,
  joinReminderSchedule,
  listReminderPresets,
  listReminderTimes,
  planReminderEdit,
  splitReminderSchedule,
} from './reminderEdits.js';

const timeZone = 'America/New_York';
const createClock = (text) => ({ nowMs: Date.parse(text), timeZone });
const CLOCK = createClock('2027-03-10T12:00-05:00');
const MONTH_END = { date: '2027-01-31', time: '09:00', freq: 'monthly', weekdays: [] };

test('a repeat keeps its anchor in another zone, and a one-off its instant', () => {
  const repeating = joinReminderSchedule(MONTH_END, timeZone);
  expect(splitReminderSchedule(repeating, 'Asia/Tokyo')).toEqual(MONTH_END);
  const oneOff = joinReminderSchedule({ ...MONTH_END, freq: null }, timeZone);
  expect(splitReminderSchedule(oneOff, 'Asia/Tokyo')).toMatchObject({ time: '23:00', freq: null });
});

test('only a weekly rule has weekdays, by default that of its start', () => {
  const joinDays = (freq, weekdays) =>
    joinReminderSchedule({ ...MONTH_END, freq, weekdays }, timeZone);
  expect(joinDays('weekly', [5, 1]).repeat.weekdays).toEqual([1, 5]);
  expect(joinDays('daily', [5, 1]).repeat.weekdays).toEqual([]);
  expect(splitReminderSchedule(joinDays('weekly', []), timeZone).weekdays).toEqual([7]);
});

test('the preview of 31 January uses the last day of February and returns to the 31st', () => {
  const clock = createClock('2027-01-20T12:00-05:00');
  const listTimes = (parts) => listReminderTimes(joinReminderSchedule(parts, timeZone), clock, 3);
  const expectedTimes = ['01-31T14', '02-28T14', '03-31T13'].map((hour) =>
    Date.parse(`2027-${hour}:00Z`),
  );
  expect(listTimes(MONTH_END)).toEqual(expectedTimes);
  expect(listTimes({ ...MONTH_END, freq: null })).toEqual(expectedTimes.slice(0, 1));
});

describe('planReminderEdit', () => {
  const fields = joinReminderSchedule(MONTH_END, timeZone);
  const baseRecord = { ...fields, id: 'a', active: true, doneUntil: Date.parse('2027-06-01') };
  const planEdit = (changes, base = baseRecord) =>
    planReminderEdit({ fields: { ...fields, ...changes }, changes, baseRecord: base }, CLOCK);

  test('a new title or a pause writes nothing else', () => {
    expect(planEdit({ title: 'Rent', active: false })).toEqual({ title: 'Rent', active: false });
  });

  test('resuming skips the occurrences that passed', () => {
    expect(planEdit({ active: true }, { ...fields, doneUntil: null })).toEqual({
      active: true,
      doneUntil: CLOCK.nowMs,
    });
  });

  test('a new rule is neither due for the past nor done for the future', () => {
    const changes = planEdit({ repeat: { ...fields.repeat, freq: 'daily' } });
    const nextAt = Date.parse('2027-03-11T09:00-05:00');
    expect(changes.fireAt).toBe(nextAt);
    expect(groupReminders([{ ...baseRecord, ...changes }], CLOCK).upcoming).toMatchObject([
      { dueAt: null, nextAt },
    ]);
  });

  test('a new one-off time reopens a done reminder', () => {
    const changes = { fireAt: Date.parse('2027-04-01'), repeat: null };
    expect(planEdit(changes)).toEqual({ ...changes, doneUntil: null });
  });
});

test.each([
  ['2027-03-10T10:05-05:00', '2027-03-10', '11:00'],
  ['2027-03-10T10:50-05:00', '2027-03-10', '12:00'],
  ['2027-03-10T23:10-05:00', '2027-03-11', '00:00'],
  ['2027-11-07T01:10-04:00', '2027-11-07', '02:00'],
])('at %s the default is %s %s', (now, date, time) => {
  expect(getDefaultReminderTime(createClock(now))).toEqual({ date, time });
});

test.each([
  ['2027-03-10T10:05-05:00', ['quarterHour', 'hour', 'evening', 'tomorrow', 'nextWeek']],
  ['2027-03-10T17:00-05:00', ['quarterHour', 'hour', 'tomorrow', 'nextWeek']],
  // A Sunday on which the hour after 01:00 repeats.
  ['2027-11-07T01:30-04:00', ['quarterHour', 'evening', 'tomorrow']],
])('at %s the presets are %j', (now, expectedIds) => {
  expect(listReminderPresets(createClock(now)).map(({ id }) => id)).toEqual(expectedIds);
});
