import { openDB, unwrap } from 'idb';
import { createScopedStorage } from './createScopedStorage.js';

const DATABASE_NAME = 'daysheaf';
const DATABASE_VERSION = 1;
const STORE_NAME = 'values';

const createPrefixRange = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
const readValues = (store, keys) =>
  Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));

// A request that fails aborts its transaction, which `done` reports; a call that throws does not.
function writeChanges(store, changes) {
  const rawStore = unwrap(store);
  try {
    for (const [key, value] of changes) {
      if (value === null) rawStore.delete(key);
      else rawStore.put(value, key);
    }
  } catch (error) {
    rawStore.transaction.abort();
    throw error;
  }
}

/**
 * Creates the storage on IndexedDB. Each operation is one transaction, so it is atomic across tabs.
 * @returns {import('./createScopedStorage.js').Storage}
 */
export function createStorage() {
  let databasePromise;
  const resetConnection = () => (databasePromise = undefined);

  function openDatabase() {
    databasePromise ??= openDB(DATABASE_NAME, DATABASE_VERSION, {
      upgrade: (database) => database.createObjectStore(STORE_NAME),
      blocking(currentVersion, blockedVersion, event) {
        event.target.close();
        resetConnection();
      },
      terminated: resetConnection,
    }).catch((error) => {
      resetConnection();
      throw error;
    });
    return databasePromise;
  }

  async function runTransaction(mode, operate) {
    const database = await openDatabase();
    const transaction = database.transaction(STORE_NAME, mode, { durability: 'strict' });
    const [result] = await Promise.all([operate(transaction.store), transaction.done]);
    return result;
  }

  const { openScope } = createScopedStorage({
    getMany: (keys) => runTransaction('readonly', (store) => readValues(store, keys)),
    getKeys: (prefix) =>
      runTransaction('readonly', (store) => store.getAllKeys(createPrefixRange(prefix))),
    update: (keys, transform) =>
      runTransaction('readwrite', async (store) =>
        writeChanges(store, transform(await readValues(store, keys))),
      ),
    deleteByPrefix: (prefix) =>
      runTransaction('readwrite', (store) => store.delete(createPrefixRange(prefix))),
    isFullError: (error) => error.name === 'QuotaExceededError',
  });

  return {
    openScope(name) {
      // Eviction would lose unsent edits. Firefox prompts for this, so it waits for a sign-in.
      if (name.startsWith('user-')) navigator.storage.persist();
      return openScope(name);
    },
  };
}
