import { ServiceError } from '@daysheaf/core';
import * as v from 'valibot';
import { logError } from '../callables/logError.js';
import { describeSignInMethods, isDependable } from './describeSignInMethods.js';
import { claimAddress, removeAddress } from './getOrCreateUser.js';
import { assertCodeAccepted, codeSchema } from './verifySignInCode.js';

const ADDRESS_CHANGE_MESSAGE = {
  subject: 'Your Daysheaf sign-in has changed',
  text: [
    'This email address no longer signs in to your Daysheaf account.',
    "If you didn't change that, open Settings, then Sign-in methods, on a device that is still signed in, or sign in with Apple or Google.",
  ].join('\n\n'),
};

/** Resolves to the caller's Auth user. It refuses the unexpired ID token of a revoked session. */
export async function getCurrentUser(auth, { uid, authTimeMs }) {
  const user = await auth.getUser(uid);
  if (authTimeMs < Date.parse(user.tokensValidAfterTime)) {
    throw new ServiceError('unauthenticated', "The caller's session was revoked.");
  }
  return user;
}

// Firebase ends every session of a user whose address changes, so the caller gets a new one.
async function finishChange({ auth, mailTransport }, previousUser) {
  const user = await auth.getUser(previousUser.uid);
  if (previousUser.emailVerified && previousUser.email !== user.email) {
    await mailTransport
      .send({ to: previousUser.email, ...ADDRESS_CHANGE_MESSAGE })
      .catch((error) => logError('addressChangeMailFailed', error));
  }
  return {
    methods: describeSignInMethods(user),
    customToken: await auth.createCustomToken(user.uid),
  };
}

function restoreMethod(auth, { uid, email, providerData }, method) {
  if (method === 'email') return auth.updateUser(uid, { email, emailVerified: true });
  const identity = providerData.find(({ providerId }) => providerId === `${method}.com`);
  return auth.updateUser(uid, { providerToLink: identity.toJSON() });
}

/** Callable that lists the caller's sign-in methods. A client's own list keeps unlinked ones. */
export const listSignInMethods = {
  schema: v.strictObject({}),
  async handle({ auth }, { uid }) {
    return { methods: describeSignInMethods(await auth.getUser(uid)) };
  },
};

/** Callable that makes an address the caller's own, given the code of `requestSignInCode`. */
export const linkEmailAddress = {
  schema: codeSchema,
  secretNames: ['signInKey', 'smtpUrl'],
  async handle(dependencies, call) {
    const { auth } = dependencies;
    const { email } = call.data;
    const user = await getCurrentUser(auth, call);
    await assertCodeAccepted(dependencies, call.data);
    const owner = await claimAddress(auth, email);
    if (owner && owner.uid !== user.uid) {
      throw new ServiceError('identityInUse', 'Another uid owns email.');
    }
    if (!owner) await auth.updateUser(user.uid, { email, emailVerified: true });
    return finishChange(dependencies, user);
  },
};

/** Callable that removes a sign-in method unless it is the caller's last. Safe to repeat. */
export const unlinkSignInMethod = {
  schema: v.strictObject({ method: v.picklist(['apple', 'google', 'email']) }),
  secretNames: ['smtpUrl'],
  async handle(dependencies, call) {
    const { auth } = dependencies;
    const { method } = call.data;
    const user = await getCurrentUser(auth, call);
    const { isLinked, canUnlink } = describeSignInMethods(user).find(({ id }) => id === method);
    if (!isLinked) return finishChange(dependencies, user);
    if (canUnlink) {
      const changedUser = await (method === 'email'
        ? removeAddress(auth, user.uid)
        : auth.updateUser(user.uid, { providersToUnlink: [`${method}.com`] }));
      if (describeSignInMethods(changedUser).some(isDependable))
        return finishChange(dependencies, user);
      // Authentication has no transactions, and another device has just removed the other method.
      await restoreMethod(auth, user, method);
    }
    throw new ServiceError('lastSignInMethod', `The caller has no method besides "${method}".`);
  },
};
