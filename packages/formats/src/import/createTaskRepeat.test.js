import { createTaskRepeat } from './createTaskRepeat.js';
import { NOW_MS } from './testSupport/runImport.js';

const create = (options) =>
  createTaskRepeat({ nowMs: NOW_MS, timeZone: 'Europe/Berlin', ...options });

test('anchors a rule at the local date and time of dueAt', () => {
  const dueAt = '2027-03-14T23:30:00Z';
  expect(create({ rule: 'rrule:FREQ=DAILY;UNTIL=20270320T233000Z', dueAt })).toMatchObject({
    dueAt,
    repeat: { rule: 'FREQ=DAILY;UNTIL=20270321', startDate: '2027-03-15', time: '00:30' },
  });
});

test.each([
  [{ rule: 'FREQ=DAILY' }, '2027-03-10'],
  [{ rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO' }, '2027-03-15'],
  [{ rule: 'FREQ=MONTHLY;BYMONTHDAY=1', time: '09:00' }, '2027-04-01T07:00:00Z'],
])('starts %j at its first date from today', (options, expectedDueAt) => {
  expect(create(options).dueAt).toBe(expectedDueAt);
});

test.each([
  '',
  'weekly',
  'FREQ=HOURLY',
  'FREQ=DAILY;BYHOUR=8,20',
  'FREQ=DAILY;UNTIL=20200101',
  'FREQ=DAILY;UNTIL=soon',
])('gives null for “%s”', (rule) => expect(create({ rule })).toBeNull());
