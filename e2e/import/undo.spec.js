import { expect, expectAccessible, getButton, openTab } from '../pages/app.js';
import {
  chooseImportFiles,
  confirmImport,
  expectCounts,
  importFiles,
  test,
  undoImport,
} from '../pages/import.js';
import { expectRemainingCount, expectTaskTitles } from '../pages/tasks.js';
import { createTaskFile, VAULT_FILE } from './importFiles.js';

const OWN_TASK = { collection: 'tasks', id: 'own', fields: { title: 'My own task' } };

// An import waits for the decoder of this image, so a test can act while it is half written.
async function startSuspendedImport(page) {
  await page.evaluate(() => {
    const { createImageBitmap } = window;
    const resumption = new Promise((resolve) => (window.resumeImport = resolve));
    window.createImageBitmap = (blob) => resumption.then(() => createImageBitmap(blob));
  });
  await chooseImportFiles(page, [createTaskFile(250), VAULT_FILE]);
  await getButton(page, 'Import').click();
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toContainText(/[1-9]\d*%/);
}

test('Undo stays available after a reload and leaves earlier tasks alone', async ({
  page,
  startAtImport,
}) => {
  await startAtImport([OWN_TASK]);
  await importFiles(page, createTaskFile(3));
  await getButton(page, 'Show tasks').click();
  await expectRemainingCount(page, 4);
  await page.goto('/import');
  await page.getByRole('button', { name: /3 tasks and 1 list$/ }).click();
  await undoImport(page);
  await expectAccessible(page);
  await openTab(page, 'Tasks');
  await expectTaskTitles(page, ['My own task']);
});

test('Cancel takes back what was written', async ({ page, startAtImport }) => {
  await startAtImport([OWN_TASK]);
  await startSuspendedImport(page);
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();
  await page.evaluate(() => window.resumeImport());
  await expect(page.getByText(/^Import cancelled/)).toBeVisible();
  await openTab(page, 'Tasks');
  await expectTaskTitles(page, ['My own task']);
});

test('an import goes on behind another screen and reports its end', async ({
  page,
  startAtImport,
}) => {
  await startAtImport();
  await startSuspendedImport(page);
  await openTab(page, 'Tasks');
  await page.evaluate(() => window.resumeImport());
  await expectRemainingCount(page, 250);
  await getButton(page, 'View').click();
  await expect(getButton(page, 'Undo import')).toBeVisible();
});

test('an interrupted import says so, and importing again finishes it', async ({
  page,
  startAtImport,
}) => {
  await startAtImport();
  await startSuspendedImport(page);
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByRole('main').getByRole('alert')).toContainText('was interrupted');
  await expectAccessible(page);
  await chooseImportFiles(page, [createTaskFile(250), VAULT_FILE]);
  await expect(page.getByText('Already here')).toBeVisible();
  await confirmImport(page);
  await expectCounts(page, 'Added', '250 tasks, 2 notes, 1 list, 2 folders and 1 image');
  await undoImport(page);
  await openTab(page, 'Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();
});
