import { Router } from 'express';
import { SAMPLE_EMAILS } from '../../sampleData/sampleEmails.js';
import { createConsentRouter } from '../oauth/createConsentRouter.js';
import { createOAuthRouter } from '../oauth/createOAuthRouter.js';
import { getMicrosoftClient } from '../oauthClients.js';

const TENANT_ID = '00000000-0000-4000-8000-000000000001';
const ADMIN_CONSENT_REFUSAL = {
  error: 'access_denied',
  error_description: 'AADSTS90094: The grant requires admin permission.',
};

/** Returns `scope` as the token endpoint may spell it: with Graph's URL, in lower case. */
export const normalizeScope = (scope) =>
  scope.replace(/^(?=\w+\.)/, 'https://graph.microsoft.com/').toLowerCase();

const RULES = {
  client: getMicrosoftClient(''),
  page: {
    title: 'Let Daysheaf use your Microsoft account?',
    defaultEmail: SAMPLE_EMAILS.microsoft,
  },
  authorize(account, query) {
    if (account.requiresAdminConsent) return { refusal: ADMIN_CONSENT_REFUSAL };
    const scopes = query.scope.split(' ').map(normalizeScope);
    return { scopes, hasRefreshToken: scopes.includes('offline_access') };
  },
  rotatesRefreshTokens: true,
  getClaims: ({ id, email }) => ({
    iss: `https://login.microsoftonline.com/${TENANT_ID}/v2.0`,
    sub: id,
    oid: id,
    tid: TENANT_ID,
    preferred_username: email,
    email,
  }),
  formatScopes: (scopes) => scopes.filter((scope) => scope !== 'offline_access').join(' '),
};

/** Creates Microsoft's authorization, token and admin consent endpoints. */
export function createIdentityRouter(standIn) {
  const adminConsentRouter = createConsentRouter({
    title: 'Approve Daysheaf for the organisation of this address?',
    defaultEmail: SAMPLE_EMAILS.microsoft,
    onAllow(query, { email }) {
      standIn.getOrCreateAccount(email).requiresAdminConsent = false;
      return { admin_consent: 'True', tenant: TENANT_ID };
    },
  });
  return Router()
    .use(RULES.client.adminConsentEndpoint, adminConsentRouter)
    .use(createOAuthRouter(standIn, RULES));
}
