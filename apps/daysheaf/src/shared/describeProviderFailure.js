import { LIMITS } from '@daysheaf/config';
import { describeFailure } from './describeFailure.js';

const MESSAGES_BY_REASON = {
  connectionExpired: 'That sign-in has expired. Start again to connect the account.',
  missingScope:
    'Daysheaf got access to neither mail nor calendars. Check that the account has them, then try again and tick every box.',
  differentAccount: 'That is a different account. Sign in to the one you are reconnecting.',
  tooManyAccounts: `You can connect up to ${LIMITS.accountCount} accounts. Disconnect one first.`,
  entitlementRequired: 'Connected accounts need a plan.',
  invalidUrl: 'That isn’t a web address. Check it and try again.',
  insecureUrl: 'That server doesn’t use a secure connection, so Daysheaf didn’t connect.',
  privateHost: 'That address is on a private network. Daysheaf can only reach public servers.',
  hostUnreachable: 'The server can’t be reached. Check its address, or try again later.',
  invalidCertificate: 'The server’s security certificate isn’t valid, so Daysheaf didn’t connect.',
  wrongPassword: 'The user name or password wasn’t accepted. Make sure you use an app password.',
  notCalendarServer: 'There is no calendar at that address.',
  mailNotEnabled: 'This account has no mailbox that Daysheaf is allowed to open.',
  folderNotFound: 'That folder no longer exists.',
  responseTooLarge: 'It is too large for Daysheaf to read.',
  needsReauth: 'Daysheaf no longer has access to this account.',
  providerUnavailable: 'Your provider isn’t responding. Try again in a moment.',
  providerRefused: 'Your provider refused the request.',
  textShortened: 'Its text is longer than Daysheaf can show, so your version would cut it short.',
  dependencyRefused: 'It builds on an earlier change that wasn’t saved.',
  rateLimited: 'Your provider is busy. Try again in a moment.',
};

/**
 * @param {string} reason The cause of a failed request to a connected account.
 * @returns {string} What went wrong, in the user's words.
 */
export const describeProviderFailure = (reason) =>
  MESSAGES_BY_REASON[reason] ?? describeFailure({ reason });
