import { addListener } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';
import { selectEntitlement } from './billingSlice.js';
import { callEntitlementFunction } from './billingThunks.js';

function isRefreshDue(state) {
  const entitlement = selectEntitlement(state);
  if (!entitlement || entitlement.status === 'expired' || state.sync.failureReason) return false;
  return selectClock(state).nowMs >= entitlement.expiresAt;
}

/**
 * Asks the server to renew or end an entitlement that has passed `expiresAt`: at once, on
 * reconnection, and at each clock tick until it has done either.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function watchEntitlementExpiry() {
  return (dispatch, getState, { services }) => {
    const refreshEntitlement = () =>
      dispatch(callEntitlementFunction('refreshEntitlement', {})).catch((error) =>
        services.logger.warn('entitlement.refreshFailed', error),
      );

    if (isRefreshDue(getState())) refreshEntitlement();
    return dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          isRefreshDue(state) &&
          (!isRefreshDue(previousState) || selectClock(state) !== selectClock(previousState)),
        effect: refreshEntitlement,
      }),
    );
  };
}
