import { getMicrosoftClient } from '../oauthClients.js';
import { startOAuthStandIn } from '../startOAuthStandIn.js';
import { CALENDAR_SCOPE, createApiRouter } from './createApiRouter.js';
import { createIdentityRouter } from './createIdentityRouter.js';
import { THROTTLED } from './errors.js';
import { createMailRouter, MAIL_SCOPES } from './mail/createMailRouter.js';
import { seedFormat } from './seedFormat.js';

const MICROSOFT = {
  name: 'microsoft',
  apiPath: getMicrosoftClient('').baseUrl,
  scopes: [CALENDAR_SCOPE, ...Object.values(MAIL_SCOPES)],
  seedFormat,
  createIdentityRouter,
  createApiRouter,
  createMailRouter,
  errors: {
    unauthorized: [401, 'InvalidAuthenticationToken', 'The access token is expired or invalid.'],
    serverError: [503, 'ServiceUnavailable', 'The service is temporarily unavailable.'],
    rateLimit: THROTTLED,
    quota: THROTTLED,
  },
  formatError: ({ code, message }) => ({ error: { code, message } }),
};

/**
 * Starts the stand-in for the Microsoft identity platform and Graph's calendar and mail APIs.
 * @param {object} [options] See `startOAuthStandIn`.
 */
export const startMicrosoftStandIn = (options) => startOAuthStandIn(MICROSOFT, options);
