import { createNode, createText } from '../../dev/sampleData/createSampleNotes.js';
import { expect, expectAccessible, getButton, getDialog, getTextbox } from '../pages/app.js';
import { closeNote, openNote } from '../pages/noteEditor.js';
import { expectOutline, FULL_DOCUMENT, pressTool, readOutline, test } from '../pages/richText.js';

const MARKS_BY_TOOL = {
  Bold: 'bold',
  Italic: 'italic',
  Underline: 'underline',
  Strikethrough: 'strike',
  Highlight: 'highlight',
};
const BLOCKS_BY_TOOL = {
  'Heading 1': 'heading1(word)',
  'Heading 2': 'heading2(word)',
  'Heading 3': 'heading3(word)',
  Quote: 'blockquote(paragraph(word))',
  'Bulleted list': 'bulletList(listItem(paragraph(word)))',
  'Numbered list': 'orderedList(listItem(paragraph(word)))',
  Checklist: 'taskList(taskItem(paragraph(word)))',
};

async function expectToggle(page, body, name, block) {
  await pressTool(page, name);
  await expectOutline(body, [block]);
  await expect(getButton(page, name)).toHaveAttribute('aria-pressed', 'true');
  await expect(body).toBeFocused();
  await pressTool(page, name);
  await expectOutline(body, ['paragraph(word)']);
  await expect(getButton(page, name)).toHaveAttribute('aria-pressed', 'false');
}

test('each style button toggles its style, shows its state and keeps the focus', async ({
  page,
  openDraft,
}) => {
  const body = await openDraft({ text: 'word' });
  for (const [name, block] of Object.entries(BLOCKS_BY_TOOL)) {
    await expectToggle(page, body, name, block);
  }
  await page.keyboard.press('ControlOrMeta+a');
  for (const [name, mark] of Object.entries(MARKS_BY_TOOL)) {
    await expectToggle(page, body, name, `paragraph(${mark}:word)`);
  }
});

test('Markdown shortcuts format the text, which is the same after reopening', async ({
  page,
  openDraft,
}) => {
  const body = await openDraft();
  await page.keyboard.type('# Plan\n**a** *b* ~~c~~ ==d== `e` example.com f\n');
  await page.keyboard.type('> quote\n\n- bullet\n\n1. first\n\n[x] done\nopen');
  const blocks = [
    'heading1(Plan)',
    'paragraph(bold:a,  , italic:b,  , strike:c,  , highlight:d,  , code:e,  , <https://example.com>:example.com,  f)',
    'blockquote(paragraph(quote))',
    'bulletList(listItem(paragraph(bullet)))',
    'orderedList(listItem(paragraph(first)))',
    'taskList(taskItem✓(paragraph(done)), taskItem(paragraph(open)))',
  ];
  await expectOutline(body, blocks);

  await closeNote(page);
  await openNote(page, 'Draft');
  await expectOutline(body, blocks);
});

test('checklist items are ticked, indented and outdented, with undo and redo', async ({
  page,
  openDraft,
}) => {
  const body = await openDraft();
  await expect(getButton(page, 'Undo typing')).toBeDisabled();
  await pressTool(page, 'Checklist');
  await page.keyboard.type('Pack\nSocks');
  const flatBlocks = await readOutline(body);
  await pressTool(page, 'Indent');
  await expectOutline(body, [
    'taskList(taskItem(paragraph(Pack), taskList(taskItem(paragraph(Socks)))))',
  ]);
  await expect(getButton(page, 'Indent')).toBeDisabled();
  await pressTool(page, 'Outdent');
  await expectOutline(body, flatBlocks);

  const checkbox = body.getByRole('checkbox', { name: 'Pack' });
  await checkbox.check();
  const tickedBlocks = ['taskList(taskItem✓(paragraph(Pack)), taskItem(paragraph(Socks)))'];
  await expectOutline(body, tickedBlocks);
  await pressTool(page, 'Undo typing');
  await expect.poll(() => readOutline(body)).not.toEqual(tickedBlocks);
  await pressTool(page, 'Redo typing');
  await expectOutline(body, tickedBlocks);
});

test('a link is added, edited, opened and removed, and needs a safe address', async ({
  page,
  context,
  openDraft,
}) => {
  const body = await openDraft();
  await pressTool(page, 'Link');
  await getTextbox(page, 'Address').fill('javascript:alert(1)');
  await page.keyboard.press('Enter');
  await expect(getDialog(page, 'Add link')).toContainText('Enter a web address');
  await getTextbox(page, 'Address').fill('ana@example.test');
  await getTextbox(page, 'Text to show (optional)').fill('Ana');
  await getButton(page, 'Save link').click();
  await expect(body).toBeFocused();
  await page.keyboard.type(' wrote');
  await expectOutline(body, ['paragraph(<mailto:ana@example.test>:Ana,  wrote)']);

  const url = new URL('/favicon.ico', page.url()).href;
  await body.getByText('Ana').click();
  await getButton(page, 'Edit link').click();
  await expect(getTextbox(page, 'Address')).toHaveValue('mailto:ana@example.test');
  await getTextbox(page, 'Address').fill(url);
  await page.keyboard.press('Enter');
  await expectOutline(body, [`paragraph(<${url}>:Ana,  wrote)`]);

  const tabPromise = context.waitForEvent('page');
  await getButton(page, 'Open link').click();
  await expect(await tabPromise).toHaveURL(url);
  await getButton(page, 'Remove link').click();
  await expectOutline(body, ['paragraph(Ana wrote)']);
});

test('a stored link or image with another scheme is neither opened nor fetched', async ({
  page,
  context,
  openDraft,
}) => {
  const marks = [{ type: 'link', attrs: { href: 'ftp://example.test/' } }];
  const body = await openDraft({
    document: createNode('doc', [
      createNode('paragraph', [{ ...createText('Archive'), marks }]),
      { type: 'image', attrs: { src: 'https://example.test/pixel.png' } },
    ]),
  });
  await expect(body).toContainText('This image can’t be shown.');
  await body.getByText('Archive').click();
  await expect(getButton(page, 'Remove link')).toBeVisible();
  await expect(getButton(page, 'Open link')).toBeHidden();
  await body.getByText('Archive').click({ modifiers: ['ControlOrMeta'] });
  expect(context.pages()).toEqual([page]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`every style is accessible in the ${colorScheme} scheme`, async ({ page, openDraft }) => {
    await page.emulateMedia({ colorScheme });
    const body = await openDraft({ document: FULL_DOCUMENT });
    await pressTool(page, 'Bold');
    await expect(body).toContainText('This image isn’t on this device yet');
    await expectAccessible(page);
  });
}
