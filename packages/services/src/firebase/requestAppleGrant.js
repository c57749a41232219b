import { ServiceError } from '@daysheaf/core';
import { reload } from 'firebase/auth';
import { toServiceError } from './toServiceError.js';

/**
 * What `deleteAccount` needs to revoke the user's authorization at Apple.
 * @typedef {{type: 'appCode' | 'browserCode' | 'accessToken', value: string}} AppleGrant
 */

const hasAppleSignIn = (user) =>
  user.providerData.some(({ providerId }) => providerId === 'apple.com');

/**
 * Has a user with Apple sign-in confirm it. The SDK's `revokeAccessToken` is not used: it accepts
 * no authorization code, and cannot be retried once the user is deleted.
 * @param {import('firebase/auth').Auth} auth
 * @param {(user: import('firebase/auth').User) => Promise<AppleGrant>} reauthenticate
 * @returns {Promise<AppleGrant | null>} Null without Apple sign-in.
 */
export async function requestAppleGrant(auth, reauthenticate) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) throw new ServiceError('unauthenticated', 'There is no session.');
  // Another device can have linked Apple. Reloading always would make browsers block the pop-up.
  if (!hasAppleSignIn(user)) {
    await reload(user).catch((error) => {
      throw toServiceError(error);
    });
  }
  if (!hasAppleSignIn(user)) return null;
  try {
    const grant = await reauthenticate(user);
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
