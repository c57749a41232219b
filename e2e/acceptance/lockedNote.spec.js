import { expect, expectAccessible, getButton, setFakeStates } from '../pages/app.js';
import { enterPasscode } from '../pages/lock.js';
import {
  closeNote,
  createEncryptedNoteEntry,
  expectBodyHidden,
  getNoteBody,
  KEY_ENTRY,
} from '../pages/noteEditor.js';
import { getNoteRow, test } from '../pages/notes.js';

const TEXT = 'code 4711';

test('Locked note', async ({ page, openNotes }) => {
  await openNotes([KEY_ENTRY, createEncryptedNoteEntry('bank', { title: 'Bank', text: TEXT })]);
  // A device can release a key by its prompt only after the passcode has unwrapped it there once.
  await getNoteRow(page, 'Bank').click();
  await enterPasscode(page);
  await expect(getNoteBody(page)).toHaveText(TEXT);
  await closeNote(page);
  await page.goto('/notes');

  await setFakeStates(page, { biometrics: 'failure' });
  await getNoteRow(page, 'Bank').click();
  await expect(page.getByText('We couldn’t confirm that it’s you.')).toBeVisible();
  await expectBodyHidden(page, TEXT);
  await getButton(page, 'Cancel').click();
  await expectBodyHidden(page, TEXT);
  await expectAccessible(page);

  await setFakeStates(page, { biometrics: 'success' });
  await getButton(page, 'View note').click();
  await expect(getNoteBody(page)).toHaveText(TEXT);
});
