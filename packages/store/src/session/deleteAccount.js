import { ACCOUNT_DELETION } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { selectDevicePreference } from '../preferences/preferencesSlice.js';
import { getReplica } from '../runtime.js';
import { sessionRefused } from './sessionSlice.js';
import { DELETION_NOTICE_PREFERENCE, signOut } from './signOut.js';

const UNANSWERED_REASONS = ['offline', 'unavailable'];

/**
 * @param {object} state
 * @returns {boolean} Whether the device's last account was deleted, until someone signs in.
 */
export const selectWasAccountDeleted = (state) =>
  Boolean(selectDevicePreference(state, DELETION_NOTICE_PREFERENCE));

/**
 * Asks the server, which needs no session, and removes the user's data if their account is deleted.
 * @param {string} uid
 * @returns {Function} A thunk that resolves to whether it is.
 */
export function checkAccountDeletion(uid) {
  return async (dispatch, getState, { services }) => {
    const { isDeleted } = await services.functionsClient.call('getAccountStatus', { uid });
    if (isDeleted) await dispatch(signOut({ deletedUid: uid }));
    return isDeleted;
  };
}

/** @returns {Function} A thunk that resolves to whether the account has Apple sign-in. */
export function checkAppleSignIn() {
  return async (dispatch, getState, { services }) => {
    const { methods } = await services.functionsClient.call('listSignInMethods', {});
    return methods.some(({ id, isLinked }) => id === 'apple' && isLinked);
  };
}

/**
 * Deletes the signed-in user's account, and then their data on this device. It must be dispatched
 * by a press, since Apple's confirmation can be a pop-up.
 * @param {{revokesApple?: boolean}} [options] By default, whether Apple sign-in is linked. Asking
 *   the server takes long enough for a browser to block the pop-up.
 * @returns {Function} A thunk. It rejects with `deletionUnconfirmed` if the outcome is unknown,
 *   which sync then finds out, and with `appleNotConfirmed` as `auth.requestAppleGrant` does.
 */
export function deleteAccount({ revokesApple } = {}) {
  return async (dispatch, getState, { services, runtime }) => {
    const { uid } = getReplica(runtime);
    let isRequested = false;
    try {
      const needsGrant = revokesApple ?? (await dispatch(checkAppleSignIn()));
      const appleGrant = needsGrant ? await services.auth.requestAppleGrant() : null;
      isRequested = true;
      const options = { timeoutMs: ACCOUNT_DELETION.callTimeoutMs };
      await services.functionsClient.call('deleteAccount', { appleGrant }, options);
    } catch (error) {
      // The response can be lost, and another device can have deleted the account.
      const isDeleted = await dispatch(checkAccountDeletion(uid)).catch(() => null);
      if (isDeleted) return;
      if (error.reason === 'unauthenticated') dispatch(sessionRefused());
      if (isDeleted === null && isRequested && UNANSWERED_REASONS.includes(error.reason)) {
        throw new ServiceError('deletionUnconfirmed', 'No call was answered.', { cause: error });
      }
      throw error;
    }
    await dispatch(signOut({ deletedUid: uid }));
  };
}
