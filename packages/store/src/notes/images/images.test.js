import { LIMITS, MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { listImageDocuments } from '../../../../../dev/fakes/memoryNoteImages.js';
import { deleteRecords, selectSyncStatus, selectUnsentChangeCount } from '../../../index.js';
import {
  createKeyEntry,
  dumpDevice,
  KEY,
  signInNoteDevices,
} from '../../testSupport/noteDevices.js';
import {
  CONTENT,
  DATA_URL,
  duplicateNote,
  insertImage,
  setImages,
  unlockNote,
} from '../../testSupport/noteImages.js';
import { advanceTime, useFakeTime } from '../../testSupport/testDevices.js';
import {
  addNoteImage,
  createNote,
  lockNote,
  readNoteImage,
  restoreNoteImage,
  unlockNoteImages,
} from '../index.js';
import { selectImageEntries } from './noteImageState.js';

const OTHER_KEY = { id: 'key-2', secret: new Uint8Array(32).fill(9) };

let account;
let phone;
let laptop;

useFakeTime();
beforeEach(async () => {
  ({ account, phone, laptop } = await signInNoteDevices());
  await phone.run(createNote({ id: 'note' }));
});

const listServerKeyIds = () => listImageDocuments(account).map(({ keyId }) => keyId);
const countEntries = (device) => device.select(selectImageEntries).length;
const getPendingCount = (device) => device.select(selectSyncStatus).pendingCount;

async function expectOnlyEncrypted(imageId) {
  expect(listServerKeyIds()).toEqual([KEY.id]);
  for (const device of [phone, laptop]) {
    expect(await device.run(readNoteImage(imageId, KEY))).toBe(DATA_URL);
    expect(await dumpDevice(device)).not.toContain('MARKER');
    expect(getPendingCount(device)).toBe(0);
  }
}

describe('uploading and fetching', () => {
  test('another device fetches an image on demand and then has it offline', async () => {
    const imageId = await insertImage(phone);
    expect(countEntries(laptop)).toBe(0);
    expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
    await laptop.setOnline(false);
    expect(await (await laptop.restart()).run(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('an image added offline is pending, survives a restart and is uploaded', async () => {
    await phone.setOnline(false);
    const imageId = await insertImage(phone);
    phone = await phone.restart();
    expect(getPendingCount(phone)).toBe(2);
    expect(phone.select(selectUnsentChangeCount)).toBe(2);
    await expect(laptop.run(readNoteImage(imageId))).rejects.toMatchObject({ reason: 'notFound' });

    await phone.setOnline(true);
    expect(phone.select(selectSyncStatus)).toMatchObject({ state: 'synced', pendingCount: 0 });
    expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('an upload whose response is lost is not sent again', async () => {
    const { recordBackend } = phone.services;
    const { createDocument } = recordBackend;
    recordBackend.createDocument = jest.fn(async (request) => {
      await createDocument(request);
      throw new ServiceError('offline', 'The response is lost.');
    });
    await insertImage(phone);
    await advanceTime(5_000);
    expect(recordBackend.createDocument).toHaveBeenCalledTimes(1);
    expect(getPendingCount(phone)).toBe(0);
  });

  test('a refused image stays pending and does not hold up the next', async () => {
    const { recordBackend } = phone.services;
    const { createDocument } = recordBackend;
    recordBackend.createDocument = async (request) => {
      if (request.data.content !== CONTENT) throw new ServiceError('permissionDenied', 'Refused.');
      return createDocument(request);
    };
    await insertImage(phone, { content: '/9j/AAAA' });
    const imageId = await insertImage(phone);
    expect(listImageDocuments(account)).toMatchObject([{ imageId }]);
    expect(getPendingCount(phone)).toBe(1);
  });

  test('the leading tab uploads an image that another tab added', async () => {
    const leader = await phone.openTab();
    const createDocument = jest.spyOn(leader.services.recordBackend, 'createDocument');
    await insertImage(phone);
    expect(createDocument).toHaveBeenCalledTimes(1);
    expect(getPendingCount(phone)).toBe(0);
  });

  test('an image of the greatest size can be locked, and a larger one is refused', async () => {
    const content = Buffer.alloc(LIMITS.noteImageBytes, 1).toString('base64');
    await expect(insertImage(phone, { content: `AAAA${content}` })).rejects.toMatchObject({
      reason: 'invalidArgument',
    });
    await phone.setOnline(false);
    await insertImage(phone, { content });
    await phone.run(lockNote('note', KEY));
    await phone.setOnline(true);
    expect(listServerKeyIds()).toEqual([KEY.id]);
  });

  test('a full device refuses a new image, but still shows a fetched one', async () => {
    const imageId = await insertImage(phone);
    laptop.services.storage.failWrites('storageFull');
    await expect(insertImage(laptop)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('the cache drops the least recently used image, but only once it is uploaded', async () => {
    await phone.setOnline(false);
    const imageIds = [];
    for (let index = 0; index <= LIMITS.cachedNoteImageCount; index += 1) {
      const image = await phone.dispatch(addNoteImage({ noteId: 'note', content: '/9j/' }));
      imageIds.push(image.imageId);
      await advanceTime(1);
    }
    expect(countEntries(phone)).toBe(imageIds.length);
    await phone.setOnline(true);
    expect(listImageDocuments(account)).toHaveLength(imageIds.length);
    expect(phone.select(selectImageEntries).map(({ imageId }) => imageId)).toEqual(
      imageIds.slice(1),
    );
  });
});

describe('locking', () => {
  test.each([KEY, undefined])('an image added to a locked note is never clear', async (key) => {
    await phone.run(lockNote('note', KEY));
    await phone.setOnline(false);
    const imageId = await insertImage(phone, { key });
    expect(await dumpDevice(phone)).not.toContain('MARKER');
    await expect(phone.run(readNoteImage(imageId))).rejects.toHaveProperty('reason', 'keyRequired');
    await phone.setOnline(true);
    await expectOnlyEncrypted(imageId);
    await expect(laptop.run(readNoteImage(imageId))).rejects.toMatchObject({
      reason: 'keyRequired',
      details: { keyId: KEY.id },
    });
  });

  test('a lock set offline encrypts the cache at once, and the rest after a restart', async () => {
    const imageId = await insertImage(phone);
    await laptop.run(readNoteImage(imageId));
    await phone.setOnline(false);
    await phone.run(lockNote('note', KEY));
    expect(await dumpDevice(phone)).not.toContain('MARKER');
    expect(await phone.run(readNoteImage(imageId, KEY))).toBe(DATA_URL);
    phone = await phone.restart();
    await phone.setOnline(true);
    await expectOnlyEncrypted(imageId);
  });

  test.each([
    ['never fetched', false],
    ['removed earlier', true],
  ])('a lock encrypts an image that the locking device %s', async (title, isRemoved) => {
    const imageId = await insertImage(phone);
    if (isRemoved) await setImages(laptop, []);
    await phone.setOnline(false);
    await laptop.run(lockNote('note', KEY));
    expect(listServerKeyIds()).toEqual([KEY.id]);
    await phone.setOnline(true);
    await expectOnlyEncrypted(imageId);
  });

  test('the image of a clear edit that meets the lock is never sent in the clear', async () => {
    const createDocument = jest.spyOn(phone.services.recordBackend, 'createDocument');
    await phone.setOnline(false);
    const imageId = await insertImage(phone);
    await laptop.run(lockNote('note', KEY));
    await phone.setOnline(true);
    expect(JSON.stringify(createDocument.mock.calls)).not.toContain('MARKER');
    await expectOnlyEncrypted(imageId);
  });

  test('a clear image that is read before the server has encrypted it is not cached', async () => {
    const imageId = await insertImage(phone);
    const calls = [phone, laptop].map(({ services }) =>
      jest
        .spyOn(services.functionsClient, 'call')
        .mockRejectedValue(new ServiceError('unavailable', 'The function is down.')),
    );
    await phone.run(lockNote('note', KEY));
    expect(await laptop.dispatch(readNoteImage(imageId, KEY))).toBe(DATA_URL);
    expect(await dumpDevice(laptop)).not.toContain('MARKER');
    calls.forEach((call) => call.mockRestore());
    await advanceTime(MINUTE_MS);
    await expectOnlyEncrypted(imageId);
  });

  test('the server is asked once, not at each edit or start', async () => {
    const imageId = await insertImage(phone);
    await phone.run(lockNote('note', KEY));
    const lockNoteImages = jest.spyOn(phone.services.backend.callables, 'lockNoteImages');
    await setImages(await phone.restart(), [imageId]);
    expect(lockNoteImages).not.toHaveBeenCalled();
  });

  test('an image stays clear for an unlocked duplicate, until that drops it', async () => {
    const imageId = await insertImage(phone);
    const id = await duplicateNote(phone);
    await phone.run(lockNote('note', KEY));
    await phone.run(deleteRecords([{ collection: 'notes', id }]));
    expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
    await setImages(laptop, [], { id });
    await expectOnlyEncrypted(imageId);

    await setImages(laptop, [imageId], { id });
    await laptop.run(restoreNoteImage(imageId, DATA_URL));
    expect(await phone.run(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('notes with different keys each get a variant', async () => {
    account.writeRecords([createKeyEntry(OTHER_KEY)]);
    const imageId = await insertImage(phone);
    const id = await duplicateNote(phone);
    await phone.run(lockNote('note', KEY));
    await phone.run(lockNote(id, OTHER_KEY));
    expect(listServerKeyIds().sort()).toEqual([KEY.id, OTHER_KEY.id]);
    expect(await laptop.run(readNoteImage(imageId, OTHER_KEY))).toBe(DATA_URL);
  });

  test('an unlocked duplicate that was made offline gets its image with the key', async () => {
    const imageId = await insertImage(phone);
    await laptop.setOnline(false);
    await duplicateNote(laptop);
    await phone.run(lockNote('note', KEY));
    await laptop.setOnline(true);
    await expect(laptop.run(readNoteImage(imageId))).rejects.toMatchObject({
      reason: 'keyRequired',
    });
    await phone.run(readNoteImage(imageId, KEY));
    expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('a damaged image is reported', async () => {
    await phone.run(lockNote('note', KEY));
    const imageId = await insertImage(phone, { key: KEY });
    listImageDocuments(account)[0].content = '1AAAA';
    await expect(laptop.run(readNoteImage(imageId, KEY))).rejects.toMatchObject({
      reason: 'decryptionFailed',
    });
  });
});

describe('removing the lock', () => {
  let imageId;
  beforeEach(async () => {
    await phone.run(lockNote('note', KEY));
    imageId = await insertImage(phone, { key: KEY });
  });

  test('makes the images clear, and locking again at once encrypts them', async () => {
    await unlockNote(laptop);
    expect(await phone.run(readNoteImage(imageId))).toBe(DATA_URL);
    await laptop.run(lockNote('note', KEY));
    await expectOnlyEncrypted(imageId);
  });

  test('works offline only on a device that has the images', async () => {
    await laptop.setOnline(false);
    await expect(unlockNote(laptop)).rejects.toMatchObject({ reason: 'offline' });
    await phone.setOnline(false);
    await unlockNote(phone);
    await advanceTime(5 * MINUTE_MS);
    await (await phone.restart()).setOnline(true);
    await laptop.setOnline(true);
    expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('leaves nothing clear if it is interrupted', async () => {
    await phone.run(unlockNoteImages({ id: 'note', imageIds: [imageId] }, KEY));
    phone = await phone.restart();
    expect(listServerKeyIds()).toEqual([KEY.id]);
    await advanceTime(MINUTE_MS);
    await expectOnlyEncrypted(imageId);
  });
});
