/**
 * Creates the secure storage for a browser. A page has no keychain, so the values are in the
 * origin's IndexedDB, protected by the same-origin policy and not by encryption.
 * @param {import('./createScopedStorage.js').Storage} storage
 * @returns {import('./createSecureStorage.js').SecureStorage}
 */
export function createSecureStorage(storage) {
  const scope = storage.openScope('secrets');
  return {
    getItem: async (key) => (await scope.getMany([key]))[0],
    setItem: (key, value) => scope.update([], () => ({ [key]: value })),
    removeItem: (key) => scope.update([], () => ({ [key]: null })),
    clear: scope.clear,
  };
}
