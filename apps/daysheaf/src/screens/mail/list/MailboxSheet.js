import { selectMailAccounts, selectMailSummary } from '@daysheaf/store';
import {
  loadMailFolders,
  selectDrafts,
  selectMailFolders,
  selectOutbox,
} from '@daysheaf/store/mail';
import { BottomSheet, ListGroup, ListRow, useFormatter } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import SignatureDialog from '../compose/SignatureDialog.js';
import { getMailbox, MAILBOXES } from '../mailboxes.js';

const MailboxRow = ({ mailbox: { name, icon }, isCurrent, ...rowProps }) => (
  <ListRow
    icon={icon}
    title={name}
    tone={isCurrent ? 'accent' : undefined}
    trailingIcon={isCurrent ? 'checkmark' : undefined}
    aria-current={isCurrent}
    {...rowProps}
  />
);

const AccountGroup = ({ account, view, onOpen, onEditSignature }) => {
  const folders = useSelector((state) => selectMailFolders(state, account.id));
  return (
    <ListGroup title={account.label}>
      {folders.map(({ id }) => (
        <MailboxRow
          key={id}
          mailbox={getMailbox(id, folders)}
          isCurrent={id === view.folderId && account.id === view.accountId}
          onPress={() => onOpen({ folderId: id, accountId: account.id })}
        />
      ))}
      <ListRow
        icon="pencil-outline"
        title="Name and signature"
        aria-label={`Name and signature of ${account.label}`}
        trailingIcon="chevron-forward"
        onPress={onEditSignature}
      />
    </ListGroup>
  );
};

/** The mailboxes of all accounts, then each account's other folders and its signature. */
const MailboxSheet = ({ view, onOpen, onClose }) => {
  const dispatch = useDispatch();
  const { formatNumber } = useFormatter();
  const accounts = useSelector(selectMailAccounts);
  const [signatureAccount, setSignatureAccount] = useState(null);
  useEffect(() => {
    dispatch(loadMailFolders());
  }, [dispatch]);

  const describeCount = (count, suffix) => (count > 0 ? `${formatNumber(count)} ${suffix}` : null);
  const descriptions = {
    inbox: describeCount(useSelector(selectMailSummary)?.unreadCount, 'unread'),
    drafts: describeCount(useSelector(selectDrafts).length, 'on this device'),
    outbox: describeCount(useSelector(selectOutbox).length, 'waiting'),
  };
  return (
    <BottomSheet title="Mailboxes" onClose={onClose}>
      <ListGroup>
        {[...MAILBOXES].map(([id, mailbox]) => (
          <MailboxRow
            key={id}
            mailbox={mailbox}
            description={descriptions[id]}
            isCurrent={id === view.folderId}
            onPress={() => onOpen({ folderId: id, accountId: null })}
          />
        ))}
      </ListGroup>
      {accounts.map((account) => (
        <AccountGroup
          key={account.id}
          account={account}
          view={view}
          onOpen={onOpen}
          onEditSignature={() => setSignatureAccount(account)}
        />
      ))}
      {signatureAccount && (
        <SignatureDialog account={signatureAccount} onClose={() => setSignatureAccount(null)} />
      )}
    </BottomSheet>
  );
};

export default MailboxSheet;
