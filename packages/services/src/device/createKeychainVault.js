import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';

const INDEX_ITEM = 'noteKeyIndex';
const EMPTY_INDEX = { keyIds: [], needsRegistration: false };

const getSecretItem = (id) => `noteKey.${id}`;

/**
 * Keeps the keys of locked notes behind the system prompt. Signing out removes them.
 * @typedef {object} KeyVault
 * @property {() => Promise<{keyIds: string[], needsRegistration: boolean, promptsToStore: boolean}>} getState
 *   `keyIds` are those that `readKeys` can return. With `needsRegistration`, anyone could have set up
 *   what the prompt checks, so it must not replace the passcode until `storeKeys` has run.
 * @property {(keys: {id: string, secret: Uint8Array}[]) => Promise<boolean>} storeKeys For use
 *   after the passcode was verified. False if the user refused or the device has no screen lock.
 * @property {(options: {promptMessage: string}) => Promise<{id: string, secret: Uint8Array}[] | null>} readKeys
 *   Shows the prompt. Null after a failed or cancelled attempt.
 */

/**
 * Creates the vault of a phone. `requireAuthentication` is not used, since it has no fallback to the
 * device passcode and loses its value when the enrolled biometrics change.
 * @param {{localAuthentication: object, secureStorage: object}} services
 * @returns {KeyVault}
 */
export function createKeychainVault({ localAuthentication, secureStorage }) {
  const readIndex = async () => JSON.parse(await secureStorage.getItem(INDEX_ITEM)) ?? EMPTY_INDEX;
  const writeIndex = (index) => secureStorage.setItem(INDEX_ITEM, JSON.stringify(index));

  return {
    getState: async () => ({ ...(await readIndex()), promptsToStore: false }),

    async storeKeys(keys) {
      const { keyIds } = await readIndex();
      if (!(await localAuthentication.isAvailable())) {
        await writeIndex({ keyIds: [], needsRegistration: true });
        for (const id of keyIds) await secureStorage.removeItem(getSecretItem(id));
        return false;
      }
      for (const { id, secret } of keys) {
        await secureStorage.setItem(getSecretItem(id), encodeBase64(secret));
      }
      const allKeyIds = new Set([...keyIds, ...keys.map(({ id }) => id)]);
      await writeIndex({ keyIds: [...allKeyIds], needsRegistration: false });
      return true;
    },

    async readKeys(promptOptions) {
      if (!(await localAuthentication.authenticate(promptOptions))) return null;
      const keys = [];
      for (const id of (await readIndex()).keyIds) {
        const value = await secureStorage.getItem(getSecretItem(id));
        if (value) keys.push({ id, secret: decodeBase64(value) });
      }
      return keys;
    },
  };
}
