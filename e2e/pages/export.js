import { chooseMenuItem, expect, expectScreen, getButton } from './app.js';

export async function openExport(page) {
  await chooseMenuItem(page, 'Settings');
  await page.getByRole('button', { name: /^Export Save a backup/ }).click();
  await expectScreen(page, 'Export');
}

/** Runs the export from the open screen, and resolves to `{name, mimeType, buffer}` of its zip. */
export async function downloadExport(page, { timeout } = {}) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout }),
    getButton(page, /^Export (everything|again)$/).click(),
  ]);
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
  await expect(getButton(page, 'Export again')).toBeEnabled();
  return { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };
}
