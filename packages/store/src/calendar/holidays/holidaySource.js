import { CALENDAR_COLOURS } from '@daysheaf/config';
import { compareOccurrences, getLocalDate, overlapsRange } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { subscribeToState } from '../../background/subscriptions.js';
import { selectAccess } from '../../billing/billingSlice.js';
import { selectClock } from '../../clock/clockSlice.js';
import { selectRecord } from '../../records/recordSelectors.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { createExternalDetails } from '../externalEvents.js';
import { applyCalendarSettings, saveCalendarSettings } from '../calendarSettings.js';
import {
  fetchMissingHolidays,
  selectHolidayCountry,
  selectHolidayRequest,
  selectHolidayYears,
} from './holidayCache.js';

const NAME = 'Public holidays';
const CALENDAR = {
  id: 'holidays',
  source: 'holiday',
  name: NAME,
  colour: CALENDAR_COLOURS.find(({ name }) => name === 'Green').hex,
  writable: false,
  groupLabel: NAME,
  accountId: null,
  provider: null,
  isPrimary: false,
  supportsGuests: false,
  maxAlertCount: 0,
};

const createEvent = ({ date, endDate, name, localName }) => ({
  eventId: `${date} ${name}`,
  recurrenceId: null,
  title: name,
  notes: localName === name ? '' : localName,
  allDay: true,
  start: date,
  end: endDate,
  timeZone: null,
  rule: null,
  alerts: [],
  attendees: [],
  meetingUrl: null,
  canEdit: false,
});

const selectCalendars = createSelector(
  [selectHolidayCountry, (state) => selectRecord(state, 'calendarSettings', CALENDAR.id)],
  (country, settings) => (country ? [applyCalendarSettings(CALENDAR, settings)] : []),
);

// A holiday that spans New Year can be listed in both years.
const selectDetailsById = createSelector(
  [selectCalendars, (state) => selectHolidayYears(state), (state) => selectClock(state).timeZone],
  ([calendar], years = {}, timeZone) =>
    new Map(
      Object.values(years)
        .flatMap(({ holidays }) => holidays.map(createEvent))
        .map((event) => [event.eventId, createExternalDetails(event, calendar, timeZone)]),
    ),
);

const selectReader = createSelector(
  [selectCalendars, selectDetailsById],
  ([calendar], detailsById) =>
    (range) => ({
      occurrences: [...detailsById.values()]
        .map(({ occurrence }) => occurrence)
        .filter((occurrence) => calendar.visible && overlapsRange(occurrence, range))
        .sort(compareOccurrences),
      incompleteEventIds: [],
    }),
);

const selectDetailsReader = createSelector(
  [selectDetailsById],
  (detailsById) => (reference) => detailsById.get(reference.eventId) ?? null,
);

/** Reports a year of the range that the device lacks. */
function selectProblems(state, { fromMs, toMs, timeZone }) {
  if (!selectCalendars(state)[0]?.visible) return [];
  const missingYear = [fromMs, toMs - 1]
    .map((instantMs) => Number(getLocalDate(instantMs, timeZone).slice(0, 4)))
    .find((year) => !selectHolidayYears(state)?.[year]);
  if (!missingYear) return [];
  const { isActive, failureReason } = selectHolidayRequest(state, missingYear);
  const isLoading = !selectIsOffline(state) && (isActive || !failureReason);
  return [{ kind: isLoading ? 'loading' : 'notLoaded', id: CALENDAR.id, label: NAME }];
}

/** A failed request is repeated on reconnection and at each clock tick. */
function startFetching() {
  const selectors = [selectHolidayCountry, selectAccess, selectIsOffline, selectClock];
  return (dispatch) =>
    dispatch(subscribeToState(selectors, () => dispatch(fetchMissingHolidays())));
}

/** The calendar source of the public holidays of `profile.holidayCountry`. */
export const holidaySource = {
  selectCalendars,
  selectReader,
  selectDetailsReader,
  selectProblems,
  start: startFetching,
  loadRange: fetchMissingHolidays,
  refresh: fetchMissingHolidays,
  setSettings: saveCalendarSettings,
};
