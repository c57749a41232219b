import { SNOOZED_FOLDER_ID } from '../cache/folders.js';
import { getMessageKey, hasSameItems, isDiscardFolder, NO_MESSAGES } from '../messageLists.js';
import {
  selectCachedLists,
  selectEffects,
  selectFolders,
  selectKnownCopies,
} from './cacheSelectors.js';
import { memoizeSelector } from './memoizeSelector.js';
import { selectCurrentCopies } from './selectAccountMessages.js';
import { selectSnoozedMessages } from './snoozeSelectors.js';

/** @typedef {{accountId: string, reference: string, folderId: string}} Link */

const NO_BODY = Object.freeze({ body: null, failureReason: null });

const getLinkKey = (link) => `${getMessageKey(link)} ${link.folderId}`;

const listInputs = (state, { accountId }) => [
  state.mail.results,
  selectEffects(state, accountId),
  selectSnoozedMessages(state, accountId),
  ...selectCachedLists(state, accountId),
];

/** @type {(state: object, link: Link) => object | null} The message, wherever it is now. */
export const selectMessage = memoizeSelector({
  getKey: getLinkKey,
  getInputs: listInputs,
  compute(state, link) {
    const key = getMessageKey(link);
    const predictedCopies = selectEffects(state, link.accountId).copiesByKey.get(key);
    const [knownCopy] = predictedCopies?.length ? predictedCopies : selectKnownCopies(state, link);
    if (!knownCopy) return null;
    const copies = selectCurrentCopies(state, knownCopy);
    const message = copies.find(({ folderId }) => folderId === link.folderId) ?? knownCopy;
    if (message.folderId !== 'inbox') return message;
    return (
      selectSnoozedMessages(state, link.accountId).find((other) => other.key === key) ?? message
    );
  },
});

/** @type {(state: object, link: Link) => {body: object | null, failureReason: string | null}} */
export const selectMessageBody = (state, link) =>
  state.mail.bodies.get(getMessageKey(link)) ?? NO_BODY;

/** @type {(message: object) => string} The key of the server's listing of its conversation. */
export const getThreadKey = ({ accountId, threadId }) => `thread/${accountId}/${threadId}`;

function listThreadMessages(state, message) {
  const { accountId, threadId } = message;
  const isInThread = (other) => other.threadId === threadId;
  const cachedMessages = [...selectFolders(state, accountId)]
    .filter(([folderId]) => folderId !== SNOOZED_FOLDER_ID)
    .flatMap(([, { messages }]) => messages.filter(isInThread));
  return [
    ...cachedMessages,
    ...[...selectEffects(state, accountId).copiesByKey.values()].flat().filter(isInThread),
    ...(state.mail.results.get(getThreadKey(message))?.messages ?? []),
  ]
    .flatMap((other) => selectCurrentCopies(state, other))
    .filter(({ folderId }) => !isDiscardFolder(folderId) && folderId !== 'drafts');
}

/** @type {(state: object, link: Link) => object[]} Oldest first, with the message itself. */
export const selectConversation = memoizeSelector({
  getKey: getLinkKey,
  getInputs: listInputs,
  compute(state, link) {
    const message = selectMessage(state, link);
    if (!message) return NO_MESSAGES;
    const messages = [message, ...(message.threadId ? listThreadMessages(state, message) : [])];
    const messagesByKey = new Map(messages.reverse().map((other) => [other.key, other]));
    return [...messagesByKey.values()].sort(
      (left, right) => left.receivedAt - right.receivedAt || (left.key < right.key ? -1 : 1),
    );
  },
  isSame: hasSameItems,
});
