import { SPACING } from '@daysheaf/config';
import {
  refreshCalendars,
  selectRecords,
  selectSyncingAccountIds,
  selectUnsentCommandCount,
} from '@daysheaf/store';
import { Button, Card, IconButton, ListRow, Notice, Stack, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeProviderFailure } from '../../shared/describeProviderFailure.js';
import DisconnectDialog from './DisconnectDialog.js';
import { PROVIDERS } from './providers.js';
import RenameAccountDialog from './RenameAccountDialog.js';

function describeSkippedEvents({ name, skippedEventCount, skippedEvents }, formatCount) {
  return [
    `${formatCount(skippedEventCount, 'event')} in “${name}” couldn’t be read.`,
    ...skippedEvents.map(({ title, explanation }) => `${title || 'Untitled'}: ${explanation}`),
  ].join('\n');
}

function listWarnings(account, calendars, formatCount) {
  if (account.status === 'error') return [describeProviderFailure(account.failureReason)];
  return calendars
    .filter(({ accountId }) => accountId === account.id)
    .flatMap((calendar) => [
      calendar.failureReason &&
        `“${calendar.name}” isn’t updating. ${describeProviderFailure(calendar.failureReason)}`,
      calendar.skippedEventCount > 0 && describeSkippedEvents(calendar, formatCount),
    ])
    .filter(Boolean);
}

/** One connected account with its status. Syncing and reconnecting need `hasPlan`. */
const AccountCard = ({ account, hasPlan, isReconnecting, onReconnect }) => {
  const { id, provider, label, address, status, lastSyncAt } = account;
  const dispatch = useDispatch();
  const { formatCount, formatInstant } = useFormatter();
  const calendars = useSelector((state) => selectRecords(state, 'providerCalendars'));
  const isSyncing = useSelector((state) => selectSyncingAccountIds(state).includes(id));
  const unsentCount = useSelector((state) => selectUnsentCommandCount(state, id));
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const needsReconnect = status === 'needsReauth';

  const syncText = lastSyncAt ? `Last synced: ${formatInstant(lastSyncAt)}` : 'Not synced yet';
  const details = [
    [PROVIDERS[provider].title, address !== label && address].filter(Boolean).join(' · '),
    isSyncing ? 'Syncing…' : syncText,
    unsentCount > 0 && `${formatCount(unsentCount, 'change')} not sent yet`,
  ];

  return (
    <Card role="group" aria-label={label}>
      <ListRow
        icon={PROVIDERS[provider].icon}
        title={label}
        description={details.filter(Boolean).join('\n')}
        accessory={
          hasPlan &&
          !needsReconnect && (
            <IconButton
              icon="refresh"
              label="Sync now"
              isBusy={isSyncing}
              onPress={() => dispatch(refreshCalendars({ accountId: id }))}
            />
          )
        }
      />
      {needsReconnect ? (
        <Notice
          severity="error"
          message="Access has expired."
          action={hasPlan && { label: 'Reconnect', isBusy: isReconnecting, onPress: onReconnect }}
          isBanner
        />
      ) : (
        listWarnings(account, calendars, formatCount).map((message, index) => (
          <Notice key={index} severity="warning" message={message} isBanner />
        ))
      )}
      <Stack direction="wrap" style={styles.actions}>
        <Button variant="plain" label="Rename" onPress={() => setDialogName('rename')} />
        <Button
          variant="destructive"
          label="Disconnect"
          onPress={() => setDialogName('disconnect')}
        />
      </Stack>
      {dialogName === 'rename' && <RenameAccountDialog account={account} onClose={closeDialog} />}
      {dialogName === 'disconnect' && (
        <DisconnectDialog account={account} unsentCount={unsentCount} onClose={closeDialog} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', padding: SPACING.xs } });

export default AccountCard;
