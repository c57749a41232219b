import { COLLECTIONS, getOrCompute, getRecordKey, ServiceError } from '@daysheaf/core';
import { Mutex } from 'async-mutex';
import { appendEdits } from './outboxOperations.js';
import { readWholeCopies } from './readWholeCopies.js';
import { ReplicaView } from './ReplicaView.js';
import {
  ARCHIVE_PARTITION,
  getSegmentKey,
  INVALID_PARTITION,
  MANIFEST_KEY,
  OUTBOX_KEY,
  parseChunkKey,
  parseManifest,
  parseOutbox,
  REJECTED_EDIT_PREFIX,
} from './storageFormat.js';

// These bound the length of one task while the remaining partitions load.
const CHUNKS_PER_READ = 12;
const MAX_UNPUBLISHED_RECORD_COUNT = 8_000;

function isStartupChunk(chunkKey, nowMs, startupCollections) {
  const { collection, partition } = parseChunkKey(chunkKey);
  if (partition === ARCHIVE_PARTITION || partition === INVALID_PARTITION) return false;
  if (startupCollections.includes(collection)) return true;
  return COLLECTIONS[collection].isStartupPartition(partition, nowMs);
}

/** A user's records on this device: the reads and writes that every tab may perform. */
export class Replica {
  #onChange;
  #onWrite;
  #isClosed = false;

  /** Serialises this tab's storage operations, so that `view` follows them in order. */
  mutex = new Mutex();

  /**
   * @param {object} options
   * @param {string} options.uid
   * @param {object} options.scope The result of `openUserScope`.
   * @param {(update: {changes: object, summary: object}) => void} options.onChange
   * @param {() => void} options.onWrite Called after each write that other tabs need to read.
   */
  constructor({ uid, scope, onChange, onWrite }) {
    this.uid = uid;
    this.scope = scope;
    this.view = new ReplicaView(uid);
    this.#onChange = onChange;
    this.#onWrite = onWrite;
  }

  /** Stops calls of `onChange`. */
  close() {
    this.#isClosed = true;
  }

