import { validateFields } from '../records/validateFields.js';
import {
  describeRepeat,
  getDeadlineMs,
  getDueParts,
  planCompletion,
  planRescheduling,
  planSkip,
  resolveDueAt,
  taskCollection,
} from './index.js';
import {
  applyPlanner,
  BERLIN,
  createRepeatingTask,
  createTask,
} from './testSupport/taskFixtures.js';

const NEW_YORK = 'America/New_York';
const AFTER_COMPLETION = { isAfterCompletion: true };

const applyOnDate = (task, planWrites, today, context) =>
  applyPlanner(task, planWrites, { nowMs: Date.parse(`${today}T12:00Z`), ...context });

// Completes each occurrence on its own date, and lists `dueAt` of up to `count` later ones.
function listNextOccurrences(task, count, timeZone = BERLIN) {
  const today = getDueParts(task, timeZone).date;
  const nextTask = applyOnDate(task, planCompletion, today, { timeZone });
  if (count === 0 || nextTask.done) return [];
  return [nextTask.dueAt, ...listNextOccurrences(nextTask, count - 1, timeZone)];
}

test.each([
  ['Every day', 'FREQ=DAILY', '2027-02-27 2027-02-28 2027-03-01'],
  ['Every 3 days', 'FREQ=DAILY;INTERVAL=3', '2027-12-28 2027-12-31 2028-01-03'],
  ['Every weekday', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-02-04 2027-02-05 2027-02-08'],
  [
    'Every week on Monday and Friday',
    'FREQ=WEEKLY;BYDAY=MO,FR',
    '2027-02-01 2027-02-05 2027-02-08',
  ],
  ['Every 2 weeks on Sunday', 'FREQ=WEEKLY;INTERVAL=2', '2027-03-14 2027-03-28 2027-04-11'],
  ['Every month on the 31st', 'FREQ=MONTHLY', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
  ['Every month on the 30th', 'FREQ=MONTHLY', '2027-01-30 2027-02-28 2027-03-30 2027-04-30'],
  ['Every 3 months on the 30th', 'FREQ=MONTHLY;INTERVAL=3', '2027-11-30 2028-02-29 2028-05-30'],
  ['Every month on the last day', 'FREQ=MONTHLY;BYMONTHDAY=-1', '2027-02-28 2027-03-31'],
  ['Every month on the second Tuesday', 'FREQ=MONTHLY;BYDAY=2TU', '2027-03-09 2027-04-13'],
  ['Every month on the last Friday', 'FREQ=MONTHLY;BYDAY=-1FR', '2027-03-26 2027-04-30'],
  ['Every year on 1 February', 'FREQ=YEARLY', '2027-02-01 2028-02-01'],
  ['Every 2 years on 29 February', 'FREQ=YEARLY;INTERVAL=2', '2028-02-29 2030-02-28 2032-02-29'],
])('"%s" (%s) is due on %s', (description, rule, dates) => {
  const [startDate, ...expectedDates] = dates.split(' ');
  const task = createRepeatingTask(rule, startDate);
  expect(describeRepeat(task.repeat)).toBe(description);
  expect(listNextOccurrences(task, expectedDates.length)).toEqual(expectedDates);
});

describe.each([
  ['Every day, 3 times', 'FREQ=DAILY;COUNT=3', {}],
  ['Every day, until 3 February 2027', 'FREQ=DAILY;UNTIL=20270203', {}],
  ['Every day after completion, 3 times', 'FREQ=DAILY;COUNT=3', AFTER_COMPLETION],
  [
    'Every day after completion, until 3 February 2027',
    'FREQ=DAILY;UNTIL=20270203',
    AFTER_COMPLETION,
  ],
])('"%s"', (description, rule, repeatFields) => {
  const task = createRepeatingTask(rule, '2027-02-01', repeatFields);

  test('ends with its third occurrence', () => {
    expect(describeRepeat(task.repeat)).toBe(description);
    expect(listNextOccurrences(task, 5)).toEqual(['2027-02-02', '2027-02-03']);
  });

  test('counts skipped occurrences, and ticks the task itself on the last one', () => {
    const skipOccurrence = (current) => applyOnDate(current, planSkip, '2027-02-01');
    const lastTask = skipOccurrence(skipOccurrence(task));
    const context = { nowMs: Date.parse('2027-02-03'), timeZone: BERLIN, listSubtasks: () => [] };
    expect(lastTask.dueAt).toBe('2027-02-03');
    expect(planSkip(lastTask, context)).toEqual([]);
    expect(planCompletion(lastTask, context)).toEqual([
      { id: task.id, fields: { done: true, doneAt: context.nowMs } },
    ]);
  });
});

describe('a repeat after completion', () => {
  test.each([
    ['Every 3 days', 'FREQ=DAILY;INTERVAL=3', '2027-02-10', '2027-02-13'],
    ['Every 3 days', 'FREQ=DAILY;INTERVAL=3', '2027-01-20', '2027-01-23'],
    ['Every 2 weeks', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', '2027-02-03', '2027-02-17'],
    ['Every week', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-02-03', '2027-02-10'],
    ['Every month', 'FREQ=MONTHLY;BYMONTHDAY=1', '2027-03-31', '2027-04-30'],
    ['Every year', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=1', '2028-02-29', '2029-02-28'],
  ])('"%s" (%s), completed on %s, is next due on %s', (interval, rule, today, expectedDate) => {
    const task = createRepeatingTask(rule, '2027-02-01', AFTER_COMPLETION);
    expect(describeRepeat(task.repeat)).toBe(`${interval} after completion`);
    expect(applyOnDate(task, planCompletion, today).dueAt).toBe(expectedDate);
  });

  test('is skipped from its date, or from today when it is overdue', () => {
    const task = createRepeatingTask('FREQ=DAILY;INTERVAL=3', '2027-02-10', AFTER_COMPLETION);
    expect(applyOnDate(task, planSkip, '2027-02-01').dueAt).toBe('2027-02-13');
    expect(applyOnDate(task, planSkip, '2027-02-20').dueAt).toBe('2027-02-23');
  });
});

describe.each([
  ['completing', planCompletion],
  ['skipping', planSkip],
])('%s the occurrence of Monday 1 February', (title, planWrites) => {
  test.each([
    ['2027-01-20', '2027-02-08'],
    ['2027-02-17', '2027-02-22'],
    ['2027-02-22', '2027-02-22'],
  ])('on %s opens %s and uses up one occurrence', (today, dueAt) => {
    const task = createRepeatingTask('FREQ=WEEKLY;COUNT=3', '2027-02-01');
    expect(applyOnDate(task, planWrites, today)).toMatchObject({
      dueAt,
      done: false,
      repeat: { rule: 'FREQ=WEEKLY;COUNT=2', occurrenceIndex: 1 },
    });
  });
});

describe('the time of a repeating task', () => {
  test('follows the wall clock of the device', () => {
    const task = createRepeatingTask('FREQ=DAILY', '2027-03-17', { time: '08:00' });
    expect(resolveDueAt(task, NEW_YORK)).toBe('2027-03-17T12:00:00Z');
    expect(listNextOccurrences(task, 1, NEW_YORK)).toEqual(['2027-03-18T12:00:00Z']);
  });

  test.each([
    [BERLIN, '2027-03-27', '02:30', ['2027-03-28T01:30:00Z', '2027-03-29T00:30:00Z']],
    [BERLIN, '2027-10-30', '02:30', ['2027-10-31T00:30:00Z', '2027-11-01T01:30:00Z']],
    ['America/Nuuk', '2027-03-26', '23:30', ['2027-03-28T01:30:00Z', '2027-03-29T00:30:00Z']],
  ])('occurs once a day in %s, as clocks change after %s', (timeZone, date, time, expected) => {
    const task = createRepeatingTask('FREQ=DAILY', date, { time, timeZone });
    expect(listNextOccurrences(task, 2, timeZone)).toEqual(expected);
  });

  test('is moved by daylight saving only on that day and in that zone', () => {
    const task = createRepeatingTask('FREQ=DAILY', '2027-03-28', { time: '02:30' });
    const movedTask = applyOnDate(task, planRescheduling, '2027-03-28', { date: '2027-03-30' });
    expect(getDueParts(task, BERLIN).time).toBe('03:30');
    expect(getDueParts(task, NEW_YORK).time).toBe('02:30');
    expect(getDueParts(movedTask, BERLIN).time).toBe('02:30');
  });
});

describe('rescheduling at 13:00 on 3 February in Berlin', () => {
  const rescheduleTask = (task, date) =>
    applyOnDate(task, planRescheduling, '2027-02-03', { date });

  test.each([
    ['2027-02-01T08:00:00Z', '2027-02-03', '2027-02-03'],
    ['2027-02-01T17:00:00Z', '2027-02-03', '2027-02-03T17:00:00Z'],
    ['2027-02-01T08:00:00Z', '2027-07-01', '2027-07-01T07:00:00Z'],
    ['2027-02-01T08:00:00Z', null, null],
    [null, '2027-02-03', '2027-02-03'],
  ])('moves %s to %s as %s', (dueAt, date, expectedDueAt) => {
    expect(rescheduleTask(createTask('a', { dueAt }), date).dueAt).toBe(expectedDueAt);
  });

  test('changes only the open occurrence, and removing the date ends the repeat', () => {
    const task = createRepeatingTask('FREQ=WEEKLY', '2027-02-01', { time: '09:00' });
    const movedTask = rescheduleTask(task, '2027-02-03');
    expect(movedTask.dueAt).toBe('2027-02-03');
    expect(listNextOccurrences(movedTask, 1)).toEqual(['2027-02-08T08:00:00Z']);
    expect(rescheduleTask(task, null)).toMatchObject({ dueAt: null, repeat: null });
  });
});

test.each([
  { startDate: '2027-02-30' },
  { rule: 'FREQ=DAILY;INTERVAL=0' },
  { rule: 'FREQ=DAILY;COUNT=2;UNTIL=20270301' },
])('a repeat with %j is invalid', (repeatFields) => {
  const task = createRepeatingTask('FREQ=DAILY', '2027-02-01', repeatFields);
  expect(Object.keys(validateFields(taskCollection, task))).toEqual(['repeat']);
});

test('a day past the end of its month resolves to a date that exists', () => {
  expect(resolveDueAt(createTask('a', { dueAt: '2027-04-31' }), BERLIN)).toBe('2027-05-01');
});

test.each([
  ['30 February', '2027-02-30', {}, '2027-03-02', '2027-03-03'],
  ['a time on 30 February', '2027-02-30T08:00:00Z', {}, '2027-03-02', '2027-03-03'],
  ['a repeat without a date', null, {}, null, null],
  [
    'an unknown zone',
    '2027-02-01T08:00:00Z',
    { timeZone: 'Mars/Gale' },
    '2027-02-01',
    '2027-02-02',
  ],
  ['an hourly rule', '2027-02-01', { rule: 'FREQ=HOURLY;INTERVAL=5' }, '2027-02-01', '2027-02-02'],
  ['a rule for each second', '2027-02-01', { rule: 'FREQ=SECONDLY' }, '2027-02-01', '2027-02-02'],
  ['a rule without a match', '2027-02-01', { rule: 'FREQ=MONTHLY;BYDAY=9MO' }, '2027-02-01', null],
  ['a huge interval', '2027-02-01', { rule: 'FREQ=YEARLY;INTERVAL=999999999' }, '2027-02-01', null],
  ['the first date', '0000-01-01', { startDate: '0000-01-01' }, '0000-01-01', '2027-02-01'],
  ['the last date', '9999-12-31', {}, '9999-12-31', null],
])('a task with %s can be shown and completed', (title, dueAt, repeatFields, date, nextDate) => {
  const { repeat } = createRepeatingTask('FREQ=DAILY', '2027-02-01', repeatFields);
  const task = createTask('a', { dueAt, repeat });
  expect(validateFields(taskCollection, task)).toEqual({});
  expect(getDueParts(task, NEW_YORK).date).toBe(date);
  expect(getDeadlineMs(task, NEW_YORK)).not.toBeNaN();
  expect(describeRepeat(repeat)).toMatch(/^Every /);
  expect(applyOnDate(task, planCompletion, '2027-02-01', { timeZone: NEW_YORK })).toMatchObject({
    done: nextDate === null,
    dueAt: nextDate ?? dueAt,
  });
});
