import { ServiceError } from '@daysheaf/core';
import { Platform } from 'react-native';

const SUBSCRIPTION_PAGES = {
  ios: { storeName: 'App Store', url: 'https://apps.apple.com/account/subscriptions' },
  android: { storeName: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
};

/**
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly'} id
 * @property {number} price In units of `currencyCode`, per period.
 * @property {string} currencyCode ISO 4217.
 * @property {number} trialDays
 */

/**
 * A store that sells subscriptions. It grants no access itself: the server verifies a
 * `purchaseToken` and writes the entitlement.
 * @typedef {object} Billing
 * @property {(options?: {user: object}) => Promise<Plan[]>} getPlans Empty when nothing can be
 *   bought. A `user` who has subscribed before is offered no trial.
 * @property {(planId: string, options: {user: object}) => Promise<{purchaseToken: string}>} purchase
 *   Rejects with `cancelled`, `purchaseRefused` or `purchasesUnavailable`.
 * @property {(options: {user: object}) => Promise<{purchaseToken: string} | null>} restore
 * @property {(options: {user: object}) => Promise<{plan: string, status: string, expiresAt: number} | null>} getEntitlement
 *   The subscription as the store reports it.
 * @property {(options: {user: object}) => {storeName: string, url: string}[]} listSubscriptionPages
 *   Where a subscription is changed or cancelled: a phone's own store, or every store on the web.
 */

/**
 * Creates the billing without a vendor: it sells nothing, so an operator grants plans.
 * @returns {Billing}
 */
export function createBilling() {
  return {
    getPlans: async () => [],
    async purchase() {
      throw new ServiceError('purchasesUnavailable', 'No billing vendor is configured.');
    },
    restore: async () => null,
    getEntitlement: async () => null,
    listSubscriptionPages: () =>
      Platform.OS === 'web' ? Object.values(SUBSCRIPTION_PAGES) : [SUBSCRIPTION_PAGES[Platform.OS]],
  };
}
