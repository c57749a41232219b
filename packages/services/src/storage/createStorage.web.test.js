import 'fake-indexeddb/auto';
import { deleteDB } from 'idb';
import { describeStorageContract } from '../testSupport/describeStorageContract.js';
import { createSecureStorage } from './createSecureStorage.web.js';
import { createStorage } from './createStorage.web.js';

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { storage: { persist: jest.fn(async () => true) } },
  });
});

afterEach(() => jest.restoreAllMocks());

describeStorageContract(createStorage);

test('updates from two tabs lose no increment', async () => {
  const scopes = [createStorage(), createStorage()].map((storage) => storage.openScope('device'));
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      scopes[index % 2].update(['count'], ([count]) => ({ count: String(Number(count) + 1) })),
    ),
  );
  expect(await scopes[0].getMany(['count'])).toEqual(['20']);
});

test('an exceeded quota rejects with storageFull and writes none of the values', async () => {
  const scope = createStorage().openScope('device');
  const originalPut = IDBObjectStore.prototype.put;
  jest
    .spyOn(IDBObjectStore.prototype, 'put')
    .mockImplementationOnce(originalPut)
    .mockImplementationOnce(() => {
      throw new DOMException('The quota is exceeded.', 'QuotaExceededError');
    });
  await expect(scope.update([], () => ({ a: '1', b: '2' }))).rejects.toMatchObject({
    reason: 'storageFull',
  });
  expect(await scope.getKeys()).toEqual([]);
});

test('a deleted database is opened again', async () => {
  const scope = createStorage().openScope('device');
  await scope.update([], () => ({ a: '1' }));
  await deleteDB('daysheaf');
  await scope.update([], () => ({ b: '2' }));
  expect(await scope.getKeys()).toEqual(['b']);
});

test("persistence is requested only for a user's scope", () => {
  const storage = createStorage();
  storage.openScope('device');
  expect(navigator.storage.persist).not.toHaveBeenCalled();
  storage.openScope('user-a');
  expect(navigator.storage.persist).toHaveBeenCalledTimes(1);
});

test('the secure storage stores, removes and clears its items', async () => {
  const secureStorage = createSecureStorage(createStorage());
  const readItems = () => Promise.all(['a', 'b'].map(secureStorage.getItem));
  await secureStorage.setItem('a', '1');
  await secureStorage.setItem('b', '2');
  await secureStorage.removeItem('a');
  expect(await readItems()).toEqual([null, '2']);
  await secureStorage.clear();
  expect(await readItems()).toEqual([null, null]);
});
