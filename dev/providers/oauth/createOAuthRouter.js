import { createHash, randomUUID } from 'node:crypto';
import express from 'express';
import { ApiError, assertRequest, createErrorHandler } from '../ApiError.js';
import { createConsentRouter } from './createConsentRouter.js';
import {
  ACCESS_TOKEN_SECONDS,
  createIdToken,
  createToken,
  grantScopes,
  readToken,
} from './tokens.js';

function matchesChallenge(verifier = '', { code_challenge, code_challenge_method }) {
  const digest = createHash('sha256').update(verifier).digest('base64url');
  const expected = code_challenge_method === 'S256' ? digest : verifier;
  return /^[\w.~-]{43,128}$/.test(verifier) && code_challenge === expected;
}

const assertGrant = (isValid, message) => assertRequest(isValid, 'invalid_grant', message);

/**
 * Creates the authorization and token endpoints of the code flow with PKCE.
 * @param {{accounts: object, faults: object, getOrCreateAccount: Function}} standIn
 * @param {object} rules What differs between the providers.
 * @param {object} rules.client Client settings whose endpoints are paths.
 * @param {object} rules.page Options of `createConsentRouter`.
 * @param {(account: object, query: object, form: object) => object} rules.authorize Returns
 *   `{scopes, hasRefreshToken}`, or `{refusal}` with the redirect's parameters.
 * @param {boolean} rules.rotatesRefreshTokens
 * @param {(account: object) => object} rules.getClaims Of the ID token.
 * @param {(scopes: string[]) => string} rules.formatScopes
 */
export function createOAuthRouter({ accounts, faults, getOrCreateAccount }, { client, ...rules }) {
  const authorizationsByCode = new Map();

  function issueCode(query, form) {
    if (query.response_type !== 'code') return { error: 'unsupported_response_type' };
    const account = getOrCreateAccount(form.email);
    const { refusal, ...authorization } = rules.authorize(account, query, form);
    if (refusal) return refusal;
    grantScopes(account, authorization.scopes);
    const code = randomUUID();
    authorizationsByCode.set(code, { ...authorization, account, query });
    return { code };
  }

  function redeemCode({ code, redirect_uri, code_verifier }) {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    assertGrant(authorization?.account.grant, 'code is unknown, used or revoked.');
    const { query } = authorization;
    assertGrant(redirect_uri === query.redirect_uri, 'redirect_uri is not that of the code.');
    assertGrant(matchesChallenge(code_verifier, query), 'code_verifier does not match.');
    return authorization;
  }

  function readAuthorization(form = {}) {
    if (form.client_id !== client.clientId || form.client_secret !== client.clientSecret) {
      throw new ApiError(401, 'invalid_client', 'client_id or client_secret is wrong.');
    }
    if (form.grant_type === 'authorization_code') return redeemCode(form);
    if (form.grant_type !== 'refresh_token') {
      throw new ApiError(400, 'unsupported_grant_type', `Invalid grant_type: ${form.grant_type}`);
    }
    const authorization = readToken('refresh', form.refresh_token, accounts);
    assertGrant(authorization, 'Token has been expired or revoked.');
    return { ...authorization, hasRefreshToken: rules.rotatesRefreshTokens };
  }

  function sendTokens({ body }, response) {
    const { account, scopes, hasRefreshToken } = readAuthorization(body);
    const sendFault = () => response.status(503).json({ error: 'temporarily_unavailable' });
    if (faults.interceptRequest({ email: account.email, isWrite: false, response, sendFault }))
      return;
    response.json({
      token_type: 'Bearer',
      scope: rules.formatScopes(scopes),
      expires_in: ACCESS_TOKEN_SECONDS,
      access_token: createToken('access', account, scopes),
      ...(hasRefreshToken && { refresh_token: createToken('refresh', account, scopes) }),
      ...(scopes.includes('openid') && { id_token: createIdToken(rules.getClaims(account)) }),
    });
  }

  const consentRouter = createConsentRouter({
    ...rules.page,
    requiredParameters: ['response_type', 'code_challenge'],
    onAllow: issueCode,
  });
  return express
    .Router()
    .use(client.authorizationEndpoint, consentRouter)
    .post(client.tokenEndpoint, express.urlencoded(), sendTokens)
    .use(createErrorHandler(({ code, message }) => ({ error: code, error_description: message })));
}
