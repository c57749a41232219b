import { hash, randomBytes } from 'node:crypto';
import { stringify } from 'node:querystring';
import { ACCOUNT_RETURN_URL, MINUTE_MS } from '@daysheaf/config';
import { recordIdSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { issueToken } from '../auth/oneTimeTokens.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';
import { connectAccount } from './connectAccount.js';
import {
  ADMIN_CONSENT_STATE,
  getRequestedScope,
  hasApiScopes,
  OAUTH_PROVIDERS,
} from './oauthProviders.js';
import { CONNECTION_SECRET_NAMES } from './openConnection.js';
import { claimPendingGrant } from './pendingGrants.js';

const AUTHORIZATION_LIFETIME_MS = 30 * MINUTE_MS;

function createConsentUrl(settings, { provider, endpointName, parameters }) {
  const { callbackUrl, [provider]: client } = settings;
  if (!client.clientId) {
    throw new ServiceError('providerUnavailable', `Provider "${provider}" has no client id.`);
  }
  const query = stringify({
    client_id: client.clientId,
    redirect_uri: callbackUrl,
    scope: getRequestedScope(provider),
    ...parameters,
  });
  return `${client[endpointName]}?${query}`;
}

/** Callable that returns the consent page with which the caller connects or reconnects an account. */
export const startAccountConnection = {
  schema: v.strictObject({
    provider: v.picklist(Object.keys(OAUTH_PROVIDERS)),
    returnUrl: v.string(),
    accountId: v.nullish(recordIdSchema, null),
  }),
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  async handle(dependencies, { uid, data: { provider, returnUrl, accountId } }) {
    const settings = dependencies.getConnectionSettings();
    const webReturnUrls = settings.webOrigins.map((origin) => `${origin}/accounts`);
    if (![ACCOUNT_RETURN_URL, ...webReturnUrls].includes(returnUrl)) {
      throw new ServiceError('invalidArgument', 'Argument "returnUrl" is not an allowed URL.');
    }
    const account =
      accountId &&
      getAccountFields(await getAccountReference(dependencies.firestore, { uid, accountId }).get());
    const codeVerifier = randomBytes(32).toString('base64url');
    const state = await issueToken(dependencies, SERVER_COLLECTIONS.accountAuthorizations, {
      payload: { uid, provider, returnUrl, accountId, codeVerifier },
      lifetimeMs: AUTHORIZATION_LIFETIME_MS,
    });
    const authorizationUrl = createConsentUrl(settings, {
      provider,
      endpointName: 'authorizationEndpoint',
      parameters: {
        ...OAUTH_PROVIDERS[provider].authorizationParameters,
        ...(account && { login_hint: account.address }),
        response_type: 'code',
        code_challenge: hash('sha256', codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
        state,
      },
    });
    return { authorizationUrl };
  },
};

/** Callable that attaches a grant to the user who started the connection, and to nobody else. */
export const finishAccountConnection = {
  schema: v.strictObject({ code: v.string() }),
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  async handle(dependencies, { uid, data: { code } }) {
    const { scope, ...grant } = await claimPendingGrant(dependencies, { uid, code });
    const scopeError = new ServiceError('missingScope', 'The grant lacks a calendar scope.');
    if (!hasApiScopes(grant.provider, scope)) throw scopeError;
    return connectAccount(dependencies, { uid, ...grant }).catch((error) => {
      throw error.reason === 'needsReauth' ? scopeError : error;
    });
  },
};

/** Callable that returns the page on which a Microsoft administrator approves Daysheaf. */
export const getAdminConsentUrl = {
  schema: v.strictObject({}),
  secretNames: CONNECTION_SECRET_NAMES,
  async handle({ getConnectionSettings }) {
    const url = createConsentUrl(getConnectionSettings(), {
      provider: 'microsoft',
      endpointName: 'adminConsentEndpoint',
      parameters: { state: ADMIN_CONSENT_STATE },
    });
    return { url };
  },
};
