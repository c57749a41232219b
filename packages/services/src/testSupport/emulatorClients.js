import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { getAuth, inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../../../dev/control/connectToEmulators.js';
import { seedAccount } from '../../../../dev/control/seedAccount.js';
import { getEmulatorSettings } from '../../../../dev/fakes/getEmulatorSettings.js';
import { getStackPorts } from '../../../../dev/stack/environment.js';
import { createLazyBackend } from '../createLazyBackend.js';
import { createFirebaseServices } from '../firebase/createFirebaseServices.js';
import { parseBackendConfiguration } from '../parseBackendConfiguration.js';
import { startTcpProxy } from './startTcpProxy.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];

export const ports = getStackPorts();
export const admin = connectToEmulators(ports);

const openProxies = [];

export const createEmail = () => `${randomUUID()}@example.test`;

/** Creates an account with a head and a profile. */
export async function createAccount(options) {
  const email = createEmail();
  return { email, ...(await seedAccount({ ports, email, ...options })) };
}

/** Creates the Firebase adapters of one device, which reaches each emulator through a proxy. */
export async function openClient({ uid, identityProvider } = {}) {
  const proxies = {};
  const proxyPorts = {};
  for (const name of EMULATOR_NAMES) {
    proxies[name] = await startTcpProxy(ports[name]);
    proxyPorts[name] = proxies[name].port;
    openProxies.push(proxies[name]);
  }
  const appName = randomUUID();
  const secureStorage = { clear: jest.fn() };
  const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
  const backend = createLazyBackend(async () => ({ createBackend: createFirebaseServices }), {
    configuration: parseBackendConfiguration(getEmulatorSettings(proxyPorts)),
    persistence: inMemoryPersistence,
    appName,
    identityProvider,
    logger,
    secureStorage,
  });
  const signIn = async (userId) =>
    backend.auth.signInWithCustomToken(await admin.auth.createCustomToken(userId));
  if (uid) await signIn(uid);

  return {
    ...backend,
    logger,
    secureStorage,
    signIn,
    setReachable(isReachable, emulatorNames = EMULATOR_NAMES) {
      for (const name of emulatorNames) proxies[name].setReachable(isReachable);
    },
    /** Makes the next request refresh the ID token, as the passing of an hour does. */
    expireIdToken() {
      const { currentUser } = getAuth(getApps().find(({ name }) => name === appName));
      currentUser.stsTokenManager.expirationTime = 1;
    },
  };
}

/** Closes each test's clients, and the Admin SDK's connection after the last test. */
export function registerClientCleanup() {
  // Firebase Auth leaves a 30 s timer running after a failed request, which would delay Jest's exit.
  const originalSetTimeout = globalThis.setTimeout;
  globalThis.setTimeout = (...parameters) => originalSetTimeout(...parameters).unref();
  afterEach(async () => {
    await Promise.all(getApps().map(deleteApp));
    await Promise.all(openProxies.splice(0).map((proxy) => proxy.stop()));
  });
  afterAll(() => admin.firestore.terminate());
}
