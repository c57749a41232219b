import { updateSubscription } from './subscriptions.js';

/**
 * Gives a user a plan without a purchase, replacing an earlier grant.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @param {{plan: 'monthly' | 'yearly', expiresAt: number}} grant
 * @returns {Promise<object>} The entitlement record.
 */
export function grantPlan(dependencies, uid, { plan, expiresAt }) {
  return updateSubscription(dependencies, uid, () => ({
    grant: { plan, status: 'active', expiresAt },
  }));
}

/**
 * Ends a user's grant now. A purchase is not affected.
 * @param {{firestore: object, clock: object}} dependencies
 * @param {string} uid
 * @returns {Promise<object | null>} The entitlement record, or null if the user never had a plan.
 */
export function revokeGrant(dependencies, uid) {
  return updateSubscription(dependencies, uid, ({ grant }) => {
    if (!grant) return {};
    const expiresAt = Math.min(grant.expiresAt, dependencies.clock.now());
    return { grant: { ...grant, status: 'expired', expiresAt } };
  });
}
