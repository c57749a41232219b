import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import {
  DEVICE_START_MS,
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  openTab,
} from '../pages/app.js';
import {
  chooseRowAction,
  createLockedNoteEntry,
  createNoteEntry,
  expectNoteTitles,
  getNoteRow,
  getNoteSearchField,
  SAMPLE_NOTE_TITLES,
  SAMPLE_NOTES,
  test,
} from '../pages/notes.js';
import { expectSections, undoChange, waitForStoredText } from '../pages/tasks.js';

const [LISBON, AGENDA, SHELF, SOUP, REVIEW, PLACES] = SAMPLE_NOTE_TITLES;

const getSelectableRow = (page, title) => page.getByRole('checkbox', { name: `${title}, ` });

async function changeSelection(page, titles, action) {
  await getButton(page, 'Select notes').click();
  for (const title of titles) await getSelectableRow(page, title).click();
  await getButton(page.getByRole('toolbar', { name: 'Selected notes' }), action).click();
}

async function swipeRow(page, title, distance) {
  const { x, y, width, height } = await getNoteRow(page, title).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 16 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => page.setViewportSize({ ...page.viewportSize(), height: 1600 }));

test('the first note replaces the empty state and counts on Today', async ({ page, openNotes }) => {
  await openNotes();
  await expect(getHeading(page, 'No notes yet')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Write a note').click();
  await getTextbox(page, 'Title').fill('Gift ideas');
  await expect(page).toHaveURL(/\/notes\/note\/(?!new)/);
  await page.keyboard.press('Escape');
  await expectNoteTitles(page, ['Gift ideas']);
  await openTab(page, 'Today');
  await expect(getButton(page, 'Notes, 1 note')).toBeVisible();
});

test('rows show their marks, time, folder and preview in sections', async ({ page, openNotes }) => {
  await openNotes([
    ...SAMPLE_NOTES,
    createLockedNoteEntry('bank', { title: 'Bank', imageIds: ['card'] }),
  ]);
  await expectSections(page, [
    'Pinned',
    'Today',
    'Yesterday',
    'Previous 7 days',
    'Previous 30 days',
    'September 2026',
  ]);
  await expect(page.getByText('7 notes', { exact: true }).last()).toBeVisible();
  await expect(getNoteRow(page, LISBON)).toHaveAccessibleName(
    `Open ${LISBON}, pinned, Sat, Oct 17, in Travel, Passport · Plug adapter · Walking shoes`,
  );
  await expect(getNoteRow(page, SHELF)).toHaveAccessibleName(/^Open Hallway shelf, Yesterday, 82/);
  await expect(getNoteRow(page, 'Bank')).toHaveAccessibleName(
    /^Open Bank, locked, has images, 10:04\sAM$/,
  );
  await expectAccessible(page);
});

test('the open note is marked, follows edits and closes when its row is deleted', async ({
  page,
  openNotes,
  hasTouch,
}) => {
  test.skip(hasTouch, 'The open note covers the list in a narrow window.');
  await openNotes(SAMPLE_NOTES);
  await getNoteRow(page, SOUP).click();
  await expect(getNoteRow(page, SOUP)).toHaveAttribute('aria-current', 'true');
  await expect(getNoteRow(page, AGENDA)).toHaveAttribute('aria-current', 'false');

  for (const title of ['Dal', 'Tarka dal']) {
    await getTextbox(page, 'Title').fill(title);
    await expectNoteTitles(page, [LISBON, title, AGENDA, SHELF, REVIEW, PLACES]);
  }
  await chooseRowAction(page, 'Tarka dal', 'Delete');
  await expect(page).toHaveURL(/\/notes$/);
  await undoChange(page, 'Deleted “Tarka dal”');
  await expect(getNoteRow(page, 'Tarka dal')).toBeVisible();
});

test('the sort order keeps pinned notes on top and survives a reload', async ({
  page,
  openNotes,
}) => {
  await openNotes(SAMPLE_NOTES);
  await getButton(page, 'Sort notes').click();
  await expect(getButton(page, 'Date edited')).toHaveAttribute('aria-current', 'true');
  await expectAccessible(page);
  await getButton(page, 'Title').click();
  await waitForStoredText(page, 'noteSortOrder');
  await page.reload();
  await expectNoteTitles(page, [LISBON, REVIEW, SHELF, PLACES, SOUP, AGENDA]);
  await expectSections(page, ['Pinned', 'Other notes']);
});

test('a selection is pinned, moved, duplicated and deleted offline, each with Undo', async ({
  page,
  openNotes,
  setBackendReachable,
}) => {
  await openNotes(SAMPLE_NOTES);
  await setBackendReachable(page, false);
  const titles = [SOUP, PLACES];

  await changeSelection(page, titles, 'Pin');
  await expectNoteTitles(page, [LISBON, SOUP, PLACES, AGENDA, SHELF, REVIEW]);
  await undoChange(page, 'Pinned 2 notes');
  await expectNoteTitles(page, SAMPLE_NOTE_TITLES);

  await changeSelection(page, titles, 'Move');
  await getButton(getDialog(page, 'Move to'), 'Work').click();
  await expect(getNoteRow(page, SOUP)).toHaveAccessibleName(/in Work/);
  await undoChange(page, 'Moved 2 notes to Work');
  await expect(getNoteRow(page, SOUP)).toHaveAccessibleName(/in Recipes/);
  await expect(getNoteRow(page, PLACES)).toHaveAccessibleName(/in Travel/);

  await changeSelection(page, titles, 'Duplicate');
  await expect(getNoteRow(page, `${SOUP} (copy)`)).toHaveAccessibleName(/in Recipes, 250 g/);
  await undoChange(page, 'Duplicated 2 notes');
  await expectNoteTitles(page, SAMPLE_NOTE_TITLES);

  await changeSelection(page, titles, 'Delete');
  await expectNoteTitles(page, [LISBON, AGENDA, SHELF, REVIEW]);
  await undoChange(page, 'Deleted 2 notes');
  await expectNoteTitles(page, SAMPLE_NOTE_TITLES);
  await setBackendReachable(page, true);
  await expectSyncStatus(page, 'Synced');
});

test('holding a row starts a selection, and Escape ends it', async ({ page, openNotes }) => {
  await openNotes(SAMPLE_NOTES);
  await getNoteRow(page, SOUP).hover();
  await page.mouse.down();
  await expectScreen(page, '1 selected');
  await page.mouse.up();
  await expect(getSelectableRow(page, SOUP)).toBeChecked();
  await getButton(page, 'Select all').click();
  await expectScreen(page, '6 selected');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expectScreen(page, 'Notes');
});

test('a swipe pins a note or reveals its actions, and opens nothing', async ({
  page,
  openNotes,
}) => {
  await openNotes(SAMPLE_NOTES);
  await swipeRow(page, PLACES, 150);
  await expectNoteTitles(page, [LISBON, PLACES, AGENDA, SHELF, SOUP, REVIEW]);
  await swipeRow(page, SOUP, -150);
  await getButton(page, 'Delete').click();
  await expectNoteTitles(page, [LISBON, PLACES, AGENDA, SHELF, REVIEW]);
  await expect(page).toHaveURL(/\/notes$/);
});

test('a search covers the open folder, widens to all notes and is not stored', async ({
  page,
  openNotes,
}) => {
  await openNotes([...SAMPLE_NOTES, createLockedNoteEntry('bank', { title: 'Bank' })]);
  await getRadio(page, 'Work').click();
  await getNoteSearchField(page).fill('BELEM');
  await expect(getHeading(page, 'No notes match in this folder')).toBeVisible();
  await getButton(page, 'Search all notes').click();
  await expectNoteTitles(page, [PLACES]);
  await expect(page.getByText('1 found. Locked notes are searched by title only.')).toBeVisible();
  await expectAccessible(page);

  const storage = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify([storage, page.url()])).not.toContain('BELEM');
  await getNoteSearchField(page).fill('x'.repeat(300));
  await expect(getNoteSearchField(page)).toHaveValue('x'.repeat(200));
  await page.keyboard.press('Escape');
  await expect(getNoteSearchField(page)).toHaveValue('');
});

test('a long list mounts only the rows in view', async ({ page, openNotes }) => {
  await openNotes(
    Array.from({ length: 300 }, (_, index) =>
      createNoteEntry(`note-${index}`, {
        title: `Note ${index}`,
        editedAt: DEVICE_START_MS - MINUTE_MS - index * DAY_MS,
      }),
    ),
  );
  await getNoteRow(page, 'Note 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getNoteRow(page, 'Note 299')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  expect(await page.getByRole('button', { name: /^Open Note/ }).count()).toBeLessThan(60);
});
