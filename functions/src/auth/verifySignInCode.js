import { SIGN_IN_CODE } from '@daysheaf/config';
import { emailSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { redeemCode } from './codeStore.js';
import { getOrCreateUser } from './getOrCreateUser.js';
import { getAddressId, hashCode } from './signInHashes.js';

/** Callable that exchanges an e-mailed code for a custom token, creating the user if needed. */
export const verifySignInCode = {
  schema: v.strictObject({
    email: emailSchema,
    code: v.pipe(v.string(), v.length(SIGN_IN_CODE.digitCount), v.digits()),
  }),
  allowsSignedOut: true,
  secretNames: ['signInKey'],
  async handle({ auth, firestore, clock, getSignInKey }, { data: { email, code } }) {
    const signInKey = getSignInKey();
    const outcome = await redeemCode(firestore, {
      addressId: getAddressId(signInKey, email),
      codeHash: hashCode(signInKey, email, code),
      nowMs: clock.now(),
    });
    if (outcome !== 'accepted') throw new ServiceError(outcome, `Code rejected: ${outcome}.`);
    const { uid } = await getOrCreateUser(auth, email);
    return { customToken: await auth.createCustomToken(uid) };
  },
};
