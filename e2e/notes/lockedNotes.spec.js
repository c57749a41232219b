import { LOCK_TIMEOUT_MS } from '@daysheaf/config';
import { expect, expectAccessible, getButton, openTool, setFakeStates } from '../pages/app.js';
import { completePasscodeSetup, enterPasscode, getField } from '../pages/lock.js';
import {
  appendText,
  chooseNoteAction,
  closeNote,
  createEncryptedNoteEntry,
  expectBodyHidden,
  getNoteBody,
  getNotePane,
  KEY_ENTRY,
  openNote,
  readDownload,
  setVisibility,
} from '../pages/noteEditor.js';
import { createNoteEntry, getNoteRow, test } from '../pages/notes.js';

const TEXT = 'code 4711';
const CLEAR_NOTE = createNoteEntry('bank', { title: 'Bank', text: TEXT });
const LOCKED_NOTE = createEncryptedNoteEntry('bank', { title: 'Bank', text: TEXT });

async function openLockedNote(page) {
  await getNoteRow(page, 'Bank').click();
  await enterPasscode(page);
  await expect(getNoteBody(page)).toHaveText(TEXT);
}

test('the first lock sets a passcode, and includes what was just typed', async ({
  page,
  openNotes,
}) => {
  await openNotes([CLEAR_NOTE]);
  await openNote(page, 'Bank');
  await appendText(page, '!');
  await chooseNoteAction(page, 'Lock note');
  await completePasscodeSetup(page);
  await expectBodyHidden(page, TEXT);
  await expectAccessible(page);

  await getButton(page, 'Note actions').click();
  await expect(getButton(page, 'Remove lock')).toBeVisible();
  await expect(getButton(page, 'Save as Markdown')).toBeHidden();
  await page.keyboard.press('Escape');
  await getButton(page, 'View note').click();
  await expect(getNoteBody(page)).toHaveText(`${TEXT}!`);
});

test('an open locked note saves, exports, and asks again after Lock now or closing', async ({
  page,
  openNotes,
}) => {
  await openNotes([KEY_ENTRY, LOCKED_NOTE]);
  await openLockedNote(page);
  await appendText(page, '1');
  const { text } = await readDownload(page, () => chooseNoteAction(page, 'Save as Markdown'));
  expect(text).toBe(`# Bank\n\n${TEXT}1\n`);
  await appendText(page, '2');
  await getButton(page, 'Lock now').click();
  await expectBodyHidden(page, TEXT);

  await getButton(page, 'View note').click();
  await appendText(page, '3');
  await closeNote(page);
  await setFakeStates(page, { biometrics: 'failure' });
  await getNoteRow(page, 'Bank').click();
  await expect(getField(page, 'Passcode')).toBeVisible();
  await expectBodyHidden(page, TEXT);
  await enterPasscode(page);
  await expect(getNoteBody(page)).toHaveText(`${TEXT}123`);
});

test('a short absence keeps a locked note open, and a long one hides it', async ({
  page,
  openNotes,
}) => {
  await openNotes([KEY_ENTRY, LOCKED_NOTE]);
  await openLockedNote(page);
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await appendText(page, '1');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward(LOCK_TIMEOUT_MS);
  await setVisibility(page, 'visible');
  await expectBodyHidden(page, TEXT);
  await getButton(page, 'View note').click();
  await expect(getNoteBody(page)).toHaveText(`${TEXT}1`);
});

test('removing the lock asks first, and shows the text in the list again', async ({
  page,
  openNotes,
}) => {
  await openNotes([KEY_ENTRY, LOCKED_NOTE]);
  await getNoteRow(page, 'Bank').click();
  await getButton(page, 'Cancel').click();
  await chooseNoteAction(page, 'Remove lock');
  await enterPasscode(page);
  await expect(getNoteBody(page)).toHaveText(TEXT);
  await expect(getButton(page, 'Lock now')).toBeHidden();
  await closeNote(page);
  await expect(getNoteRow(page, 'Bank')).toContainText(TEXT);
});

test('a lock from another device hides the open note and keeps its offline edit', async ({
  page,
  openNotes,
  signIn,
  openDevice,
  setBackendReachable,
}) => {
  await openNotes([KEY_ENTRY, CLEAR_NOTE]);
  await openNote(page, 'Bank');
  await setBackendReachable(page, false);
  await appendText(page, '1');

  const otherPage = await signIn(await openDevice());
  await openTool(otherPage, 'Notes');
  await openNote(otherPage, 'Bank');
  await chooseNoteAction(otherPage, 'Lock note');
  await enterPasscode(otherPage);
  await getButton(otherPage, 'View note').click();
  await setBackendReachable(page, true);
  await expectBodyHidden(page, TEXT);
  await expect(getNoteBody(otherPage)).toHaveText(`${TEXT}1`);
  await expect(getButton(otherPage, 'Lock now')).toBeVisible();
});

test('a body that the key does not open gets a message and changes nothing', async ({
  page,
  openNotes,
}) => {
  const secret = new Uint8Array(32);
  await openNotes([KEY_ENTRY, createEncryptedNoteEntry('bank', { title: 'Bank', secret })]);
  const label = await getNoteRow(page, 'Bank').getAttribute('aria-label');
  await getNoteRow(page, 'Bank').click();
  await enterPasscode(page);
  const alerts = getNotePane(page).getByRole('alert');
  await expect(alerts).toHaveText([/damaged/]);
  await expectBodyHidden(page, TEXT);
  await chooseNoteAction(page, 'Remove lock');
  await expect(alerts).toHaveText([/damaged/, /damaged/]);
  await closeNote(page);
  await expect(getNoteRow(page, 'Bank')).toHaveAccessibleName(label);
});
