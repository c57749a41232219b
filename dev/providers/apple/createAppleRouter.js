import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@daysheaf/config';
import express from 'express';
import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import { getFunctionUrl } from '../../stack/environment.js';
import { APPLE_CLIENT, createAppleKey } from './appleClient.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

const grantSchema = v.object({ type: v.picklist(['appCode', 'browserCode', 'accessToken']) });
const outageSchema = v.object({ failingPath: v.nullable(v.picklist(['token', 'revoke'])) });

/**
 * Creates Apple's token and revocation endpoints, and the routes that drive them. The state is in
 * memory.
 * @param {{stateDirectory: string, clock: {now: () => number}}} options
 * @returns {import('express').Router}
 */
export function createAppleRouter({ stateDirectory, clock }) {
  const publicKey = createAppleKey(stateDirectory);
  const usersByEmail = new Map();
  const codes = new Map();
  const tokens = new Map();

  function getUser(email) {
    if (!usersByEmail.has(email)) usersByEmail.set(email, { isAuthorized: false });
    return usersByEmail.get(email);
  }

  function issueValue(store, entry) {
    const value = randomUUID();
    store.set(value, entry);
    return value;
  }

  function issueGrant({ params, body }, response) {
    const { type } = v.parse(grantSchema, body);
    const user = Object.assign(getUser(params.email), { isAuthorized: true });
    const value = issueValue(type === 'accessToken' ? tokens : codes, {
      user,
      clientId: type === 'appCode' ? APPLE_CLIENT.bundleId : APPLE_CLIENT.servicesId,
      redirectUri: type === 'browserCode' ? getFunctionUrl('handleProviderCallback') : undefined,
      expiresAt: clock.now() + CODE_LIFETIME_MS,
    });
    response.json({ type, value });
  }

  function authenticateClient({ body }, response, next) {
    const options = {
      algorithms: ['ES256'],
      audience: 'https://appleid.apple.com',
      issuer: APPLE_CLIENT.teamId,
      subject: body.client_id,
      complete: true,
    };
    jwt.verify(body.client_secret, publicKey, options, (error, secret) => {
      if (secret?.header.kid === APPLE_CLIENT.keyId) next();
      else response.status(400).json({ error: 'invalid_client' });
    });
  }

  function redeemCode({ body }, response) {
    const code = codes.get(body.code);
    if (code?.user.failingPath === 'token') return response.sendStatus(503);
    codes.delete(body.code);
    const isValid =
      body.grant_type === 'authorization_code' &&
      code?.clientId === body.client_id &&
      code.redirectUri === body.redirect_uri &&
      clock.now() < code.expiresAt;
    if (!isValid) return response.status(400).json({ error: 'invalid_grant' });
    response.json({
      access_token: issueValue(tokens, code),
      refresh_token: issueValue(tokens, code),
      token_type: 'Bearer',
      expires_in: 3_600,
    });
  }

  // Apple answers 200 without a body also for a token that is already invalid.
  function revokeToken({ body }, response) {
    const token = tokens.get(body.token);
    if (token?.user.failingPath === 'revoke') return response.sendStatus(503);
    if (token?.clientId === body.client_id) token.user.isAuthorized = false;
    response.end();
  }

  return express
    .Router()
    .use('/auth', express.urlencoded(), authenticateClient)
    .post('/auth/token', redeemCode)
    .post('/auth/revoke', revokeToken)
    .post('/users/:email/grants', issueGrant)
    .get('/users/:email', ({ params }, response) => response.json(getUser(params.email)))
    .put('/users/:email', ({ params, body }, response) => {
      response.json(Object.assign(getUser(params.email), v.parse(outageSchema, body)));
    });
}
