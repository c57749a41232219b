import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { removeDuplicateOccurrences } from './device/duplicates.js';
import { createRangeCache, memoizeByRange, mergeOccurrences } from './rangeReaders.js';
import { selectTodayRange } from './requestedMonths.js';
import { SOURCES } from './sources.js';

/**
 * @typedef {object} CalendarInfo
 * @property {string} id Unique across sources.
 * @property {'own' | 'provider' | 'device' | 'holiday'} source
 * @property {string} name
 * @property {string} colour
 * @property {boolean} visible
 * @property {boolean} writable
 * @property {string} groupLabel
 * @property {string | null} accountId
 * @property {string | null} provider
 * @property {boolean} isPrimary
 * @property {boolean} supportsGuests
 * @property {number} maxAlertCount
 */

/**
 * Names one occurrence. An occurrence is its own reference.
 * @typedef {{calendarId: string, eventId: string, recurrenceId: string | null, start: string}} EventReference
 */

/**
 * @typedef {object} EventDetails
 * @property {object} occurrence
 * @property {CalendarInfo} calendar
 * @property {object} fields The `EventFields` of the occurrence.
 * @property {string | null} recurrenceText
 * @property {object[]} attendees
 * @property {string | null} response The user's reply.
 * @property {string | null} meetingUrl
 * @property {boolean} canEdit
 * @property {boolean} canDelete
 * @property {boolean} canReply
 * @property {('this' | 'following' | 'all')[]} scopes Empty for a single event.
 */

const listSelectors = (name) => Object.values(SOURCES).map((source) => source[name]);

function createResultCache() {
  const updateCache = createRangeCache();
  return (range, result) =>
    updateCache(range, (previous) => (isEqual(previous, result) ? previous : result));
}

const reuseEqualListing = createResultCache();
const reuseEqualProblems = createResultCache();
const getMemoizedReader = weakMapMemoize(memoizeByRange);

/** @type {(state: object) => CalendarInfo[]} */
export const selectCalendars = createSelector(listSelectors('selectCalendars'), (...lists) =>
  lists.flat(),
);

/** @type {(state: object) => Record<string, CalendarInfo>} */
export const selectCalendarsById = createSelector([selectCalendars], (calendars) =>
  Object.fromEntries(calendars.map((calendar) => [calendar.id, calendar])),
);

/**
 * Selects the function that lists a range's occurrences in the visible calendars, with pending
 * changes applied. Its result for a recent range keeps its identity while it is equal.
 * @type {(state: object) => (range: {fromMs: number, toMs: number, timeZone: string}) =>
 *   {occurrences: object[], incompleteEventIds: string[]}}
 */
export const selectOccurrenceReader = createSelector(listSelectors('selectReader'), (...readers) =>
  memoizeByRange((range) => {
    const results = readers.map((readRange) => getMemoizedReader(readRange)(range));
    const [own, provider, device, holiday] = results.map(({ occurrences }) => occurrences);
    return reuseEqualListing(range, {
      occurrences: mergeOccurrences([
        own,
        provider,
        removeDuplicateOccurrences(device, provider),
        holiday,
      ]),
      incompleteEventIds: results.flatMap(({ incompleteEventIds }) => incompleteEventIds),
    });
  }),
);

/** @type {(state: object) => {occurrences: object[], incompleteEventIds: string[]}} */
export const selectTodayOccurrences = createSelector(
  [selectOccurrenceReader, selectTodayRange],
  (readRange, range) => readRange(range),
);

/**
 * Selects the function that finds an event, also in a hidden calendar. One of a connected account
 * or of the device is found once `loadCalendarRange` has loaded its date.
 * @type {(state: object) => (reference: EventReference) => EventDetails | null}
 */
export const selectEventDetailsReader = createSelector(
  [selectCalendarsById, ...listSelectors('selectDetailsReader')],
  (calendarsById, ...readers) =>
    (reference) => {
      const sourceName = calendarsById[reference.calendarId]?.source ?? 'own';
      return readers[Object.keys(SOURCES).indexOf(sourceName)](reference);
    },
);

/**
 * Names the visible sources whose events in `range` are missing, stale or failing.
 * @param {object} state
 * @param {{fromMs: number, toMs: number, timeZone: string}} range
 * @returns {{kind: 'needsReauth' | 'failed' | 'stale' | 'loading' | 'notLoaded' | 'skippedEvents' |
 *   'devicePermission', id: string, label: string, accountId?: string, lastSyncAt?: number | null,
 *   failureReason?: string, skippedEventCount?: number}[]} The same array while it is equal.
 */
export function selectSourceProblems(state, range) {
  const problems = Object.values(SOURCES).flatMap(
    (source) => source.selectProblems?.(state, range) ?? [],
  );
  return reuseEqualProblems(range, problems);
}
