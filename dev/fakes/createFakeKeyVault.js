import { createKeychainVault } from '../../packages/services/src/device/createKeychainVault.js';

const KEYCHAIN_OPTIONS = { secret: new Uint8Array(32), purpose: 'fakeKeychain' };

const loadEncryption = () => import('@daysheaf/core/encryption');

/**
 * Creates a phone's `KeyVault` behind the fake prompt. Its keychain is the device's secure storage
 * under a constant key, so that a secret found in a browser's storage is always a leak of the app.
 * @param {{localAuthentication: object, secureStorage: object, random: object}} services
 * @returns {object}
 */
export function createFakeKeyVault({ localAuthentication, secureStorage, random }) {
  const keychain = {
    removeItem: secureStorage.removeItem,
    async getItem(key) {
      const envelope = await secureStorage.getItem(key);
      return envelope && (await loadEncryption()).decryptText(envelope, KEYCHAIN_OPTIONS);
    },
    async setItem(key, value) {
      const { encrypt } = await loadEncryption();
      await secureStorage.setItem(key, encrypt(value, { ...KEYCHAIN_OPTIONS, random }));
    },
  };
  return createKeychainVault({ localAuthentication, secureStorage: keychain });
}
