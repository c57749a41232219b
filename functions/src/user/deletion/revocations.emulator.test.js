import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@daysheaf/config';
import {
  checkCredentials,
  connectWithOAuth,
  createStandInAccount,
} from '../../accounts/testSupport/accountClient.js';
import { createEntitledUser, dependencies } from '../../calendar/testSupport/connectTestAccount.js';
import {
  auth,
  callFunction,
  createUser,
  getOutcome,
  setClockOffset,
} from '../../testSupport/backendClient.js';
import { finishDeletion, startDeletion } from './runDeletion.js';
import { isAppleAuthorized, linkApple, setAppleOutage } from './testSupport/createFullUser.js';
import { readJob } from './testSupport/scanEmulator.js';

afterEach(() => setClockOffset(0));

async function runDeletion({ uid }, appleGrant) {
  await startDeletion(dependencies, { uid, appleGrant });
  await finishDeletion(dependencies, uid);
}

test.each(['appCode', 'browserCode', 'accessToken'])(
  'a user without a plan revokes Apple sign-in with a grant of type %s',
  async (type) => {
    const user = await createUser();
    await user.call('deleteAccount', { appleGrant: await linkApple(user, type) });
    expect(await isAppleAuthorized(user)).toBe(false);
  },
);

test('an expired Apple code does not hold up the deletion', async () => {
  const user = await createUser();
  const appleGrant = await linkApple(user);
  await setClockOffset(6 * MINUTE_MS);
  await runDeletion(user, appleGrant);
  expect([await isAppleAuthorized(user), await readJob(user.uid)]).toEqual([true, undefined]);
});

test('a late retry keeps the Apple sign-in of a new account', async () => {
  const user = await createUser();
  await setAppleOutage(user, 'revoke');
  expect(await getOutcome(runDeletion(user, await linkApple(user)))).toBe('providerUnavailable');
  await setAppleOutage(user, null);
  await linkApple(await auth.createUser({ email: user.email }));
  await finishDeletion(dependencies, user.uid);
  expect([await isAppleAuthorized(user), await readJob(user.uid)]).toEqual([true, undefined]);
});

test('a Google identity that another user has connected is not revoked', async () => {
  const { email } = await createStandInAccount('google');
  const [user, otherUser] = [await createEntitledUser(), await createEntitledUser()];
  await connectWithOAuth(user, {}, { email });
  const otherAccountKey = await connectWithOAuth(otherUser, {}, { email });
  await runDeletion(user);
  expect(await checkCredentials(otherAccountKey)).toBe('accepted');
});

test('credentials of an earlier key do not hold up the deletion', async () => {
  const user = await createEntitledUser();
  await connectWithOAuth(user, {}, { email: (await createStandInAccount('google')).email });
  await startDeletion(dependencies, user);
  const key = randomBytes(32).toString('base64');
  await finishDeletion({ ...dependencies, getCredentialKey: () => key }, user.uid);
  expect(await readJob(user.uid)).toBeUndefined();
});

test('deleting an account with an unverified address keeps the limit of its codes', async () => {
  const user = await createUser();
  await auth.updateUser(user.uid, { emailVerified: false });
  const requestCode = () => getOutcome(callFunction('requestSignInCode', { email: user.email }));
  await requestCode();
  await runDeletion(user);
  expect(await requestCode()).toBe('rateLimited');
});

test('a revoked session cannot delete the account', async () => {
  const { uid } = await createUser();
  await auth.revokeRefreshTokens(uid);
  const deletion = startDeletion(dependencies, { uid, authTimeMs: Date.now() - MINUTE_MS });
  expect(await getOutcome(deletion)).toBe('unauthenticated');
  expect(await callFunction('getAccountStatus', { uid })).toEqual({ isDeleted: false });
});
