import { ServiceError } from '@daysheaf/core';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

/**
 * Shows the Sign in with Apple sheet of iOS.
 * @param {string} hashedNonce Apple copies it into the token unchanged.
 * @returns {Promise<{idToken: string, authorizationCode: string}>}
 */
export async function requestAppleIdToken(hashedNonce) {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce: hashedNonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    return { idToken: identityToken, authorizationCode };
  } catch (cause) {
    const reason = cause.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'providerUnavailable';
    throw new ServiceError(reason, `Sign in with Apple failed with ${cause.code}.`, { cause });
  }
}