  /** Passes the view's changes to `onChange`. */
  publishChanges() {
    if (this.#isClosed) return;
    this.#onChange({ changes: this.view.takeChanges(), summary: this.view.getSummary() });
  }

  /** Publishes the view's changes after a write, also to other tabs. */
  publishWrite() {
    this.publishChanges();
    this.#onWrite();
  }

  /**
   * Loads the outbox, the partitions that Today needs at `nowMs`, and `startupCollections` without
   * their archives.
   */
  loadStartupPartitions(nowMs, startupCollections = []) {
    return this.mutex.runExclusive(async () => {
      const { manifest, outbox, chunkKeys } = await this.#readIndexes();
      const startupKeys = chunkKeys.filter((key) => isStartupChunk(key, nowMs, startupCollections));
      await this.#loadChunks(manifest, startupKeys);
      await this.view.pendingEdits.loadOutbox(this.scope, outbox);
      this.view.setManifest(manifest);
      this.view.startupCollections = startupCollections;
      this.view.isFullyLoaded = startupKeys.length === chunkKeys.length;
      this.publishChanges();
    });
  }

  /** Loads everything that is not in memory or that another tab has changed. */
  async loadAll() {
    let isComplete = false;
    while (!isComplete && !this.#isClosed) {
      isComplete = await this.mutex.runExclusive(() => this.#loadNextChunks());
    }
  }

  /**
   * Reads the server copies of the records `{collection, id}` with their detached fields.
   * @returns {Promise<Map<string, object | undefined>>} By record key, as from `getCopy`.
   */
  async readWholeCopies(references) {
    while (!this.#isClosed) {
      const copies = await this.mutex.runExclusive(() => readWholeCopies(this, references));
      if (copies) return copies;
      await this.loadAll();
    }
    throw new ServiceError('storeClosed', 'The replica is closed.');
  }

  /** Resolves to each record as the state holds it, but with its detached field. */
  async readWholeRecords(references) {
    const isUnloaded = ({ collection, id }) => !this.view.serverCopies.getCopy(collection, id);
    if (!this.view.isFullyLoaded && references.some(isUnloaded)) await this.loadAll();
    const copies = await this.readWholeCopies(references);
    return references.map(({ collection, id }) =>
      this.view.getRecord(collection, id, copies.get(getRecordKey({ collection, id }))),
    );
  }

  /** Shows `edits` at once and appends them to the outbox. A failure takes them back. */
  async saveEdits(edits) {
    const { pendingEdits } = this.view;
    pendingEdits.addUnsaved(edits);
    this.publishChanges();
    await this.mutex.runExclusive(async () => {
      try {
        const { outbox, segments } = await this.#appendToOutbox(this.#groupByChunk(edits));
        await pendingEdits.loadOutbox(this.scope, outbox, segments);
      } finally {
        pendingEdits.removeUnsaved(edits);
        this.publishWrite();
      }
    });
  }

  /** Deletes the rejected edit that is stored under `key`. */
  removeRejectedEdit(key) {
    return this.mutex.runExclusive(async () => {
      await this.scope.update([], () => ({ [key]: null }));
      this.view.rejectedEdits.delete(key);
      this.publishWrite();
    });
  }

  // Otherwise each push of a bulk edit of notes would rewrite most of their chunks.
  #groupByChunk(edits) {
    const groups = new Map();
    for (const edit of edits) {
      const { collection, id } = edit;
      const copy =
        COLLECTIONS[collection].detachedField && this.view.serverCopies.getCopy(collection, id);
      getOrCompute(groups, copy?.chunkKey, () => []).push(edit);
    }
    return [...groups.values()].flat();
  }

  async #appendToOutbox(edits) {
    let result;
    await this.scope.update([OUTBOX_KEY], ([value]) => {
      result = appendEdits(parseOutbox(value), edits);
      const values = {};
      for (const [lastSequence, segment] of result.segments) {
        values[getSegmentKey(lastSequence)] = JSON.stringify(segment);
      }
      return { ...values, [OUTBOX_KEY]: JSON.stringify(result.outbox) };
    });
    return result;
  }

  async #readIndexes() {
    const [manifestValue, outboxValue] = await this.scope.getMany([MANIFEST_KEY, OUTBOX_KEY]);
    const manifest = parseManifest(manifestValue);
    const chunkKeys = this.view.serverCopies.listOutdatedChunkKeys(manifest);
    return { manifest, outbox: parseOutbox(outboxValue), chunkKeys };
  }

  async #loadChunks({ chunkGenerations }, keys) {
    const values = await this.scope.getMany(keys);
    keys.forEach((key, index) => {
      const generation = chunkGenerations[key];
      this.view.serverCopies.loadChunk({ key, value: values[index], generation });
    });
  }

  async #loadRejectedEdits() {
    const keys = await this.scope.getKeys(REJECTED_EDIT_PREFIX);
    const values = await this.scope.getMany(keys);
    const entries = keys.map((key, index) => [key, JSON.parse(values[index])]);
    this.view.rejectedEdits = new Map(entries.filter(([, edit]) => edit !== null));
  }

  async #loadNextChunks() {
    const { manifest, outbox, chunkKeys } = await this.#readIndexes();
    await this.#loadChunks(manifest, chunkKeys.slice(0, CHUNKS_PER_READ));
    if (chunkKeys.length > CHUNKS_PER_READ) {
      if (this.view.countChanges() >= MAX_UNPUBLISHED_RECORD_COUNT) this.publishChanges();
      return false;
    }
    await this.#loadRejectedEdits();
    await this.view.pendingEdits.loadOutbox(this.scope, outbox);
    this.view.setManifest(manifest);
    this.view.isFullyLoaded = true;
    this.publishChanges();
    return true;
  }
}
