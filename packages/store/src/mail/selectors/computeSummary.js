import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { getFolderKey } from '../cache/folders.js';
import { mergeMessages } from '../messageLists.js';
import { selectEffects, selectFolders } from './cacheSelectors.js';
import { selectAccountMessages } from './selectAccountMessages.js';
import { selectIsSnoozed, selectSnoozedMessages } from './snoozeSelectors.js';
import { INBOX_VIEW } from './views.js';

const NEWEST_UNREAD_COUNT = 3;

function countUnread(state, accountId) {
  const serverCount = selectFolders(state, accountId).get('inbox')?.unreadCount ?? 0;
  const snoozedCount = selectSnoozedMessages(state, accountId).filter(
    (message) => message.unread && selectIsSnoozed(state, message),
  ).length;
  return Math.max(0, serverCount + selectEffects(state, accountId).unreadDifference - snoozedCount);
}

function listNewestUnread(state, accountId) {
  const messages = [];
  for (const message of selectAccountMessages(state, { ...INBOX_VIEW, accountId }, 0)) {
    if (message.unread && messages.push(message) === NEWEST_UNREAD_COUNT) break;
  }
  return messages;
}

/**
 * @param {object} state
 * @returns {object | null} What `selectMailSummary` gives, from the mail in memory.
 */
export function computeSummary(state) {
  const accountIds = selectMailAccounts(state).map(({ id }) => id);
  if (accountIds.length === 0) return null;
  const mapAccounts = (getValue) => Object.fromEntries(accountIds.map((id) => [id, getValue(id)]));
  const unreadCountsByAccount = mapAccounts((id) => countUnread(state, id));
  const newestUnread = mergeMessages(accountIds.map((id) => listNewestUnread(state, id)));
  return {
    unreadCount: Object.values(unreadCountsByAccount).reduce((sum, count) => sum + count),
    unreadCountsByAccount,
    newestUnread: newestUnread.slice(0, NEWEST_UNREAD_COUNT),
    accounts: mapAccounts((id) => ({
      syncedAt: selectFolders(state, id).get('inbox')?.syncedAt ?? null,
      failureReason: state.mail.failures.get(getFolderKey(id, 'inbox')) ?? null,
    })),
  };
}
