import { ApiError } from '../ApiError.js';
import { readToken } from './tokens.js';

/**
 * Creates middleware that sets `request.account` and `request.scopes` from the bearer token, and
 * applies the account's fault.
 * @param {{accounts: object, faults: object, errors: Record<string, Array>}} standIn
 * @param {object} options
 * @param {'calendar' | 'mail' | 'send'} options.service
 * @param {Record<string, Array>} [options.errors] Replace those of `standIn`.
 * @param {(request: object) => boolean} [options.isWrite]
 */
export function createAuthenticator(
  standIn,
  { service, errors: serviceErrors, isWrite = ({ method }) => method !== 'GET' },
) {
  const { accounts, faults } = standIn;
  const errors = { ...standIn.errors, ...serviceErrors };
  return (request, response, next) => {
    const token = /^Bearer (.+)/.exec(request.get('Authorization'))?.[1];
    const authorization = readToken('access', token, accounts);
    const email = authorization?.account.email;
    if (!authorization || faults.takeFault(email, 'expiredAccessToken', service)) {
      throw new ApiError(...errors.unauthorized);
    }
    Object.assign(request, authorization);
    const sendFault = (fault) => next(new ApiError(...errors[fault]));
    if (
      !faults.interceptRequest({ email, service, isWrite: isWrite(request), response, sendFault })
    )
      next();
  };
}

/**
 * Extends `createAuthenticator`: counts the request, and sets `account`, `mailbox`, `usage`,
 * `acceptSend` and `takeFault(fault)` in `response.locals`.
 */
export function createMailAuthenticator(standIn, options) {
  const { faults, mail, usage } = standIn;
  function loadMailbox({ account }, response, next) {
    Object.assign(response.locals, {
      account,
      mailbox: mail.openMailbox(account.email),
      usage,
      acceptSend: mail.acceptSend,
      takeFault: (fault) => faults.takeFault(account.email, fault, options.service),
    });
    next();
  }
  return [createAuthenticator(standIn, options), usage.countRequest, loadMailbox];
}
