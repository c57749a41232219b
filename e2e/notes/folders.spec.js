import {
  DEVICE_START_MS,
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  expectSyncStatus,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  openTool,
} from '../pages/app.js';
import {
  buildNoteFolder,
  chooseRowAction,
  createNoteEntry,
  expectNoteTitles,
  getNoteRow,
  openFolderEditor,
  openFolderSheet,
  SAMPLE_NOTE_TITLES,
  SAMPLE_NOTES,
  test,
} from '../pages/notes.js';
import { saveEditor, undoChange } from '../pages/tasks.js';

const expectFolderNames = (page, names) =>
  expectLabels(page.getByRole('radio'), ['All notes', ...names]);

test.beforeEach(({ page }) => page.setViewportSize({ ...page.viewportSize(), height: 1400 }));

test('a folder is created, receives new notes, is renamed and stays in the URL', async ({
  page,
  openNotes,
}) => {
  await openNotes([createNoteEntry('loose', { title: 'Loose' })]);
  await getButton(await openFolderSheet(page), 'New folder').click();
  const dialog = getDialog(page, 'New folder');
  await getButton(dialog, 'Save').click();
  await expect(dialog.getByText('Enter a name.')).toBeVisible();
  await getTextbox(dialog, 'Name').fill('x'.repeat(101));
  await expect(dialog.getByText('Name can have up to 100 characters.')).toBeVisible();
  await expectAccessible(page);
  await getTextbox(dialog, 'Name').fill(' Garden ');
  await page.keyboard.press('Enter');
  await expectScreen(page, 'Garden');
  await expect(getHeading(page, 'This folder is empty')).toBeVisible();

  await getButton(page, 'New note').click();
  await getTextbox(page, 'Title').fill('Bulbs');
  await expect(page).toHaveURL(/\/notes\/note\/(?!new)/);
  await page.keyboard.press('Escape');
  await expectNoteTitles(page, ['Bulbs']);

  const editor = await openFolderEditor(page, 'Garden');
  await getTextbox(editor, 'Name').fill('Allotment');
  await saveEditor(editor);
  await expect(getButton(page, 'All notes, 2 notes')).toBeVisible();
  await expect(getButton(page, 'Allotment, 1 note')).toHaveAttribute('aria-current', 'true');
  await expect(page).toHaveURL(/\/notes\?folder=.+/);
  await page.reload();
  await expectScreen(page, 'Allotment');
  await expectNoteTitles(page, ['Bulbs']);
});

test('folders are reordered by drag, menu and keys, and a second device follows', async ({
  page,
  openNotes,
  signIn,
  openDevice,
}) => {
  await openNotes(SAMPLE_NOTES);
  const sheet = await openFolderSheet(page);
  const expectOrder = (names) =>
    expectLabels(
      sheet.getByRole('button', { name: /^Reorder / }),
      names.map((name) => `Reorder ${name}`),
    );
  await expectAccessible(page);

  await getButton(sheet, 'Reorder Travel').hover();
  const { x, y } = await getButton(sheet, 'Reorder Work').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 22, { steps: 8 });
  await page.mouse.up();
  await expectOrder(['Travel', 'Work', 'Recipes']);

  await getButton(sheet, 'Reorder Recipes').click();
  await getButton(page, 'Move to the top').click();
  await expectOrder(['Recipes', 'Travel', 'Work']);
  await getButton(sheet, 'Reorder Travel').press('ArrowDown');
  await expectOrder(['Recipes', 'Work', 'Travel']);

  const secondDevice = await signIn(await openDevice());
  await openTool(secondDevice, 'Notes');
  await expectFolderNames(secondDevice, ['Recipes', 'Work', 'Travel']);
});

test('a note moves to a folder that is created on the way, and out of it', async ({
  page,
  openNotes,
}) => {
  await openNotes(SAMPLE_NOTES);
  await chooseRowAction(page, 'Hallway shelf', 'Move');
  await expect(getButton(page, 'No folder')).toHaveAttribute('aria-current', 'true');
  await getButton(page, 'New folder').click();
  await getTextbox(page, 'Name').fill('Home');
  await page.keyboard.press('Enter');
  await expect(getNoteRow(page, 'Hallway shelf')).toHaveAccessibleName(/in Home/);
  await expectFolderNames(page, ['Work', 'Recipes', 'Travel', 'Home']);

  await getRadio(page, 'Home').click();
  await chooseRowAction(page, 'Hallway shelf', 'Move');
  await getButton(page, 'No folder').click();
  await expect(getHeading(page, 'This folder is empty')).toBeVisible();
});

test('deleting a folder asks first, takes its notes and can be undone', async ({
  page,
  openNotes,
}) => {
  await openNotes(SAMPLE_NOTES);
  await getRadio(page, 'Work').click();
  await getButton(await openFolderEditor(page, 'Work'), 'Delete folder').click();
  await expect(page.getByText(/deletes the folder and its 2 notes/)).toBeVisible();
  await getButton(page, 'Keep').click();
  await getButton(page, 'Delete folder').click();
  await getButton(page, 'Delete').click();
  await expect(page).toHaveURL(/\/notes$/);
  await expectFolderNames(page, ['Recipes', 'Travel']);
  await expect(getNoteRow(page, 'Design review')).toBeHidden();

  await undoChange(page, 'Deleted “Work”');
  await expectNoteTitles(page, SAMPLE_NOTE_TITLES);
  await expectFolderNames(page, ['Work', 'Recipes', 'Travel']);
  await expectSyncStatus(page, 'Synced');
});

test('a link to a deleted or unknown folder says so, and its notes stay reachable', async ({
  page,
  openNotes,
}) => {
  await openNotes([
    { ...buildNoteFolder('old', 'Old'), deletedAt: DEVICE_START_MS },
    createNoteEntry('a', { title: 'Added elsewhere', folderId: 'old' }),
    createNoteEntry('b', { title: 'Unknown folder', folderId: 'missing' }),
  ]);
  await page.goto('/notes?folder=missing');
  await expect(getHeading(page, 'No folder found at this link')).toBeVisible();
  await getButton(page, 'Show all notes').click();
  await expectNoteTitles(page, ['Added elsewhere', 'Unknown folder']);
  await expect(getNoteRow(page, 'Added elsewhere')).not.toHaveAccessibleName(/in Old/);

  await page.goto('/notes?folder=old');
  await expect(getHeading(page, 'This folder was deleted')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Open Trash').click();
  await expect(getButton(page, 'Restore Old')).toBeVisible();
});
