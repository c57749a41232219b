import { LIMITS } from '@daysheaf/config';
import { loadMoreMail, preloadMessage, selectDrafts, watchMailView } from '@daysheaf/store/mail';
import { Button, ListRow, Spinner } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSelection } from '../../../shared/useSelection.js';
import { useMessageActions } from '../actions/useMessageActions.js';
import { useAccountBadges } from '../useAccountBadges.js';
import { usePublishListedMessages } from '../useCloseChangedMessage.js';
import DraftRow from './DraftRow.js';
import EmptyMailbox from './EmptyMailbox.js';
import MessageRow from './MessageRow.js';
import SelectionBar from './SelectionBar.js';
import { useMailList } from './useMailList.js';

const ROW_HEIGHT = 90;
const PRELOAD_DELAY_MS = 100;
const FOOTER_ROW = { key: 'footer', type: 'footer' };

function listDraftRows(drafts, { folderId, accountId, isUnreadOnly, query }) {
  if (folderId !== 'drafts' || isUnreadOnly || query) return [];
  return drafts
    .filter((draft) => !accountId || draft.accountId === accountId)
    .map((draft) => ({ key: draft.id, type: 'draft', draft }));
}

// Archiving the open message opens the next one.
function usePreloadNextMessage(messages, openKey) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!openKey) return undefined;
    const timer = setTimeout(() => {
      const nextMessage = messages[messages.findIndex(({ key }) => key === openKey) + 1];
      if (nextMessage) dispatch(preloadMessage(nextMessage));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, messages, openKey]);
}

/** The messages of a view, which refresh while the screen is visible. */
const MailboxContent = ({ view, mailbox, isRefreshing, onRefresh }) => {
  const dispatch = useDispatch();
  const badges = useAccountBadges();
  const drafts = useSelector(selectDrafts);
  const { messages, openKey, hasMore, isLoading, isSearchingServers } = useMailList(view);
  const selection = useSelection(messages, view);
  const { selectedItems: selectedMessages, selectedKeys, toggleKey, clearSelection } = selection;
  const { getActions, actionSheet } = useMessageActions(clearSelection);
  usePublishListedMessages(messages);
  usePreloadNextMessage(messages, openKey);

  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? dispatch(watchMailView(view)) : undefined),
    [dispatch, isFocused, view],
  );

  const isBusy = isLoading || isSearchingServers;
  const hasFooter = hasMore || (isBusy && messages.length > 0 && view.query !== '');
  const rows = useMemo(
    () => listDraftRows(drafts, view).concat(messages, hasFooter ? FOOTER_ROW : []),
    [drafts, view, messages, hasFooter],
  );
  const loadMore = () => hasMore && dispatch(loadMoreMail(view));
  const getBadge = ({ accountId }) => (Object.keys(badges).length > 1 ? badges[accountId] : null);

  const renderRow = (row) => {
    if (row.type === 'draft') return <DraftRow draft={row.draft} badge={getBadge(row.draft)} />;
    if (row.type === 'footer') {
      if (!isBusy) return <Button variant="plain" label="Show older mail" onPress={loadMore} />;
      const description = view.query ? 'Searching older mail' : 'Fetching older mail';
      return <ListRow leading={<Spinner />} description={description} />;
    }
    return (
      <MessageRow
        message={row}
        listFolderId={view.folderId}
        badge={getBadge(row)}
        isCurrent={row.key === openKey}
        isSelected={selectedMessages.length > 0 ? selectedKeys.has(row.key) : undefined}
        getActions={getActions}
        onToggle={toggleKey}
      />
    );
  };

  return (
    <>
      {rows.length === 0 || (isBusy && rows[0] === FOOTER_ROW) ? (
        <EmptyMailbox view={view} mailbox={mailbox} isBusy={isBusy} />
      ) : (
        <VirtualList
          contentKey={JSON.stringify(view)}
          rows={rows}
          renderRow={renderRow}
          estimatedRowHeight={ROW_HEIGHT}
          isRefreshing={isRefreshing}
          onRefresh={onRefresh}
          onEndReached={loadMore}
        />
      )}
      {selectedMessages.length > 0 && (
        <SelectionBar
          selectedCount={selectedMessages.length}
          listedCount={messages.length}
          actions={getActions(selectedMessages)}
          onSelectAll={() => selection.selectItems(messages.slice(0, LIMITS.mailSelectionCount))}
          onClear={clearSelection}
        />
      )}
      {actionSheet}
    </>
  );
};

export default MailboxContent;
