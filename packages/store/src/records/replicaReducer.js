import { COLLECTIONS } from '@daysheaf/core';
import { createAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { EMPTY_SHARDS, updateShards } from './recordShards.js';

const INITIAL_STATE = {
  shardsByCollection: Object.fromEntries(
    Object.keys(COLLECTIONS).map((name) => [name, EMPTY_SHARDS]),
  ),
  startupCollections: [],
  isFullyLoaded: false,
  pulledCollections: [],
  lastSyncedAt: null,
  pendingCount: 0,
  rejectedEdits: [],
  invalidRecords: [],
};

/** Carries `{changes, summary}` from a `Replica`. */
export const replicaChanged = createAction('replica/changed');

/**
 * Holds the records as screens see them. It is a plain reducer, because Immer would visit and
 * freeze each of the tens of thousands of records that one action can load.
 * @param {object} state
 * @param {object} action
 * @returns {object}
 */
export function reduceReplica(state = INITIAL_STATE, action) {
  if (!replicaChanged.match(action)) return state;
  const { changes, summary } = action.payload;
  const updates = Object.entries(summary).filter(([name, value]) => !isEqual(state[name], value));
  if (updates.length === 0 && Object.keys(changes).length === 0) return state;

  const shardsByCollection = { ...state.shardsByCollection };
  for (const [collection, recordChanges] of Object.entries(changes)) {
    shardsByCollection[collection] = updateShards(shardsByCollection[collection], recordChanges);
  }
  return { ...state, ...Object.fromEntries(updates), shardsByCollection };
}
