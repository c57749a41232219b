import { ServiceError } from '@daysheaf/core';

const REASONS_BY_STATUS = {
  403: 'readOnly',
  404: 'notFound',
  408: 'providerUnavailable',
  410: 'notFound',
  412: 'versionMismatch',
  423: 'providerUnavailable',
  429: 'rateLimited',
  // Retrying a write to a full account would block the deletions that are queued behind it.
  507: 'providerRefused',
};

function getStatusReason(status) {
  return REASONS_BY_STATUS[status] ?? (status >= 500 ? 'providerUnavailable' : 'providerRefused');
}

// Retry-After holds seconds or an HTTP date (RFC 9110, section 10.2.3).
function parseRetryAfterMs(headers) {
  const text = headers.get('retry-after');
  if (/^\d+$/.test(text)) return Number(text) * 1_000;
  return Math.max(0, Date.parse(text) - Date.parse(headers.get('date')));
}

/**
 * Creates the error for a provider's unsuccessful response.
 * @param {{status: number, headers: Headers}} response
 * @param {string} [reason] Replaces the status's reason when the body names a more exact cause.
 * @returns {ServiceError} Its `details` hold `status`, and `retryAfterMs` if the provider gave it.
 */
export function createStatusError({ status, headers }, reason = getStatusReason(status)) {
  const retryAfterMs = parseRetryAfterMs(headers);
  return new ServiceError(reason, `The provider responded with status ${status}`, {
    details: Number.isNaN(retryAfterMs) ? { status } : { status, retryAfterMs },
  });
}
