import { ServiceError } from '@daysheaf/core';
import {
  selectHasCompletedFirstPull,
  selectRecord,
  selectRecords,
} from '../records/recordSelectors.js';
import { getReplica } from '../runtime.js';

const loadImages = () => import('../notes/images/index.js');

/**
 * Compares a backup with the account.
 * @param {object} backup From `readBackup`.
 * @param {{pause: Function}} options
 * @returns {Function} A thunk that resolves to an `ImportPlan`. Before the first complete sync it
 *   rejects with `invalidFile`, since the device cannot know the account's keys and newer work.
 */
export function planBackupRestore(backup, { pause }) {
  return async (dispatch, getState, context) => {
    const { planRestore } = await import('@daysheaf/formats/files');
    const { createImageReader } = await loadImages();
    await getReplica(context.runtime).loadAll();
    const state = getState();
    if (!selectHasCompletedFirstPull(state)) {
      const explanation =
        'This device is still receiving your account. Restore the backup once Daysheaf has synced.';
      throw new ServiceError('invalidFile', 'The first pull has not finished.', {
        details: { explanation },
      });
    }
    const { hasImage, listImageNotes } = createImageReader(dispatch, getState, context);
    return planRestore(backup, {
      getRecord: (collection, id) => selectRecord(state, collection, id),
      listRecords: (collection) => selectRecords(state, collection),
      listImageNotes,
      hasImage,
      pause,
    });
  };
}

/**
 * Stores an image of a restore's plan and queues its upload. Its note must be written already.
 * @param {object} image One of the plan's `images`.
 * @returns {Function} A thunk.
 */
export function restoreImageVariant(image) {
  return async (dispatch) => dispatch((await loadImages()).storeBackupImage(image));
}
