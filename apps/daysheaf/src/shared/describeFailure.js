import { MINUTE_MS } from '@daysheaf/config';

const MESSAGES_BY_REASON = {
  offline: 'Daysheaf can’t be reached. Check your connection and try again.',
  unavailable: 'Daysheaf isn’t responding right now. Try again in a moment.',
  unauthenticated: 'Sign in again to continue.',
  storageFull: 'This device is out of space, so that wasn’t saved. Free some up and try again.',
  storageFailed: 'The storage on this device isn’t working. Try again, or restart Daysheaf.',
  unsupportedFormat:
    'Your data was saved by a newer version of Daysheaf. Update the app to open it.',
  serverBehind:
    'The server has older data than this device, so sync is paused. Your data here is safe.',
  fileUnreadable: 'That file couldn’t be read. Save it to this device and try again.',
  fileUnwritable: 'The file couldn’t be saved. Free up space on this device and try again.',
  accountDeleted: 'This account has been deleted.',
  mailUnavailable: 'We couldn’t send an email to that address. Check it and try again.',
  wrongCode: 'That code isn’t right. Check it and try again.',
  codeExpired: 'That code has expired. Send a new one.',
  tooManyAttempts: 'Too many wrong codes. Send a new one.',
  wrongPasscode: 'That passcode isn’t right. Try again.',
  wrongRecoveryCode: 'That recovery code isn’t right. Check it and try again.',
  ownerNotConfirmed: 'We couldn’t confirm that it’s you.',
  passcodeExists: 'A passcode has just been set on another device. Close this and use that one.',
  firstPullPending: 'You may have a passcode already. Try again once Daysheaf has synced.',
  decryptionFailed:
    'This note couldn’t be unlocked: its data is damaged or needs another key. Nothing has been changed.',
  keyRequired: 'This note’s key isn’t on this device yet. Try again once Daysheaf has synced.',
  keyMissing: 'This note can’t be unlocked until Daysheaf has synced. Try again then.',
  popupBlocked: 'Your browser blocked the sign-in window. Allow pop-ups and try again.',
  providerUnavailable: 'That way of signing in isn’t available. Use an email code instead.',
  useEmailCode: 'This address signs in with an email code. Enter it above to get one.',
  differentAccount:
    'That doesn’t sign in to this account. If you changed its email address, use the new one. To use another account, sign out first.',
  identityInUse:
    'That already signs in to another Daysheaf account. Unlink it there, or delete that account, and try again.',
  alreadyLinked: 'This device has it as linked already. Sign out and in, then try again.',
  lastSignInMethod: 'That is your only way to sign in. Link another one first.',
  purchaseRefused: 'The purchase didn’t go through. Your plan hasn’t changed.',
  purchasesUnavailable: 'Purchases are unavailable right now.',
  purchaseOwnedByAnotherAccount:
    'That purchase belongs to another Daysheaf account. Sign in to that account to use it.',
  nothingToRestore: 'No active subscription was found for this account.',
  notFound: 'It has been moved or deleted somewhere else.',
  conflict: 'It was changed somewhere else in the meantime, so your change wasn’t saved.',
  alreadySent: 'That change has already been sent, so it can’t be undone.',
  readOnly: 'You don’t have permission to change that event.',
  unsupportedRule: 'Daysheaf can’t save or change this repeat pattern in that calendar.',
  unsupportedChange: 'This device can’t make that change. Use its own calendar app.',
  permissionDenied: 'Daysheaf doesn’t have permission to do that.',
  deviceCalendarFailed: 'This device’s calendar refused that change.',
  occurrenceOverlap: 'That calendar can’t move a repeating event onto or past the next one.',
};
const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

function describeDelay(delayMs) {
  if (delayMs > MINUTE_MS) return `${Math.ceil(delayMs / MINUTE_MS)} minutes`;
  return delayMs > 1_000 ? `${Math.ceil(delayMs / 1_000)} seconds` : 'a moment';
}

/**
 * @param {{reason?: string, details?: object}} error
 * @returns {string} What went wrong and what to do next, in the user's words.
 */
export function describeFailure({ reason, details }) {
  if (reason === 'invalidFile') return details.explanation;
  if (reason === 'rateLimited') {
    return `Too many tries. You can try again in ${describeDelay(details?.retryAfterMs)}.`;
  }
  return MESSAGES_BY_REASON[reason] ?? DEFAULT_MESSAGE;
}
