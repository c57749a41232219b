import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleNotes } from '../../../dev/sampleData/index.js';
import {
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function renderNotes() {
  const { backend, clock } = await renderSubscriberApp();
  const account = backend.getAccount(EMAIL);
  account.writeRecords(createSampleNotes({ nowMs: clock.now() }));
  await pressControl('button', 'Notes, 6 notes');
  return {
    findNote: (title) => account.listRecords('notes').find((note) => note.title === title),
    findFolder: (name) => account.listRecords('noteFolders').find((item) => item.name === name),
  };
}

test('a note is pinned from its row, then selected by a long press and moved', async () => {
  const { findNote, findFolder } = await renderNotes();
  await pressControl('button', 'Actions for Workshop agenda');
  await pressControl('button', 'Pin');
  fireEvent(screen.getByRole('button', { name: /^Open Workshop agenda, pinned/ }), 'longPress');
  await pressControl('button', 'Move');
  await pressControl('button', 'New folder');
  await enterText('Name', 'Archive');
  await pressControl('button', 'Save');
  expect(findNote('Workshop agenda')).toMatchObject({
    pinned: true,
    folderId: findFolder('Archive').id,
  });
});

test('a folder is reordered, then deleted with its notes', async () => {
  const { findNote, findFolder } = await renderNotes();
  await pressControl('button', 'Folders');
  await pressControl('button', 'Reorder Travel');
  await pressControl('button', 'Move to the top');
  expect(findFolder('Travel').position).toBeLessThan(findFolder('Work').position);

  await pressControl('button', 'Edit Travel');
  await pressControl('button', 'Delete folder');
  await pressControl('button', 'Delete');
  expect([findFolder('Travel').deleted, findNote('Places to eat').deleted]).toEqual([true, true]);
  expect(findNote('Red lentil soup').deleted).toBe(false);
});

test('a search lists only the notes whose text matches', async () => {
  await renderNotes();
  await enterText('Search notes', 'lemon');
  expect(await screen.findByText('1 found.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Open Red lentil soup/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Open Workshop agenda/ })).toBeNull();
});
