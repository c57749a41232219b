import { randomBytes, randomUUID } from 'node:crypto';
import { PROVIDER_SIGN_IN } from '@daysheaf/config';
import { computeDigest } from '../database/computeDigest.js';
import {
  callFunction,
  createUser,
  getFunctionUrl,
  getOutcome,
  setClockOffset,
  signIn,
} from '../testSupport/backendClient.js';
import { startProviderSignIn } from './providerSignIn.js';

const FAILURE = { error: 'providerUnavailable' };

const createVerifier = () => randomBytes(32).toString('hex');
const parseQuery = (url) => Object.fromEntries(new URL(url).searchParams);
const finishSignIn = (code, codeVerifier) =>
  callFunction('finishProviderSignIn', { code, codeVerifier });

async function startSignIn(provider = 'google') {
  const codeVerifier = createVerifier();
  const { authorizationUrl } = await callFunction('startProviderSignIn', {
    provider,
    codeChallenge: computeDigest(codeVerifier),
  });
  const query = parseQuery(authorizationUrl);
  const postCallback = async (fields = { id_token: 'token' }) => {
    const response = await fetch(query.redirect_uri, {
      method: 'POST',
      body: new URLSearchParams({ state: query.state, ...fields }),
      redirect: 'manual',
    });
    const location = response.headers.get('Location');
    expect([response.status, location.split('?')[0]]).toEqual([303, PROVIDER_SIGN_IN.returnUrl]);
    return parseQuery(location);
  };
  return { codeVerifier, query, postCallback };
}

afterEach(() => setClockOffset(0));

test.each([
  ['apple', 'code id_token'],
  ['google', 'id_token'],
])('%s signs in to the user with the same verified address', async (provider, responseType) => {
  const user = await createUser();
  const { codeVerifier, query, postCallback } = await startSignIn(provider);
  expect(query).toMatchObject({
    response_type: responseType,
    response_mode: 'form_post',
    nonce: computeDigest(codeVerifier),
  });

  const claims = { sub: randomUUID(), email: user.email, email_verified: true };
  const result = await postCallback({ id_token: JSON.stringify(claims) });
  expect(Object.keys(result)).toEqual(['code']);

  const { idToken } = await finishSignIn(result.code, codeVerifier);
  const { uid } = await signIn('signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: String(new URLSearchParams({ id_token: idToken, providerId: `${provider}.com` })),
  });
  expect(uid).toBe(user.uid);
});

test('the code is useless without the verifier', async () => {
  const { code } = await (await startSignIn()).postCallback();
  expect(await getOutcome(finishSignIn(code, createVerifier()))).toBe(FAILURE.error);
});

test('whoever forwards an authorization URL cannot collect the token with its state', async () => {
  const { codeVerifier, query, postCallback } = await startSignIn();
  await postCallback();
  expect(await getOutcome(finishSignIn(query.state, codeVerifier))).toBe(FAILURE.error);
});

test('the state and the code each work once', async () => {
  const { codeVerifier, postCallback } = await startSignIn();
  const { code } = await postCallback();
  expect(await postCallback()).toEqual(FAILURE);
  expect(await finishSignIn(code, codeVerifier)).toEqual({ idToken: 'token' });
  expect(await getOutcome(finishSignIn(code, codeVerifier))).toBe(FAILURE.error);
});

test('the state and the code expire', async () => {
  const [answered, unanswered] = [await startSignIn(), await startSignIn()];
  const { code } = await answered.postCallback();
  await setClockOffset(PROVIDER_SIGN_IN.codeLifetimeMs);
  expect(await getOutcome(finishSignIn(code, answered.codeVerifier))).toBe(FAILURE.error);
  await setClockOffset(PROVIDER_SIGN_IN.authorizationLifetimeMs);
  expect(await unanswered.postCallback()).toEqual(FAILURE);
});

test.each([
  [{ error: 'access_denied' }, { error: 'cancelled' }],
  [{ error: 'user_cancelled_authorize' }, { error: 'cancelled' }],
  [{ error: '<b>server_error</b>' }, FAILURE],
  [{ state: 'unknown', id_token: 'token' }, FAILURE],
  [{}, FAILURE],
])('the reply %j returns %j to the app', async (fields, expectedResult) => {
  expect(await (await startSignIn()).postCallback(fields)).toEqual(expectedResult);
});

test('the callback accepts only POST', async () => {
  expect((await fetch(getFunctionUrl('handleProviderCallback'))).status).toBe(405);
});

test('a provider without a client id is unavailable', async () => {
  const call = startProviderSignIn.handle(
    { getProviderSettings: () => ({ apple: { clientId: '' } }) },
    { data: { provider: 'apple', codeChallenge: createVerifier() } },
  );
  expect(await getOutcome(call)).toBe(FAILURE.error);
});
