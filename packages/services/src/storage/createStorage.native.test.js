import AsyncStorage from '@react-native-async-storage/async-storage';
import { describeStorageContract } from '../testSupport/describeStorageContract.js';
import { createStorage } from './createStorage';

const originalWriters = {
  multiSet: AsyncStorage.multiSet.getMockImplementation(),
  multiRemove: AsyncStorage.multiRemove.getMockImplementation(),
};

/** Lets AsyncStorage change `allowedCount` more keys, one at a time as on iOS, and then fail. */
function limitWrites(allowedCount, message = 'Failed to write value.') {
  let remainingCount = allowedCount;
  for (const [name, writeBatch] of Object.entries(originalWriters)) {
    AsyncStorage[name].mockImplementation(async (items) => {
      if (items.length === 0) throw new Error('Expected a non-empty array.');
      for (const item of items) {
        if (remainingCount-- <= 0) throw [new Error(message)];
        await writeBatch([item]);
      }
    });
  }
  return { hasFailed: () => remainingCount < 0 };
}

const openScope = () => createStorage().openScope('user-a');

beforeEach(async () => {
  limitWrites(Infinity);
  await AsyncStorage.clear();
});

describeStorageContract(createStorage);

test.each([
  ['after a restart', openScope],
  ['in the same process', (scope) => scope],
])(
  'an update that stops at any write is complete or absent %s',
  async (description, reopenScope) => {
    const keys = ['changed', 'deleted', 'added'];
    const outcomes = new Set();
    for (let allowedCount = 0, hasFailed = true; hasFailed; allowedCount += 1) {
      await AsyncStorage.clear();
      const scope = openScope();
      await scope.update([], () => ({ changed: 'old', deleted: 'old' }));

      const limit = limitWrites(allowedCount);
      const [{ status }] = await Promise.allSettled([
        scope.update([], () => ({ changed: 'new', deleted: null, added: 'new' })),
      ]);
      hasFailed = limit.hasFailed();
      limitWrites(Infinity);

      const reopenedScope = reopenScope(scope);
      expect(await reopenedScope.getMany(keys)).toEqual(
        status === 'fulfilled' ? ['new', null, 'new'] : ['old', 'old', null],
      );
      await reopenedScope.clear();
      expect(await AsyncStorage.getAllKeys()).toEqual([]);
      outcomes.add(status);
    }
    expect([...outcomes]).toEqual(['rejected', 'fulfilled']);
  },
);

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', 'storageFull'],
  ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=640', 'storageFull'],
  ['Database Error', 'storageFailed'],
])('the native error "%s" rejects with %s', async (message, reason) => {
  limitWrites(0, message);
  await expect(openScope().update([], () => ({ a: '1' }))).rejects.toMatchObject({ reason });
});

test('a value that Android could not read back is refused by its size in bytes', async () => {
  const scope = openScope();
  await scope.update([], () => ({ ascii: 'a'.repeat(700_000) }));
  await expect(scope.update([], () => ({ kanji: '束'.repeat(700_000) }))).rejects.toMatchObject({
    reason: 'storageFailed',
  });
  expect(await scope.getKeys()).toEqual(['ascii']);
});
