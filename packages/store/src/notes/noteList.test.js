import { DAY_MS, LIMITS } from '@daysheaf/config';
import { getNoteTitle } from '@daysheaf/core';
import { getImageSource } from '@daysheaf/core/notes';
import { createRecord, deleteRecords, selectRecord } from '../../index.js';
import {
  createDocument,
  KEY,
  readNotes,
  signInNoteDevices,
  writeText,
} from '../testSupport/noteDevices.js';
import { advanceTime, START_MS, useFakeTime } from '../testSupport/testDevices.js';
import {
  createNote,
  duplicateNotes,
  listNoteSections,
  lockNote,
  organiseNotes,
  readNote,
  reorderNoteFolders,
  selectListedNotes,
  selectNoteCounts,
  selectNoteFolders,
  setNoteSortOrder,
} from './index.js';

useFakeTime();

const listTitles = (device, folderId = null) =>
  device.select(selectListedNotes, folderId).map(getNoteTitle);

// Each note is created a minute after the one before it.
async function createNotes(valuesById) {
  const devices = await signInNoteDevices();
  for (const [id, values] of Object.entries(valuesById)) {
    await advanceTime(60_000);
    await devices.phone.run(createNote({ id, title: id, ...values }));
  }
  return devices;
}

describe('selectListedNotes', () => {
  test('sorts by edit, creation or title after the pinned notes, also after a restart', async () => {
    const { phone } = await createNotes({
      zoo: { pinned: true },
      ten: { title: 'Week 10' },
      two: { title: 'week 2' },
      untitled: { title: '', document: createDocument('Éclairs') },
      last: { title: 'Yoga' },
    });
    await writeText(phone, 'ten', 'Edited last');
    expect(listTitles(phone)).toEqual(['zoo', 'Week 10', 'Yoga', 'Éclairs', 'week 2']);
    await phone.run(setNoteSortOrder('createdAt'));
    expect(listTitles(phone)).toEqual(['zoo', 'Yoga', 'Éclairs', 'week 2', 'Week 10']);
    await phone.run(setNoteSortOrder('title'));
    expect(listTitles(await phone.restart())).toEqual([
      'zoo',
      'Éclairs',
      'week 2',
      'Week 10',
      'Yoga',
    ]);
  });

  test('lists and counts a folder, and keeps notes of an unknown one among all notes', async () => {
    const { phone } = await createNotes({
      a: { folderId: 'work' },
      b: { folderId: 'work' },
      c: { folderId: 'missing' },
      d: {},
    });
    await phone.run(deleteRecords([{ collection: 'notes', id: 'b' }]));
    expect(listTitles(phone, 'work')).toEqual(['a']);
    expect(listTitles(phone)).toEqual(['d', 'c', 'a']);
    const counts = phone.select(selectNoteCounts);
    expect([counts.get(null), counts.get('work')]).toEqual([3, 1]);
  });

  test('keeps its identity when another collection changes', async () => {
    const { phone } = await createNotes({ a: { folderId: 'work' } });
    const notes = phone.select(selectListedNotes, 'work');
    await phone.addTask({ title: 'Unrelated' });
    expect(phone.select(selectListedNotes, 'work')).toBe(notes);
  });
});

describe('listNoteSections', () => {
  // `START_MS` is midnight in Honolulu.
  const options = { today: '2027-02-01', timeZone: 'Pacific/Honolulu' };
  const ageMsValues = [
    -DAY_MS,
    0,
    1,
    DAY_MS + 1,
    7 * DAY_MS,
    30 * DAY_MS,
    31 * DAY_MS,
    32 * DAY_MS,
  ];
  const notes = [
    { pinned: true, editedAt: 0, createdAt: 0 },
    ...ageMsValues.map((ageMs) => ({ editedAt: START_MS - ageMs, createdAt: START_MS })),
  ];
  const countSections = (sortOrder) =>
    listNoteSections(notes, { ...options, sortOrder }).map(
      (section) => `${section.id} ${section.notes.length}`,
    );

  test('splits at local midnights, and counts a future time as today', () => {
    expect(countSections('editedAt')).toEqual([
      'pinned 1',
      'today 2',
      'yesterday 1',
      'last7Days 2',
      'last30Days 1',
      '2027-01 1',
      '2026-12 1',
    ]);
  });

  test('follows the sort order', () => {
    expect(countSections('createdAt')).toEqual(['pinned 1', 'today 8']);
    expect(countSections('title')).toEqual(['pinned 1', 'unpinned 8']);
  });
});

test('organiseNotes keeps editedAt, and its undo keeps a text that was edited since', async () => {
  const { phone, laptop } = await createNotes({ a: { folderId: 'work' }, b: {} });
  const { editedAt } = phone.select(selectRecord, 'notes', 'a');
  const undoThunk = await phone.run(organiseNotes(['a', 'b'], { folderId: 'home' }));
  expect(listTitles(laptop, 'home')).toEqual(['b', 'a']);
  expect(laptop.select(selectRecord, 'notes', 'a').editedAt).toBe(editedAt);

  await writeText(laptop, 'a', 'Newer');
  await phone.run(undoThunk);
  expect(listTitles(laptop, 'work')).toEqual(['a']);
  expect(listTitles(laptop, 'home')).toEqual([]);
  expect((await readNotes(laptop)).map(({ text }) => text)).toEqual(['Newer', '']);
});

describe('duplicateNotes', () => {
  test('copies the folder, images and lock without a key, and can be undone', async () => {
    const image = { type: 'image', attrs: { src: getImageSource('card') } };
    const document = { type: 'doc', content: [...createDocument('4711').content, image] };
    const { phone, laptop } = await createNotes({
      bank: { document, folderId: 'work', pinned: true },
    });
    await phone.run(lockNote('bank', KEY));
    const undoThunk = await phone.run(duplicateNotes(['bank', 'unknown']));

    const [, copy] = laptop.select(selectListedNotes, 'work');
    expect(copy).toMatchObject({
      title: 'bank (copy)',
      pinned: false,
      locked: true,
      preview: '',
      imageIds: ['card'],
    });
    expect((await laptop.dispatch(readNote(copy.id, KEY))).document).toEqual(document);
    await phone.run(undoThunk);
    expect(listTitles(laptop)).toEqual(['bank']);
  });

  test('keeps the title within its limit, and an untitled note untitled', async () => {
    const { phone } = await createNotes({
      long: { title: '🌻'.repeat(LIMITS.noteTitleLength) },
      untitled: { title: '' },
    });
    await advanceTime(60_000);
    await phone.run(duplicateNotes(['long', 'untitled']));
    const copies = phone.select(selectListedNotes, null).slice(0, 2);
    expect(copies.map(({ title }) => title).sort()).toEqual(['', `${'🌻'.repeat(193)} (copy)`]);
  });
});

test('reorderNoteFolders syncs, and a new folder comes last', async () => {
  const { phone, laptop } = await signInNoteDevices();
  async function createFolder(id) {
    await advanceTime(1_000);
    await phone.run(createRecord({ collection: 'noteFolders', id, fields: { name: id } }));
  }
  const listNames = () => laptop.select(selectNoteFolders).map(({ name }) => name);
  for (const id of ['c', 'b', 'd']) await createFolder(id);
  expect(listNames()).toEqual(['c', 'b', 'd']);
  await phone.run(reorderNoteFolders(['d', 'c', 'b']));
  await createFolder('a');
  expect(listNames()).toEqual(['d', 'c', 'b', 'a']);
});
