import { hasCalendar, hasMail } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAccess } from '../billing/billingSlice.js';
import { selectLiveRecord, selectRecords } from '../records/recordSelectors.js';

/** @type {(state: object) => object[]} The connected accounts, oldest first. */
export const selectAccounts = createSelector(
  [(state) => selectRecords(state, 'accounts')],
  (accounts) => [...accounts].sort((left, right) => left.createdAt - right.createdAt),
);

/** @type {(state: object) => object[]} The connected accounts that have calendars, oldest first. */
export const selectCalendarAccounts = createSelector([selectAccounts], (accounts) =>
  accounts.filter(hasCalendar),
);

/** @type {(state: object) => object[]} The connected accounts that have mail, oldest first. */
export const selectMailAccounts = createSelector([selectAccounts], (accounts) =>
  accounts.filter(hasMail),
);

/**
 * @param {object} state
 * @param {string} accountId
 * @returns {object | null} The account, if it is connected and the user has a plan.
 */
export function selectUsableAccount(state, accountId) {
  const account = selectLiveRecord(state, 'accounts', accountId);
  return account && selectAccess(state) === 'granted' ? account : null;
}

/** @type {(state: object) => string[]} Also disconnected accounts that have data on the device. */
export const selectKnownAccountIds = createSelector(
  [
    selectAccounts,
    (state) => state.accountData.commands,
    (state) => state.accountData.eventIndexes,
  ],
  (accounts, commands, eventIndexes) => [
    ...new Set([
      ...accounts.map(({ id }) => id),
      ...commands.map(({ accountId }) => accountId),
      ...Object.keys(eventIndexes),
    ]),
  ],
);
