import { getRecordKey } from '@daysheaf/core';
import { readBlob, writeBlob } from '../persistence/blobStorage.js';

const STORAGE_KEY = 'revertedTimes';

/**
 * Undo must write a new time for a field that it reverts, so that the change syncs. This keeps the
 * field's earlier time, so that a later restore or Undo does not take the reversal for an edit.
 */
export class RevertedTimes {
  #scope;
  /** `{revertedAt, formerAt}` by record key and field name. A field never edited has no `formerAt`. */
  #timesByKey;

  constructor(scope, timesByKey) {
    this.#scope = scope;
    this.#timesByKey = timesByKey;
  }

  /** @param {object} scope The result of `openUserScope`. */
  static async load(scope) {
    return new RevertedTimes(scope, JSON.parse(await readBlob(scope, STORAGE_KEY)) ?? {});
  }

  /** Returns the `fieldUpdatedAt` of a record or an `UndoStep` as it would be without reversals. */
  getEditTimes(collection, { id, fieldUpdatedAt }) {
    const times = this.#timesByKey[getRecordKey({ collection, id })];
    if (!times) return fieldUpdatedAt;
    const editTimes = { ...fieldUpdatedAt };
    for (const [name, { revertedAt, formerAt }] of Object.entries(times)) {
      if (editTimes[name] !== revertedAt) continue;
      if (formerAt === undefined) delete editTimes[name];
      else editTimes[name] = formerAt;
    }
    return editTimes;
  }

  /** Stores that the `fields` of each `{collection, id, fields, fieldUpdatedAt}` are reverted. */
  async save(requests, revertedAt) {
    if (requests.length === 0) return;
    for (const request of requests) {
      const formerTimes = this.getEditTimes(request.collection, request);
      const times = (this.#timesByKey[getRecordKey(request)] ??= {});
      for (const name in request.fields) times[name] = { revertedAt, formerAt: formerTimes[name] };
    }
    await writeBlob(this.#scope, STORAGE_KEY, JSON.stringify(this.#timesByKey));
  }
}
