import { addMissingDefaults, COLLECTIONS, getRecordKey, isValidRecord } from '@daysheaf/core';
import { INVALID_PARTITION, parseChunkKey } from './storageFormat.js';

/**
 * @typedef {object} Chunk
 * @property {string} key
 * @property {string} collection
 * @property {string} partition
 * @property {number} generation The manifest generation that last wrote the chunk.
 * @property {object[]} records
 * @property {number} length Characters of the stored value.
 * @property {boolean} [isDamaged] Whether the stored value was missing, outdated or unreadable.
 */

function parseChunkRecords(value, expectedGeneration) {
  try {
    const { generation, records } = JSON.parse(value);
    return generation >= expectedGeneration ? records : null;
  } catch {
    return null;
  }
}

// A device encrypts its copy of a note without a new revision.
const isSameVersion = (first, second) =>
  first.revision === second.revision && first.locked === second.locked;

/** A tab's copy of the loaded chunks, with the newest server version of each record. */
export class ServerCopies {
  #onRecordChange;
  #copiesByCollection = new Map(Object.keys(COLLECTIONS).map((name) => [name, new Map()]));
  #invalidRecords = new Map();

  /** @type {Map<string, Chunk>} */
  chunks = new Map();
  /** `{collection, revision}` of each copy whose whole record is unreadable, by record key. */
  damagedCopies = new Map();

  /** @param {(collection: string, id: string) => void} onRecordChange */
  constructor(onRecordChange) {
    this.#onRecordChange = onRecordChange;
  }

  /** Returns `{record, chunkKey, isValid}`, or undefined when the record is not loaded. */
  getCopy(collection, id) {
    return this.#copiesByCollection.get(collection).get(id);
  }

  /** Returns `{collection, record}` for each record that failed validation. */
  listInvalidRecords() {
    return [...this.#invalidRecords.values()];
  }

  /** Returns the keys of the manifest's chunks that are not loaded or have changed since. */
  listOutdatedChunkKeys({ chunkGenerations }) {
    return Object.keys(chunkGenerations).filter(
      (key) =>
        this.chunks.get(key)?.generation !== chunkGenerations[key] &&
        parseChunkKey(key).collection in COLLECTIONS,
    );
  }

  /** Forgets the chunks that the manifest no longer lists. Their records have moved. */
  removeUnlistedChunks({ chunkGenerations }) {
    for (const key of this.chunks.keys()) {
      if (!(key in chunkGenerations)) this.chunks.delete(key);
    }
  }

  /** Adds a chunk from its stored `value`, which the manifest lists with `generation`. */
  loadChunk({ key, value, generation }) {
    const { collection, partition } = parseChunkKey(key);
    const records = parseChunkRecords(value, generation);
    this.setChunk({
      key,
      collection,
      partition,
      generation,
      records: (records ?? []).map((record) => addMissingDefaults(COLLECTIONS[collection], record)),
      length: value?.length ?? 0,
      isDamaged: !records,
    });
  }

  /** Adds a chunk. Chunks can be read in any order, because the highest revision of a record wins. */
  setChunk(chunk) {
    const { key: chunkKey, collection, partition } = chunk;
    const copies = this.#copiesByCollection.get(collection);
    this.chunks.set(chunkKey, chunk);
    for (const record of chunk.records) {
      const { id } = record;
      const previousCopy = copies.get(id);
      if (previousCopy?.record.revision > record.revision) continue;
      // An app update can make an invalid record valid, so those are validated at every load.
      const isValid =
        partition !== INVALID_PARTITION || isValidRecord(COLLECTIONS[collection], record);
      copies.set(id, { record, chunkKey, isValid });
      if (previousCopy && isSameVersion(previousCopy.record, record)) continue;

      if (!isValid) {
        this.#invalidRecords.set(getRecordKey({ collection, id }), { collection, record });
      } else if (previousCopy && !previousCopy.isValid) {
        this.#invalidRecords.delete(getRecordKey({ collection, id }));
      }
      this.#onRecordChange(collection, id);
    }
  }
}
