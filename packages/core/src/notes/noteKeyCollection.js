import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';

/** The keys of locked notes, one record per `keyId`. `publicKey` is from `getPublicKey`. */
export const noteKeyCollection = defineCollection({
  name: 'noteKeys',
  fields: { publicKey: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{43}=$/)) },
});
