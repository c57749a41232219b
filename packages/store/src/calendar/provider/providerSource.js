import { selectCalendarAccounts } from '../../accounts/accountSelectors.js';
import { reloadAccountData } from '../../accounts/followAccountData.js';
import { subscribeToState } from '../../background/subscriptions.js';
import {
  addAdjacentMonths,
  listRangeMonths,
  monthsRequested,
  selectTodayRange,
} from '../requestedMonths.js';
import { saveCalendarSettings } from '../calendarSettings.js';
import { extendAccountMonths, syncCalendarAccount } from './accountSync.js';
import { createEvent, deleteEvent, updateEvent } from './providerEdits.js';
import { selectProviderProblems } from './providerProblems.js';
import {
  selectProviderCalendars,
  selectProviderDetailsReader,
  selectProviderReader,
} from './providerSelectors.js';

function loadStoredMonths(months) {
  return async (dispatch, getState) => {
    dispatch(monthsRequested(months));
    const { loadedMonths } = getState().accountData;
    if (months.some((month) => !loadedMonths.includes(month))) await dispatch(reloadAccountData());
  };
}

/** Loads the range and then its neighbours from storage, and asks the server for what it lacks. */
function loadRange(range) {
  return async (dispatch, getState) => {
    const months = listRangeMonths(range);
    const extensions = selectCalendarAccounts(getState()).map(({ id }) =>
      dispatch(extendAccountMonths(id, months)),
    );
    await dispatch(loadStoredMonths(months));
    await dispatch(loadStoredMonths(addAdjacentMonths(months)));
    await Promise.all(extensions);
  };
}

/** Syncs, and asks again for recently requested months that are still missing. */
function refresh({ accountId }) {
  return (dispatch, getState) => {
    const accountIds = accountId
      ? [accountId]
      : selectCalendarAccounts(getState()).map(({ id }) => id);
    return Promise.all(
      accountIds.flatMap((id) => [
        dispatch(syncCalendarAccount(id)),
        dispatch(extendAccountMonths(id)),
      ]),
    );
  };
}

/** A new day can begin a month that is not in memory. */
function followToday() {
  return (dispatch) =>
    dispatch(subscribeToState([selectTodayRange], () => dispatch(reloadAccountData())));
}

/** The calendar source of connected accounts. */
export const providerSource = {
  selectCalendars: selectProviderCalendars,
  selectReader: selectProviderReader,
  selectDetailsReader: selectProviderDetailsReader,
  selectProblems: selectProviderProblems,
  start: followToday,
  loadRange,
  refresh,
  setSettings: saveCalendarSettings,
  createEvent,
  updateEvent,
  deleteEvent,
};
