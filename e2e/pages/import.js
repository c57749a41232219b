import { test as appTest, expect, getButton, getHeading } from './app.js';
import { openSettings, openSettingsPage } from './settings.js';

/** Returns a file for `chooseImportFiles` from a text or bytes. */
export const createFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Opens Import through Settings. */
export async function openImport(page) {
  await openSettings(page);
  await openSettingsPage(page, 'Import');
}

/** Presses `button` and picks `files`: paths, or results of `createFile`. */
export async function chooseImportFiles(page, files, button = getButton(page, 'Choose files')) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Presses Import or Restore in the preview, and waits for the summary. */
export async function confirmImport(page, { timeout } = {}) {
  await page.getByRole('button', { name: /^(Import|Restore)$/ }).click({ timeout });
  const heading = getHeading(page, /^(Import|Restore) complete$/);
  await expect(heading).toBeVisible({ timeout });
}

/** Imports `files` from the first step of Import. */
export async function importFiles(page, files, options) {
  await chooseImportFiles(page, files);
  await confirmImport(page, options);
}

/** Presses Undo in a summary or for an interrupted import, and waits until it has finished. */
export async function undoImport(page, { timeout } = {}) {
  await page.getByRole('button', { name: /^Undo (import|restore)$/ }).click();
  await expect(page.getByText(/^Import undone/)).toBeVisible({ timeout });
}

/** Asserts a row of the preview or summary, such as "To add" with "2 tasks and 1 list". */
export const expectCounts = (page, label, counts) =>
  expect(page.getByText(label, { exact: true }).locator('..')).toHaveText(label + counts);

export const test = appTest.extend({
  /** Opens the Import screen of a new account with `records`. */
  startAtImport: ({ page, seedAccount, signIn }, use) =>
    use(async (records = []) => {
      await seedAccount({ records });
      await signIn(page);
      await openImport(page);
    }),
});
