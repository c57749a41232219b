import { loadPreferences } from '../preferences/preferenceThunks.js';
import { emailChanged, selectSession } from './sessionSlice.js';
import { readStoredSession } from './storedSession.js';
import { closeUserData, openUserData } from './userData.js';

/**
 * Makes this tab's user and preferences those in storage. The caller holds `sessionMutex`.
 * @param {string[]} [startupCollections] See `restoreSession`.
 * @returns {Function} A thunk. It never rejects: a user whose data cannot be opened gives the
 *   session the status `failed`.
 */
export function adoptStoredSession(startupCollections) {
  return async (dispatch, getState, context) => {
    const getStatus = () => selectSession(getState()).status;
    try {
      const [{ user }] = await Promise.all([
        readStoredSession(context),
        dispatch(loadPreferences('device')),
      ]);
      const { replica } = context.runtime;
      if (!user) {
        if (getStatus() !== 'signedOut') dispatch(closeUserData({ status: 'signedOut' }));
      } else if (replica?.uid === user.uid && (await replica.scope.isCurrent())) {
        if (getStatus() === 'signedIn') dispatch(emailChanged(user.email));
        await dispatch(loadPreferences('user'));
      } else {
        if (replica) dispatch(closeUserData({ status: 'restoring' }));
        await dispatch(openUserData(user, startupCollections));
      }
    } catch (error) {
      context.services.logger.error('session.restoreFailed', error);
      if (getStatus() === 'signedIn') return;
      dispatch(closeUserData({ status: 'failed', failureReason: error.reason ?? 'storageFailed' }));
    }
  };
}

/**
 * Loads the session, the preferences and the records that Today needs, from local storage only.
 * `selectSession` holds the outcome; after the status `failed` it can be dispatched again.
 * @param {string[]} [startupCollections] Collections whose current records the first screen needs.
 * @returns {Function} A thunk.
 */
export function restoreSession(startupCollections) {
  return (dispatch, getState, { runtime }) =>
    runtime.sessionMutex.runExclusive(() => dispatch(adoptStoredSession(startupCollections)));
}
