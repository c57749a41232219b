import { createGoogleTasks } from '../testSupport/archives.js';
import { runImport } from '../testSupport/runImport.js';

const importItems = (items, { listFields, ...options } = {}) =>
  runImport(
    { 'Tasks.json': createGoogleTasks({ Home: items, Empty: undefined }, listFields) },
    options,
  );

const createOccurrence = (start, status) => ({
  id: start,
  title: 'Bins',
  status,
  task_recurrence_id: 'r',
  scheduled_time: [{ current: true, start }],
});
const createRecurrences = (schedule, fields) => ({
  listFields: {
    recurrences: [
      { id: 'r', title: 'Bins', schedule: { time_zone: 'Europe/Berlin', ...schedule }, ...fields },
    ],
  },
});

test('reads fields, links and subtasks that come before their parents', async () => {
  const { tasks, lists } = await importItems([
    {
      id: 'b',
      parent: 'a',
      title: 'Child',
      status: 'completed',
      hidden: true,
      completed: '2020-10-10T03:46:42.098751Z',
    },
    {
      id: 'a',
      title: 'Parent',
      notes: 'Text',
      starred: true,
      created: '2020-01-02T03:04:05Z',
      links: [{ description: 'Mail', link: 'https://example.com/1' }],
    },
  ]);
  expect(tasks).toMatchObject([
    {
      title: 'Parent',
      notes: 'Text\nMail: https://example.com/1',
      priority: 3,
      done: false,
      createdAt: Date.parse('2020-01-02T03:04:05Z'),
    },
    {
      title: 'Child',
      parentTitle: 'Parent',
      listName: 'Home',
      done: true,
      doneAt: Date.parse('2020-10-10T03:46:42.098Z'),
    },
  ]);
  expect(lists).toHaveLength(1);
});

test.each([
  ['2027-03-12T00:00:00.000Z', 'America/Los_Angeles', 0],
  ['2027-03-12 00:00:00+0900', 'America/Los_Angeles', 0],
  ['2027-03-11T23:00:00Z', 'Europe/Berlin', 0],
  ['2027-03-12T03:00:00Z', 'America/Los_Angeles', 1],
])('reads %s in %s as 12 March', async (due, timeZone, inferenceCount) => {
  const { tasks, inferences } = await importItems([{ title: 'Task', due }], { timeZone });
  expect(tasks[0].dueAt).toBe('2027-03-12');
  expect(inferences).toHaveLength(inferenceCount);
});

test('names deleted and untitled tasks, and keeps an unreadable date as text', async () => {
  const { tasks, skipped, omissions } = await importItems([
    { title: 'Old', deleted: true },
    { title: ' ' },
    null,
    { title: 'Task', due: 'soon' },
  ]);
  expect(tasks).toMatchObject([{ dueAt: null, notes: 'Due: soon' }]);
  expect(skipped.map(({ title }) => title)).toEqual(['Old', 'Home']);
  expect(omissions).toHaveLength(1);
});

test('gives the repeat to the latest open occurrence', async () => {
  const { tasks } = await importItems(
    [
      createOccurrence('2027-03-15T07:00:00Z', 'needsAction'),
      createOccurrence('2027-03-01T07:00:00Z', 'completed'),
    ],
    createRecurrences({
      interval: { weekly: { day_of_week: ['MONDAY'] }, interval_multiplier: 2 },
    }),
  );
  expect(tasks).toMatchObject([
    {
      dueAt: '2027-03-15T07:00:00Z',
      repeat: { rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', time: '08:00' },
    },
    { done: true, repeat: null },
  ]);
});

test.each([
  ['continues', {}, {}, ['2027-03-08', '2027-03-10']],
  ['has ended', { end_condition: { date_boundary: '2027-03-09T00:00:00Z' } }, {}, ['2027-03-08']],
  ['is stopped', {}, { stopped: true }, ['2027-03-08']],
])(
  'adds an open task after a completed one only if the series continues: it %s',
  async (_, schedule, fields, expectedDates) => {
    const { tasks } = await importItems(
      [createOccurrence('2027-03-07T23:00:00Z', 'completed')],
      createRecurrences({ interval: { daily: {} }, ...schedule }, fields),
    );
    expect(tasks.map(({ dueAt }) => dueAt)).toEqual(expectedDates);
  },
);

test('says so when the rule of a series is missing', async () => {
  const { omissions } = await importItems([createOccurrence('2027-03-07T23:00:00Z')]);
  expect(omissions).toEqual([
    { title: 'Bins', explanation: expect.stringMatching(/Set the repeat again/) },
  ]);
});
