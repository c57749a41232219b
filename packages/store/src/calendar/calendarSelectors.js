import { getDateRange, getLocalDate, listOccurrences } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';
import { selectRecords } from '../records/recordSelectors.js';

const selectToday = createSelector([selectClock], ({ nowMs, timeZone }) =>
  getLocalDate(nowMs, timeZone),
);

/** @type {(state: object) => {fromMs: number, toMs: number, timeZone: string}} The local day. */
export const selectTodayRange = createSelector(
  [selectToday, (state) => selectClock(state).timeZone],
  (today, timeZone) => getDateRange(today, { days: 1 }, timeZone),
);

/** @type {(state: object) => object[]} All events except those of hidden calendars. */
export const selectVisibleEvents = createSelector(
  [(state) => selectRecords(state, 'events'), (state) => selectRecords(state, 'calendars')],
  (events, calendars) => {
    const hiddenIds = new Set(calendars.filter(({ visible }) => !visible).map(({ id }) => id));
    return events.filter(({ calendarId }) => !hiddenIds.has(calendarId));
  },
);

/** @type {(state: object) => {occurrences: object[], incompleteEventIds: string[]}} */
export const selectTodayOccurrences = createSelector(
  [selectVisibleEvents, selectTodayRange],
  listOccurrences,
);
