import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { OAUTH_CREDENTIALS } from '../oauthClients.js';

export const ACCESS_TOKEN_SECONDS = 3_599;

const signClaims = (claims, options) =>
  jwt.sign(claims, OAUTH_CREDENTIALS.clientSecret, { jwtid: randomUUID(), ...options });

/** Records consent to `scopes`. Setting `account.grant` to null revokes all of its tokens. */
export function grantScopes(account, scopes) {
  account.grant ??= { id: randomUUID(), scopes: [] };
  account.grant.scopes = [...new Set([...account.grant.scopes, ...scopes])];
}

/**
 * Creates a self-contained token, which stays valid when the stand-in restarts.
 * @param {'access' | 'refresh'} kind
 */
export const createToken = (kind, { email, grant }, scopes) =>
  signClaims(
    { kind, email, scopes, grantId: grant.id },
    kind === 'access' && { expiresIn: ACCESS_TOKEN_SECONDS },
  );

export const createIdToken = (claims) =>
  signClaims(claims, { audience: OAUTH_CREDENTIALS.clientId, expiresIn: ACCESS_TOKEN_SECONDS });

/** Returns `{account, scopes}`, or null if `token` is invalid, expired, revoked or of another kind. */
export function readToken(kind, token, accounts) {
  try {
    const claims = jwt.verify(token, OAUTH_CREDENTIALS.clientSecret);
    const account = accounts.find(claims.email);
    const isValid = claims.kind === kind && claims.grantId === account?.grant?.id;
    return isValid ? { account, scopes: claims.scopes } : null;
  } catch {
    return null;
  }
}
