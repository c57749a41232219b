import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain, setItemAsync } from '../testSupport/secureStoreMock.js';
import { createSecureStorage } from './createSecureStorage';
import { createStorage } from './createStorage';

jest.mock('expo-secure-store', () => require('../testSupport/secureStoreMock.js'));

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = `secret\n${'🌾'.repeat(1_500)}`;

const openSecureStorage = () => createSecureStorage(createStorage());

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
});

test("a long value under Firebase's key survives a restart, outside AsyncStorage", async () => {
  await openSecureStorage().setItem(KEY, LONG_VALUE);
  expect(await openSecureStorage().getItem(KEY)).toBe(LONG_VALUE);
  const plainEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(plainEntries.map(([, value]) => value).join()).not.toMatch(/secret|🌾/);
});

test('keys that differ only in characters outside the alphabet stay distinct', async () => {
  const secureStorage = openSecureStorage();
  const keys = ['a:b', 'a/b', 'a_b', 'a_58_b', 'a', 'a.0'];
  for (const key of keys) await secureStorage.setItem(key, key);
  expect(await Promise.all(keys.map((key) => secureStorage.getItem(key)))).toEqual(keys);
});

test('of concurrent writes the last one stays, with no chunk of the others', async () => {
  const secureStorage = openSecureStorage();
  await Promise.all(
    [LONG_VALUE, LONG_VALUE, 'short'].map((value) => secureStorage.setItem(KEY, value)),
  );
  expect(await secureStorage.getItem(KEY)).toBe('short');
  expect([...keychain.values()]).toEqual(['short']);
});

test('an interrupted write keeps the previous value, and clear removes its chunks', async () => {
  await openSecureStorage().setItem(KEY, 'previous');
  setItemAsync
    .mockImplementationOnce(setItemAsync.getMockImplementation())
    .mockRejectedValueOnce(new Error('The keychain is unavailable.'));
  await expect(openSecureStorage().setItem(KEY, LONG_VALUE)).rejects.toMatchObject({
    reason: 'storageFailed',
  });
  expect(await openSecureStorage().getItem(KEY)).toBe('previous');

  await openSecureStorage().clear();
  expect(keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a new installation deletes a value that survived in the keychain', async () => {
  await openSecureStorage().setItem(KEY, LONG_VALUE);
  await AsyncStorage.clear();
  expect(await openSecureStorage().getItem(KEY)).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a value with a missing chunk reads as absent', async () => {
  await openSecureStorage().setItem(KEY, LONG_VALUE);
  keychain.delete([...keychain.keys()][1]);
  expect(await openSecureStorage().getItem(KEY)).toBeNull();
});
