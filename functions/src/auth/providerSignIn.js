import { stringify } from 'node:querystring';
import { PROVIDER_SIGN_IN } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import { logError } from '../callables/logError.js';
import { computeDigest } from '../database/computeDigest.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { consumeToken, issueToken } from './oneTimeTokens.js';

const { providerAuthorizations, providerResults } = SERVER_COLLECTIONS;

const AUTHORIZATION_PARAMETERS = {
  // Apple does not offer `id_token` without `code`.
  apple: { response_type: 'code id_token', scope: 'email' },
  google: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
};
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

const hex256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
const callbackSchema = v.object({
  state: hex256Schema,
  id_token: v.optional(v.pipe(v.string(), v.maxLength(10_000))),
  code: v.optional(v.pipe(v.string(), v.maxLength(1_000))),
  error: v.optional(v.string()),
});

/** Callable that returns the provider's OpenID Connect page, for a phone to open in its browser. */
export const startProviderSignIn = {
  schema: v.strictObject({
    provider: v.picklist(Object.keys(AUTHORIZATION_PARAMETERS)),
    codeChallenge: hex256Schema,
  }),
  allowsSignedOut: true,
  async handle(dependencies, { data: { provider, codeChallenge } }) {
    const { callbackUrl, [provider]: client } = dependencies.getProviderSettings();
    if (!client?.clientId) {
      throw new ServiceError('providerUnavailable', `Provider "${provider}" has no client id.`);
    }
    const state = await issueToken(dependencies, providerAuthorizations, {
      payload: { codeChallenge },
      lifetimeMs: PROVIDER_SIGN_IN.authorizationLifetimeMs,
    });
    const query = stringify({
      ...AUTHORIZATION_PARAMETERS[provider],
      client_id: client.clientId,
      redirect_uri: callbackUrl,
      response_mode: 'form_post',
      nonce: codeChallenge,
      state,
    });
    return { authorizationUrl: `${client.authorizationEndpoint}?${query}` };
  },
};

async function saveCallbackResult(dependencies, body) {
  const { success, output } = v.safeParse(callbackSchema, body);
  const authorization =
    success && (await consumeToken(dependencies, providerAuthorizations, output.state));
  if (!authorization) return { error: 'providerUnavailable' };
  if (CANCELLATION_ERRORS.includes(output.error)) return { error: 'cancelled' };
  if (!output.id_token) return { error: 'providerUnavailable' };
  const code = await issueToken(dependencies, providerResults, {
    payload: {
      codeChallenge: authorization.codeChallenge,
      idToken: output.id_token,
      authorizationCode: output.code ?? null,
      // Unverified. It only lets an account's deletion find a result that was never claimed.
      subject: String(jwt.decode(output.id_token)?.sub),
    },
    lifetimeMs: PROVIDER_SIGN_IN.codeLifetimeMs,
  });
  return { code };
}

/**
 * Receives the provider's form post and sends the browser back to the app with a one-time code.
 * The ID token stays out of the link, because any installed app can claim the URL scheme.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {import('express').Request} request
 * @param {import('express').Response} response
 */
export async function handleProviderCallback(dependencies, request, response) {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  const result = await saveCallbackResult(dependencies, request.body).catch((error) => {
    logError('providerCallbackFailed', error);
    return { error: 'providerUnavailable' };
  });
  response.set('Cache-Control', 'no-store');
  response.redirect(303, `${PROVIDER_SIGN_IN.returnUrl}?${stringify(result)}`);
}

/**
 * Callable that gives the ID token to the app that started the sign-in. Firebase Authentication
 * verifies the token when the app signs in with it. Apple's `authorizationCode` is for `deleteAccount`.
 */
export const finishProviderSignIn = {
  schema: v.strictObject({
    code: hex256Schema,
    codeVerifier: v.pipe(v.string(), v.minLength(43), v.maxLength(128)),
  }),
  allowsSignedOut: true,
  async handle(dependencies, { data: { code, codeVerifier } }) {
    const result = await consumeToken(dependencies, providerResults, code);
    if (result?.codeChallenge !== computeDigest(codeVerifier)) {
      throw new ServiceError(
        'providerUnavailable',
        'code is unknown or expired, or codeVerifier does not match it.',
      );
    }
    const { idToken, authorizationCode } = result;
    return { idToken, ...(authorizationCode && { authorizationCode }) };
  },
};
