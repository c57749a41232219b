import { profileCollection } from '@daysheaf/core';
import * as v from 'valibot';
import { createAccountRecords } from './createAccountRecords.js';

/** Callable that prepares the caller's account for sync. Safe to repeat at every sign-in. */
export const initializeAccount = {
  schema: v.strictObject({
    profile: v.nullish(v.partial(v.strictObject(profileCollection.fields))),
  }),
  async handle(dependencies, { uid, data }) {
    await createAccountRecords(dependencies, uid, data.profile);
    return {};
  },
};
