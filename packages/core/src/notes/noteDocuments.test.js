import { LIMITS } from '@daysheaf/config';
import {
  createNoteContent,
  EMPTY_DOCUMENT,
  getDocumentText,
  getImageSource,
  parseImageSource,
} from './noteDocuments.js';

const createNode = (type, ...children) => ({
  type,
  content: children.map((child) =>
    typeof child === 'string' ? { type: 'text', text: child } : child,
  ),
});
const createParagraph = (...children) => createNode('paragraph', ...children);
const createImage = (src) => ({ type: 'image', attrs: { src } });

test.each([
  ['no content', [], ''],
  ['adjacent text nodes', [createParagraph('Oat', 'milk')], 'Oatmilk'],
  ['a line break', [createParagraph('A', { type: 'hardBreak' }, 'B')], 'A\nB'],
  [
    'blocks without text',
    [{ type: 'paragraph' }, createParagraph('A'), createImage('a'), createParagraph('B')],
    'A\nB',
  ],
  [
    'nested and unknown nodes',
    [createNode('list', createNode('item', createParagraph('A'), createNode('table', 'B')))],
    'A\nB',
  ],
])('the text of a document with %s', (_, children, expectedText) => {
  expect(getDocumentText(createNode('doc', ...children))).toBe(expectedText);
});

test('only the source of a stored image has an id', () => {
  expect(parseImageSource(getImageSource('a'))).toBe('a');
  for (const source of ['https://example.test/a', 'data:,', null, 1]) {
    expect(parseImageSource(source)).toBeNull();
  }
});

describe('the content of a note', () => {
  test('is unlocked and holds the document as JSON', () => {
    expect(createNoteContent(EMPTY_DOCUMENT)).toEqual({
      locked: false,
      keyId: null,
      body: '{"type":"doc","content":[{"type":"paragraph"}]}',
      preview: '',
      imageIds: [],
    });
  });

  test.each(['', 'a'])('has a preview of whole code points after the prefix "%s"', (prefix) => {
    const document = createNode('doc', createParagraph(prefix + '🌾'.repeat(1_000)));
    const emojiCount = LIMITS.notePreviewLength - prefix.length;
    expect(createNoteContent(document).preview).toBe(prefix + '🌾'.repeat(emojiCount));
  });

  test('lists each stored image once, at any depth', () => {
    const [first, second] = ['a', 'b'].map((id) => createImage(getImageSource(id)));
    const others = [createImage('data:,'), { type: 'image' }];
    const document = createNode('doc', first, createNode('blockquote', second, first), ...others);
    expect(createNoteContent(document).imageIds).toEqual(['a', 'b']);
  });
});
