import { stringify } from 'node:querystring';
import * as v from 'valibot';
import { consumeToken } from '../auth/oneTimeTokens.js';
import { logError } from '../callables/logError.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { CALLBACK_PAGES } from './callbackPages.js';
import { ADMIN_CONSENT_STATE, getConsentFailure, getRequestedScope } from './oauthProviders.js';
import { storePendingGrant } from './pendingGrants.js';
import { requestTokens } from './tokenRequests.js';

const identitySchema = v.object({ subject: v.string(), address: v.string() });

/** TLS to the token endpoint replaces the signature check (OpenID Connect Core, 3.1.3.7). */
function readIdentity(idToken) {
  const claims = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
  const address = claims.email ?? claims.preferred_username;
  return v.parse(identitySchema, { subject: claims.sub, address: address?.toLowerCase() });
}

async function redeemCode(dependencies, authorization, code) {
  const { uid, provider, accountId, omitsMail, codeVerifier } = authorization;
  const { callbackUrl, [provider]: client } = dependencies.getConnectionSettings();
  const reply = await requestTokens(
    { client, clock: dependencies.clock },
    {
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: callbackUrl,
    },
  );
  // Microsoft omits `scope` if it is as requested.
  const { tokens, idToken, scope = getRequestedScope(provider, { omitsMail }) } = reply;
  const grant = { ...readIdentity(idToken), provider, accountId, scope, credentials: tokens };
  return storePendingGrant(dependencies, { uid, grant });
}

async function getReturnParameters(dependencies, authorization, query) {
  const { provider } = authorization;
  if (!query.code) return { failure: getConsentFailure(query), provider };
  try {
    return { connection: await redeemCode(dependencies, authorization, query.code) };
  } catch (error) {
    logError('accountCallbackFailed', error);
    return { failure: getConsentFailure(error.cause), provider };
  }
}

/**
 * Receives a provider's redirect. The request has no Firebase identity, so it attaches nothing: the
 * browser that consented gets a code, which only the user who started the connection can redeem.
 * A forwarded consent URL therefore gives its sender nothing.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {import('express').Request} request
 * @param {import('express').Response} response
 */
export async function handleAccountCallback(dependencies, { method, query }, response) {
  response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
  if (method !== 'GET') {
    response.set('Allow', 'GET').sendStatus(405);
    return;
  }
  if (query.state === ADMIN_CONSENT_STATE) {
    const isApproved = query.admin_consent === 'True' && !query.error;
    response.send(isApproved ? CALLBACK_PAGES.approved : CALLBACK_PAGES.notApproved);
    return;
  }
  const authorization =
    typeof query.state === 'string' &&
    (await consumeToken(dependencies, SERVER_COLLECTIONS.accountAuthorizations, query.state));
  if (!authorization) {
    response.status(400).send(CALLBACK_PAGES.expired);
    return;
  }
  const parameters = await getReturnParameters(dependencies, authorization, query);
  response.redirect(303, `${authorization.returnUrl}?${stringify(parameters)}`);
}
