import { foldText, getOrCompute } from '@daysheaf/core';

const MESSAGES_PER_SLICE = 500;
const SLICE_DELAY_MS = 5;
const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_BIT_COUNT = 9;
const SIGNATURE_LENGTH = 2 ** HASH_BIT_COUNT / 8;

const textsByMessage = new WeakMap();
const indexesByList = new WeakMap();
const preparingMailboxes = new WeakSet();

// A Bloom filter of the trigrams of `texts`.
function createSignature(texts) {
  const bytes = new Array(SIGNATURE_LENGTH).fill(0);
  for (const text of texts) {
    for (let index = 0, trigram = 0; index < text.length; index += 1) {
      trigram = ((trigram << 8) | (text.charCodeAt(index) & 0xff)) & 0xffffff;
      const bitIndex = Math.imul(trigram, HASH_MULTIPLIER) >>> (32 - HASH_BIT_COUNT);
      if (index >= 2) bytes[bitIndex >> 3] |= 1 << (bitIndex & 7);
    }
  }
  return bytes;
}

// The text starts with its signature, by which most messages are ruled out without a scan.
function createSearchText({ subject, from, to, snippet }) {
  const people = [from, ...to].map(({ name, address }) => `${name} ${address}`);
  const text = foldText([subject, ...people, snippet].join(' '));
  return [String.fromCharCode(...createSignature([text])), text].join('');
}

// The signatures are copied side by side, because reading them from the texts misses the CPU's cache.
function extendIndex(messages, maxAddedCount) {
  const { texts, signatures } = getOrCompute(indexesByList, messages, () => ({
    texts: [],
    signatures: new Uint8Array(messages.length * SIGNATURE_LENGTH),
  }));
  let addedCount = 0;
  const createText = (message) => {
    addedCount += 1;
    return createSearchText(message);
  };
  while (texts.length < messages.length && addedCount < maxAddedCount) {
    const text = getOrCompute(textsByMessage, messages[texts.length], createText);
    for (let offset = 0; offset < SIGNATURE_LENGTH; offset += 1) {
      signatures[texts.length * SIGNATURE_LENGTH + offset] = text.charCodeAt(offset);
    }
    texts.push(text);
  }
  return { texts, signatures };
}

/**
 * @param {object[]} messages
 * @param {string[]} words From `listWords`.
 * @returns {object[]} Those with every word in their subject, names, addresses or snippet.
 */
export function searchMessages(messages, words) {
  if (words.length === 0) return messages;
  const { texts, signatures } = extendIndex(messages, Infinity);
  const masks = createSignature(words).flatMap((bits, offset) => (bits ? { bits, offset } : []));
  function isMatch(index) {
    for (const { bits, offset } of masks) {
      if ((signatures[index * SIGNATURE_LENGTH + offset] & bits) !== bits) return false;
    }
    for (const word of words) {
      if (!texts[index].includes(word, SIGNATURE_LENGTH)) return false;
    }
    return true;
  }

  const matches = [];
  for (let index = 0; index < texts.length; index += 1) {
    if (isMatch(index)) matches.push(messages[index]);
  }
  return matches;
}

/**
 * Folds the text of a mailbox's headers in slices, so that the first search does not have to.
 * @param {{folders: Map<string, {messages: object[]}>}} mailbox
 */
export function prepareSearch(mailbox) {
  const findUnpreparedFolder = () =>
    [...mailbox.folders.values()].find(
      ({ messages }) =>
        messages.length > MESSAGES_PER_SLICE &&
        indexesByList.get(messages)?.texts.length !== messages.length,
    );
  if (preparingMailboxes.has(mailbox) || !findUnpreparedFolder()) return;
  preparingMailboxes.add(mailbox);
  setTimeout(() => {
    preparingMailboxes.delete(mailbox);
    const folder = findUnpreparedFolder();
    if (folder) extendIndex(folder.messages, MESSAGES_PER_SLICE);
    prepareSearch(mailbox);
  }, SLICE_DELAY_MS);
}
