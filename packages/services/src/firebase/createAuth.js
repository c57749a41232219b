import { signInWithCustomToken, signOut } from 'firebase/auth';
import { signInWithIdentityProvider } from './signInWithIdentityProvider.js';
import { toServiceError } from './toServiceError.js';

/** @typedef {{uid: string, email: string | null}} User */

/**
 * @typedef {object} Auth
 * @property {() => Promise<User | null>} getCurrentUser
 * @property {(customToken: string) => Promise<User>} signInWithCustomToken
 * @property {(provider: 'apple' | 'google') => Promise<User>} signInWithProvider Also rejects with
 *   `cancelled`, `popupBlocked`, `providerUnavailable` or `useEmailCode`.
 * @property {() => Promise<void>} signOut Deletes the tokens and clears the secure storage.
 */

const toUser = (user) => user && { uid: user.uid, email: user.email };

async function completeSignIn(credentialPromise, defaultReason) {
  try {
    return toUser((await credentialPromise).user);
  } catch (error) {
    throw toServiceError(error, defaultReason);
  }
}

/**
 * Creates the adapter for Firebase Authentication.
 * @param {import('./initializeFirebase.js').Firebase} firebase
 * @param {object} options See `createFirebaseServices`.
 * @returns {Auth}
 */
export function createAuth(
  { auth },
  { functionsClient, identityProvider, secureStorage, signInWithPlatformProvider },
) {
  return {
    async getCurrentUser() {
      await auth.authStateReady();
      return toUser(auth.currentUser);
    },
    signInWithCustomToken: (customToken) =>
      completeSignIn(signInWithCustomToken(auth, customToken)),
    signInWithProvider: (provider) =>
      completeSignIn(
        identityProvider
          ? signInWithIdentityProvider(auth, provider, identityProvider)
          : signInWithPlatformProvider(auth, provider, functionsClient),
        'providerUnavailable',
      ),
    async signOut() {
      try {
        await signOut(auth);
        await secureStorage.clear();
      } catch (error) {
        throw toServiceError(error, 'storageFailed');
      }
    },
  };
}
