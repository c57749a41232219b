import { selectSession } from '@daysheaf/store';
import { Button, ListGroup, ListRow, Notice, ScrollPage, Section, Text } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import MenuScreenTitleBar from '../../../shared/MenuScreenTitleBar.js';
import { useIsOnline } from '../../../shared/useIsOnline.js';
import ExportPanel from '../export/ExportPanel.js';
import { useExport } from '../export/useExport.js';
import ManageSubscriptionRow from '../ManageSubscriptionRow.js';
import DeleteAccountDialog from './DeleteAccountDialog.js';

const CONSEQUENCES = [
  {
    icon: 'albums-outline',
    title: 'Everything you keep in Daysheaf',
    description:
      'Tasks, notes, your own calendars, reminders, alarms, routines, goals, shopping lists, drafts and Trash.',
  },
  {
    icon: 'link-outline',
    title: 'Your connections to calendars and mail',
    description: 'The events and messages at Google, Microsoft, iCloud and elsewhere stay there.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Your sign-in, and the copies on your devices',
    description:
      'Each other device removes its copy and its alarms when Daysheaf is next online there.',
  },
];

const DeleteAccountScreen = () => {
  const isOnline = useIsOnline();
  const { user } = useSelector(selectSession);
  const exportState = useExport();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuScreenTitleBar title="Delete account" subtitle={user?.email} parentId="settings" />
      <ScrollPage>
        <ListGroup title="What is deleted">
          {CONSEQUENCES.map((row) => (
            <ListRow key={row.icon} {...row} />
          ))}
        </ListGroup>
        <Section title="Keep a copy first">
          <Text variant="small" tone="textMuted">
            An export holds your data in one file, which you can import into a new account.
          </Text>
          <ExportPanel buttonVariant="secondary" exportState={exportState} />
        </Section>
        <ListGroup title="Billing">
          <ListRow
            icon="warning-outline"
            title="Deleting doesn’t cancel a subscription"
            description="The store keeps charging you until you cancel it there."
          />
          <ManageSubscriptionRow />
        </ListGroup>
        <Section title="Delete for good">
          {!isOnline && (
            <Notice
              severity="warning"
              message="You’re offline. Connect to the internet to delete your account."
            />
          )}
          <Text variant="small" tone="textMuted">
            This can’t be undone. You can start again later with a new, empty account.
          </Text>
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete my account"
            isDisabled={!isOnline || exportState.status === 'running'}
            onPress={() => setIsConfirming(true)}
          />
        </Section>
      </ScrollPage>
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
};

export default DeleteAccountScreen;
