import { ENTITLEMENT_ID, entitlementCollection, hasToolAccess } from '@daysheaf/core';
import { createSlice } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';
import { selectRecord } from '../records/recordSelectors.js';

/** The entitlement from a function's reply, which is used until a pull has delivered it. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { verifiedEntitlement: null },
  reducers: {
    entitlementVerified(state, { payload: entitlement }) {
      state.verifiedEntitlement = entitlement;
    },
  },
});

export const { entitlementVerified } = billingSlice.actions;

/**
 * @param {object} state
 * @returns {object | null} The newest known entitlement record.
 */
export function selectEntitlement(state) {
  const { verifiedEntitlement } = state.billing;
  const pulledEntitlement = selectRecord(state, entitlementCollection.name, ENTITLEMENT_ID);
  const isPulledOutdated =
    !pulledEntitlement || verifiedEntitlement?.revision > pulledEntitlement.revision;
  const entitlement = isPulledOutdated ? verifiedEntitlement : pulledEntitlement;
  return entitlement?.deleted ? null : entitlement;
}

/**
 * @param {object} state
 * @returns {'unknown' | 'granted' | 'denied'} Whether the tools are open. It is `unknown` until
 *   this device has asked the server for the entitlement once.
 */
export function selectAccess(state) {
  const entitlement = selectEntitlement(state);
  const wasPulled = state.replica.pulledCollections.includes(entitlementCollection.name);
  if (!entitlement && !wasPulled) return 'unknown';
  return hasToolAccess(entitlement, selectClock(state).nowMs) ? 'granted' : 'denied';
}
