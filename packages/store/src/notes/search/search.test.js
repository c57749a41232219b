import { listWords } from '@daysheaf/core';
import { createNoteContent } from '@daysheaf/core/notes';
import {
  deleteRecords,
  restoreRecords,
  selectRecord,
  selectRecords,
  signOut,
  syncNow,
  updateRecord,
} from '../../../index.js';
import {
  createDocument,
  KEY,
  signInNoteDevices,
  writeText,
} from '../../testSupport/noteDevices.js';
import { advanceTime, useFakeTime } from '../../testSupport/testDevices.js';
import {
  getNoteExcerpt,
  getNoteTextIndex,
  lockNote,
  removeNoteLock,
  searchNotes,
} from '../index.js';

useFakeTime();

// Longer than a preview, so that only the body has what follows it.
const FILLER = 'x'.repeat(200);
const BANK = { bank: { title: 'Bank', text: `${FILLER} code 4711` } };
const BANK_REFERENCE = { collection: 'notes', id: 'bank' };
const COMPLETE = { isIndexing: false, unreadableCount: 0 };

const createNoteEntry = ([id, { title = id, text, document = createDocument(text) }], index) => ({
  collection: 'notes',
  id,
  fields: { title, editedAt: 1_000_000 - index, bodyVersion: id, ...createNoteContent(document) },
});
const createNumberedNotes = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`n${index}`, { text: `${FILLER} item${index}.` }]),
  );

/** Restarts a device with `notesById`, newest first. `reads.gate` delays the answer of a body read. */
async function prepareSearch(notesById) {
  const { account, phone, laptop } = await signInNoteDevices();
  account.writeRecords(Object.entries(notesById).map(createNoteEntry));
  await advanceTime();
  const reads = { slices: [], gate: null };
  const { storage } = phone.services;
  const { openScope } = storage;
  storage.openScope = (name) => {
    const scope = openScope(name);
    async function getMany(keys) {
      const values = await scope.getMany(keys);
      if (!keys[0]?.startsWith('wholeRecords/')) return values;
      reads.slices.push(keys.map((key) => key.split('/').at(-1)));
      await reads.gate;
      return values;
    }
    return { ...scope, getMany };
  };
  const device = await phone.restart();
  const { dispatch, subscribe, select } = device;
  const index = getNoteTextIndex({ dispatch, subscribe, getState: () => select((state) => state) });
  const listNotes = () =>
    select(selectRecords, 'notes').toSorted((first, second) => second.editedAt - first.editedAt);
  return {
    device,
    laptop,
    index,
    reads,
    scope: openScope(`user-${select(({ session }) => session.user.uid)}`),
    getNote: (id) => select(selectRecord, 'notes', id),
    search: (query) => searchNotes(index, listNotes(), listWords(query)).map(({ id }) => id),
    async follow(listener = () => {}) {
      const unsubscribe = index.subscribe(listener);
      await advanceTime(100);
      return unsubscribe;
    },
  };
}

describe('searchNotes', () => {
  test('N2: ignores case, accents and normalisation, and finds CJK without spaces', async () => {
    const { search, follow } = await prepareSearch({
      a: { text: `${FILLER} ${'Café in Zürich'.normalize('NFC')}` },
      b: { text: `${FILLER} ${'Café in Zürich'.normalize('NFD')}` },
      c: { text: `${FILLER} 明天开会讨论` },
    });
    await follow();
    for (const query of ['cafe', 'ZÜRICH', 'ZÜRICH'.normalize('NFD')]) {
      expect(search(query)).toEqual(['a', 'b']);
    }
    expect(search('开会')).toEqual(['c']);
  });

  test('needs every word, in the title or the text, and lists title matches first', async () => {
    const { search, follow } = await prepareSearch({
      text: { title: 'Ideas', text: 'A trip to Rome' },
      both: { title: 'Rome', text: 'Book the trip' },
      one: { title: 'Rome', text: 'History' },
      title: { title: 'Rome trip', text: 'Tickets' },
    });
    await follow();
    expect(search(' trip  rome ')).toEqual(['title', 'text', 'both']);
  });

  test('finds a word across marks, but neither across blocks nor in the markup', async () => {
    const content = [
      { type: 'text', text: `${FILLER} un` },
      { type: 'text', text: 'likely', marks: [{ type: 'bold' }] },
    ];
    const blocks = [{ type: 'paragraph', content }, ...createDocument('hood').content];
    const { search, follow } = await prepareSearch({
      a: { document: { type: 'doc', content: blocks } },
    });
    await follow();
    expect(['unlikely', 'likelyhood', 'bold'].map(search)).toEqual([['a'], [], []]);
  });

  test('gives the same results when a query grows, shrinks or changes', async () => {
    const { search, follow } = await prepareSearch({
      1: { text: 'invoice' },
      2: { text: 'invite a voice' },
      3: { title: 'Invoices', text: 'none' },
    });
    await follow();
    const queries = ['inv', 'invo', 'invoices', 'invoice', 'voice', 'voice invi', 'inv'];
    const results = queries.map((query) => search(query).join(''));
    expect(results).toEqual(['312', '31', '3', '31', '312', '2', '312']);
  });
});

