const FAILURE_TEXTS = {
  outcomeUnknown:
    'The connection was lost while sending, so this message may or may not have arrived. Check Sent before you send it again.',
  messageTooLarge:
    'Not sent: this message is too large for your mail provider. Remove an attachment and try again.',
  sendLimitReached: 'Not sent: this account has reached its sending limit. Try again later.',
  sourceNotFound:
    'Not sent: the original message is no longer on the server. Remove it and its attachments to send the rest.',
  sourceTooLong:
    'Not sent: the original message is too long to forward in full. Remove it to send the rest.',
  sourceNeedsReauth:
    'Not sent: reconnect the account that has the original message, then send it again.',
  sentWithoutCopy:
    'Sent, but your provider didn’t save a copy in Sent. Your mailbox may be full. The Outbox keeps it until you discard it.',
  contentMissing: 'Not sent: an attachment is no longer on this device. Attach it again.',
  providerRefused: 'Not sent: your mail provider refused this message.',
  insecureUrl: 'Not sent: the mail server doesn’t offer an encrypted connection.',
};

const WAIT_TEXTS = {
  offline: 'You’re offline. This will be sent when you’re back online.',
  needsReauth: 'This will be sent once you reconnect its account.',
  unauthenticated: 'This will be sent once you sign in to Daysheaf again.',
  invalidCertificate: 'The mail server’s certificate isn’t valid. Daysheaf will keep trying.',
};

/** @type {(failure: {reason: string, addresses: string[]}) => string} */
export function describeSendFailure({ reason, addresses }) {
  const addressText = addresses.join(', ') || 'a recipient’s address';
  if (reason === 'partlyRejected') {
    return `Sent to everyone except ${addressText}, which the mail server rejected.`;
  }
  if (reason === 'recipientsRejected') {
    return `Not sent: the mail server rejected ${addressText}. Check the spelling.`;
  }
  return FAILURE_TEXTS[reason] ?? 'This message couldn’t be sent.';
}

/** @type {(waitReason: string) => string} */
export const describeSendDelay = (waitReason) =>
  WAIT_TEXTS[waitReason] ?? 'The server isn’t responding. Daysheaf will keep trying.';
