import { SAMPLE_PASSCODE } from '../../dev/sampleData/createNoteKeyEntry.js';
import { expect, expectScreen, getButton, getDialog, getHeading } from './app.js';
import { createEncryptedNoteEntry, getNoteBody } from './noteEditor.js';

/** It also opens a key that was seeded with `createNoteKeyEntry`. */
export const PASSCODE = SAMPLE_PASSCODE;

export const getField = (page, label) => page.getByLabel(label, { exact: true });

/** Submits the open passcode step. */
export async function enterPasscode(page, passcode = PASSCODE) {
  await getField(page, 'Passcode').fill(passcode);
  await getField(page, 'Passcode').press('Enter');
}

/** Submits the open step that asks for a new passcode twice. */
export async function enterNewPasscode(page, passcode) {
  await getField(page, 'New passcode').fill(passcode);
  await getField(page, 'Repeat passcode').fill(passcode);
  await getField(page, 'Repeat passcode').press('Enter');
}

/** Confirms the open recovery code step, and resolves to its code. */
export async function saveRecoveryCode(page) {
  const code = await page.getByText(/^(\w{4}-){5}\w{4}$/).textContent();
  await getButton(page, 'I’ve saved it').click();
  await expect(getHeading(page, 'Save your recovery code')).toBeHidden();
  return code;
}

/** Completes the open set-up dialog, and resolves to the recovery code. */
export async function completePasscodeSetup(page, passcode = PASSCODE) {
  await expect(getDialog(page, 'Set a passcode')).toBeVisible();
  await enterNewPasscode(page, passcode);
  return saveRecoveryCode(page);
}

export const BANK_NOTE = createEncryptedNoteEntry('bank', { title: 'Bank', text: 'code 4711' });
export const BANK_NOTE_PATH = '/notes/note/bank';

export const expectLockScreen = (page) => expectScreen(page, 'Daysheaf is locked');
export const expectNoteText = (page, text) => expect(getNoteBody(page)).toHaveText(text);
