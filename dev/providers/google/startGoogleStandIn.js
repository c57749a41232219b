import { getGoogleClient } from '../oauthClients.js';
import { startOAuthStandIn } from '../startOAuthStandIn.js';
import { createApiRouter } from './createApiRouter.js';
import { createIdentityRouter } from './createIdentityRouter.js';
import { getScopeUrl } from './scopes.js';
import { seedFormat } from './seedFormat.js';

const GOOGLE = {
  name: 'google',
  apiPath: getGoogleClient('').baseUrl,
  scopes: ['calendar.events', 'calendar.calendarlist.readonly'].map(getScopeUrl),
  seedFormat,
  createIdentityRouter,
  createApiRouter,
  errors: {
    unauthorized: [401, 'authError', 'Invalid Credentials'],
    serverError: [503, 'backendError', 'Backend Error'],
    rateLimit: [429, 'rateLimitExceeded', 'Rate Limit Exceeded'],
    quota: [403, 'rateLimitExceeded', 'Rate Limit Exceeded'],
  },
  formatError({ status, code, message }) {
    const domain = code === 'rateLimitExceeded' ? 'usageLimits' : 'global';
    return { error: { code: status, message, errors: [{ domain, reason: code, message }] } };
  },
};

/**
 * Starts the stand-in for Google's OAuth endpoints and Calendar API.
 * @param {{port?: number, stateDirectory?: string}} [options]
 */
export const startGoogleStandIn = (options) => startOAuthStandIn(GOOGLE, options);
