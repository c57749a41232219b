import { isPurgedRecord, noteCollection } from '@daysheaf/core';
import { decryptText } from '@daysheaf/core/encryption';
import { createNoteContent } from '@daysheaf/core/notes';
import fc from 'fast-check';
import { deleteRecords, restoreRecords, selectRecord, updateRecord } from '../../index.js';
import { createDocument, createKeyEntry, KEY, serialise } from '../testSupport/noteDevices.js';
import {
  createStepArbitrary,
  devicesArbitrary,
  FAULT_ARBITRARIES,
  getRunParameters,
  SimulatedWorld,
} from '../testSupport/SimulatedWorld.js';
import { advanceTime, createServer, useFakeTime } from '../testSupport/testDevices.js';
import {
  createNote,
  lockNote,
  readNote,
  readNoteRecords,
  removeNoteLock,
  saveNote,
} from './index.js';

const KEYS = [KEY, { id: 'key-2', secret: new Uint8Array(32).fill(9) }];
const IDS = ['large', 'small', 'unlockable', 'purgeable'];
// Steps whose effect can be a clear text where there was a locked one are confined to these notes.
const [, , UNLOCKABLE_ID, PURGEABLE_ID] = IDS;
// A step can meet a note that has not loaded, was purged, or got another key while it was read.
const EXPECTED_REASONS = ['notFound', 'keyRequired'];

const idArbitrary = fc.constantFrom(...IDS);
const stepArbitrary = fc.oneof(
  createStepArbitrary('create'),
  createStepArbitrary('type', { id: idArbitrary, isReopened: fc.boolean() }, 8),
  createStepArbitrary('retitle', { id: idArbitrary }),
  createStepArbitrary('pin', { id: idArbitrary }, 2),
  createStepArbitrary('lock', { id: idArbitrary, keyIndex: fc.nat(1) }, 2),
  createStepArbitrary('removeLock', { id: fc.constant(UNLOCKABLE_ID) }),
  createStepArbitrary('toggleDeleted', { id: idArbitrary }),
  createStepArbitrary('toggleDeleted', { id: fc.constant(PURGEABLE_ID) }),
  createStepArbitrary('purge', { id: fc.constant(PURGEABLE_ID) }),
  ...FAULT_ARBITRARIES,
);

const findKey = (note) => KEYS.find(({ id }) => id === note?.keyId);
const listTokens = (text) => [...new Set(text.match(/<[\w-]+:\d+>/g))];
const getNoteId = (token) => token.slice(1, token.indexOf(':'));
const hasContent = (note) => !isPurgedRecord(noteCollection, note);

// Each text has a token of its own. Two edits of the large note fill an outbox segment.
const createText = (id, index) => `<${id}:${index}>${'.'.repeat(id === 'large' ? 25_000 : 0)}`;

function readToken({ locked, keyId, body }) {
  const options = { ...findKey({ keyId }), purpose: 'noteBody' };
  return listTokens(locked ? decryptText(body, options) : body)[0];
}

/** Performs the editing steps, and records what their results must be. */
class NoteScenario {
  #editors = new WeakMap();
  #textCount = 0;
  #lockedIdsByTab = new WeakMap();
  /** `{id, token, baseToken, isSaved}` of each text that a step wrote. */
  texts = [];
  /** The texts that were in Trash, which a purge may remove. */
  deletedTokens = [];
  lockedIds = new Set();
  failures = [];

