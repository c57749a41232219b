import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import { postForm } from '../../accounts/tokenRequests.js';

/**
 * @typedef {object} AppleSettings
 * @property {string} origin Of `/auth/token` and `/auth/revoke`.
 * @property {string} bundleId
 * @property {string} teamId
 * @property {string} keyId
 * @property {string} privateKey The Sign in with Apple key, as PEM.
 */

/**
 * What a device obtains from Apple: the authorization code of the iOS sheet (`appCode`) or of a
 * phone's browser (`browserCode`), or the access token of Firebase's popup.
 */
export const appleGrantSchema = v.strictObject({
  type: v.picklist(['appCode', 'browserCode', 'accessToken']),
  value: v.pipe(v.string(), v.nonEmpty(), v.maxLength(2_000)),
});

const CLIENT_SECRET_OPTIONS = {
  algorithm: 'ES256',
  audience: 'https://appleid.apple.com',
  expiresIn: '5 minutes',
};

// A code or token is valid only with the client id for which it was issued.
function postToApple({ getAppleSettings, getProviderSettings }, grantType, path, parameters) {
  const { origin, bundleId, teamId, keyId, privateKey } = getAppleSettings();
  const clientId = grantType === 'appCode' ? bundleId : getProviderSettings().apple.clientId;
  const clientSecret = jwt.sign({ iss: teamId, sub: clientId }, privateKey, {
    ...CLIENT_SECRET_OPTIONS,
    keyid: keyId,
  });
  return postForm(origin + path, {
    ...parameters,
    client_id: clientId,
    client_secret: clientSecret,
  });
}

/** Resolves to the refresh token of an authorization code, which works once and for 5 minutes. */
export async function redeemAppleCode(dependencies, { type, value }) {
  const reply = await postToApple(dependencies, type, '/auth/token', {
    grant_type: 'authorization_code',
    code: value,
    ...(type === 'browserCode' && { redirect_uri: dependencies.getProviderSettings().callbackUrl }),
  });
  return v.parse(v.string(), reply.refresh_token);
}

/** Ends the user's authorization of Daysheaf, with `refreshToken` or else the grant's access token. */
export async function revokeAppleToken(dependencies, { type, value }, refreshToken) {
  await postToApple(dependencies, type, '/auth/revoke', {
    token: refreshToken ?? value,
    token_type_hint: refreshToken ? 'refresh_token' : 'access_token',
  });
}
