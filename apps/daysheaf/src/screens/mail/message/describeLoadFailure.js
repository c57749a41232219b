const CAUSES = {
  offline: 'isn’t saved on this device. Connect to the internet to get it',
  notFound: 'was deleted, or its account is no longer connected',
  needsReauth: 'can’t be fetched until you reconnect its account',
  responseTooLarge: 'is too large for Daysheaf. Open it on your provider’s website',
  rateLimited: 'can’t be fetched while the mail server is busy. Try again in a minute',
};

/** @type {(subject: string, reason: string) => string} `subject` starts the sentence. */
export const describeLoadFailure = (subject, reason) =>
  `${subject} ${CAUSES[reason] ?? 'couldn’t be fetched'}.`;
