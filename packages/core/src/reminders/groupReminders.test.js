import { MINUTE_MS } from '@daysheaf/config';
import { createResumeChanges, groupReminders } from './groupReminders.js';
import { reminderCollection } from './reminderCollection.js';

const parseTime = (text) => text && Date.parse(`${text}:00Z`);
const createClock = (text, timeZone = 'UTC') => ({ nowMs: parseTime(text), timeZone });
const createOneOff = (id, text, fields) => ({
  ...reminderCollection.defaults,
  id,
  fireAt: parseTime(text),
  ...fields,
});
const createRepeating = (id, freq, startDate, { weekdays = [], ...fields } = {}) =>
  createOneOff(id, `${startDate}T09:00`, {
    repeat: { freq, weekdays, startDate, time: '09:00' },
    ...fields,
  });
const listIds = (statuses) => statuses.map(({ reminder }) => reminder.id);

test.each([
  ['daily', '2020-01-01', [], '2027-03-10T08:59', '2027-03-09', '2027-03-10'],
  ['daily', '2020-01-01', [], '2027-03-10T09:00', '2027-03-10', '2027-03-11'],
  ['daily', '2027-04-01', [], '2027-03-10T12:00', null, '2027-04-01'],
  ['weekly', '2027-01-01', [3], '2027-03-10T08:59', '2027-03-03', '2027-03-10'],
  ['weekly', '2027-01-01', [1, 2, 5], '2027-03-10T12:00', '2027-03-09', '2027-03-12'],
  ['monthly', '2027-01-31', [], '2027-01-31T09:00', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-01-31', [], '2027-03-31T08:59', '2027-02-28', '2027-03-31'],
  ['yearly', '2024-02-29', [], '2028-02-29T08:59', '2027-02-28', '2028-02-29'],
])('%s from %s %j at %s is due for %s, then %s', (freq, start, weekdays, now, dueDate, date) => {
  const reminder = createRepeating('a', freq, start, { weekdays });
  expect(groupReminders([reminder], createClock(now)).upcoming).toEqual([
    {
      reminder,
      dueAt: parseTime(dueDate && `${dueDate}T09:00`),
      nextAt: parseTime(`${date}T09:00`),
    },
  ]);
});

test('each list has its due reminders first', () => {
  const clock = createClock('2027-03-10T12:00');
  const groups = groupReminders(
    [
      createOneOff('later', '2027-03-12T09:00'),
      createOneOff('sooner', '2027-03-10T13:00'),
      createOneOff('done', '2027-03-09T09:00', { doneUntil: parseTime('2027-03-09T09:00') }),
      createOneOff('doneEarly', '2027-03-20T09:00', { doneUntil: parseTime('2027-03-20T09:00') }),
      createOneOff('fired', '2026-01-01T09:00'),
      createOneOff('passedWhilePaused', '2027-03-01T09:00', { active: false }),
      createRepeating('dueRepeat', 'monthly', '2027-01-05'),
      createRepeating('doneRepeat', 'daily', '2027-01-05', { doneUntil: clock.nowMs }),
      createRepeating('pausedRepeat', 'daily', '2027-01-05', { active: false }),
    ],
    clock,
  );
  expect([groups.due, groups.upcoming, groups.paused, groups.past].map(listIds)).toEqual([
    ['dueRepeat', 'fired'],
    ['dueRepeat', 'sooner', 'doneRepeat', 'later'],
    ['pausedRepeat'],
    ['fired', 'doneEarly', 'done', 'passedWhilePaused'],
  ]);
});

test('results keep their identity until an occurrence, a new zone or an earlier time', () => {
  const reminders = [
    createRepeating('a', 'daily', '2027-03-10'),
    createRepeating('b', 'daily', '2027-03-11'),
  ];
  const groupAt = (...clockParts) => groupReminders(reminders, createClock(...clockParts));
  const groups = groupAt('2027-03-10T08:00');
  expect(groupAt('2027-03-10T08:59')).toBe(groups);

  const firedGroups = groupAt('2027-03-10T09:00');
  expect(listIds(firedGroups.due)).toEqual(['a']);
  expect(firedGroups.upcoming[1]).toBe(groups.upcoming[1]);
  expect(groupAt('2027-03-10T08:30').due).toEqual([]);
  expect(listIds(groupAt('2027-03-10T08:30', 'Europe/Berlin').due)).toEqual(['a']);
});

test('resuming skips the repeats that passed, and keeps a tick that is ahead', () => {
  const clock = createClock('2027-03-10T12:00');
  const reminder = createRepeating('a', 'daily', '2027-01-05', { active: false });
  const resumed = { ...reminder, ...createResumeChanges(reminder, clock.nowMs) };
  expect(groupReminders([resumed], clock).upcoming).toMatchObject([
    { dueAt: null, nextAt: parseTime('2027-03-11T09:00') },
  ]);
  const doneUntil = clock.nowMs + MINUTE_MS;
  expect(createResumeChanges({ ...reminder, doneUntil }, clock.nowMs).doneUntil).toBe(doneUntil);
  expect(createResumeChanges(createOneOff('b', '2027-03-12T09:00'), 1)).toEqual({ active: true });
});
