import { MINUTE_MS } from '@daysheaf/config';
import { selectCalendarAccounts } from '../../accounts/accountSelectors.js';
import { combineStopFunctions, subscribeToState } from '../../background/subscriptions.js';
import { selectAccess } from '../../billing/billingSlice.js';
import { selectClock } from '../../clock/clockSlice.js';
import { selectRequest } from '../../requests/requestsSlice.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { selectRequestedMonths } from '../requestedMonths.js';
import {
  extendAccountMonths,
  MIN_SYNC_INTERVAL_MS,
  selectSyncingAccountIds,
  syncCalendarAccount,
} from './accountSync.js';

const PERIODIC_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

function syncDueAccounts({ intervalMs, retryIntervalMs }) {
  return (dispatch, getState, { services }) => {
    function selectMonthsIfDue(state, accountId) {
      const { failureReason, startedAt } = selectRequest(state, 'calendarSync', accountId);
      const elapsedMs = Math.abs(services.clock.now() - startedAt);
      const isDue = elapsedMs >= (failureReason ? retryIntervalMs : intervalMs);
      return isDue ? selectRequestedMonths(state) : null;
    }

    for (const { id, status } of selectCalendarAccounts(getState())) {
      if (status === 'needsReauth' || selectSyncingAccountIds(getState()).includes(id)) continue;
      dispatch(syncCalendarAccount(id, (state) => selectMonthsIfDue(state, id)));
    }
  };
}

/**
 * Syncs each account at once, periodically while the app is visible, on foreground and on
 * reconnection.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startAutomaticSync() {
  return (dispatch, getState, { services }) => {
    let isVisible = true;

    function syncPeriodically() {
      if (!isVisible) return;
      dispatch(
        syncDueAccounts({
          intervalMs: PERIODIC_SYNC_INTERVAL_MS,
          retryIntervalMs: MIN_SYNC_INTERVAL_MS,
        }),
      );
    }

    function syncOnResume() {
      if (selectIsOffline(getState())) return;
      dispatch(syncDueAccounts({ intervalMs: MIN_SYNC_INTERVAL_MS, retryIntervalMs: 0 }));
      for (const { id } of selectCalendarAccounts(getState())) dispatch(extendAccountMonths(id));
    }

    return combineStopFunctions([
      dispatch(subscribeToState([selectIsOffline], syncOnResume)),
      dispatch(
        subscribeToState([selectCalendarAccounts, selectAccess, selectClock], syncPeriodically),
      ),
      services.appLifecycle.subscribe((appState) => {
        isVisible = appState === 'active';
        if (isVisible) syncOnResume();
      }),
    ]);
  };
}
