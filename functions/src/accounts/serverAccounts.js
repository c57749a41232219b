import { unescape } from 'node:querystring';
import { LIMITS } from '@daysheaf/config';
import { recordIdSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { connectAccount } from './connectAccount.js';
import { CONNECTION_SECRET_NAMES } from './openConnection.js';

const SHARED_DEFINITION = {
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  // A feed or a WebDAV reply is parsed in memory.
  options: { memory: '1GiB', concurrency: 8 },
};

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
    password: v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.passwordLength)),
    accountId: v.nullish(recordIdSchema),
  }),
  async handle(dependencies, { uid, data }) {
    const { provider, username, password, accountId } = data;
    const { serverUrl } = parseTypedUrl(
      provider === 'icloud' ? dependencies.getConnectionSettings().icloudUrl : data.serverUrl,
    );
    // Other user names can be case-sensitive.
    const canonicalUsername = username.includes('@') ? username.toLowerCase() : username;
    return connectAccount(dependencies, {
      uid,
      provider,
      accountId,
      subject: `${new URL(serverUrl).origin} ${canonicalUsername}`,
      address: username,
      credentials: { serverUrl, username, password },
    }).catch((error) => {
      if (error.reason !== 'needsReauth') throw error;
      // After a redirect to a host that may not have the password, the URL is what must change.
      const reason = error.details.isAnonymous ? 'notCalendarServer' : 'wrongPassword';
      throw new ServiceError(reason, error.message);
    });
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
