import MarkdownIt from 'markdown-it';
import { createMarkdownFile, formatMarkdown } from './index.js';

const createNode = (type, content, attrs) => ({ type, content, attrs });
const createText = (text, ...marks) => ({
  type: 'text',
  text,
  marks: marks.map((mark) => (typeof mark === 'string' ? { type: mark } : mark)),
});
const createParagraph = (text) => createNode('paragraph', [createText(text)]);
const createItem = (text, ...blocks) => createNode('listItem', [createParagraph(text), ...blocks]);
const createLink = (href) => ({ type: 'link', attrs: { href } });
const BREAK = { type: 'hardBreak' };

const formatBlocks = (...content) => formatMarkdown({ document: createNode('doc', content) });
const formatInline = (...content) => formatBlocks(createNode('paragraph', content)).trimEnd();
const parser = new MarkdownIt({ html: true, linkify: true });
const renderHtml = (markdown) => parser.render(markdown).trimEnd();

describe('formatMarkdown', () => {
  test('omits the spaces at the end of a block', () => {
    expect(formatInline(createText('a ', 'bold'), createText(' '), BREAK)).toBe('**a**');
  });

  test('writes every kind of block', () => {
    const document = createNode('doc', [
      createNode('heading', [createText('Plan')], { level: 2 }),
      createNode('paragraph', [createText('One'), BREAK, createText('Two'), BREAK]),
      createNode('paragraph'),
      createNode('blockquote', [createParagraph('Quoted')]),
      createNode('orderedList', [createItem('c', createNode('bulletList', [createItem('d')]))], {
        start: 3,
      }),
      createNode('taskList', [
        createNode('taskItem', [createParagraph('Done')], { checked: true }),
        createNode('taskItem', [createParagraph('Open')]),
      ]),
      createNode('image', undefined, { src: 'stored', alt: 'A map' }),
      createNode('image', undefined, { src: 'missing' }),
    ]);
    const imageUrls = new Map([['stored', 'data:image/png;base64,AAAA']]);
    expect(formatMarkdown({ title: ' Trip ', document, imageUrls }).split('\n\n')).toEqual([
      '# Trip',
      '## Plan',
      'One\\\nTwo',
      '<br>',
      '> Quoted',
      '3. c\n   - d',
      '- [x] Done\n- [ ] Open',
      '![A map](data:image/png;base64,AAAA)',
      '\\[Image not available\\]\n',
    ]);
  });

  test.each([
    ['bold', '**x**'],
    ['italic', '_x_'],
    ['strike', '~~x~~'],
    ['code', '`x`'],
    ['underline', '<u>x</u>'],
    ['highlight', '<mark>x</mark>'],
    ['textStyle', 'x'],
    [createLink('https://example.org/a b'), '[x](<https://example.org/a b>)'],
  ])('writes the mark %j', (mark, expected) => {
    expect(formatInline(createText('x', mark))).toBe(expected);
  });

  test('joins the runs of a mark, and keeps adjacent links apart', () => {
    expect(formatInline(createText('a ', 'bold'), createText('b', 'italic', 'bold'))).toBe(
      '**a _b_**',
    );
    expect(
      formatInline(createText('a', createLink('x:1')), createText('b', createLink('x:2'))),
    ).toBe('[a](x:1)[b](x:2)');
  });

  test.each([
    ['bold', 'strong'],
    ['italic', 'em'],
    ['strike', 'del'],
  ])('keeps %s that includes spaces at its ends', (mark, tagName) => {
    const markdown = formatInline(createText('a'), createText(' b ', mark), createText('c'));
    expect(renderHtml(markdown)).toBe(`<p>a<${tagName}> b </${tagName}>c</p>`);
  });

  test('writes the title, dates and pin as front matter', () => {
    const metadata = { createdAt: 0, editedAt: 1_500, pinned: true };
    expect(formatMarkdown({ title: 'A: "b"', document: createNode('doc'), metadata })).toBe(
      '---\ntitle: "A: \\"b\\""\ncreated: 1970-01-01T00:00:00.000Z\n' +
        'updated: 1970-01-01T00:00:01.500Z\npinned: true\n---\n\n# A: "b"\n',
    );
  });

  test.each([
    '# Not a heading',
    '1. Not a list',
    '- [x] Not a task',
    '*a* _b_ ~~c~~ `d` [e](f) ![g](h) [^1]',
    '<script>alert(1)</script> &amp; \\',
    '    indented',
    '> 明天 😀 שלום',
    '---',
    '-|-',
    'https://example.org www.example.org a@example.org',
  ])('keeps %j as text, also after a line break', (text) => {
    const markdown = formatInline(createText(text), BREAK, createText(text));
    const html = parser.utils.escapeHtml(text);
    expect(renderHtml(markdown)).toBe(`<p>${html}<br>\n${html}</p>`);
  });

  test('keeps the paragraphs of one list item apart', () => {
    const markdown = formatBlocks(
      createNode('bulletList', [createItem('a', createParagraph('b'))]),
    );
    expect(markdown).toBe('- a\n\n  b\n');
  });

  test('keeps the text of unknown blocks', () => {
    const table = createNode('table', [createNode('tableRow', [createParagraph('Cell')])]);
    const code = createNode('codeBlock', [createText('let a')]);
    expect(formatBlocks(table, createNode('horizontalRule'), code)).toBe('Cell\n\nlet a\n');
  });
});

describe('createMarkdownFile', () => {
  test('encodes the text as UTF-8', () => {
    const { content } = createMarkdownFile('Café', 'Zürich 😀');
    expect(Buffer.from(content, 'base64').toString()).toBe('Zürich 😀');
  });

  test.each([
    ['Café: plan?', 'Café plan.md'],
    ['../../etc/passwd', 'etc passwd.md'],
    ['a\u202eb\n', 'a b.md'],
    ['CON', 'CON_.md'],
    ['...', 'Note.md'],
    ['😀'.repeat(200), `${'😀'.repeat(60)}.md`],
  ])('names %j safely', (title, expected) => {
    expect(createMarkdownFile(title, '').name).toBe(expected);
  });
});
