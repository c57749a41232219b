import { createHash } from 'node:crypto';
import { getRefusal, runImport } from '../../testSupport/runImport.js';
import { joinExplanations, outlineDocument } from '../testSupport/outlineDocument.js';

const formatContent = (body) =>
  `<![CDATA[<?xml version="1.0"?><!DOCTYPE en-note SYSTEM "enml2.dtd"><en-note>${body}</en-note>]]>`;
const formatNote = (title, content, rest = '') =>
  `<note><title>${title}</title><content>${content}</content>
  <created>20190504T120000Z</created><updated> 20200101T000000Z </updated>${rest}</note>`;
const formatExport = (notes, doctype = '') =>
  `<?xml version="1.0"?>\n${doctype}<en-export>${notes}</en-export>\n`;
const formatResource = (bytes, mime, name) =>
  `<resource><data encoding="base64">\n${bytes.toString('base64').replace(/.{76}/g, '$&\r\n')}</data>
  <mime>${mime}</mime><resource-attributes><file-name>${name}</file-name></resource-attributes></resource>`;
const formatMedia = (bytes) =>
  `<en-media hash="${createHash('md5').update(bytes).digest('hex')}"/>`;

async function importNote(body, rest) {
  const text = formatExport(formatNote('Note', formatContent(body), rest));
  const result = await runImport({ 'Travel.enex': text });
  const outline = outlineDocument(result.notes[0].document);
  return { ...result, outline, remarks: joinExplanations(result.omissions) };
}

test('imports the notes around one without content, with their dates, and names that one', async () => {
  const notes = [1, 2, 3, 4, 5].map((number) =>
    formatNote(`Note ${number}`, number === 3 ? '<![CDATA[]]>' : formatContent(`Text ${number}`)),
  );
  const result = await runImport({ 'Travel.enex': formatExport(notes.join('')) });
  expect(result.notes).toMatchObject(
    [1, 2, 4, 5].map((number) => ({
      title: `Note ${number}`,
      preview: `Text ${number}`,
      folderName: 'Travel',
      createdAt: Date.parse('2019-05-04T12:00:00Z'),
      editedAt: Date.parse('2020-01-01T00:00:00Z'),
    })),
  );
  expect(result.skipped).toEqual([
    { title: 'Note 3', explanation: expect.stringMatching(/no content/) },
  ]);
});

test.each([
  [
    '<div><en-todo checked="true"/>a</div><div><en-todo/>b<br/><en-todo/>c<br/>d <en-todo/>e</div>',
    ['tasks(done(p(a)) open(p(b)) open(p(c)))', 'p(d ☐ e)'],
  ],
  [
    '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>a</div></li><ol><li>b</li></ol><li>c</li></ul>',
    ['tasks(done(p(a) ol1(li(p(b)))) open(p(c)))'],
  ],
  [
    '<div style="-en-codeblock:true"><div>a {</div><div><br/></div><div>  <b>b</b></div></div>',
    ['p({code|a {}\n\n{code|  b})'],
  ],
  ['<span style="--en-highlight:red">a</span>&nbsp;&eacute;', ['p({highlight|a}\u00a0é)']],
  ['', ['p()']],
])('converts %j', async (body, outline) => {
  expect((await importNote(body)).outline).toEqual(outline);
});

test('matches resources by hash, and names what it leaves out', async () => {
  const [image, pdf, unplaced, lost] = [50_000, 10, 11, 12].map((length) =>
    Buffer.alloc(length, 'abcde'),
  );
  const { outline, images, remarks } = await importNote(
    `${[pdf, image, lost].map(formatMedia).join('')}<p><en-crypt>U2VjcmV0</en-crypt></p>`,
    formatResource(unplaced, 'image/gif', 'b.gif') +
      formatResource(image, 'image/png', 'a.png') +
      formatResource(pdf, 'application/pdf', 'Ticket.pdf'),
  );
  expect(outline).toEqual([
    'p([Ticket.pdf])',
    'image()',
    'p([Unnamed file])',
    'p([Encrypted text])',
    'image()',
  ]);
  expect(images.map(({ name }) => name)).toEqual(['a.png', 'b.gif']);
  expect(image.compare(await images[0].readBytes())).toBe(0);
  expect(remarks).toMatch(/“Ticket.pdf”[^]*missing or damaged[^]*Decrypt it in Evernote/);
});

