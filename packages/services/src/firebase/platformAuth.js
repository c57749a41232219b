import { getReactNativePersistence } from 'firebase/auth';
import { createIdentityProvider } from '../identity/createIdentityProvider.js';
import { signInWithIdentityProvider } from './signInWithIdentityProvider.js';

/**
 * Returns the persistence that keeps the session's tokens in the keychain or keystore.
 * @param {import('../storage/createSecureStorage.js').SecureStorage} secureStorage
 * @returns {import('firebase/auth').Persistence}
 */
export function createPersistence(secureStorage) {
  return getReactNativePersistence(secureStorage);
}

/**
 * Signs in with an ID token from the system's Apple sheet or from the system browser.
 * @param {import('firebase/auth').Auth} auth
 * @param {'apple' | 'google'} provider
 * @param {import('./createFunctionsClient.js').FunctionsClient} functionsClient
 * @returns {Promise<import('firebase/auth').UserCredential>}
 */
export function signInWithPlatformProvider(auth, provider, functionsClient) {
  return signInWithIdentityProvider(auth, provider, createIdentityProvider(functionsClient));
}
