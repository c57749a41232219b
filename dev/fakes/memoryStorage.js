import { ServiceError } from '@daysheaf/core';

/**
 * Creates the storage service in memory. `dump()` returns `{scopeName: {key: value}}`, which is
 * also the form of `initialScopes`. After `failWrites(reason)` every write rejects with that
 * reason, until `failWrites(null)`.
 * @param {Record<string, Record<string, string>>} [initialScopes]
 * @returns {object}
 */
export function createMemoryStorage(initialScopes = {}) {
  const scopes = new Map(
    Object.entries(initialScopes).map(([name, values]) => [name, new Map(Object.entries(values))]),
  );
  let writeFailureReason = null;

  function assertWritable() {
    if (writeFailureReason) throw new ServiceError(writeFailureReason, 'Writes are set to fail.');
  }

  function openScope(name) {
    if (!scopes.has(name)) scopes.set(name, new Map());
    const values = scopes.get(name);
    const readValues = (keys) => keys.map((key) => values.get(key) ?? null);
    return {
      getMany: async (keys) => readValues(keys),
      getKeys: async (prefix = '') =>
        [...values.keys()].filter((key) => key.startsWith(prefix)).sort(),
      async update(keys, transform) {
        const changes = transform(readValues(keys));
        assertWritable();
        for (const [key, value] of Object.entries(changes)) {
          if (value === null) values.delete(key);
          else values.set(key, value);
        }
      },
      async clear() {
        assertWritable();
        values.clear();
      },
    };
  }

  return {
    openScope,
    dump: () =>
      Object.fromEntries([...scopes].map(([name, values]) => [name, Object.fromEntries(values)])),
    failWrites(reason) {
      writeFailureReason = reason;
    },
  };
}
