import { getOrCompute } from '@daysheaf/core';
import { findPrefixLength } from '../findPrefixLength.js';

/**
 * A `MailHeader` with `accountId`, a `key` that survives a move, and perhaps `snoozedUntil`.
 * @typedef {object} Message
 */

const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

const variantsByMessage = new WeakMap();

export const NO_MESSAGES = Object.freeze([]);

/** @type {(link: {accountId: string, reference: string}) => string} */
export const getMessageKey = ({ accountId, reference }) => `${accountId}/${reference}`;

/** @type {(folderId: string) => boolean} */
export const isDiscardFolder = (folderId) => folderId === 'junk' || folderId === 'trash';

/**
 * @param {{accountId: string, reference: string}} link
 * @returns {string} The FNV-1a hash of the message's key, which is a valid record id.
 */
export function hashMessageKey(link) {
  let hash = FNV_OFFSET_BASIS;
  for (const character of getMessageKey(link)) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.codePointAt(0))) * FNV_PRIME);
  }
  return hash.toString(36);
}

/**
 * @param {string} accountId
 * @param {object} header
 * @returns {Message} Every message has the same shape, which keeps scans of a list fast.
 */
export function createMessage(accountId, header) {
  return {
    key: getMessageKey({ accountId, reference: header.reference }),
    accountId,
    id: header.id,
    reference: header.reference,
    folderId: header.folderId,
    threadId: header.threadId,
    from: header.from,
    to: header.to,
    subject: header.subject,
    snippet: header.snippet,
    receivedAt: header.receivedAt,
    unread: header.unread,
    flagged: header.flagged,
    hasAttachments: header.hasAttachments,
  };
}

/** @type {(message: Message) => object} The `MailTarget` of a message or a link. */
export const createTarget = ({ reference, folderId, id }) => ({
  reference,
  folderId,
  ...(id && { id }),
});

/**
 * @param {Message} message
 * @param {object} changes
 * @returns {Message} The same object for the same arguments, so that its row does not render again.
 */
export function changeMessage(message, changes) {
  if (Object.entries(changes).every(([name, value]) => message[name] === value)) return message;
  const variants = getOrCompute(variantsByMessage, message, () => new Map());
  return getOrCompute(variants, JSON.stringify(changes), () => ({ ...message, ...changes }));
}

/** @type {(message: Message) => number} */
export const getListTime = (message) => message.snoozedUntil ?? message.receivedAt;

/** @type {(left: Message, right: Message) => number} Newest first; zero for copies of a message. */
export const compareMessages = (left, right) =>
  getListTime(right) - getListTime(left) ||
  Number(left.key < right.key) - Number(left.key > right.key);

/** @type {(messages: Message[], since: number) => Message[]} `messages` must be sorted. */
export function takeSince(messages, since) {
  const count = findPrefixLength(messages, (message) => getListTime(message) >= since);
  return since === 0 || count === messages.length ? messages : messages.slice(0, count);
}

const findRange = (messages, newest, oldest = newest) => [
  findPrefixLength(messages, (other) => compareMessages(other, newest) < 0),
  findPrefixLength(messages, (other) => compareMessages(other, oldest) <= 0),
];

/** @type {(messages: Message[], message: Message) => Message[]} `messages` must be sorted. */
export const findCopies = (messages, message) => messages.slice(...findRange(messages, message));

/** @type {(messages: Message[], removedMessages: Message[]) => Message[]} `messages` must be sorted. */
export function removeCopies(messages, removedMessages) {
  let remainingMessages = messages;
  for (const { key, receivedAt } of removedMessages) {
    const [start, end] = findRange(remainingMessages, { key, receivedAt });
    if (start === end) continue;
    if (remainingMessages === messages) remainingMessages = messages.slice();
    remainingMessages.splice(start, end - start);
  }
  return remainingMessages;
}

function mergePair(left, right) {
  const merged = [];
  let previous;
  for (let leftIndex = 0, rightIndex = 0; leftIndex + rightIndex < left.length + right.length;) {
    const isLeftNext =
      rightIndex === right.length ||
      (leftIndex < left.length && compareMessages(left[leftIndex], right[rightIndex]) <= 0);
    const message = isLeftNext ? left[leftIndex++] : right[rightIndex++];
    if (!previous || compareMessages(previous, message) !== 0) merged.push(message);
    previous = message;
  }
  return merged;
}

/**
 * @param {Message[][]} lists Each is sorted.
 * @returns {Message[]} Sorted, with only the first copy of each message.
 */
export function mergeMessages(lists) {
  const filledLists = lists.filter((list) => list.length > 0);
  if (filledLists.length <= 2) return mergePair(filledLists[0] ?? [], filledLists[1] ?? []);
  const middle = filledLists.length >> 1;
  return mergePair(
    mergeMessages(filledLists.slice(0, middle)),
    mergeMessages(filledLists.slice(middle)),
  );
}

// The first and last message of the part of each list that the other lacks.
function listChangedEnds(before, after) {
  if (before === after) return [];
  const maxCount = Math.min(before.length, after.length);
  let prefixCount = 0;
  let suffixCount = 0;
  while (prefixCount < maxCount && before[prefixCount] === after[prefixCount]) prefixCount += 1;
  while (
    prefixCount + suffixCount < maxCount &&
    before[before.length - 1 - suffixCount] === after[after.length - 1 - suffixCount]
  ) {
    suffixCount += 1;
  }
  return [before, after]
    .filter(({ length }) => length > prefixCount + suffixCount)
    .flatMap((list) => [list[prefixCount], list.at(-1 - suffixCount)]);
}

/**
 * Gives the result of `mergeMessages(lists)`, merging only the range in which a list has changed.
 * @param {Message[][]} lists
 * @param {Message[][]} formerLists
 * @param {Message[]} formerResult
 * @returns {Message[]}
 */
export function mergeChangedRange(lists, formerLists, formerResult) {
  if (lists.length !== formerLists.length) return mergeMessages(lists);
  const ends = lists
    .flatMap((list, index) => listChangedEnds(formerLists[index], list))
    .sort(compareMessages);
  if (ends.length === 0) return formerResult;
  const findChangedRange = (list) => findRange(list, ends[0], ends.at(-1));
  const merged = mergeMessages(lists.map((list) => list.slice(...findChangedRange(list))));
  const [start, end] = findChangedRange(formerResult);
  if (hasSameItems(merged, formerResult.slice(start, end))) return formerResult;
  return formerResult.slice(0, start).concat(merged, formerResult.slice(end));
}

/** @type {(left: unknown[], right: unknown[]) => boolean} */
export const hasSameItems = (left, right) =>
  left === right ||
  (left.length === right.length && left.every((item, index) => item === right[index]));
