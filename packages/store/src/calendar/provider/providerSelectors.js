import { LIMITS } from '@daysheaf/config';
import { compareOccurrences, getOrCompute, overlapsRange } from '@daysheaf/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { selectCalendarAccounts } from '../../accounts/accountSelectors.js';
import { selectClock } from '../../clock/clockSlice.js';
import { resolveId } from '../../commands/commandQueue.js';
import { selectCommands } from '../../commands/commandSelectors.js';
import { selectRecords } from '../../records/recordSelectors.js';
import { applyCalendarSettings } from '../calendarSettings.js';
import { createExternalDetails, createExternalOccurrence } from '../externalEvents.js';
import { mergeOccurrences } from '../rangeReaders.js';
import { listRangeMonths } from '../requestedMonths.js';
import { applyCommand, getInstanceKey, hasCalendarEffect } from './commandEffects.js';

const compareCalendars = (left, right) =>
  right.isPrimary - left.isPrimary || left.name.localeCompare(right.name);

function createCalendarInfo({ id, name, colour, writable, isPrimary }, account) {
  return {
    id,
    source: 'provider',
    name,
    colour,
    writable,
    groupLabel: account.label,
    accountId: account.id,
    provider: account.provider,
    isPrimary,
    supportsGuests: writable,
    // An Outlook event has one reminder.
    maxAlertCount: account.provider === 'microsoft' ? 1 : LIMITS.eventAlertCount,
  };
}

/** @type {(state: object) => object[]} The `CalendarInfo` of each calendar, by account. */
export const selectProviderCalendars = createSelector(
  [
    selectCalendarAccounts,
    (state) => selectRecords(state, 'providerCalendars'),
    (state) => selectRecords(state, 'calendarSettings'),
  ],
  (accounts, calendars, settings) =>
    accounts.flatMap((account) =>
      calendars
        .filter(({ accountId }) => accountId === account.id)
        .sort(compareCalendars)
        .map((calendar) =>
          applyCalendarSettings(
            createCalendarInfo(calendar, account),
            settings.find(({ id }) => id === calendar.id),
          ),
        ),
    ),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

// The instances that a calendar's commands concern move into one more chunk, which has no month.
function applyCalendarCommands(chunks, commands, options) {
  const { calendarId } = commands[0].data;
  const targetIds = new Set(
    commands.flatMap(({ data }) =>
      data.target ? options.resolveEventId(data.target.eventId) : [],
    ),
  );
  const isTarget = ({ eventId }) => targetIds.has(eventId);
  const targetsByKey = new Map();
  const remainingChunks = chunks.map((chunk) => {
    if (chunk.calendarId !== calendarId || !chunk.events.some(isTarget)) return chunk;
    for (const event of chunk.events.filter(isTarget))
      targetsByKey.set(getInstanceKey(event), event);
    return { ...chunk, events: chunk.events.filter((event) => !isTarget(event)) };
  });
  let events = [...targetsByKey.values()];
  for (const command of commands) events = applyCommand(events, command, options);
  return [...remainingChunks, { calendarId, month: null, events }];
}

/** @type {(state: object) => object[]} The loaded chunks, with commands applied. */
export const selectProviderChunks = createSelector(
  [
    (state) => state.accountData.eventChunks,
    (state) => state.accountData.loadedMonths,
    selectCommands,
  ],
  (cachedChunks, months, commands) => {
    const options = { months, resolveEventId: (eventId) => resolveId(commands, eventId) };
    const commandsByCalendar = new Map();
    for (const command of commands.filter(hasCalendarEffect)) {
      getOrCompute(commandsByCalendar, command.data.calendarId, () => []).push(command);
    }
    return [...commandsByCalendar.values()].reduce(
      (chunks, calendarCommands) => applyCalendarCommands(chunks, calendarCommands, options),
      cachedChunks.filter(({ events }) => events),
    );
  },
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

// Smaller than the nested caches of `weakMapMemoize`, which matters with one entry per event.
const cacheEntriesByEvent = new WeakMap();

function getOccurrence(event, calendarId, timeZone) {
  let entry = cacheEntriesByEvent.get(event);
  if (entry?.timeZone !== timeZone || entry.occurrence.calendarId !== calendarId) {
    entry = { timeZone, occurrence: createExternalOccurrence(event, calendarId, timeZone) };
    cacheEntriesByEvent.set(event, entry);
  }
  return entry.occurrence;
}

const getSortedOccurrences = weakMapMemoize(({ events, calendarId }, timeZone) =>
  events.map((event) => getOccurrence(event, calendarId, timeZone)).sort(compareOccurrences),
);

/** @type {(state: object) => (range: object) => object} Each chunk is sorted once. */
export const selectProviderReader = createSelector(
  [selectProviderChunks, selectProviderCalendars],
  (chunks, calendars) => (range) => {
    const visibleIds = new Set(calendars.filter(({ visible }) => visible).map(({ id }) => id));
    const months = [null, ...listRangeMonths(range)];
    const lists = chunks
      .filter(({ calendarId, month }) => visibleIds.has(calendarId) && months.includes(month))
      .map((chunk) =>
        getSortedOccurrences(chunk, range.timeZone).filter((occurrence) =>
          overlapsRange(occurrence, range),
        ),
      );
    // An instance is cached in every month that it overlaps.
    const keys = new Set();
    const occurrences = mergeOccurrences(lists).filter(
      ({ key }) => !keys.has(key) && keys.add(key),
    );
    return { occurrences, incompleteEventIds: [] };
  },
);

/**
 * Selects the function that lists an event's instances in the loaded months, with commands applied.
 * @type {(state: object) => (reference: {calendarId: string, eventId: string}) => object[]}
 */
export const selectInstanceReader = createSelector(
  [selectProviderChunks, selectCommands],
  (chunks, commands) => (reference) => {
    const eventId = resolveId(commands, reference.eventId);
    return chunks
      .filter(({ calendarId }) => calendarId === reference.calendarId)
      .flatMap(({ events }) => events.filter((event) => event.eventId === eventId));
  },
);

const getDetails = weakMapMemoize(createExternalDetails);

/** @type {(state: object) => (reference: object) => object | null} Searches the loaded months. */
export const selectProviderDetailsReader = createSelector(
  [selectInstanceReader, selectProviderCalendars, (state) => selectClock(state).timeZone],
  (listInstances, calendars, timeZone) => (reference) => {
    const calendar = calendars.find(({ id }) => id === reference.calendarId);
    const instances = calendar ? listInstances(reference) : [];
    const event = reference.recurrenceId
      ? instances.find(({ recurrenceId }) => recurrenceId === reference.recurrenceId)
      : instances[0];
    return event ? getDetails(event, calendar, timeZone) : null;
  },
);
