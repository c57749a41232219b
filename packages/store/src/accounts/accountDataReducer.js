import { createAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

const INITIAL_STATE = {
  /** The stored command queue. */
  commands: [],
  /** Commands that this tab has not finished storing. */
  unsavedCommands: [],
  /** The `DeviceIndex` of each account. */
  eventIndexes: {},
  /** `{id, accountId, calendarId, month, events}`; `events` is null when unreadable. */
  eventChunks: [],
  /** The months whose chunks are in `eventChunks`. */
  loadedMonths: [],
  /** The months that event alerts keep in memory, besides those that screens request. */
  alertMonths: [],
};

/** Carries the properties of the state that it replaces. */
export const accountDataChanged = createAction('accountData/changed');

/**
 * Holds what the device stores for connected accounts. A property keeps its identity while it is
 * equal. It is a plain reducer, because Immer would visit and freeze every event.
 * @param {object} state
 * @param {object} action
 * @returns {object}
 */
export function reduceAccountData(state = INITIAL_STATE, action) {
  if (!accountDataChanged.match(action)) return state;
  const updates = Object.entries(action.payload).filter(
    ([name, value]) => !isEqual(state[name], value),
  );
  return updates.length > 0 ? { ...state, ...Object.fromEntries(updates) } : state;
}