test('getNoteExcerpt prefers a word that the title lacks, and repeats no first line', async () => {
  const { index, getNote, follow } = await prepareSearch({
    titled: { title: 'Rome', text: `Rome ${FILLER}\nTickets` },
    untitled: { title: '', text: 'Rome\nBook tickets' },
  });
  await follow();
  const title = [{ text: 'Rome', isMatch: true }];
  expect(getNoteExcerpt(index, getNote('titled'), ['rome', 'tickets'])).toEqual({
    title,
    text: [{ text: 'Tickets', isMatch: true }],
  });
  expect(getNoteExcerpt(index, getNote('untitled'), ['rome'])).toEqual({
    title,
    text: [{ text: 'Book tickets', isMatch: false }],
  });
});

describe('NoteTextIndex', () => {
  test('reads nothing before its first use, then the newest notes first in slices', async () => {
    const { index, reads, search, follow } = await prepareSearch(createNumberedNotes(120));
    await advanceTime(60_000);
    expect(reads.slices).toEqual([]);
    expect(index.getStatus().isIndexing).toBe(true);

    const results = [];
    await follow(() => results.push([index.getStatus().isIndexing, search('item').length]));
    expect(reads.slices.map((ids) => ids[0])).toEqual(['n0', 'n50', 'n100']);
    expect(results.filter(([isIndexing]) => !isIndexing)).toEqual([[false, 120]]);
  });

  test('reads a body again only when its text changes', async () => {
    const { device, laptop, index, reads, search, follow } = await prepareSearch(BANK);
    await follow();
    expect(search('0815')).toEqual([]);
    const isIndexingValues = [];
    index.subscribe(() => isIndexingValues.push(index.getStatus().isIndexing));
    await device.run(updateRecord({ ...BANK_REFERENCE, changes: { pinned: true } }));
    expect(isIndexingValues).toContain(false);
    expect(isIndexingValues).not.toContain(true);

    reads.slices = [];
    await writeText(laptop, 'bank', `${FILLER} code 0815`);
    await advanceTime(100);
    expect(['4711', '0815'].map(search)).toEqual([[], ['bank']]);
    expect(reads.slices).toEqual([['bank']]);
  });

  test('without a subscriber, reports a changed text as not indexed', async () => {
    const { laptop, index, search, follow } = await prepareSearch(BANK);
    (await follow())();
    await writeText(laptop, 'bank', `${FILLER} code 0815`);
    expect(index.getStatus().isIndexing).toBe(true);
    await index.load();
    expect([index.getStatus(), search('0815')]).toEqual([COMPLETE, ['bank']]);
  });

  test('L2: a locked note matches by its title only, and has no excerpt', async () => {
    const { device, index, getNote, search, follow } = await prepareSearch({
      bank: { title: 'Bank', text: 'code 4711' },
    });
    await follow();
    expect(search('4711')).toEqual(['bank']);
    await device.run(lockNote('bank', KEY));
    expect(['4711', 'Bank'].map(search)).toEqual([[], ['bank']]);
    expect(getNoteExcerpt(index, getNote('bank'), ['bank']).text).toEqual([]);

    await device.run(removeNoteLock('bank', KEY));
    expect(search('4711')).toEqual(['bank']);
  });

  describe.each([
    ['locked', ({ device }) => device.dispatch(lockNote('bank', KEY))],
    ['locked elsewhere', ({ laptop }) => laptop.dispatch(lockNote('bank', KEY))],
    ['deleted', ({ device }) => device.dispatch(deleteRecords([BANK_REFERENCE]))],
    ['signed out of', ({ device }) => device.dispatch(signOut())],
  ])('drops the text of a note that is %s', (name, change) => {
    // Asking with a stale record shows what the index itself holds.
    const getHeldText = (index) => index.getText({ id: 'bank', preview: '' });

    test('without a subscriber', async () => {
      const context = await prepareSearch(BANK);
      await context.index.load();
      expect(getHeldText(context.index)).toContain('4711');
      await change(context);
      await advanceTime();
      expect(getHeldText(context.index)).toBe('');
    });

    test('while its body is being read', async () => {
      const context = await prepareSearch(BANK);
      const { index, reads, follow } = context;
      let openGate;
      reads.gate = new Promise((resolve) => (openGate = resolve));
      await follow();
      expect(reads.slices).toEqual([['bank']]);
      const changed = change(context);
      await advanceTime();
      openGate();
      await changed;
      await advanceTime(100);
      expect([getHeldText(index), index.getStatus()]).toEqual(['', COMPLETE]);
    });
  });

  test('indexes a restored note again', async () => {
    const { device, search, follow } = await prepareSearch(BANK);
    await follow();
    await device.run(deleteRecords([BANK_REFERENCE]));
    await device.run(restoreRecords([BANK_REFERENCE]));
    expect(search('4711')).toEqual(['bank']);
  });

  test('counts an unreadable body, indexes the others, and reads it after a pull', async () => {
    const { device, index, scope, search, follow } = await prepareSearch(createNumberedNotes(3));
    await device.setOnline(false);
    await scope.update([], () => ({ 'wholeRecords/notes/n1': '{' }));
    await follow();
    expect(index.getStatus()).toEqual({ isIndexing: false, unreadableCount: 1 });
    expect(search('item')).toEqual(['n0', 'n2']);

    await device.setOnline(true);
    await device.run(syncNow());
    await advanceTime(100);
    expect([index.getStatus(), search('item')]).toEqual([COMPLETE, ['n0', 'n1', 'n2']]);
  });
});
