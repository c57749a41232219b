import { CALENDAR_SYNC, MINUTE_MS } from '@daysheaf/config';
import { getOrCompute, hasCalendar } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { selectCalendarAccounts, selectUsableAccount } from '../../accounts/accountSelectors.js';
import { selectRequest, trackRequest } from '../../requests/requestsSlice.js';
import { syncNow } from '../../sync/syncThunks.js';
import { selectRequestedMonths } from '../requestedMonths.js';
import { selectDeviceIndex } from './eventCache.js';

const { maxExtraMonthCount, maxRequestMonthCount, timeoutMs } = CALENDAR_SYNC;

/** Least time between two syncs of an account that ask for the same thing, except for a refresh. */
export const MIN_SYNC_INTERVAL_MS = MINUTE_MS;

/** @type {(state: object) => string[]} The accounts that this tab is syncing. */
export const selectSyncingAccountIds = createSelector(
  [selectCalendarAccounts, (state) => state.requests],
  (accounts, requests) =>
    accounts
      .map(({ id }) => id)
      .filter((id) => selectRequest({ requests }, 'calendarSync', id).isActive),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/**
 * Has the server sync an account, and pulls the result. The syncs of one account run in turn.
 * @param {string} accountId
 * @param {(state: object) => string[] | null} [selectMonths] Called when it is this sync's turn.
 *   It returns the months that the server must cover, most urgent first, or null to skip the sync.
 * @returns {Function} A thunk that never rejects; `selectRequest` holds a failure.
 */
export function syncCalendarAccount(accountId, selectMonths = selectRequestedMonths) {
  return (dispatch, getState, { services, runtime }) =>
    getOrCompute(runtime.accountSyncMutexes, accountId, () => new Mutex()).runExclusive(
      async () => {
        const months = selectMonths(getState())?.slice(0, maxRequestMonthCount);
        const isOnline = services.networkMonitor.isOnline();
        const account = selectUsableAccount(getState(), accountId);
        if (!months || !isOnline || !account || !hasCalendar(account)) return;
        const sendRequest = async () => {
          const data = { accountId, months, timeZone: services.clock.getTimeZone() };
          await services.functionsClient.call('syncCalendarAccount', data, { timeoutMs });
          await dispatch(syncNow());
        };
        await Promise.allSettled([
          dispatch(trackRequest({ name: 'calendarSync', id: accountId, months }, sendRequest)),
        ]);
      },
    );
}

/**
 * Has the server fetch those of `months` that its index lacks and that are still in use.
 * @param {string} accountId
 * @param {string[]} [months] Defaults to the months that were requested last.
 * @returns {Function} A thunk that never rejects.
 */
export function extendAccountMonths(accountId, months) {
  return async (dispatch, getState, { services }) => {
    let remainingMonths = months ?? selectRequestedMonths(getState()).slice(0, maxExtraMonthCount);
    const isMissing = (month) =>
      !selectDeviceIndex(getState(), accountId).serverMonths.includes(month);

    function takeMonths(state) {
      // The device's index lags behind a sync that has just ended.
      const request = selectRequest(state, 'calendarSync', accountId);
      const isRecent = services.clock.now() - request.startedAt < MIN_SYNC_INTERVAL_MS;
      const fetchedMonths = isRecent && !request.failureReason ? request.months : [];
      remainingMonths = remainingMonths.filter(
        (month) =>
          isMissing(month) &&
          !fetchedMonths.includes(month) &&
          selectRequestedMonths(state).includes(month),
      );
      return remainingMonths.length > 0 ? remainingMonths.splice(0, maxRequestMonthCount) : null;
    }

    while (remainingMonths.some(isMissing))
      await dispatch(syncCalendarAccount(accountId, takeMonths));
  };
}
