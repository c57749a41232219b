const SEEN = '\\Seen';
const FLAGGED = '\\Flagged';

/** Returns the IMAP flags of a message. */
export const listFlags = ({ unread, flagged, otherFlags = [] }) =>
  [!unread && SEEN, flagged && FLAGGED, ...otherFlags].filter(Boolean);

/** Returns the fields of a message that has exactly `flags`. */
export const parseFlags = (flags) => ({
  unread: !flags.includes(SEEN),
  flagged: flags.includes(FLAGGED),
  otherFlags: [...new Set(flags)].filter((flag) => flag !== SEEN && flag !== FLAGGED),
});

/** Returns whether a message has `flag`, ignoring case. */
export const hasFlag = (message, flag) =>
  listFlags(message).some((other) => other.toLowerCase() === flag.toLowerCase());
