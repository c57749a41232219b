import { getVariantId } from '@daysheaf/core/noteImages';
import { TAB_MESSAGE } from '../../tabMessages.js';
import { getReplica } from '../../runtime.js';
import { IMAGE_INDEX_KEY, loadImageIndex } from './noteImageState.js';

/**
 * A variant on the device. Those that are not uploaded are the queue, and the others the cache.
 * @typedef {object} ImageEntry
 * @property {string} imageId
 * @property {string | null} keyId
 * @property {string[]} noteIds Every note that the device has seen naming the image.
 * @property {number} length Of its content.
 * @property {number} usedAt
 * @property {boolean} isUploaded
 * @property {number} [checkedAt] When the server last had it.
 * @property {number} [checkedRevision] The highest revision of the notes that named it then.
 * @property {number} [heldUntil] Until then, it waits for the edit that requires it.
 */

const getContentKey = (variant) => `noteImages/${getVariantId(variant)}`;

/** The images of the user who is signed in when it is created. Each write is one transaction. */
export class ImageStorage {
  #dispatch;

  /**
   * @param {Function} dispatch
   * @param {{services: object, runtime: object}} context
   */
  constructor(dispatch, { services, runtime }) {
    const { uid, scope } = getReplica(runtime);
    this.#dispatch = dispatch;
    this.services = services;
    this.scope = scope;
    this.uid = uid;
  }

  /** Resolves to the content of the variant `{imageId, keyId}`, or null. */
  async readContent(variant) {
    return (await this.scope.getMany([getContentKey(variant)]))[0];
  }

  /** Adds a variant with its content, unless the device has it. */
  add(entry, content) {
    const usedAt = this.services.clock.now();
    return this.#write(entry, (storedEntry) =>
      storedEntry ? null : { entry: { ...entry, length: content.length, usedAt }, content },
    );
  }

  /** Changes the entry of a variant, if the device still has it. */
  update(variant, changes) {
    return this.#write(variant, (entry) => entry && { entry: { ...entry, ...changes } });
  }

  /** Removes a variant with its content. */
  remove(variant) {
    return this.#write(variant, () => ({ content: null }));
  }

  async #write(variant, getChange) {
    const variantId = getVariantId(variant);
    await this.scope.update([IMAGE_INDEX_KEY], ([value]) => {
      const index = JSON.parse(value) ?? {};
      const change = getChange(index[variantId]);
      if (!change) return {};
      return {
        [IMAGE_INDEX_KEY]: JSON.stringify({ ...index, [variantId]: change.entry }),
        ...('content' in change && { [getContentKey(variant)]: change.content }),
      };
    });
    this.services.tabCoordinator.broadcast({ type: TAB_MESSAGE.noteImagesChanged });
    await this.#dispatch(loadImageIndex());
  }
}
