import { ServiceError } from '@daysheaf/core';

/** The timeout of a request that carries a whole message or an attachment. */
export const TRANSFER_TIMEOUT_MS = 90_000;

/**
 * Awaits the request that hands a message to the provider. A timeout, a lost response or a server
 * error does not show whether the provider accepted it, and so becomes `outcomeUnknown`.
 * @param {Promise<unknown>} request
 */
export async function awaitSubmission(request) {
  try {
    await request;
  } catch (cause) {
    if (cause.reason !== 'providerUnavailable') throw cause;
    throw new ServiceError('outcomeUnknown', 'The provider did not confirm the send.', { cause });
  }
}
