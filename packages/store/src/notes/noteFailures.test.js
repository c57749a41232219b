import { LIMITS } from '@daysheaf/config';
import { getByteCount } from '@daysheaf/core';
import { createMemoryStorage } from '../../../../dev/fakes/memoryServices.js';
import {
  deleteRecords,
  saveRejectedEditAsRecord,
  selectRecords,
  selectSyncProblems,
  selectSyncStatus,
  stopBackgroundWork,
  syncNow,
  updateRecord,
  writeRecords,
} from '../../index.js';
import {
  createDocument,
  createKeyEntry,
  createNoteEntries,
  dumpDevice,
  KEY,
  readNotes,
  signInNoteDevices,
  writeText,
} from '../testSupport/noteDevices.js';
import NOTES_VERSION_1 from '../testSupport/notesVersion1.json';
import {
  advanceTime,
  restoreDevice,
  startDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';
import * as bodyEncryption from './bodyEncryption.js';
import { createNote, lockNote, readNote, saveNote } from './index.js';

jest.mock('./bodyEncryption.js', () => {
  const actual = jest.requireActual('./bodyEncryption.js');
  return { ...actual, lockVersion: jest.fn(actual.lockVersion) };
});

const ID = 'note-0';
const SECRET = 'code:4711';

const getScope = ({ services }) => services.storage.openScope('user-uid-1');
const pinNote = (id) => updateRecord({ collection: 'notes', id, changes: { pinned: true } });
const damageBody = (device, id) =>
  getScope(device).update([], () => ({ [`wholeRecords/notes/${id}`]: '{"id' }));
const listTexts = async (device) => (await readNotes(device)).map(({ text }) => text);

async function signInWithNotes(count, getText) {
  const devices = await signInNoteDevices();
  devices.account.writeRecords(createNoteEntries(count, getText));
  await advanceTime();
  return devices;
}

// Counts the characters that a device reads from storage and writes to it after its restart.
async function restartCounting(device) {
  const { storage } = device.services;
  const { openScope } = storage;
  const usage = { characterCount: 0 };
  const count = (values) => values.forEach((value) => (usage.characterCount += value?.length ?? 0));
  storage.openScope = (name) => {
    const scope = openScope(name);
    return {
      ...scope,
      getMany: (keys) => scope.getMany(keys).then((values) => (count(values), values)),
      update: (keys, transform) =>
        scope.update(keys, (values) => {
          const changes = transform(values);
          count([...values, ...Object.values(changes)]);
          return changes;
        }),
    };
  };
  return { ...(await device.restart()), usage };
}

useFakeTime();

test('notes stored in format 1 open', async () => {
  const device = await startDevice({ storage: createMemoryStorage(NOTES_VERSION_1) });

  expect(await readNotes(device)).toEqual([
    { title: 'Added offline', locked: false, text: 'Pending text' },
    { title: 'Note 0', locked: false, text: 'Text 0' },
    { title: 'Note 1', locked: true, text: 'Text 1' },
    { title: 'Note 2', locked: true, text: 'Locked offline' },
  ]);
  expect(device.select(selectSyncStatus).pendingCount).toBe(2);
});

test('S5: a note that is not rich text is reported and left intact while nine others sync', async () => {
  const { account, ...devices } = await signInNoteDevices();
  const entries = createNoteEntries(10);
  entries[3].fields.body = '{"type":"doc","content":[';
  account.writeRecords(entries);
  const invalidNote = account.getRecord('notes', 'note-3');
  await advanceTime();
  const phone = await devices.phone.restart();

  expect(await readNotes(phone)).toHaveLength(9);
  expect(phone.select(selectSyncProblems)).toMatchObject([{ kind: 'invalidRecord', id: 'note-3' }]);
  for (const thunk of [readNote('note-3'), pinNote('note-3')]) {
    await expect(phone.dispatch(thunk)).rejects.toMatchObject({ reason: 'notFound' });
  }
  await phone.run(saveNote({ baseNote: invalidNote, document: createDocument('Replacement') }));
  await phone.run(createNote({ id: 'note-3' }));
  await writeText(phone, 'note-9', 'Edited');

  expect(account.getRecord('notes', 'note-3')).toBe(invalidNote);
  expect(await listTexts(devices.laptop)).toContain('Edited');
  expect(await readNotes(phone)).toHaveLength(9);
});

describe('a damaged body', () => {
  test('hides no other note, and is pulled again although a push comes first', async () => {
    const { phone } = await signInWithNotes(3);
    await damageBody(phone, ID);
    await expect(phone.dispatch(readNote(ID))).rejects.toMatchObject({ reason: 'storageFailed' });
    await phone.run(pinNote('note-1'));

    await phone.setOnline(false);
    expect(await listTexts(await phone.restart())).toEqual(['Text 0', 'Text 1', 'Text 2']);
  });

  test('does not stop the sync of the lock that replaces it', async () => {
    const { account, phone } = await signInWithNotes(1, () => SECRET);
    phone.dispatch(stopBackgroundWork());
    const pausedPhone = await restoreDevice(phone.persistentOptions);
    await pausedPhone.run(lockNote(ID, KEY));
    await damageBody(phone, ID);

    const restartedPhone = await pausedPhone.restart();
    await advanceTime(10_000);
    expect(account.getRecord('notes', ID).locked).toBe(true);
    expect(await dumpDevice(restartedPhone)).not.toContain(SECRET);
  });

  test('is not reported by a tab that is still loading another tab’s bulk deletion', async () => {
    const { phone } = await signInWithNotes(2_000, () => 'x'.repeat(160));
    const tab = await restoreDevice(phone.persistentOptions, ['notes']);
    const ids = phone.select(selectRecords, 'notes').map(({ id }) => id);
    const deletedIds = ids.filter((id) => !id.endsWith('9'));
    await phone.run(deleteRecords(deletedIds.map((id) => ({ collection: 'notes', id }))));

    const loading = tab.dispatch((dispatch, getState, { runtime }) => runtime.replica.loadAll());
    expect((await tab.dispatch(readNote(ID))).note).toMatchObject({ deleted: true });
    await loading;
  });
});

describe('a clear edit of a note that is locked elsewhere', () => {
  test('is encrypted, not rejected, when the pull finds the lock before its key', async () => {
    const { account, phone, laptop } = await signInWithNotes(2);
    const newKey = { id: 'key-2', secret: KEY.secret };
    await phone.setOnline(false);
    await writeText(phone, ID, SECRET);
    await laptop.run(pinNote('note-1'));
    const { recordBackend } = phone.services;
    const { pullPage } = recordBackend;
    const pullPageSpy = jest.spyOn(recordBackend, 'pullPage');
    pullPageSpy.mockImplementationOnce(async (request) => {
      account.writeRecords([createKeyEntry(newKey)]);
      await laptop.dispatch(lockNote(ID, newKey));
      await laptop.dispatch(syncNow());
      return pullPage(request);
    });
    await phone.setOnline(true);

    expect(phone.select(selectSyncProblems)).toEqual([]);
    expect((await laptop.dispatch(readNote(ID, newKey))).document).toEqual(createDocument(SECRET));
  });

  test('is neither pushed nor lost while the encryption code cannot be loaded', async () => {
    const { account, phone, laptop } = await signInWithNotes(1);
    await phone.setOnline(false);
    await writeText(phone, ID, SECRET);
    await laptop.run(lockNote(ID, KEY));
    const { lockVersion } = bodyEncryption;
    const lockVersionNormally = lockVersion.getMockImplementation();
    const pushSpy = jest.spyOn(phone.services.recordBackend, 'push');

    lockVersion.mockRejectedValue(new Error('Loading the module failed.'));
    await phone.setOnline(true);
    await advanceTime(60_000);
    lockVersion.mockImplementation(lockVersionNormally);
    expect(pushSpy).not.toHaveBeenCalled();
    expect(phone.select(selectSyncStatus)).toMatchObject({ state: 'error', pendingCount: 1 });

    await advanceTime(10_000);
    expect(await readNotes(laptop)).toEqual([{ title: 'Note 0', locked: true, text: SECRET }]);
    expect(JSON.stringify([pushSpy.mock.calls, account.listRecords('notes')])).not.toContain(
      SECRET,
    );
    expect(await dumpDevice(phone)).not.toContain(SECRET);
  });
});

describe('a rejected edit', () => {
  async function rejectText() {
    const devices = await signInWithNotes(1);
    devices.account.isWriteAllowed = () => false;
    await writeText(devices.phone, ID, SECRET);
    devices.account.isWriteAllowed = () => true;
    return devices;
  }

  const saveProblem = (device) =>
    device.run(saveRejectedEditAsRecord(device.select(selectSyncProblems)[0].key));

  test('can be saved as a new note', async () => {
    const { phone, laptop } = await rejectText();
    await saveProblem(phone);
    expect((await listTexts(laptop)).sort()).toEqual(['Text 0', SECRET]);
    expect(phone.select(selectSyncStatus).state).toBe('synced');
  });

  test('is encrypted by the pull that finds its note locked, and is saved as a locked note', async () => {
    const { phone, laptop } = await rejectText();
    await laptop.run(lockNote(ID, KEY));
    expect(await dumpDevice(phone)).not.toContain(SECRET);

    await saveProblem(phone);
    expect(await readNotes(laptop)).toContainEqual({ title: 'Note 0', locked: true, text: SECRET });
  });
});

test('the edits of a note at the size limit keep one body in each stored value', async () => {
  const { account, phone } = await signInWithNotes(1, () => '"'.repeat(249_000));
  await phone.setOnline(false);
  await phone.run(syncNow());
  await phone.run(pinNote(ID));
  await writeText(phone, ID, '\\'.repeat(249_000));

  const values = Object.values(phone.services.storage.dump()['user-uid-1']);
  const outbox = values.find((value) => value.includes('nextSequence'));
  expect(getByteCount(outbox)).toBeLessThan(LIMITS.noteRecordBytes + 2_000);
  await phone.setOnline(true);
  expect(account.getRecord('notes', ID)).toMatchObject({ pinned: true, preview: '\\'.repeat(160) });
});

describe('four times as many notes need less than five times the storage traffic for', () => {
  const writeAll = (device, fields) =>
    device.run(
      writeRecords(
        device
          .select(selectRecords, 'notes')
          .map(({ id }) => ({ collection: 'notes', id, fields })),
      ),
    );

  async function pullNotes({ account }, count) {
    account.writeRecords(createNoteEntries(count, () => 'x'.repeat(1_000)));
    await advanceTime();
  }

  const measureBulkWrite = (fields) => async (devices, count) => {
    await pullNotes(devices, count);
    devices.phone.usage.characterCount = 0;
    await writeAll(devices.phone, fields);
  };

  async function lockEditedNotes(devices, count) {
    const { phone, laptop } = devices;
    await pullNotes(devices, count);
    await phone.setOnline(false);
    await writeAll(phone, { folderId: 'folder' });
    for (let index = 0; index < count; index += 50)
      await laptop.run(lockNote(`note-${index}`, KEY));
    phone.usage.characterCount = 0;
    await phone.setOnline(true);
  }

  test.each([
    ['the first pull', pullNotes],
    ['a move', measureBulkWrite({ folderId: 'folder' })],
    ['a deletion', measureBulkWrite({ deleted: true })],
    ['a move that meets locks', lockEditedNotes],
  ])('%s', async (_, operate) => {
    const characterCounts = [];
    for (const count of [500, 2_000]) {
      const devices = await signInNoteDevices();
      const phone = await restartCounting(devices.phone);
      await operate({ ...devices, phone }, count);
      expect(phone.select(selectSyncStatus)).toMatchObject({ state: 'synced', pendingCount: 0 });
      characterCounts.push(phone.usage.characterCount);
    }
    expect(characterCounts[1] / characterCounts[0]).toBeLessThan(5);
  });
});
