import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createIntegerSchema, timestampSchema } from '../records/fieldSchemas.js';

const matchText = (pattern) => v.pipe(v.string(), v.regex(pattern));
const wrappedSecretSchema = matchText(/^1[A-Za-z0-9+/]{80}$/);

/**
 * The keys of locked notes, one record per `keyId`; docs/lock.md has the format. Keys with the same
 * `passcodeWrap.salt` have the same passcode. A retired key only opens its existing notes.
 */
export const noteKeyCollection = defineCollection({
  name: 'noteKeys',
  fields: {
    publicKey: matchText(/^[A-Za-z0-9+/]{43}=$/),
    passcodeWrap: v.strictObject({
      envelope: wrappedSecretSchema,
      salt: matchText(/^[0-9a-f]{32}$/),
      // The upper bound limits scrypt to 128 MiB.
      logCost: createIntegerSchema(10, 17),
      setAt: timestampSchema,
      platform: v.picklist(['android', 'ios', 'web']),
    }),
    recoveryWrap: wrappedSecretSchema,
    isRetired: v.boolean(),
  },
  defaults: { isRetired: false },
  isPermanent: true,
  immutableFields: ['publicKey'],
});
