import { ServiceError } from '@daysheaf/core';
import { FORMAT_VERSION, IDENTITY_KEY } from './storageFormat.js';

const getScopeName = (uid) => `user-${uid}`;

async function readOrCreateIdentity(scope, idGenerator) {
  let [identity] = await scope.getMany([IDENTITY_KEY]);
  if (identity !== null) return identity;
  const newIdentity = { formatVersion: FORMAT_VERSION, storeId: idGenerator.createId() };
  await scope.update([IDENTITY_KEY], ([storedIdentity]) => {
    identity = storedIdentity ?? JSON.stringify(newIdentity);
    return { [IDENTITY_KEY]: identity };
  });
  return identity;
}

/**
 * Opens a user's storage scope, creating it if necessary. Its `update` rejects with `storeClosed`
 * once another tab has removed or migrated the scope, so a late write leaves nothing behind.
 * @param {{storage: object, idGenerator: object}} services
 * @param {string} uid
 * @returns {Promise<{getMany: Function, getKeys: Function, update: Function, isCurrent: Function}>}
 *   Rejects with `unsupportedFormat`, without writing, if the scope has another format version.
 */
export async function openUserScope({ storage, idGenerator }, uid) {
  const scope = storage.openScope(getScopeName(uid));
  const identity = await readOrCreateIdentity(scope, idGenerator);
  const { formatVersion } = JSON.parse(identity);
  if (formatVersion !== FORMAT_VERSION) {
    throw new ServiceError(
      'unsupportedFormat',
      `Stored formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}.`,
    );
  }

  return {
    getMany: async (keys) => (keys.length === 0 ? [] : scope.getMany(keys)),
    getKeys: (prefix) => scope.getKeys(prefix),
    isCurrent: async () => (await scope.getMany([IDENTITY_KEY]))[0] === identity,
    update: (keys, transform) =>
      scope.update([IDENTITY_KEY, ...keys], ([storedIdentity, ...values]) => {
        if (storedIdentity === identity) return transform(values);
        throw new ServiceError('storeClosed', 'The storage scope was removed or migrated.');
      }),
  };
}

/**
 * Removes everything that the device stores for a user.
 * @param {{storage: object}} services
 * @param {string} uid
 * @returns {Promise<void>}
 */
export function clearUserScope({ storage }, uid) {
  return storage.openScope(getScopeName(uid)).clear();
}
