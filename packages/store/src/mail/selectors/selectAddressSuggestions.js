import { foldText, getOrCompute, listWords } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { isDiscardFolder } from '../messageLists.js';
import { selectFolders } from './cacheSelectors.js';
import { memoizeSelector } from './memoizeSelector.js';

const MAX_SUGGESTION_COUNT = 6;
const MAX_SCANNED_MESSAGE_COUNT = 5_000;
const SCORES = { recipient: 100, sender: 5, otherRecipient: 1 };
const UNATTENDED_PATTERN = /^(no|do-?not)[-_.]?reply|^mailer-daemon@/;

const contactsByList = new WeakMap();

function listContacts(messages, ownAddress) {
  const contacts = new Map();
  function addContact({ name, address }, score) {
    const key = address.toLowerCase();
    if (key === ownAddress) return;
    const contact = getOrCompute(contacts, key, () => ({ key, name, address, score: 0 }));
    contact.name ||= name;
    contact.score += score;
  }

  for (const { folderId, from, to } of messages.slice(0, MAX_SCANNED_MESSAGE_COUNT)) {
    addContact(from, SCORES.sender);
    const score = folderId === 'sent' ? SCORES.recipient : SCORES.otherRecipient;
    for (const recipient of to) addContact(recipient, score);
  }
  return [...contacts.values()]
    .filter(({ key }) => key.includes('@') && !UNATTENDED_PATTERN.test(key))
    .map((contact) => ({ ...contact, text: foldText(` ${contact.name} ${contact.address}`) }));
}

function listSuggestions(state, text) {
  const words = listWords(text);
  if (words.length === 0) return [];
  const matches = new Map();
  for (const { id, address } of selectMailAccounts(state)) {
    for (const [folderId, { messages }] of selectFolders(state, id)) {
      if (isDiscardFolder(folderId)) continue;
      const contacts = getOrCompute(contactsByList, messages, () =>
        listContacts(messages, address.toLowerCase()),
      );
      for (const contact of contacts) {
        if (!words.every((word) => contact.text.includes(word))) continue;
        const match = getOrCompute(matches, contact.key, () => ({ ...contact, score: 0 }));
        match.name ||= contact.name;
        match.score += contact.score;
        match.isPrefix ||= words.every((word) => contact.text.includes(` ${word}`));
      }
    }
  }
  return [...matches.values()]
    .sort((left, right) => right.isPrefix - left.isPrefix || right.score - left.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, address }) => ({ name, address }));
}

/**
 * Selects addresses in cached mail that match `text`: first those where it starts a word, then
 * those that the user has written to most.
 * @type {(state: object, text: string) => {name: string, address: string}[]}
 */
export const selectAddressSuggestions = memoizeSelector({
  getKey: (text) => text,
  getInputs: (state) => [selectMailAccounts(state), state.mail.folders],
  compute: listSuggestions,
  isSame: isEqual,
});
