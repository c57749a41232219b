import { ACCOUNT_RETURN_URL, HOUR_MS } from '@daysheaf/config';
import { accountCollection, isValidRecord } from '@daysheaf/core';
import { callProvider } from '../../../dev/control/requestControl.js';
import { getOrigin } from '../../../dev/ports.js';
import { submitConsent } from '../../../dev/providers/oauth/submitConsent.js';
import { createEntitledUser } from '../calendar/testSupport/connectTestAccount.js';
import {
  createEmail,
  getFunctionUrl,
  getOutcome,
  ports,
  setClockOffset,
} from '../testSupport/backendClient.js';
import {
  answerConsent,
  checkCredentials,
  connectWithOAuth,
  countAccounts,
  createStandInAccount,
  readAccount,
  requestCallback,
  startConnection,
} from './testSupport/accountClient.js';

const WEB_RETURN_URL = `${getOrigin(ports.web)}/accounts`;

let user;
let email;
beforeEach(async () => {
  user = await createEntitledUser();
  email = createEmail();
});
afterEach(() => setClockOffset(0));

const finishConnection = (caller, code) =>
  getOutcome(caller.call('finishAccountConnection', { code }));

describe.each(['google', 'microsoft'])('%s', (provider) => {
  test('connects an account whose credentials work', async () => {
    const accountKey = await connectWithOAuth(user, { provider }, { email });
    const account = await readAccount(accountKey);
    expect(account).toMatchObject({
      provider,
      kind: 'both',
      label: email,
      address: email,
      status: 'ok',
    });
    expect(isValidRecord(accountCollection, account)).toBe(true);
    expect(await checkCredentials(accountKey)).toBe('accepted');
  });

  test('Reconnect restores a revoked account, and keeps its id and label', async () => {
    const accountKey = await connectWithOAuth(user, { provider }, { email });
    const { accountId } = accountKey;
    await user.call('renameAccount', { accountId, label: 'Work' });
    await callProvider(ports, provider, 'revokeAccess', { email });
    await user.call('syncCalendarAccount', { accountId });
    expect((await readAccount(accountKey)).status).toBe('needsReauth');

    expect(await connectWithOAuth(user, { provider, accountId }, { email })).toEqual(accountKey);
    expect(await readAccount(accountKey)).toMatchObject({
      label: 'Work',
      status: 'ok',
      failureReason: null,
    });
    expect(await checkCredentials(accountKey)).toBe('accepted');
  });

  test('Cancel returns to the app without a code', async () => {
    const authorizationUrl = await startConnection(user, { provider });
    const parameters = await answerConsent(authorizationUrl, { email, decision: 'cancel' });
    expect(parameters).toEqual({ failure: 'cancelled', provider });
  });
});

test('connecting an identity twice makes one account', async () => {
  const accountKey = await connectWithOAuth(user, {}, { email });
  expect(await connectWithOAuth(user, {}, { email })).toEqual(accountKey);
});

test("Reconnect suggests the account's address and refuses another identity", async () => {
  const { accountId } = await connectWithOAuth(user, {}, { email });
  const { searchParams } = new URL(await startConnection(user, { accountId }));
  expect(searchParams.get('login_hint')).toBe(email);
  const reconnection = connectWithOAuth(user, { accountId }, { email: createEmail() });
  expect(await getOutcome(reconnection)).toBe('differentAccount');
  expect(await countAccounts(user)).toBe(1);
});

test('unticking every scope connects nothing', async () => {
  const connection = connectWithOAuth(user, {}, { email, calendarAccess: '', mailAccess: '' });
  expect(await getOutcome(connection)).toBe('missingScope');
  expect(await countAccounts(user)).toBe(0);
});

test('a forwarded consent URL attaches the account to nobody', async () => {
  const recipient = await createEntitledUser();
  const authorizationUrl = await startConnection(user);
  const { connection } = await answerConsent(authorizationUrl, { email });
  const state = new URL(authorizationUrl).searchParams.get('state');

  expect(await finishConnection(user, state)).toBe('connectionExpired');
  expect(await finishConnection(recipient, connection)).toBe('connectionExpired');
  expect(await finishConnection(user, connection)).toBe('connectionExpired');
  expect([await countAccounts(user), await countAccounts(recipient)]).toEqual([0, 0]);
});

test("PKCE refuses an authorization code under another connection's state", async () => {
  const callbackUrl = await submitConsent(await startConnection(user), { email });
  const otherUrl = new URL(await startConnection(await createEntitledUser()));
  callbackUrl.searchParams.set('state', otherUrl.searchParams.get('state'));
  const { search } = await requestCallback(callbackUrl);
  expect(search).toBe('?failure=providerUnavailable&provider=google');
});

test('the state and the code each work once', async () => {
  const callbackUrl = await submitConsent(await startConnection(user), { email });
  const code = (await requestCallback(callbackUrl)).searchParams.get('connection');
  expect((await fetch(callbackUrl, { redirect: 'manual' })).status).toBe(400);
  expect(await finishConnection(user, code)).toBe('accepted');
  expect(await finishConnection(user, code)).toBe('connectionExpired');
});

test('the state and the code expire', async () => {
  const callbackUrl = await submitConsent(await startConnection(user), { email });
  const { connection } = await answerConsent(await startConnection(user), { email });
  await setClockOffset(HOUR_MS);
  const response = await fetch(callbackUrl, { redirect: 'manual' });
  expect(await response.text()).toContain('This link has expired');
  expect(await finishConnection(user, connection)).toBe('connectionExpired');
});

test.each([
  ['GET', '', 400],
  ['GET', '?state=a&state=b&code=c', 400],
  ['POST', '', 405],
])('the callback answers %s "%s" with status %i', async (method, query, status) => {
  const response = await fetch(`${getFunctionUrl('handleAccountCallback')}${query}`, { method });
  expect(response.status).toBe(status);
});

test.each([ACCOUNT_RETURN_URL, WEB_RETURN_URL])(
  'the browser can return to %s',
  async (returnUrl) => {
    const callbackUrl = await submitConsent(await startConnection(user, { returnUrl }), { email });
    expect((await requestCallback(callbackUrl)).href.split('=')[0]).toBe(`${returnUrl}?connection`);
  },
);

test.each([
  'https://other.example.test/accounts',
  `${WEB_RETURN_URL}/more`,
  'other://account-callback',
])('the browser cannot return to %s', async (returnUrl) => {
  expect(await getOutcome(startConnection(user, { returnUrl }))).toBe('invalidArgument');
});

test('a work account connects once its administrator has approved the request', async () => {
  const provider = 'microsoft';
  await createStandInAccount(provider, { email, requiresAdminConsent: true });
  const parameters = await answerConsent(await startConnection(user, { provider }), { email });
  expect(parameters).toEqual({ failure: 'adminConsentRequired', provider });

  const { url } = await user.call('getAdminConsentUrl');
  const readResultPage = async (decision) =>
    (await fetch(await submitConsent(url, { email, decision }))).text();
  expect(await readResultPage('cancel')).toContain('Daysheaf was not approved');
  expect(await readResultPage('allow')).toContain('Daysheaf is approved');
  expect(await getOutcome(connectWithOAuth(user, { provider }, { email }))).toBe('accepted');
});
