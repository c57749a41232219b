import { mailSnoozeCollection } from '@daysheaf/core';
import { selectClock } from '../../clock/clockSlice.js';
import { selectRecords } from '../../records/recordSelectors.js';
import { coversMessage, SNOOZED_FOLDER_ID } from '../cache/folders.js';
import {
  changeMessage,
  compareMessages,
  getMessageKey,
  hasSameItems,
  NO_MESSAGES,
} from '../messageLists.js';
import { selectEffects, selectFolders } from './cacheSelectors.js';
import { memoizeSelector } from './memoizeSelector.js';

const getReference = ({ reference }) => reference;
const mapByReference = (messages) =>
  new Map(messages.map((message) => [message.reference, message]));

/** @type {(state: object) => object[]} */
export const selectSnoozes = (state) => selectRecords(state, mailSnoozeCollection.name);

/** @type {(state: object, accountId: string) => object[]} */
export const selectAccountSnoozes = (state, accountId) =>
  selectSnoozes(state).filter((snooze) => snooze.accountId === accountId);

/** @type {(state: object, accountId: string) => Map<string, object>} Snoozed ones, by reference. */
export const selectCachedInboxCopies = memoizeSelector({
  getKey: (accountId) => accountId,
  getInputs: (state, accountId) => [
    selectFolders(state, accountId).get('inbox')?.messages,
    ...selectAccountSnoozes(state, accountId).map(getReference),
  ],
  compute(state, accountId) {
    const references = new Set(selectAccountSnoozes(state, accountId).map(getReference));
    const messages = selectFolders(state, accountId).get('inbox')?.messages ?? NO_MESSAGES;
    return mapByReference(messages.filter(({ reference }) => references.has(reference)));
  },
});

function listSnoozedMessages(state, accountId) {
  const snoozes = selectAccountSnoozes(state, accountId);
  if (snoozes.length === 0) return NO_MESSAGES;
  const folders = selectFolders(state, accountId);
  const cachedCopies = selectCachedInboxCopies(state, accountId);
  const otherCopies = mapByReference(
    [...state.mail.results.values()]
      .filter((result) => result.accountId === accountId)
      .concat(folders.get(SNOOZED_FOLDER_ID) ?? [])
      .flatMap(({ messages }) => messages)
      .filter((message) => !coversMessage(folders.get('inbox'), message)),
  );
  const { copiesByKey } = selectEffects(state, accountId);
  return snoozes
    .flatMap((snooze) => {
      const knownCopy = cachedCopies.get(snooze.reference) ?? otherCopies.get(snooze.reference);
      return (copiesByKey.get(getMessageKey(snooze)) ?? [knownCopy])
        .filter((copy) => copy?.folderId === 'inbox')
        .map((copy) => changeMessage(copy, { snoozedUntil: snooze.until }));
    })
    .sort(compareMessages);
}

/**
 * Selects an account's inbox messages that have a snooze, whether or not its time has come.
 * @type {(state: object, accountId: string) => object[]} Sorted, with `snoozedUntil`.
 */
export const selectSnoozedMessages = memoizeSelector({
  getKey: (accountId) => accountId,
  getInputs: (state, accountId) => [
    selectSnoozes(state),
    selectFolders(state, accountId).get('inbox')?.messages,
    selectFolders(state, accountId).get(SNOOZED_FOLDER_ID)?.messages,
    selectEffects(state, accountId),
    state.mail.results,
  ],
  compute: listSnoozedMessages,
  isSame: hasSameItems,
});

/** @type {(state: object, message: object) => boolean} Whether the inbox hides it. */
export const selectIsSnoozed = (state, { snoozedUntil }) => snoozedUntil > selectClock(state).nowMs;
