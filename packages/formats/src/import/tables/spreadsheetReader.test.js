import { getRefusal, runImport } from '../testSupport/runImport.js';

const importLines = (lines, options) => runImport({ 'Jobs.csv': `${lines.join('\n')}\n` }, options);
const listValues = async (lines, field, options) =>
  (await importLines(lines, options)).tasks.map((task) => task[field]);

test('reads the usual columns and keeps unknown ones in the notes', async () => {
  const { tasks, formatIds } = await importLines([
    'Owner,Task Name,Deadline,Time,Priority,Labels,Project,Details,Duration,Parent task',
    'Ann,Paint,2027-04-01,2:30 PM,HIGH,diy; house,Home,Two coats,1h 30m,',
    ',Buy paint,,,!!,,Home,,,Paint',
  ]);
  expect(formatIds).toEqual(['spreadsheet']);
  expect(tasks).toMatchObject([
    {
      title: 'Paint',
      dueAt: '2027-04-01T12:30:00Z',
      priority: 3,
      tags: [{ id: 'diy' }, { id: 'house' }],
      listName: 'Home',
      durationMinutes: 90,
      notes: 'Two coats\n\nOwner: Ann',
    },
    { parentTitle: 'Paint', priority: 2 },
  ]);
});

test('reads booleans as spreadsheets save them, and a date as done', async () => {
  const cells = [
    'TRUE',
    'Yes',
    '1',
    '1.0',
    'x',
    '✔',
    'Done',
    '2027-01-02',
    'FALSE',
    'no',
    '0.0',
    '',
  ];
  const lines = ['Task,Completed', ...cells.map((cell, index) => `T${index},${cell}`)];
  expect(await listValues(lines, 'done')).toEqual(cells.map((_, index) => index < 8));
  expect(await listValues(lines, 'notes')).toEqual(cells.map(() => ''));
});

test('keeps and names values that it cannot read', async () => {
  const { tasks, omissions } = await importLines([
    'Task,Due,Priority,Done',
    'A,after Easter,🔥,maybe',
  ]);
  expect(tasks[0].notes).toBe('Priority: 🔥\nDone: maybe\nDue date: after Easter');
  expect(omissions).toHaveLength(3);
});

test('says how it reads numeric priorities', async () => {
  const { tasks, inferences } = await importLines(['Task,Priority', 'A,1.0', 'B,3']);
  expect(tasks).toMatchObject([{ priority: 3 }, { priority: 1 }]);
  expect(inferences).toEqual([
    { title: 'Jobs.csv', explanation: expect.stringContaining('1 high') },
  ]);
});

test('repeats from the due date unless the phrase names days', async () => {
  const lines = ['Task,Due,Repeat', 'A,2027-04-02,Weekly', 'B,2027-04-05,every Monday', 'C,,No'];
  expect(await listValues(lines, 'repeat')).toMatchObject([
    { rule: 'FREQ=WEEKLY', startDate: '2027-04-02' },
    { rule: 'FREQ=WEEKLY;BYDAY=MO' },
    null,
  ]);
});

test('reads a column of midnights as dates, but not one midnight among times', async () => {
  const lines = ['Task,Due', 'A,2027-04-02 00:00:00'];
  expect(await listValues(lines, 'dueAt')).toEqual(['2027-04-02']);
  expect((await listValues([...lines, 'B,2027-04-02 09:00:00'], 'dueAt'))[0]).toBe(
    '2027-04-01T22:00:00Z',
  );
});

test('names a row without a title, but not one of empty checkboxes', async () => {
  const { tasks, skipped } = await importLines([
    'Done,Task,Due',
    'FALSE,A,',
    'FALSE,,',
    'FALSE,,2027-04-02',
  ]);
  expect(tasks).toHaveLength(1);
  expect(skipped).toEqual([{ title: '2027-04-02', explanation: 'Row 4 has no title.' }]);
});

test('names a title above the header and a row of totals', async () => {
  const { tasks, inferences, skipped } = await importLines([
    'Spring',
    'Task,Minutes',
    'A,5',
    'Total,5',
  ]);
  expect(tasks).toMatchObject([{ title: 'A', durationMinutes: 5 }]);
  expect(inferences[0].explanation).toMatch(/^Row 2 is read as the header/);
  expect(skipped).toEqual([{ title: 'Total', explanation: 'Row 4 holds totals, not a task.' }]);
});

test.each([[[]], [['Task']], [['My jobs', '', 'To do']], [['Tasks', 'Title']], [['sep=,']]])(
  'reads a single column below %j',
  async (topLines) => {
    const lines = [...topLines, 'Buy milk, eggs', '"Ring Ann, then Bo"', 'Read; sleep'];
    expect(await listValues(lines, 'title')).toEqual([
      'Buy milk, eggs',
      'Ring Ann, then Bo',
      'Read; sleep',
    ]);
  },
);

