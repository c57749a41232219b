import { LIMITS } from '@daysheaf/config';
import {
  calendarCollection,
  describeRecurrence,
  findMeetingUrl,
  findOccurrence,
  listOccurrences,
  readOccurrenceFields,
} from '@daysheaf/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { selectClock } from '../../clock/clockSlice.js';
import { selectRecords } from '../../records/recordSelectors.js';
import { SERIES_SCOPES } from '../externalEvents.js';

/** The calendar that is created on first use. With a fixed id, two devices create the same one. */
export const DEFAULT_CALENDAR = { id: 'default', name: 'My calendar' };

const createCalendarInfo = ({ id, name, colour, visible }) => ({
  id,
  source: 'own',
  name,
  colour,
  visible,
  writable: true,
  groupLabel: 'Daysheaf',
  accountId: null,
  provider: null,
  isPrimary: id === DEFAULT_CALENDAR.id,
  supportsGuests: false,
  maxAlertCount: LIMITS.eventAlertCount,
});

/** The default calendar before it exists. `createEvent` creates it when given this null `id`. */
export const FIRST_OWN_CALENDAR = createCalendarInfo({
  ...calendarCollection.defaults,
  ...DEFAULT_CALENDAR,
  id: null,
});

const selectEvents = (state) => selectRecords(state, 'events');
const selectCalendarRecords = (state) => selectRecords(state, 'calendars');

// Events can outlive their calendar's record. They are shown in a calendar with the same id.
const selectMissingCalendars = createSelector(
  [selectEvents, selectCalendarRecords],
  (events, calendars) => {
    const ids = new Set();
    for (const { calendarId } of events) ids.add(calendarId);
    for (const { id } of calendars) ids.delete(id);
    return [...ids]
      .sort()
      .map((id) => ({ ...calendarCollection.defaults, id, name: 'Other events' }));
  },
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** @type {(state: object) => object[]} The `CalendarInfo` of each own calendar, by name. */
export const selectOwnCalendars = createSelector(
  [selectCalendarRecords, selectMissingCalendars],
  (calendars, missingCalendars) =>
    [...calendars, ...missingCalendars]
      .sort((left, right) => left.name.localeCompare(right.name))
      .map(createCalendarInfo),
);

/** @type {(state: object) => (range: object) => ReturnType<typeof listOccurrences>} */
export const selectOwnReader = createSelector(
  [selectEvents, selectCalendarRecords],
  (events, calendars) => {
    const hiddenIds = new Set(calendars.filter(({ visible }) => !visible).map(({ id }) => id));
    const visibleEvents =
      hiddenIds.size > 0 ? events.filter(({ calendarId }) => !hiddenIds.has(calendarId)) : events;
    return (range) => listOccurrences(visibleEvents, range);
  },
);

const createDetails = weakMapMemoize((event, calendar, recurrenceId, timeZone) => {
  const occurrence = findOccurrence(event, recurrenceId, timeZone);
  return (
    occurrence && {
      occurrence,
      calendar,
      fields: readOccurrenceFields(event, occurrence, timeZone),
      recurrenceText: describeRecurrence(event),
      attendees: [],
      response: null,
      meetingUrl: findMeetingUrl(occurrence),
      canEdit: true,
      canDelete: true,
      canReply: false,
      scopes: event.recurrence ? SERIES_SCOPES : [],
    }
  );
});

/** @type {(state: object) => (reference: object) => object | null} Reads `EventDetails`. */
export const selectOwnDetailsReader = createSelector(
  [selectEvents, selectOwnCalendars, (state) => selectClock(state).timeZone],
  (events, calendars, timeZone) =>
    ({ eventId, recurrenceId = null }) => {
      const event = events.find(({ id }) => id === eventId);
      if (!event) return null;
      const calendar = calendars.find(({ id }) => id === event.calendarId);
      return createDetails(event, calendar, recurrenceId, timeZone);
    },
);
