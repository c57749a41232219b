import { SECOND_MS } from '@daysheaf/config';
import { startBackgroundWork, stopBackgroundWork } from '../../background/backgroundWork.js';
import { clockTicked, readClock } from '../../clock/clockSlice.js';
import { selectSession } from '../../session/sessionSlice.js';
import { syncNow } from '../../sync/syncThunks.js';
import { listEnabledSources } from './readPlannerInput.js';
import { reconcileNotifications } from './reconcileNotifications.js';

// Two steps of this length fit in the 30 s that a phone grants.
const STEP_TIMEOUT_MS = 12 * SECOND_MS;

async function settleWithTimeout(promises, logger) {
  let timer;
  const logFailure = (error) => logger.warn('notifications.refreshFailed', error);
  await Promise.race([
    Promise.all(promises.map((promise) => promise.catch(logFailure))),
    new Promise((resolve) => (timer = setTimeout(resolve, STEP_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
}

/**
 * Pulls and pushes, then runs `afterSync`, with the background work running even if no screen is.
 * @param {() => Promise<void>} [afterSync]
 * @returns {Function} A thunk.
 */
export function syncInBackground(afterSync) {
  return async (dispatch, getState, { services, runtime }) => {
    await runtime.sessionMutex.waitForUnlock();
    const isSignedIn = () => selectSession(getState()).status === 'signedIn';
    if (!isSignedIn()) return;
    const holder = Symbol('syncInBackground');
    dispatch(startBackgroundWork(holder));
    try {
      await settleWithTimeout([dispatch(syncNow())], services.logger);
      // The sync signs out of a deleted account.
      if (isSignedIn()) await afterSync?.();
    } finally {
      dispatch(stopBackgroundWork(holder));
    }
  };
}

/**
 * The phone's periodic task: it pulls, plans, refreshes calendars and tools, and plans again.
 * @param {(() => Promise<Function>)[]} thunkLoaders Each loads a tool's background thunk.
 * @returns {Function} A thunk.
 */
export function refreshInBackground(thunkLoaders) {
  return async (dispatch, getState, { services }) => {
    async function refreshSources() {
      await dispatch(reconcileNotifications({ rereadsDevice: true }));
      const sources = listEnabledSources(getState()).filter(({ refresh }) => refresh);
      const refreshes = [
        // This pushes the plan's acknowledgement.
        dispatch(syncNow()),
        ...sources.map(async ({ refresh }) => dispatch(refresh())),
        ...thunkLoaders.map(async (loadThunk) => dispatch(await loadThunk())),
      ];
      await settleWithTimeout(refreshes, services.logger);
    }
    dispatch(clockTicked(readClock(services)));
    await dispatch(syncInBackground(refreshSources));
    await dispatch(reconcileNotifications());
  };
}
