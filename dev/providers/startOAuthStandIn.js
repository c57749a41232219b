import { randomUUID } from 'node:crypto';
import express from 'express';
import { startLoopbackServer } from '../control/startLoopbackServer.js';
import { ApiError, createErrorHandler } from './ApiError.js';
import { createCalendarMethods } from './calendar/createCalendarMethods.js';
import { createFaultInjector } from './createFaultInjector.js';
import { ACCESS_TOKEN_SECONDS, createToken, grantScopes, readToken } from './oauth/tokens.js';
import { openAccountStore } from './openAccountStore.js';

/** Sets `request.account` and `request.scopes` from the bearer token, and applies the faults. */
const createAuthenticator =
  ({ accounts, faults }, errors) =>
  (request, response, next) => {
    const token = /^Bearer (.+)/.exec(request.get('Authorization'))?.[1];
    const authorization = readToken('access', token, accounts);
    const email = authorization?.account.email;
    if (!authorization || faults.takeFault(email, 'expiredAccessToken')) {
      throw new ApiError(...errors.unauthorized);
    }
    Object.assign(request, authorization);
    const sendFault = (fault) => next(new ApiError(...errors[fault]));
    const isWrite = request.method !== 'GET';
    if (!faults.interceptRequest({ email, isWrite, response, sendFault })) next();
  };

function createAccountMethods(accounts, addCalendar) {
  return {
    createAccount({ email, requiresAdminConsent = false, calendars = [{ name: 'Calendar' }] }) {
      accounts.put({ id: randomUUID(), email, requiresAdminConsent, grant: null, calendars: [] });
      for (const calendar of calendars) addCalendar({ ...calendar, email });
    },
    revokeAccess({ email }) {
      accounts.get(email).grant = null;
    },
  };
}

/**
 * Starts a stand-in for a provider with OAuth and a JSON API.
 * @param {object} provider
 * @param {string} provider.name
 * @param {string} provider.apiPath
 * @param {string[]} provider.scopes Those that the driver's `issueTokens` grants.
 * @param {object} provider.seedFormat See `createCalendarMethods`.
 * @param {(standIn: object) => import('express').Router} provider.createIdentityRouter
 * @param {(faults: object) => import('express').Router} provider.createApiRouter
 * @param {Record<string, Array>} provider.errors `ApiError` arguments for `unauthorized`,
 *   `serverError`, `rateLimit` and `quota`.
 * @param {(error: ApiError) => object} provider.formatError
 * @param {{port?: number, stateDirectory?: string}} [options]
 * @returns {Promise<{origin: string, port: number, driver: object, stop: () => Promise<void>}>}
 */
export async function startOAuthStandIn(provider, { port, stateDirectory } = {}) {
  const accounts = openAccountStore(stateDirectory, provider.name);
  const faults = createFaultInjector();
  const calendarMethods = createCalendarMethods(accounts, provider.seedFormat);
  const accountMethods = createAccountMethods(accounts, calendarMethods.addCalendar);

  function getOrCreateAccount(email) {
    if (!accounts.find(email)) accountMethods.createAccount({ email });
    return accounts.get(email);
  }

  function issueTokens({ email }) {
    const account = accounts.get(email);
    grantScopes(account, provider.scopes);
    return {
      accessToken: createToken('access', account, provider.scopes),
      refreshToken: createToken('refresh', account, provider.scopes),
      expiresAt: Date.now() + ACCESS_TOKEN_SECONDS * 1_000,
    };
  }

  function saveAfterWrite({ method }, response, next) {
    if (method !== 'GET') response.on('close', accounts.save);
    next();
  }

  const standIn = { accounts, faults, getOrCreateAccount };
  const app = express()
    .disable('etag')
    .use(saveAfterWrite, provider.createIdentityRouter(standIn))
    .use(
      provider.apiPath,
      express.json({ limit: '4mb' }),
      createAuthenticator(standIn, provider.errors),
    )
    .use(provider.apiPath, provider.createApiRouter(faults))
    .use(({ method, path }) => {
      throw new ApiError(501, 'notImplemented', `The stand-in has no route ${method} ${path}.`);
    }, createErrorHandler(provider.formatError));

  const { getFault, setFault } = faults;
  const methods = { ...accountMethods, ...calendarMethods, issueTokens, getFault, setFault };
  return { ...(await startLoopbackServer(app, port)), driver: accounts.createDriver(methods) };
}
