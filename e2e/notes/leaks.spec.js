import { expect, expectSyncStatus, getButton, openTool } from '../pages/app.js';
import { enterPasscode } from '../pages/lock.js';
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
} from '../pages/noteEditor.js';
import { createNoteEntry, getNoteRow, getNoteSearchField, test } from '../pages/notes.js';
import { readPageData, readServerLog, readUserDocuments } from '../support/readStoredData.js';

const MARKER = 'zq4711marker';
const RECORDS = [KEY_ENTRY, createNoteEntry('bank', { title: 'Bank', text: 'code' })];

/** Collects the console output of each watched context, and lists where `MARKER` is. */
function createMarkerFinder(email) {
  const consoleTexts = [];
  const readArgument = (handle) => handle.jsonValue().catch(() => null);
  const readMessage = async (message) => [
    message.text(),
    await Promise.all(message.args().map(readArgument)),
  ];

  async function listPlaces(pagesByName) {
    const texts = {
      console: JSON.stringify(await Promise.all(consoleTexts)),
      firestore: JSON.stringify(await readUserDocuments(email)),
      serverLog: await readServerLog(),
    };
    for (const [name, page] of Object.entries(pagesByName)) {
      for (const [place, text] of Object.entries(await readPageData(page))) {
        texts[`${name} ${place}`] = text;
      }
    }
    return Object.keys(texts).filter((place) => texts[place].includes(MARKER));
  }

  return {
    watch(page) {
      page.context().on('console', (message) => consoleTexts.push(readMessage(message)));
      return page;
    },
    expectPlaces: (pagesByName, expectedPlaces) =>
      expect.poll(() => listPlaces(pagesByName), { timeout: 60_000 }).toEqual(expectedPlaces),
  };
}

const listClearPlaces = (...pageNames) => [
  'firestore',
  ...pageNames.flatMap((name) => [`${name} indexedDB`, `${name} state`]),
];

async function lockAndType(page) {
  await chooseNoteAction(page, 'Lock note');
  await enterPasscode(page);
  await getButton(page, 'View note').click();
  await appendText(page, ` after ${MARKER}`);
}

test('the search finds a marker in the places where the app never puts one', async ({
  page,
  email,
  openNotes,
}) => {
  const finder = createMarkerFinder(email);
  finder.watch(page);
  await openNotes();
  await page.evaluate(async (marker) => {
    localStorage.setItem('probe', marker);
    sessionStorage.setItem('probe', marker);
    await (await caches.open('probe')).put('/probe', new Response(marker));
    history.replaceState({ marker }, '');
    console.info({ nested: { marker } });
  }, MARKER);

  const places = ['localStorage', 'sessionStorage', 'cacheStorage', 'history'];
  await finder.expectPlaces({ page }, ['console', ...places.map((place) => `page ${place}`)]);
  expect(await readServerLog()).toContain('verifySignInCode');
});

test('a locked note’s text is in no tab, on no device and not on the server', async ({
  page,
  email,
  openNotes,
  signIn,
  openDevice,
}) => {
  test.slow();
  const finder = createMarkerFinder(email);
  finder.watch(page);
  await openNotes(RECORDS);
  const device = await signIn(finder.watch(await openDevice()));
  await openTool(device, 'Notes');
  await openNote(device, 'Bank');
  const tab = await page.context().newPage();
  await tab.goto('/notes');
  const pages = { page, tab, device };

  await page.bringToFront();
  await openNote(page, 'Bank');
  await appendText(page, ` ${MARKER}`);
  await closeNote(page);
  await getNoteSearchField(page).fill(MARKER);
  await expect(page.getByText('1 found.')).toBeAttached();
  await expect(getNoteBody(device)).toHaveText(`code ${MARKER}`);
  await finder.expectPlaces(pages, listClearPlaces('page', 'tab', 'device'));

  await openNote(page, 'Bank');
  await lockAndType(page);
  await expectBodyHidden(device, MARKER);
  await getButton(device, 'View note').click();
  await enterPasscode(device);
  await expect(getNoteBody(device)).toHaveText(`code ${MARKER} after ${MARKER}`);
  await finder.expectPlaces(pages, []);

  await closeNote(page);
  await expect(getNoteRow(page, 'Bank')).toBeHidden();
  await expect(getNoteRow(tab, 'Bank')).not.toContainText(MARKER);
  await finder.expectPlaces(pages, []);
});

test('locking offline clears the device at once, and the server at the next sync', async ({
  page,
  email,
  openNotes,
  setBackendReachable,
}) => {
  const finder = createMarkerFinder(email);
  finder.watch(page);
  await openNotes(RECORDS);
  await openNote(page, 'Bank');
  await appendText(page, ` ${MARKER}`);
  await finder.expectPlaces({ page }, listClearPlaces('page'));

  await setBackendReachable(page, false);
  await appendText(page, ` offline ${MARKER}`);
  await chooseNoteAction(page, 'Pin');
  await lockAndType(page);
  await closeNote(page);
  await finder.expectPlaces({ page }, ['firestore']);

  await page.reload();
  await setBackendReachable(page, true);
  await finder.expectPlaces({ page }, []);
  await getNoteRow(page, 'Bank').click();
  await expect(getNoteBody(page)).toHaveText(`code ${MARKER} offline ${MARKER} after ${MARKER}`);
});

test('a wrong passcode and damaged ciphertext get a message and change nothing', async ({
  page,
  email,
  openNotes,
}) => {
  const note = createEncryptedNoteEntry('bank', { title: 'Bank', text: MARKER });
  const { body } = note.fields;
  note.fields.body = body.slice(0, 30) + (body[30] === 'A' ? 'B' : 'A') + body.slice(31);
  await openNotes([KEY_ENTRY, note]);
  const documents = await readUserDocuments(email);
  expect(documents['notes/bank'].body).toBe(note.fields.body);

  await getNoteRow(page, 'Bank').click();
  await enterPasscode(page, 'not the passcode');
  await expect(page.getByText('That passcode isn’t right. Try again.')).toBeVisible();
  await enterPasscode(page);
  await expect(getNotePane(page).getByRole('alert')).toHaveText(
    /damaged.*Nothing has been changed/,
  );
  await expectBodyHidden(page, MARKER);

  await closeNote(page);
  await expectSyncStatus(page, 'Synced');
  expect(await readUserDocuments(email)).toEqual(documents);
});
