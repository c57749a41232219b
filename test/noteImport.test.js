import { getDocumentText } from '@daysheaf/core/notes';
import { getSchema } from '@tiptap/core';
import fc from 'fast-check';
import { runImport } from '../packages/formats/src/import/testSupport/runImport.js';
import { formatMarkdown } from '../packages/formats/src/markdown/index.js';
import { createExtensions } from '../packages/ui/src/notes/createTiptapEditor.web.js';
import { EXTENSION_OPTIONS, IMAGE_OVERRIDES } from '../packages/ui/src/notes/extensionOptions.js';
import { parseDocument } from '../packages/ui/src/notes/page/documents.js';

const SCHEMA = getSchema(createExtensions(EXTENSION_OPTIONS, IMAGE_OVERRIDES));
const SETTINGS = { seed: 20270111, numRuns: 400 };
const IMAGE_FILES = { 'images/a b.png': Uint8Array.of(0x89, 0x50, 0x4e, 0x47) };
const WORD = null;

const formatTags = (names) => names.split(' ').flatMap((name) => [`<${name}>`, `</${name}>`]);
const HTML_FRAGMENTS = [
  ...formatTags('p div ul ol li blockquote h1 h6 pre table tr td th b code mark a span x-y'),
  ...['<br>', '<hr>', ' ', '\n', '&nbsp;', '&#0;', '<!-- -->', '<en-todo/>', '<ol start="-4">'],
  ...['<input type="checkbox" checked>', '<li aria-checked="true">', '<en-media hash="0"/>'],
  ...['<img src="images/a%20b.png">', '<img src="https://a.example/b">', '<img src="data:,">'],
  ...['<a href="https://a.example">', '<a href="javascript:0">', '<u style="white-space:pre">'],
  ...['<ul style="--en-todo:true">', '<div style="--en-codeblock:true">', '<ul><li>'.repeat(12)],
  '<i>'.repeat(250),
];
const MARKDOWN_FRAGMENTS = [
  ...['\n', '\n\n', '\n- ', '\n  - ', '\n1. ', '\n- [x] ', '\n> ', '\n# ', '\n\t', '\n---\n'],
  ...['\n```\n', '*', '**', '_', '~~', '==', '`', '[', ']', '[[', '\\', '<', '<!--', '<script>'],
  ...['[a](https://a.example)', '![](images/a%20b.png)', '![[a b.png]]', '\n[^1]: ', '<div a="'],
  '\n\n|a|b|\n|-|-|\n|c|d|\n\n',
  '> '.repeat(70),
];

function expectSafeNode({ type, text, attrs, marks = [], content = [] }) {
  expect(text).not.toBe('');
  if (type === 'image') expect(attrs.src).toMatch(/^daysheaf-image:/);
  const link = marks.find((mark) => mark.type === 'link');
  if (link) expect(link.attrs.href).toMatch(/^(https?|mailto):/);
  content.forEach(expectSafeNode);
}

test.each([
  ['note.html', HTML_FRAGMENTS],
  ['note.md', MARKDOWN_FRAGMENTS],
  ['mixed.md', [...HTML_FRAGMENTS, ...MARKDOWN_FRAGMENTS]],
])('any markup in %s gives a document of the editor with every word', async (path, fragments) => {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 3 },
    fc.constant(WORD),
  );
  const property = fc.asyncProperty(
    fc.array(fragment, { maxLength: 60, size: 'max' }),
    async (parts) => {
      const source = `start ${parts.map((part, index) => part ?? ` 語${index}語 `).join('')}`;
      const { notes } = await runImport({ [path]: source, ...IMAGE_FILES });
      const [{ title, document }] = notes;
      expect(parseDocument(SCHEMA, document)).not.toBeNull();
      expectSafeNode(document);
      const text = title + getDocumentText(document);
      expect(text.match(/語\d+語/g)).toEqual(source.match(/語\d+語/g));
    },
  );
  await fc.assert(property, SETTINGS);
});

