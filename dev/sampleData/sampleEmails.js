/** The address of the sample account at each provider stand-in. */
export const SAMPLE_EMAILS = {
  google: 'sample@gmail.test',
  microsoft: 'sample@company.test',
  caldav: 'sample@icloud.test',
  imap: 'sample@mailbox.test',
};

/** The account at the CalDAV stand-in that publishes the sample feed. */
export const SAMPLE_FEED_EMAIL = 'fixtures@club.test';
