import { MINUTE_MS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;

/**
 * Runs a task independently for each key. One run per key is active at a time, requests during it
 * share the next, and a failed run is repeated with backoff.
 */
export class RetryingRunner {
  #runTask;
  #statesByKey = new Map();
  #controller = new AbortController();

  /**
   * @param {(key: string, signal: AbortSignal) => Promise<number | undefined>} runTask It can
   *   resolve to the delay after which it must run again. It reports its own failures.
   */
  constructor(runTask) {
    this.#runTask = runTask;
  }

  /** Runs the task for `key`, unless a failure has scheduled a retry and `skipsBackoff` is false. */
  requestRun(key, { skipsBackoff = false } = {}) {
    const state = getOrCompute(this.#statesByKey, key, () => ({ failureCount: 0 }));
    if (skipsBackoff) state.failureCount = 0;
    state.isRequested = true;
    if (!state.isRunning && state.failureCount === 0) this.#run(key, state);
  }

  /** Cancels the timers and aborts the signal of the running tasks. */
  stop() {
    this.#controller.abort();
    this.#statesByKey.forEach(({ timer }) => clearTimeout(timer));
  }

  async #run(key, state) {
    const { signal } = this.#controller;
    let delayMs;
    clearTimeout(state.timer);
    state.isRunning = true;
    try {
      do {
        state.isRequested = false;
        delayMs = await this.#runTask(key, signal);
        state.failureCount = 0;
      } while (state.isRequested && !signal.aborted);
    } catch (error) {
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** state.failureCount, MAX_BACKOFF_MS);
      delayMs = Math.max(backoffMs, error.details?.retryAfterMs ?? 0);
      state.failureCount += 1;
    }
    state.isRunning = false;
    if (delayMs && !signal.aborted) state.timer = setTimeout(() => this.#run(key, state), delayMs);
  }
}
