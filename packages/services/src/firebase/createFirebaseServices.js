import { createAuth } from './createAuth.js';
import { createFunctionsClient } from './createFunctionsClient.js';
import { createRecordBackend } from './createRecordBackend.js';
import { initializeFirebase } from './initializeFirebase.js';
import { listenToHead } from './listenToHead.js';

/**
 * Initialises Firebase and creates its adapters. This module also loads in Node.
 * @param {object} options
 * @param {import('../parseBackendConfiguration.js').BackendConfiguration} options.configuration
 * @param {import('firebase/auth').Persistence} options.persistence
 * @param {Function} options.signInWithPlatformProvider
 * @param {Function} options.linkPlatformProvider
 * @param {Function} options.reauthenticateWithApple
 * @param {import('../identity/createIdentityProvider.js').IdentityProvider} [options.identityProvider]
 * @param {import('../storage/createSecureStorage.js').SecureStorage} options.secureStorage
 * @param {string} [options.appName] Distinguishes several clients in one process.
 * @returns {{auth: object, functionsClient: object, recordBackend: object, listenToHead: Function}}
 */
export function createFirebaseServices({ configuration, persistence, appName, ...authOptions }) {
  const firebase = initializeFirebase(configuration, { persistence, appName });
  const functionsClient = createFunctionsClient(firebase);
  return {
    auth: createAuth(firebase, { ...authOptions, functionsClient }),
    functionsClient,
    recordBackend: createRecordBackend(firebase),
    listenToHead: (uid, onHead, onError) => listenToHead(firebase, { uid, onHead, onError }),
  };
}
