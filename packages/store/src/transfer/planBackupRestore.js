import { selectRecord, selectRecords } from '../records/recordSelectors.js';
import { getReplica } from '../runtime.js';
import { RevertedTimes } from './RevertedTimes.js';

/**
 * Compares a backup with the account, all of which must be loaded.
 * @param {object} backup From `readBackup`.
 * @param {{pause: Function}} options
 * @returns {Function} A thunk that resolves to an `ImportPlan`.
 */
export function planBackupRestore(backup, { pause }) {
  return async (dispatch, getState, context) => {
    const { planRestore } = await import('@daysheaf/formats/files');
    const { createImageReader } = await import('../notes/images/index.js');
    const revertedTimes = await RevertedTimes.load(getReplica(context.runtime).scope);
    const state = getState();
    const { hasImage, listImageNotes } = createImageReader(dispatch, getState, context);
    return planRestore(backup, {
      getRecord(collection, id) {
        const record = selectRecord(state, collection, id);
        return (
          record && { ...record, fieldUpdatedAt: revertedTimes.getEditTimes(collection, record) }
        );
      },
      listRecords: (collection) => selectRecords(state, collection),
      listImageNotes,
      hasImage,
      pause,
    });
  };
}
