import {
  deleteRecords,
  restoreRecords,
  selectRecord,
  selectSyncStatus,
  syncNow,
  updateRecord,
} from '../../index.js';
import {
  createDocument,
  dumpDevice,
  KEY,
  readNotes,
  signInNoteDevices,
  writeText,
} from '../testSupport/noteDevices.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';
import { createNote, lockNote, readNote, removeNoteLock } from './index.js';

useFakeTime();

const ID = 'bank';
const REFERENCE = { collection: 'notes', id: ID };
const SECRET = 'code:4711';
const COPY_TITLE = 'Bank (conflict copy)';

async function createSyncedNote(text = SECRET) {
  const devices = await signInNoteDevices();
  await devices.phone.run(createNote({ id: ID, title: 'Bank', document: createDocument(text) }));
  return devices;
}

async function setOnline(devices, isOnline) {
  for (const device of devices) await device.setOnline(isOnline);
}

async function expectEverywhere({ account, phone, laptop }, expectedNotes) {
  for (const device of [phone, laptop]) {
    expect(await readNotes(device)).toEqual(expectedNotes);
    expect(device.select(selectSyncStatus).state).toBe('synced');
  }
  if (!expectedNotes[0].locked) return;
  const dumps = [
    JSON.stringify(account.listRecords('notes')),
    await dumpDevice(phone),
    await dumpDevice(laptop),
  ];
  for (const dump of dumps) expect(dump).not.toContain('code:');
}

describe('bodies', () => {
  test('are neither read at a start nor in the state, and survive a change of other fields', async () => {
    const devices = await createSyncedNote();
    const { storage } = devices.laptop.services;
    const readKeys = [];
    const { openScope } = storage;
    storage.openScope = (name) => {
      const scope = openScope(name);
      return { ...scope, getMany: (keys) => readKeys.push(...keys) && scope.getMany(keys) };
    };
    const laptop = await devices.laptop.restart();

    expect(laptop.select(selectRecord, 'notes', ID)).toMatchObject({ preview: SECRET });
    expect(laptop.select(selectRecord, 'notes', ID)).not.toHaveProperty('body');
    expect(readKeys.filter((key) => key.includes('notes'))).toEqual([
      expect.stringMatching(/^records\/notes\//),
    ]);

    await laptop.run(updateRecord({ ...REFERENCE, changes: { pinned: true } }));
    await expectEverywhere({ ...devices, laptop }, [
      { title: 'Bank', locked: false, text: SECRET },
    ]);
  });

  test('return with a note that is restored offline after the server purged it', async () => {
    const devices = await createSyncedNote();
    const { account, phone } = devices;
    await phone.run(deleteRecords([REFERENCE]));
    await phone.setOnline(false);
    await phone.run(restoreRecords([REFERENCE]));
    account.purgeRecord('notes', ID);
    await advanceTime();
    expect(await dumpDevice(devices.laptop)).not.toContain(SECRET);

    await phone.setOnline(true);
    await expectEverywhere(devices, [{ title: 'Bank', locked: false, text: SECRET }]);
  });

  test('are pulled again when the stored one is damaged', async () => {
    const devices = await createSyncedNote();
    const { account, laptop } = devices;
    const scope = laptop.services.storage.openScope(`user-${account.user.uid}`);
    await scope.update([], () => ({ [`wholeRecords/notes/${ID}`]: '{"id' }));

    await expect(laptop.dispatch(readNote(ID))).rejects.toMatchObject({ reason: 'storageFailed' });
    await laptop.run(syncNow());
    await expectEverywhere(devices, [{ title: 'Bank', locked: false, text: SECRET }]);
  });

  test('S1: the earlier of two concurrent texts becomes a conflict copy', async () => {
    const devices = await createSyncedNote('N');
    const { phone, laptop } = devices;
    await setOnline([phone, laptop], false);
    await writeText(phone, ID, 'N A');
    await writeText(laptop, ID, 'N B');
    await setOnline([laptop, phone], true);

    await expectEverywhere(devices, [
      { title: 'Bank', locked: false, text: 'N B' },
      { title: COPY_TITLE, locked: false, text: 'N A' },
    ]);
  });
});

describe('locking', () => {
  test('leaves no clear text on a device that is offline, and none elsewhere after a sync', async () => {
    const devices = await createSyncedNote();
    const { phone } = devices;
    await phone.setOnline(false);
    const longText = `${SECRET} ${'x'.repeat(70_000)}`;
    await writeText(phone, ID, longText);
    await phone.addTask({ title: 'Moves the edit into a segment' });
    await phone.run(updateRecord({ ...REFERENCE, changes: { pinned: true } }));
    await phone.run(lockNote(ID, KEY));
    expect(await dumpDevice(phone)).not.toContain(SECRET);

    await phone.setOnline(true);
    await expectEverywhere(devices, [{ title: 'Bank', locked: true, text: longText }]);
  });

  describe.each([
    ['the lock', ['phone', 'laptop']],
    ['the edit', ['laptop', 'phone']],
  ])('when %s reaches the server first', (_, reconnectionOrder) => {
    async function editConcurrently(editOnPhone) {
      const devices = await createSyncedNote();
      await setOnline([devices.phone, devices.laptop], false);
      await editOnPhone(devices.phone);
      await devices.phone.run(lockNote(ID, KEY));
      await writeText(devices.laptop, ID, 'code:laptop');
      await setOnline(
        reconnectionOrder.map((name) => devices[name]),
        true,
      );
      return devices;
    }

    test('a clear edit from another device becomes the locked text', async () => {
      const devices = await editConcurrently(() => {});
      await expectEverywhere(devices, [{ title: 'Bank', locked: true, text: 'code:laptop' }]);
    });

    test('the conflict copy is locked', async () => {
      const devices = await editConcurrently((phone) => writeText(phone, ID, 'code:phone'));
      await expectEverywhere(devices, [
        { title: 'Bank', locked: true, text: 'code:laptop' },
        { title: COPY_TITLE, locked: true, text: 'code:phone' },
      ]);
    });
  });

  test('is removed on every device', async () => {
    const devices = await createSyncedNote();
    await devices.phone.run(lockNote(ID, KEY));
    await devices.laptop.run(removeNoteLock(ID, KEY));
    await expectEverywhere(devices, [{ title: 'Bank', locked: false, text: SECRET }]);
    expect(devices.account.getRecord('notes', ID)).toMatchObject({ keyId: null, preview: SECRET });
  });

  test('makes reading need the note’s key', async () => {
    const { phone } = await createSyncedNote();
    await phone.run(lockNote(ID, KEY));
    await expect(phone.dispatch(readNote(ID))).rejects.toMatchObject({
      reason: 'keyRequired',
      details: { keyId: KEY.id },
    });
    await expect(
      phone.dispatch(removeNoteLock(ID, { ...KEY, secret: new Uint8Array(32) })),
    ).rejects.toMatchObject({ reason: 'decryptionFailed' });
    expect(await readNotes(phone)).toEqual([{ title: 'Bank', locked: true, text: SECRET }]);
  });
});
