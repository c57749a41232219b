import fc from 'fast-check';
import { validateFields } from '../records/validateFields.js';
import { joinDueAt, splitDueAt } from './dueDates.js';
import { sortTasks } from './sortTasks.js';
import { taskCollection } from './taskCollections.js';
import { groupTasksBySection } from './taskSections.js';
import { BERLIN, createTask } from './testSupport/taskFixtures.js';

const LOS_ANGELES = 'America/Los_Angeles';

function getSectionId(fields, now, timeZone) {
  const clock = { nowMs: Date.parse(now), timeZone };
  const sections = groupTasksBySection([createTask('a', fields)], clock);
  return Object.keys(sections).find((sectionId) => sections[sectionId].length === 1);
}

describe('groupTasksBySection', () => {
  test('a date-only due date keeps its day after a time zone change', () => {
    const dueAt = joinDueAt({ date: '2027-03-10', time: null }, BERLIN);
    expect(splitDueAt(dueAt, LOS_ANGELES)).toEqual({ date: '2027-03-10', time: null });
    expect(getSectionId({ dueAt }, '2027-03-10T07:59:59Z', LOS_ANGELES)).toBe('upcoming');
    expect(getSectionId({ dueAt }, '2027-03-10T08:00:00Z', LOS_ANGELES)).toBe('today');
    expect(getSectionId({ dueAt }, '2027-03-11T07:59:59Z', LOS_ANGELES)).toBe('today');
    expect(getSectionId({ dueAt }, '2027-03-11T08:00:00Z', LOS_ANGELES)).toBe('overdue');
  });

  test.each([
    [{ dueAt: '2027-03-28T09:59:00Z' }, 'overdue'],
    [{ dueAt: '2027-03-28T10:00:00Z' }, 'today'],
    [{ dueAt: '2027-03-28T21:59:00Z' }, 'today'],
    [{ dueAt: '2027-03-28T22:00:00Z' }, 'upcoming'],
    [{ dueAt: null }, 'noDate'],
    [{ dueAt: '2027-03-01', done: true }, 'done'],
  ])('assigns %j to %s on a 23-hour day', (fields, expectedSectionId) => {
    expect(getSectionId(fields, '2027-03-28T10:00:00Z', BERLIN)).toBe(expectedSectionId);
  });
});

describe('sortTasks', () => {
  const tasks = [
    createTask('undated', { priority: 3, doneAt: 2 }),
    createTask('dated', { dueAt: '2027-03-10', priority: 3, doneAt: 4 }),
    createTask('evening', { dueAt: '2027-03-11T04:00:00Z', priority: 1, doneAt: 1 }),
    createTask('nextDay', { dueAt: '2027-03-11', priority: 2, doneAt: 3 }),
  ];

  test.each([
    ['dueDate', ['evening', 'dated', 'nextDay', 'undated']],
    ['priority', ['dated', 'undated', 'nextDay', 'evening']],
    ['completion', ['dated', 'nextDay', 'undated', 'evening']],
  ])('sorts by %s', (sortOrder, expectedIds) => {
    expect(sortTasks(tasks, sortOrder, LOS_ANGELES).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('the result does not depend on the input order', () => {
    const tiedTasks = [...tasks, createTask('b'), createTask('a'), createTask('c')];
    const expected = sortTasks(tiedTasks, 'priority', BERLIN);
    fc.assert(
      fc.property(fc.shuffledSubarray(tiedTasks, { minLength: tiedTasks.length }), (shuffled) => {
        expect(sortTasks(shuffled, 'priority', BERLIN)).toEqual(expected);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

test('a due time is stored as an instant and shown in the current zone', () => {
  const dueAt = joinDueAt({ date: '2027-03-10', time: '07:30' }, BERLIN);
  expect(dueAt).toBe('2027-03-10T06:30:00Z');
  expect(validateFields(taskCollection, { dueAt })).toEqual({});
  expect(splitDueAt(dueAt, LOS_ANGELES)).toEqual({ date: '2027-03-09', time: '22:30' });
});

test('a title has 1 to 200 code points', () => {
  const validateTitle = (title) => validateFields(taskCollection, { title }).title;
  expect(validateTitle('')).toBe('Enter a title.');
  expect(validateTitle('🌾'.repeat(200))).toBeUndefined();
  expect(validateTitle('a'.repeat(201))).toBe('Title can have up to 200 characters.');
});
