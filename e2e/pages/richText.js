import { getImageSource } from '@daysheaf/core/notes';
import { createNode, createText } from '../../dev/sampleData/createSampleNotes.js';
import { expect, getButton, getTextbox } from './app.js';
import { getNoteBody, openNote } from './noteEditor.js';
import { createNoteEntry, test as notesTest } from './notes.js';

export const PNG_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const createParagraph = (text) => createNode('paragraph', [createText(text)]);
const createItem = (text, ...blocks) => createNode('listItem', [createParagraph(text), ...blocks]);
const createTask = (text, checked, ...blocks) =>
  createNode('taskItem', [createParagraph(text), ...blocks], { checked });
const LINK_MARK = {
  type: 'link',
  attrs: {
    href: 'https://example.test/?a=1&b=%22',
    target: '_blank',
    rel: 'noopener noreferrer nofollow',
    class: null,
  },
};
const COMBINABLE_MARKS = ['textStyle', 'bold', 'italic', 'strike', 'underline', 'highlight'];

/** Has every node, mark and attribute of the schema, as the editor writes them. */
export const FULL_DOCUMENT = createNode('doc', [
  createParagraph('Quotes \' " ` ${x} \\ </script> \u2028 emoji 👩‍👩‍👧 עברית  two spaces'),
  ...[1, 2, 3, 4, 5, 6].map((level) =>
    createNode('heading', [createText(`Level ${level}`)], { level }),
  ),
  createNode('paragraph', [
    ...[...COMBINABLE_MARKS, 'code'].map((mark) => createText(`${mark} `, mark)),
    { type: 'hardBreak' },
    {
      ...createText('combined'),
      marks: [LINK_MARK, ...COMBINABLE_MARKS.map((type) => ({ type }))],
    },
  ]),
  { type: 'paragraph' },
  createNode('blockquote', [createParagraph('Quote')]),
  createNode('bulletList', [
    createItem('Bullet', createNode('orderedList', [createItem('Third')], { start: 3, type: 'a' })),
  ]),
  createNode('taskList', [
    createTask('Done', true, createNode('taskList', [createTask('Nested', false)])),
  ]),
  {
    type: 'image',
    attrs: { src: getImageSource('photo'), alt: 'Photo', title: 'Title', width: 40, height: 30 },
  },
]);

export const test = notesTest.extend({
  /** Opens a note titled "Draft" with `fields`, puts the caret at its start and returns its body. */
  openDraft: ({ page, openNotes }, use) =>
    use(async (fields, otherRecords = []) => {
      await openNotes([createNoteEntry('draft', { title: 'Draft', ...fields }), ...otherRecords]);
      await openNote(page, 'Draft');
      await expect(getNoteBody(page)).toBeVisible();
      await getTextbox(page, 'Title').press('Enter');
      await expect(getNoteBody(page)).toBeFocused();
      return getNoteBody(page);
    }),
});

/** Presses a toolbar button, after showing the text styles if they are hidden. */
export async function pressTool(page, name) {
  if (!(await getButton(page, name).isVisible())) await getButton(page, 'Format').click();
  await getButton(page, name).click();
}

/**
 * Returns the editor's blocks in a short form, such as `paragraph(a, bold:b)`. A link shows its
 * address, a heading its level, and a ticked task a ✓.
 */
export const readOutline = (body) =>
  body.evaluate(({ editor }) => {
    const formatMark = ({ type, attrs }) => `${attrs?.href ? `<${attrs.href}>` : type}:`;
    function formatNode({ type, text, marks = [], attrs = {}, content }) {
      if (text) return marks.map(formatMark).join('') + text;
      const value = attrs.level ?? (attrs.checked ? '✓' : '');
      return type + value + (content ? `(${content.map(formatNode).join(', ')})` : '');
    }
    return editor.getJSON().content.map(formatNode);
  });

export const expectOutline = (body, blocks) => expect.poll(() => readOutline(body)).toEqual(blocks);

/** Pastes `html` and a file for each of `fileUrls`, or with `isDrop` drops them on the first line. */
export const transferContent = (body, content) =>
  body.evaluate((element, { html, fileUrls = [], isDrop }) => {
    const transfer = new DataTransfer();
    if (html) transfer.setData('text/html', html);
    for (const url of fileUrls) {
      const bytes = Uint8Array.from(atob(url.split(',')[1]), (byte) => byte.charCodeAt(0));
      transfer.items.add(new File([bytes], 'photo.png', { type: 'image/png' }));
    }
    const { x, y } = element.firstChild.getBoundingClientRect();
    const options = { bubbles: true, cancelable: true, clientX: x + 200, clientY: y + 5 };
    element.dispatchEvent(
      isDrop
        ? new DragEvent('drop', { ...options, dataTransfer: transfer })
        : new ClipboardEvent('paste', { ...options, clipboardData: transfer }),
    );
  }, content);
