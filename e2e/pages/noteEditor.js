import { encrypt } from '@daysheaf/core/encryption';
import { randomBytes } from 'node:crypto';
import { createNoteKeyEntry } from '../../dev/sampleData/createNoteKeyEntry.js';
import { expect, getButton, getDialog, getTextbox } from './app.js';
import { createNoteEntry, getNoteRow } from './notes.js';

export const KEY = { id: 'key-1', secret: new Uint8Array(32).fill(7) };

/** The key of `createEncryptedNoteEntry`, which `PASSCODE` opens. */
export const KEY_ENTRY = createNoteKeyEntry(KEY);

/** Like `createNoteEntry`, for a locked note. Another `secret` makes it undecryptable. */
export function createEncryptedNoteEntry(id, { secret = KEY.secret, ...values }) {
  const { fields, ...entry } = createNoteEntry(id, values);
  const random = { getBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)) };
  const body = encrypt(fields.body, { secret, purpose: 'noteBody', random });
  return { ...entry, fields: { ...fields, locked: true, keyId: KEY.id, preview: '', body } };
}

export const getNotePane = (page) => getDialog(page, 'Note');
export const getNoteBody = (page) => getTextbox(page, 'Note');

/** Opens an unlocked note from the list, and resolves to its body. */
export async function openNote(page, title) {
  await getNoteRow(page, title).click();
  await expect(getTextbox(page, 'Title')).toHaveValue(title);
  await expect(getNoteBody(page)).toBeVisible();
  return getNoteBody(page);
}

export async function closeNote(page) {
  await getButton(getNotePane(page), 'Close').click();
  await expect(getNotePane(page)).toBeHidden();
}

/** Types at the end of the open note. */
export async function appendText(page, text) {
  await getNoteBody(page).press('Control+End');
  await page.keyboard.type(text);
}

export async function chooseNoteAction(page, name) {
  await getButton(page, 'Note actions').click();
  await getButton(getDialog(page, 'Note actions'), name).click();
}

/** Resolves to `{name, text}` of the file that `startDownload` saves. */
export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
}

/** Makes the page report that it is `hidden` or `visible`. */
export const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

/** Asserts that the pane shows a locked note, and that no element of the page holds `text`. */
export async function expectBodyHidden(page, text) {
  await expect(page.getByText('This note is locked.')).toBeAttached();
  await expect(page.locator('[contenteditable]')).toHaveCount(0);
  expect(await page.content()).not.toContain(text);
}
