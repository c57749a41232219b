import { readFile } from 'node:fs/promises';
import { connectToEmulators } from '../../dev/control/connectToEmulators.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import { getStackPath } from '../../dev/stack/paths.js';

async function readDocumentTree(reference) {
  const entries = [[reference.path, (await reference.get()).data()]];
  for (const collection of await reference.listCollections()) {
    for (const child of await collection.listDocuments()) {
      entries.push(...(await readDocumentTree(child)));
    }
  }
  return entries;
}

/** Resolves to the data of every Firestore document of a user, by its path below the user's. */
export async function readUserDocuments(email) {
  const { auth, firestore } = connectToEmulators(getStackPorts());
  const userPath = `users/${(await auth.getUserByEmail(email)).uid}`;
  const entries = await readDocumentTree(firestore.doc(userPath));
  return Object.fromEntries(entries.map(([path, data]) => [path.slice(userPath.length + 1), data]));
}

/** Resolves to the log of the emulators and the functions. */
export const readServerLog = () => readFile(getStackPath('backend/emulators.log'), 'utf8');

/** Resolves to the content of each place in which a page can keep data, as text. */
export const readPageData = (page) =>
  page.evaluate(async () => {
    const serialise = (data) =>
      JSON.stringify(data, (key, value) => {
        if (value instanceof Map || value instanceof Set) return [...value];
        const isBinary = value instanceof ArrayBuffer || ArrayBuffer.isView(value);
        return isBinary ? new TextDecoder().decode(value) : value;
      });
    const runRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    async function readDatabase({ name }) {
      const database = await runRequest(indexedDB.open(name));
      const requests = [...database.objectStoreNames].flatMap((storeName) => {
        const store = database.transaction(storeName).objectStore(storeName);
        return [store.getAllKeys(), store.getAll()];
      });
      return Promise.all(requests.map(runRequest)).finally(() => database.close());
    }

    async function readCache(name) {
      const cache = await caches.open(name);
      const readEntry = async (request) => [request.url, await (await cache.match(request)).text()];
      return Promise.all((await cache.keys()).map(readEntry));
    }

    // The app exposes no store, so it is taken from the props of its provider.
    function findStore() {
      const root = document.getElementById('root');
      const rootKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
      let fiber = root[rootKey].stateNode.current;
      const siblings = [];
      while (!fiber.memoizedProps?.store?.getState) {
        if (fiber.sibling) siblings.push(fiber.sibling);
        fiber = fiber.child ?? siblings.pop();
      }
      return fiber.memoizedProps.store;
    }

    const historyUrls = window.navigation.entries().map(({ url }) => url);
    return {
      indexedDB: serialise(await Promise.all((await indexedDB.databases()).map(readDatabase))),
      localStorage: serialise({ ...localStorage }),
      sessionStorage: serialise({ ...sessionStorage }),
      cacheStorage: serialise(await Promise.all((await caches.keys()).map(readCache))),
      history: serialise([historyUrls, history.state, document.title]),
      state: serialise(findStore().getState()),
    };
  });
