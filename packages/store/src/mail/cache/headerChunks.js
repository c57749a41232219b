import { parseCachedValue } from '../../calendar/provider/eventCache.js';
import { MAX_VALUE_LENGTH } from '../../persistence/storageFormat.js';
import { createMessage } from '../messageLists.js';

/** @typedef {{id: string, messages: object[]}} Chunk Consecutive messages. It is never rewritten. */

const MAX_MESSAGE_COUNT = 100;

const serializeMessage = ({ key, accountId, ...header }) => JSON.stringify(header);

/** @type {(chunk: Chunk) => string} */
export const serializeChunk = ({ messages }) => `[${messages.map(serializeMessage)}]`;

/** @type {(header: unknown) => boolean} */
export const isStoredHeader = (header) =>
  typeof header?.reference === 'string' && Boolean(header.from) && Array.isArray(header.to);

/**
 * @param {string} accountId
 * @param {string | null} text
 * @returns {object[] | null} The messages, or null if `text` is missing or unreadable.
 */
export function parseChunk(accountId, text) {
  const headers = parseCachedValue(text);
  if (!Array.isArray(headers) || !headers.every(isStoredHeader)) return null;
  return headers.map((header) => createMessage(accountId, header));
}

// From the end, so that the chunk with room is the one that new mail joins.
function splitMessages(messages) {
  const groups = [];
  let length = Infinity;
  for (const message of messages.toReversed()) {
    const messageLength = serializeMessage(message).length + ','.length;
    length += messageLength;
    if (length >= MAX_VALUE_LENGTH || groups[0].length === MAX_MESSAGE_COUNT) {
      groups.unshift([]);
      length = messageLength;
    }
    groups[0].unshift(message);
  }
  return groups;
}

/**
 * Divides messages into chunks, keeping each of `formerChunks` whose messages are unchanged.
 * @param {object[]} messages
 * @param {Chunk[]} formerChunks
 * @param {() => string} createId
 * @returns {Chunk[]}
 */
export function planChunks(messages, formerChunks, createId) {
  const chunksByFirstMessage = new Map(formerChunks.map((chunk) => [chunk.messages[0], chunk]));
  const chunks = [];
  let startIndex = 0;

  function addNewChunks(endIndex) {
    for (const group of splitMessages(messages.slice(startIndex, endIndex))) {
      chunks.push({ id: createId(), messages: group });
    }
  }

  for (let index = 0; index < messages.length; index += 1) {
    const chunk = chunksByFirstMessage.get(messages[index]);
    if (!chunk?.messages.every((message, offset) => message === messages[index + offset])) continue;
    const endIndex = index + chunk.messages.length;
    const fitsIntoNewChunk = index > startIndex && endIndex - startIndex <= MAX_MESSAGE_COUNT;
    if (!fitsIntoNewChunk) {
      addNewChunks(index);
      chunks.push(chunk);
      startIndex = endIndex;
    }
    index = endIndex - 1;
  }
  addNewChunks(messages.length);
  return chunks;
}
