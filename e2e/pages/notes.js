import { MINUTE_MS } from '@daysheaf/config';
import {
  buildNote,
  buildNoteFolder,
  createSampleNotes,
} from '../../dev/sampleData/createSampleNotes.js';
import { DEVICE_START_MS, expect, getButton, getDialog, openTool, test as appTest } from './app.js';

export { buildNoteFolder };

/**
 * Builds the entry of an unlocked note for `seedAccount`. `fields` can have `document`, or `text`
 * with a paragraph for each line. By default it was edited a minute before the device's start.
 */
export const createNoteEntry = (id, fields) =>
  buildNote(id, { editedAt: DEVICE_START_MS - MINUTE_MS, ...fields });

export const test = appTest.extend({
  /** Opens the Notes screen of a new account with `records`. */
  openNotes: ({ page, seedAccount, signIn }, use) =>
    use(async (records = []) => {
      await seedAccount({ records });
      await signIn(page);
      await openTool(page, 'Notes');
    }),
});

/** Returns the button of a row. Its name is "Open <title>, <marks>, <time>, in <folder>, <text>". */
export const getNoteRow = (page, title) =>
  page.getByRole('main').getByRole('button', { name: `Open ${title}, ` });

export const getNoteSearchField = (page) => page.getByRole('searchbox', { name: 'Search notes' });

/** Asserts the titles of the mounted rows, in their order. */
export const expectNoteTitles = (page, titles) =>
  expect
    .poll(() =>
      page
        .getByRole('button', { name: /^Actions for / })
        .evaluateAll((buttons) =>
          buttons.map(({ ariaLabel }) => ariaLabel.replace('Actions for ', '')),
        ),
    )
    .toEqual(titles);

/** Chooses Select, Pin, Unpin, Move, Duplicate or Delete in the menu of a row. */
export async function chooseRowAction(page, title, action) {
  await getButton(page, `Actions for ${title}`).click();
  await getButton(getDialog(page, title).last(), action).click();
}

/** The folders Work, Recipes and Travel with six notes. */
export const SAMPLE_NOTES = createSampleNotes({ nowMs: DEVICE_START_MS });

/** The titles of `SAMPLE_NOTES` in the default order. The first is pinned. */
export const SAMPLE_NOTE_TITLES = [
  'Packing for Lisbon',
  'Workshop agenda',
  'Hallway shelf',
  'Red lentil soup',
  'Design review',
  'Places to eat',
];

/** Builds the entry of a locked note whose body no key opens, for tests that only list it. */
export const createLockedNoteEntry = (id, fields) =>
  createNoteEntry(id, { locked: true, keyId: 'missing-key', body: '1AAAA', ...fields });

export async function openFolderSheet(page) {
  await getButton(page, 'Folders').click();
  return getDialog(page, 'Folders');
}

/** Opens a folder's editor from the Folders sheet. */
export async function openFolderEditor(page, name) {
  await getButton(await openFolderSheet(page), `Edit ${name}`).click();
  return getDialog(page, 'Edit folder');
}
