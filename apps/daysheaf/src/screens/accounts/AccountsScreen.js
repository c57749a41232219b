import { selectAccess, selectAccounts } from '@daysheaf/store';
import {
  ListGroup,
  ListRow,
  Notice,
  ScrollPage,
  Section,
  Spinner,
  useFormatter,
} from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import MenuScreenTitleBar from '../../shared/MenuScreenTitleBar.js';
import AccountCard from './AccountCard.js';
import DeviceCalendarSection from './DeviceCalendarSection.js';
import { PROVIDERS } from './providers.js';
import { useAccountConnection } from './useAccountConnection.js';

const NoAccountsRow = () =>
  useIsFirstSyncRunning() ? (
    <ListRow leading={<Spinner />} title="Fetching your accounts" />
  ) : (
    <ListRow
      icon="link-outline"
      title="No accounts yet"
      description="Connect work, family and personal accounts to see their mail and calendars in one place."
    />
  );

const ProviderList = ({ pendingId, onConnect }) => (
  <ListGroup>
    {Object.entries(PROVIDERS).map(([provider, { title, description, icon }]) => (
      <ListRow
        key={provider}
        {...(pendingId === provider ? { leading: <Spinner /> } : { icon })}
        title={title}
        description={description}
        aria-label={`Add ${title}`}
        trailingIcon="add"
        onPress={() => onConnect(provider)}
      />
    ))}
  </ListGroup>
);

/** The connected accounts. Without a plan they can still be renamed and disconnected. */
const AccountsScreen = () => {
  const { formatCount } = useFormatter();
  const { openTool } = useAppNavigation();
  const { connect, pendingId, connectionDialog } = useAccountConnection();
  const accounts = useSelector(selectAccounts);
  const hasPlan = useSelector(selectAccess) === 'granted';
  const isFinishing = pendingId === 'result';

  return (
    <>
      <MenuScreenTitleBar
        title="Accounts"
        subtitle={accounts.length > 0 && formatCount(accounts.length, 'account')}
      />
      <ScrollPage>
        <Section title="Connected">
          {(isFinishing || accounts.length === 0) && (
            <ListGroup>
              {isFinishing ? (
                <ListRow leading={<Spinner />} title="Connecting" />
              ) : (
                <NoAccountsRow />
              )}
            </ListGroup>
          )}
          {accounts.map((account) => (
            <AccountCard
              key={account.id}
              account={account}
              hasPlan={hasPlan}
              isConnecting={pendingId === account.id}
              onConnect={(options) => connect(account.provider, { ...options, account })}
            />
          ))}
        </Section>
        <DeviceCalendarSection />
        <Section title="Add an account">
          {hasPlan ? (
            <ProviderList pendingId={pendingId} onConnect={connect} />
          ) : (
            <Notice
              message="Connecting and syncing accounts needs a plan."
              action={{ label: 'See plans', onPress: () => openTool('today') }}
            />
          )}
        </Section>
      </ScrollPage>
      {connectionDialog}
    </>
  );
};

export default AccountsScreen;
