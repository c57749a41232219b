const STORAGE_KEY = 'handledResponses';
const MAX_KEY_COUNT = 200;

// FNV-1a. An identifier can hold a provider's id of an event or message, which is not stored here.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return (hash >>> 0).toString(36);
}

// The date is that of the delivery, so it tells the firings of a repeating request apart.
const getResponseKey = ({ actionIdentifier, notification: { date, request } }) =>
  `${date}/${hashText(`${request.identifier}/${actionIdentifier}`)}`;

const splitKeys = (value) => value?.split(' ') ?? [];

/**
 * Creates a record of the handled responses, since one can arrive through the listener, the
 * cold-start getter and the Android task, and again after a relaunch.
 * @param {{storage: import('../storage/createScopedStorage.js').Storage, logger: object}} services
 * @returns {{runOnce: (response: object, handle: () => Promise<void>) => Promise<void>}} `runOnce`
 *   waits for a running duplicate. Only a success is recorded, so a duplicate retries a failure.
 */
export function createResponseLog({ storage, logger }) {
  const scope = storage.openScope('notifier');
  const runsByKey = new Map();
  const logFailure = (error) => logger.warn('notifications.responseLogFailed', error);

  async function runUnlessStored(key, handle) {
    const values = await scope.getMany([STORAGE_KEY]).catch(logFailure);
    if (splitKeys(values?.[0]).includes(key)) return;
    await handle();
    await scope
      .update([STORAGE_KEY], ([value]) => ({
        [STORAGE_KEY]: [...splitKeys(value), key].slice(-MAX_KEY_COUNT).join(' '),
      }))
      .catch(logFailure);
  }

  return {
    runOnce(response, handle) {
      const key = getResponseKey(response);
      const startRun = () => runUnlessStored(key, handle);
      runsByKey.set(key, runsByKey.get(key)?.catch(startRun) ?? startRun());
      return runsByKey.get(key);
    },
  };
}
