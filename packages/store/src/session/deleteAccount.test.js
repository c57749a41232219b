import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import {
  createRecord,
  deleteAccount,
  selectSession,
  selectWasAccountDeleted,
  signInWithProvider,
  signOut,
} from '../../index.js';
import {
  createPhoneNotifier,
  listPlannedRequests,
  terminatePhone,
} from '../testSupport/notifyingDevices.js';
import {
  advanceTime,
  createServer,
  signInDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { checkAccountDeletion } from './deleteAccount.js';

const OFFLINE_ERROR = new ServiceError('offline', 'No response arrived.');

let backend, account, device;

useFakeTime();

beforeEach(async () => {
  ({ backend, account } = createServer());
  const fields = { plan: 'yearly', status: 'active', expiresAt: Date.now() + 100 * HOUR_MS };
  account.writeRecords([{ collection: 'entitlements', id: 'current', fields }]);
  device = await signInDevice({ backend });
  await device.addTask({ title: 'Private' });
});

async function expectRemoved({ services, select, listTitles }) {
  expect(select(selectSession).status).toBe('signedOut');
  expect(select(selectWasAccountDeleted)).toBe(true);
  expect(listTitles()).toEqual([]);
  expect(await services.auth.getCurrentUser()).toBeNull();
  expect(services.storage.dump()).toEqual({
    device: { 'preferences/hasSignedIn': 'true', 'preferences/wasAccountDeleted': 'true' },
    [`user-${account.user.uid}`]: {},
  });
}

/** Makes the response to `deleteAccount` get lost after the server has acted. */
function loseResponse(onLoss) {
  const { deleteAccount: runCallable } = backend.callables;
  backend.callables.deleteAccount = (...parameters) => {
    runCallable(...parameters);
    onLoss?.();
    throw OFFLINE_ERROR;
  };
}

test('a deletion empties every tab, and the same address then gets a new account', async () => {
  const otherTab = await device.openTab();
  await device.run(deleteAccount());
  expect(account.isDeleted).toBe(true);
  await expectRemoved(device);
  await expectRemoved(otherTab);

  await device.run(signInWithProvider('google'));
  expect(device.select(selectSession).user.uid).not.toBe(account.user.uid);
  expect([device.listTitles(), device.select(selectWasAccountDeleted)]).toEqual([[], false]);
});

test('a lost response counts as success once the server confirms the deletion', async () => {
  loseResponse();
  await device.run(deleteAccount());
  await expectRemoved(device);
});

test('without any response the data stays, until sync finds the deletion', async () => {
  loseResponse(() => device.services.networkMonitor.setOnline(false));
  await expect(device.run(deleteAccount())).rejects.toMatchObject({
    reason: 'deletionUnconfirmed',
  });
  expect(device.listTitles()).toEqual(['Private']);
  await device.setOnline(true);
  await expectRemoved(device);
});

test('a request that did not arrive deletes nothing', async () => {
  backend.callables.deleteAccount = () => Promise.reject(OFFLINE_ERROR);
  await expect(device.run(deleteAccount())).rejects.toBe(OFFLINE_ERROR);
  expect(device.listTitles()).toEqual(['Private']);
});

test('another device removes its data at its next poll', async () => {
  account.isDeleted = true;
  await advanceTime(30_000);
  await expectRemoved(device);
});

test('a device that returns without a session uploads nothing and removes its data', async () => {
  await device.setOnline(false);
  await device.addTask({ title: 'Pending' });
  account.isDeleted = true;
  device.services.credentials.session = null;
  await device.setOnline(true);
  await expectRemoved(device);
  expect(account.listRecords('tasks')).toHaveLength(1);
});

test('a revoked session keeps its data, and asks for the status at most twice a minute', async () => {
  const getStatus = jest.spyOn(backend.callables, 'getAccountStatus');
  account.sessionGeneration += 1;
  await device.addTask({ title: 'Pending' });
  await advanceTime(5 * MINUTE_MS);
  expect(device.select(selectSession).needsSignIn).toBe(true);
  expect(device.listTitles()).toEqual(['Pending', 'Private']);
  expect(getStatus.mock.calls.length).toBeLessThanOrEqual(11);

  account.isDeleted = true;
  await advanceTime(MINUTE_MS);
  await expectRemoved(device);
});

test('a late confirmation does not sign out the next user', async () => {
  account.isDeleted = true;
  await device.run(signOut());
  await device.run(signInWithProvider('google'));
  await device.run(checkAccountDeletion(account.user.uid));
  expect(device.select(selectSession).status).toBe('signedIn');
});

test("a phone's background task removes the data and the notifications", async () => {
  const phone = await signInDevice({ backend, notifier: createPhoneNotifier() });
  await phone.run(createRecord({ collection: 'alarms', fields: { time: '07:00', weekdays: [1] } }));
  expect(await listPlannedRequests(phone, 'alarm')).not.toEqual([]);
  const { notifier, credentials } = phone.services;
  const dismiss = jest.spyOn(notifier, 'dismiss');
  const runBackgroundTask = terminatePhone(phone);
  account.isDeleted = true;
  credentials.session = null;

  await expectRemoved(await runBackgroundTask());
  expect(await notifier.listPending()).toEqual([]);
  expect(dismiss).toHaveBeenCalledWith();
});
