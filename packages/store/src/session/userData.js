import { AccountStorage } from '../accounts/AccountStorage.js';
import { accountDataChanged } from '../accounts/accountDataReducer.js';
import { openUserScope } from '../persistence/openUserScope.js';
import { Replica } from '../persistence/Replica.js';
import { loadPreferences } from '../preferences/preferenceThunks.js';
import { replicaChanged } from '../records/replicaReducer.js';
import { TAB_MESSAGE } from '../tabMessages.js';
import { sessionOpened, userDataCleared } from './sessionSlice.js';

/**
 * Stops the work for the current user and drops their data from memory. Storage is untouched.
 * @param {{status: string, failureReason?: string}} session The new value of `selectSession`.
 * @returns {Function} A thunk.
 */
export function closeUserData(session) {
  return (dispatch, getState, { runtime }) => {
    runtime.replica?.close();
    runtime.replica = null;
    runtime.accountStorage?.close();
    runtime.accountStorage = null;
    runtime.backgroundWork?.restartUserWork();
    dispatch(userDataCleared(session));
  };
}

/**
 * Loads a user's preferences and the records that Today needs, then marks them as signed in.
 * @param {{uid: string, email: string | null}} user
 * @param {string[]} [startupCollections] See `restoreSession`.
 * @returns {Function} A thunk.
 */
export function openUserData(user, startupCollections) {
  return async (dispatch, getState, { services, runtime }) => {
    const scope = await openUserScope(services, user.uid);
    runtime.replica = new Replica({
      uid: user.uid,
      scope,
      onChange: (update) => dispatch(replicaChanged(update)),
      onWrite: () => services.tabCoordinator.broadcast({ type: TAB_MESSAGE.replicaChanged }),
    });
    runtime.accountStorage = new AccountStorage({
      scope,
      getState,
      onChange: (accountData) => dispatch(accountDataChanged(accountData)),
      onWrite: () => services.tabCoordinator.broadcast({ type: TAB_MESSAGE.accountDataChanged }),
    });
    await Promise.all([
      dispatch(loadPreferences('user')),
      runtime.replica.loadStartupPartitions(services.clock.now(), startupCollections),
      runtime.accountStorage.load(),
    ]);
    dispatch(sessionOpened(user));
    runtime.backgroundWork?.restartUserWork();
  };
}
