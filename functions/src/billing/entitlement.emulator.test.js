import { DAY_MS } from '@daysheaf/config';
import { entitlementCollection } from '@daysheaf/core';
import * as v from 'valibot';
import { getHeadReference } from '../database/references.js';
import {
  callControl,
  createUser,
  firestore,
  getOutcome,
  markAccountDeleted,
  readHead,
  readRecord,
  setClockOffset,
} from '../testSupport/backendClient.js';
import { grantPlan, revokeGrant } from './grants.js';
import { refreshEntitlement } from './refreshEntitlement.js';

const dependencies = { firestore, clock: Date };

let user;
beforeEach(async () => {
  user = await createUser();
  await user.call('initializeAccount');
});
afterEach(() => setClockOffset(0));

const setMode = (mode) => callControl('PUT', `/billing/${user.email}`, { mode });
const orderPlan = (planId) => callControl('POST', `/billing/${user.email}/purchases`, { planId });
const submitPurchase = async ({ purchaseToken }, caller = user) =>
  (await caller.call('verifyPurchase', { purchaseToken })).entitlement;
const buyPlan = async (planId) => submitPurchase(await orderPlan(planId));
const readEntitlement = (uid = user.uid) => readRecord(uid, 'entitlements/current');
const countDaysLeft = ({ expiresAt }) => Math.round((expiresAt - Date.now()) / DAY_MS);
const grantDays = (dayCount) =>
  grantPlan(dependencies, user.uid, { plan: 'yearly', expiresAt: Date.now() + dayCount * DAY_MS });

async function refreshOnDay(dayCount) {
  await setClockOffset(dayCount * DAY_MS);
  return (await user.call('refreshEntitlement')).entitlement;
}

describe('verifyPurchase', () => {
  test('writes a 7-day trial as a valid record and advances the head', async () => {
    await getHeadReference(firestore, user.uid).update({ acknowledgedSequences: { phone: 4 } });
    const entitlement = v.parse(entitlementCollection.recordSchema, await buyPlan('yearly'));
    expect(entitlement).toMatchObject({ plan: 'yearly', status: 'trial', revision: 2 });
    expect(entitlement).not.toHaveProperty('purchaseToken');
    expect(countDaysLeft(entitlement)).toBe(7);
    expect(await readEntitlement()).toEqual(entitlement);
    expect(await readHead(user.uid)).toEqual({
      revision: 2,
      collectionRevisions: { profiles: 1, entitlements: 2 },
      acknowledgedSequences: { phone: 4 },
    });
  });

  test('writes nothing when repeated', async () => {
    const purchase = await orderPlan('monthly');
    expect(await submitPurchase(purchase)).toEqual(await submitPurchase(purchase));
    expect((await readHead(user.uid)).revision).toBe(2);
  });

  test('refuses an unknown token', async () => {
    expect(await getOutcome(submitPurchase({ purchaseToken: 'unknown' }))).toBe('purchaseRefused');
    expect(await readEntitlement()).toBeUndefined();
  });

  test.each([
    ['refused', 'purchaseRefused'],
    ['unavailable', 'purchasesUnavailable'],
  ])('leaves the entitlement unchanged in mode %s', async (mode, expectedReason) => {
    const entitlement = await buyPlan('monthly');
    const purchase = await orderPlan('yearly');
    await setMode(mode);
    expect(await getOutcome(submitPurchase(purchase))).toBe(expectedReason);
    expect(await readEntitlement()).toEqual(entitlement);
  });

  test('gives a purchase to one of two accounts that submit it in parallel', async () => {
    const callers = [user, await createUser()];
    const purchase = await orderPlan('monthly');
    const outcomes = await Promise.all(
      callers.map((caller) => getOutcome(submitPurchase(purchase, caller))),
    );
    expect(outcomes.toSorted()).toEqual(['accepted', 'purchaseOwnedByAnotherAccount']);
    const refusedCaller = callers[outcomes.indexOf('purchaseOwnedByAnotherAccount')];
    expect(await readEntitlement(refusedCaller.uid)).toBeUndefined();
  });

  test('restores the purchase of a deleted account to a new one', async () => {
    const purchase = await orderPlan('monthly');
    await submitPurchase(purchase);
    await markAccountDeleted(user.uid);
    expect((await submitPurchase(purchase, await createUser())).status).toBe('active');
  });

  test('Restore asks the store again', async () => {
    const purchase = await orderPlan('monthly');
    await setMode('expired');
    expect((await submitPurchase(purchase)).status).toBe('expired');
    await setMode('renewing');
    expect((await submitPurchase(purchase)).status).toBe('active');
  });

  test('restoring another, expired purchase does not end the current plan', async () => {
    const entitlement = await buyPlan('yearly');
    const otherPurchase = await orderPlan('monthly');
    await setMode('expired');
    expect(await submitPurchase(otherPurchase)).toEqual(entitlement);
  });
});

