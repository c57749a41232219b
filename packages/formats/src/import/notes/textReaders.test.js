import { runImport } from '../testSupport/runImport.js';
import { SLICE_LENGTH } from './sliceText.js';
import { joinExplanations, outlineDocument } from './testSupport/outlineDocument.js';

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 1, 2, 3);

async function importNote(path, text, otherFiles) {
  const result = await runImport({ [path]: text, ...otherFiles });
  const outline = result.notes.flatMap(({ document }) => outlineDocument(document));
  return { ...result, ...result.notes[0], outline, remarks: joinExplanations(result.omissions) };
}

describe('Markdown', () => {
  test.each([
    ['---\nTitle: 1.10\n---\n# Heading\ntext', '1.10', ['h1(Heading)', 'p(text)']],
    ['---\ntitle: Same\n---\n# Same\ntext', 'Same', ['p(text)']],
    ['\ufeff\r\n# Heading\r\ntext', 'Heading', ['p(text)']],
    ['# [Linked](https://a.example)', 'Linked', ['h1({https://a.example|Linked})']],
    ['#tag\n\n# Later', 'File', ['p(#tag)', 'h1(Later)']],
    ['---\nNot: [closed\n---\ntext', 'File', ['h2(Not: [closed)', 'p(text)']],
  ])('finds the title of %j', async (text, title, outline) => {
    expect(await importNote('File.md', text)).toMatchObject({ title, outline });
  });

  test('reads dates and the pin, and keeps other properties as text', async () => {
    const yaml = `created: 2019-05-01 16:54\nUpdated: 2020-01-02 03:04:05Z\npinned: true
tags:\n  - a\n  - b c\naliases: [x, y]\nmodified: last week\nempty:`;
    expect(await importNote('a.md', `---\n${yaml}\n---\ntext`)).toMatchObject({
      createdAt: Date.parse('2019-05-01T14:54:00Z'),
      editedAt: Date.parse('2020-01-02T03:04:05Z'),
      pinned: true,
      outline: ['p(text)', 'p(tags: a, b c)', 'p(aliases: x, y)', 'p(modified: last week)'],
    });
  });

  test.each([
    ['a ==b== ~~c~~ **`d`**\ne', ['p(a {highlight|b} {strike|c} {code|d}\ne)']],
    ['- [x] a\n\t* [ ] b\n- c', ['tasks(done(p(a) tasks(open(p(b)))))', 'ul(li(p(c)))']],
    ['3. a\n4. > b', ['ol3(li(p(a)) li(p() quote(p(b))))']],
    ['```js\nif (a < b)\n\n  *c*\n```', ['p({code|if (a < b)}\n\n{code|  *c*})']],
    ['|a|b|c|\n|-|-|-|\n|1||3|', ['p({bold|a} | {bold|b} | {bold|c})', 'p(1 |  | 3)']],
    ['https://a.example/x README.md', ['p({https://a.example/x|https://a.example/x} README.md)']],
    ['[[Note#Part]] [[Note|alias]] ![[Other]]', ['p(Note#Part alias Other)']],
    ['[[1]](https://a.example)', ['p({https://a.example|[1]})']],
    ['![map](https://a.example/m.png)', ['p({https://a.example/m.png|map})']],
    ['[a](javascript:alert(1))', ['p(a)']],
    ['List<String> in a <script> tag\n\nb', ['p(List<String> in a <script> tag)', 'p(b)']],
    ['<script>alert(1)</script>\n\n<!-- a -->\nb', ['p(b)']],
    ['a[^1]\n\n[^1]: Ibid.', ['p(a[^1])', 'p([^1]: Ibid.)']],
  ])('converts %j', async (text, outline) => {
    expect((await importNote('a.md', text)).outline).toEqual(outline);
  });

  test('takes images from relative paths, embeds and data URLs', async () => {
    const text = `![one](../_resources/a%20b.png) after ![[c.PNG|300]]
![three](data:image/png;base64,${Buffer.from(PNG).toString('base64')})`;
    const files = { '_resources/a b.png': PNG, 'files/deep/c.PNG': PNG };
    const { outline, images, skipped } = await importNote('Work/a.md', text, files);
    expect(outline).toEqual(['image(one)', 'p(after)', 'image()', 'image(three)']);
    expect(await Promise.all(images.map((image) => image.readBytes()))).toEqual([PNG, PNG, PNG]);
    expect(skipped).toEqual([]);
  });

  test('keeps a data URL that is longer than a slice', async () => {
    const bytes = Uint8Array.from({ length: 5 * SLICE_LENGTH }, (_, index) => index % 251);
    const url = `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`;
    const { outline, images } = await importNote('a.md', `a\n\n![b](${url})\n\nc`);
    expect(outline).toEqual(['p(a)', 'image(b)', 'p(c)']);
    expect(Buffer.compare(await images[0].readBytes(), bytes)).toBe(0);
  });

  test('names what is not carried over', async () => {
    const text = '![](gone.png) ![[scan.pdf]] [b](b%20c.docx) [[Note]]\n\n|a|b|\n|-|-|';
    const { remarks, outline } = await importNote('a.md', text);
    expect(outline[0]).toBe('p([gone.png] [scan.pdf] b Note)');
    expect(remarks).toMatch(
      /“gone.png” is not among[^]*“scan.pdf”[^]*“b c.docx”[^]*another note[^]*table/,
    );
  });

  test.each([
    [`Trips ${'a'.repeat(32)}/Rome ${'b'.repeat(32)}.md`],
    ['Trips/Rome.textbundle/text.markdown'],
  ])('takes the folder and title from %s', async (path) => {
    expect(await importNote(path, 'text')).toMatchObject({ folderName: 'Trips', title: 'Rome' });
  });

  test('reads the date, pin and bin of a Bear note', async () => {
    const formatInfo = (info) => JSON.stringify({ 'net.shinyfrog.bear': info });
    const result = await runImport({
      'A.textbundle/text.md': 'a',
      'A.textbundle/info.json': formatInfo({ pinned: 1, creationDate: '2020-01-01T00:00:00Z' }),
      'B.textbundle/text.md': 'b',
      'B.textbundle/info.json': formatInfo({ trashed: 1 }),
    });
    expect(result).toMatchObject({
      notes: [{ title: 'A', pinned: true, createdAt: Date.parse('2020-01-01T00:00:00Z') }],
      skipped: [{ title: 'B' }],
    });
  });

  test('keeps blocks and link definitions across slices', async () => {
    const repeatLine = (line) => `${line}\n`.repeat(SLICE_LENGTH / 4);
    const text = [
      '[a][end]\n',
      `\`\`\`\n${repeatLine('# code\n')}\`\`\`\n`,
      `|h|i|\n|-|-|\n${repeatLine('|cell|cell|')}`,
      '[end]: https://a.example',
    ].join('\n');
    const { outline } = await importNote('a.md', text);
    expect(outline[0]).toBe('p({https://a.example|a})');
    expect(outline.join().match(/\{code\|# code\}/g)).toHaveLength(SLICE_LENGTH / 4);
    expect(outline.filter((block) => block === 'p(cell | cell)')).toHaveLength(SLICE_LENGTH / 4);
  });
});

describe('HTML', () => {
  test.each([
    ['<title>t</title><style>p{}</style><p> a\n <b> b </b> </p>', ['p(a {bold|b})']],
    ['<div>a</div><div><br></div><div>b<br></div>', ['p(a)', 'p()', 'p(b)']],
    ['<li><input type=checkbox checked> a<li>b', ['tasks(done(p(a)))', 'ul(li(p(b)))']],
    ['<b style="font-weight:normal">a<i style="font-weight:700">b', ['p(a{bold+italic|b})']],
    ['<tr><td><p>a</p><td><p>b</p><tr><td><p>c<p>d<td>e', ['p(a | b)', 'p(c)', 'p(d)', 'p(e)']],
    ['<a href="https://a.example"><code>a</code></a>', ['p({https://a.example|a})']],
    ['a<img src="https://a.example/t.gif" width="1"><p hidden>b', ['p(a)']],
  ])('converts %j', async (text, outline) => {
    expect((await importNote('a.html', text)).outline).toEqual(outline);
  });
});

test('keeps the lines, spaces and markup of plain text', async () => {
  const { title, outline } = await importNote('List.txt', '*a* <b>\r\n\r\n  me@a.example\r\n');
  expect(title).toBe('List');
  expect(outline).toEqual(['p(*a* <b>)', 'p()', 'p(  {mailto:me@a.example|me@a.example})']);
});

test.each([
  ['a.html', '<div>'],
  ['a.html', '<ul><li>'],
  ['a.html', '<blockquote><b>'],
  ['a.md', '> '],
  ['a.md', '- '],
  ['a.md', '['],
])('keeps the text of %s inside 50,000 times %j', async (path, opener) => {
  const { outline } = await importNote(path, `${opener.repeat(50_000)}inner\n\nouter`);
  expect(outline.join()).toMatch(/inner.*outer/s);
});

test.each(['a.md', 'a.txt', 'a.html'])('pauses throughout one long line of %s', async (path) => {
  const pause = jest.fn();
  const { notes } = await runImport({ [path]: 'word '.repeat(100_000) }, { pause });
  expect(notes[0].body.match(/word/g)).toHaveLength(100_000);
  expect(pause.mock.calls.length).toBeGreaterThan(1_000_000 / SLICE_LENGTH);
});

describe('a Markdown list item that is longer than a slice', () => {
  const createList = (count) =>
    `- top\n${'    - [ ] an item of the **inner** list\n'.repeat(count)}`;

  test('keeps all its checkboxes', async () => {
    const { body, remarks } = await importNote('a.md', createList(400));
    expect(body.match(/"taskItem"/g)).toHaveLength(400);
    expect(remarks).toBe('');
  });

  test('is named in the summary if it has to be divided', async () => {
    expect((await importNote('a.md', createList(2_000))).remarks).toMatch(/was divided/);
  });
});
