import { strFromU8, unzipSync, zipSync } from 'fflate';
import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getTextbox,
  openTool,
  SAMPLE_WEEK,
} from '../pages/app.js';
import { downloadExport, openExport } from '../pages/export.js';
import { chooseImportFiles, confirmImport, createFile, openImport } from '../pages/import.js';
import { enterPasscode } from '../pages/lock.js';
import {
  chooseNoteAction,
  closeNote,
  expectBodyHidden,
  getNoteBody,
  KEY_ENTRY,
} from '../pages/noteEditor.js';
import { expectNoteTitles, getNoteRow, SAMPLE_NOTES } from '../pages/notes.js';
import { PNG_DATA_URL, test, transferContent } from '../pages/richText.js';
import { openSettingsPage } from '../pages/settings.js';
import { isBackendUrl } from '../support/backendConnection.js';

const SECRET_TEXT = 'combination 4711';
const TASK = { collection: 'tasks', id: 'rent', fields: { title: 'Pay the rent' } };

const getImage = (page) => getNoteBody(page).getByRole('img', { name: 'Image' });

/** Returns the text of each file of a download, by path. */
const readZip = ({ buffer }) =>
  Object.fromEntries(
    Object.entries(unzipSync(buffer)).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );

async function pasteImage(page) {
  await getNoteBody(page).click();
  await transferContent(getNoteBody(page), { fileUrls: [PNG_DATA_URL] });
  await expect(getImage(page)).toHaveJSProperty('naturalWidth', 1);
}

test('the export works without a connection, and holds each format', async ({
  page,
  seedAccount,
  signIn,
  setBackendReachable,
}) => {
  await seedAccount({ records: [...SAMPLE_WEEK, ...SAMPLE_NOTES, TASK] });
  await signIn(page);
  await setBackendReachable(page, false);
  await page.goto('/export');
  await expectScreen(page, 'Export');
  await expectSyncStatus(page, 'Offline');
  await expectAccessible(page);

  const download = await downloadExport(page);

  expect(download.name).toBe('Daysheaf export 2026-10-20.zip');
  expect(readZip(download)).toMatchObject({
    'README.txt': expect.stringContaining('To restore'),
    'Tasks.csv': expect.stringContaining('Pay the rent'),
    'Calendars/Work.ics': expect.stringContaining('BEGIN:VEVENT'),
    'Notes/Travel/Packing for Lisbon.md': expect.stringContaining('- [x] Passport'),
    'daysheaf-backup/manifest.json': expect.stringContaining('"version": 1'),
  });
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await expectAccessible(page);
});

test('an expired plan can export', async ({ page, seedAccount, submitSignInForm }) => {
  await seedAccount({
    records: [TASK],
    plan: { plan: 'monthly', status: 'expired', expiresAt: 1 },
  });
  await page.goto('/sign-in');
  await submitSignInForm(page);
  await expectScreen(page, 'Your plan has ended');
  await getButton(page, 'Settings').click();
  await openSettingsPage(page, 'Export');
  await expectSyncStatus(page, 'Synced');

  expect(readZip(await downloadExport(page))['Tasks.csv']).toContain('Pay the rent');
});

test('an export can be cancelled, and names an image that it cannot fetch', async ({
  page,
  openDraft,
  openDevice,
  signIn,
}) => {
  await openDraft();
  await pasteImage(page);
  await closeNote(page);
  await expectSyncStatus(page, 'Synced');
  const otherPage = await signIn(await openDevice());
  await openExport(otherPage);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await otherPage.route(isBackendUrl, async (route) => {
    await released;
    await route.abort('internetdisconnected');
  });
  const downloads = [];
  otherPage.on('download', (download) => downloads.push(download));

  await getButton(otherPage, 'Export everything').click();
  await expect(otherPage.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
  await getButton(otherPage, 'Cancel export').click();
  await expect(getButton(otherPage, 'Export everything')).toBeEnabled();
  release();
  await downloadExport(otherPage);

  expect(downloads).toHaveLength(1);
  await expect(otherPage.getByText('Your export is incomplete')).toBeVisible();
  await expect(otherPage.getByText(/lacks 1 note image.*when you’re online/)).toBeVisible();
  await expectAccessible(otherPage);
});

test('a backup restores in a new account, where its locked note opens with its image', async ({
  page,
  openDraft,
  openDevice,
  control,
  email,
}) => {
  await openDraft({ text: SECRET_TEXT }, [KEY_ENTRY, TASK]);
  await pasteImage(page);
  await chooseNoteAction(page, 'Lock note');
  await enterPasscode(page);
  await expectBodyHidden(page, SECRET_TEXT);
  await closeNote(page);
  await openExport(page);
  const download = await downloadExport(page);
  expect(Object.values(readZip(download)).join()).not.toMatch(/combination|iVBOR|IHDR/);

  const newEmail = `new-${email}`;
  await control.seedAccount({ email: newEmail });
  const newPage = await openDevice();
  await newPage.goto('/sign-in');
  await control.clearSignInLimits(newEmail);
  await getTextbox(newPage, 'Email address').fill(newEmail);
  await newPage.keyboard.press('Enter');
  await getTextbox(newPage, '6-digit code').fill(await control.waitForSignInCode(newEmail));
  await expectSyncStatus(newPage, 'Synced');
  await openImport(newPage);

  const { 'daysheaf-backup/tasks-1.json': _part, ...otherFiles } = unzipSync(download.buffer);
  await chooseImportFiles(newPage, [createFile('damaged.zip', zipSync(otherFiles))]);
  await expect(newPage.getByText(/can’t be restored.*is missing/)).toBeVisible();
  await chooseImportFiles(newPage, [download]);
  await expect(getButton(newPage, 'Restore')).toBeVisible();
  await expectAccessible(newPage);
  await confirmImport(newPage);
  await expectSyncStatus(newPage, 'Synced');

  await newPage.goto('/tasks');
  await expect(newPage.getByText('Pay the rent')).toHaveCount(1);
  await openTool(newPage, 'Notes');
  await expectNoteTitles(newPage, ['Draft']);
  await getNoteRow(newPage, 'Draft').click();
  await enterPasscode(newPage);
  await expect(getNoteBody(newPage)).toContainText(SECRET_TEXT);
  await expect(getImage(newPage)).toHaveJSProperty('naturalWidth', 1);
});
