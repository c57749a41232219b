import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { findShardedRecord, listLiveRecords } from './recordShards.js';

/**
 * @param {object} state
 * @param {string} collection
 * @param {string | null | undefined} id
 * @returns {object | undefined} The record, also when it is deleted. A purged one has no content.
 */
export function selectRecord(state, collection, id) {
  return id ? findShardedRecord(state.replica.shardsByCollection[collection], id) : undefined;
}

/**
 * @param {object} state
 * @param {string} collection
 * @param {string | null | undefined} id
 * @returns {object | undefined} The record, unless it is deleted.
 */
export function selectLiveRecord(state, collection, id) {
  const record = selectRecord(state, collection, id);
  return record?.deleted ? undefined : record;
}

/**
 * @param {object} state
 * @param {string} collection
 * @returns {object[]} The loaded records that are not deleted, in no particular order. The array
 *   and each record keep their identity until they change, and must not be mutated.
 */
export function selectRecords(state, collection) {
  return listLiveRecords(state.replica.shardsByCollection[collection]);
}

/**
 * @param {object} state
 * @returns {boolean} Whether every record on the device is loaded, not only those for Today.
 */
export function selectIsFullyLoaded(state) {
  return state.replica.isFullyLoaded;
}

/**
 * @param {object} state
 * @param {string} collection
 * @returns {boolean} Whether its records are loaded, except perhaps deleted and past ones.
 */
export function selectHasCurrentRecords(state, collection) {
  return selectIsFullyLoaded(state) || state.replica.startupCollections.includes(collection);
}

/**
 * @param {object} state
 * @returns {boolean} Whether this device has received the whole account at least once.
 */
export function selectHasCompletedFirstPull(state) {
  return state.replica.lastSyncedAt !== null;
}

/**
 * @param {object} state
 * @returns {object} The profile record, or the default values while there is none.
 */
export function selectProfile(state) {
  return selectLiveRecord(state, profileCollection.name, PROFILE_ID) ?? profileCollection.defaults;
}
