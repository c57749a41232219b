import { DAY_MS } from '@daysheaf/config';
import { DEVICE_START_MS, expectAccessible, expectScreen, getRadio } from '../pages/app.js';
import {
  buildNoteFolder,
  chooseRowAction,
  createNoteEntry,
  expectNoteTitles,
  test,
} from '../pages/notes.js';

test('Note pinning', async ({ page, openNotes }) => {
  await openNotes([
    buildNoteFolder('work', 'Work'),
    ...['Newest', 'Middle', 'Oldest'].map((title, index) =>
      createNoteEntry(title, {
        title,
        folderId: 'work',
        editedAt: DEVICE_START_MS - (index + 1) * DAY_MS,
      }),
    ),
  ]);
  await getRadio(page, 'Work').click();
  await expectScreen(page, 'Work');
  await expectNoteTitles(page, ['Newest', 'Middle', 'Oldest']);

  await chooseRowAction(page, 'Oldest', 'Pin');
  await expectNoteTitles(page, ['Oldest', 'Newest', 'Middle']);
  await expectAccessible(page);
});
