import { mkdir, truncate, writeFile } from 'node:fs/promises';
import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getHeading,
  getRegion,
  openTool,
} from '../pages/app.js';
import {
  chooseImportFiles,
  confirmImport,
  createFile,
  expectCounts,
  importFiles,
  test,
} from '../pages/import.js';
import { getNoteRow } from '../pages/notes.js';
import { readPageData } from '../support/readStoredData.js';
import { CALENDAR_FILE, ENEX_TEXT, FORMAT_CASES, VAULT_FILE } from './importFiles.js';

test('recognises and imports each format, and adds nothing the second time', async ({
  page,
  startAtImport,
}) => {
  await startAtImport();
  for (const { file, format, counts, sample } of FORMAT_CASES) {
    await chooseImportFiles(page, file);
    await expectCounts(page, 'To add', counts);
    await expect(page.getByRole('main').getByRole('status').getByText(format)).toBeVisible();
    await expect(page.getByText(sample, { exact: true }).first()).toBeVisible();
    await confirmImport(page);
    await expectCounts(page, 'Added', counts);
    await getButton(page, 'Done').click();
  }
  await chooseImportFiles(
    page,
    FORMAT_CASES.map(({ file }) => file),
  );
  await expect(getHeading(page, 'Nothing new to import')).toBeVisible();
  await expectCounts(page, 'Already here', '5 tasks, 3 notes and 2 events');
  await expect(getButton(page, 'Import')).toBeHidden();
  await expectSyncStatus(page, 'Synced');
});

test('the empty states lead to Import, which explains each export', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: [] });
  await signIn(page);
  for (const tool of ['Tasks', 'Notes']) {
    await openTool(page, tool);
    await getButton(page, 'Import…').click();
    await expect(page).toHaveURL('/import');
  }
  await page.getByRole('button', { name: /^Apple Notes/ }).click();
  await expect(page.getByText(/tap Share and then “Export as Markdown”/)).toBeVisible();
  await expectAccessible(page);
});

test('a zip gives folders and images, offline, and they sync to a second device', async ({
  page,
  startAtImport,
  setBackendReachable,
  openDevice,
  signIn,
}) => {
  await startAtImport();
  await setBackendReachable(page, false);
  await chooseImportFiles(page, VAULT_FILE);
  await expectCounts(page, 'To add', '2 notes, 2 folders and 2 images');
  await expectAccessible(page);
  await confirmImport(page);
  await expectCounts(page, 'Added', '2 notes, 2 folders and 1 image');
  await expect(getRegion(page, 'Skipped')).toContainText(/contract\.pdf.*PDF/);
  await expect(getRegion(page, 'Not carried over')).toContainText(/Lisbon: torn\.png.*damaged/);
  await expectAccessible(page);
  await setBackendReachable(page, true);
  await expectSyncStatus(page, 'Synced');

  const otherPage = await signIn(await openDevice());
  await openTool(otherPage, 'Notes');
  await expect(getNoteRow(otherPage, 'Lisbon')).toHaveAccessibleName(/in Travel/);
  await getNoteRow(otherPage, 'Lisbon').click();
  await expect(otherPage.getByRole('img', { name: 'Image' })).toHaveJSProperty('naturalWidth', 1);
});

test('takes a chosen folder and dropped files', async ({ page, startAtImport }, testInfo) => {
  await mkdir(testInfo.outputPath('Vault/Work'), { recursive: true });
  await writeFile(testInfo.outputPath('Vault/Work/Agenda.md'), 'Budget');
  await startAtImport();
  await chooseImportFiles(page, testInfo.outputPath('Vault'), getButton(page, 'Choose a folder'));
  await expectCounts(page, 'To add', '1 note and 1 folder');
  await getButton(page, 'Cancel').click();

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Title,Notes\nDropped,'], 'tasks.csv'));
    return transfer;
  });
  await getButton(page, 'Choose files').dispatchEvent('dragenter', { dataTransfer });
  await getHeading(page, 'Drop to see a preview').dispatchEvent('drop', { dataTransfer });
  await expectCounts(page, 'To add', '1 task and 1 list');
});

test('asks whether the day or the month comes first', async ({ page, startAtImport }) => {
  await startAtImport();
  await chooseImportFiles(
    page,
    createFile('tasks.csv', 'Title,Due,List\nRenew passport,03/04/2027,Home'),
  );
  await expect(getHeading(page, 'Which date is 03/04/2027?')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /March 4, 2027, Month first/ }).click();
  await expect(page.getByText('Mar 4, 2027')).toBeVisible();
  await page.getByRole('radio', { name: /April 3, 2027, Day first/ }).click();
  await expect(page.getByText('Apr 3, 2027')).toBeVisible();
  await confirmImport(page);
  await getButton(page, 'Show tasks').click();
  await expect(getButton(page, /^Open Renew passport, Apr 3, 2027/)).toBeVisible();
});

test('lists inferred dates, and opens the calendar at the imported events', async ({
  page,
  startAtImport,
}) => {
  await startAtImport();
  await chooseImportFiles(page, [FORMAT_CASES[0].file, CALENDAR_FILE]);
  await expect(getRegion(page, 'Worth checking')).toContainText('Water ferns');
  await confirmImport(page);
  await getButton(page, 'Show events').click();
  await expect(page).toHaveURL('/calendar?month=2027-06');
  await page.goBack();
  await expectScreen(page, 'Import');
  await expect(getButton(page, 'Undo import')).toBeVisible();
});

test('every one of many skipped items can be reached', async ({ page, startAtImport }) => {
  await startAtImport();
  const names = Array.from({ length: 60 }, (_, index) => `scan-${100 + index}.pdf`);
  await importFiles(page, [CALENDAR_FILE, ...names.map((name) => createFile(name, '%PDF-1.7'))]);
  const skipped = getRegion(page, 'Skipped');
  await skipped.getByRole('button', { name: /^60 items/ }).click();
  await getButton(skipped, 'Next').click();
  await getButton(skipped, 'Next').click();
  await expect(skipped).toContainText('51–60 of 60');
  await expect(skipped).toContainText('scan-159.pdf');
  await expectAccessible(page);
});

test('a truncated, unknown or oversized file names the cause and stores nothing', async ({
  page,
  startAtImport,
}, testInfo) => {
  const oversizedPath = testInfo.outputPath('large.csv');
  await writeFile(oversizedPath, 'Title\nA task\n');
  await truncate(oversizedPath, 100_000_001);
  await startAtImport();
  for (const [file, cause] of [
    [createFile('Recipes.enex', ENEX_TEXT.slice(0, -30)), /incomplete|cut off|ends/],
    [createFile('vault.zip', VAULT_FILE.buffer.subarray(0, 200)), /ZIP archive/],
    [createFile('data.json', '{"colour": "red"}'), /JSON file is not from/],
    [oversizedPath, /100 MB/],
  ]) {
    await chooseImportFiles(page, file);
    await expect(page.getByRole('main').getByRole('alert')).toHaveText(cause);
  }
  await expectAccessible(page);
  expect((await readPageData(page)).indexedDB).not.toMatch(/Soup|Lisbon|A task|importParts/);
});
