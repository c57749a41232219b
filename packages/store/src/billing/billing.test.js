import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import {
  purchasePlan,
  restorePurchase,
  selectAccess,
  selectEntitlement,
  signOut,
} from '../../index.js';
import {
  advanceTime,
  createServer,
  restoreDevice,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../testSupport/testDevices.js';

const TRIAL_END_MS = START_MS + 7 * DAY_MS;
const PAID_YEAR = { plan: 'yearly', status: 'active', expiresAt: TRIAL_END_MS + 365 * DAY_MS };

let backend, account, device;

async function advanceToMinute(timeMs) {
  jest.setSystemTime(timeMs - MINUTE_MS);
  await advanceTime(MINUTE_MS);
}

useFakeTime();
beforeEach(async () => {
  ({ backend, account } = createServer());
  device = await signInDevice({ backend });
});

test('a purchase opens the tools without waiting for a pull', async () => {
  jest.spyOn(device.services.recordBackend, 'readHead').mockReturnValue(new Promise(() => {}));
  expect(device.select(selectAccess)).toBe('denied');
  await device.dispatch(purchasePlan('yearly'));
  expect(device.select(selectAccess)).toBe('granted');

  await device.run(signOut());
  expect(device.select(selectAccess)).toBe('unknown');
});

test('a purchase that the server refuses changes nothing', async () => {
  jest.spyOn(device.services.billing, 'purchase').mockResolvedValue({ purchaseToken: 'forged' });
  const attempt = device.run(purchasePlan('yearly'));
  await expect(attempt).rejects.toMatchObject({ reason: 'purchaseRefused' });
  expect(device.select(selectEntitlement)).toBeNull();
});

test('Restore without a purchase says so', async () => {
  await expect(device.run(restorePurchase())).rejects.toMatchObject({ reason: 'nothingToRestore' });
});

describe('with a trial', () => {
  beforeEach(() => device.run(purchasePlan('yearly')));

  test('another device and the next start have access', async () => {
    expect((await signInDevice({ backend })).select(selectAccess)).toBe('granted');
    expect((await restoreDevice(device.persistentOptions)).select(selectAccess)).toBe('granted');
  });

  test('it ends at expiresAt while online, and the account still syncs', async () => {
    await advanceToMinute(TRIAL_END_MS - MINUTE_MS);
    expect(device.select(selectAccess)).toBe('granted');
    await advanceTime(MINUTE_MS);
    expect(device.select(selectAccess)).toBe('denied');

    await device.addTask({ title: 'A' });
    expect(account.listRecords('tasks')).toHaveLength(1);
  });

  test('it renews with one call', async () => {
    account.purchase = PAID_YEAR;
    const call = jest.spyOn(device.services.functionsClient, 'call');
    await advanceToMinute(TRIAL_END_MS);
    await advanceTime(5 * MINUTE_MS);

    expect(device.select(selectEntitlement)).toMatchObject(PAID_YEAR);
    expect(call.mock.calls).toEqual([['refreshEntitlement', {}]]);
  });

  test('offline, access lasts three more days', async () => {
    await device.setOnline(false);
    await advanceToMinute(TRIAL_END_MS + 3 * DAY_MS - MINUTE_MS);
    expect(device.select(selectAccess)).toBe('granted');
    await advanceTime(MINUTE_MS);
    expect(device.select(selectAccess)).toBe('denied');
  });

  test('the tolerance ends on reconnection', async () => {
    await device.setOnline(false);
    await advanceToMinute(TRIAL_END_MS + DAY_MS);
    await device.setOnline(true);
    expect(device.select(selectAccess)).toBe('denied');
  });

  test('a failed refresh keeps access and is repeated a minute later', async () => {
    const error = new ServiceError('purchasesUnavailable', 'The store did not answer.');
    jest.spyOn(device.services.functionsClient, 'call').mockRejectedValueOnce(error);
    await advanceToMinute(TRIAL_END_MS);
    expect(device.select(selectAccess)).toBe('granted');
    await advanceTime(MINUTE_MS);
    expect(device.select(selectAccess)).toBe('denied');
  });

  test('after expiry, Restore opens the tools only with a current purchase', async () => {
    await advanceToMinute(TRIAL_END_MS);
    const attempt = device.run(restorePurchase());
    await expect(attempt).rejects.toMatchObject({ reason: 'nothingToRestore' });

    account.purchase = PAID_YEAR;
    await device.run(restorePurchase());
    expect(device.select(selectAccess)).toBe('granted');
  });
});
