import { ACCOUNT_DELETION } from '@daysheaf/config';
import { SyncSession } from './SyncSession.js';

const POLL_INTERVAL_MS = 30_000;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 10_000;
const REFUSAL_REASONS = ['unauthenticated', 'permissionDenied'];
const UNREPORTED_FAILURE_REASONS = ['leadershipLost', 'contention', 'storeClosed'];

/**
 * Decides when the leading tab syncs: on request, on a hint from the head listener, on a timer and
 * with backoff after a failure. One run is active at a time, and requests during it share the next.
 */
export class SyncScheduler {
  #services;
  #replica;
  #onActivity;
  #checkDeletion;
  #session;
  #currentRun = null;
  #timer = null;
  #unsubscribeFromHead = null;
  #isPullRequested = false;
  #isRunRequested = false;
  #hintedRevision = 0;
  #failureCount = 0;
  #deletionCheckedAt = -Infinity;
  #isStopped = false;

  /**
   * @param {object} options
   * @param {object} options.services
   * @param {import('../persistence/Replica.js').Replica} options.replica
   * @param {() => Promise<void>} options.initializeAccount
   * @param {() => Promise<unknown>} options.checkDeletion Signs out if the account is deleted.
   * @param {(activity: {isActive?: boolean, failureReason?: string | null}) => void} options.onActivity
   */
  constructor({ services, replica, initializeAccount, checkDeletion, onActivity }) {
    this.#services = services;
    this.#replica = replica;
    this.#checkDeletion = checkDeletion;
    this.#onActivity = (activity) => this.#isStopped || onActivity(activity);
    const onTransfer = () => this.#onActivity({ isActive: true, failureReason: null });
    this.#session = new SyncSession({ services, replica, initializeAccount, onTransfer });
  }

  /** Pulls and pushes without waiting for a backoff. Resolves when the attempt has ended. */
  requestSync() {
    this.#isPullRequested = true;
    return this.#requestRun();
  }

  /**
   * Pushes the stored edits, unless a failure has already scheduled a retry. The earlier versions of
   * a note that they lock are encrypted at once.
   */
  requestPush() {
    if (this.#isStopped || !this.#replica.view.pendingEdits.hasStoredEdits()) return;
    // The next run repeats this, and reports a failure.
    this.#session.lockClearVersions().catch(() => {});
    if (this.#failureCount === 0) this.#requestRun();
  }

  /** Cancels the timer and the head listener. */
  stop() {
    this.#isStopped = true;
    this.#session.close();
    clearTimeout(this.#timer);
    this.#stopListening();
  }

  #requestRun() {
    this.#isRunRequested = true;
    if (!this.#isStopped) this.#currentRun ??= this.#runWhileRequested();
    return this.#currentRun;
  }

  async #runWhileRequested() {
    clearTimeout(this.#timer);
    while (this.#isRunRequested && !this.#isStopped) await this.#runOnce();
    this.#currentRun = null;
    if (this.#isStopped) return;
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (this.#failureCount - 1), MAX_BACKOFF_MS);
    const delayMs = this.#failureCount > 0 ? backoffMs : POLL_INTERVAL_MS;
    this.#timer = setTimeout(() => this.requestSync(), delayMs);
  }

  async #runOnce() {
    const shouldPull = this.#isPullRequested || this.#hintedRevision > this.#session.revision;
    this.#isRunRequested = false;
    this.#isPullRequested = false;
    try {
      await this.#session.synchronize({ shouldPull });
      this.#failureCount = 0;
      this.#startListening();
      this.#onActivity({ isActive: false, failureReason: null });
    } catch (error) {
      if (REFUSAL_REASONS.includes(error.reason)) await this.#checkDeletionIfDue();
      this.#handleFailure(error);
    }
  }

  // A refusal does not tell a deleted account from a revoked session, whose data must stay.
  async #checkDeletionIfDue() {
    const nowMs = this.#services.clock.now();
    const elapsedMs = Math.abs(nowMs - this.#deletionCheckedAt);
    if (this.#isStopped || elapsedMs < ACCOUNT_DELETION.statusIntervalMs) return;
    try {
      await this.#checkDeletion();
      this.#deletionCheckedAt = nowMs;
    } catch (error) {
      this.#services.logger.warn('sync.deletionCheckFailed', error);
    }
  }

  #handleFailure(error) {
    const failureReason = error.reason ?? 'unknown';
    this.#failureCount += 1;
    if (this.#isStopped || UNREPORTED_FAILURE_REASONS.includes(failureReason)) return;
    // Firestore ends a listener that loses its authorisation.
    if (REFUSAL_REASONS.includes(failureReason)) this.#stopListening();
    if (this.#failureCount === 1) {
      this.#services.logger[error.reason ? 'warn' : 'error']('sync.failed', error);
    }
    this.#onActivity({ isActive: false, failureReason });
  }

  #startListening() {
    if (this.#unsubscribeFromHead || this.#isStopped) return;
    const { recordBackend } = this.#services;
    this.#unsubscribeFromHead = recordBackend.subscribeToHead(this.#replica.uid, (head) => {
      this.#hintedRevision = head?.revision ?? 0;
      if (this.#hintedRevision > this.#session.revision) this.#requestRun();
    });
  }

  #stopListening() {
    this.#unsubscribeFromHead?.();
    this.#unsubscribeFromHead = null;
  }
}
