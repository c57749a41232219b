import { selectMailAccounts } from '@daysheaf/store';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MAILBOXES } from '../mailboxes.js';

/**
 * Keeps the mailbox and the filters in the route. A link to a folder of a disconnected account
 * opens the inbox.
 * @param {string} query Stays out of the URL, which the browser's history keeps.
 * @returns {[object, (changes: object) => void]} The store's `View`, and its setter.
 */
export function useMailView(query) {
  const navigation = useNavigation();
  const { folder = 'inbox', account, filter } = useRoute().params ?? {};
  const accountId = useSelector(
    (state) => selectMailAccounts(state).find(({ id }) => id === account)?.id ?? null,
  );
  const folderId = accountId || MAILBOXES.has(folder) ? folder : 'inbox';
  const view = useMemo(
    () => ({ folderId, accountId, isUnreadOnly: filter === 'unread', query }),
    [folderId, accountId, filter, query],
  );

  const changeView = (changes) => {
    const leavesFolder = 'accountId' in changes && !MAILBOXES.has(folderId);
    const next = { ...view, ...(leavesFolder && { folderId: 'inbox' }), ...changes };
    navigation.replaceParams({
      ...(next.folderId !== 'inbox' && { folder: next.folderId }),
      ...(next.accountId && { account: next.accountId }),
      ...(next.isUnreadOnly && { filter: 'unread' }),
    });
  };
  return [view, changeView];
}
