import { stringify } from 'node:querystring';
import { ServiceError } from '@daysheaf/core';
import { logError } from '../callables/logError.js';
import { sendRequest } from '../network/sendRequest.js';

const REAUTHENTICATION_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];
const DEFAULT_LIFETIME_SECONDS = 3_600;

/** Posts to an OAuth endpoint. A refusal's `cause` is the OAuth error reply. */
export async function postForm(url, parameters, timeoutMs) {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  const init = { method: 'POST', headers, body: stringify(parameters) };
  const response = await sendRequest(url, init, { timeoutMs });
  const reply = await response.json().catch(() => ({}));
  if (response.ok) return reply;

  const needsReauth = response.status < 500 && REAUTHENTICATION_ERRORS.includes(reply.error);
  const error = new ServiceError(
    needsReauth ? 'needsReauth' : 'providerUnavailable',
    `The OAuth endpoint answered with status ${response.status} and error "${reply.error}".`,
    { cause: reply },
  );
  // Only an operator can fix a wrong or expired client secret.
  if (reply.error === 'invalid_client') logError('oauthClientRefused', error);
  throw error;
}

/**
 * Redeems an authorization code or a refresh token. A refusal's `cause` is the OAuth error reply.
 * @param {{client: object, clock: object, timeoutMs?: number}} options
 * @param {Record<string, string>} grant `grant_type` and its parameters.
 * @returns {Promise<{tokens: object, scope?: string, idToken?: string}>}
 */
export async function requestTokens({ client, clock, timeoutMs }, grant) {
  const parameters = { ...grant, client_id: client.clientId, client_secret: client.clientSecret };
  const reply = await postForm(client.tokenEndpoint, parameters, timeoutMs);
  const tokens = {
    accessToken: reply.access_token,
    // Google omits the refresh token from the reply to a refresh.
    refreshToken: reply.refresh_token ?? grant.refresh_token,
    expiresAt: clock.now() + (reply.expires_in ?? DEFAULT_LIFETIME_SECONDS) * 1000,
  };
  if (!tokens.accessToken || !tokens.refreshToken) {
    throw new ServiceError('providerUnavailable', 'The reply lacks access_token or refresh_token.');
  }
  return { tokens, scope: reply.scope, idToken: reply.id_token };
}

/** Revokes the grant that `refreshToken` belongs to. */
export async function revokeTokens(client, { refreshToken }) {
  await postForm(client.revocationEndpoint, { token: refreshToken });
}
