import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';
import { isTermCurrent } from './resolveEntitlement.js';
import { getSubscriptionReference, updateSubscription } from './subscriptions.js';

async function verifyStoredPurchase({ purchaseVerifier, clock }, { purchase, grant }) {
  try {
    return { ...purchase, ...(await purchaseVerifier.verify(purchase.purchaseToken)) };
  } catch (error) {
    if (error.reason === 'purchaseRefused') return { ...purchase, status: 'expired' };
    // An unreachable store must not end a plan that may have renewed, nor delay a current grant.
    const hasCurrentGrant = grant && isTermCurrent(grant, clock.now());
    if (error.reason === 'purchasesUnavailable' && hasCurrentGrant) return purchase;
    throw error;
  }
}

/** Callable that renews or ends the caller's entitlement once it has expired by the server's clock. */
export const refreshEntitlement = {
  schema: v.strictObject({}),
  async handle({ firestore, clock, purchaseVerifier }, { uid }) {
    // One instant for the whole call: a purchase must not expire between the check and the write.
    const nowMs = clock.now();
    const dependencies = { firestore, purchaseVerifier, clock: { now: () => nowMs } };
    const subscription = (await getSubscriptionReference(firestore, uid).get()).data() ?? {};
    const needsVerification = subscription.purchase && !isTermCurrent(subscription.purchase, nowMs);
    const changes = needsVerification
      ? { purchase: await verifyStoredPurchase(dependencies, subscription) }
      : {};
    // A purchase saved during the verification is newer than its result.
    const entitlement = await updateSubscription(dependencies, uid, ({ purchase }) =>
      isDeepStrictEqual(purchase, subscription.purchase) ? changes : {},
    );
    return { entitlement };
  },
};
