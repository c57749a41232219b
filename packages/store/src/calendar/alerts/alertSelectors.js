import { DAY_MS, LIMITS, MINUTE_MS } from '@daysheaf/config';
import {
  canOverlapRange,
  formatEventTime,
  getDateRange,
  getEventBounds,
  getInstantMs,
  getLocalDate,
  getOrCompute,
  getOwnResponse,
  listOccurrences,
  overlapsRange,
  readOccurrenceFields,
  shiftDate,
} from '@daysheaf/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectRecords } from '../../records/recordSelectors.js';
import { getContentKey } from '../device/duplicates.js';
import { createExternalOccurrence } from '../externalEvents.js';
import { selectProviderCalendars, selectProviderChunks } from '../provider/providerSelectors.js';
import { listRangeMonths, selectTodayRange } from '../requestedMonths.js';

/**
 * An occurrence that has alerts.
 * @typedef {object} AlertEntry
 * @property {object} occurrence
 * @property {'own' | 'provider'} source
 * @property {string} contentKey Equal for copies of one event in several calendars.
 * @property {number[]} alerts Minutes before the start.
 */

const COVERED_DAY_COUNT = 28;
// The request to open the app is timed from the end of the coverage, and must not come at night.
const COVERAGE_END_TIME = '12:00';

const copiesByEvent = new WeakMap();
const entriesByOccurrence = new WeakMap();

// Keeps one result for each object, that of the last range.
function memoizeForRange(compute) {
  const cacheEntries = new WeakMap();
  return (source, range) => {
    if (cacheEntries.get(source)?.range !== range) {
      cacheEntries.set(source, { range, result: compute(source, range) });
    }
    return cacheEntries.get(source).result;
  };
}

// Only the last result is kept, since one is as large as eight weeks of events.
const createLastSelector = (inputs, compute) =>
  createSelector(inputs, compute, { memoize: lruMemoize });

/**
 * Selects the range of the occurrences that can have an alert before `coveredUntil`, from yesterday
 * on. It changes once a day.
 * @type {(state: object) => {fromMs: number, toMs: number, timeZone: string, coveredUntil: number}}
 */
export const selectAlertRange = createLastSelector([selectTodayRange], ({ fromMs, timeZone }) => {
  const today = getLocalDate(fromMs, timeZone);
  const lastDate = shiftDate(today, { days: COVERED_DAY_COUNT });
  const coveredUntil = getInstantMs(lastDate, COVERAGE_END_TIME, timeZone);
  return {
    ...getDateRange(shiftDate(today, { days: -1 }), { days: 1 }, timeZone),
    toMs: coveredUntil + LIMITS.eventAlertMinutes * MINUTE_MS,
    coveredUntil,
  };
});

const hasAlerts = ({ alerts }) => alerts?.length > 0;
const createEntry = (occurrence, source, alerts) => ({
  occurrence,
  source,
  contentKey: getContentKey(occurrence),
  alerts,
});

function getOwnEntry(event, occurrence, timeZone) {
  return getOrCompute(entriesByOccurrence, occurrence, () => {
    const hasOwnAlerts = event.overrides.some(({ alerts }) => alerts);
    const { alerts } = hasOwnAlerts ? readOccurrenceFields(event, occurrence, timeZone) : event;
    return createEntry(occurrence, 'own', alerts);
  });
}

// An edit replaces one shard, so only that one is scanned again.
const scanShard = memoizeForRange((shard, range) => {
  const nearEvents = [];
  const laterCalendarIds = new Set();
  // Most events of a large calendar have ended, which their text shows without parsing.
  const pastDate = formatEventTime(range.fromMs - 2 * DAY_MS, true);
  for (const event of shard.values()) {
    if (event.deleted || (!event.recurrence && event.end < pastDate)) continue;
    if (!hasAlerts(event) && !event.overrides.some(hasAlerts)) continue;
    const bounds = getEventBounds(event);
    if (canOverlapRange(bounds, range.coveredUntil, Infinity))
      laterCalendarIds.add(event.calendarId);
    if (!canOverlapRange(bounds, range.fromMs, range.toMs)) continue;
    // `listOccurrences` caches one range per record. A copy leaves the screen's range cached.
    nearEvents.push(getOrCompute(copiesByEvent, event, () => ({ ...event })));
  }
  return { nearEvents, laterCalendarIds: [...laterCalendarIds] };
});

