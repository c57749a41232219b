import { createHash, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { getScopeUrl } from '../google/scopes.js';
import { startGoogleStandIn } from '../google/startGoogleStandIn.js';
import { startMicrosoftStandIn } from '../microsoft/startMicrosoftStandIn.js';
import { getGoogleClient, getMicrosoftClient } from '../oauthClients.js';
import { submitConsent } from './submitConsent.js';

const VERIFIER = 'v'.repeat(43);
const REDIRECT_URI = 'http://127.0.0.1:1/handleAccountCallback';

let standIns, clients, email;
beforeAll(async () => {
  standIns = [await startGoogleStandIn(), await startMicrosoftStandIn()];
  clients = {
    google: {
      ...getGoogleClient(standIns[0].origin),
      scope: `openid ${getScopeUrl('calendar.events')}`,
    },
    microsoft: {
      ...getMicrosoftClient(standIns[1].origin),
      scope: 'openid offline_access Calendars.ReadWrite',
    },
  };
});
afterAll(() => Promise.all(standIns.map(({ stop }) => stop())));
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
});

const createPageUrl = (client, query, endpoint = client.authorizationEndpoint) =>
  `${endpoint}?${new URLSearchParams({
    client_id: client.clientId,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: client.scope,
    state: 'state-1',
    access_type: 'offline',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...query,
  })}`;

async function authorize(client, { query, form } = {}) {
  const { searchParams } = await submitConsent(createPageUrl(client, query), { email, ...form });
  return Object.fromEntries(searchParams);
}

async function requestTokens({ tokenEndpoint, clientId, clientSecret }, form) {
  const body = new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...form });
  return (await fetch(tokenEndpoint, { method: 'POST', body })).json();
}

const redeemCode = (client, form) =>
  requestTokens(client, {
    grant_type: 'authorization_code',
    redirect_uri: REDIRECT_URI,
    code_verifier: VERIFIER,
    ...form,
  });
const connectAccount = async (client, options) =>
  redeemCode(client, await authorize(client, options));
const refreshTokens = (client, { refresh_token }) =>
  requestTokens(client, { grant_type: 'refresh_token', refresh_token });

describe.each(['google', 'microsoft'])('%s', (provider) => {
  test('exchanges a code once, for tokens that identify the account', async () => {
    const reply = await authorize(clients[provider]);
    const tokens = await redeemCode(clients[provider], reply);
    expect(jwt.decode(tokens.id_token)).toMatchObject({ email, sub: expect.any(String) });
    expect(await redeemCode(clients[provider], reply)).toMatchObject({ error: 'invalid_grant' });
  });

  test.each([
    [{ code_verifier: 'w'.repeat(43) }, 'invalid_grant'],
    [{ redirect_uri: `${REDIRECT_URI}/` }, 'invalid_grant'],
    [{ client_secret: 'wrong' }, 'invalid_client'],
  ])('refuses an exchange with %o', async (form, error) => {
    const { code } = await authorize(clients[provider]);
    expect(await redeemCode(clients[provider], { code, ...form })).toMatchObject({ error });
  });
});

test('Cancel redirects with the state and no code', async () => {
  const reply = await authorize(clients.google, { form: { decision: 'cancel' } });
  expect(reply).toEqual({ error: 'access_denied', state: 'state-1' });
});

test.each([
  ['login_hint', 200],
  ['scope', 200],
  ['redirect_uri', 400],
])('the consent page escapes %s and has status %i', async (name, expectedStatus) => {
  const response = await fetch(createPageUrl(clients.google, { [name]: '"><b>' }));
  expect(response.status).toBe(expectedStatus);
  expect(await response.text()).toContain('&quot;&gt;&lt;b&gt;');
});

test('Google issues a refresh token only for a new consent to offline access', async () => {
  const { google } = clients;
  const refreshed = await refreshTokens(google, await connectAccount(google));
  const replies = [
    refreshed,
    await connectAccount(google),
    await connectAccount(google, { query: { prompt: 'consent', access_type: 'online' } }),
    await connectAccount(google, { query: { prompt: 'consent' } }),
  ];
  expect(refreshed).toHaveProperty('access_token');
  expect(replies.map((reply) => 'refresh_token' in reply)).toEqual([false, false, false, true]);
});

test('Google revokes every token of the account', async () => {
  const { google } = clients;
  const oldTokens = await connectAccount(google);
  const tokens = await connectAccount(google, { query: { prompt: 'consent' } });
  await fetch(`${google.revocationEndpoint}?token=${oldTokens.refresh_token}`, { method: 'POST' });
  expect(await refreshTokens(google, tokens)).toMatchObject({ error: 'invalid_grant' });
});

test('Google withholds an unticked scope', async () => {
  const tokens = await connectAccount(clients.google, { form: { calendarAccess: '' } });
  const response = await fetch(`${clients.google.baseUrl}/calendars/primary/events`, {
    headers: { Authorization: `Bearer ${tokens.access_token}` },
  });
  expect(tokens.scope).toBe('openid');
  expect((await response.json()).error.errors[0].reason).toBe('insufficientPermissions');
});

test('Microsoft rotates the refresh token and still accepts the old one', async () => {
  const tokens = await connectAccount(clients.microsoft);
  const rotatedTokens = await refreshTokens(clients.microsoft, tokens);
  expect(rotatedTokens.refresh_token).not.toBe(tokens.refresh_token);
  for (const candidate of [tokens, rotatedTokens]) {
    expect(await refreshTokens(clients.microsoft, candidate)).toHaveProperty('access_token');
  }
});

test('Microsoft refuses consent until an administrator has approved', async () => {
  const { microsoft } = clients;
  await standIns[1].driver.createAccount({ email, requiresAdminConsent: true });
  expect((await authorize(microsoft)).error_description).toMatch(/^AADSTS90094/);
  await submitConsent(createPageUrl(microsoft, {}, microsoft.adminConsentEndpoint), { email });
  expect(await authorize(microsoft)).toHaveProperty('code');
});
