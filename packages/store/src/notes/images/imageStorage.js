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

const MAX_BATCH_LENGTH = 2_000_000;

const getContentKey = (variant) => `noteImages/${getVariantId(variant)}`;

/** The images of the user who is signed in when it is created. Each write is atomic. */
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
    return this.write(
      entry,
      (storedEntry) =>
        storedEntry ? null : { entry: { ...entry, length: content.length, usedAt }, content },
      content.length,
    );
  }

  /** Changes the entry of a variant, if the device still has it. */
  update(variant, changes) {
    return this.write(variant, (entry) => entry && { entry: { ...entry, ...changes } });
  }

  /** Removes a variant with its content. */
  remove(variant) {
    return this.write(variant, () => ({ content: null }));
  }

  /** Applies `getChange`, which maps the stored entry of `variant` to `{entry, content?}` or null. */
  write(variant, getChange) {
    return this.writeAll([{ variant, getChange }]);
  }

  /** Applies the arguments of several `write` calls in one transaction. */
  async writeAll(writes) {
    await this.scope.update([IMAGE_INDEX_KEY], ([value]) => {
      const index = JSON.parse(value) ?? {};
      const contents = {};
      let isChanged = false;
      for (const { variant, getChange } of writes) {
        const change = getChange(index[getVariantId(variant)]);
        if (!change) continue;
        isChanged = true;
        index[getVariantId(variant)] = change.entry;
        if ('content' in change) contents[getContentKey(variant)] = change.content;
      }
      return isChanged ? { [IMAGE_INDEX_KEY]: JSON.stringify(index), ...contents } : {};
    });
    this.services.tabCoordinator.broadcast({ type: TAB_MESSAGE.noteImagesChanged });
    await this.#dispatch(loadImageIndex());
  }
}

/** Defers writes until `flush` or until it is full, since each transaction rewrites the index. */
export class ImageBatch extends ImageStorage {
  #writes = [];
  #length = 0;

  async write(variant, getChange, contentLength = 0) {
    this.#writes.push({ variant, getChange });
    this.#length += contentLength;
    if (this.#length >= MAX_BATCH_LENGTH) await this.flush();
  }

  /** Stores the deferred writes. */
  async flush() {
    this.#length = 0;
    if (this.#writes.length > 0) await this.writeAll(this.#writes.splice(0));
  }
}
