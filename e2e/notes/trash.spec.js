import { DAY_MS } from '@daysheaf/config';
import {
  chooseMenuItem,
  DEVICE_START_MS,
  expect,
  expectAccessible,
  expectLabels,
  getButton,
  getRadio,
  getTextbox,
  openTool,
} from '../pages/app.js';
import {
  createLockedNoteEntry,
  createNoteEntry,
  expectNoteTitles,
  getNoteRow,
  openFolderEditor,
  SAMPLE_NOTES,
  test,
} from '../pages/notes.js';

const getEntries = (page) => page.getByRole('main').getByRole('group');

test('a folder is one entry, and returns with the notes that were deleted with it', async ({
  page,
  openNotes,
}) => {
  const earlierEntry = createNoteEntry('old', {
    title: 'Old plan',
    folderId: 'sample-folder-work',
  });
  await openNotes([...SAMPLE_NOTES, { ...earlierEntry, deletedAt: DEVICE_START_MS - DAY_MS }]);
  await getButton(await openFolderEditor(page, 'Work'), 'Delete folder').click();
  await getButton(page, 'Delete').click();

  await chooseMenuItem(page, 'Trash');
  await expectLabels(getEntries(page), ['Work', 'Old plan']);
  await expect(getEntries(page).first()).toContainText('Folder with 2 notes');
  await expectAccessible(page);
  await getButton(page, 'Restore Work').click();
  await expectLabels(getEntries(page), ['Old plan']);

  await openTool(page, 'Notes');
  await getRadio(page, 'Work').click();
  await expectNoteTitles(page, ['Workshop agenda', 'Design review']);
  await getNoteRow(page, 'Workshop agenda').click();
  await expect(getTextbox(page, 'Note')).toContainText('Ideas in pairs');
});

test('untitled and locked notes have a name, and return as they were', async ({
  page,
  openNotes,
}) => {
  const entries = [
    createNoteEntry('untitled', { title: ' ', text: 'Call the vet\nAsk about Friday' }),
    createLockedNoteEntry('locked', { pinned: true }),
    createLockedNoteEntry('bank', { title: 'Bank' }),
  ];
  await openNotes(
    entries.map((entry, index) => ({ ...entry, deletedAt: DEVICE_START_MS - index * DAY_MS })),
  );
  await chooseMenuItem(page, 'Trash');
  await expectLabels(getEntries(page), ['Call the vet', 'Locked note', 'Bank']);
  await getButton(page, 'Restore Locked note').click();
  await expectLabels(getEntries(page), ['Call the vet', 'Bank']);

  await openTool(page, 'Notes');
  await expect(getNoteRow(page, 'Locked note')).toHaveAccessibleName(/, pinned, locked, /);
});
