import {
  getDateRange,
  getLocalDate,
  getZoneConverter,
  listUtcMonths,
  shiftDate,
} from '@daysheaf/core';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';

const RETAINED_MONTH_COUNT = 9;

/** The months that screens have asked for last, newest first. They stay in memory. */
export const requestedMonthsSlice = createSlice({
  name: 'requestedMonths',
  initialState: [],
  reducers: {
    monthsRequested: (state, { payload: months }) =>
      [...new Set([...months, ...state])].slice(0, Math.max(months.length, RETAINED_MONTH_COUNT)),
  },
});

export const { monthsRequested } = requestedMonthsSlice.actions;

/** @type {(state: object) => string[]} */
export const selectRequestedMonths = (state) => state.requestedMonths;

/** @type {(state: object) => string[]} The months that screens and event alerts keep in memory. */
export const listKeptMonths = (state) => [
  ...selectRequestedMonths(state),
  ...state.accountData.alertMonths,
];

const selectToday = createSelector([selectClock], ({ nowMs, timeZone }) =>
  getLocalDate(nowMs, timeZone),
);

/** @type {(state: object) => {fromMs: number, toMs: number, timeZone: string}} The local day. */
export const selectTodayRange = createSelector(
  [selectToday, (state) => selectClock(state).timeZone],
  (today, timeZone) => getDateRange(today, { days: 1 }, timeZone),
);

/**
 * Lists the months that can hold a range's events: timed ones are filed by their UTC instants, and
 * all-day ones by their dates.
 * @param {{fromMs: number, toMs: number, timeZone: string}} range
 * @returns {string[]} `YYYY-MM` values in ascending order.
 */
export function listRangeMonths({ fromMs, toMs, timeZone }) {
  const { toLocalMs } = getZoneConverter({ timeZone });
  return listUtcMonths({
    fromMs: Math.min(fromMs, toLocalMs(fromMs)),
    toMs: Math.max(toMs, toLocalMs(toMs)),
  });
}

/**
 * @param {string[]} months In ascending order.
 * @returns {string[]} `months`, followed by the month after and the month before them.
 */
export function addAdjacentMonths(months) {
  const shiftMonth = (month, count) => shiftDate(`${month}-01`, { months: count }).slice(0, 7);
  return [...months, shiftMonth(months.at(-1), 1), shiftMonth(months[0], -1)];
}
