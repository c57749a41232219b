import { hash, randomBytes } from 'node:crypto';
import { stringify } from 'node:querystring';
import { ACCOUNT_RETURN_URL, MINUTE_MS } from '@daysheaf/config';
import { emailSchema, recordIdSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { issueToken } from '../auth/oneTimeTokens.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';
import { saveAccount } from './connectAccount.js';
import {
  ADMIN_CONSENT_STATE,
  getRequestedScope,
  OAUTH_PROVIDERS,
  parseGrantedScope,
} from './oauthProviders.js';
import { CONNECTION_SECRET_NAMES } from './openConnection.js';
import { claimPendingGrant } from './pendingGrants.js';
import { ignoreReason, verifyCalendars, verifyMail } from './verifyServices.js';

const AUTHORIZATION_LIFETIME_MS = 30 * MINUTE_MS;

function createConsentUrl(settings, { provider, omitsMail, endpointName, parameters }) {
  const { callbackUrl, [provider]: client } = settings;
  if (!client.clientId) {
    throw new ServiceError('providerUnavailable', `Provider "${provider}" has no client id.`);
  }
  const query = stringify({
    client_id: client.clientId,
    redirect_uri: callbackUrl,
    scope: getRequestedScope(provider, { omitsMail }),
    ...parameters,
  });
  return `${client[endpointName]}?${query}`;
}

/** Callable that returns the consent page with which the caller connects or reconnects an account. */
export const startAccountConnection = {
  schema: v.strictObject({
    provider: v.picklist(Object.keys(OAUTH_PROVIDERS)),
    returnUrl: v.string(),
    accountId: v.nullish(recordIdSchema, null),
    address: v.nullish(emailSchema),
    omitsMail: v.nullish(v.boolean(), false),
  }),
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  async handle(dependencies, { uid, data }) {
    const { provider, returnUrl, accountId, omitsMail } = data;
    const settings = dependencies.getConnectionSettings();
    const webReturnUrls = settings.webOrigins.map((origin) => `${origin}/accounts`);
    if (![ACCOUNT_RETURN_URL, ...webReturnUrls].includes(returnUrl)) {
      throw new ServiceError('invalidArgument', 'Argument "returnUrl" is not an allowed URL.');
    }
    const account =
      accountId &&
      getAccountFields(await getAccountReference(dependencies.firestore, { uid, accountId }).get());
    const address = account?.address ?? data.address;
    const codeVerifier = randomBytes(32).toString('base64url');
    const state = await issueToken(dependencies, SERVER_COLLECTIONS.accountAuthorizations, {
      payload: { uid, provider, returnUrl, accountId, omitsMail, codeVerifier },
      lifetimeMs: AUTHORIZATION_LIFETIME_MS,
    });
    const authorizationUrl = createConsentUrl(settings, {
      provider,
      omitsMail,
      endpointName: 'authorizationEndpoint',
      parameters: {
        ...OAUTH_PROVIDERS[provider].authorizationParameters,
        ...(address && { login_hint: address }),
        response_type: 'code',
        code_challenge: hash('sha256', codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
        state,
      },
    });
    return { authorizationUrl };
  },
};

const createScopeError = () =>
  new ServiceError('missingScope', 'The grant gives no usable service.');

/** Only an ungranted scope or a provider's definite answer leaves a service out. */
async function verifyGrant(dependencies, grant) {
  const { allowsCalendar, allowsMail } = parseGrantedScope(grant.provider, grant.scope);
  const [calendars, mailLogin] = await Promise.all([
    allowsCalendar && verifyCalendars(dependencies, grant).catch(ignoreReason('notCalendarServer')),
    allowsMail && verifyMail(dependencies, grant).catch(ignoreReason('mailNotEnabled')),
  ]);
  if (!calendars && !mailLogin) throw createScopeError();
  return { calendars, hasMail: Boolean(mailLogin) };
}

/** Callable that attaches a grant to the user who started the connection, and to nobody else. */
export const finishAccountConnection = {
  schema: v.strictObject({ code: v.string() }),
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  async handle(dependencies, { uid, data: { code } }) {
    const grant = await claimPendingGrant(dependencies, { uid, code });
    const services = await verifyGrant(dependencies, grant).catch((error) => {
      throw error.reason === 'needsReauth' ? createScopeError() : error;
    });
    return saveAccount(dependencies, { uid, ...grant }, services);
  },
};

/** Callable that returns the page on which a Microsoft administrator approves Daysheaf. */
export const getAdminConsentUrl = {
  schema: v.strictObject({}),
  secretNames: CONNECTION_SECRET_NAMES,
  async handle({ getConnectionSettings }) {
    const url = createConsentUrl(getConnectionSettings(), {
      provider: 'microsoft',
      endpointName: 'adminConsentEndpoint',
      parameters: { state: ADMIN_CONSENT_STATE },
    });
    return { url };
  },
};