describe('the Markdown export', () => {
  const characters = [
    ...'ab1 \t\u00a0*_~=`[]()<>&#!|\\-+.:@"語😀',
    '&amp;',
    'https://a.example',
    'a@b.org',
    '[x] ',
  ];
  const text = fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 6 });
  const link = text.map((path) => ({
    type: 'link',
    attrs: { href: `https://a.example/${path}x` },
  }));
  const styles = fc.subarray(
    ['bold', 'italic', 'strike', 'underline', 'highlight'].map((type) => ({ type })),
  );
  const marks = fc.oneof(
    fc.constantFrom([], [], [{ type: 'code' }]),
    styles,
    fc.tuple(link, styles).map((parts) => parts.flat()),
  );
  const createNode = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
  const createList = (item, minLength = 1) => fc.array(item, { minLength, maxLength: 3 });
  const textNode = createNode('text', { text, marks });
  // The export leaves out the spaces and breaks that end a block.
  const lastTextNode = textNode.filter((node) => node.text === node.text.trimEnd());
  const inlineNodes = fc.oneof(fc.constant([]), {
    weight: 6,
    arbitrary: fc
      .tuple(createList(fc.oneof(textNode, textNode, createNode('hardBreak')), 0), lastTextNode)
      .map((parts) => parts.flat()),
  });
  const paragraph = createNode('paragraph', { content: inlineNodes });
  const { block } = fc.letrec((tie) => {
    const content = fc.tuple(paragraph, createList(tie('block'), 0)).map((parts) => parts.flat());
    const items = createList(createNode('listItem', { content }));
    const taskItem = createNode('taskItem', {
      attrs: fc.record({ checked: fc.boolean() }),
      content,
    });
    return {
      block: fc.oneof(
        { maxDepth: 2 },
        paragraph,
        createNode('heading', {
          attrs: fc.record({ level: fc.integer({ min: 1, max: 6 }) }),
          content: inlineNodes,
        }),
        createNode('image', {
          attrs: fc.record({
            src: fc.constant('image'),
            alt: fc.option(text),
            title: fc.option(text),
          }),
        }),
        createNode('blockquote', { content: createList(tie('block')) }),
        createNode('bulletList', { content: items }),
        createNode('orderedList', {
          attrs: fc.record({ start: fc.constantFrom(1, 9) }),
          content: items,
        }),
        createNode('taskList', { content: createList(taskItem) }),
      ),
    };
  });
  const isEmptyParagraph = ({ type, content }) => type === 'paragraph' && content.length === 0;
  const note = fc.record({
    title: fc.oneof(
      fc.constant(''),
      text.map((title) => title.replace(/\s+/g, ' ').trim()),
    ),
    content: createList(block).filter(
      (blocks) => ![blocks[0], blocks.at(-1)].some(isEmptyParagraph),
    ),
    metadata: fc.record({
      createdAt: fc.integer({ min: 1e12, max: 1.5e12 }),
      editedAt: fc.integer({ min: 1.5e12, max: 1.7e12 }),
      pinned: fc.boolean(),
    }),
  });
  const normalise = (document) =>
    JSON.stringify(SCHEMA.nodeFromJSON(document), (key, value) => (key === 'src' ? '' : value));

  test('is imported as the same note', async () => {
    const property = fc.asyncProperty(note, async ({ title, content, metadata }) => {
      const document = { type: 'doc', content };
      const imageUrls = new Map([['image', 'images/a%20b.png']]);
      const markdown = formatMarkdown({ title, document, imageUrls, metadata });
      const { notes } = await runImport({ 'note.md': markdown, ...IMAGE_FILES });
      expect(notes).toMatchObject([{ title, ...metadata }]);
      expect(normalise(notes[0].document)).toBe(normalise(document));
    });
    await fc.assert(property, SETTINGS);
  });
});
