import { getRefusal, runImport } from '../testSupport/runImport.js';
import { joinExplanations, outlineDocument } from './testSupport/outlineDocument.js';

const PATH = 'Takeout/Keep/Note.json';
const formatNote = (fields) => JSON.stringify({ isTrashed: false, title: 'Note', ...fields });
const importNote = (fields, files) => runImport({ [PATH]: formatNote(fields), ...files });
const readOutline = async (fields) => outlineDocument((await importNote(fields)).notes[0].document);

test('keeps the dates, the pin and the archive', async () => {
  const { notes } = await importNote({
    isPinned: true,
    isArchived: true,
    createdTimestampUsec: 1_556_971_200_000_999,
    userEditedTimestampUsec: 1_600_000_000_000_000,
  });
  expect(notes).toMatchObject([
    { pinned: true, folderName: 'Archive', createdAt: 1_556_971_200_000, editedAt: 1.6e12 },
  ]);
});

test('keeps the text, links and labels', async () => {
  const annotations = [{ url: 'https://a.example/?a&b', title: 'A <b>', description: 'About' }];
  const labels = [{ name: 'home' }, { name: 'to read' }];
  expect(await readOutline({ textContent: '# a\n\n b', annotations, labels })).toEqual([
    'p(# a)',
    'p()',
    'p( b)',
    'p({https://a.example/?a&b|A <b>}\nAbout)',
    'p(Labels: home, to read)',
  ]);
});

test('keeps a checklist with its styles', async () => {
  const listContent = [
    { text: 'a & b', isChecked: true },
    { text: 'c', textHtml: '<p><span style="font-weight:700;font-style:normal">c</span></p>' },
    { text: '' },
  ];
  expect(await readOutline({ listContent })).toEqual([
    'tasks(done(p(a & b)) open(p({bold|c})) open(p()))',
  ]);
});

test('takes images, and names other and missing attachments', async () => {
  const attachments = ['a.jpeg', 'gone.png', 'voice.3gp'].map((filePath) => ({ filePath }));
  const { notes, images, omissions, skipped } = await importNote(
    { attachments, color: 'BLUE' },
    { 'Takeout/Keep/a.jpg': 'x', 'Takeout/Keep/voice.3gp': 'x', 'Takeout/Keep/Note.html': '<p>x' },
  );
  expect(notes).toHaveLength(1);
  expect(images).toMatchObject([{ contentType: 'image/jpeg' }]);
  expect(joinExplanations(omissions)).toMatch(/“gone.png” is not among[^]*“voice.3gp”[^]*colour/);
  expect(skipped).toEqual([]);
});

test('skips a note in the bin', async () => {
  expect(await importNote({ isTrashed: true })).toMatchObject({
    notes: [],
    skipped: [{ title: 'Note' }],
  });
});

test('refuses a truncated file', async () => {
  expect(await getRefusal({ [PATH]: formatNote().slice(0, -3) })).toMatch(
    /Keep note is incomplete/,
  );
});
