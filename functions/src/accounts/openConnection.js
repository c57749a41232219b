import { ServiceError } from '@daysheaf/core';
import { createGuardedFetch } from '../network/createGuardedFetch.js';
import { createOAuthFetch } from './createOAuthFetch.js';
import {
  decryptCredentials,
  getCredentialReference,
  updateCredentials,
} from './credentialStore.js';
import { OAUTH_PROVIDERS } from './oauthProviders.js';

/** The `secretNames` of a function that reads the connection settings or credentials. */
export const CONNECTION_SECRET_NAMES = Object.freeze([
  'credentialKey',
  'googleClientSecret',
  'microsoftClientSecret',
]);

/**
 * @typedef {object} Connection
 * @property {string} provider
 * @property {string} address
 * @property {string} baseUrl The API's root, the CalDAV server or the feed.
 * @property {(url: string | URL, init?: object) => Promise<Response>} fetch Adds the credentials.
 */

/**
 * Creates a connection from plain credentials.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{provider: string, address: string, credentials: object, saveTokens?: Function}} options
 *   `credentials` are OAuth tokens, or `{serverUrl, username, password}`.
 * @returns {Connection}
 */
export function createConnection(dependencies, { provider, address, credentials, saveTokens }) {
  const { clock, hostPolicy } = dependencies;
  if (provider in OAUTH_PROVIDERS) {
    const client = dependencies.getConnectionSettings()[provider];
    const fetch = createOAuthFetch({ client, tokens: credentials, saveTokens, clock });
    return { provider, address, baseUrl: client.baseUrl, fetch };
  }
  const fetch = createGuardedFetch({ hostPolicy, ...(credentials.username && { credentials }) });
  return { provider, address, baseUrl: credentials.serverUrl, fetch };
}

/**
 * Opens a connection with an account's stored credentials.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, account: object}} options `account` is the account's record.
 * @returns {Promise<Connection>} Rejects with `needsReauth` if they are missing or unreadable.
 */
export async function openConnection(dependencies, { uid, account: { id, provider, address } }) {
  const accountKey = { uid, accountId: id };
  const snapshot = await getCredentialReference(dependencies.firestore, accountKey).get();
  if (!snapshot.exists) throw new ServiceError('needsReauth', 'The account has no credentials.');
  return createConnection(dependencies, {
    provider,
    address,
    credentials: decryptCredentials(dependencies, accountKey, snapshot),
    saveTokens: (tokens) => updateCredentials(dependencies, snapshot, tokens),
  });
}
