import { ServiceError } from '@daysheaf/core';
import { describeSignInMethods } from '../../functions/src/auth/describeSignInMethods.js';

const identitiesByAccount = new WeakMap();

/** Returns the addresses of an account's sign-in methods by id. A change has no effect on sign-in. */
export function getIdentities(account) {
  if (!identitiesByAccount.has(account)) {
    identitiesByAccount.set(account, new Map([['email', account.user.email]]));
  }
  return identitiesByAccount.get(account);
}

function listMethods(account) {
  const identities = getIdentities(account);
  const methods = describeSignInMethods({
    email: identities.get('email'),
    emailVerified: true,
    providerData: [...identities].map(([id, email]) => ({ providerId: `${id}.com`, email })),
  });
  return { methods };
}

/**
 * @param {{redeemCode: (credentials: object) => void, hasAccount: (email: string) => boolean}} backend
 * @returns {object} The callables that list, link and unlink sign-in methods.
 */
export function createSignInMethodCallables({ redeemCode, hasAccount }) {
  return {
    listSignInMethods: (data, getCaller) => listMethods(getCaller()),
    linkEmailAddress({ email, code }, getCaller) {
      const account = getCaller();
      redeemCode({ email, code });
      if (hasAccount(email) && email !== account.user.email) {
        throw new ServiceError('identityInUse', 'Another uid owns email.');
      }
      getIdentities(account).set('email', email);
      return listMethods(account);
    },
    unlinkSignInMethod({ method }, getCaller) {
      const account = getCaller();
      if (!listMethods(account).methods.some(({ id, canUnlink }) => id === method && canUnlink)) {
        throw new ServiceError('lastSignInMethod', 'The caller has no other method.');
      }
      getIdentities(account).delete(method);
      return listMethods(account);
    },
  };
}
