import { MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { sendRequest } from '../network/sendRequest.js';
import { requestTokens } from './tokenRequests.js';

const EXPIRY_MARGIN_MS = MINUTE_MS;

/**
 * Creates the `fetch` for an OAuth provider's API. It refreshes the access token before it expires,
 * and once after status 401. Concurrent requests share one refresh.
 * @param {object} options
 * @param {{clientId: string, clientSecret: string, tokenEndpoint: string, baseUrl: string}} options.client
 * @param {{accessToken: string, refreshToken: string, expiresAt: number}} options.tokens
 * @param {(tokens: object) => Promise<void>} options.saveTokens Receives the result of a refresh.
 * @param {{now: () => number}} options.clock
 * @param {number} [options.timeoutMs]
 * @returns {(url: string | URL, init?: object) => Promise<Response>}
 */
export function createOAuthFetch({ client, tokens, saveTokens, clock, timeoutMs }) {
  let currentTokens = tokens;
  let pendingRefresh = null;

  async function refreshTokens() {
    const grant = { grant_type: 'refresh_token', refresh_token: currentTokens.refreshToken };
    currentTokens = (await requestTokens({ client, clock, timeoutMs }, grant)).tokens;
    await saveTokens(currentTokens);
  }
  const joinRefresh = () =>
    (pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    }));

  return async (url, init = {}) => {
    if (new URL(url).origin !== new URL(client.baseUrl).origin) {
      throw new ServiceError('providerUnavailable', 'url is outside the origin of client.baseUrl.');
    }
    const sendWithTokens = ({ accessToken }) =>
      sendRequest(url, init, { authorization: `Bearer ${accessToken}`, timeoutMs });

    if (clock.now() >= currentTokens.expiresAt - EXPIRY_MARGIN_MS) await joinRefresh();
    const sentTokens = currentTokens;
    const response = await sendWithTokens(sentTokens);
    if (response.status !== 401) return response;

    if (sentTokens === currentTokens) await joinRefresh();
    const retryResponse = await sendWithTokens(currentTokens);
    if (retryResponse.status !== 401) return retryResponse;
    // The refresh succeeded, so the grant is valid and reconnecting would change nothing.
    throw new ServiceError('providerUnavailable', 'The API refused a new access token.');
  };
}
