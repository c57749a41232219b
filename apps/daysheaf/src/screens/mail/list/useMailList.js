import { selectMailList, selectMessage } from '@daysheaf/store/mail';
import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

/**
 * Lists a view. The unread filter keeps the open message, although opening it has marked it read.
 * @param {object} view
 * @returns {object} The result of `selectMailList`, with the open message's key as `openKey`.
 */
export function useMailList(view) {
  const list = useSelector((state) => selectMailList(state, view));
  const params = useNavigationState((state) => state.routes[1]?.params);
  const { id: accountId, reference, folder: folderId } = params ?? {};
  const openMessage = useSelector(
    (state) => reference && selectMessage(state, { accountId, reference, folderId }),
  );
  const isFilteredOut =
    view.isUnreadOnly &&
    openMessage?.unread === false &&
    openMessage.folderId === view.folderId &&
    [null, accountId].includes(view.accountId);
  const keptMessage = isFilteredOut ? openMessage : null;

  const messages = useMemo(() => {
    if (!keptMessage) return list.messages;
    const index = list.messages.findLastIndex((other) => other.receivedAt > keptMessage.receivedAt);
    return list.messages.toSpliced(index + 1, 0, keptMessage);
  }, [list.messages, keptMessage]);
  return { ...list, messages, openKey: openMessage?.key };
}
