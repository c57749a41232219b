/** The password of a new CalDAV or IMAP account, so that one iCloud login opens both. */
export const DEFAULT_PASSWORD = 'app-password';
