import { expect, getButton } from './app.js';
import { openSettings, openSettingsPage } from './settings.js';

export async function openExport(page) {
  await openSettings(page);
  await openSettingsPage(page, 'Export');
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
