import { encryptImage, getVariantPath } from '@daysheaf/core/noteImages';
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
