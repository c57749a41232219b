import { createSelector } from '@reduxjs/toolkit';
import { selectPendingCommandCount } from '../commands/commandSelectors.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';

const UNREACHABLE_REASONS = ['offline', 'unavailable'];
const NO_KEYS = Object.freeze([]);

/** Name of the user preference that lists the keys of dismissed invalid records. */
export const DISMISSED_PROBLEMS_PREFERENCE = 'dismissedSyncProblems';

/**
 * @param {object} state
 * @returns {string[]}
 */
export function selectDismissedProblemKeys(state) {
  return selectUserPreference(state, DISMISSED_PROBLEMS_PREFERENCE) ?? NO_KEYS;
}

/**
 * Selects the edits that the server rejected and the server records that this version cannot read.
 * In an invalid record, the values of `fields` can have any type.
 * @type {(state: object) => {key: string, kind: 'rejectedEdit' | 'invalidRecord',
 *   collection: string, id: string, fields: object}[]}
 */
export const selectSyncProblems = createSelector(
  [
    (state) => state.replica.rejectedEdits,
    (state) => state.replica.invalidRecords,
    selectDismissedProblemKeys,
  ],
  (rejectedEdits, invalidRecords, dismissedKeys) =>
    [
      ...rejectedEdits.map(({ key, edit: { collection, id, base, changes } }) => ({
        key,
        kind: 'rejectedEdit',
        collection,
        id,
        fields: { ...base, ...changes },
      })),
      ...invalidRecords.map(({ collection, record }) => ({
        key: `invalidRecords/${collection}/${record.id}/${record.revision}`,
        kind: 'invalidRecord',
        collection,
        id: record.id,
        fields: record,
      })),
    ].filter(({ key }) => !dismissedKeys.includes(key)),
);

/**
 * @param {object} state
 * @returns {boolean} Whether the last attempt to reach the server failed.
 */
export function selectIsOffline(state) {
  return UNREACHABLE_REASONS.includes(state.sync.failureReason);
}

/**
 * Selects the status to display. `pendingCount` counts records, images and commands. `errorReason`
 * is the reason of a failed save or sync, or the kind of the first sync problem.
 * @type {(state: object) => {state: 'synced' | 'syncing' | 'offline' | 'error',
 *   pendingCount: number, errorReason: string | null, lastSyncedAt: number | null}}
 */
export const selectSyncStatus = createSelector(
  [
    (state) => state.sync,
    selectIsOffline,
    (state) =>
      state.replica.pendingCount + state.noteImages.pendingCount + selectPendingCommandCount(state),
    (state) => state.replica.lastSyncedAt,
    selectSyncProblems,
  ],
  (
    { isActive, failureReason, saveFailureReason },
    isOffline,
    pendingCount,
    lastSyncedAt,
    problems,
  ) => {
    const syncErrorReason = isOffline ? null : failureReason;
    const errorReason = saveFailureReason ?? syncErrorReason ?? problems[0]?.kind ?? null;
    let state = isActive || pendingCount > 0 ? 'syncing' : 'synced';
    if (isOffline) state = 'offline';
    if (errorReason) state = 'error';
    return { state, pendingCount, errorReason, lastSyncedAt };
  },
);
