import { randomUUID } from 'node:crypto';
import express from 'express';
import { startLoopbackServer } from '../control/startLoopbackServer.js';
import { ApiError, createErrorHandler } from './ApiError.js';
import { createCalendarMethods } from './calendar/createCalendarMethods.js';
import { createFaultInjector } from './createFaultInjector.js';
import { createMailService } from './mail/createMailService.js';
import { createUsageMeter } from './mail/createUsageMeter.js';
import { createAuthenticator, createMailAuthenticator } from './oauth/authenticators.js';
import { ACCESS_TOKEN_SECONDS, createToken, grantScopes } from './oauth/tokens.js';
import { openAccountStore } from './openAccountStore.js';

function createAccountMethods(accounts, { addCalendar, seedMailbox }) {
  return {
    createAccount({
      email,
      requiresAdminConsent = false,
      hasMailbox = true,
      calendars = [{ name: 'Calendar' }],
      ...seeds
    }) {
      accounts.put({
        id: randomUUID(),
        email,
        requiresAdminConsent,
        hasMailbox,
        grant: null,
        calendars: [],
      });
      for (const calendar of calendars) addCalendar({ ...calendar, email });
      return seedMailbox({ email, ...seeds });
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
 * @param {(authenticate: Function) => import('express').Router} provider.createMailRouter
 *   `authenticate(options)` is `createMailAuthenticator` for this stand-in.
 * @param {Record<string, Array>} provider.errors `ApiError` arguments for `unauthorized`,
 *   `serverError`, `rateLimit` and `quota`.
 * @param {(error: ApiError) => object} provider.formatError
 * @param {{port?: number, stateDirectory?: string, mailStores?: Set<object>}} [options]
 * @returns {Promise<{origin: string, port: number, driver: object, stop: () => Promise<void>}>}
 */
export async function startOAuthStandIn(provider, { port, stateDirectory, mailStores } = {}) {
  const accounts = openAccountStore(stateDirectory, provider.name);
  const faults = createFaultInjector();
  const calendarMethods = createCalendarMethods(accounts, provider.seedFormat);
  const mail = createMailService(accounts, { stateDirectory, mailStores });
  const usage = createUsageMeter();
  const accountMethods = createAccountMethods(accounts, { ...calendarMethods, ...mail });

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

  const standIn = { accounts, faults, mail, usage, errors: provider.errors, getOrCreateAccount };
  const app = express()
    .disable('etag')
    .use(saveAfterWrite, provider.createIdentityRouter(standIn))
    .use(provider.createMailRouter((options) => createMailAuthenticator(standIn, options)))
    .use(
      provider.apiPath,
      express.json({ limit: '4mb' }),
      createAuthenticator(standIn, { service: 'calendar' }),
    )
    .use(provider.apiPath, provider.createApiRouter(faults))
    .use(({ method, path }) => {
      throw new ApiError(501, 'notImplemented', `The stand-in has no route ${method} ${path}.`);
    }, createErrorHandler(provider.formatError));

  const { getFault, setFault } = faults;
  const getUsage = ({ email }) => usage.getUsage(accounts.get(email));
  const methods = {
    ...accountMethods,
    ...calendarMethods,
    ...mail.methods,
    issueTokens,
    getFault,
    setFault,
    getUsage,
  };
  return { ...(await startLoopbackServer(app, port)), driver: accounts.createDriver(methods) };
}
