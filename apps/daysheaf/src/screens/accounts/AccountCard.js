import { SPACING } from '@daysheaf/config';
import { hasCalendar, hasMail } from '@daysheaf/core';
import {
  refreshCalendars,
  selectMailSummary,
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
import { findMissingService, PROVIDERS } from './providers.js';
import RenameAccountDialog from './RenameAccountDialog.js';

function describeSkippedEvents({ name, skippedEventCount, skippedEvents }, formatCount) {
  return [
    `${formatCount(skippedEventCount, 'event')} in “${name}” couldn’t be read.`,
    ...skippedEvents.map(({ title, explanation }) => `${title || 'Untitled'}: ${explanation}`),
  ].join('\n');
}

function listCalendarWarnings(account, calendars, formatCount) {
  if (account.status === 'error') {
    return [`Calendars aren’t updating. ${describeProviderFailure(account.failureReason)}`];
  }
  return calendars
    .filter(({ accountId }) => accountId === account.id)
    .flatMap((calendar) => [
      calendar.failureReason &&
        `“${calendar.name}” isn’t updating. ${describeProviderFailure(calendar.failureReason)}`,
      calendar.skippedEventCount > 0 && describeSkippedEvents(calendar, formatCount),
    ])
    .filter(Boolean);
}

// The top bar already says when the device is offline.
const listMailWarnings = ({ failureReason }) =>
  failureReason && failureReason !== 'offline'
    ? [`Mail isn’t updating. ${describeProviderFailure(failureReason)}`]
    : [];

/** One connected account with the status of its services. Syncing and connecting need `hasPlan`. */
const AccountCard = ({ account, hasPlan, isConnecting, onConnect }) => {
  const { id, provider, label, address, status, lastSyncAt } = account;
  const dispatch = useDispatch();
  const { formatCount, formatInstant } = useFormatter();
  const calendars = useSelector((state) => selectRecords(state, 'providerCalendars'));
  const isSyncing = useSelector((state) => selectSyncingAccountIds(state).includes(id));
  const unsentCount = useSelector((state) => selectUnsentCommandCount(state, id));
  const mailSummary = useSelector(selectMailSummary);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const needsReconnect = status === 'needsReauth';

  const missingService = findMissingService(account);
  // An administrator may have approved only the calendar scope.
  const reconnect = () => onConnect({ omitsMail: !hasMail(account) });

  const mailStatus = (hasMail(account) && mailSummary?.accounts[id]) || {};
  const mailText = mailStatus.syncedAt
    ? `Last checked: ${formatInstant(mailStatus.syncedAt)}`
    : 'Not checked yet';
  const syncText = lastSyncAt ? `Last synced: ${formatInstant(lastSyncAt)}` : 'Not synced yet';
  const warnings = [
    ...listMailWarnings(mailStatus),
    ...listCalendarWarnings(account, calendars, formatCount),
  ];
  const details = [
    [PROVIDERS[provider].title, address !== label && address].filter(Boolean).join(' · '),
    hasMail(account) && `Mail · ${mailText}`,
    hasCalendar(account) && `Calendar · ${isSyncing ? 'Syncing…' : syncText}`,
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
          hasCalendar(account) &&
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
          action={hasPlan && { label: 'Reconnect', isBusy: isConnecting, onPress: reconnect }}
          isBanner
        />
      ) : (
        warnings.map((message, index) => (
          <Notice key={index} severity="warning" message={message} isBanner />
        ))
      )}
      <Stack direction="wrap" style={styles.actions}>
        {hasPlan && missingService && (
          <Button
            variant="plain"
            label={`Add ${missingService}`}
            isBusy={isConnecting}
            onPress={() => onConnect({ omitsMail: false })}
          />
        )}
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
