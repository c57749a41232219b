import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { getEventChunkKey } from '../../persistence/storageFormat.js';
import {
  addAdjacentMonths,
  listKeptMonths,
  listRangeMonths,
  selectTodayRange,
} from '../requestedMonths.js';
import { getInstanceKey, hasCalendarEffect } from './commandEffects.js';

/**
 * What the device holds of an account's events.
 * @typedef {object} DeviceIndex
 * @property {number} generation Counts the writes of the index and its chunks.
 * @property {Record<string, {calendarId: string, month: string}>} chunks By chunk id.
 * @property {string[]} months Those whose chunks are stored.
 * @property {string[]} serverMonths Those that the server's index covers.
 * @property {string | null} hash Of the last server index that was copied completely.
 * @property {number} accountRevision Of the account record that was known before that was read.
 * @property {number | null} lastSyncAt Of the same account record.
 */

/** @type {DeviceIndex} */
export const EMPTY_INDEX = Object.freeze({
  generation: 0,
  chunks: {},
  months: [],
  serverMonths: [],
  hash: null,
  accountRevision: 0,
  lastSyncAt: null,
});

/** @type {(state: object, accountId: string) => DeviceIndex} */
export const selectDeviceIndex = (state, accountId) =>
  state.accountData.eventIndexes[accountId] ?? EMPTY_INDEX;

/**
 * Tests whether the server has newer events. Different hashes alone do not show that, because the
 * index that is read after a command can be newer than the account record.
 * @param {DeviceIndex} index
 * @param {object} account
 * @returns {boolean}
 */
export function isIndexOutdated(index, account) {
  return index.hash !== account.eventIndexHash && index.accountRevision < account.revision;
}

/** @type {(state: object) => string[]} */
export const selectUnreadableChunkIds = createSelector(
  [(state) => state.accountData.eventChunks],
  (chunks) => chunks.filter(({ events }) => !events).map(({ id }) => id),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/**
 * @param {string | null} value
 * @returns {unknown} Null when `value` is missing or is not JSON.
 */
export function parseCachedValue(value) {
  try {
    return JSON.parse(value);
  } catch {
    return null;
  }
}

// A command can move events from its target's month, or a whole series across a month's edge.
function listMonthsInUse(state, commands) {
  const todayMonths = listRangeMonths(selectTodayRange(state));
  const targetMonths = commands
    .filter((command) => hasCalendarEffect(command) && command.data.target)
    .map(({ data }) => data.target.start.slice(0, 7));
  const months = targetMonths.length > 0 ? addAdjacentMonths(todayMonths) : todayMonths;
  return [...new Set([...months, ...targetMonths, ...listKeptMonths(state)])].sort();
}

/**
 * Reads the chunks of the months in use that are not in memory. An event that is equal to the one
 * in a replaced chunk keeps its identity.
 * @param {object} scope
 * @param {{commands: object[], eventIndexes: Record<string, DeviceIndex>}} storedData
 * @param {object} state
 * @returns {Promise<{loadedMonths: string[], eventChunks: object[]}>}
 */
export async function readEventChunks(scope, { commands, eventIndexes }, state) {
  const loadedMonths = listMonthsInUse(state, commands);
  const entries = Object.entries(eventIndexes).flatMap(([accountId, { chunks }]) =>
    Object.entries(chunks)
      .filter(([, { month }]) => loadedMonths.includes(month))
      .map(([id, location]) => ({ id, accountId, ...location })),
  );
  const oldChunks = state.accountData.eventChunks.filter(({ events }) => events);
  const chunksById = new Map(oldChunks.map((chunk) => [chunk.id, chunk]));
  const newEntries = entries.filter(({ id }) => !chunksById.has(id));
  const values = await scope.getMany(
    newEntries.map(({ accountId, id }) => getEventChunkKey(accountId, id)),
  );

  const replacedEvents = new Map(
    oldChunks
      .filter(({ accountId, id }) => !eventIndexes[accountId]?.chunks[id])
      .flatMap(({ events }) => events.map((event) => [getInstanceKey(event), event])),
  );
  function reuseEvent(event) {
    const oldEvent = replacedEvents.size > 0 && replacedEvents.get(getInstanceKey(event));
    return isEqual(oldEvent, event) ? oldEvent : event;
  }
  newEntries.forEach((entry, index) => {
    const events = parseCachedValue(values[index]);
    chunksById.set(entry.id, {
      ...entry,
      events: Array.isArray(events) ? events.map(reuseEvent) : null,
    });
  });
  return { loadedMonths, eventChunks: entries.map(({ id }) => chunksById.get(id)) };
}
