import { getMicrosoftClient } from '../oauthClients.js';
import { startOAuthStandIn } from '../startOAuthStandIn.js';
import { CALENDAR_SCOPE, createApiRouter } from './createApiRouter.js';
import { createIdentityRouter } from './createIdentityRouter.js';
import { seedFormat } from './seedFormat.js';

const THROTTLED = [429, 'ApplicationThrottled', 'Too many requests.', { 'Retry-After': '1' }];

const MICROSOFT = {
  name: 'microsoft',
  apiPath: getMicrosoftClient('').baseUrl,
  scopes: [CALENDAR_SCOPE],
  seedFormat,
  createIdentityRouter,
  createApiRouter,
  errors: {
    unauthorized: [401, 'InvalidAuthenticationToken', 'The access token is expired or invalid.'],
    serverError: [503, 'ServiceUnavailable', 'The service is temporarily unavailable.'],
    rateLimit: THROTTLED,
    quota: THROTTLED,
  },
  formatError: ({ code, message }) => ({ error: { code, message } }),
};

/**
 * Starts the stand-in for the Microsoft identity platform and Graph's calendar API.
 * @param {{port?: number, stateDirectory?: string}} [options]
 */
export const startMicrosoftStandIn = (options) => startOAuthStandIn(MICROSOFT, options);
