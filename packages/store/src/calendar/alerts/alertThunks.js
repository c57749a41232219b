import { SECOND_MS } from '@daysheaf/config';
import { accountDataChanged } from '../../accounts/accountDataReducer.js';
import { selectCalendarAccounts } from '../../accounts/accountSelectors.js';
import { reloadAccountData } from '../../accounts/followAccountData.js';
import { waitForState } from '../../background/subscriptions.js';
import { selectRequest } from '../../requests/requestsSlice.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { selectDeviceCalendarState } from '../device/deviceCalendarState.js';
import { readDeviceCalendar } from '../device/readDeviceCalendar.js';
import { MIN_SYNC_INTERVAL_MS, syncCalendarAccount } from '../provider/accountSync.js';
import { isIndexOutdated, selectDeviceIndex } from '../provider/eventCache.js';
import { listRangeMonths } from '../requestedMonths.js';
import { selectAlertRange } from './alertSelectors.js';

const DOWNLOAD_TIMEOUT_MS = 10 * SECOND_MS;

function lacksDeviceMonths(state, months) {
  const { permission, eventsByMonth } = state.deviceCalendar;
  return (
    selectDeviceCalendarState(state).isEnabled &&
    [null, 'granted'].includes(permission) &&
    months.some((month) => !eventsByMonth[month])
  );
}

/**
 * Keeps the months of `selectAlertRange` in memory, if a calendar is connected. It reads only the
 * device, and changes nothing once they are loaded.
 * @returns {Function} A thunk that never rejects.
 */
export function loadAlertMonths() {
  return async (dispatch, getState) => {
    if (selectCalendarAccounts(getState()).length === 0) return;
    const alertMonths = listRangeMonths(selectAlertRange(getState()));
    dispatch(accountDataChanged({ alertMonths }));
    const { loadedMonths } = getState().accountData;
    await Promise.all([
      alertMonths.some((month) => !loadedMonths.includes(month)) && dispatch(reloadAccountData()),
      lacksDeviceMonths(getState(), alertMonths) &&
        dispatch(readDeviceCalendar({ isRefresh: false })),
    ]);
  };
}

function refreshAccount(accountId) {
  return async (dispatch, getState, { services }) => {
    function selectMonthsIfDue(state) {
      const { startedAt } = selectRequest(state, 'calendarSync', accountId);
      return Math.abs(services.clock.now() - startedAt) < MIN_SYNC_INTERVAL_MS ? null : [];
    }
    function isDownloadOver(state) {
      const account = selectCalendarAccounts(state).find(({ id }) => id === accountId);
      if (!account || selectIsOffline(state)) return true;
      return !isIndexOutdated(selectDeviceIndex(state, accountId), account);
    }
    await dispatch(syncCalendarAccount(accountId, selectMonthsIfDue));
    await dispatch(waitForState(isDownloadOver, DOWNLOAD_TIMEOUT_MS));
  };
}

/**
 * Has the server sync each connected calendar, and waits until the background work has copied the
 * result to the device.
 * @returns {Function} A thunk that never rejects.
 */
export function refreshAlertCalendars() {
  return (dispatch, getState) =>
    Promise.all(
      selectCalendarAccounts(getState())
        .filter(({ status }) => status !== 'needsReauth')
        .map(({ id }) => dispatch(refreshAccount(id))),
    );
}
