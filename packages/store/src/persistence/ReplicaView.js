import { COLLECTIONS, mergeEdits, omitDetachedField } from '@daysheaf/core';
import { PendingEdits } from './PendingEdits.js';
import { ServerCopies } from './ServerCopies.js';
import { parseManifest } from './storageFormat.js';

/** What one tab holds in memory of a user's storage scope, and which records have changed in it. */
export class ReplicaView {
  #uid;
  #changedIdsByCollection = new Map(Object.keys(COLLECTIONS).map((name) => [name, new Set()]));
  // A tab with a newer app version can queue edits of collections that this one does not know.
  #markChanged = (collection, id) => this.#changedIdsByCollection.get(collection)?.add(id);

  manifest = parseManifest(null);
  serverCopies = new ServerCopies(this.#markChanged);
  pendingEdits = new PendingEdits(this.#markChanged);
  /** Rejected edits by storage key. */
  rejectedEdits = new Map();
  startupCollections = [];
  isFullyLoaded = false;

  /** @param {string} uid */
  constructor(uid) {
    this.#uid = uid;
  }

  /** Adopts a manifest whose chunks have been loaded. */
  setManifest(manifest) {
    this.manifest = manifest;
    this.serverCopies.removeUnlistedChunks(manifest);
    this.pendingEdits.settle(manifest.settledSequence);
  }

  /** Returns the number of records that the next `takeChanges` would report. */
  countChanges() {
    return [...this.#changedIdsByCollection.values()].reduce((sum, ids) => sum + ids.size, 0);
  }

  /**
   * Returns, by collection name, `{id, record}` for each record that has changed since the last
   * call. `record` is the server copy with the pending edits applied, or undefined if none is left.
   * It has no `detachedField`.
   */
  takeChanges() {
    const changes = {};
    for (const [collection, ids] of this.#changedIdsByCollection) {
      if (ids.size === 0) continue;
      changes[collection] = [...ids].map((id) => ({
        id,
        record: omitDetachedField(COLLECTIONS[collection], this.getRecord(collection, id)),
      }));
      ids.clear();
    }
    return changes;
  }

  /** Returns everything besides records that selectors need. */
  getSummary() {
    return {
      startupCollections: this.startupCollections,
      isFullyLoaded: this.isFullyLoaded,
      pulledCollections: Object.keys(this.manifest.cursors),
      lastSyncedAt: this.manifest.lastSyncedAt,
      pendingCount: this.pendingEdits.countRecords(),
      rejectedEdits: [...this.rejectedEdits].map(([key, edit]) => ({ key, edit })),
      invalidRecords: this.serverCopies.listInvalidRecords(),
    };
  }

  /** Returns the server `copy` of a record with the pending edits applied. */
  getRecord(collection, id, copy = this.serverCopies.getCopy(collection, id)) {
    return mergeEdits(COLLECTIONS[collection], {
      record: copy?.isValid ? copy.record : undefined,
      edits: this.pendingEdits.listForRecord({ collection, id }),
      userId: this.#uid,
    }).record;
  }
}
