import { ServiceError } from '@daysheaf/core';
import { waitForState } from '../background/subscriptions.js';
import { selectClock } from '../clock/clockSlice.js';
import {
  selectHasCompletedFirstPull,
  selectRecord,
  selectRecords,
} from '../records/recordSelectors.js';
import { getReplica } from '../runtime.js';
import { planBackupRestore } from './planBackupRestore.js';

const CANCELLATION_CHECK_MS = 200;

const loadFormats = () =>
  import('@daysheaf/formats/files').catch((cause) => {
    throw new ServiceError('offline', 'The chunk of file formats failed to load.', { cause });
  });

/**
 * @param {object[]} files
 * @param {{dateOrder: string | null, pause: Function, onProgress: Function}} options
 * @returns {Function} A thunk that resolves to the `ImportContent` of `files`.
 */
export function readImportFiles(files, options) {
  return async (dispatch, getState, { services }) => {
    const { readImport } = await loadFormats();
    const { timeZone } = selectClock(getState());
    const { languageTag } = services.locale.getSettings();
    return readImport(files, { ...options, nowMs: services.clock.now(), timeZone, languageTag });
  };
}

/**
 * @param {object} content
 * @param {{pause: Function, onWait: () => void}} options `onWait` is called if the device has yet
 *   to receive the account, without which it cannot tell what is already there.
 * @returns {Function} A thunk that resolves to `{plan, shards}`: the `ImportPlan`, and the records
 *   with which it was compared.
 */
export function planImportContent(content, { pause, onWait }) {
  return async (dispatch, getState, { runtime }) => {
    if (!selectHasCompletedFirstPull(getState())) onWait();
    while (!selectHasCompletedFirstPull(getState())) {
      await dispatch(waitForState(selectHasCompletedFirstPull, CANCELLATION_CHECK_MS));
      await pause();
    }
    await getReplica(runtime).loadAll();
    const state = getState();
    const plan = content.backup
      ? await dispatch(planBackupRestore(content.backup, { pause }))
      : await (
          await loadFormats()
        ).planImport(content, {
          getRecord: (collection, id) => selectRecord(state, collection, id),
          listRecords: (collection) => selectRecords(state, collection),
          pause,
        });
    return { plan, shards: state.replica.shardsByCollection };
  };
}

/**
 * @param {object} plan
 * @param {object} content
 * @returns {object} What the preview, the summary and the list of recent imports all show.
 */
export function createOverview(plan, content) {
  const { formats, counts, updatedCounts, existingCounts, eventDates = null } = plan;
  return {
    formats,
    counts,
    updatedCounts,
    existingCounts,
    eventDates,
    deletionCount: plan.deletions.length,
    isRestore: Boolean(content.backup),
    hasChanges: plan.records.length + plan.deletions.length + plan.images.length > 0,
  };
}
