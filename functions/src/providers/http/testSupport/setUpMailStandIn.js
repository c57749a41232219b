import { randomUUID } from 'node:crypto';
import { createLoopbackHostPolicy } from '../../../../../dev/functions/createLoopbackHostPolicy.js';
import { createMailConnection } from '../../../accounts/openConnection.js';
import { createTestMailbox } from '../../testSupport/mail/testMailbox.js';

/**
 * Runs an OAuth provider's stand-in for the tests of one file.
 * @param {{provider: string, startServer: Function, getClient: Function, createAdapter: Function}} options
 * @returns {{openAccount: Function, openMailbox: Function}} `openAccount` is the contract's
 *   `openMailbox` option. `openMailbox` gives a test mailbox that also has `requests`, and
 *   `interceptRequests(handleRequest)`, where `handleRequest(request, forwardRequest)` can return a
 *   response in place of the stand-in's.
 */
export function setUpMailStandIn({ provider, startServer, getClient, createAdapter }) {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  async function openAccount(seed, wrapFetch = (fetch) => fetch) {
    const address = `${randomUUID()}@example.com`;
    const callDriver = async (method, argument) =>
      server.driver[method]({ ...argument, email: address });
    await callDriver('createAccount', seed);
    const dependencies = {
      clock: Date,
      hostPolicy: createLoopbackHostPolicy([server.port]),
      getConnectionSettings: () => ({ [provider]: getClient(server.origin) }),
    };
    const { fetch, fetchUpload, ...connection } = createMailConnection(dependencies, {
      provider,
      address,
      credentials: await callDriver('issueTokens'),
      saveTokens: async () => {},
    });
    const fetchers = { fetch: wrapFetch(fetch), fetchUpload: wrapFetch(fetchUpload) };
    return {
      address,
      callDriver,
      createAdapter: () => createAdapter({ ...connection, ...fetchers }),
    };
  }

  async function openMailbox(messages = [], seed = {}) {
    const requests = [];
    let handleRequest;
    const account = await openAccount({ ...seed, messages }, (fetch) => async (url, init) => {
      const request = { ...init, url: decodeURIComponent(url) };
      const forwardRequest = () => fetch(url, init);
      requests.push(request);
      const response = await handleRequest?.(request, forwardRequest);
      return response ? Object.defineProperty(response, 'url', { value: url }) : forwardRequest();
    });
    return {
      ...account,
      ...createTestMailbox(account),
      requests,
      interceptRequests(handler) {
        handleRequest = handler;
      },
    };
  }

  return { openAccount, openMailbox };
}
