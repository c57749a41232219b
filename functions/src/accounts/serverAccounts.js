import { unescape } from 'node:querystring';
import { LIMITS } from '@daysheaf/config';
import { emailSchema, recordIdSchema, ServiceError } from '@daysheaf/core';
import { findMailPreset, MAIL_SERVER_FIELDS } from '@daysheaf/core/accountSetup';
import * as v from 'valibot';
import { connectAccount, saveAccount } from './connectAccount.js';
import { connectIcloudAccount } from './connectIcloudAccount.js';
import { CONNECTION_SECRET_NAMES } from './openConnection.js';
import { throwPasswordError, verifyMail } from './verifyServices.js';

const BLOCKED_SMTP_PORT = 25;
const SHARED_DEFINITION = {
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  // A feed or a WebDAV reply is parsed in memory, and iCloud has three servers to verify.
  options: { memory: '1GiB', concurrency: 8, timeoutSeconds: 120 },
};

const passwordSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.passwordLength));
const urlSchema = v.pipe(v.string(), v.trim(), v.maxLength(LIMITS.urlLength));

/** Separates a typed URL from its user information. `webcal:` and no scheme both mean `https:`. */
function parseTypedUrl(text) {
  const hasScheme = /^[a-z][a-z0-9+.-]*:\/\//i.test(text);
  const url = URL.parse(hasScheme ? text.replace(/^webcals?:/i, 'https:') : `https://${text}`);
  if (!/^https?:$/.test(url?.protocol)) {
    throw new ServiceError('invalidUrl', 'The text is not an https or webcal URL.');
  }
  return {
    serverUrl: `${url.origin}${url.pathname}${url.search}`,
    username: unescape(url.username),
    password: unescape(url.password),
  };
}

/** Callable that connects or reconnects an iCloud or CalDAV account. */
export const connectPasswordAccount = {
  ...SHARED_DEFINITION,
  schema: v.strictObject({
    provider: v.picklist(['icloud', 'caldav']),
    serverUrl: v.nullish(urlSchema, ''),
    username: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(LIMITS.emailLength)),
    password: passwordSchema,
    mailAddress: v.nullish(emailSchema),
    accountId: v.nullish(recordIdSchema),
  }),
  async handle(dependencies, { uid, data }) {
    const { provider, username, password, mailAddress, accountId } = data;
    // Other user names can be case-sensitive.
    const canonicalUsername = username.includes('@') ? username.toLowerCase() : username;
    if (provider === 'icloud') {
      const request = { uid, accountId, password, appleAccount: canonicalUsername, mailAddress };
      return connectIcloudAccount(dependencies, request).catch(throwPasswordError);
    }
    const { serverUrl } = parseTypedUrl(data.serverUrl);
    return connectAccount(dependencies, {
      uid,
      provider,
      accountId,
      subject: `${new URL(serverUrl).origin} ${canonicalUsername}`,
      address: username,
      credentials: { serverUrl, username, password },
      serverFields: { serverUrl },
    }).catch(throwPasswordError);
  },
};

/** Callable that connects or reconnects an account with IMAP and SMTP, which includes iCloud. */
export const connectMailAccount = {
  ...SHARED_DEFINITION,
  schema: v.strictObject({
    address: emailSchema,
    password: passwordSchema,
    servers: v.nullish(v.strictObject(MAIL_SERVER_FIELDS)),
    accountId: v.nullish(recordIdSchema),
  }),
  async handle(dependencies, { uid, data }) {
    const { address, password, accountId } = data;
    const preset = findMailPreset(address);
    if (!data.servers && preset?.provider === 'icloud') {
      const request = { uid, accountId, password, mailAddress: address };
      return connectIcloudAccount(dependencies, request).catch(throwPasswordError);
    }
    const servers = data.servers ?? preset?.servers;
    if (!servers) {
      throw new ServiceError('invalidArgument', 'Argument "servers" is needed without a preset.');
    }
    if (servers.smtpPort === BLOCKED_SMTP_PORT) {
      throw new ServiceError('blockedPort', `Google Cloud blocks port ${BLOCKED_SMTP_PORT}.`, {
        details: { server: 'smtp' },
      });
    }
    const request = {
      uid,
      provider: 'imap',
      accountId,
      subject: address,
      address,
      credentials: { password, servers },
      serverFields: { mailServers: servers },
    };
    await verifyMail(dependencies, request).catch(throwPasswordError);
    return saveAccount(dependencies, request, { hasMail: true });
  },
};

/** Callable that subscribes to a published calendar. Its URL is a credential. */
export const subscribeToCalendar = {
  ...SHARED_DEFINITION,
  schema: v.strictObject({ url: urlSchema }),
  async handle(dependencies, { uid, data: { url } }) {
    const credentials = parseTypedUrl(url);
    return connectAccount(dependencies, {
      uid,
      provider: 'subscription',
      subject: `${credentials.serverUrl} ${credentials.username}`,
      address: new URL(credentials.serverUrl).hostname,
      credentials,
    });
  },
};
