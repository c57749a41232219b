import { ServiceError } from '@daysheaf/core';
import { clearUserScope } from '../persistence/openUserScope.js';
import { setDevicePreference } from '../preferences/preferenceThunks.js';
import { syncActivityChanged } from '../sync/syncSlice.js';
import { syncNow } from '../sync/syncThunks.js';
import { initializeAccount } from './initializeAccount.js';
import { adoptStoredSession } from './restoreSession.js';
import { DELETION_NOTICE_PREFERENCE } from './signOut.js';
import { readStoredSession, writeStoredSession } from './storedSession.js';

function completeSignIn({ uid, email }) {
  return async (dispatch, getState, context) => {
    const { services, runtime } = context;
    const { user: storedUser, signedOutUid } = await readStoredSession(context);
    if (storedUser && storedUser.uid !== uid) {
      await services.auth.signOut();
      throw new ServiceError('differentAccount', 'The device holds the data of another uid.');
    }
    if (signedOutUid) await clearUserScope(services, signedOutUid);

    // A code works once, so a failure here must not undo the sign-in. Sync repeats the call.
    if (!runtime.replica) {
      await dispatch(initializeAccount()).catch((error) =>
        services.logger.warn('session.initializeAccountFailed', error),
      );
    }
    await dispatch(setDevicePreference('hasSignedIn', true));
    await dispatch(setDevicePreference(DELETION_NOTICE_PREFERENCE, undefined));
    await writeStoredSession(context, { user: { uid, email } });
    await dispatch(adoptStoredSession());
    if (storedUser) {
      dispatch(syncActivityChanged({ isActive: true, failureReason: null }));
      dispatch(syncNow());
    }
  };
}

// `authenticate` starts synchronously, because browsers allow a pop-up only right after a click.
function signIn(authenticate) {
  return async (dispatch, getState, { services, runtime }) => {
    const user = await authenticate(services, runtime.replica?.uid ?? null);
    await runtime.sessionMutex.runExclusive(() => dispatch(completeSignIn(user)));
  };
}

/**
 * Asks the server to e-mail a sign-in code.
 * @param {string} email
 * @returns {Function} A thunk that rejects with `invalidArgument`, `rateLimited` or
 *   `mailUnavailable`.
 */
export function requestSignInCode(email) {
  return async (dispatch, getState, { services }) => {
    await services.functionsClient.call('requestSignInCode', { email });
  };
}

/**
 * Signs in with an e-mailed code.
 * @param {{email: string, code: string}} credentials
 * @returns {Function} A thunk that rejects with `wrongCode`, `codeExpired`, `tooManyAttempts`, or
 *   `differentAccount` while the device holds another user's data.
 */
export function signInWithCode({ email, code }) {
  return signIn(async ({ auth, functionsClient }, expectedUid) => {
    const request = { email, code, expectedUid };
    const { customToken } = await functionsClient.call('verifySignInCode', request);
    return auth.signInWithCustomToken(customToken);
  });
}

/**
 * Signs in with Apple or Google.
 * @param {'apple' | 'google'} provider
 * @returns {Function} A thunk that rejects with a reason of the auth service, or with
 *   `differentAccount` while the device holds another user's data.
 */
export function signInWithProvider(provider) {
  return signIn(({ auth }) => auth.signInWithProvider(provider));
}