const selectOwnListing = createLastSelector(
  [
    (state) => state.replica.shardsByCollection.events,
    (state) => selectRecords(state, 'calendars'),
    selectAlertRange,
  ],
  (shards, calendars, range) => {
    const hiddenIds = new Set(calendars.filter(({ visible }) => !visible).map(({ id }) => id));
    const isVisible = (calendarId) => !hiddenIds.has(calendarId);
    const scans = shards.map((shard) => scanShard(shard, range));
    const events = scans
      .flatMap(({ nearEvents }) => nearEvents)
      .filter(({ calendarId }) => isVisible(calendarId));
    const eventsById = new Map(events.map((event) => [event.id, event]));
    const entries = listOccurrences(events, range)
      .occurrences.map((item) => getOwnEntry(eventsById.get(item.eventId), item, range.timeZone))
      .filter(hasAlerts);
    const hasLaterAlerts = scans.some(({ laterCalendarIds }) => laterCalendarIds.some(isVisible));
    return { entries, hasLaterAlerts };
  },
);

const listChunkEntries = memoizeForRange((chunk, range) =>
  chunk.events
    .filter((event) => hasAlerts(event) && getOwnResponse(event) !== 'declined')
    .map((event) => {
      const occurrence = createExternalOccurrence(event, chunk.calendarId, range.timeZone);
      return createEntry(occurrence, 'provider', event.alerts);
    })
    .filter(({ occurrence }) => overlapsRange(occurrence, range)),
);

const selectProviderEntries = createLastSelector(
  [selectProviderChunks, selectProviderCalendars, selectAlertRange],
  (chunks, calendars, range) => {
    const visibleIds = new Set(calendars.filter(({ visible }) => visible).map(({ id }) => id));
    const months = [null, ...listRangeMonths(range)];
    return chunks
      .filter(({ calendarId, month }) => visibleIds.has(calendarId) && months.includes(month))
      .flatMap((chunk) => listChunkEntries(chunk, range));
  },
);

const selectDeviceAlertsByKey = createLastSelector(
  [(state) => state.deviceCalendar.eventsByMonth],
  (eventsByMonth) =>
    new Map(
      Object.values(eventsByMonth)
        .flatMap((events) => events.filter(hasAlerts))
        .map((event) => [getContentKey(event), event.alerts]),
    ),
);

function removeDeviceAlerts(entry, deviceAlerts) {
  if (!deviceAlerts) return entry;
  return { ...entry, alerts: entry.alerts.filter((minutes) => !deviceAlerts.includes(minutes)) };
}

// The lower key names the result, so that it does not depend on the order of records.
function mergeCopies(left, right) {
  const alerts = [...new Set([...left.alerts, ...right.alerts])];
  return { ...(left.occurrence.key < right.occurrence.key ? left : right), alerts };
}

/**
 * Selects the occurrences in `selectAlertRange` whose alerts this app gives: those of visible own
 * and connected calendars, with copies merged, and without the alerts that the phone's calendar
 * also has. A connected calendar's later months are not in memory, so any of its alerts counts
 * towards `hasLaterAlerts`.
 * @type {(state: object) => {entries: AlertEntry[], hasLaterAlerts: boolean}}
 */
export const selectAlertListing = createLastSelector(
  [selectOwnListing, selectProviderEntries, selectDeviceAlertsByKey],
  (ownListing, allProviderEntries, deviceAlertsByKey) => {
    const providerEntries = allProviderEntries
      .map((entry) => removeDeviceAlerts(entry, deviceAlertsByKey.get(entry.contentKey)))
      .filter(hasAlerts);
    const entriesByKey = new Map();
    for (const entry of ownListing.entries.concat(providerEntries)) {
      const copy = entriesByKey.get(entry.contentKey);
      entriesByKey.set(entry.contentKey, copy ? mergeCopies(copy, entry) : entry);
    }
    return {
      entries: [...entriesByKey.values()],
      hasLaterAlerts: ownListing.hasLaterAlerts || providerEntries.length > 0,
    };
  },
);
