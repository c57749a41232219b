import { selectMailAccounts, selectUsableAccount } from '../../accounts/accountSelectors.js';
import { selectRecord } from '../../records/recordSelectors.js';
import { coversMessage } from '../cache/folders.js';
import { listCachedCopies, predictEffects } from '../commandEffects.js';
import { getMessageKey, hasSameItems } from '../messageLists.js';
import { memoizeSelector } from './memoizeSelector.js';

const NO_FOLDERS = new Map();

/** @type {(state: object, accountId: string) => Map<string, object>} */
export const selectFolders = (state, accountId) => state.mail.folders.get(accountId) ?? NO_FOLDERS;

/** @type {(state: object, accountId: string) => object[][]} The messages of each cached folder. */
export const selectCachedLists = (state, accountId) =>
  Array.from(selectFolders(state, accountId).values(), ({ messages }) => messages);

/** @type {(state: object, view: {accountId: string | null}) => object[]} */
export const selectViewAccounts = (state, { accountId }) =>
  selectMailAccounts(state).filter(({ id }) => !accountId || id === accountId);

/** @type {(state: object, accountId: string) => boolean} */
export const selectIsGmail = (state, accountId) =>
  selectRecord(state, 'accounts', accountId)?.provider === 'google';

/** @type {(state: object, accountId: string) => boolean} Whether the server would answer. */
export function selectCanRead(state, accountId) {
  const account = selectUsableAccount(state, accountId);
  return Boolean(account) && account.status !== 'needsReauth';
}

const listPredictedCopies = ({ copiesByKey }) => [...copiesByKey].flat(2);

/** @type {(state: object, accountId: string) => ReturnType<typeof predictEffects>} */
export const selectEffects = memoizeSelector({
  getKey: (accountId) => accountId,
  getInputs: (state, accountId) => [selectFolders(state, accountId), state.mail.commands],
  compute: (state, accountId) =>
    predictEffects(
      selectFolders(state, accountId),
      state.mail.commands.filter((command) => command.accountId === accountId),
      selectIsGmail(state, accountId),
    ),
  isSame: (left, right) =>
    left.unreadDifference === right.unreadDifference &&
    hasSameItems(listPredictedCopies(left), listPredictedCopies(right)),
});

/**
 * @param {object} state
 * @param {{accountId: string, reference: string, receivedAt?: number}} link
 * @returns {object[]} What the device knows of a message, without predicted effects: its cached
 *   copies, then those of the latest results. Results that the cache contradicts come last.
 */
export function selectKnownCopies(state, link) {
  const { accountId, reference } = link;
  const findMessage = (messages) => messages.find((message) => message.reference === reference);
  const folders = selectFolders(state, accountId);
  const resultCopies = [...state.mail.results.values()]
    .filter((result) => result.accountId === accountId)
    .flatMap(({ messages }) => findMessage(messages) ?? [])
    .reverse();

  const sample = resultCopies[0] ?? { key: getMessageKey(link), receivedAt: link.receivedAt };
  let cachedCopies = sample.receivedAt === undefined ? [] : listCachedCopies(folders, sample);
  if (cachedCopies.length === 0) {
    const message = selectCachedLists(state, accountId).map(findMessage).find(Boolean);
    cachedCopies = message ? listCachedCopies(folders, message) : [];
  }
  const getRank = (copy) => Number(coversMessage(folders.get(copy.folderId), copy));
  return [...cachedCopies, ...resultCopies.sort((left, right) => getRank(left) - getRank(right))];
}