describe('refreshEntitlement', () => {
  test('returns null for a user who never had a plan', async () => {
    expect(await refreshOnDay(0)).toBeNull();
  });

  test('a cancelled trial ends after 7 days', async () => {
    const trial = await buyPlan('yearly');
    await setMode('cancelled');
    expect(await refreshOnDay(6)).toEqual(trial);
    expect(await refreshOnDay(7)).toMatchObject({ status: 'expired', expiresAt: trial.expiresAt });
    expect(await readEntitlement()).toMatchObject({ status: 'expired', revision: 3 });
  });

  test('a trial becomes a paid year', async () => {
    await buyPlan('yearly');
    const entitlement = await refreshOnDay(8);
    expect(entitlement.status).toBe('active');
    expect([7 + 365, 7 + 366]).toContain(countDaysLeft(entitlement));
  });

  test('a monthly plan renews, also after months without a refresh', async () => {
    await buyPlan('monthly');
    for (const dayCount of [32, 200]) {
      const entitlement = await refreshOnDay(dayCount);
      expect(entitlement.status).toBe('active');
      expect(countDaysLeft(entitlement)).toBeGreaterThan(dayCount);
      expect(countDaysLeft(entitlement)).toBeLessThanOrEqual(dayCount + 31);
    }
  });

  test('a failed renewal gives grace and then expires', async () => {
    await buyPlan('monthly');
    await setClockOffset(32 * DAY_MS);
    await setMode('grace');
    expect((await refreshOnDay(32)).status).toBe('grace');
    expect((await refreshOnDay(40)).status).toBe('expired');
  });

  test('a purchase that the store now refuses expires', async () => {
    await buyPlan('monthly');
    await setMode('refused');
    expect((await refreshOnDay(32)).status).toBe('expired');
  });

  test('an unavailable store is not asked before expiry and changes nothing after it', async () => {
    const entitlement = await buyPlan('monthly');
    await setMode('unavailable');
    expect(await refreshOnDay(1)).toEqual(entitlement);
    expect(await getOutcome(refreshOnDay(32))).toBe('purchasesUnavailable');
    expect(await readEntitlement()).toEqual(entitlement);
  });

  test('does not undo a purchase made during the verification', async () => {
    const oldPurchase = await orderPlan('monthly');
    await setMode('expired');
    await submitPurchase(oldPurchase);
    const verify = async () => {
      await buyPlan('yearly');
      return { ...oldPurchase, status: 'expired' };
    };
    await refreshEntitlement.handle({ ...dependencies, purchaseVerifier: { verify } }, user);
    expect(await readEntitlement()).toMatchObject({ plan: 'yearly', status: 'active' });
  });
});

describe('a grant', () => {
  test('lasts until it expires', async () => {
    const entitlement = await grantDays(10);
    expect(entitlement.status).toBe('active');
    expect(await refreshOnDay(9)).toEqual(entitlement);
    expect((await refreshOnDay(10)).status).toBe('expired');
  });

  test.each(['expired', 'refused', 'unavailable'])(
    'survives a refresh in mode %s',
    async (mode) => {
      await buyPlan('monthly');
      const entitlement = await grantDays(90);
      await setMode(mode);
      const { plan, status, expiresAt } = entitlement;
      expect(await refreshOnDay(40)).toMatchObject({ plan, status, expiresAt });
    },
  );

  test('survives Restore of an expired purchase', async () => {
    const entitlement = await grantDays(90);
    const purchase = await orderPlan('monthly');
    await setMode('expired');
    expect(await submitPurchase(purchase)).toEqual(entitlement);
  });

  test('is followed by the purchase that renewed meanwhile', async () => {
    await buyPlan('monthly');
    await grantDays(90);
    expect(await refreshOnDay(100)).toMatchObject({ plan: 'monthly', status: 'active' });
  });

  test('stays revoked after a refresh', async () => {
    await grantDays(90);
    await revokeGrant(dependencies, user.uid);
    expect((await refreshOnDay(0)).status).toBe('expired');
  });

  test('leaves the paid plan when it is revoked', async () => {
    const { plan, status, expiresAt } = await buyPlan('monthly');
    await grantDays(90);
    expect(await revokeGrant(dependencies, user.uid)).toMatchObject({ plan, status, expiresAt });
  });
});
