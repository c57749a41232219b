import { changeHeaders, createGoogleTasks, createZip } from './testSupport/archives.js';
import { getRefusal, runImport } from './testSupport/runImport.js';

const PNG = Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13]);
const TASKS = createGoogleTasks({ Home: [{ id: 'a', title: 'Water plants' }] });
const TODOIST_HEADER = 'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG';

const listPaths = ({ notes }) => notes.map(({ folderName, title }) => [folderName, title]);
const setStatedSize = (zip, byteCount) =>
  changeHeaders(zip, (header) => header.setUint32(24, byteCount, true));

test('reads Google Takeout without its index, Keep’s HTML copies or its directories', async () => {
  const note = {
    title: 'Plan',
    textContent: 'Text',
    isTrashed: false,
    isPinned: false,
    userEditedTimestampUsec: 1.6e15,
    attachments: [{ filePath: 'a.png', mimetype: 'image/png' }],
  };
  const result = await runImport({
    'takeout.zip': createZip({
      'Takeout/Archiv_Übersicht.html': '<html><body>Index</body></html>',
      'Takeout/Keep/Plan.html': '<html><body>Text</body></html>',
      'Takeout/Keep/Labels.txt': 'Work\n',
      'Takeout/Keep/a.png': PNG,
      'Takeout/Keep/Plan.json': JSON.stringify(note),
      'Takeout/Tasks/Tasks.json': TASKS,
    }),
  });
  expect(result.formatIds).toEqual(['google-keep', 'google-tasks']);
  expect(result.counts).toMatchObject({ tasks: 1, notes: 1, images: 1 });
  expect(result.notes[0].folderName ?? '').not.toMatch(/Takeout/);
  expect(result.skipped).toEqual([]);
  expect(await result.images[0].readBytes()).toEqual(PNG);
});

test('reads each project of a Todoist backup into its own list', async () => {
  const project = `${TODOIST_HEADER}\ntask,Call Sam,,4,1,,,,en\n`;
  const { tasks } = await runImport({
    'backup.zip': createZip({ 'Home [2203306141].csv': project, 'Work [2203306142].csv': project }),
  });
  expect(tasks.map(({ listName, title }) => [listName, title])).toEqual([
    ['Home', 'Call Sam'],
    ['Work', 'Call Sam'],
  ]);
});

test('reads a vault from macOS, with decomposed names and without the system’s files', async () => {
  const zip = createZip({
    'Vault/': '',
    'Vault/Index.md': 'Start',
    ['Vault/Büro/Projekte/Café.md'.normalize('NFD')]:
      '![](../../Attachments/gr%C3%BCn.png)\n\n![[blau.png]]',
    ['Vault/Attachments/grün.png'.normalize('NFD')]: PNG,
    'Vault/Attachments/Old/blau.png': PNG,
    'Vault/Attachments/unused.png': PNG,
    'Vault/.obsidian/app.json': '{}',
    'Vault/.trash/Old.md': 'Old',
    'Vault/.DS_Store': PNG,
    '__MACOSX/Vault/._Index.md': PNG,
  });
  const result = await runImport({
    'Vault.zip': changeHeaders(zip, (header) => header.setUint16(8, 0)),
  });
  expect(listPaths(result)).toEqual([
    ['Vault', 'Index'],
    ['Büro / Projekte', 'Café'],
  ]);
  expect(result.images.map(({ name }) => name)).toEqual(['grün.png', 'blau.png']);
  expect(result.skipped).toEqual([
    {
      title: 'Vault/Attachments/unused.png',
      explanation: expect.stringMatching(/no imported note/),
    },
  ]);
});

test('reads the backslashes of an archive from Windows', async () => {
  const zip = createZip({ 'Work\\München.md': 'Text' });
  expect(listPaths(await runImport({ 'Notes.zip': zip }))).toEqual([['Work', 'München']]);
});

test('reads nested archives up to three deep, whatever their names', async () => {
  const nest = (depth) =>
    createZip(depth === 1 ? { 'Note.md': 'Text' } : { inner: nest(depth - 1) });
  expect((await runImport({ export: nest(3) })).counts.notes).toBe(1);
  expect(await getRefusal({ export: nest(4) })).toMatch(/inside too many others/);
});

test('reads the Zip64 directory', async () => {
  const zip = createZip({ 'Note.md': 'Text' });
  const endOffset = zip.length - 22;
  const end = Buffer.from(zip.slice(endOffset));
  const records = Buffer.alloc(76);
  records.writeUInt32LE(0x06064b50, 0);
  records.writeUInt32LE(end.readUInt32LE(12), 40);
  records.writeUInt32LE(end.readUInt32LE(16), 48);
  records.writeUInt32LE(0x07064b50, 56);
  records.writeUInt32LE(endOffset, 64);
  const bytes = Buffer.concat([zip.subarray(0, endOffset), records, end.fill(0xff, 8, 20)]);
  expect((await runImport({ 'Notes.zip': bytes })).counts.notes).toBe(1);
});

