import { coversMessage, SNOOZED_FOLDER_ID } from './cache/folders.js';
import { changeMessage, findCopies, isDiscardFolder } from './messageLists.js';

/** @typedef {import('./messageLists.js').Message} Message */

/** The callable of marks and moves. Their `summary` holds the `changes` and the `messages`. */
export const MAIL_COMMAND_FUNCTION = 'runMailCommand';

/**
 * @param {Map<string, object>} folders
 * @param {Message} message
 * @returns {Message[]} The cached copies of `message`, at most one for each folder.
 */
export function listCachedCopies(folders, message) {
  const copies = [];
  for (const [folderId, { messages }] of folders) {
    const [copy] = findCopies(messages, message);
    const isOutdated =
      folderId === SNOOZED_FOLDER_ID && coversMessage(folders.get('inbox'), message);
    if (copy && !isOutdated && copies.every((other) => other.folderId !== copy.folderId)) {
      copies.push(copy);
    }
  }
  return copies;
}

// Gmail's folders are labels. Junk and trash hide the others, and Archive is the lack of some.
function moveGmailCopies(copies, copy, { sourceId, destinationId }) {
  if (isDiscardFolder(destinationId)) return [changeMessage(copy, { folderId: destinationId })];
  const isFixed = (id) => id === 'sent' || id === 'drafts';
  const isRemoved = (id) =>
    id === sourceId || isDiscardFolder(id) || (id === 'inbox' && destinationId === 'archive');
  const keptIds = copies
    .map(({ folderId }) => folderId)
    .filter((id) => isFixed(id) || !isRemoved(id));
  const folderIds = new Set([destinationId, ...keptIds, 'archive']);
  if ([...folderIds].some((id) => id === 'inbox' || isFixed(id))) folderIds.delete('archive');
  return [...folderIds].map(
    (folderId) =>
      copies.find((other) => other.folderId === folderId) ?? changeMessage(copy, { folderId }),
  );
}

/**
 * Predicts what a command does to one of its messages. Repeating it changes nothing more.
 * @param {Message[]} copies The message in each folder that lists it.
 * @param {{message: Message, changes: object, isGmail: boolean}} effect
 * @returns {Message[]}
 */
export function applyEffect(copies, { message, changes, isGmail }) {
  const isSource = (copy) => copy.folderId === message.folderId;
  if (!changes.folderId) {
    return copies.map((copy) => (isGmail || isSource(copy) ? changeMessage(copy, changes) : copy));
  }
  const isDestination = (copy) => copy.folderId === changes.folderId;
  const copy = copies.find(isSource) ?? copies.find(isDestination) ?? message;
  if (isGmail) {
    return moveGmailCopies(copies, copy, {
      sourceId: message.folderId,
      destinationId: changes.folderId,
    });
  }
  const otherCopies = copies.filter((other) => !isSource(other) && !isDestination(other));
  return [changeMessage(copy, changes), ...otherCopies];
}

const countUnreadInInbox = (copies) =>
  Number(copies.some(({ folderId, unread }) => folderId === 'inbox' && unread));

/**
 * @param {Map<string, object>} folders An account's cache.
 * @param {object[]} commands The account's commands, oldest first.
 * @param {boolean} isGmail
 * @returns {{copiesByKey: Map<string, Message[]>, unreadDifference: number}} Where each affected
 *   message will be, and how the server's unread count of the inbox will change.
 */
export function predictEffects(folders, commands, isGmail) {
  const copiesByKey = new Map();
  let unreadDifference = 0;

  function listInitialCopies(message) {
    const copies = listCachedCopies(folders, message);
    const isKnown =
      coversMessage(folders.get(message.folderId), message) ||
      copies.some(({ folderId }) => folderId === message.folderId);
    return isKnown ? copies : [message, ...copies];
  }

  for (const { id, summary } of commands) {
    const isCounted = folders.get('inbox')?.reflectedCommandIds.includes(id);
    for (const message of summary.messages) {
      const before = copiesByKey.get(message.key) ?? listInitialCopies(message);
      const after = applyEffect(before, { message, changes: summary.changes, isGmail });
      copiesByKey.set(message.key, after);
      if (!isCounted) unreadDifference += countUnreadInInbox(after) - countUnreadInInbox(before);
    }
  }
  return { copiesByKey, unreadDifference };
}
