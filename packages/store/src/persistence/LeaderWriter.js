import { ServiceError } from '@daysheaf/core';
import { removeSettledEdits } from './outboxOperations.js';
import { planChunkWrites } from './planChunkWrites.js';
import {
  getSegmentKey,
  MANIFEST_KEY,
  OUTBOX_KEY,
  parseManifest,
  parseOutbox,
  REJECTED_EDIT_PREFIX,
} from './storageFormat.js';

/**
 * The writes that only the leading tab may perform. Each checks in its transaction that the
 * manifest still names this writer, and otherwise rejects with `leadershipLost`.
 */
export class LeaderWriter {
  #replica;
  #leaderId;
  #clock;

  /**
   * @param {import('./Replica.js').Replica} replica
   * @param {{idGenerator: object, clock: object}} services
   */
  constructor(replica, { idGenerator, clock }) {
    this.#replica = replica;
    this.#leaderId = idGenerator.createId();
    this.#clock = clock;
  }

  /** Invalidates every earlier writer, then loads all that they wrote. */
  async claimStorage() {
    const { scope, mutex } = this.#replica;
    await mutex.runExclusive(() =>
      scope.update([MANIFEST_KEY], ([value]) => {
        const manifest = { ...parseManifest(value), leaderId: this.#leaderId };
        manifest.deviceId ??= this.#leaderId;
        return { [MANIFEST_KEY]: JSON.stringify(manifest) };
      }),
    );
    await this.#replica.loadAll();
    await this.#discardDamagedChunks();
  }

  /** Returns the highest sequence that this storage scope can have sent to the server. */
  async readSealedSequence() {
    const [value] = await this.#replica.scope.getMany([OUTBOX_KEY]);
    return parseOutbox(value).sealedSequence;
  }

  /** Excludes the stored edits from coalescing and returns the oldest, at most `maxCount`. */
  sealEdits(maxCount) {
    const { scope, mutex, view } = this.#replica;
    return mutex.runExclusive(async () => {
      let sealedOutbox;
      await this.#updateIfLeader((outbox) => {
        sealedOutbox = { ...outbox, sealedSequence: outbox.nextSequence - 1 };
        return { [OUTBOX_KEY]: JSON.stringify(sealedOutbox) };
      });
      await view.pendingEdits.loadOutbox(scope, sealedOutbox);
      return view.pendingEdits.listOldest(maxCount);
    });
  }

  /**
   * Stores a step of a pull or a push in one transaction.
   * @param {object} step Its other properties replace those of the manifest.
   * @param {{collection: string, record: object}[]} [step.writes] New server versions.
   * @param {Record<string, object>} [step.cursors] New pull cursors by collection name.
   * @param {object} [step.rejectedEdit] An edit to keep for the user to see.
   * @param {object[]} [step.discardedChunks] Chunks to delete with their records.
   */
  commit({ writes = [], cursors, rejectedEdit, discardedChunks = [], ...manifestChanges }) {
    const { mutex, view } = this.#replica;
    return mutex.runExclusive(async () => {
      const plan = planChunkWrites(view.serverCopies, writes, {
        firstChunkNumber: view.manifest.nextChunkNumber,
        nowMs: this.#clock.now(),
      });
      const generation = view.manifest.generation + 1;
      const manifest = {
        ...view.manifest,
        ...manifestChanges,
        generation,
        nextChunkNumber: plan.nextChunkNumber,
        chunkGenerations: { ...view.manifest.chunkGenerations },
        cursors: { ...view.manifest.cursors, ...cursors },
      };

      const values = {};
      const filledChunks = plan.chunks.filter(({ records }) => records.length > 0);
      const emptiedChunks = plan.chunks.filter(({ records }) => records.length === 0);
      for (const { key, records } of filledChunks) {
        values[key] = JSON.stringify({ generation, records });
        manifest.chunkGenerations[key] = generation;
      }
      for (const { key } of [...emptiedChunks, ...discardedChunks]) {
        values[key] = null;
        delete manifest.chunkGenerations[key];
      }
      const rejectedEditKey = rejectedEdit && REJECTED_EDIT_PREFIX + rejectedEdit.sequence;
      if (rejectedEdit) values[rejectedEditKey] = JSON.stringify(rejectedEdit);
      values[MANIFEST_KEY] = JSON.stringify(manifest);

      await this.#updateIfLeader((outbox) => {
        const remainder = removeSettledEdits(outbox, manifest.settledSequence);
        values[OUTBOX_KEY] = JSON.stringify(remainder.outbox);
        for (const end of remainder.removedSegmentEnds) values[getSegmentKey(end)] = null;
        return values;
      });

      for (const chunk of filledChunks) view.serverCopies.setChunk({ ...chunk, generation });
      if (rejectedEdit) view.rejectedEdits.set(rejectedEditKey, rejectedEdit);
      view.setManifest(manifest);
      this.#replica.publishWrite();
    });
  }

  // Server copies are a cache, so a collection with an unreadable chunk is pulled again.
  async #discardDamagedChunks() {
    const chunks = [...this.#replica.view.serverCopies.chunks.values()];
    const discardedChunks = chunks.filter(({ isDamaged }) => isDamaged);
    if (discardedChunks.length === 0) return;
    const cursors = Object.fromEntries(
      discardedChunks.map(({ collection }) => [collection, { revision: 0 }]),
    );
    await this.commit({ discardedChunks, cursors });
  }

  #updateIfLeader(transformOutbox) {
    return this.#replica.scope.update([MANIFEST_KEY, OUTBOX_KEY], ([manifest, outbox]) => {
      if (parseManifest(manifest).leaderId !== this.#leaderId) {
        throw new ServiceError('leadershipLost', 'The manifest has another leaderId.');
      }
      return transformOutbox(parseOutbox(outbox));
    });
  }
}