test('inflates an image only when it is read', async () => {
  const zip = createZip({ 'a.png': PNG, 'Note.md': '![](a.png)' }, { level: 0 });
  zip[30 + 'a.png'.length] ^= 1;
  const { images } = await runImport({ 'Notes.zip': zip });
  await expect(images[0].readBytes()).rejects.toMatchObject({ reason: 'invalidFile' });
});

test('names an entry whose checksum is wrong and keeps the others', async () => {
  const zip = createZip({ 'a.md': 'First', 'b.md': 'Second' }, { level: 0 });
  zip[30 + 'a.md'.length] ^= 1;
  const result = await runImport({ 'Notes.zip': zip });
  expect(listPaths(result)).toEqual([[null, 'b']]);
  expect(result.skipped).toEqual([
    { title: 'a.md', explanation: expect.stringMatching(/damaged/) },
  ]);
});

test.each([
  ['a password', (zip) => changeHeaders(zip, (header) => header.setUint16(8, 1, true)), /password/],
  [
    'another compression',
    (zip) => changeHeaders(zip, (header) => header.setUint16(10, 14, true)),
    /compressed in a way/,
  ],
  ['over 500 MB', (zip) => setStatedSize(zip, 300_000_000), /limit of 500 MB/],
  ['files over 100 MB', (zip) => setStatedSize(zip, 150_000_000), /limit of 100 MB/],
  ['sizes that are too large', (zip) => setStatedSize(zip, 5_000), /damaged/],
  [
    'offsets outside it',
    (zip) => changeHeaders(zip, (header) => header.setUint32(42, 1e9, true)),
    /damaged/,
  ],
  ['sizes that are too small', (zip) => setStatedSize(zip, 2), /damaged/],
  ['no files', () => createZip({}), /is empty/],
])('refuses an archive with %s', async (_, change, expectedExplanation) => {
  const zip = change(createZip({ 'a.md': 'First', 'b.md': 'Second' }));
  expect(await getRefusal({ 'Notes.zip': zip })).toMatch(expectedExplanation);
});

test('refuses an archive that is cut off anywhere', async () => {
  const zip = createZip({ 'a.md': 'First', 'Tasks.json': TASKS });
  for (let length = 4; length < zip.length; length += 1) {
    expect(await getRefusal({ 'Notes.zip': zip.slice(0, length) })).toMatch(/incomplete/);
  }
});

test('stops at the first slice that exceeds a false size', async () => {
  const content = new Uint8Array(30_000_000);
  const zip = setStatedSize(createZip({ 'a.md': content, 'b.md': content }, { level: 1 }), 10);
  const pause = jest.fn();
  expect(await getRefusal({ 'Notes.zip': zip }, { pause })).toMatch(/more than it states/);
  expect(pause.mock.calls.length).toBeLessThan(22);
});

test('reads the parts of a split Takeout as one, and names a damaged part', async () => {
  const note = { title: 'Plan', textContent: 'Text', attachments: [{ filePath: 'a.png' }] };
  const { notes, images, skipped } = await runImport({
    'takeout-20270310T120000Z-001.zip': createZip({ 'Takeout/Tasks/Tasks.json': TASKS }).slice(
      0,
      -30,
    ),
    'takeout-20270310T120000Z-002.zip': createZip({
      'Takeout/Keep/Plan.html': '<html><body>Text</body></html>',
      'Takeout/Keep/a.png': PNG,
    }),
    'takeout-20270310T120000Z-003.zip': createZip({
      'Takeout/Keep/Plan.json': JSON.stringify(note),
    }),
  });
  expect(notes).toMatchObject([{ title: 'Plan' }]);
  expect(await images[0].readBytes()).toEqual(PNG);
  expect(skipped).toEqual([
    { title: 'takeout-20270310T120000Z-001.zip', explanation: expect.stringMatching(/incomplete/) },
  ]);
});

test('names an entry whose name is not UTF-8, and keeps the others', async () => {
  const zip = createZip({ 'Cafe.md': 'First', 'Plan.md': 'Second' });
  zip[Buffer.from(zip).lastIndexOf('e.md')] = 0x82;
  const { notes, skipped } = await runImport({ 'Notes.zip': zip });
  expect(notes).toMatchObject([{ title: 'Plan' }]);
  expect(skipped).toMatchObject([{ explanation: expect.stringMatching(/not UTF-8.*Unpack/) }]);
});
