import { setTimeout as sleep } from 'node:timers/promises';

const MAX_RETRY_COUNT = 2;
const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 5_000;

/**
 * Runs a request again while it fails with `rateLimited`, after the provider's delay or else with
 * exponential backoff and jitter. A long delay is left to the caller, as `details.retryAfterMs`.
 * @template T
 * @param {() => Promise<T>} sendRequest
 * @returns {Promise<T>}
 */
export async function retryRateLimited(sendRequest) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.reason !== 'rateLimited') throw error;
      const { details } = error;
      details.retryAfterMs ??= Math.round(INITIAL_DELAY_MS * 2 ** (retryCount + Math.random()));
      if (retryCount === MAX_RETRY_COUNT || details.retryAfterMs > MAX_DELAY_MS) throw error;
      await sleep(details.retryAfterMs);
    }
  }
}
