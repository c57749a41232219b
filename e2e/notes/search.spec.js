import { expect, expectAccessible, getButton, getTextbox, openTool } from '../pages/app.js';
import { enterPasscode } from '../pages/lock.js';
import { chooseNoteAction, closeNote, KEY_ENTRY } from '../pages/noteEditor.js';
import {
  chooseRowAction,
  createNoteEntry,
  expectNoteTitles,
  getNoteRow,
  getNoteSearchField,
  test,
} from '../pages/notes.js';

// Longer than a preview, so that only the body has what follows it.
const INTRODUCTION = 'Große Straße, süße Grüße. '.repeat(12);

const createLongNote = (id, title, text) =>
  createNoteEntry(id, { title, text: `${INTRODUCTION}${text}` });
const getMatches = (page) => page.getByTestId('search-match');
const getStatus = (page) => page.getByRole('status').filter({ hasText: / found/ });

async function expectResults(page, query, titles) {
  await getNoteSearchField(page).fill(query);
  await expect(getStatus(page)).toHaveText(new RegExp(`^${titles.length} found\\.`));
  await expectNoteTitles(page, titles);
}

test('N2: ignores case and accents, and highlights the text as it was written', async ({
  page,
  openNotes,
}) => {
  await openNotes([
    createLongNote('a', 'Composed', 'Café in Zürich'.normalize('NFC')),
    createLongNote('b', 'Decomposed', 'Café in Zürich'.normalize('NFD')),
    createLongNote('c', 'Chinese', '明天开会讨论'),
  ]);

  await expectResults(page, 'cafe', ['Composed', 'Decomposed']);
  await expect(getMatches(page)).toHaveText(['Café', 'Cafe\u0301']);
  await expectResults(page, 'ZÜRICH', ['Composed', 'Decomposed']);
  await expect(getMatches(page)).toHaveText(['Zürich', 'Zu\u0308rich']);
  await expectResults(page, '开会', ['Chinese']);
  await expect(getMatches(page)).toHaveText(['开会']);
  await expectAccessible(page);
});

test('narrows as the user types, with title matches first', async ({ page, openNotes }) => {
  await openNotes([
    createLongNote('a', 'Ideas', 'A trip to Rome'),
    createLongNote('b', 'Reading', 'A romance'),
    createLongNote('c', 'Rome', 'Tickets'),
  ]);

  await getNoteSearchField(page).pressSequentially('rom');
  await expectNoteTitles(page, ['Rome', 'Ideas', 'Reading']);
  await page.keyboard.type('e tick');
  await expectNoteTitles(page, ['Rome']);
  await expect(getMatches(page)).toHaveText(['Rome', 'Tick']);
  await page.keyboard.type('le');
  await expect(page.getByText('No notes match')).toBeVisible();

  await getButton(page, 'Clear search').click();
  await expectNoteTitles(page, ['Ideas', 'Reading', 'Rome']);
  await expect(getMatches(page)).toHaveCount(0);
});

test('L2: a locked note is found by its title only', async ({ page, openNotes }) => {
  await openNotes([KEY_ENTRY, createNoteEntry('bank', { title: 'Bank', text: 'code 4711' })]);
  await expectResults(page, '4711', ['Bank']);

  await getNoteRow(page, 'Bank').click();
  await chooseNoteAction(page, 'Lock note');
  await enterPasscode(page);
  await expect(getTextbox(page, 'Note')).toBeHidden();
  await closeNote(page);

  await expectResults(page, '4711', []);
  await expectResults(page, 'Bank', ['Bank']);
  await expect(getStatus(page)).toContainText('Locked notes are searched by title only.');
  await expect(getNoteRow(page, 'Bank')).not.toContainText('code');
  await expect(getNoteRow(page, 'Bank')).not.toHaveAccessibleName(/code/);
});

test('open results follow an edit on another device, a deletion and its Undo', async ({
  page,
  openNotes,
  openDevice,
  signIn,
}) => {
  await openNotes([createLongNote('a', 'Garden', 'Tulips'), createLongNote('b', 'Gifts', 'Books')]);
  await expectResults(page, 'tulips', ['Garden']);

  const otherPage = await signIn(await openDevice());
  await openTool(otherPage, 'Notes');
  await getNoteRow(otherPage, 'Gifts').click();
  await getTextbox(otherPage, 'Note').fill(`${INTRODUCTION}Red tulips`);
  await expectNoteTitles(page, ['Gifts', 'Garden']);

  await chooseRowAction(page, 'Garden', 'Delete');
  await expectNoteTitles(page, ['Gifts']);
  await getButton(page, 'Undo').click();
  await expectNoteTitles(page, ['Gifts', 'Garden']);
});

test('searches every body offline after a restart', async ({
  page,
  openNotes,
  setBackendReachable,
}) => {
  await openNotes(
    Array.from({ length: 120 }, (_, index) =>
      createLongNote(`note-${index}`, `Note ${index}`, `Parcel ${index}a`),
    ),
  );
  await page.waitForURL('**/notes');
  await setBackendReachable(page, false);
  await page.reload();

  await expectResults(page, '99a', ['Note 99']);
  await getNoteSearchField(page).fill('parcel');
  await expect(getStatus(page)).toHaveText('120 found.');
});
