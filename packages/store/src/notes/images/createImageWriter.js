import { HOUR_MS } from '@daysheaf/config';
import { storeVariant } from './imageAccess.js';
import { ImageBatch } from './imageStorage.js';

/**
 * Stores the images of an import or a restore in batches, and queues their uploads.
 * @param {Function} dispatch
 * @param {Function} getState
 * @param {{services: object, runtime: object}} context
 * @returns {{addImported: Function, addRestored: Function, flush: () => Promise<void>}} An image is
 *   certain to be stored only after `flush`.
 */
export function createImageWriter(dispatch, getState, context) {
  const { services } = context;
  const storage = new ImageBatch(dispatch, context);
  const store = (entry, content) => storeVariant({ storage, getState, services }, entry, content);

  return {
    /**
     * Adds an image before its note is written. The hold protects it from the removal of a purged
     * note's images, since the import can recreate that note.
     */
    addImported({ imageId, noteId, content }) {
      const heldUntil = services.clock.now() + HOUR_MS;
      const entry = { imageId, keyId: null, noteIds: [noteId], isUploaded: false, heldUntil };
      return store(entry, content);
    },

    /** Adds an image of a restore's plan after its note. A clear one with a `keyId` is encrypted. */
    async addRestored({ id: imageId, noteId, keyId, isEncrypted, readContent }) {
      const entry = { imageId, keyId, noteIds: [noteId], isUploaded: false };
      const content = await readContent();
      await (isEncrypted ? storage.add(entry, content) : store(entry, content));
    },

    flush: () => storage.flush(),
  };
}
