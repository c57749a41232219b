import { getReactNativePersistence } from 'firebase/auth';
import { createIdentityProvider } from '../identity/createIdentityProvider.js';
import {
  linkWithIdentityProvider,
  reauthenticateWithAppleToken,
  signInWithIdentityProvider,
} from './signInWithIdentityProvider.js';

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

/**
 * Obtains Apple's authorization code from the system's sheet or from the system browser.
 * @param {import('firebase/auth').User} user
 * @param {import('./createFunctionsClient.js').FunctionsClient} functionsClient
 * @returns {Promise<import('./requestAppleGrant.js').AppleGrant>}
 */
export function reauthenticateWithApple(user, functionsClient) {
  return reauthenticateWithAppleToken(user, createIdentityProvider(functionsClient));
}

/**
 * Links an identity from the system's Apple sheet or from the system browser to `user`.
 * @param {import('firebase/auth').User} user
 * @param {'apple' | 'google'} provider
 * @param {import('./createFunctionsClient.js').FunctionsClient} functionsClient
 * @returns {Promise<import('firebase/auth').UserCredential>}
 */
export function linkPlatformProvider(user, provider, functionsClient) {
  return linkWithIdentityProvider(user, provider, createIdentityProvider(functionsClient));
}
