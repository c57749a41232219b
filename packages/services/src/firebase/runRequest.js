import { ServiceError } from '@daysheaf/core';
import { toServiceError } from './toServiceError.js';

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
