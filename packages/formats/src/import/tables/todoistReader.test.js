import { runImport } from '../testSupport/runImport.js';

const HEADER =
  'TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG,TIMEZONE,DURATION,DURATION_UNIT,DEADLINE';
const importRows = (rows, options) =>
  runImport({ 'Home [6Xvq2mPq].csv': `${HEADER}\n${rows.join('\n')}\n` }, options);

test('keeps a long title, its comment, its weekly rule and its subtask', async () => {
  const title = `${'a'.repeat(200)}${'b'.repeat(300)}`;
  const { tasks } = await importRows([
    'section,Garden',
    `task,${title},1,1,every monday,en`,
    'note,Use the green can',
    'task,Fill the can,4,2',
  ]);
  expect(tasks).toMatchObject([
    {
      title: 'a'.repeat(200),
      notes: `${'b'.repeat(300)}\n\nComment: Use the green can`,
      priority: 3,
      dueAt: '2027-03-15',
      repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO' },
      tags: [{ id: 'Garden' }],
      listName: 'Home',
    },
    { title: 'Fill the can', priority: 0, parentId: tasks[0].id },
  ]);
});

test.each([
  ['14 Sep', '2027-09-14', null],
  ['Sep 14 9:00', '2027-09-14T07:00:00Z', null],
  ['in 5 days', '2027-03-15', null],
  ['tom at 5pm', '2027-03-11T16:00:00Z', null],
  ['yesterday', '2027-03-09', null],
  ['Every Friday', '2027-03-12', 'FREQ=WEEKLY;BYDAY=FR'],
  ['ev day at 14:00', '2027-03-10T13:00:00Z', 'FREQ=DAILY'],
  ['every! 3 days', '2027-03-10', 'FREQ=DAILY;INTERVAL=3'],
  ['after 3 days', '2027-03-10', 'FREQ=DAILY;INTERVAL=3'],
  ['every last day', '2027-03-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['every 15', '2027-03-15', 'FREQ=MONTHLY;BYMONTHDAY=15'],
  ['every day starting 1 Mar', '2027-03-10', 'FREQ=DAILY'],
  ['every 3 months starting Oct 2nd', '2027-04-02', 'FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=2'],
  ['every day from 1 April', '2027-04-01', 'FREQ=DAILY'],
  ['2017-09-21 Monthly', '2027-03-21', 'FREQ=MONTHLY;BYMONTHDAY=21'],
  ['every 2 weeks starting 26/2/2027', '2027-03-12', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR'],
])('reads %s and lists the inferred date', async (text, dueAt, rule) => {
  const { tasks, inferences } = await importRows([`task,Water,4,1,${text},en`]);
  expect([tasks[0].dueAt, tasks[0].repeat?.rule ?? null]).toEqual([dueAt, rule]);
  expect(inferences).toEqual([{ title: 'Water', explanation: expect.stringContaining(text) }]);
});

test('reads a time in the zone of its row and infers nothing from a full date', async () => {
  const { tasks, inferences } = await importRows([
    'task,Call,4,1,2027-04-01 09:00,en,America/New_York,45,minute',
  ]);
  expect(tasks).toMatchObject([{ dueAt: '2027-04-01T13:00:00Z', durationMinutes: 45 }]);
  expect(inferences).toEqual([]);
});

test('asks for the order of a numeric date inside a phrase', async () => {
  const rows = ['task,Rent,4,1,every month starting 4/5/2027,en'];
  expect((await importRows(rows)).dateQuestion).toMatchObject({ text: '4/5/2027' });
  expect((await importRows(rows, { dateOrder: 'monthFirst' })).tasks[0].dueAt).toBe('2027-04-05');
});

test.each([
  ['jeden Montag', 'de', 'is not in English'],
  ['every 3 hours', 'en', 'was not understood'],
  ['every monday except holidays', 'en', 'was not understood'],
])('keeps %s in the notes and names it', async (text, language, reason) => {
  const { tasks, omissions } = await importRows([`task,Water,4,1,${text},${language}`]);
  expect(tasks).toMatchObject([{ dueAt: null, repeat: null, notes: `Due date: ${text}` }]);
  expect(omissions).toEqual([{ title: 'Water', explanation: expect.stringContaining(reason) }]);
});

test('uses a deadline as the due date only when there is no other', async () => {
  const { tasks } = await importRows([
    'task,Tax,4,1,,,,,,2027-07-31',
    'task,Visa,4,1,2027-07-01,,,,,2027-07-31',
  ]);
  expect(tasks).toMatchObject([
    { dueAt: '2027-07-31', notes: '' },
    { dueAt: '2027-07-01', notes: 'Deadline: 31 July 2027' },
  ]);
});

test('turns labels into tags and leaves addresses in the title', async () => {
  const { tasks } = await importRows(['task,@work Mail ann@example.com @ noon @très_vite,2,1']);
  expect(tasks).toMatchObject([
    { title: 'Mail ann@example.com @ noon', tags: [{ id: 'work' }, { id: 'très_vite' }] },
  ]);
});

test('keeps the link of an attachment and names comments that have no task', async () => {
  const { tasks, omissions, skipped } = await importRows([
    'note,About this project',
    'task,Scan,4,1',
    'note,"[[file {""file_name"":""a.pdf"",""file_url"":""https://example.com/a""}]]"',
  ]);
  expect(tasks[0].notes).toBe('Comment: a.pdf https://example.com/a');
  expect(omissions[0].explanation).toContain('“a.pdf”');
  expect(skipped).toMatchObject([{ title: 'About this project' }]);
});

test('puts an indented task under the nearest shallower one of its section', async () => {
  const { tasks } = await importRows([
    'task,A,4,1',
    'task,B,4,3.0',
    'task,C,4,2',
    'section,Next',
    'task,D,4,2',
  ]);
  const parentTitles = Object.fromEntries(tasks.map((task) => [task.title, task.parentTitle]));
  expect(parentTitles).toEqual({ A: null, B: 'A', C: 'A', D: null });
});

test('rejoins a title whose commas have no quotes', async () => {
  const { tasks } = await importRows(['task,Check oil, coolant, and tyres,2,1,,,,,,']);
  expect(tasks).toMatchObject([{ title: 'Check oil, coolant, and tyres', priority: 2, notes: '' }]);
});
