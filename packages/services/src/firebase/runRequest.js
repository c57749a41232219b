import { ServiceError } from '@daysheaf/core';
import { toServiceError } from './toServiceError.js';

const MAX_TIMEOUT_FACTOR = 16;

/**
 * Runs a request and converts its error to a `ServiceError`. The SDK never settles on a stalled
 * connection, so a timeout rejects with `offline`; the request can still reach the server later.
 * @template Result
 * @param {number} timeoutMs
 * @param {() => Promise<Result>} sendRequest
 * @returns {Promise<Result>}
 */
export async function runRequest(timeoutMs, sendRequest) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const message = `A Firebase request had no response within ${timeoutMs} ms.`;
    timer = setTimeout(() => reject(new ServiceError('offline', message)), timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw toServiceError(error);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Creates a `runRequest` whose timeout is twice the duration of its previous request, within
 * bounds. A stall is detected early, and a large transfer on a slow connection succeeds on a retry.
 * @param {number} minTimeoutMs
 * @returns {<Result>(sendRequest: () => Promise<Result>) => Promise<Result>}
 */
export function createAdaptiveRunner(minTimeoutMs) {
  const maxTimeoutMs = minTimeoutMs * MAX_TIMEOUT_FACTOR;
  let timeoutMs = minTimeoutMs;
  return (sendRequest) => {
    const startMs = Date.now();
    return runRequest(timeoutMs, sendRequest).finally(() => {
      timeoutMs = Math.min(Math.max(2 * (Date.now() - startMs), minTimeoutMs), maxTimeoutMs);
    });
  };
}
