import { PROVIDER_SIGN_IN } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { runBrowserSession } from '../device/runBrowserSession.js';

/**
 * Signs in at the provider in the system browser. The provider redirects to a function, which
 * hands the app a one-time code. Any app can register the return URL's scheme, so the code is
 * redeemable only together with `rawNonce`.
 * @param {import('../firebase/createFunctionsClient.js').FunctionsClient} functionsClient
 * @param {{provider: 'apple' | 'google', rawNonce: string, hashedNonce: string}} options
 * @returns {Promise<{idToken: string, authorizationCode?: string}>}
 */
export async function requestIdTokenInBrowser(
  functionsClient,
  { provider, rawNonce, hashedNonce },
) {
  const { authorizationUrl } = await functionsClient.call('startProviderSignIn', {
    provider,
    codeChallenge: hashedNonce,
  });
  const { code, error } = await runBrowserSession(authorizationUrl, PROVIDER_SIGN_IN.returnUrl);
  if (!code) {
    const reason = error === 'cancelled' ? 'cancelled' : 'providerUnavailable';
    throw new ServiceError(reason, 'The return URL has no code.');
  }
  return functionsClient.call('finishProviderSignIn', {
    code,
    codeVerifier: rawNonce,
  });
}
