import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { timestampSchema } from '../records/fieldSchemas.js';

/** Id of a user's only entitlement record. */
export const ENTITLEMENT_ID = 'current';

/** The user's plan. A user who never had a plan has no record. */
export const entitlementCollection = defineCollection({
  name: 'entitlements',
  writer: 'server',
  fields: {
    plan: v.picklist(['monthly', 'yearly']),
    status: v.picklist(['trial', 'active', 'grace', 'expired']),
    expiresAt: timestampSchema,
    // The plan is an operator's grant, and the user has no purchase that could renew.
    isGranted: v.boolean(),
  },
  defaults: { isGranted: false },
});
