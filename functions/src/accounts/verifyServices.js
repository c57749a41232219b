import { ServiceError } from '@daysheaf/core';
import { createCalendarAdapter } from '../providers/createCalendarAdapter.js';
import { openMailAdapter } from '../providers/openMailAdapter.js';
import { createConnection, createMailConnection } from './openConnection.js';

const ACTIONABLE_REASONS = [
  'hostUnreachable',
  'insecureUrl',
  'invalidCertificate',
  'mailNotEnabled',
  'needsReauth',
  'notCalendarServer',
  'privateHost',
  'responseTooLarge',
];

/**
 * @typedef {object} Login
 * @property {string} provider
 * @property {string} address
 * @property {object} credentials A token refresh during a verification updates this object.
 */

const getConnectionOptions = (login) => ({
  ...login,
  saveTokens: (tokens) => Object.assign(login.credentials, tokens),
});

function throwVerificationError(error) {
  if (!(error instanceof ServiceError) || ACTIONABLE_REASONS.includes(error.reason)) throw error;
  throw new ServiceError('providerUnavailable', `The verification failed with ${error.reason}.`, {
    details: error.details,
  });
}

/** @type {(dependencies: object, login: Login) => Promise<object[]>} Lists the calendars. */
export function verifyCalendars(dependencies, login) {
  const connection = createConnection(dependencies, getConnectionOptions(login));
  return createCalendarAdapter(connection).listCalendars().catch(throwVerificationError);
}

/** @type {(dependencies: object, login: Login) => Promise<Login>} Resolves to `login`. */
export async function verifyMail(dependencies, login) {
  const connection = createMailConnection(dependencies, getConnectionOptions(login));
  const adapter = await openMailAdapter(connection);
  await adapter
    .verify()
    .catch(throwVerificationError)
    .finally(() => adapter.close());
  return login;
}

/** Creates a rejection handler that gives null for `reason`, and rethrows any other error. */
export const ignoreReason = (reason) => (error) => {
  if (error.reason !== reason) throw error;
  return null;
};

/** Rethrows the failure to verify a typed password, with the reason that its form shows. */
export function throwPasswordError(error) {
  if (error.reason !== 'needsReauth') throw error;
  // After a redirect to a host that may not have the password, the URL is what must change.
  const reason = error.details.isAnonymous ? 'notCalendarServer' : 'wrongPassword';
  throw new ServiceError(reason, error.message, { details: error.details });
}
