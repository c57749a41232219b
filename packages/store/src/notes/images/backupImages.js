import { encryptImage, getVariantPath } from '@daysheaf/core/noteImages';
import { storeVariant } from './imageAccess.js';
import { selectImageUsage, selectKeyRecord } from './imageSelectors.js';
import { ImageStorage } from './imageStorage.js';

/**
 * Reads image variants as they are stored, without a key's secret and without filling the cache.
 * After one failed request, it asks only the device, so that an offline export stays fast.
 * @param {Function} dispatch
 * @param {Function} getState
 * @param {{services: object, runtime: object}} context
 * @returns {{
 *   readImage: (variant: {imageId: string, keyId: string | null}) => Promise<string | null>,
 *   hasImage: (variant: {imageId: string, keyId: string | null}) => Promise<boolean>,
 *   listImageNotes: (imageId: string) => object[],
 *   isServerUnreachable: () => boolean,
 * }}
 */
export function createImageReader(dispatch, getState, context) {
  const { recordBackend, networkMonitor, random, logger } = context.services;
  const storage = new ImageStorage(dispatch, context);
  const { uid } = storage;
  let isUnreachable = !networkMonitor.isOnline();

  async function askServer(methodName, variant) {
    if (isUnreachable) return null;
    try {
      return await recordBackend[methodName]({ uid, path: getVariantPath(uid, variant) });
    } catch (error) {
      logger.warn('transfer.imageRequestFailed', error);
      isUnreachable = true;
      return null;
    }
  }

  const readStored = (variant) => storage.readContent(variant);
  const readRemote = async (variant) => (await askServer('readCacheDocument', variant))?.content;

  // The image of a note that was just locked can still be clear, on the device or the server.
  async function readImage({ imageId, keyId }) {
    for (const readContent of [readStored, readRemote]) {
      const content = await readContent({ imageId, keyId });
      if (content) return content;
      const clearContent = keyId && (await readContent({ imageId, keyId: null }));
      if (clearContent) {
        return encryptImage(clearContent, selectKeyRecord(getState(), keyId), random);
      }
    }
    return null;
  }

  return {
    readImage,
    hasImage: async (variant) =>
      Boolean((await readStored(variant)) ?? (await askServer('hasDocument', variant))),
    listImageNotes: (imageId) => selectImageUsage(getState(), { imageId }).notes,
    isServerUnreachable: () => isUnreachable,
  };
}

/**
 * Stores an image of a backup and queues its upload. A clear one with a `keyId` is encrypted first.
 * @param {{id: string, noteId: string, keyId: string | null, isEncrypted: boolean,
 *   readContent: () => Promise<string>}} image
 * @returns {Function} A thunk.
 */
export function storeBackupImage({ id: imageId, noteId, keyId, isEncrypted, readContent }) {
  return async (dispatch, getState, context) => {
    const storage = new ImageStorage(dispatch, context);
    const entry = { imageId, keyId, noteIds: [noteId], isUploaded: false };
    const content = await readContent();
    if (isEncrypted) await storage.add(entry, content);
    else await storeVariant({ storage, getState, services: context.services }, entry, content);
  };
}
