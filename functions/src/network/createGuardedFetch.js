import { callbackify } from 'node:util';
import { ServiceError } from '@daysheaf/core';
import { Agent } from 'undici';
import { sendRequest } from './sendRequest.js';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
// iCloud keeps each account's calendars on a numbered host.
const ICLOUD_ORIGIN_PATTERN = /^https:\/\/(p\d+-)?caldav\.icloud\.com$/;

function getAuthorization({ serverUrl, username, password }, { origin }) {
  const serverOrigin = new URL(serverUrl).origin;
  const isTrusted =
    origin === serverOrigin ||
    [origin, serverOrigin].every((candidate) => ICLOUD_ORIGIN_PATTERN.test(candidate));
  return isTrusted ? `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` : null;
}

/** `fetch` answers `data:` and `blob:` URLs itself, so the host policy would not see them. */
function parseHttpUrl(location, baseUrl) {
  const url = URL.parse(location, baseUrl);
  if (/^https?:$/.test(url?.protocol)) return url;
  throw new ServiceError('insecureUrl', 'The location is not an HTTP URL.');
}

/**
 * Creates the `fetch` for a host that a user typed. Every connection goes through `hostPolicy`.
 * Redirects keep the method and the body, which WebDAV needs. Status 401 throws `needsReauth`,
 * with `details.isAnonymous` if that host was given no credentials.
 * @param {object} options
 * @param {import('./createHostPolicy.js').HostPolicy} options.hostPolicy
 * @param {{serverUrl: string, username: string, password: string}} [options.credentials] Sent only
 *   to the origin of `serverUrl`.
 * @param {number} [options.timeoutMs] Applies to each hop.
 * @returns {(url: string | URL, init?: object) => Promise<Response>}
 */
export function createGuardedFetch({ hostPolicy, credentials, timeoutMs }) {
  const dispatcher = new Agent({ connect: callbackify(hostPolicy.connect) });
  return async (firstUrl, init = {}) => {
    let url = parseHttpUrl(firstUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const authorization = credentials && getAuthorization(credentials, url);
      const response = await sendRequest(url, init, { authorization, dispatcher, timeoutMs });
      if (response.status === 401) {
        throw new ServiceError('needsReauth', 'The server answered with status 401.', {
          details: { isAnonymous: !authorization },
        });
      }
      const location = response.headers.get('Location');
      if (!location || !REDIRECT_STATUSES.includes(response.status)) return response;
      url = parseHttpUrl(location, url);
    }
    throw new ServiceError('providerUnavailable', `More than ${MAX_REDIRECT_COUNT} redirects.`);
  };
}
