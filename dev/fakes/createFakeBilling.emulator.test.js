import { randomUUID } from 'node:crypto';
import { requestControl } from '../control/requestControl.js';
import { getStackPorts } from '../stack/environment.js';
import { createFakeBilling, getBillingPath } from './createFakeBilling.js';

const ports = getStackPorts();

let user;

const createBilling = (states = {}, controlPort = ports.control) =>
  createFakeBilling({ fakeStates: { read: async () => states }, ports: { control: controlPort } });

beforeEach(() => {
  user = { email: `billing+${randomUUID()}@example.test` };
});

test('the yearly plan starts with a trial, which is restorable and offered once', async () => {
  const billing = createBilling();
  const listTrialDays = async () =>
    (await billing.getPlans({ user })).map(({ id, trialDays }) => `${id} ${trialDays}`);
  expect(await listTrialDays()).toEqual(['monthly 0', 'yearly 7']);
  expect(await billing.restore({ user })).toBeNull();

  const purchase = await billing.purchase('yearly', { user });
  expect(await billing.restore({ user })).toEqual(purchase);
  expect(await billing.getEntitlement({ user })).toEqual({
    plan: 'yearly',
    status: 'trial',
    expiresAt: expect.any(Number),
  });
  expect(await listTrialDays()).toEqual(['monthly 0', 'yearly 0']);
});

test('a cancelled purchase sheet buys nothing', async () => {
  const billing = createBilling({ purchaseSheet: 'cancelled' });
  await expect(billing.purchase('monthly', { user })).rejects.toMatchObject({
    reason: 'cancelled',
  });
  expect(await billing.getEntitlement({ user })).toBeNull();
});

test.each([
  ['refused', 'purchaseRefused'],
  ['unavailable', 'purchasesUnavailable'],
])('a purchase in the mode %s rejects with %s', async (mode, reason) => {
  await requestControl(ports, 'PUT', getBillingPath(user.email), { mode });
  await expect(createBilling().purchase('monthly', { user })).rejects.toMatchObject({ reason });
});

test('an unreachable stand-in rejects with offline', async () => {
  await expect(createBilling({}, ports.closed).restore({ user })).rejects.toMatchObject({
    reason: 'offline',
  });
});
