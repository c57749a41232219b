import { ServiceError } from '@daysheaf/core';

/**
 * A namespace of string values. A failure rejects with `storageFull` or `storageFailed`.
 * @typedef {object} StorageScope
 * @property {(keys: string[]) => Promise<(string | null)[]>} getMany
 * @property {(prefix?: string) => Promise<string[]>} getKeys In ascending order.
 * @property {(keys: string[], transform: (values: (string | null)[]) => Record<string, string | null>) => Promise<void>} update
 *   Reads `keys` and writes the result of the synchronous `transform`, atomically. The result may
 *   hold any key; null deletes. If `transform` throws, `update` rejects with the same error.
 * @property {() => Promise<void>} clear
 */

/** @typedef {{openScope: (name: string) => StorageScope}} Storage */

/**
 * A platform's key-value database, without namespaces.
 * @typedef {object} StorageDriver
 * @property {(keys: string[]) => Promise<(string | null)[]>} getMany
 * @property {(prefix: string) => Promise<string[]>} getKeys
 * @property {(keys: string[], transform: (values: (string | null)[]) => [string, string | null][]) => Promise<void>} update
 * @property {(prefix: string) => Promise<void>} deleteByPrefix
 * @property {(error: Error) => boolean} isFullError
 */

/**
 * Adds namespaces and error reasons to a driver.
 * @param {StorageDriver} driver
 * @returns {Storage}
 */
export function createScopedStorage(driver) {
  function throwStorageError(cause) {
    const reason = driver.isFullError(cause) ? 'storageFull' : 'storageFailed';
    throw new ServiceError(reason, 'A device storage operation failed.', { cause });
  }

  function openScope(name) {
    const scopePrefix = `${encodeURIComponent(name)}/`;
    const qualifyKey = (key) => scopePrefix + key;
    return {
      getMany: (keys) => driver.getMany(keys.map(qualifyKey)).catch(throwStorageError),
      async getKeys(prefix = '') {
        const keys = await driver.getKeys(qualifyKey(prefix)).catch(throwStorageError);
        return keys.map((key) => key.slice(scopePrefix.length));
      },
      async update(keys, transform) {
        let isTransforming = false;
        try {
          await driver.update(keys.map(qualifyKey), (values) => {
            isTransforming = true;
            const changes = Object.entries(transform(values));
            isTransforming = false;
            return changes.map(([key, value]) => [qualifyKey(key), value]);
          });
        } catch (error) {
          if (isTransforming) throw error;
          throwStorageError(error);
        }
      },
      clear: () => driver.deleteByPrefix(scopePrefix).catch(throwStorageError),
    };
  }

  return { openScope };
}
