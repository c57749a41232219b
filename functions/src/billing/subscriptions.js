import { isDeepStrictEqual } from 'node:util';
import { ENTITLEMENT_ID, entitlementCollection, ServiceError } from '@daysheaf/core';
import { computeDigest } from '../database/computeDigest.js';
import {
  getDeletionMarkerReference,
  getRecordReference,
  SERVER_COLLECTIONS,
} from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecord } from '../database/serverRecords.js';
import { isTermCurrent, resolveEntitlement } from './resolveEntitlement.js';

/** Returns the reference of `{purchase, grant}`, from which a user's entitlement is derived. */
export function getSubscriptionReference(firestore, uid) {
  return firestore.collection(SERVER_COLLECTIONS.subscriptions).doc(uid);
}

/**
 * Changes a subscription and brings the entitlement up to date in one transaction.
 * Nothing is written if nothing changes.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @param {(subscription: object) => object} getChanges Returns the fields to replace.
 * @returns {Promise<object | null>} The entitlement record, or null if the user never had a plan.
 */
export function updateSubscription(dependencies, uid, getChanges) {
  const { firestore, clock } = dependencies;
  return runUserTransaction(firestore, uid, async (transaction) => {
    const [subscriptionSnapshot, snapshot] = await transaction.getAll(
      getSubscriptionReference(firestore, uid),
      getRecordReference(firestore, uid, entitlementCollection.name, ENTITLEMENT_ID),
    );
    const previousSubscription = subscriptionSnapshot.data() ?? {};
    const subscription = { ...previousSubscription, ...getChanges(previousSubscription) };
    const fields = resolveEntitlement(subscription, clock.now());
    if (!fields) return null;

    const hasChanged = Object.entries(fields).some(([name, value]) => snapshot.get(name) !== value);
    const entitlement = hasChanged
      ? await writeRecord(dependencies, transaction, { uid, snapshot, fields })
      : snapshot.data();
    if (!isDeepStrictEqual(subscription, previousSubscription)) {
      transaction.set(subscriptionSnapshot.ref, subscription);
    }
    return entitlement;
  });
}

/** Binds a purchase to an account. Only a deleted account's purchase can pass to another one. */
function claimPurchase(firestore, uid, purchaseId) {
  const reference = firestore
    .collection(SERVER_COLLECTIONS.purchaseOwners)
    .doc(computeDigest(purchaseId));
  return runUserTransaction(firestore, uid, async (transaction) => {
    const ownerUid = (await transaction.get(reference)).get('uid');
    if (ownerUid === uid) return;
    const isUnclaimed =
      !ownerUid || (await transaction.get(getDeletionMarkerReference(firestore, ownerUid))).exists;
    if (!isUnclaimed) {
      throw new ServiceError('purchaseOwnedByAnotherAccount', 'Another uid owns the purchase.');
    }
    transaction.set(reference, { uid });
  });
}

/**
 * Stores a verified purchase. An expired purchase does not replace a different one.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @param {import('../createFunctions.js').VerifiedPurchase & {purchaseToken: string}} purchase
 * @returns {Promise<object>} The entitlement record.
 */
export async function savePurchase(dependencies, uid, purchase) {
  await claimPurchase(dependencies.firestore, uid, purchase.purchaseId);
  return updateSubscription(dependencies, uid, ({ purchase: storedPurchase }) => {
    const isDifferent = storedPurchase && storedPurchase.purchaseId !== purchase.purchaseId;
    return isDifferent && !isTermCurrent(purchase, dependencies.clock.now()) ? {} : { purchase };
  });
}
