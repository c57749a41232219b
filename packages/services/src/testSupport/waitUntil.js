import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertCondition` until it no longer throws; at the timeout, throws its last error. */
export async function waitUntil(assertCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
