import { createGoogleTasks, createZip } from './testSupport/archives.js';
import { createAccount, runImport } from './testSupport/runImport.js';

const HEADER = 'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG';

const createProject = (titles, date = '') =>
  [HEADER, ...titles.map((title) => `task,${title},,4,1,,,${date},en`)].join('\n');

const FILES = {
  'Home.csv': createProject(['Call Sam', 'Call Sam', 'Paint']),
  'Tasks.json': createGoogleTasks({ Work: [{ id: 'MTIzNDU2Nzg5MDEyMzQ1Njc', title: 'Report' }] }),
  'Ideas/Plan.md': 'First\n\nSecond',
};

async function importInTurn(...fileSets) {
  const account = createAccount();
  const results = [];
  for (const files of fileSets) results.push(await runImport(files, { account }));
  return results;
}

test('derives the same ids on another device, day and zone', async () => {
  const listIds = async (options) => (await runImport(FILES, options)).records.map(({ id }) => id);
  expect(await listIds({ nowMs: 2e12, timeZone: 'Asia/Tokyo' })).toEqual(await listIds());
});

test.each([
  ['the same files', FILES],
  ['a zip of them', { 'All.zip': createZip(FILES) }],
  [
    'renamed and re-saved copies',
    {
      'Copy of house.csv': `\uFEFF${FILES['Home.csv'].replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
      'Export.json': FILES['Tasks.json'].replace('Work', 'Office'),
      'Other name.md': 'First\r\n\r\nSecond\r\n',
    },
  ],
])('adds nothing for %s', async (_, files) => {
  const [first, second] = await importInTurn(FILES, files);
  expect(first.counts).toMatchObject({ tasks: 4, notes: 1 });
  expect(second.records).toEqual([]);
  expect(second.existingCounts).toMatchObject({ tasks: 4, notes: 1 });
});

test('imports a file and its second download together once', async () => {
  const { counts } = await runImport({
    ...FILES,
    'Home (1).csv': FILES['Home.csv'],
    'Ideas/Plan (1).md': FILES['Ideas/Plan.md'],
  });
  expect(counts).toMatchObject({ tasks: 4, notes: 1 });
});

test('keeps edits, brings back what was deleted, and adds new rows to a renamed list', async () => {
  const { account, tasks, lists } = await runImport({ 'Home.csv': createProject(['A', 'B']) });
  account.save({ collection: 'tasks', id: tasks[0].id, fields: { title: 'Edited' } });
  account.save({ collection: 'tasks', id: tasks[1].id, fields: { deleted: true } });
  account.save({ collection: 'taskLists', id: lists[0].id, fields: { name: 'House' } });
  const result = await runImport({ 'Home.csv': createProject(['New', 'A', 'B']) }, { account });
  expect(result.tasks).toMatchObject([{ title: 'New', listName: 'House' }, { id: tasks[1].id }]);
  expect(result.lists).toEqual([]);
});

test.each([
  ['one equal task', createProject(['Call Sam', 'Plan']), createProject(['Call Sam', 'Ship'])],
  [
    'only some of its tasks',
    createProject(['Call Sam', 'Plan', 'Ship']),
    createProject(['Call Sam']),
  ],
  [
    'the same titles on other dates',
    createProject(['Pack'], '2027-05-01'),
    createProject(['Pack'], '2027-08-01'),
  ],
])('imports all of another project with %s', async (_, firstText, secondText) => {
  const [, second] = await importInTurn({ 'Rome.csv': firstText }, { 'Paris.csv': secondText });
  expect(second.tasks).toHaveLength(secondText.split('\n').length - 1);
});

test('keeps differing tasks of two files with the same name', async () => {
  const files = {
    'a/Trip.csv': createProject(['Pack'], '2027-05-01'),
    'b/Trip.csv': createProject(['Pack'], '2027-08-01'),
  };
  const [first, second] = await importInTurn(files, files);
  expect([first.counts.tasks, second.counts.tasks]).toEqual([2, 0]);
});

test('tells notes with the same text apart, and adds a note whose text has changed', async () => {
  const [first, second] = await importInTurn(
    { 'Monday.md': 'Template', 'Tuesday.md': 'Template', 'Plan.md': 'Old' },
    {
      'Sunday.md': 'Template',
      'Monday.md': 'Template',
      'Tuesday.md': 'Template',
      'Plan.md': 'New',
    },
  );
  expect(first.notes).toHaveLength(3);
  expect(second.notes.map(({ title }) => title)).toEqual(['Sunday', 'Plan']);
});

test('reuses lists and folders by name, in any case', async () => {
  const account = createAccount();
  account.save({ collection: 'taskLists', id: 'list', fields: { name: 'HOME' } });
  account.save({ collection: 'noteFolders', id: 'folder', fields: { name: 'ideas', position: 3 } });
  const { tasks, notes, counts } = await runImport(FILES, { account });
  expect([tasks[0].listId, notes[0].folderId]).toEqual(['list', 'folder']);
  expect(counts).toMatchObject({ lists: 1, folders: 0 });
});

test.each(['tomorrow', '2027-05-01 09:00'])(
  'knows a renamed copy with the date "%s" on a later day in another zone',
  async (date) => {
    const text = createProject(['Pack', 'Go'], date);
    const { account } = await runImport({ 'Rome.csv': text });
    const options = { account, nowMs: 1.81e12, timeZone: 'Asia/Tokyo' };
    const { records, skipped } = await runImport({ 'Copy.csv': text }, options);
    expect([records, skipped]).toEqual([[], []]);
  },
);

test('warns that a renamed file with new tasks adds the old ones again', async () => {
  const [, second] = await importInTurn(
    { 'Rome.csv': createProject(['Pack', 'Go']) },
    { 'Rome 2.csv': createProject(['Pack', 'Go', 'Return']) },
  );
  expect(second.tasks).toHaveLength(3);
  expect(second.inferences).toEqual([
    { title: 'Rome 2', explanation: expect.stringMatching(/will be added again/) },
  ]);
});

test('names a task that is known by its title but has another date', async () => {
  const [, second] = await importInTurn(
    { 'Bills.csv': createProject(['Pay rent'], '2027-05-01') },
    { 'Bills.csv': createProject(['Pay rent'], '2027-06-01') },
  );
  expect(second.skipped).toEqual([
    { title: 'Pay rent', explanation: expect.stringMatching(/keeps its own due date/) },
  ]);
});

const createKeepNote = (createdTimestampUsec) =>
  JSON.stringify({ title: 'Shop', textContent: 'Milk', createdTimestampUsec });

test.each([
  ['Keep', { 'Shop.json': createKeepNote(1.6e15), 'Shop(1).json': createKeepNote(1.7e15) }],
  ['Markdown', { 'Log/May.md': '# Standup\nNothing', 'Log/June.md': '# Standup\nNothing' }],
])('imports two %s notes with the same title and text, once each', async (_, files) => {
  const [first, second] = await importInTurn(files, files);
  expect([first.counts.notes, second.counts.notes]).toEqual([2, 0]);
});
