import { followAccountData } from '../accounts/followAccountData.js';
import { startAccountWork } from '../accounts/startAccountWork.js';
import { watchEntitlementExpiry } from '../billing/watchEntitlementExpiry.js';
import { startCalendarSources } from '../calendar/calendarThunks.js';
import { startClock } from '../clock/startClock.js';
import { restoreSession } from '../session/restoreSession.js';
import { finishSignOut } from '../session/signOut.js';
import { startSync } from '../sync/syncThunks.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';
import { combineStopFunctions, subscribeToForeground } from './subscriptions.js';

/**
 * Starts what the first paint does not need: loading the remaining records, sync, clock ticks, the
 * entitlement refresh, connected calendars and following other tabs. It continues across sign-in
 * and sign-out.
 * @returns {Function} A thunk.
 */
export function startBackgroundWork() {
  return (dispatch, getState, context) => {
    const { services, runtime } = context;
    if (runtime.backgroundWork) return;

    let stopUserWork;
    function restartUserWork() {
      stopUserWork?.();
      stopUserWork =
        runtime.replica &&
        combineStopFunctions([
          dispatch(startSync(startAccountWork)),
          dispatch(watchEntitlementExpiry()),
          dispatch(followAccountData()),
          dispatch(startCalendarSources()),
        ]);
    }

    const reloadSession = () => dispatch(restoreSession());
    const stop = combineStopFunctions([
      dispatch(startClock()),
      subscribeToTabMessage(services, TAB_MESSAGE.sessionChanged, reloadSession),
      subscribeToForeground(services, reloadSession),
      () => stopUserWork?.(),
    ]);
    runtime.backgroundWork = { restartUserWork, stop };
    restartUserWork();

    // Another tab can have changed the session before the subscriptions above existed.
    reloadSession();
    runtime.sessionMutex
      .runExclusive(() => finishSignOut(context))
      .catch((error) => services.logger.error('session.signOutFailed', error));
  };
}

/**
 * Stops every timer and subscription of `startBackgroundWork`.
 * @returns {Function} A thunk.
 */
export function stopBackgroundWork() {
  return (dispatch, getState, { runtime }) => {
    runtime.backgroundWork?.stop();
    runtime.backgroundWork = null;
  };
}
