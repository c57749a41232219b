import { ServiceError } from '@daysheaf/core';
import { HttpsError } from 'firebase-functions/https';
import { logError } from './logError.js';

const CODES_BY_REASON = {
  accountDeleted: 'permission-denied',
  entitlementRequired: 'permission-denied',
  invalidArgument: 'invalid-argument',
  mailUnavailable: 'unavailable',
  purchasesUnavailable: 'unavailable',
  rateLimited: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
};

/**
 * Converts a failure to the error that the client receives, with `details.reason`.
 * An unexpected error is logged and reported as `unavailable`.
 * @param {unknown} error
 * @returns {HttpsError}
 */
export function convertToHttpsError(error) {
  if (error instanceof ServiceError) {
    const { reason, message, details } = error;
    const code = CODES_BY_REASON[reason] ?? 'failed-precondition';
    return new HttpsError(code, message, { ...details, reason });
  }
  logError('callableFailed', error);
  return new HttpsError('internal', 'The function failed.', { reason: 'unavailable' });
}
