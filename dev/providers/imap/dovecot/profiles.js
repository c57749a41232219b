/**
 * The servers that Dovecot imitates. `mailboxes` maps a standard folder to its name and special-use
 * attribute. SEARCH compares dates in `timeZone`, so the reduced profiles have the extreme ones.
 */
export const PROFILES = {
  full: {
    timeZone: 'UTC',
    mailboxes: {
      archive: ['Archive', '\\Archive'],
      sent: ['Sent', '\\Sent'],
      drafts: ['Drafts', '\\Drafts'],
      junk: ['Junk', '\\Junk'],
      trash: ['Trash', '\\Trash'],
    },
  },
  icloud: {
    timeZone: '<+14>-14',
    capabilities: 'IMAP4rev1 SASL-IR ID NAMESPACE ENABLE UNSELECT UIDPLUS CONDSTORE QRESYNC IDLE',
    mailboxes: {
      archive: ['Archive'],
      sent: ['Sent Messages', '\\Sent'],
      drafts: ['Drafts'],
      junk: ['Junk'],
      trash: ['Deleted Messages', '\\Trash'],
    },
  },
  minimal: {
    timeZone: '<-12>12',
    capabilities: 'IMAP4rev1 NAMESPACE',
    prefix: 'INBOX.',
    mailboxes: {
      archive: ['Archive'],
      sent: ['Gesendete Objekte'],
      drafts: ['Entwürfe'],
      junk: ['Spam'],
      trash: ['Papierkorb'],
    },
  },
};