test('keeps tags, the source and a reminder as text', async () => {
  const { outline } = await importNote(
    'a',
    `<tag>x</tag><tag>y &amp; z</tag><note-attributes><source-url>https://a.example</source-url>
    <reminder-time>20270401T070000Z</reminder-time></note-attributes>`,
  );
  expect(outline.slice(1)).toEqual([
    'p(Source: {https://a.example|https://a.example})',
    'p(Reminder: 1 April 2027 at 09:00)',
    'p(Tags: x, y & z)',
  ]);
});

test('imports tasks, and removes their placeholder', async () => {
  const formatReminder = (time) => `<reminder><reminderDate>${time}</reminderDate></reminder>`;
  const { tasks, outline, inferences } = await importNote(
    'a<div style="--en-task-group:true"><div>Content not supported</div></div>',
    `<task><title>Day</title><dueDate>20270402T035959Z</dueDate><taskFlag>true</taskFlag>
      <dueDateUIOption>date_only</dueDateUIOption><timeZone>America/New_York</timeZone>
      <recurrence>RRULE:FREQ=WEEKLY</recurrence></task>
    <task><title>Time</title><dueDate>20270401T100000Z</dueDate>
      ${formatReminder('20270401T093000Z')}${formatReminder('20270401T080000Z')}</task>
    <task><title>Reminder</title>${formatReminder('20270401T070000Z')}</task>
    <task><title>Done</title><taskStatus>completed</taskStatus>
      <statusUpdated>20200101T000000Z</statusUpdated></task>`,
  );
  expect(outline).toEqual(['p(a)']);
  expect(tasks).toMatchObject([
    { listName: 'Travel', dueAt: '2027-04-01', priority: 3, repeat: { startDate: '2027-04-01' } },
    { reminderMinutes: 30, notes: 'From the note “Note”\nReminder: 1 April 2027 at 10:00' },
    { dueAt: '2027-04-01T07:00:00Z', reminderMinutes: 0 },
    { done: true, doneAt: Date.parse('2020-01-01T00:00:00Z') },
  ]);
  expect(inferences).toMatchObject([{ title: 'Reminder' }]);
});

test('keeps the address of a web clip without content', async () => {
  const source = '<note-attributes><source-url>https://a.example</source-url></note-attributes>';
  expect(await runImport({ 'a.enex': formatExport(formatNote('Clip', '', source)) })).toMatchObject(
    {
      notes: [{ preview: 'Source: https://a.example' }],
      omissions: [{ title: 'Clip' }],
    },
  );
});

test('does not expand declared entities', async () => {
  const doctype = '<!DOCTYPE en-export [<!ENTITY a "text"><!ENTITY b SYSTEM "other.txt">]>';
  const text = formatExport(formatNote('&a;&b;', formatContent('&a;')), doctype);
  expect((await runImport({ 'a.enex': text })).notes).toMatchObject([
    { title: '&a;&b;', preview: '&a;' },
  ]);
});

test('refuses a file that is cut off anywhere', async () => {
  const text = formatExport(formatNote('A', formatContent('a')).repeat(2)).trimEnd();
  for (let length = text.indexOf('<note>'); length < text.length; length += 1) {
    expect(await getRefusal({ 'a.enex': text.slice(0, length) })).toMatch(/incomplete/);
  }
});

test('says once per notebook that authors and places are left out', async () => {
  const attributes =
    '<note-attributes><author>Ann</author><latitude>52.5</latitude></note-attributes>';
  const note = formatNote('Note', formatContent('Text'), attributes);
  const { omissions } = await runImport({ 'Travel.enex': formatExport(note + note) });
  expect(omissions).toEqual([
    { title: 'Travel.enex', explanation: expect.stringMatching(/authors/) },
    { title: 'Travel.enex', explanation: expect.stringMatching(/places/) },
  ]);
});
