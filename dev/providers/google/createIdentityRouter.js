import express from 'express';
import { SAMPLE_EMAILS } from '../../sampleData/sampleEmails.js';
import { createOAuthRouter } from '../oauth/createOAuthRouter.js';
import { readToken } from '../oauth/tokens.js';
import { getGoogleClient } from '../oauthClients.js';
import { getScopeUrl } from './scopes.js';

const RULES = {
  client: getGoogleClient(''),
  page: {
    title: 'Let Daysheaf use your Google account?',
    defaultEmail: SAMPLE_EMAILS.google,
    choices: [
      { name: 'calendarAccess', label: 'View and edit your calendars' },
      { name: 'mailAccess', label: 'Read, send and organise your mail' },
    ],
  },
  authorize({ grant }, query, { calendarAccess, mailAccess }) {
    const tickedScopes = query.scope
      .split(' ')
      .map((scope) => (scope === 'email' ? getScopeUrl('userinfo.email') : scope))
      .filter((scope) => calendarAccess || !scope.startsWith(getScopeUrl('calendar')))
      .filter((scope) => mailAccess || !scope.startsWith(getScopeUrl('gmail')));
    const earlierScopes = grant && query.include_granted_scopes === 'true' ? grant.scopes : [];
    const isNewConsent = !grant || query.prompt?.split(' ').includes('consent');
    return {
      scopes: [...new Set([...earlierScopes, ...tickedScopes])],
      hasRefreshToken: query.access_type === 'offline' && isNewConsent,
    };
  },
  rotatesRefreshTokens: false,
  getClaims: ({ id, email }) => ({
    iss: 'https://accounts.google.com',
    sub: id,
    email,
    email_verified: true,
  }),
  formatScopes: (scopes) => scopes.join(' '),
};

/** Creates Google's authorization, token and revocation endpoints. */
export function createIdentityRouter(standIn) {
  function revokeGrant({ body, query }, response) {
    const token = body?.token ?? query.token;
    const authorization =
      readToken('refresh', token, standIn.accounts) ?? readToken('access', token, standIn.accounts);
    if (authorization) authorization.account.grant = null;
    response
      .status(authorization ? 200 : 400)
      .json(authorization ? {} : { error: 'invalid_token' });
  }

  return express
    .Router()
    .post(RULES.client.revocationEndpoint, express.urlencoded(), revokeGrant)
    .use(createOAuthRouter(standIn, RULES));
}
