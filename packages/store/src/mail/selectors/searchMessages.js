import { getOrCompute } from '@daysheaf/core';

const MESSAGES_PER_SLICE = 1_000;
const SLICE_DELAY_MS = 10;
// Letters that Unicode does not decompose.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_PATTERN = /[\u0300-\u036f]|[ßæœøłđıς’]/g;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

const textsByMessage = new WeakMap();
const textsByList = new WeakMap();
const preparingMailboxes = new WeakSet();

/** @type {(text: string) => string} In lower case and without diacritics. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, (letter) => BASE_LETTERS[letter] ?? '');
}

/** @type {(query: string | undefined) => string[]} */
export const listWords = (query = '') => foldText(query).split(/\s+/).filter(Boolean);

function createSearchText({ subject, from, to, snippet }) {
  const people = [from, ...to].map(({ name, address }) => `${name} ${address}`);
  return foldText([subject, ...people, snippet].join(' '));
}

function extendTexts(messages, maxAddedCount) {
  const texts = getOrCompute(textsByList, messages, () => []);
  let addedCount = 0;
  const createText = (message) => {
    addedCount += 1;
    return createSearchText(message);
  };
  while (texts.length < messages.length && addedCount < maxAddedCount) {
    texts.push(getOrCompute(textsByMessage, messages[texts.length], createText));
  }
  return texts;
}

/**
 * @param {object[]} messages
 * @param {string[]} words From `listWords`.
 * @returns {object[]} Those with every word in their subject, names, addresses or snippet.
 */
export function searchMessages(messages, words) {
  if (words.length === 0) return messages;
  const texts = extendTexts(messages, Infinity);
  // The longest word is the likeliest to be absent.
  const sortedWords = [...words].sort((left, right) => right.length - left.length);
  return messages.filter((message, index) =>
    sortedWords.every((word) => texts[index].includes(word)),
  );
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
        textsByList.get(messages)?.length !== messages.length,
    );
  if (preparingMailboxes.has(mailbox) || !findUnpreparedFolder()) return;
  preparingMailboxes.add(mailbox);
  setTimeout(() => {
    preparingMailboxes.delete(mailbox);
    const folder = findUnpreparedFolder();
    if (folder) extendTexts(folder.messages, MESSAGES_PER_SLICE);
    prepareSearch(mailbox);
  }, SLICE_DELAY_MS);
}
