import { CALLABLES } from './createFunctions.js';
import {
  callFunction,
  createUser,
  getOutcome,
  markAccountDeleted,
  readHead,
} from './testSupport/backendClient.js';

const SIGN_IN_CALLABLES = [
  'requestSignInCode',
  'verifySignInCode',
  'startProviderSignIn',
  'finishProviderSignIn',
];
const ACCOUNT_CALLABLES = Object.keys(CALLABLES).filter(
  (name) => !SIGN_IN_CALLABLES.includes(name),
);

const email = 'person@example.test';
const digest = 'a'.repeat(64);
const INVALID_ARGUMENTS = {
  requestSignInCode: [
    {},
    { email: 'person' },
    { email: [email] },
    { email: `${email}, other@example.test` },
    { email: `${email}\r\nBcc: other@example.test` },
    { email: `${'a'.repeat(250)}@example.test` },
  ],
  verifySignInCode: [
    { email },
    { email, code: 123456 },
    { email, code: '12345' },
    { email, code: '12345a' },
  ],
  startProviderSignIn: [
    { provider: 'callbackUrl', codeChallenge: digest },
    { provider: 'google', codeChallenge: 'short' },
  ],
  finishProviderSignIn: [{ code: digest }, { code: '../code', codeVerifier: digest }],
  initializeAccount: [
    { profile: { wakeTime: '25:00' } },
    { profile: { focus: null } },
    { profile: { userId: 'other' } },
  ],
  verifyPurchase: [
    {},
    { purchaseToken: '' },
    { purchaseToken: 'a'.repeat(20_001) },
    { purchaseToken: 'token', status: 'active' },
  ],
  refreshEntitlement: [{ expiresAt: 1 }],
};

describe.each(ACCOUNT_CALLABLES)('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    expect(await getOutcome(callFunction(name, {}))).toBe('unauthenticated');
  });

  test('refuses a malformed ID token', async () => {
    const call = callFunction(name, {}, { Authorization: 'Bearer malformed' });
    await expect(call).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  });

  test('refuses a deleted account whose ID token is still valid', async () => {
    const user = await createUser();
    await markAccountDeleted(user.uid);
    expect(await getOutcome(user.call(name))).toBe('accountDeleted');
    expect(await readHead(user.uid)).toBeUndefined();
  });
});

test.each(Object.keys(CALLABLES))('%s refuses invalid arguments', async (name) => {
  const user = await createUser();
  for (const data of ['text', 7, { uid: 'other' }, ...INVALID_ARGUMENTS[name]]) {
    expect([data, await getOutcome(user.call(name, data))]).toEqual([data, 'invalidArgument']);
  }
});
