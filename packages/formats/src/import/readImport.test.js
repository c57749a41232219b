import { readImport } from './readImport.js';
import { createGoogleTasks, createZip } from './testSupport/archives.js';
import { createFiles, getRefusal, NOW_MS, runImport, toBytes } from './testSupport/runImport.js';

const TASKS = createGoogleTasks({ Home: [{ id: 'a', title: 'Grüße senden' }] });
const OPTIONS = { nowMs: NOW_MS, timeZone: 'UTC', languageTag: 'en' };

const fromHex = (digits) => Uint8Array.from(Buffer.from(digits, 'hex'));

test.each([
  ['Notes.md', '', /^This file is empty/],
  ['Tasks.csv', '\uFEFF \r\n', /^This file is empty/],
  [
    'Tasks.xlsx',
    createZip({ '[Content_Types].xml': '<a/>', 'xl/workbook.xml': '<a/>' }),
    /CSV UTF-8/,
  ],
  [
    'Letter',
    createZip({ '[Content_Types].xml': '<a/>', 'word/document.xml': '<a/>' }),
    /word processor/,
  ],
  ['Tasks.csv', fromHex('d0cf11e0a1b11ae1'), /Office file/],
  ['Outlook.pst', fromHex('2142444e0000'), /Outlook data file/],
  ['Notes.md', '%PDF-1.7\n', /PDF/],
  ['Photo', fromHex('ffd8ffe000'), /image/],
  ['takeout.tgz', fromHex('1f8b0800'), /as a \.zip/],
  ['Notes.txt', fromHex('0100020003'), /not a text file/],
  ['Notes.txt', Buffer.from('Some text', 'utf16le'), /not UTF-8/],
  ['Notes.txt', Buffer.from('Grüße', 'latin1'), /not UTF-8/],
  ['Notes.txt', toBytes('Grü').slice(0, -1), /cut off/],
  ['Board.json', '{"cards": []}', /not from Google Tasks/],
  ['Board', '{"cards": [', /incomplete or damaged/],
  ['Outline', '<?xml version="1.0"?><opml/>', /XML file/],
  ['People.vcf', 'BEGIN:VCARD\nEND:VCARD', /contacts/],
  ['Notes.zip', '<html>Sign in</html>', /not a ZIP archive/],
])('names the cause when %s is refused (case %#)', async (name, content, expectedExplanation) => {
  expect(await getRefusal({ [name]: content })).toMatch(expectedExplanation);
});

test('refuses an oversized file without reading it', async () => {
  const file = { name: 'Notes.enex', byteCount: 100_000_001, readBytes: jest.fn() };
  await expect(readImport([file], OPTIONS)).rejects.toMatchObject({
    details: { explanation: expect.stringMatching(/limit of 100 MB/) },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses files that together have over 100,000 items', async () => {
  const text = createGoogleTasks({ Home: Array(50_001).fill({ title: 'Task' }) });
  expect(await getRefusal({ 'a.json': text, 'b.json': text })).toMatch(/limit of 100,000 items/);
});

test.each([
  ['Tasks.json', TASKS],
  [
    'Plan.json',
    '{"isTrashed":false,"textContent":"Text","title":"Plan","userEditedTimestampUsec":1}',
  ],
  ['Notes.enex', '<?xml version="1.0"?><en-export><note><title>A</title></note></en-export>'],
  ['Home.ics', 'BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:A\nEND:VTODO\nEND:VCALENDAR'],
])('refuses %s wherever it is cut off, also as a .txt file', async (name, text) => {
  for (let length = 1; length < text.length; length += 1) {
    const names = length < 12 ? [name] : [name, 'Export.txt'];
    for (const fileName of names) {
      expect(await getRefusal({ [fileName]: text.slice(0, length) })).not.toMatch(
        /could not be read/,
      );
    }
  }
});

test.each([
  ['another extension', 'Export.txt', TASKS],
  ['a UTF-8 byte-order mark', 'Tasks.json', `\uFEFF${TASKS}`],
  ['UTF-16', 'Tasks.json', Buffer.from(`\uFEFF${TASKS}`, 'utf16le')],
  ['big-endian UTF-16', 'Tasks.json', Buffer.from(`\uFEFF${TASKS}`, 'utf16le').swap16()],
])('recognises a file with %s', async (_, name, content) => {
  expect((await runImport({ [name]: content })).tasks).toMatchObject([{ title: 'Grüße senden' }]);
});

test('keeps a replacement character that the file itself holds', async () => {
  expect((await runImport({ 'Clip.txt': 'caf\uFFFD' })).notes).toMatchObject([
    { preview: 'caf\uFFFD' },
  ]);
});

test('names the unreadable files among several', async () => {
  const result = await runImport({
    'a.json': TASKS.slice(0, -3),
    'b.md': 'Text',
    'c.pdf': '%PDF-',
  });
  expect(result.counts).toMatchObject({ tasks: 0, notes: 1 });
  expect(result.skipped.map(({ title }) => title)).toEqual(['a.json', 'c.pdf']);
  expect(await getRefusal({ 'c.pdf': '%PDF-', 'a.json': TASKS.slice(0, -3) })).toMatch(
    /^None of the 2 files can be imported\. “a\.json”: This Google Tasks file is incomplete/,
  );
});

test.each(['throws', 'rejects'])('passes on a cancellation wherever pause %s', async (mode) => {
  const files = {
    'Export.zip': createZip({ 'Tasks.json': TASKS, 'a.md': 'Text' }),
    'b.md': 'More',
  };
  const counter = jest.fn();
  await runImport(files, { pause: counter });
  for (let lastIndex = 0; lastIndex < counter.mock.calls.length; lastIndex += 1) {
    const error = new Error('Cancelled');
    let callCount = 0;
    function pause() {
      if (callCount++ !== lastIndex) return undefined;
      if (mode === 'throws') throw error;
      return Promise.reject(error);
    }
    await expect(runImport(files, { pause })).rejects.toBe(error);
  }
});

test('reports rising progress through an archive', async () => {
  const onProgress = jest.fn();
  const files = createFiles({ 'a.md': 'A', 'Notes.zip': createZip({ 'b.md': 'B', 'c.md': 'C' }) });
  await readImport(files, { ...OPTIONS, onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 0.5, 0.75]);
});
