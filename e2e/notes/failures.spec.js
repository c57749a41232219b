import {
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getDialog,
  openTool,
} from '../pages/app.js';
import { appendText, closeNote, openNote } from '../pages/noteEditor.js';
import { createNoteEntry, getNoteRow, test } from '../pages/notes.js';
import { readUserDocuments } from '../support/readStoredData.js';

const INVALID_BODY = '{"type":"doc","content":[';

async function appendToNote(page, title, text) {
  await openNote(page, title);
  await appendText(page, text);
  await closeNote(page);
}

async function openSyncDialog(page) {
  await getButton(page, 'Sync status: Needs attention').click();
  return getDialog(page, 'Sync');
}

test('S1: texts that two offline devices add to one note both survive', async ({
  page,
  openNotes,
  signIn,
  openDevice,
  setBackendReachable,
}) => {
  await openNotes([createNoteEntry('note', { title: 'N', text: 'Text' })]);
  const laptop = await signIn(await openDevice());
  await openTool(laptop, 'Notes');
  for (const device of [page, laptop]) await setBackendReachable(device, false);
  await appendToNote(page, 'N', ' A');
  await appendToNote(laptop, 'N', ' B');
  for (const device of [laptop, page]) await setBackendReachable(device, true);

  for (const device of [page, laptop]) {
    const rows = getNoteRow(device, 'N').or(getNoteRow(device, 'N (conflict copy)'));
    for (const text of ['Text A', 'Text B']) {
      await expect(rows.filter({ hasText: text })).toHaveCount(1);
    }
  }
});

test('S5: one invalid note among ten is reported and left intact', async ({
  page,
  email,
  seedAccount,
  submitSignInForm,
}) => {
  const records = Array.from({ length: 10 }, (_, index) =>
    createNoteEntry(`note-${index}`, { title: `Note ${index}`, text: 'Text' }),
  );
  records[3].fields.body = INVALID_BODY;
  await seedAccount({ records });
  const invalidNote = (await readUserDocuments(email))['notes/note-3'];
  await page.goto('/sign-in');
  await submitSignInForm(page);
  await openTool(page, 'Notes');
  await expect(page.getByRole('button', { name: /^Open Note \d, / })).toHaveCount(9);

  const dialog = await openSyncDialog(page);
  await expect(dialog.getByRole('alert')).toHaveText(/^One note can’t be shown/);
  await expect(dialog).toContainText('Note 3');
  await expect(dialog).not.toContainText('{');
  await getButton(dialog, 'Close').click();

  await appendToNote(page, 'Note 0', ' edited');
  await expect
    .poll(() => readUserDocuments(email))
    .toMatchObject({ 'notes/note-0': { preview: 'Text edited' }, 'notes/note-3': invalidNote });
});

test('an edit of a note that has become invalid can be saved as a new note', async ({
  page,
  email,
  openNotes,
  seedAccount,
  setBackendReachable,
}) => {
  const note = createNoteEntry('note', { title: 'Shelf', text: 'Oak' });
  await openNotes([note]);
  await setBackendReachable(page, false);
  await appendToNote(page, 'Shelf', ', 120 cm');
  await seedAccount({ records: [{ ...note, fields: { ...note.fields, body: INVALID_BODY } }] });
  await setBackendReachable(page, true);

  const dialog = await openSyncDialog(page);
  await expect(dialog).toContainText('Your change to this note wasn’t accepted.');
  await expect(dialog).toContainText('Oak, 120 cm');
  await expect(dialog).not.toContainText('{');
  await expectAccessible(page);
  await getButton(dialog, 'Discard').click();
  await expect(dialog).toContainText('Discard this change?');
  await getButton(dialog, 'Save as a new note').click();
  await expect(dialog.getByRole('alert')).toHaveCount(1);
  await getButton(dialog, 'Dismiss').click();
  await getButton(dialog, 'Close').click();

  await expectSyncStatus(page, 'Synced');
  await expect(await openNote(page, 'Shelf')).toHaveText('Oak, 120 cm');
  expect((await readUserDocuments(email))['notes/note'].body).toBe(INVALID_BODY);
});
