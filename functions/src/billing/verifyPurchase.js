import * as v from 'valibot';
import { savePurchase } from './subscriptions.js';

// Leaves room for a signed transaction with its certificate chain.
const MAX_TOKEN_LENGTH = 20_000;

/** Callable for Buy and Restore: verifies a purchase and writes the caller's entitlement. */
export const verifyPurchase = {
  schema: v.strictObject({
    purchaseToken: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TOKEN_LENGTH)),
  }),
  async handle(dependencies, { uid, data: { purchaseToken } }) {
    const purchase = await dependencies.purchaseVerifier.verify(purchaseToken);
    return { entitlement: await savePurchase(dependencies, uid, { ...purchase, purchaseToken }) };
  },
};
