import { followAccountData } from '../accounts/followAccountData.js';
import { startAccountWork } from '../accounts/startAccountWork.js';
import { watchEntitlementExpiry } from '../billing/watchEntitlementExpiry.js';
import { startCalendarSources } from '../calendar/calendarThunks.js';
import { startClock } from '../clock/startClock.js';
import { followNoteImages, leadNoteImages } from '../notes/images/noteImageState.js';
import { leadNotifications, startNotifications } from '../notifications/startNotifications.js';
import { restoreSession } from '../session/restoreSession.js';
import { finishSignOut } from '../session/signOut.js';
import { startSync } from '../sync/syncThunks.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';
import { combineStopFunctions, subscribeToForeground } from './subscriptions.js';

const startLeaderWork = () => (dispatch) =>
  combineStopFunctions([
    dispatch(startAccountWork()),
    dispatch(leadNotifications()),
    dispatch(leadNoteImages()),
  ]);

/**
 * Starts what the first paint does not need: loading the remaining records, sync, clock ticks, the
 * entitlement refresh, connected calendars, notifications and following other tabs. It continues
 * across sign-in and sign-out.
 * @param {unknown} [holder] Identifies the caller. The work runs until every holder has stopped it.
 * @returns {Function} A thunk.
 */
export function startBackgroundWork(holder = 'app') {
  return (dispatch, getState, context) => {
    const { services, runtime } = context;
    if (runtime.backgroundWork) {
      runtime.backgroundWork.holders.add(holder);
      return;
    }

    let stopUserWork;
    function restartUserWork() {
      stopUserWork?.();
      stopUserWork =
        runtime.replica &&
        combineStopFunctions([
          dispatch(startSync(startLeaderWork)),
          dispatch(watchEntitlementExpiry()),
          dispatch(followAccountData()),
          dispatch(followNoteImages()),
          dispatch(startCalendarSources()),
        ]);
    }

    const reloadSession = () => dispatch(restoreSession());
    const stop = combineStopFunctions([
      dispatch(startClock()),
      dispatch(startNotifications()),
      subscribeToTabMessage(services, TAB_MESSAGE.sessionChanged, reloadSession),
      subscribeToForeground(services, reloadSession),
      () => stopUserWork?.(),
    ]);
    runtime.backgroundWork = { holders: new Set([holder]), restartUserWork, stop };
    restartUserWork();

    // Another tab can have changed the session before the subscriptions above existed.
    reloadSession();
    runtime.sessionMutex
      .runExclusive(() => finishSignOut(context))
      .catch((error) => services.logger.error('session.signOutFailed', error));
  };
}

/**
 * Stops every timer and subscription of `startBackgroundWork`, unless it has another holder.
 * @param {unknown} [holder]
 * @returns {Function} A thunk.
 */
export function stopBackgroundWork(holder = 'app') {
  return (dispatch, getState, { runtime }) => {
    runtime.backgroundWork?.holders.delete(holder);
    if (runtime.backgroundWork?.holders.size !== 0) return;
    runtime.backgroundWork.stop();
    runtime.backgroundWork = null;
  };
}
