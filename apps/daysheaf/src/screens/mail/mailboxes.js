/** The mailboxes that span every account, by id, in the order of their list. */
export const MAILBOXES = new Map([
  ['inbox', { name: 'Inbox', icon: 'file-tray-outline', hint: 'New mail appears here.' }],
  [
    'snoozed',
    {
      name: 'Snoozed',
      icon: 'alarm-outline',
      hint: 'Snooze a message to keep it out of your inbox until you need it.',
    },
  ],
  [
    'drafts',
    { name: 'Drafts', icon: 'document-outline', hint: 'Messages are saved here as you write.' },
  ],
  ['outbox', { name: 'Outbox', icon: 'arrow-up-circle-outline' }],
  ['sent', { name: 'Sent', icon: 'paper-plane-outline', hint: 'Mail that you send appears here.' }],
  [
    'archive',
    {
      name: 'Archive',
      icon: 'archive-outline',
      hint: 'Archive a message to keep it and clear your inbox.',
    },
  ],
  ['junk', { name: 'Junk', icon: 'ban-outline', hint: 'Mail marked as junk appears here.' }],
  ['trash', { name: 'Trash', icon: 'trash-outline', hint: 'Mail that you delete appears here.' }],
]);

/**
 * @param {string} folderId
 * @param {{id: string, name: string}[]} [folders] An account's other folders.
 * @returns {{name: string, icon: string, hint?: string}} `hint` describes the empty mailbox.
 */
export function getMailbox(folderId, folders = []) {
  return (
    MAILBOXES.get(folderId) ?? {
      name: folders.find(({ id }) => id === folderId)?.name ?? 'Folder',
      icon: 'folder-outline',
      hint: 'Move a message here to file it.',
    }
  );
}
