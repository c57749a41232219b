import { createLoopbackHostPolicy } from '../../../../dev/functions/createLoopbackHostPolicy.js';
import { createOAuthFetch } from '../../accounts/createOAuthFetch.js';
import { createGuardedFetch } from '../../network/createGuardedFetch.js';

/** Returns the contract's `connect` option for an OAuth stand-in. */
export const createOAuthConnector =
  (getClient) =>
  async ({ origin, driver }, { email, timeoutMs }) => {
    const client = getClient(origin);
    const fetch = createOAuthFetch({
      client,
      tokens: await driver.issueTokens({ email }),
      saveTokens: async () => {},
      clock: Date,
      timeoutMs,
    });
    return { baseUrl: client.baseUrl, fetch };
  };

/** The contract's `connect` option for a CalDAV server. */
export function connectWithPassword({ port }, { email, password, serverUrl, timeoutMs }) {
  const fetch = createGuardedFetch({
    hostPolicy: createLoopbackHostPolicy([port]),
    credentials: { serverUrl, username: email, password },
    timeoutMs,
  });
  return { baseUrl: serverUrl, fetch };
}
