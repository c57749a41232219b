import { createKeychainVault } from '../../packages/services/src/device/createKeychainVault.js';
import { createMemoryBackend } from './memoryBackend.js';
import { createMemoryClients } from './memoryClients.js';
import { createMemoryNotifier } from './memoryNotifier.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createMemoryTabGroup } from './memoryTabs.js';

export { connectMemoryMailbox } from './memoryMailCallables.js';
export { MemoryProvider } from './memoryProvider.js';
export { createMemoryBackend, createMemoryNotifier, createMemoryStorage, createMemoryTabGroup };

let createdIdCount = 0;

function createEventSource() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createAppLifecycle() {
  const exitGuards = new Set();
  const { emit, subscribe } = createEventSource();
  let currentState = 'active';
  return {
    subscribe,
    getState: () => currentState,
    emit(state) {
      currentState = state;
      emit(state);
    },
    isExitPrevented: () => exitGuards.size > 0,
    preventExit() {
      const releaseGuard = () => void exitGuards.delete(releaseGuard);
      exitGuards.add(releaseGuard);
      return releaseGuard;
    },
  };
}

function createNetworkMonitor() {
  const { emit, subscribe } = createEventSource();
  let isOnline = true;
  return {
    subscribe,
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

function createSecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createBackgroundTask() {
  const backgroundTask = {
    setHandler(handler) {
      backgroundTask.run = handler;
    },
  };
  return backgroundTask;
}

function createSoundPlayer() {
  const plays = [];
  return {
    plays,
    play(sound, options) {
      const play = { sound, ...options, isStopped: false };
      plays.push(play);
      return () => void (play.isStopped = true);
    },
  };
}

function createLogger() {
  const entries = [];
  const createMethod = (level) => (eventName, error, fields) => {
    entries.push({ level, eventName, error, fields });
  };
  return {
    entries,
    info: createMethod('info'),
    warn: createMethod('warn'),
    error: createMethod('error'),
  };
}

/**
 * Creates every service of one app instance in memory. Tests also get `backend`, `credentials`,
 * `networkMonitor.setOnline(boolean)`, `appLifecycle.emit(state)`,
 * `appLifecycle.isExitPrevented()`, `backgroundTask.run()`, `soundPlayer.plays` and
 * `logger.entries`.
 * Another device shares `backend`. A restart also shares `storage` and `credentials`, and another
 * tab also takes its `tabCoordinator` from the same `createMemoryTabGroup()`.
 * @param {object} [options] Its other properties replace the services of the same name.
 * @param {object} [options.backend]
 * @param {{session: object | null}} [options.credentials]
 * @param {string} [options.identityEmail] The address that Apple and Google sign-in return.
 * @returns {object}
 */
export function createMemoryServices({
  backend: sharedBackend,
  credentials = { session: null },
  identityEmail = 'user@example.test',
  ...overrides
} = {}) {
  const deviceServices = {
    storage: createMemoryStorage(),
    secureStorage: createSecureStorage(),
    tabCoordinator: createMemoryTabGroup().createCoordinator(),
    networkMonitor: createNetworkMonitor(),
    appLifecycle: createAppLifecycle(),
    appUpdater: { platform: 'ios', installedVersion: '1.0.0', startUpdate: async () => {} },
    clock: {
      now: () => Date.now(),
      getMonotonicTime: () => performance.now(),
      getTimeZone: () => 'Europe/Berlin',
    },
    locale: {
      getSettings: () => ({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }),
    },
    idGenerator: { createId: () => `id-${++createdIdCount}` },
    random: { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    deviceCalendar: { getPermission: async () => 'unavailable' },
    browser: {
      accountReturnUrl: 'daysheaf://account-callback',
      openConsentPage: async () => ({ connection: 'code' }),
      openUrl: async () => {},
    },
    clipboard: { copyText: async () => true, readText: async () => '' },
    textSharing: { shareText: async () => true },
    images: {
      pickImage: async () => null,
      scaleImage: async (dataUrl) => dataUrl.split(',')[1],
      scaleImageFile: async (bytes) => btoa(String.fromCharCode(...bytes)),
    },
    fileSystem: {
      pickFiles: async () => [],
      pickDirectory: async () => [],
      subscribeToDrops: () => () => {},
      pickAttachments: async () => {},
      saveFile: async () => {},
      openFile: async () => {},
      createFileWriter: () => ({ write() {}, save: async () => {}, discard() {} }),
      removeSharedFile() {},
      removePickedFiles() {},
    },
    localAuthentication: { isAvailable: async () => true, authenticate: async () => true },
    backgroundTask: createBackgroundTask(),
    soundPlayer: createSoundPlayer(),
    screenProtection: { enable: () => () => {} },
    screenWakeLock: { acquire: () => () => {} },
    logger: createLogger(),
    ...overrides,
  };
  const { clock, networkMonitor } = deviceServices;
  const backend = sharedBackend ?? createMemoryBackend({ getNowMs: () => clock.now() });
  return {
    backend,
    credentials,
    ...createMemoryClients(backend, { credentials, identityEmail, networkMonitor, clock }),
    notifier: createMemoryNotifier({ clock }),
    keyVault: createKeychainVault(deviceServices),
    ...deviceServices,
  };
}
