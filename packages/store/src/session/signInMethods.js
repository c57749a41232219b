import { emailChanged, selectSession, sessionRefused } from './sessionSlice.js';
import { writeStoredSession } from './storedSession.js';

/**
 * @typedef {object} SignInMethod
 * @property {'apple' | 'google' | 'email'} id
 * @property {boolean} isLinked
 * @property {string | null} address
 * @property {boolean} isRelay Whether `address` is one of Apple's Hide My Email addresses.
 * @property {boolean} canUnlink Whether the user could still sign in without it.
 */

function callMethodsFunction(functionName, data) {
  return async (dispatch, getState, context) => {
    const { auth, functionsClient, logger } = context.services;
    const { uid } = selectSession(getState()).user;
    const { methods, customToken } = await functionsClient
      .call(functionName, data)
      .catch((error) => {
        if (error.reason === 'unauthenticated') dispatch(sessionRefused());
        throw error;
      });
    const email = methods.find(({ id }) => id === 'email').address;
    await context.runtime.sessionMutex.runExclusive(async () => {
      const { user } = selectSession(getState());
      if (user?.uid !== uid) return;
      // The change is made, so a failure here only leads to "Sign in again".
      if (customToken) {
        await auth
          .signInWithCustomToken(customToken)
          .catch((error) => logger.warn('session.renewalFailed', error));
      }
      if (user.email === email) return;
      await writeStoredSession(context, { user: { uid, email } });
      dispatch(emailChanged(email));
    });
    return methods;
  };
}

/**
 * Asks the server for the account's sign-in methods, and updates the session's address.
 * @returns {Function} A thunk that resolves to `SignInMethod[]`, as do the others in this module.
 */
export function loadSignInMethods() {
  return callMethodsFunction('listSignInMethods', {});
}

/**
 * Lets the user sign in at a provider, and links that identity to the account.
 * @param {'apple' | 'google'} provider
 * @returns {Function} A thunk that rejects with a reason of `auth.linkProvider`.
 */
export function linkProvider(provider) {
  return async (dispatch, getState, { services }) => {
    await services.auth.linkProvider(provider);
    return dispatch(loadSignInMethods());
  };
}

/**
 * Sets or replaces the address that signs in with a code.
 * @param {{email: string, code: string}} credentials The code of `requestSignInCode(email)`.
 * @returns {Function} A thunk that rejects with `wrongCode`, `codeExpired`, `tooManyAttempts` or
 *   `identityInUse`.
 */
export function linkEmailAddress(credentials) {
  return callMethodsFunction('linkEmailAddress', credentials);
}

/**
 * @param {'apple' | 'google' | 'email'} method
 * @returns {Function} A thunk that rejects with `lastSignInMethod`.
 */
export function unlinkSignInMethod(method) {
  return callMethodsFunction('unlinkSignInMethod', { method });
}
