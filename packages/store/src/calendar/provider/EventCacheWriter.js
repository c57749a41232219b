import { getEventChunkPath, getEventIndexPath, ServiceError } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { settleCommands } from '../../commands/commandQueue.js';
import { getEventChunkKey } from '../../persistence/storageFormat.js';
import { getAccountStorage, getReplica } from '../../runtime.js';
import { EMPTY_INDEX } from './eventCache.js';

const CHUNKS_PER_DOWNLOAD = 8;

/**
 * One attempt to copy an account's events to the device. Each write checks in its transaction that
 * no other tab has written since the attempt began, and otherwise rejects with `contention`.
 */
export class EventCacheWriter {
  #accountId;
  #storage;
  #signal;
  #readDocument;

  /** @type {import('./eventCache.js').DeviceIndex} As this attempt last read or wrote it. */
  index;

  /**
   * @param {{services: object, runtime: object}} context
   * @param {string} accountId
   * @param {AbortSignal} signal Aborted when this tab no longer leads.
   * @returns {Promise<EventCacheWriter>}
   */
  static async open(context, accountId, signal) {
    const writer = new EventCacheWriter(context, accountId, signal);
    writer.index = (await writer.#storage.read()).eventIndexes[accountId] ?? EMPTY_INDEX;
    return writer;
  }

  constructor({ services, runtime }, accountId, signal) {
    const { uid } = getReplica(runtime);
    this.#accountId = accountId;
    this.#storage = getAccountStorage(runtime);
    this.#signal = signal;
    this.#readDocument = (getPath, id) =>
      services.recordBackend.readCacheDocument({ uid, path: getPath(uid, id) });
  }

  /** Resolves to the server's `{hash, months, chunks}`. */
  async fetchServerIndex() {
    return (await this.#readDocument(getEventIndexPath, this.#accountId)) ?? EMPTY_INDEX;
  }

  /** Stores those of `chunkIds` that are missing or in `unreadableIds`, without indexing them. */
  async downloadChunks(chunkIds, unreadableIds) {
    const storedKeys = new Set(await this.#listStoredKeys());
    const missingIds = chunkIds.filter(
      (id) => !storedKeys.has(this.#getKey(id)) || unreadableIds.includes(id),
    );
    while (missingIds.length > 0) {
      const entries = await Promise.all(
        missingIds.splice(0, CHUNKS_PER_DOWNLOAD).map(async (id) => {
          const chunk = await this.#readDocument(getEventChunkPath, id);
          if (!chunk) throw new ServiceError('contention', 'A sync has replaced an indexed chunk.');
          return [this.#getKey(id), chunk.eventsJson];
        }),
      );
      await this.#write({ index: this.index, values: Object.fromEntries(entries) });
    }
  }

  /** Replaces the index. It keeps the chunks that a later step or attempt can still need. */
  async updateIndex(index) {
    if (!isEqual(index, this.index)) await this.#write({ index });
  }

  /**
   * Replaces the index, or removes it if `index` is undefined. The same transaction settles the
   * commands that it reflects and deletes the chunks that it does not name.
   */
  async commit(index, settledIds) {
    const indexedKeys = new Set(Object.keys(index?.chunks ?? {}).map((id) => this.#getKey(id)));
    const unusedKeys = (await this.#listStoredKeys()).filter((key) => !indexedKeys.has(key));
    const values = Object.fromEntries(unusedKeys.map((key) => [key, null]));
    await this.#write({ index, settledIds, values });
  }

  #getKey(chunkId) {
    return getEventChunkKey(this.#accountId, chunkId);
  }

  #listStoredKeys() {
    return this.#storage.scope.getKeys(this.#getKey(''));
  }

  async #write({ index: content, settledIds = [], values }) {
    const index = content && { ...content, generation: this.index.generation + 1 };
    await this.#storage.update(({ commands, eventIndexes }) => {
      const { generation } = eventIndexes[this.#accountId] ?? EMPTY_INDEX;
      if (this.#signal.aborted || generation !== this.index.generation) {
        throw new ServiceError('contention', 'Another tab writes the event cache.');
      }
      return {
        commands: settleCommands(commands, settledIds),
        eventIndexes: { ...eventIndexes, [this.#accountId]: index },
        values,
      };
    });
    this.index = index;
  }
}
