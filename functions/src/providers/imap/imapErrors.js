import { ServiceError } from '@daysheaf/core';
import { throwConnectionError } from '../../network/createHostPolicy.js';

const REASONS_BY_RESPONSE_CODE = new Map([
  ['UNAVAILABLE', 'providerUnavailable'],
  ['INUSE', 'providerUnavailable'],
  ['SERVERBUG', 'providerUnavailable'],
  ['EXPUNGEISSUED', 'providerUnavailable'],
  ['LIMIT', 'rateLimited'],
  ['THROTTLED', 'rateLimited'],
  ['PRIVACYREQUIRED', 'insecureUrl'],
  ['AUTHENTICATIONFAILED', 'needsReauth'],
  ['NONEXISTENT', 'folderNotFound'],
  ['TRYCREATE', 'folderNotFound'],
]);
// Servers without the response codes of RFC 5530 say this only in the text.
const TEMPORARY_PATTERN = /temporar|again later|too many|maximum number|unavailable|busy/i;

function getReason(error) {
  if (error.mailboxMissing) return 'folderNotFound';
  if (error.code === 'ETHROTTLE') return 'rateLimited';
  if (/TooLarge$|^TooMany/.test(error.code)) return 'responseTooLarge';
  if (error.tlsFailed && !error.code) return 'insecureUrl';
  const reason = REASONS_BY_RESPONSE_CODE.get(error.serverResponseCode?.toUpperCase());
  if (reason) return reason;
  if (TEMPORARY_PATTERN.test(error.responseText)) return 'providerUnavailable';
  if (error.authenticationFailed) return 'needsReauth';
  return ['NO', 'BAD'].includes(error.responseStatus) ? 'providerRefused' : null;
}

/** Throws an error of an imapflow command as a `ServiceError`, without the server's text. */
export function throwImapError(cause) {
  const code = cause.code ?? cause.responseStatus;
  throw new ServiceError(
    getReason(cause) ?? 'providerUnavailable',
    `The IMAP command failed with code ${code}.`,
    { cause },
  );
}

/** Throws an error of imapflow's `connect` as a `ServiceError`. */
export function throwImapConnectError(cause) {
  if (getReason(cause)) throwImapError(cause);
  throwConnectionError(cause);
}
