import { ServiceError } from '@daysheaf/core';
import { requestControl } from '../control/requestControl.js';
import { getOrigin } from '../ports.js';
import { PLANS } from './billingTerms.js';

/** Returns the control server's path for one customer of the billing stand-in. */
export const getBillingPath = (email) => `/billing/${encodeURIComponent(email)}`;

const getUserPath = ({ uid, email }) => getBillingPath(email ?? `${uid}@daysheaf.test`);

/**
 * Creates the `Billing` client of the control server's billing stand-in. The user's e-mail address
 * identifies the store account, or the uid if there is none.
 * @param {{fakeStates: {read: Function}, ports: Record<string, number>}} options
 * @returns {object}
 */
export function createFakeBilling({ fakeStates, ports }) {
  const requestBilling = (user, method, path, body) =>
    requestControl(ports, method, getUserPath(user) + path, body).catch((cause) => {
      if (cause instanceof ServiceError) throw cause;
      throw new ServiceError('offline', 'The billing stand-in is unreachable.', { cause });
    });

  return {
    async getPlans({ user } = {}) {
      const hasSubscribed = user && (await requestBilling(user, 'GET', '/purchase'));
      return hasSubscribed ? PLANS.map((plan) => ({ ...plan, trialDays: 0 })) : PLANS;
    },
    async purchase(planId, { user }) {
      if ((await fakeStates.read()).purchaseSheet === 'cancelled') {
        throw new ServiceError('cancelled', 'purchaseSheet is cancelled.');
      }
      const { purchaseToken } = await requestBilling(user, 'POST', '/purchases', { planId });
      return { purchaseToken };
    },
    async restore({ user }) {
      const purchase = await requestBilling(user, 'GET', '/purchase');
      return purchase && { purchaseToken: purchase.purchaseToken };
    },
    async getEntitlement({ user }) {
      const purchase = await requestBilling(user, 'GET', '/purchase');
      if (!purchase) return null;
      const { plan, status, expiresAt } = purchase;
      return { plan, status, expiresAt };
    },
    listSubscriptionPages: ({ user }) => [
      {
        storeName: 'Test store',
        url: `${getOrigin(ports.control)}${getUserPath(user)}/page`,
      },
    ],
  };
}
