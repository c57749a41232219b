import { SIGN_IN_CODE } from '@daysheaf/config';
import { emailSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { redeemCode } from './codeStore.js';
import { getOrCreateUser } from './getOrCreateUser.js';
import { getAddressId, hashCode } from './signInHashes.js';

/** Schema of an address with the code that was sent to it. */
export const codeSchema = v.strictObject({
  email: emailSchema,
  code: v.pipe(v.string(), v.length(SIGN_IN_CODE.digitCount), v.digits()),
});

/** Uses up the code of `email`, or throws `wrongCode`, `codeExpired` or `tooManyAttempts`. */
export async function assertCodeAccepted({ firestore, clock, getSignInKey }, { email, code }) {
  const signInKey = getSignInKey();
  const outcome = await redeemCode(firestore, {
    addressId: getAddressId(signInKey, email),
    codeHash: hashCode(signInKey, email, code),
    nowMs: clock.now(),
  });
  if (outcome !== 'accepted') throw new ServiceError(outcome, `Code rejected: ${outcome}.`);
}

/** Callable that exchanges an e-mailed code for a custom token, creating the user if needed. */
export const verifySignInCode = {
  schema: codeSchema,
  allowsSignedOut: true,
  secretNames: ['signInKey'],
  async handle(dependencies, { data }) {
    const { auth } = dependencies;
    await assertCodeAccepted(dependencies, data);
    const { uid } = await getOrCreateUser(auth, data.email);
    return { customToken: await auth.createCustomToken(uid) };
  },
};
