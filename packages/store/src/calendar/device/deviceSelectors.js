import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import { compareOccurrences, overlapsRange } from '@daysheaf/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { selectClock } from '../../clock/clockSlice.js';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { selectRecords } from '../../records/recordSelectors.js';
import { createExternalDetails, createExternalOccurrence } from '../externalEvents.js';
import { listRangeMonths } from '../requestedMonths.js';
import {
  CALENDAR_ID_PREFIX,
  selectDeviceCalendarState,
  SETTINGS_KEY,
} from './deviceCalendarState.js';
import { isSameCalendar } from './duplicates.js';

const GROUP_LABEL = 'This device';

const selectEventsByMonth = (state) => state.deviceCalendar.eventsByMonth;
const getCalendarId = (event) => CALENDAR_ID_PREFIX + event.calendarId;

// On Android, the instances of a series without a rule share an id and have no recurrence id.
const getOccurrence = weakMapMemoize((event, timeZone) => ({
  ...createExternalOccurrence(event, getCalendarId(event), timeZone),
  key: `${getCalendarId(event)}:${event.eventId}:${event.start}`,
}));

const selectUnconnectedCalendars = createSelector(
  [
    (state) => state.deviceCalendar.calendars,
    selectEventsByMonth,
    (state) => selectRecords(state, 'providerCalendars'),
    (state) => selectRecords(state, 'accounts'),
    (state) => state.accountData.eventChunks,
  ],
  (calendars, eventsByMonth, providerCalendars, accounts, chunks) => {
    const isConnected = (calendar, providerCalendar) => {
      const account = accounts.find(({ id }) => id === providerCalendar.accountId);
      const listEvents = () => [
        Object.values(eventsByMonth)
          .flat()
          .filter(({ calendarId }) => calendarId === calendar.id),
        chunks.flatMap(
          ({ calendarId, events }) => (calendarId === providerCalendar.id && events) || [],
        ),
      ];
      return (
        account &&
        isSameCalendar(calendar, providerCalendar, { address: account.address, listEvents })
      );
    };
    return calendars.filter(
      (calendar) => !providerCalendars.some((other) => isConnected(calendar, other)),
    );
  },
);

/** @type {(state: object) => object[]} Without the calendars that a connected account also has. */
export const selectDeviceCalendars = createSelector(
  [selectUnconnectedCalendars, (state) => selectUserPreference(state, SETTINGS_KEY)],
  (calendars, settingsById) =>
    calendars.map(({ id, name, colour, writable, isPrimary }) => ({
      id: CALENDAR_ID_PREFIX + id,
      source: 'device',
      name,
      colour: colour ?? CALENDAR_COLOURS[0].hex,
      visible: true,
      writable,
      groupLabel: GROUP_LABEL,
      accountId: null,
      provider: null,
      isPrimary,
      supportsGuests: false,
      maxAlertCount: LIMITS.eventAlertCount,
      ...settingsById?.[CALENDAR_ID_PREFIX + id],
    })),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** @type {(state: object) => (range: object) => object} */
export const selectDeviceReader = createSelector(
  [selectEventsByMonth, selectDeviceCalendars],
  (eventsByMonth, calendars) => (range) => {
    const visibleIds = new Set(calendars.filter(({ visible }) => visible).map(({ id }) => id));
    const entries = listRangeMonths(range)
      .flatMap((month) => eventsByMonth[month] ?? [])
      .map((event) => getOccurrence(event, range.timeZone))
      .filter((item) => visibleIds.has(item.calendarId) && overlapsRange(item, range))
      .map((occurrence) => [occurrence.key, occurrence]);
    const occurrences = [...new Map(entries).values()].sort(compareOccurrences);
    return { occurrences, incompleteEventIds: [] };
  },
);

const createDetails = weakMapMemoize((event, calendar, timeZone) => {
  const details = createExternalDetails(event, calendar, timeZone);
  const { scopes, timeScopes } = event;
  return {
    ...details,
    occurrence: getOccurrence(event, timeZone),
    canDelete: details.canDelete && event.canDelete,
    scopes,
    timeScopes,
  };
});

/** @type {(state: object) => (reference: object) => object | null} Adds `timeScopes`. */
export const selectDeviceDetailsReader = createSelector(
  [selectEventsByMonth, selectDeviceCalendars, (state) => selectClock(state).timeZone],
  (eventsByMonth, calendars, timeZone) =>
    ({ calendarId, eventId, recurrenceId = null, start }) => {
      const calendar = calendars.find(({ id }) => id === calendarId);
      const instances = Object.values(eventsByMonth)
        .flat()
        .filter((event) => event.eventId === eventId && getCalendarId(event) === calendarId);
      const event =
        instances.find((instance) => instance.start === start) ??
        instances.find((instance) => instance.recurrenceId === recurrenceId);
      return calendar && event ? createDetails(event, calendar, timeZone) : null;
    },
);

function findProblemKind({ permission, failureReason, eventsByMonth }, range) {
  if (failureReason) return 'failed';
  if (permission === 'unavailable') return null;
  if (permission && permission !== 'granted') return 'devicePermission';
  return listRangeMonths(range).every((month) => eventsByMonth[month]) ? null : 'loading';
}

/**
 * @param {object} state
 * @param {object} range
 * @returns {object[]} Why the device's events of `range` can be missing.
 */
export function selectDeviceProblems(state, range) {
  const { deviceCalendar } = state;
  const kind = selectDeviceCalendarState(state).isEnabled && findProblemKind(deviceCalendar, range);
  const { failureReason } = deviceCalendar;
  return kind ? [{ kind, id: 'device', label: GROUP_LABEL, failureReason }] : [];
}
