import { ServiceError } from '@daysheaf/core';
import { toServiceError } from './toServiceError.js';

/**
 * What `deleteAccount` needs to revoke the user's authorization at Apple.
 * @typedef {{type: 'appCode' | 'browserCode' | 'accessToken', value: string}} AppleGrant
 */

/**
 * Has a user with Apple sign-in confirm it. The SDK's `revokeAccessToken` is not used: it accepts
 * no authorization code, and cannot be retried once the user is deleted.
 * @param {import('firebase/auth').Auth} auth
 * @param {(user: import('firebase/auth').User) => Promise<AppleGrant>} reauthenticate
 * @returns {Promise<AppleGrant>}
 */
export async function requestAppleGrant(auth, reauthenticate) {
  await auth.authStateReady();
  if (!auth.currentUser) throw new ServiceError('unauthenticated', 'There is no session.');
  try {
    const grant = await reauthenticate(auth.currentUser);
    if (grant?.value) return grant;
    throw new ServiceError('providerUnavailable', 'Apple gave no code or access token.');
  } catch (cause) {
    const isMismatch = cause.code === 'auth/user-mismatch';
    throw new ServiceError('appleNotConfirmed', 'Reauthentication with Apple failed.', {
      details: { problem: isMismatch ? 'differentAccount' : toServiceError(cause).reason },
      cause,
    });
  }
}
