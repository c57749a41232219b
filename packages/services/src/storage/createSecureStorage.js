import { ServiceError } from '@daysheaf/core';
import { createTaskQueue } from './createTaskQueue.js';
import { deleteSlot, readSlot, writeSlot } from './keychainSlots.js';

/**
 * The signed-in user's secrets. `auth.signOut` clears them.
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<void>} clear
 */

const SLOTS = [0, 1];

/**
 * Creates the secure storage on the iOS keychain or the Android keystore.
 *
 * A key has two slots, and a manifest in `storage` names the current one. A write fills the other
 * slot and then switches the manifest, so an interruption keeps the previous value. Keychain
 * entries can survive an uninstall and manifests cannot, so a new installation inherits no secret.
 * @param {import('./createScopedStorage.js').Storage} storage
 * @returns {SecureStorage}
 */
export function createSecureStorage(storage) {
  const manifests = storage.openScope('secrets');
  const enqueue = createTaskQueue();

  const readManifest = async (key) => JSON.parse((await manifests.getMany([key]))[0]);

  async function removeItem(key) {
    for (const slot of SLOTS) await deleteSlot(key, slot);
    await manifests.update([], () => ({ [key]: null }));
  }

  async function getItem(key) {
    const manifest = await readManifest(key);
    if (manifest) return readSlot(key, manifest);
    await removeItem(key);
    return null;
  }

  async function setItem(key, value) {
    const previousSlot = (await readManifest(key))?.slot ?? 1;
    const manifest = await writeSlot(key, 1 - previousSlot, value);
    await manifests.update([], () => ({ [key]: JSON.stringify(manifest) }));
    await deleteSlot(key, previousSlot);
  }

  async function clear() {
    for (const key of await manifests.getKeys()) await removeItem(key);
  }

  const serializeCalls =
    (operate) =>
    (...parameters) =>
      enqueue(() => operate(...parameters)).catch((cause) => {
        if (cause instanceof ServiceError) throw cause;
        throw new ServiceError('storageFailed', 'A secure storage operation failed.', { cause });
      });

  return {
    getItem: serializeCalls(getItem),
    setItem: serializeCalls(setItem),
    removeItem: serializeCalls(removeItem),
    clear: serializeCalls(clear),
  };
}
