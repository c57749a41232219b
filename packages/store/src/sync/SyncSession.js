import { ServiceError } from '@daysheaf/core';
import { Mutex } from 'async-mutex';
import { lockClearVersions } from '../notes/lockClearVersions.js';
import { LeaderWriter } from '../persistence/LeaderWriter.js';
import { pullChanges } from './pullChanges.js';
import { pushNextBatch } from './pushNextBatch.js';

const MAX_CONSECUTIVE_STALE_PUSH_COUNT = 10;
const WRITER_FAILURE_REASONS = ['leadershipLost', 'storageFailed', 'storageFull'];

/**
 * @typedef {object} SyncContext
 * @property {object} services
 * @property {import('../persistence/Replica.js').Replica} replica
 * @property {LeaderWriter} writer
 * @property {Mutex} outboxMutex Held while edits are rewritten or read for a push.
 * @property {() => void} onTransfer Called before records are sent or received.
 */

/** The sync protocol for one period of a tab's leadership. */
export class SyncSession {
  #context;
  #initializeAccount;
  #writer = null;
  #isClosed = false;

  /** The head revision that the server copies reflect, or null when a pull has to come next. */
  revision = null;

  /**
   * @param {object} options `services`, `replica` and `onTransfer` of a `SyncContext`, and:
   * @param {() => Promise<void>} options.initializeAccount Asks the server to create the head.
   */
  constructor({ initializeAccount, ...context }) {
    this.#context = { ...context, outboxMutex: new Mutex() };
    this.#initializeAccount = initializeAccount;
  }

  /** Makes a running `synchronize` return before its next push. */
  close() {
    this.#isClosed = true;
  }

  /** Pulls if `shouldPull` or if a push is stale, and pushes until no stored edit is pending. */
  async synchronize({ shouldPull }) {
    try {
      await this.lockClearVersions();
      const context = { ...this.#context, writer: this.#writer };
      const hasDamage = await context.writer.rewindDamagedCollections();
      if (shouldPull || hasDamage || this.revision === null) await this.#pull(context);
      await this.#pushAll(context);
    } catch (error) {
      this.revision = null;
      if (WRITER_FAILURE_REASONS.includes(error.reason)) this.#writer = null;
      throw error;
    }
  }

  /** Runs `lockClearVersions`, also while `synchronize` waits for the server. */
  lockClearVersions() {
    return this.#context.outboxMutex.runExclusive(async () => {
      await this.#ensureWriter();
      await lockClearVersions({ ...this.#context, writer: this.#writer });
    });
  }

  async #ensureWriter() {
    if (this.#writer) return;
    const { replica, services } = this.#context;
    const writer = new LeaderWriter(replica, services);
    await writer.claimStorage();
    this.#writer = writer;
  }

  async #readOrCreateHead({ services: { recordBackend }, replica: { uid } }) {
    const head = await recordBackend.readHead(uid).catch((error) => {
      // A session that may not read its own head can be of a deleted account, which the function
      // call below confirms.
      if (error.reason !== 'permissionDenied') throw error;
    });
    if (head) return head;
    await this.#initializeAccount();
    const createdHead = await recordBackend.readHead(uid);
    if (!createdHead) throw new ServiceError('unavailable', 'The account has no sync head.');
    return createdHead;
  }

  async #pull(context) {
    const head = await this.#readOrCreateHead(context);
    await pullChanges(context, head);
    await this.lockClearVersions();
    this.revision = head.revision;
  }

  async #pushAll(context) {
    let staleCount = 0;
    while (!this.#isClosed && context.replica.view.pendingEdits.hasStoredEdits()) {
      context.onTransfer();
      this.revision = await pushNextBatch(context, this.revision);
      staleCount = this.revision === null ? staleCount + 1 : 0;
      if (staleCount > MAX_CONSECUTIVE_STALE_PUSH_COUNT) {
        throw new ServiceError('contention', `${staleCount} consecutive pushes were stale.`);
      }
      if (this.revision === null) await this.#pull(context);
    }
  }
}
