import express from 'express';
import { startLoopbackServer } from '../../../dev/control/startLoopbackServer.js';
import { createOAuthFetch } from './createOAuthFetch.js';

jest.mock('../callables/logError.js');

const NOW_MS = 1_800_000_000_000;

let server;
let provider;
const saveTokens = jest.fn();

function createFetch({ expiresAt = NOW_MS + 600_000 } = {}) {
  const { origin } = server;
  return createOAuthFetch({
    client: {
      clientId: 'id',
      clientSecret: 'secret',
      tokenEndpoint: `${origin}/token`,
      baseUrl: origin,
    },
    tokens: { accessToken: 'old', refreshToken: 'refresh', expiresAt },
    saveTokens,
    clock: { now: () => NOW_MS },
  });
}

beforeAll(async () => {
  const app = express()
    .post('/token', (request, response) => {
      response.status(provider.tokenStatus).json(provider.tokenReply);
    })
    .get('/', (request, response) => {
      const token = request.get('Authorization').replace('Bearer ', '');
      provider.receivedTokens.push(token);
      response.sendStatus(token === provider.validToken ? 200 : 401);
    });
  server = await startLoopbackServer(app);
});
beforeEach(() => {
  saveTokens.mockClear();
  provider = {
    validToken: 'new',
    receivedTokens: [],
    tokenStatus: 200,
    tokenReply: { access_token: 'new', expires_in: 3_600 },
  };
});
afterAll(() => server.stop());

test('a valid token is not refreshed', async () => {
  provider.validToken = 'old';
  expect((await createFetch()(server.origin)).status).toBe(200);
  expect(saveTokens).not.toHaveBeenCalled();
});

test.each([
  [undefined, 'refresh'],
  ['rotated', 'rotated'],
])(
  'an expiring token is refreshed first; refresh_token %s stores %s',
  async (issued, refreshToken) => {
    provider.tokenReply.refresh_token = issued;
    await createFetch({ expiresAt: NOW_MS + 1_000 })(server.origin);
    expect(provider.receivedTokens).toEqual(['new']);
    expect(saveTokens.mock.calls).toEqual([
      [{ accessToken: 'new', refreshToken, expiresAt: NOW_MS + 3_600_000 }],
    ]);
  },
);

test('concurrent requests that get status 401 share one refresh', async () => {
  const fetch = createFetch();
  const responses = await Promise.all([1, 2, 3].map(() => fetch(server.origin)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(saveTokens).toHaveBeenCalledTimes(1);
});

test('status 401 for a new token is neither retried nor a reason to reconnect', async () => {
  provider.validToken = null;
  await expect(createFetch()(server.origin)).rejects.toMatchObject({
    reason: 'providerUnavailable',
  });
  expect(provider.receivedTokens).toEqual(['old', 'new']);
});

test.each([
  [400, 'invalid_grant', 'needsReauth'],
  [400, 'interaction_required', 'needsReauth'],
  [400, 'consent_required', 'needsReauth'],
  [401, 'invalid_client', 'providerUnavailable'],
  [503, 'invalid_grant', 'providerUnavailable'],
  [200, undefined, 'providerUnavailable'],
])('a refresh with status %i and error %s fails with %s', async (tokenStatus, error, reason) => {
  Object.assign(provider, { tokenStatus, tokenReply: { error } });
  await expect(createFetch()(server.origin)).rejects.toMatchObject({ reason });
  expect(saveTokens).not.toHaveBeenCalled();
});

test('a URL outside the origin of the API is not requested', async () => {
  const handleRequest = jest.fn((request, response) => response.end());
  const otherServer = await startLoopbackServer(handleRequest);
  const request = createFetch()(otherServer.origin).finally(otherServer.stop);
  await expect(request).rejects.toMatchObject({ reason: 'providerUnavailable' });
  expect(handleRequest).not.toHaveBeenCalled();
});
