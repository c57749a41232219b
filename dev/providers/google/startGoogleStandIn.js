import { getGoogleClient } from '../oauthClients.js';
import { startOAuthStandIn } from '../startOAuthStandIn.js';
import { createApiRouter } from './createApiRouter.js';
import { createIdentityRouter } from './createIdentityRouter.js';
import { formatError } from './formatError.js';
import { createMailRouter, MAIL_SCOPE } from './mail/createMailRouter.js';
import { getScopeUrl } from './scopes.js';
import { seedFormat } from './seedFormat.js';

const GOOGLE = {
  name: 'google',
  apiPath: getGoogleClient('').baseUrl,
  scopes: [...['calendar.events', 'calendar.calendarlist.readonly'].map(getScopeUrl), MAIL_SCOPE],
  seedFormat,
  createIdentityRouter,
  createApiRouter,
  createMailRouter,
  errors: {
    unauthorized: [401, 'authError', 'Invalid Credentials'],
    serverError: [503, 'backendError', 'Backend Error'],
    rateLimit: [429, 'rateLimitExceeded', 'Rate Limit Exceeded'],
    quota: [403, 'rateLimitExceeded', 'Rate Limit Exceeded'],
  },
  formatError,
};

/**
 * Starts the stand-in for Google's OAuth endpoints, Calendar API and Gmail API.
 * @param {object} [options] See `startOAuthStandIn`.
 */
export const startGoogleStandIn = (options) => startOAuthStandIn(GOOGLE, options);
