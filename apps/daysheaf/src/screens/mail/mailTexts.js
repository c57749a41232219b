export const getSubjectText = ({ subject }) => subject.trim() || '(No subject)';

export const getDisplayName = ({ name, address }) => name || address || 'Unknown sender';

/** @type {(recipients: object[]) => string} */
export const describeRecipients = (recipients) =>
  recipients.length > 0 ? `To: ${recipients.map(getDisplayName).join(', ')}` : 'No recipients';

/** @type {(unreadCount: number | undefined, formatter: object) => string | null} */
export function describeUnreadCount(unreadCount, { formatNumber }) {
  if (unreadCount === undefined) return null;
  return unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : 'No unread mail';
}
