import Papa from 'papaparse';
import { getRefusal, runImport } from '../testSupport/runImport.js';

const PREAMBLE = '"Date: 2027-03-01+0000"\n"Version: 7.2"\n"Status: \n0 Normal\n2 Completed"\n';
const COLUMNS =
  'Folder Name,List Name,Title,Kind,Tags,Content,Start Date,Due Date,Reminder,Repeat,Priority,Status,Completed Time,Timezone,Is All Day,Is Floating,Column Name,taskId,parentId';
const ALL_DAY = {
  'Due Date': '2027-04-01T04:00:00+0000',
  Timezone: 'America/New_York',
  'Is All Day': 'true',
};
const TIMED = { ...ALL_DAY, 'Due Date': '2027-04-01T13:00:00+0000', 'Is All Day': 'false' };

function importRows(rows, options) {
  const data = rows.map((row) => ({ 'List Name': 'Inbox', Title: 'Task', Status: 0, ...row }));
  const table = Papa.unparse(data, { columns: COLUMNS.split(','), quotes: true });
  return runImport({ 'backup.csv': PREAMBLE + table }, options);
}

test('takes completion from the status of either version', async () => {
  const rows = [0, 1, 2, -1].map((Status) => ({
    Status,
    'Completed Time': '2027-01-02T03:04:05+0000',
  }));
  const { tasks } = await importRows(rows);
  const doneAt = Date.parse('2027-01-02T03:04:05Z');
  expect(tasks).toMatchObject([
    { done: false, doneAt: null },
    { done: true, doneAt },
    { done: true, doneAt },
    { done: true, doneAt, notes: 'Status: Won’t do' },
  ]);
});

test.each(['Pacific/Honolulu', 'Asia/Tokyo'])(
  'keeps all-day dates on a device in %s',
  async (timeZone) => {
    const rows = [
      ALL_DAY,
      { ...ALL_DAY, 'Is All Day': '' },
      { ...ALL_DAY, 'Due Date': '2027-03-31T11:00:00+0000', Timezone: 'Pacific/Auckland' },
      { ...ALL_DAY, 'Due Date': '2027-03-31T22:00:00+0000', Timezone: '' },
    ];
    const { tasks } = await importRows(rows, { timeZone });
    expect(tasks.map(({ dueAt }) => dueAt)).toEqual(Array(4).fill('2027-04-01'));
  },
);

test('reads instants, local and floating times, and periods', async () => {
  const { tasks } = await importRows([
    TIMED,
    { ...TIMED, 'Due Date': '2027-04-01 09:00:00' },
    { ...TIMED, 'Is Floating': 'true' },
    { ...TIMED, 'Start Date': '2027-04-01T12:15:00+0000' },
    { ...ALL_DAY, 'Start Date': '2027-03-29T04:00:00+0000' },
  ]);
  expect(tasks).toMatchObject([
    { dueAt: '2027-04-01T13:00:00Z', reminderMinutes: null },
    { dueAt: '2027-04-01T13:00:00Z' },
    { dueAt: '2027-04-01T07:00:00Z' },
    { dueAt: '2027-04-01T12:15:00Z', durationMinutes: 45 },
    { dueAt: '2027-04-01', notes: 'Start date: 29 March 2027' },
  ]);
});

test('sets the first reminder that fits and keeps the others as text', async () => {
  const { tasks, omissions } = await importRows([
    { ...TIMED, Reminder: '-PT60M\nPT0S' },
    { ...ALL_DAY, Reminder: 'TRIGGER:-P1DT15H0M0S,TRIGGER:P0DT9H0M0S' },
  ]);
  expect(tasks).toMatchObject([
    { reminderMinutes: 60, notes: 'Reminder: on time' },
    { reminderTime: '09:00', notes: 'Reminder: 2 days before, at 09:00' },
  ]);
  expect(omissions).toHaveLength(2);
});

test.each([
  ['RRULE:FREQ=WEEKLY;BYDAY=TH', 'FREQ=WEEKLY;BYDAY=TH', 0],
  ['FREQ=DAILY;TT_SKIP=WEEKEND', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 0],
  ['FREQ=DAILY;TT_SKIP=HOLIDAY,WEEKEND', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 1],
  ['FREQ=MONTHLY;BYMONTHDAY=1;TT_WORKDAY=1', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1', 0],
  ['ERULE:NAME=CUSTOM;BYDATE=20270401,20270409', undefined, 1],
  ['LUNAR:FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=15', undefined, 1],
  ['often', undefined, 1],
])('converts the repeat %s', async (Repeat, rule, omissionCount) => {
  const { tasks, omissions } = await importRows([{ ...ALL_DAY, Repeat }]);
  expect([tasks[0].dueAt, tasks[0].repeat?.rule]).toEqual(['2027-04-01', rule]);
  expect(omissions).toHaveLength(omissionCount);
  expect(tasks[0].notes).toBe(omissionCount ? `Repeat: ${Repeat}` : '');
});

test('keeps folders, sections, tags, priorities, checklists and later parents', async () => {
  const list = { 'Folder Name': 'Work', 'List Name': 'Launch' };
  const { tasks } = await importRows([
    { ...list, Title: 'Child', taskId: 1, parentId: '2.0', Priority: 'p2' },
    {
      ...list,
      Title: 'Parent',
      taskId: 2,
      Priority: 5,
      Tags: 'a, #b',
      'Column Name': 'Doing',
      Content: '▫Open\r▪Shut',
    },
  ]);
  expect(tasks).toMatchObject([
    {
      listName: 'Work / Launch',
      priority: 3,
      notes: '☐ Open\n☑ Shut',
      tags: [{ id: 'a' }, { id: 'b' }, { id: 'Doing' }],
    },
    { parentTitle: 'Parent', priority: 2 },
  ]);
});

test('imports a NOTE row as a note', async () => {
  const { tasks, notes } = await importRows([
    { 'List Name': 'Ideas', Title: 'Plan', Kind: 'NOTE', Content: '## Aim' },
  ]);
  expect(tasks).toEqual([]);
  expect(notes).toMatchObject([
    { title: 'Plan', folderName: 'Ideas', document: { content: [{ type: 'heading' }] } },
  ]);
});

test('refuses a backup that ends in its preamble', async () => {
  expect(await getRefusal({ 'backup.csv': PREAMBLE.slice(0, -9) })).toMatch(/cut off/);
});
