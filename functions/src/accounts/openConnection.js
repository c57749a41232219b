import { ServiceError } from '@daysheaf/core';
import { createGuardedFetch } from '../network/createGuardedFetch.js';
import { createOAuthFetch } from './createOAuthFetch.js';
import {
  decryptCredentials,
  getCredentialReference,
  updateCredentials,
} from './credentialStore.js';
import { describeMailServers } from './mailServers.js';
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
 * @typedef {object} MailConnection
 * @property {string} provider
 * @property {string} address
 * @property {string} [baseUrl] The mail API's root. This, `fetch` and `fetchUpload` exist for OAuth
 *   providers, and the remaining properties for the others.
 * @property {(url: string | URL, init?: object) => Promise<Response>} [fetch] Adds the credentials.
 * @property {(url: string | URL, init?: object) => Promise<Response>} [fetchUpload] Sends no
 *   credentials, and goes through the host policy.
 * @property {import('./mailServers.js').MailServer} [imap]
 * @property {import('./mailServers.js').MailServer} [smtp]
 * @property {boolean} [savesSentCopy] Whether the SMTP host is known to store its own Sent copy.
 * @property {import('../network/createHostPolicy.js').HostPolicy['resolveServer']} [resolveServer]
 */

/**
 * Creates a mail connection from plain credentials.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{provider: string, address: string, credentials: object, saveTokens?: Function}} options
 *   `credentials` are OAuth tokens, or `{password, servers, imapUsername?}`. iCloud's `servers` are
 *   in the connection settings.
 * @returns {MailConnection}
 */
export function createMailConnection(dependencies, { provider, address, credentials, saveTokens }) {
  const { clock, hostPolicy } = dependencies;
  if (provider in OAUTH_PROVIDERS) {
    const settings = dependencies.getConnectionSettings()[provider];
    const baseUrl = settings.mailBaseUrl ?? settings.baseUrl;
    const client = { ...settings, baseUrl };
    const fetch = createOAuthFetch({ client, tokens: credentials, saveTokens, clock });
    return { provider, address, baseUrl, fetch, fetchUpload: createGuardedFetch({ hostPolicy }) };
  }
  const servers = credentials.servers ?? dependencies.getConnectionSettings().icloudMailServers;
  return {
    ...describeMailServers({ ...credentials, address, servers }),
    provider,
    address,
    resolveServer: hostPolicy.resolveServer,
  };
}

async function readConnectionOptions(dependencies, { uid, account: { id, provider, address } }) {
  const accountKey = { uid, accountId: id };
  const snapshot = await getCredentialReference(dependencies.firestore, accountKey).get();
  if (!snapshot.exists) throw new ServiceError('needsReauth', 'The account has no credentials.');
  return {
    provider,
    address,
    credentials: decryptCredentials(dependencies, accountKey, snapshot),
    saveTokens: (tokens) => updateCredentials(dependencies, snapshot, tokens),
  };
}

/**
 * Opens a connection with an account's stored credentials.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, account: object}} options `account` is the account's record.
 * @returns {Promise<Connection>} Rejects with `needsReauth` if they are missing or unreadable.
 */
export async function openConnection(dependencies, options) {
  return createConnection(dependencies, await readConnectionOptions(dependencies, options));
}

/** As `openConnection`, but resolves to a MailConnection. */
export async function openMailConnection(dependencies, options) {
  return createMailConnection(dependencies, await readConnectionOptions(dependencies, options));
}
