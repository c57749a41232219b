import { ServiceError } from '@daysheaf/core';
import { storeVariant } from '../notes/images/imageAccess.js';
import { selectImageUsage } from '../notes/images/imageSelectors.js';
import { ImageStorage } from '../notes/images/imageStorage.js';
import {
  selectHasCompletedFirstPull,
  selectRecord,
  selectRecords,
} from '../records/recordSelectors.js';
import { getReplica } from '../runtime.js';
import { createImageReader } from './createImageReader.js';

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
    await getReplica(context.runtime).loadAll();
    const state = getState();
    if (!selectHasCompletedFirstPull(state)) {
      const explanation =
        'This device is still receiving your account. Restore the backup once Daysheaf has synced.';
      throw new ServiceError('invalidFile', 'The first pull has not finished.', {
        details: { explanation },
      });
    }
    return planRestore(backup, {
      getRecord: (collection, id) => selectRecord(state, collection, id),
      listRecords: (collection) => selectRecords(state, collection),
      listImageNotes: (imageId) => selectImageUsage(state, { imageId }).notes,
      hasImage: createImageReader(dispatch, getState, context).hasImage,
      pause,
    });
  };
}

/**
 * Stores an image of a restore's plan and queues its upload. Its note must be written already.
 * @param {{id: string, noteId: string, keyId: string | null, isEncrypted: boolean,
 *   readContent: () => Promise<string>}} image
 * @returns {Function} A thunk.
 */
export function restoreImageVariant({ id: imageId, noteId, keyId, isEncrypted, readContent }) {
  return async (dispatch, getState, context) => {
    const storage = new ImageStorage(dispatch, context);
    const entry = { imageId, keyId, noteIds: [noteId], isUploaded: false };
    const content = await readContent();
    if (isEncrypted) await storage.add(entry, content);
    else await storeVariant({ storage, getState, services: context.services }, entry, content);
  };
}
