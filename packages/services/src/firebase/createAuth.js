import { ServiceError } from '@daysheaf/core';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { requestAppleGrant } from './requestAppleGrant.js';
import {
  linkWithIdentityProvider,
  reauthenticateWithAppleToken,
  signInWithIdentityProvider,
} from './signInWithIdentityProvider.js';
import { toServiceError } from './toServiceError.js';

/** @typedef {{uid: string, email: string | null}} User */

/**
 * @typedef {object} Auth
 * @property {() => Promise<User | null>} getCurrentUser
 * @property {(customToken: string) => Promise<User>} signInWithCustomToken
 * @property {(provider: 'apple' | 'google') => Promise<User>} signInWithProvider Also rejects with
 *   `cancelled`, `popupBlocked`, `providerUnavailable` or `useEmailCode`.
 * @property {() => Promise<import('./requestAppleGrant.js').AppleGrant>} requestAppleGrant
 *   Also rejects with `appleNotConfirmed`, with `details.problem`.
 * @property {(provider: 'apple' | 'google') => Promise<User>} linkProvider Adds an identity to the
 *   current user. Rejects as `signInWithProvider` does, or with `identityInUse` or `alreadyLinked`.
 * @property {() => Promise<void>} signOut Deletes the tokens and clears the secure storage.
 */

// An unverified address does not sign in to the account.
const toUser = (user) => user && { uid: user.uid, email: user.emailVerified ? user.email : null };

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
  {
    functionsClient,
    identityProvider,
    secureStorage,
    signInWithPlatformProvider,
    linkPlatformProvider,
    reauthenticateWithApple,
  },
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
    requestAppleGrant: () =>
      requestAppleGrant(auth, (user) =>
        identityProvider
          ? reauthenticateWithAppleToken(user, identityProvider)
          : reauthenticateWithApple(user, functionsClient),
      ),
    async linkProvider(provider) {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user) throw new ServiceError('unauthenticated', 'There is no session to link to.');
      return completeSignIn(
        identityProvider
          ? linkWithIdentityProvider(user, provider, identityProvider)
          : linkPlatformProvider(user, provider, functionsClient),
        'providerUnavailable',
      );
    },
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
