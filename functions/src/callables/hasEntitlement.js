import { ENTITLEMENT_ID, entitlementCollection } from '@daysheaf/core';
import { isTermCurrent } from '../billing/resolveEntitlement.js';
import { getRecordReference } from '../database/references.js';

/**
 * Tells whether a user's plan is current by the server's clock, without the devices' tolerance.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @returns {Promise<boolean>}
 */
export async function hasEntitlement({ firestore, clock }, uid) {
  const reference = getRecordReference(firestore, uid, entitlementCollection.name, ENTITLEMENT_ID);
  const snapshot = await reference.get();
  return snapshot.exists && isTermCurrent(snapshot.data(), clock.now());
}