  async start(deviceSettings) {
    const server = createServer();
    const createEntry = (id) => {
      const content = createNoteContent(this.#createDocument(id, null, { isSaved: true }).document);
      return { collection: 'notes', id, fields: { ...content, bodyVersion: id, editedAt: 0 } };
    };
    server.account.writeRecords([...KEYS.map(createKeyEntry), ...IDS.map(createEntry)]);
    const onPush = (tab, { writes }) => this.#checkPush(tab, writes);
    this.world = await SimulatedWorld.start(server, deviceSettings, { onPush });
  }

  makeEdit = (tab, step) => {
    this.#performStep(tab.store, step).catch((error) => {
      if (!EXPECTED_REASONS.includes(error.reason)) this.failures.push(error);
    });
  };

  async #performStep(store, { type, id, keyIndex, isReopened }) {
    const { dispatch, getState } = store;
    const note = selectRecord(getState(), 'notes', id);
    const reference = { collection: 'notes', id };
    if (type === 'create') {
      const newId = `new-${this.#textCount}`;
      const { text, document } = this.#createDocument(newId, null);
      await dispatch(createNote({ id: newId, document }));
      text.isSaved = true;
    } else if (type === 'type') await this.#typeText(store, id, isReopened);
    else if (type === 'purge') this.#purge(id);
    else if (!note || !hasContent(note)) return;
    else if (type === 'retitle')
      await dispatch(saveNote({ baseNote: note, title: `${Date.now()}` }));
    else if (type === 'pin') {
      await dispatch(updateRecord({ ...reference, changes: { pinned: !note.pinned } }));
    } else if (type === 'lock' && !note.locked) {
      await dispatch(lockNote(id, KEYS[keyIndex]));
      this.lockedIds.add(id);
    } else if (type === 'removeLock' && note.locked) {
      await dispatch(removeNoteLock(id, findKey(note)));
    } else if (type === 'toggleDeleted') {
      if (!note.deleted) await this.#recordDeletedText(store, id);
      await dispatch((note.deleted ? restoreRecords : deleteRecords)([reference]));
    }
  }

  // An editor that is not reopened saves from its own last version, whatever has arrived since.
  async #typeText(store, id, isReopened) {
    if (!this.#editors.has(store)) this.#editors.set(store, {});
    const editors = this.#editors.get(store);
    let editor = editors[id];
    delete editors[id];
    if (!editor || isReopened) {
      const key = findKey(selectRecord(store.getState(), 'notes', id));
      const { note, document } = await store.dispatch(readNote(id, key));
      editor = { note, token: listTokens(JSON.stringify(document))[0] };
    }
    const { text, document } = this.#createDocument(id, editor.token);
    const request = { baseNote: editor.note, document, key: findKey(editor.note) };
    editors[id] = { note: await store.dispatch(saveNote(request)), token: text.token };
    text.isSaved = true;
    if (selectRecord(store.getState(), 'notes', id).deleted) this.deletedTokens.push(text.token);
  }

  async #recordDeletedText({ dispatch }, id) {
    const [note] = await dispatch(readNoteRecords([id]));
    if (note && hasContent(note)) this.deletedTokens.push(readToken(note));
  }

  #purge(id) {
    const note = this.world.account.getRecord('notes', id);
    if (!note.deleted || !hasContent(note)) return;
    this.deletedTokens.push(readToken(note));
    this.world.account.purgeRecord('notes', id);
  }

  #createDocument(id, baseToken, { isSaved = false } = {}) {
    const content = createText(id, this.#textCount++);
    const text = { id, token: listTokens(content)[0], baseToken, isSaved };
    this.texts.push(text);
    return { text, document: createDocument(content) };
  }

  // A push is built before it starts, so it is held to what its tab showed at its previous push.
  #checkPush(tab, writes) {
    const lockedIds = [
      ...(this.#lockedIdsByTab.get(tab) ?? []),
      ...writes.filter(({ record }) => record.locked).map(({ record }) => record.id),
    ];
    for (const { record } of writes.filter(({ record }) => record.locked === false)) {
      if (lockedIds.includes(getNoteId(readToken(record)))) {
        this.failures.push(`The clear text ${readToken(record)} was pushed.`);
      }
    }
    const isLocked = (id) => selectRecord(tab.store.getState(), 'notes', id)?.locked;
    this.#lockedIdsByTab.set(tab, ['large', 'small'].filter(isLocked));
  }
}

function expectNoLostText({ world, texts, deletedTokens, lockedIds }) {
  const notes = world.account.listRecords('notes').filter(hasContent);
  const tokens = notes.map(readToken);
  const purgedTokens = deletedTokens.filter((token) => getNoteId(token) === PURGEABLE_ID);
  const replacedTokens = texts.map(({ baseToken }) => baseToken);
  for (const { token } of texts.filter(({ isSaved }) => isSaved)) {
    expect([...tokens, ...replacedTokens, ...purgedTokens]).toContain(token);
  }

  // A note gets a conflict copy only if two texts were written from one version.
  for (const id of IDS.filter((noteId) => noteId !== PURGEABLE_ID)) {
    const baseTokens = texts.filter((text) => text.id === id).map(({ baseToken }) => baseToken);
    const noteCount = tokens.filter((token) => getNoteId(token) === id).length;
    if (new Set(baseTokens).size === baseTokens.length) expect([id, noteCount]).toEqual([id, 1]);
    if (id === UNLOCKABLE_ID || !lockedIds.has(id)) continue;
    expect(world.account.getRecord('notes', id)).toMatchObject({ id, locked: true });
  }
}

// A device may hold the current text of each unlocked note, and while offline its earlier texts.
function expectNoClearText(world, { isSynced }) {
  const logs = Object.values(world.logger).map(({ mock }) => mock.calls);
  const ids = world.account.listRecords('notes').map(({ id }) => id);
  world.tabs.forEach(({ store }, tabIndex) => {
    const getNote = (id) => selectRecord(store.getState(), 'notes', id);
    const previews = ids.map((id) => getNote(id)?.preview).join();
    const { storage } = world.getDevice(tabIndex).persistentOptions;
    const exposedTokens = listTokens(serialise([storage.dump(), store.getState(), logs]))
      .filter((token) => !previews.includes(token))
      .filter((token) => isSynced || getNote(getNoteId(token))?.locked);
    expect({ tabIndex, exposedTokens }).toEqual({ tabIndex, exposedTokens: [] });
  });
}

async function expectConvergence(world) {
  world.expectConvergence(['notes']);
  expectNoClearText(world, { isSynced: true });
  const notes = world.account.listRecords('notes');
  const reads = world.tabs.map(({ store }) =>
    store.dispatch(readNoteRecords(notes.map(({ id }) => id))),
  );
  await advanceTime(100);
  for (const wholeNotes of await Promise.all(reads)) expect(wholeNotes).toEqual(notes);
}

useFakeTime();

test('notes converge, lose no text and expose no locked text, despite the faults of tabs, clocks and networks', async () => {
  const property = fc.asyncProperty(
    devicesArbitrary,
    fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
    async (deviceSettings, steps) => {
      const scenario = new NoteScenario();
      await scenario.start(deviceSettings);
      const { world } = scenario;
      await world.runSteps(steps, scenario.makeEdit);
      await world.settle({ isOnline: false });
      expectNoClearText(world, { isSynced: false });

      await world.settle();
      expect(scenario.failures).toEqual([]);
      await expectConvergence(world);
      expectNoLostText(scenario);

      await world.restartTabs();
      await expectConvergence(world);
    },
  );
  await fc.assert(property, getRunParameters(25));
});
