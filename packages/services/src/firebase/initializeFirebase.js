import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import {
  initializeFirestore as initializeLiteFirestore,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

const FUNCTIONS_REGION = 'us-central1';

/**
 * @typedef {object} Firebase
 * @property {import('firebase/auth').Auth} auth
 * @property {import('firebase/firestore/lite').Firestore} liteFirestore Has no cache and no write
 *   queue, so each request either reaches the server or fails.
 * @property {import('firebase/firestore').Firestore} realtimeFirestore For listeners only.
 * @property {import('firebase/functions').Functions} functions
 */

function getFirestoreSettings(origin) {
  if (!origin) return {};
  const { host, protocol } = new URL(origin);
  return { host, ssl: protocol === 'https:' };
}

/**
 * Creates one Firebase app, whose services share its session.
 * @param {import('../parseBackendConfiguration.js').BackendConfiguration} configuration
 * @param {{persistence: import('firebase/auth').Persistence, appName?: string}} options
 * @returns {Firebase}
 */
export function initializeFirebase(configuration, { persistence, appName }) {
  const { authOrigin, firestoreOrigin, functionsOrigin, ...appOptions } = configuration;
  // At its default level, Firestore logs the whole body of a failed write. The `setLogLevel` of
  // firebase/app is not enough: a phone bundle holds two copies of Firebase's logger.
  setLogLevel('silent');
  setLiteLogLevel('silent');
  const app = initializeApp(appOptions, appName);
  const auth = initializeAuth(app, { persistence });
  if (authOrigin) connectAuthEmulator(auth, authOrigin, { disableWarnings: true });
  return {
    auth,
    liteFirestore: initializeLiteFirestore(app, getFirestoreSettings(firestoreOrigin)),
    realtimeFirestore: initializeFirestore(app, getFirestoreSettings(firestoreOrigin)),
    functions: getFunctions(
      app,
      functionsOrigin
        ? `${functionsOrigin}/${appOptions.projectId}/${FUNCTIONS_REGION}`
        : FUNCTIONS_REGION,
    ),
  };
}
