import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { createSecureStorage } from '../storage/createSecureStorage';
import { createStorage } from '../storage/createStorage';
import { getItemAsync, keychain, setItemAsync } from '../testSupport/secureStoreMock.js';
import { createKeyVault } from './createKeyVault';
import { createScreenProtection } from './createScreenProtection';

jest.mock('expo-secure-store', () => require('../testSupport/secureStoreMock.js'));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

describe('keyVault', () => {
  const KEYS = [1, 2].map((number) => ({
    id: `key-${number}`,
    secret: new Uint8Array(32).fill(number),
  }));
  let localAuthentication;
  let secureStorage;
  let vault;

  beforeEach(async () => {
    keychain.clear();
    await AsyncStorage.clear();
    localAuthentication = { isAvailable: jest.fn(async () => true), authenticate: jest.fn() };
    secureStorage = createSecureStorage(createStorage());
    vault = createKeyVault({ localAuthentication, secureStorage });
    for (const key of KEYS) await vault.storeKeys([key]);
  });

  test('reads a secret only after the prompt has succeeded', async () => {
    getItemAsync.mockClear();
    localAuthentication.authenticate.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    expect((await vault.getState()).keyIds).toEqual(['key-1', 'key-2']);
    expect(await vault.readKeys({ promptMessage: 'Open' })).toBeNull();
    expect(getItemAsync.mock.calls.filter(([name]) => !name.startsWith('noteKeyIndex'))).toEqual(
      [],
    );

    expect(await vault.readKeys({ promptMessage: 'Open' })).toEqual(KEYS);
    expect(setItemAsync.mock.lastCall[2]).not.toHaveProperty('requireAuthentication');
  });

  test('without a screen lock it keeps no secret, and distrusts a later one', async () => {
    localAuthentication.isAvailable.mockResolvedValueOnce(false);
    expect(await vault.storeKeys(KEYS)).toBe(false);
    expect(await vault.getState()).toMatchObject({ keyIds: [], needsRegistration: true });
    expect([...keychain.keys()]).toEqual([expect.stringMatching(/^noteKeyIndex/)]);

    await vault.storeKeys(KEYS);
    expect((await vault.getState()).needsRegistration).toBe(false);
  });

  test('clearing the secure storage, as signing out does, removes the secrets', async () => {
    await secureStorage.clear();
    expect(keychain.size).toBe(0);
    expect((await vault.getState()).keyIds).toEqual([]);
  });
});

test('screenProtection uses the call of its platform, and reports inactivity', () => {
  const [start, stop] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });
  const onInactiveChange = jest.fn();
  const disable = createScreenProtection({ warn() {} }).enable(onInactiveChange);
  AppState.addEventListener.mock.lastCall[1]('inactive');
  expect([start, stop].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);

  disable();
  expect(stop).toHaveBeenCalledTimes(1);
  expect(onInactiveChange.mock.calls).toEqual([[true], [false]]);
});
