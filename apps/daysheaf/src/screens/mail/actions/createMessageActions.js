import { markMessages, moveMessages, snoozeMessages } from '@daysheaf/store/mail';
import { getMailbox } from '../mailboxes.js';

/**
 * Creates the actions that apply to `messages`, each `{icon, label, tone?, onPress}`. One that does
 * not apply is false. `file` takes a message out of the inbox, or back into it.
 * @param {object[]} messages
 * @param {object} handlers
 * @param {(change: {messages: object[], thunk: Function, result: string, closeMode?: string})
 *   => void} handlers.applyChange `result` completes the sentence "Message …".
 * @param {(sheet: {name: string, messages: object[]}) => void} handlers.openSheet
 * @returns {Record<'file' | 'delete' | 'read' | 'flag' | 'snooze' | 'unsnooze' | 'move' | 'junk' |
 *   'more', object | false>}
 */
export function createMessageActions(messages, { applyChange, openSheet }) {
  const isIn = (...folderIds) => messages.every(({ folderId }) => folderIds.includes(folderId));
  const unread = !messages.some((message) => message.unread);
  const flagged = !messages.every((message) => message.flagged);

  const createChange = (icon, label, change) => ({
    icon,
    label,
    onPress: () => applyChange({ messages, ...change }),
  });
  const createMove = (folderId, label, result) =>
    createChange(getMailbox(folderId).icon, label, {
      thunk: moveMessages(messages, folderId),
      result,
      closeMode: 'advance',
    });
  const createSheetAction = (icon, label, name) => ({
    icon,
    label,
    onPress: () => openSheet({ name, messages }),
  });

  return {
    file: isIn('archive', 'junk', 'trash')
      ? createMove('inbox', isIn('junk') ? 'Not junk' : 'Move to Inbox', 'moved to Inbox')
      : !isIn('sent', 'drafts') && createMove('archive', 'Archive', 'archived'),
    delete: !isIn('trash') && { ...createMove('trash', 'Delete', 'moved to Trash'), tone: 'error' },
    read: createChange(
      unread ? 'mail-unread-outline' : 'mail-open-outline',
      unread ? 'Mark as unread' : 'Mark as read',
      {
        thunk: markMessages(messages, { unread }),
        result: unread ? 'marked as unread' : 'marked as read',
        closeMode: unread ? 'close' : undefined,
      },
    ),
    flag: createChange(flagged ? 'flag-outline' : 'flag', flagged ? 'Flag' : 'Remove flag', {
      thunk: markMessages(messages, { flagged }),
      result: flagged ? 'flagged' : 'unflagged',
    }),
    snooze: isIn('inbox') && createSheetAction('alarm-outline', 'Snooze', 'snooze'),
    unsnooze:
      messages.every(({ snoozedUntil }) => snoozedUntil) &&
      createChange('file-tray-outline', 'End snooze', {
        thunk: snoozeMessages(messages, null),
        result: 'no longer snoozed',
      }),
    move: !isIn('drafts') && createSheetAction('folder-outline', 'Move', 'move'),
    junk: !isIn('junk', 'sent', 'drafts') && createMove('junk', 'Mark as junk', 'marked as junk'),
    more: createSheetAction('ellipsis-vertical', 'More actions', 'more'),
  };
}

/** @type {(actions: object, names: string[]) => object[]} The named actions that apply. */
export const pickActions = (actions, names) => names.map((name) => actions[name]).filter(Boolean);
