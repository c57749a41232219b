import { createNode, createText } from '../../dev/sampleData/createSampleNotes.js';
import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getDialog,
  getHeading,
  getTextbox,
  openTool,
  readClock,
} from '../pages/app.js';
import {
  appendText,
  chooseNoteAction,
  closeNote,
  getNoteBody,
  getNotePane,
  openNote,
  readDownload,
  setVisibility,
} from '../pages/noteEditor.js';
import {
  buildNoteFolder,
  chooseRowAction,
  createNoteEntry,
  expectNoteTitles,
  getNoteRow,
  test,
} from '../pages/notes.js';

const NOTES = [
  createNoteEntry('a', { title: 'A', text: 'alpha', editedAt: Date.parse('2026-10-02T12:00Z') }),
  createNoteEntry('b', { title: 'B', text: 'beta', editedAt: Date.parse('2026-10-01T12:00Z') }),
];
const PASTED_LINE = 'word '.repeat(199) + 'word.';
const OVERSIZED_LENGTH = 800_000;

const getUnsavedDialog = (page) => getDialog(page, 'This note isn’t saved');
const getSaveAlert = (page) => getNotePane(page).getByRole('alert');
const expectPreview = (page, title, text) =>
  expect(getNoteRow(page, title)).toHaveAccessibleName(new RegExp(`, ${text}$`));

/** Stops the device's timers, so that no debounce can be what saves a change. */
const pauseClock = async (page) => page.clock.pauseAt((await readClock(page)) + 5_000);

const isExitPrevented = (page) =>
  page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));

