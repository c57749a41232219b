import {
  createMemoryBackend,
  createMemoryServices,
  createMemoryTabGroup,
} from '../../../../dev/fakes/memoryServices.js';
import {
  createRecord,
  createStore,
  restoreSession,
  selectRecord,
  selectRecords,
  signInWithProvider,
  startBackgroundWork,
  stopBackgroundWork,
  updateRecord,
} from '../../index.js';

export const EMAIL = 'user@example.test';
export const START_MS = Date.parse('2027-02-01T10:00:00Z');

/** Runs all work that is due within `durationMs` of fake time. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/**
 * Gives each test of the file new fake timers that start at `START_MS`. Real timers are never
 * restored, since a sync that outlives its test would then poll for ever.
 */
export function useFakeTime() {
  beforeEach(() => jest.useFakeTimers({ now: START_MS }));
}

/** Returns `{backend, account}`, where `account` is the one that `signInDevice` uses. */
export function createServer() {
  const backend = createMemoryBackend();
  return { backend, account: backend.getAccount(EMAIL) };
}

/** Returns `count` entries for `saveRecords` or `account.writeRecords`, with ids from `task-0`. */
export function createTaskEntries(count, getFields = () => ({})) {
  return Array.from({ length: count }, (unused, index) => ({
    collection: 'tasks',
    id: `task-${index}`,
    fields: { title: `Task ${index}`, ...getFields(index) },
  }));
}

/** Starts an app instance as far as the first paint. `options` go to `createMemoryServices`. */
export async function restoreDevice(
  { tabGroup = createMemoryTabGroup(), ...options } = {},
  startupCollections,
) {
  const services = createMemoryServices({
    identityEmail: EMAIL,
    tabCoordinator: tabGroup.createCoordinator(),
    ...options,
  });
  const { dispatch, getState, subscribe } = createStore(services);
  const { backend, storage, credentials, networkMonitor, clock } = services;
  const persistentOptions = { backend, storage, credentials, networkMonitor, clock, tabGroup };
  const select = (selector, ...parameters) => selector(getState(), ...parameters);

  async function run(thunk) {
    const result = await dispatch(thunk);
    await advanceTime();
    return result;
  }

  await dispatch(restoreSession(startupCollections));
  return {
    services,
    persistentOptions,
    dispatch,
    select,
    subscribe,
    /** Dispatches `thunk` and lets the sync that it causes finish. */
    run,
    addTask: (fields) => run(createRecord({ collection: 'tasks', fields })),
    updateTask: (id, changes) => run(updateRecord({ collection: 'tasks', id, changes })),
    getTask: (id) => select(selectRecord, 'tasks', id),
    listTitles: () =>
      select(selectRecords, 'tasks')
        .map(({ title }) => title)
        .sort(),
    async setOnline(isOnline) {
      networkMonitor.setOnline(isOnline);
      await advanceTime();
    },
    openTab: () => startDevice(persistentOptions),
    restart() {
      dispatch(stopBackgroundWork());
      return startDevice(persistentOptions);
    },
  };
}

/** Starts an app instance with its background work. */
export async function startDevice(options) {
  const device = await restoreDevice(options);
  await device.run(startBackgroundWork());
  return device;
}

/** Starts a new device and signs in. */
export async function signInDevice(options) {
  const device = await startDevice(options);
  await device.run(signInWithProvider('google'));
  return device;
}
