import { SIGN_IN_CODE } from '@daysheaf/config';
import { emailSchema, ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { redeemCode } from './codeStore.js';
import { claimAddress, getOrCreateUser } from './getOrCreateUser.js';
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

/**
 * Callable that exchanges an e-mailed code for a custom token, creating the user if needed. A device
 * that signs in again passes `expectedUid`, since it can still show an address that was replaced.
 */
export const verifySignInCode = {
  schema: v.strictObject({ ...codeSchema.entries, expectedUid: v.nullish(v.string()) }),
  allowsSignedOut: true,
  secretNames: ['signInKey'],
  async handle(dependencies, { data }) {
    const { auth } = dependencies;
    await assertCodeAccepted(dependencies, data);
    const { email, expectedUid } = data;
    const user = await (expectedUid ? claimAddress(auth, email) : getOrCreateUser(auth, email));
    if (expectedUid && user?.uid !== expectedUid) {
      throw new ServiceError('differentAccount', 'expectedUid does not own email.');
    }
    return { customToken: await auth.createCustomToken(user.uid) };
  },
};
