import { combineStopFunctions, subscribeToForeground } from '../background/subscriptions.js';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { createRecord } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';
import { checkAccountDeletion } from '../session/deleteAccount.js';
import { initializeAccount } from '../session/initializeAccount.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';
import { SyncScheduler } from './SyncScheduler.js';
import { DISMISSED_PROBLEMS_PREFERENCE, selectDismissedProblemKeys } from './syncSelectors.js';
import { syncActivityChanged } from './syncSlice.js';

/**
 * Pulls and pushes now, or asks the leading tab to. It resolves when this tab's attempt has ended,
 * and `selectSyncStatus` holds the outcome.
 * @returns {Function} A thunk.
 */
export function syncNow() {
  return async (dispatch, getState, { services, runtime }) => {
    if (runtime.syncScheduler) await runtime.syncScheduler.requestSync();
    else services.tabCoordinator.broadcast({ type: TAB_MESSAGE.syncRequested });
  };
}

/**
 * Removes an entry of `selectSyncProblems`. A rejected edit is deleted. An invalid record stays on
 * the server and is reported again only if it changes.
 * @param {string} key
 * @returns {Function} A thunk.
 */
export function dismissSyncProblem(key) {
  return async (dispatch, getState, { runtime }) => {
    const replica = getReplica(runtime);
    if (replica.view.rejectedEdits.has(key)) return replica.removeRejectedEdit(key);
    const dismissedKeys = [...selectDismissedProblemKeys(getState()), key];
    return dispatch(setUserPreference(DISMISSED_PROBLEMS_PREFERENCE, dismissedKeys));
  };
}

/**
 * Replaces a rejected edit with a new record that has its content. A locked note stays locked.
 * @param {string} key Of an entry of `selectSyncProblems`.
 * @returns {Function} A thunk that rejects as `createRecord` does, and then keeps the edit.
 */
export function saveRejectedEditAsRecord(key) {
  return async (dispatch, getState, { runtime }) => {
    const replica = getReplica(runtime);
    const edit = replica.view.rejectedEdits.get(key);
    if (!edit) return;
    const { collection, base, changes } = edit;
    await dispatch(createRecord({ collection, fields: { ...base, ...changes } }));
    await replica.removeRejectedEdit(key);
  };
}

function competeForLeadership(replica, startLeaderWork) {
  return (dispatch, getState, { services, runtime }) => {
    const { tabCoordinator } = services;
    let stopLeaderWork;

    function stopScheduler() {
      stopLeaderWork?.();
      stopLeaderWork = null;
      runtime.syncScheduler?.stop();
      runtime.syncScheduler = null;
    }

    function startScheduler() {
      stopScheduler();
      runtime.syncScheduler = new SyncScheduler({
        services,
        replica,
        initializeAccount: () => dispatch(initializeAccount()),
        checkDeletion: () => dispatch(checkAccountDeletion(replica.uid)),
        onActivity(activity) {
          dispatch(syncActivityChanged(activity));
          tabCoordinator.broadcast({ type: TAB_MESSAGE.syncActivity, activity });
        },
      });
      runtime.syncScheduler.requestSync();
      stopLeaderWork = dispatch(startLeaderWork());
    }

    return combineStopFunctions([
      tabCoordinator.requestLeadership({ onAcquire: startScheduler, onLose: stopScheduler }),
      stopScheduler,
    ]);
  };
}

/**
 * Loads the rest of the signed-in user's records and keeps them in step with other tabs and, while
 * this tab leads, with the server.
 * @param {() => Function} startLeaderWork Creates a thunk like this one, which runs while this tab
 *   leads.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startSync(startLeaderWork) {
  return (dispatch, getState, { services, runtime }) => {
    const replica = getReplica(runtime);

    async function reloadReplica() {
      try {
        await replica.loadAll();
        runtime.syncScheduler?.requestPush();
      } catch (error) {
        services.logger.error('replica.loadFailed', error);
        dispatch(syncActivityChanged({ isActive: false, failureReason: 'storageFailed' }));
      }
    }

    function reloadAndSync() {
      reloadReplica();
      dispatch(syncNow());
    }

    function handleConnectionChange() {
      if (services.networkMonitor.isOnline()) dispatch(syncNow());
      else dispatch(syncActivityChanged({ isActive: false, failureReason: 'offline' }));
    }

    const unsubscribe = combineStopFunctions([
      subscribeToTabMessage(services, TAB_MESSAGE.replicaChanged, reloadReplica),
      subscribeToTabMessage(services, TAB_MESSAGE.syncRequested, () =>
        runtime.syncScheduler?.requestSync(),
      ),
      subscribeToTabMessage(services, TAB_MESSAGE.syncActivity, ({ activity }) => {
        if (!runtime.syncScheduler) dispatch(syncActivityChanged(activity));
      }),
      subscribeToForeground(services, reloadAndSync),
      services.networkMonitor.subscribe(handleConnectionChange),
    ]);
    reloadReplica();
    handleConnectionChange();
    return combineStopFunctions([
      unsubscribe,
      dispatch(competeForLeadership(replica, startLeaderWork)),
    ]);
  };
}
