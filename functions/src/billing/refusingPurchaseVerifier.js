import { ServiceError } from '@daysheaf/core';

/** The purchase verifier of a deployment without a billing vendor: no token grants a plan. */
export const refusingPurchaseVerifier = {
  async verify() {
    throw new ServiceError('purchasesUnavailable', 'No billing vendor is configured.');
  },
};
