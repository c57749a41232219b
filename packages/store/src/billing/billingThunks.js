import { ServiceError } from '@daysheaf/core';
import { selectSession } from '../session/sessionSlice.js';
import { syncNow } from '../sync/syncThunks.js';
import { entitlementVerified } from './billingSlice.js';

/**
 * Calls a function that replies with the entitlement, and puts that into effect at once.
 * @param {string} functionName
 * @param {object} data
 * @returns {Function} A thunk that resolves to the entitlement record or null.
 */
export function callEntitlementFunction(functionName, data) {
  return async (dispatch, getState, { services }) => {
    const { entitlement } = await services.functionsClient.call(functionName, data);
    if (entitlement && entitlement.userId === selectSession(getState()).user?.uid) {
      dispatch(entitlementVerified(entitlement));
      dispatch(syncNow());
    }
    return entitlement;
  };
}

/**
 * Buys a plan and has the server verify the purchase. A failure leaves the entitlement unchanged.
 * @param {'monthly' | 'yearly'} planId
 * @returns {Function} A thunk that resolves to the entitlement record.
 */
export function purchasePlan(planId) {
  return async (dispatch, getState, { services }) => {
    const { user } = selectSession(getState());
    const { purchaseToken } = await services.billing.purchase(planId, { user });
    return dispatch(callEntitlementFunction('verifyPurchase', { purchaseToken }));
  };
}

/**
 * Has the server verify the store's latest purchase again.
 * @returns {Function} A thunk that resolves to the entitlement record. It rejects with
 *   `nothingToRestore` if there is no purchase or it has expired.
 */
export function restorePurchase() {
  return async (dispatch, getState, { services }) => {
    const { user } = selectSession(getState());
    const purchase = await services.billing.restore({ user });
    // A plan bought on another platform is known only to the server.
    const entitlement = await dispatch(
      purchase
        ? callEntitlementFunction('verifyPurchase', { purchaseToken: purchase.purchaseToken })
        : callEntitlementFunction('refreshEntitlement', {}),
    );
    if (!entitlement || entitlement.status === 'expired') {
      throw new ServiceError('nothingToRestore', 'The user has no unexpired purchase.');
    }
    return entitlement;
  };
}
