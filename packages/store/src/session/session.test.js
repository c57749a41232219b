import { ServiceError } from '@daysheaf/core';
import {
  requestSignInCode,
  restoreSession,
  selectAccess,
  selectDevicePreference,
  selectProfile,
  selectSession,
  selectUserPreference,
  setDevicePreference,
  setUserPreference,
  signInWithCode,
  signInWithProvider,
  signOut,
} from '../../index.js';
import {
  advanceTime,
  createServer,
  EMAIL,
  restoreDevice,
  signInDevice,
  startDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';

const OTHER_EMAIL = 'other@example.test';

let backend, account;

async function signInByMail(device, email) {
  await device.run(requestSignInCode(email));
  await device.run(signInWithCode({ email, code: backend.getSignInCode(email) }));
}

async function expectNoUserData({ services, select, listTitles }) {
  expect(select(selectSession)).toMatchObject({ status: 'signedOut', user: null });
  expect(listTitles()).toEqual([]);
  expect(await services.auth.getCurrentUser()).toBeNull();
  expect(services.storage.dump()).toEqual({
    device: { 'preferences/hasSignedIn': 'true' },
    [`user-${account.user.uid}`]: {},
  });
}

useFakeTime();
beforeEach(() => {
  ({ backend, account } = createServer());
});

describe('sign-in', () => {
  test('a wrong code is refused and the right one signs in', async () => {
    const device = await startDevice({ backend });
    await device.run(requestSignInCode(EMAIL));
    const attempt = device.run(signInWithCode({ email: EMAIL, code: '000000' }));
    await expect(attempt).rejects.toMatchObject({ reason: 'wrongCode' });
    expect(device.select(selectSession).status).toBe('signedOut');

    await device.run(signInWithCode({ email: EMAIL, code: backend.getSignInCode(EMAIL) }));
    expect(device.select(selectSession)).toMatchObject({ status: 'signedIn', user: account.user });
    expect(device.select(selectDevicePreference, 'hasSignedIn')).toBe(true);
  });

  test('onboarding answers become the profile of a new account only', async () => {
    for (const focus of ['work', 'personal']) {
      const device = await startDevice({ backend });
      await device.run(setDevicePreference('onboardingAnswers', { focus }));
      await signInByMail(device, EMAIL);

      expect(device.select(selectProfile).focus).toBe('work');
      expect(device.select(selectDevicePreference, 'onboardingAnswers')).toBeUndefined();
    }
  });

  test('a failed account initialisation is repeated with the answers', async () => {
    const device = await startDevice({ backend });
    await device.run(setDevicePreference('onboardingAnswers', { focus: 'work' }));
    const call = jest.spyOn(device.services.functionsClient, 'call');
    call.mockRejectedValue(new ServiceError('unavailable', 'The call timed out.'));
    await device.run(signInWithProvider('apple'));
    expect(device.select(selectSession).status).toBe('signedIn');
    expect(device.select(selectAccess)).toBe('unknown');

    call.mockRestore();
    await advanceTime(10_000);
    expect(device.select(selectProfile).focus).toBe('work');
    expect(device.select(selectAccess)).toBe('denied');
  });

  test('another account cannot take over data that waits for a sign-in', async () => {
    const device = await signInDevice({ backend });
    account.sessionGeneration += 1;
    await device.addTask({ title: 'Unsynced' });

    const refusal = { reason: 'differentAccount' };
    await expect(signInByMail(device, OTHER_EMAIL)).rejects.toMatchObject(refusal);
    jest
      .spyOn(device.services.auth, 'signInWithProvider')
      .mockImplementation(() => device.services.auth.signInWithCustomToken(OTHER_EMAIL));
    await expect(device.dispatch(signInWithProvider('google'))).rejects.toMatchObject(refusal);
    expect(await device.services.auth.getCurrentUser()).toBeNull();
    expect(device.select(selectSession)).toMatchObject({ user: account.user, needsSignIn: true });
    expect(device.listTitles()).toEqual(['Unsynced']);
  });
});

describe('restoreSession', () => {
  test('it restores the user, preferences and records without a backend service', async () => {
    const firstRun = await signInDevice({ backend });
    await firstRun.addTask({ title: 'Due', dueAt: '2027-02-01' });
    await firstRun.run(setUserPreference('draft', { title: 'Half' }));
    await firstRun.run(setDevicePreference('theme', 'dark'));

    const noBackend = { auth: null, recordBackend: null, functionsClient: null };
    const device = await restoreDevice({ ...firstRun.persistentOptions, ...noBackend });
    expect(device.select(selectSession)).toMatchObject({ status: 'signedIn', user: account.user });
    expect(device.listTitles()).toEqual(['Due']);
    expect(device.select(selectUserPreference, 'draft')).toEqual({ title: 'Half' });
    expect(device.select(selectDevicePreference, 'theme')).toBe('dark');
  });

  test('unreadable storage fails the session, and a second attempt can succeed', async () => {
    const { persistentOptions, services } = await signInDevice({ backend });
    const checkRead = jest.fn().mockRejectedValueOnce(new ServiceError('storageFailed', 'Closed.'));
    function openScope(name) {
      const scope = services.storage.openScope(name);
      return { ...scope, getMany: async (keys) => (await checkRead()) ?? scope.getMany(keys) };
    }

    const device = await restoreDevice({ ...persistentOptions, storage: { openScope } });
    expect(device.select(selectSession)).toMatchObject({
      status: 'failed',
      failureReason: 'storageFailed',
    });
    await device.run(restoreSession());
    expect(device.select(selectSession).status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  let device;

  beforeEach(async () => {
    device = await signInDevice({ backend });
    await device.addTask({ title: 'Private' });
    await device.run(setUserPreference('draft', 'Private'));
  });

  test('it leaves nothing of the user, and the next user starts empty', async () => {
    await device.run(signOut());
    await advanceTime(60_000);
    await expectNoUserData(device);

    await signInByMail(device, OTHER_EMAIL);
    await device.addTask({ title: 'Other' });
    expect(device.listTitles()).toEqual(['Other']);
    expect(device.select(selectUserPreference, 'draft')).toBeUndefined();
    expect(backend.getAccount(OTHER_EMAIL).listRecords('tasks')).toHaveLength(1);
  });

  test('other tabs follow preferences, sign-out and sign-in', async () => {
    const otherTab = await device.openTab();
    await device.run(setUserPreference('draft', undefined));
    expect(otherTab.select(selectUserPreference, 'draft')).toBeUndefined();

    await device.run(signOut());
    await expectNoUserData(otherTab);

    await device.run(signInWithProvider('google'));
    expect(otherTab.listTitles()).toEqual(['Private']);
  });

  test('a tab that missed the sign-out cannot write', async () => {
    const frozenTab = await restoreDevice(device.persistentOptions);
    await device.run(signOut());

    const expectedError = { reason: 'storeClosed' };
    await expect(frozenTab.addTask({ title: 'Late' })).rejects.toMatchObject(expectedError);
    await expect(frozenTab.run(setUserPreference('a', 1))).rejects.toMatchObject(expectedError);
    await expectNoUserData(device);
  });

  test('the next start finishes an interrupted sign-out', async () => {
    const error = new ServiceError('offline', 'The SDK did not load.');
    jest.spyOn(device.services.auth, 'signOut').mockRejectedValue(error);
    await expect(device.run(signOut())).rejects.toBe(error);
    await expectNoUserData(await device.restart());
  });
});
