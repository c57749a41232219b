import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { requestAppleIdToken } from './requestAppleIdToken.js';
import { requestIdTokenInBrowser } from './requestIdTokenInBrowser.js';

/**
 * @typedef {object} IdentityProvider
 * @property {(provider: 'apple' | 'google') => Promise<{idToken: string, rawNonce?: string, appleGrant?: object}>} requestIdToken
 *   Lets the user sign in at the provider. Rejects with `cancelled` or `providerUnavailable`.
 */

const NONCE_BYTE_COUNT = 32;

async function createNonce() {
  const bytes = getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const rawNonce = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { rawNonce, hashedNonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce) };
}

/**
 * Creates the identity provider for phones: the system sheet for Apple on iOS, and the system
 * browser otherwise.
 * @param {import('../firebase/createFunctionsClient.js').FunctionsClient} functionsClient
 * @returns {IdentityProvider}
 */
export function createIdentityProvider(functionsClient) {
  return {
    async requestIdToken(provider) {
      const nonce = await createNonce();
      const isNative = provider === 'apple' && Platform.OS === 'ios';
      const { idToken, authorizationCode } = isNative
        ? await requestAppleIdToken(nonce.hashedNonce)
        : await requestIdTokenInBrowser(functionsClient, { provider, ...nonce });
      const appleGrant = { type: isNative ? 'appCode' : 'browserCode', value: authorizationCode };
      return { idToken, rawNonce: nonce.rawNonce, ...(provider === 'apple' && { appleGrant }) };
    },
  };
}
