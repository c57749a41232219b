import { createBilling } from './createBilling.js';
import { createLazyBackend } from './createLazyBackend.js';
import { createLogger } from './createLogger.js';
import { createAppLifecycle } from './device/createAppLifecycle.js';
import { createAppUpdater } from './device/createAppUpdater';
import { createBrowser } from './device/createBrowser';
import { createClipboard } from './device/createClipboard.js';
import { createClock } from './device/createClock.js';
import { createKeyVault } from './device/createKeyVault';
import { createLocalAuthentication } from './device/createLocalAuthentication';
import { createNetworkMonitor } from './device/createNetworkMonitor';
import { createTabCoordinator } from './device/createTabCoordinator';
import { createFileSystem } from './device/createFileSystem';
import { createIdGenerator } from './device/createIdGenerator.js';
import { createLocale } from './device/createLocale';
import { createRandom } from './device/createRandom.js';
import { createScreenProtection } from './device/createScreenProtection';
import { createScreenWakeLock } from './device/createScreenWakeLock';
import { createSoundPlayer } from './device/createSoundPlayer';
import { createTextSharing } from './device/createTextSharing';
import { createDeviceCalendar } from './deviceCalendar/createDeviceCalendar';
import { createImages } from './images/createImages';
import { createBackgroundTask } from './notifications/createBackgroundTask';
import { createNotifier } from './notifications/createNotifier';
import { createSecureStorage } from './storage/createSecureStorage';
import { createStorage } from './storage/createStorage';

/**
 * Creates the adapters for Firebase and the device. Each interface is documented beside its
 * adapter. Firebase is downloaded and initialised at the first call that needs it.
 * @param {import('./parseBackendConfiguration.js').BackendConfiguration} configuration
 * @param {object} [options]
 * @param {import('./identity/createIdentityProvider.js').IdentityProvider} [options.identityProvider]
 *   Replaces the platform's own Apple and Google sign-in.
 * @returns {object} The `services` argument of `createApp` and `createStore`.
 */
export function createServices(configuration, { identityProvider } = {}) {
  const clock = createClock();
  const logger = createLogger(console);
  const storage = createStorage();
  const secureStorage = createSecureStorage(storage);
  const localAuthentication = createLocalAuthentication(secureStorage);
  const random = createRandom();
  const backend = createLazyBackend(() => import('./firebase/index.js'), {
    configuration,
    identityProvider,
    secureStorage,
    logger,
  });
  return {
    ...backend,
    appLifecycle: createAppLifecycle(),
    appUpdater: createAppUpdater(),
    backgroundTask: createBackgroundTask(logger),
    billing: createBilling(),
    browser: createBrowser(),
    clipboard: createClipboard(),
    clock,
    deviceCalendar: createDeviceCalendar(clock),
    fileSystem: createFileSystem(),
    idGenerator: createIdGenerator(),
    images: createImages(),
    keyVault: createKeyVault({ localAuthentication, secureStorage, random }),
    localAuthentication,
    locale: createLocale(),
    logger,
    networkMonitor: createNetworkMonitor(logger),
    notifier: createNotifier({ storage, clock, logger }),
    random,
    screenProtection: createScreenProtection(logger),
    screenWakeLock: createScreenWakeLock(logger),
    secureStorage,
    soundPlayer: createSoundPlayer(logger),
    storage,
    tabCoordinator: createTabCoordinator(),
    textSharing: createTextSharing(),
  };
}