describe('order of day and month', () => {
  test('follows a later date of the file, in any date column', async () => {
    const lines = ['Task,Due,Created', 'A,3/4/2027,', 'B,,1/22/2027'];
    const { tasks, dateQuestion, inferences } = await importLines(lines, { dateOrder: 'dayFirst' });
    expect([tasks[0].dueAt, dateQuestion]).toEqual(['2027-03-04', null]);
    expect(inferences[0].explanation).toContain('month first');
  });

  test('is asked when the file does not show it', async () => {
    const lines = ['Task,Due', 'A,5/5/2027', 'B,3/4/2027'];
    expect((await importLines(lines)).dateQuestion).toEqual({
      text: '3/4/2027',
      dayFirstDate: '2027-04-03',
      monthFirstDate: '2027-03-04',
      fileName: 'Jobs.csv',
    });
    const { tasks, dateQuestion } = await importLines(lines, { dateOrder: 'monthFirst' });
    expect([tasks[1].dueAt, dateQuestion]).toEqual(['2027-03-04', null]);
  });

  test('is not asked when it changes nothing', async () => {
    const { dateQuestion } = await importLines(['Task,Due,Invoice', 'A,5/5/2027,3/4/2027']);
    expect(dateQuestion).toBeNull();
  });

  test('is reported and asked when the file mixes both', async () => {
    const lines = ['Task,Due', 'A,13/4/2027', 'B,4/14/2027', 'C,3/4/2027'];
    const { tasks, dateQuestion, inferences } = await importLines(lines);
    expect(tasks.slice(0, 2)).toMatchObject([{ dueAt: '2027-04-13' }, { dueAt: '2027-04-14' }]);
    expect(dateQuestion.text).toBe('3/4/2027');
    expect(inferences[0].explanation).toMatch(/mixes.*13\/4\/2027.*4\/14\/2027/);
  });
});

test.each([
  'Name,Email,Phone\nAnn,ann@example.com,1\n',
  'Date,Description,Amount\n2027-01-02,Shop,3.50\n',
  'Paint,2027-04-01\nSand,2027-04-02\n',
])('refuses a table without a column of tasks: %j', async (text) => {
  expect(await getRefusal({ 'table.csv': text })).toMatch(/no column of tasks/);
});

test.each([
  ['plan.md', '| Task | Due |\n| --- | --- |\n| Paint | Friday |\n', 'markdown'],
  ['help.md', '# Format\n\nTYPE,CONTENT,PRIORITY\ntask,A,1\n', 'markdown'],
  ['note.txt', 'Tasks\nPaint\nSand\n', 'text'],
  ['note.txt', 'Title, notes\nThe first line.\nThe second line.\n', 'text'],
  ['excel.txt', 'Task\tDue\nPaint\t2027-04-01\n', 'spreadsheet'],
])('tells notes from tables: %s with %j', async (name, text, formatId) => {
  expect((await runImport({ [name]: text })).formatIds).toEqual([formatId]);
});

test.each(['2', '0.5', '15', '120', '1h30'])(
  'does not take the estimate %s for a time',
  async (text) => {
    const { tasks, omissions } = await importLines(['Task,Due,Time', `A,2027-04-01,${text}`]);
    expect(tasks).toMatchObject([{ dueAt: '2027-04-01', notes: `Time: ${text}` }]);
    expect(omissions[0].explanation).toMatch(/time of day or a duration/);
  },
);

test.each([
  ['Task,Due,Time', 'A,every monday,9:00'],
  ['Task,Due,Frequency', 'A,2027-03-15,every monday at 9am'],
])('keeps the time of a repeat under %s', async (...lines) => {
  expect((await importLines(lines)).tasks).toMatchObject([
    { dueAt: '2027-03-15T08:00:00Z', repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO', time: '09:00' } },
  ]);
});

test.each(['10-12 March', 'Mar 10–12'])('reads no year from the range %s', async (text) => {
  const { tasks } = await importLines(['Task,Due', `A,${text}`]);
  expect(tasks).toMatchObject([{ dueAt: null, notes: `Due date: ${text}` }]);
});

test('reads 1 as one per cent beside whole percentages', async () => {
  expect(await listValues(['Task,% Complete', 'A,1', 'B,100'], 'done')).toEqual([false, true]);
});

test('keeps a status that contradicts the checkbox', async () => {
  const lines = ['Task,Done,Status', 'A,FALSE,Done', 'B,TRUE,Done'];
  expect(await listValues(lines, 'notes')).toEqual(['Status: Done', '']);
});

test('reads a numbered priority by its word, and keeps a number beyond the scale', async () => {
  const { tasks } = await importLines(['Task,Priority', 'A,3 - High', 'B,Very high', 'C,5']);
  expect(tasks).toMatchObject([{ priority: 3 }, { priority: 3 }, { notes: 'Priority: 5' }]);
});

test('prefers an assignment to a school subject as the title', async () => {
  const { tasks } = await importLines(['Subject,Assignment', 'Maths,Sheet 4']);
  expect(tasks).toMatchObject([{ title: 'Sheet 4', notes: 'Subject: Maths' }]);
});

test('quotes each row that is left out above the header', async () => {
  const { inferences } = await importLines(['Buy milk', 'Call Sam', 'Action', 'Pay rent']);
  expect(inferences.map(({ explanation }) => /“(.*)”/.exec(explanation)[1])).toEqual([
    'Buy milk',
    'Call Sam',
  ]);
});
