import { selectMailAccounts, selectMailSummary } from '@daysheaf/store';
import {
  loadDrafts,
  loadMailFolders,
  refreshMail,
  selectIsMailOffline,
  selectMailFolders,
} from '@daysheaf/store/mail';
import { Button, StatusMessage, TitleBar, useFormatter } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../../shared/loadingState.js';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import OutboxList from '../compose/OutboxList.js';
import { useCompose } from '../compose/useCompose.js';
import { getMailbox, MAILBOXES } from '../mailboxes.js';
import { describeUnreadCount } from '../mailTexts.js';
import MailboxSheet from './MailboxSheet.js';
import MailNotices from './MailNotices.js';
import MailToolbar from './MailToolbar.js';
import MailboxContent from './MailboxContent.js';
import { useMailView } from './useMailView.js';

const NoAccountMessage = () => {
  const { openTool } = useAppNavigation();
  if (useIsFirstSyncRunning()) return <StatusMessage title="Fetching your accounts" />;
  return (
    <StatusMessage
      icon="mail-outline"
      title="No mail account yet"
      description="Connect Gmail, Outlook, iCloud or any other account to read them all in one inbox."
    >
      <Button label="Add an account" onPress={() => openTool('accounts')} />
    </StatusMessage>
  );
};

function useSubtitle({ folderId, accountId }) {
  const formatter = useFormatter();
  const unreadCount = useSelector((state) => {
    const summary = folderId === 'inbox' ? selectMailSummary(state) : null;
    return accountId ? summary?.unreadCountsByAccount[accountId] : summary?.unreadCount;
  });
  const isOffline = useSelector(selectIsMailOffline);
  const parts = [describeUnreadCount(unreadCount, formatter), isOffline && 'Offline'];
  return parts.filter(Boolean).join(' · ') || undefined;
}

const MailScreen = () => {
  const dispatch = useReportingDispatch();
  const { composeNew } = useCompose();
  const { runAction, pendingName } = useAsyncAction();
  const [searchText, setSearchText] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [view, changeView] = useMailView(searchText?.trim() ?? '');
  const { folderId, accountId } = view;
  const hasAccount = useSelector((state) => selectMailAccounts(state).length > 0);
  const mailbox = getMailbox(
    folderId,
    useSelector((state) => selectMailFolders(state, accountId)),
  );
  // Without an account, `MailWork` does not run, but drafts can remain.
  useEffect(() => {
    if (!hasAccount) dispatch(loadDrafts());
  }, [dispatch, hasAccount]);
  const isOtherFolder = !MAILBOXES.has(folderId);
  useEffect(() => {
    if (isOtherFolder) dispatch(loadMailFolders());
  }, [dispatch, isOtherFolder]);
  const isRefreshing = pendingName !== null;
  const refreshView = () => runAction('refresh', () => dispatch(refreshMail(view)));

  const actions = [
    { icon: 'folder-open-outline', label: 'Mailboxes', onPress: () => setIsSheetOpen(true) },
    hasAccount &&
      folderId !== 'outbox' && {
        icon: 'refresh',
        label: 'Check for mail',
        isBusy: isRefreshing,
        onPress: refreshView,
      },
    hasAccount && {
      icon: 'create-outline',
      label: 'New message',
      isPrimary: true,
      onPress: () => composeNew({ accountId }),
    },
  ];
  const openMailbox = (changes) => {
    setIsSheetOpen(false);
    setSearchText(null);
    changeView({ isUnreadOnly: false, ...changes });
  };

  const renderContent = () => {
    if (folderId === 'outbox') return <OutboxList />;
    if (!hasAccount && folderId !== 'drafts') return <NoAccountMessage />;
    return (
      <>
        <MailToolbar
          view={view}
          searchText={searchText}
          onChangeView={changeView}
          onChangeSearchText={setSearchText}
        />
        <MailboxContent
          view={view}
          mailbox={mailbox}
          isRefreshing={isRefreshing}
          onRefresh={refreshView}
        />
      </>
    );
  };

  return (
    <>
      <TitleBar
        title={mailbox.name}
        subtitle={useSubtitle(view)}
        actions={actions.filter(Boolean)}
      />
      {folderId !== 'outbox' && (
        <MailNotices
          view={view}
          onRefresh={refreshView}
          onOpenOutbox={() => openMailbox({ folderId: 'outbox' })}
        />
      )}
      {renderContent()}
      {isSheetOpen && (
        <MailboxSheet view={view} onOpen={openMailbox} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export default MailScreen;