async function pasteOversizedText(page, characterCount = OVERSIZED_LENGTH) {
  const lines = Array(characterCount / PASTED_LINE.length).fill(PASTED_LINE);
  await getNoteBody(page).press('Control+End');
  await getNoteBody(page).evaluate((element, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', text);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, lines.join('\n'));
  await expect(getSaveAlert(page)).toHaveText(/^Not saved\. A note can hold up to 700 kB\./);
}

const readBodyLength = (page) =>
  getNoteBody(page).evaluate(({ textContent }) => textContent.length);

test('a new note gets its URL at the first character, and survives a reload', async ({
  page,
  openNotes,
}) => {
  await openNotes(NOTES);
  await getButton(page, 'New note').click();
  await expect(getTextbox(page, 'Title')).toBeFocused();
  await expect(page).toHaveURL('/notes/note/new');
  const bodyElement = await getNoteBody(page).elementHandle();
  await page.keyboard.type('G');
  await expect(page).toHaveURL(/\/notes\/note\/(?!new$)[\w-]+$/);
  await page.keyboard.type('roceries\n');
  await expect(getNoteBody(page)).toBeFocused();
  await page.keyboard.type('Milk');
  expect(await bodyElement.textContent()).toBe('Milk');
  expect(await bodyElement.evaluate(({ isConnected }) => isConnected)).toBe(true);
  await expectAccessible(page);

  await expect.poll(() => isExitPrevented(page)).toBe(false);
  await page.reload();
  await expect(getTextbox(page, 'Title')).toHaveValue('Groceries');
  await expect(getNoteBody(page)).toHaveText('Milk');
  await expect(page.getByText(/^Edited: Today/)).toBeVisible();
  await closeNote(page);
  await expectNoteTitles(page, ['Groceries', 'A', 'B']);
});

test('a new note that is left empty is neither listed nor in Trash', async ({
  page,
  openNotes,
}) => {
  await openNotes(NOTES);
  await getButton(page, 'New note').click();
  await closeNote(page);
  await getButton(page, 'New note').click();
  await getTextbox(page, 'Title').fill('x');
  await expect(getButton(page, 'Note actions')).toBeVisible();
  await getTextbox(page, 'Title').clear();
  await closeNote(page);
  await expectNoteTitles(page, ['A', 'B']);
  await expectSyncStatus(page, 'Synced');
  await page.goto('/trash');
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();
});

test('N1: an edit stays in its note when another opens at once', async ({ page, openNotes }) => {
  await openNotes(NOTES);
  const labelOfB = await getNoteRow(page, 'B').getAttribute('aria-label');
  await openNote(page, 'A');
  await pauseClock(page);
  await appendText(page, '1');
  expect(await isExitPrevented(page)).toBe(true);
  // A narrow window's pane covers the list, so this is how a link would open the other note.
  await page.locator('[aria-label^="Open B, "]').dispatchEvent('click');
  await expect.poll(() => isExitPrevented(page)).toBe(false);
  await page.clock.resume();
  await expect(getNoteBody(page)).toHaveText('beta');

  await page.goto('/notes');
  await expect(getNoteRow(page, 'B')).toHaveAccessibleName(labelOfB);
  await expect(await openNote(page, 'A')).toHaveText('alpha1');
});

test('hiding the tab saves at once', async ({ page, openNotes }) => {
  await openNotes(NOTES);
  await openNote(page, 'A');
  await pauseClock(page);
  await appendText(page, '1');
  await setVisibility(page, 'hidden');
  await expect.poll(() => isExitPrevented(page)).toBe(false);
  await page.clock.resume();
  await page.reload();
  await expect(getNoteBody(page)).toHaveText('alpha1');
});

test('typed text survives a change between the narrow and the wide layout', async ({
  page,
  openNotes,
}) => {
  await openNotes(NOTES);
  await openNote(page, 'A');
  await appendText(page, '1');
  const isWide = page.viewportSize().width > 900;
  await page.setViewportSize({ width: isWide ? 360 : 1280, height: 740 });
  await expect(page.locator('[aria-modal]')).toHaveCount(isWide ? 1 : 0);
  await appendText(page, '2');
  await closeNote(page);
  await expectPreview(page, 'A', 'alpha12');
});

test.describe('with a second device', () => {
  let otherPage;
  test.beforeEach(async ({ page, openNotes, signIn, openDevice }) => {
    await openNotes(NOTES);
    otherPage = await signIn(await openDevice());
    await openTool(otherPage, 'Notes');
    await openNote(page, 'A');
  });

  test('each sees the other’s typing, without a conflict copy', async ({ page }) => {
    await openNote(otherPage, 'A');
    await appendText(otherPage, '1');
    await getTextbox(otherPage, 'Title').fill('Renamed');
    await expect(getNoteBody(page)).toHaveText('alpha1');
    await expect(getTextbox(page, 'Title')).toHaveValue('Renamed');
    await appendText(page, '2');
    await expect(getNoteBody(otherPage)).toHaveText('alpha12');
    await closeNote(otherPage);
    await expectNoteTitles(otherPage, ['Renamed', 'B']);
  });

  test('a remote change never replaces unsaved text', async ({ page }) => {
    await pasteOversizedText(page);
    await openNote(otherPage, 'A');
    await appendText(otherPage, ' remote');
    await closeNote(otherPage);
    await expect(page.locator('[aria-label$=", alpha remote"]')).toBeAttached();
    expect(await readBodyLength(page)).toBeGreaterThan(OVERSIZED_LENGTH);

    await getNoteBody(page).press('Control+z');
    await appendText(page, ' local');
    await expectPreview(otherPage, 'A', 'alpha local');
    await expectPreview(otherPage, 'A (conflict copy)', 'alpha remote');
    await expect(getNoteBody(page)).toHaveText('alpha local');
  });

  test('a note that is deleted elsewhere keeps the typed text', async ({
    page,
    setBackendReachable,
  }) => {
    await setBackendReachable(page, false);
    await appendText(page, '1');
    await chooseRowAction(otherPage, 'A', 'Delete');
    await setBackendReachable(page, true);
    await expect(getHeading(page, 'This note was deleted')).toBeVisible();
    await getButton(page, 'Restore').click();
    await expect(getNoteBody(page)).toHaveText('alpha1');
  });
});

test('a body with an unknown node is read-only and never overwritten', async ({
  page,
  openNotes,
}) => {
  const document = createNode('doc', [createNode('codeBlock', [createText('let total = 1')])]);
  await openNotes([createNoteEntry('a', { title: 'A', document })]);
  await getNoteRow(page, 'A').click();
  await expect(getNotePane(page).getByRole('alert')).toHaveText(/can’t show/);
  await expect(getNoteBody(page)).toBeHidden();
  await expectAccessible(page);
  await getTextbox(page, 'Title').fill('Code');
  await closeNote(page);

  await getNoteRow(page, 'Code').click();
  await expect(getNotePane(page).getByRole('alert')).toHaveText(/can’t show/);
  await expect(getNotePane(page).getByText('let total = 1')).toBeVisible();
});

test('3 MB are refused visibly, and closing offers to save them as Markdown', async ({
  page,
  openNotes,
}) => {
  await openNotes(NOTES);
  await openNote(page, 'A');
  await pasteOversizedText(page, 3_000_000);
  await getButton(getNotePane(page), 'Close').click();
  const { text } = await readDownload(page, () =>
    getButton(getUnsavedDialog(page), 'Save as Markdown').click(),
  );
  expect(text.length).toBeGreaterThan(3_000_000);
  await getButton(getUnsavedDialog(page), 'Discard changes').click();
  await expect(getNotePane(page)).toBeHidden();
  await expect(await openNote(page, 'A')).toHaveText('alpha');
  expect(await isExitPrevented(page)).toBe(false);
});

test('Back asks about unsaved text, and saving resumes once it fits', async ({
  page,
  openNotes,
}) => {
  await openNotes(NOTES);
  await getButton(page, 'New note').click();
  await pasteOversizedText(page);
  await page.goBack();
  await expect(getNotePane(page)).toBeHidden();
  await expect(getUnsavedDialog(page)).toBeVisible();
  await expectAccessible(page);
  await getButton(getUnsavedDialog(page), 'Keep editing').click();
  expect(await readBodyLength(page)).toBe(OVERSIZED_LENGTH);

  await getNoteBody(page).press('Control+a');
  await page.keyboard.type('Short');
  await expect(getSaveAlert(page)).toBeHidden();
  await closeNote(page);
  await expectScreen(page, 'Notes');
  await expectNoteTitles(page, ['Short', 'A', 'B']);
});

test('a title past its limit is refused, and the text is still saved', async ({
  page,
  openNotes,
}) => {
  await openNotes(NOTES);
  await openNote(page, 'A');
  await getTextbox(page, 'Title').fill('x'.repeat(201));
  await appendText(page, '1');
  await expect(getSaveAlert(page)).toHaveText(/Title.*200/);
  await chooseNoteAction(page, 'Lock note');
  await expect(page.getByText('That has to wait until this note is saved.')).toBeVisible();
  await getButton(getNotePane(page), 'Close').click();
  await getButton(getUnsavedDialog(page), 'Discard changes').click();
  await expectPreview(page, 'A', 'alpha1');
});

test('the actions include what was just typed', async ({ page, openNotes }) => {
  await openNotes([...NOTES, buildNoteFolder('work', 'Work')]);
  await openNote(page, 'B');
  await appendText(page, ' 2*3');
  expect(await readDownload(page, () => chooseNoteAction(page, 'Save as Markdown'))).toEqual({
    name: 'B.md',
    text: '# B\n\nbeta 2\\*3\n',
  });

  await chooseNoteAction(page, 'Move');
  await getButton(page.getByRole('dialog').last(), 'Work').click();
  await appendText(page, '=6');
  await chooseNoteAction(page, 'Duplicate');
  await expect(page.getByText('Duplicated “B”')).toBeVisible();
  await chooseNoteAction(page, 'Pin');
  await expect(page.getByText('Pinned “B”')).toBeVisible();
  await chooseNoteAction(page, 'Delete');
  await expect(getNotePane(page)).toBeHidden();
  await expect(page.getByRole('button', { name: /^Open B.*in Work, beta 2\*3=6$/ })).toHaveCount(1);
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('button', { name: /^Open B.*in Work, beta 2\*3=6$/ })).toHaveCount(2);
});
