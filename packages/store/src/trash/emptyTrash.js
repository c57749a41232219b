import { getRecordByteCount, ServiceError } from '@daysheaf/core';
import { getDeletedAt, splitPurgeBatches } from '@daysheaf/core/trash';
import { waitForState } from '../background/subscriptions.js';
import { selectRecord } from '../records/recordSelectors.js';
import { syncNow } from '../sync/syncThunks.js';

const PUSH_TIMEOUT_MS = 10_000;

function pushPendingEdits() {
  return async (dispatch, getState) => {
    const isPushed = ({ replica }) => replica.pendingCount === 0;
    if (isPushed(getState())) return;
    await dispatch(syncNow());
    // `syncNow` does not wait when another tab leads.
    const hasEnded = (state) => isPushed(state) || Boolean(state.sync.failureReason);
    await dispatch(waitForState(hasEnded, PUSH_TIMEOUT_MS));
    if (isPushed(getState())) return;
    const reason = getState().sync.failureReason ?? 'unavailable';
    throw new ServiceError(reason, 'The pending edits could not be pushed.');
  };
}

function listUnchangedVersions(state, deletions) {
  return deletions.flatMap(({ collection, id, record: seenRecord }) => {
    const record = selectRecord(state, collection, id);
    const isSameDeletion = record?.deleted && getDeletedAt(record) === getDeletedAt(seenRecord);
    return isSameDeletion ? { collection, id, revision: record.revision } : [];
  });
}

/**
 * Has the server purge `deletions`, except records that were restored or deleted again since.
 * @param {object[]} deletions The result of `selectDeletions` that the user confirmed.
 * @returns {Function} A thunk. It needs a connection, and is safe to repeat after a failure.
 */
export function emptyTrash(deletions) {
  return async (dispatch, getState, { services }) => {
    await dispatch(pushPendingEdits());
    for (const batch of splitPurgeBatches(deletions, ({ record }) => getRecordByteCount(record))) {
      const versions = listUnchangedVersions(getState(), batch);
      await services.functionsClient.call('emptyTrash', { versions });
    }
    await dispatch(syncNow());
  };
}
