import { ServiceError } from '@daysheaf/core';

// Firestore's codes have no prefix.
const CODES_BY_REASON = {
  offline: ['auth/network-request-failed', 'auth/timeout', 'unknown'],
  unauthenticated: [
    'auth/invalid-refresh-token',
    'auth/invalid-user-token',
    'auth/user-disabled',
    'auth/user-token-expired',
    'functions/unauthenticated',
    'unauthenticated',
  ],
  permissionDenied: ['functions/permission-denied', 'permission-denied'],
  invalidArgument: ['auth/invalid-custom-token', 'functions/invalid-argument', 'invalid-argument'],
  cancelled: ['auth/cancelled-popup-request', 'auth/popup-closed-by-user', 'auth/user-cancelled'],
  popupBlocked: ['auth/popup-blocked'],
  identityInUse: ['auth/credential-already-in-use', 'auth/email-already-in-use'],
  alreadyLinked: ['auth/provider-already-linked'],
  useEmailCode: ['auth/account-exists-with-different-credential'],
};

function findReason({ code, message, details }) {
  if (details?.reason) return details.reason;
  // The SDK ends the message with the HTTP status, which is 0 when no response arrived.
  if (code === 'functions/internal' && message.endsWith('[0]')) return 'offline';
  return Object.keys(CODES_BY_REASON).find((reason) => CODES_BY_REASON[reason].includes(code));
}

/**
 * Converts an error of the Firebase SDK. Its message can quote a record, so it is not copied.
 * @param {Error & {code?: string, details?: object}} error
 * @param {string} [defaultReason] For a code that has no reason of its own.
 * @returns {ServiceError}
 */
export function toServiceError(error, defaultReason = 'unavailable') {
  if (error instanceof ServiceError) return error;
  const { reason, ...details } = error.details ?? {};
  return new ServiceError(
    findReason(error) ?? defaultReason,
    `A Firebase request failed with ${error.code ?? error.name}.`,
    { details, cause: error },
  );
}
