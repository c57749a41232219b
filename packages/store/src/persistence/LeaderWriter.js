import { getRecordKey, ServiceError } from '@daysheaf/core';
import { removeSettledEdits, rewriteEdits } from './outboxOperations.js';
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
    await this.rewindDamagedCollections();
  }

  /** Returns the highest sequence that this storage scope can have sent to the server. */
  async readSealedSequence() {
    return (await this.#readOutbox()).sealedSequence;
  }

  /** Excludes the stored edits from coalescing and returns the highest of their sequences. */
  sealEdits() {
    const { scope, mutex, view } = this.#replica;
    return mutex.runExclusive(async () => {
      let sealedOutbox;
      await this.#updateIfLeader((outbox) => {
        sealedOutbox = { ...outbox, sealedSequence: outbox.nextSequence - 1 };
        return { [OUTBOX_KEY]: JSON.stringify(sealedOutbox) };
      });
      await view.pendingEdits.loadOutbox(scope, sealedOutbox);
      return sealedOutbox.sealedSequence;
    });
  }

  /** Replaces sealed edits with `edits`, which have the same sequences. */
  rewriteEdits(edits) {
    const { scope, mutex, view } = this.#replica;
    return mutex.runExclusive(async () => {
      let result;
      // Another tab's append can move the tail into a segment between the read and the write.
      while (!result) {
        const { segmentEnds } = await this.#readOutbox();
        const ends = segmentEnds.filter((end, index) =>
          edits.some(({ sequence }) => sequence <= end && sequence > (segmentEnds[index - 1] ?? 0)),
        );
        await this.#updateIfLeader((outbox, values) => {
          if (outbox.segmentEnds.at(-1) !== segmentEnds.at(-1)) return {};
          const segments = new Map(ends.map((end, index) => [end, JSON.parse(values[index])]));
          result = rewriteEdits(outbox, segments, edits);
          return { ...result.segmentValues, [OUTBOX_KEY]: JSON.stringify(result.outbox) };
        }, ends.map(getSegmentKey));
      }
      await view.pendingEdits.loadOutbox(scope, result.outbox);
      this.#replica.publishWrite();
    });
  }

  /**
   * Stores a step of a pull or a push in one transaction.
   * @param {object} step Its other properties replace those of the manifest.
   * @param {object[]} [step.writes] New server versions, as for `planChunkWrites`.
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

      const values = { ...plan.wholeRecordValues };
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
      for (const { collection, record } of writes) {
        view.serverCopies.damagedCopies.delete(getRecordKey({ collection, id: record.id }));
      }
      if (rejectedEdit) view.rejectedEdits.set(rejectedEditKey, rejectedEdit);
      view.setManifest(manifest);
      this.#replica.publishWrite();
    });
  }

  /**
   * Moves the cursors back before each unreadable chunk or whole record, since server copies are a
   * cache.
   * @returns {Promise<boolean>} Whether a pull has to come next. A push would advance the cursors.
   */
  async rewindDamagedCollections() {
    const { chunks, damagedCopies } = this.#replica.view.serverCopies;
    const discardedChunks = [...chunks.values()].filter(({ isDamaged }) => isDamaged);
    if (discardedChunks.length + damagedCopies.size === 0) return false;
    const storedCursors = this.#replica.view.manifest.cursors;
    const cursors = {};
    for (const { collection, revision } of damagedCopies.values()) {
      const cursor = cursors[collection] ?? storedCursors[collection];
      cursors[collection] = { revision: Math.min(cursor?.revision ?? 0, revision - 1) };
    }
    for (const { collection } of discardedChunks) cursors[collection] = { revision: 0 };
    await this.commit({ discardedChunks, cursors });
    return true;
  }

  async #readOutbox() {
    const [value] = await this.#replica.scope.getMany([OUTBOX_KEY]);
    return parseOutbox(value);
  }

  #updateIfLeader(transformOutbox, otherKeys = []) {
    const keys = [MANIFEST_KEY, OUTBOX_KEY, ...otherKeys];
    return this.#replica.scope.update(keys, ([manifest, outbox, ...otherValues]) => {
      if (parseManifest(manifest).leaderId !== this.#leaderId) {
        throw new ServiceError('leadershipLost', 'The manifest has another leaderId.');
      }
      return transformOutbox(parseOutbox(outbox), otherValues);
    });
  }
}
