import { selectDeviceCalendarState } from '@daysheaf/store';
import { Button, Dialog, Notice, Spinner, Text } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useLoadedValue } from '../../shared/useLoadedValue.js';

const createRequestText = (url) =>
  `Please approve Daysheaf for our organisation. It works with my own Outlook mail and calendar, with the delegated permissions Mail.ReadWrite, Mail.Send and Calendars.ReadWrite. You can review it here: ${url}`;

/** Offers a request to the administrator of a Microsoft tenant, and what to use meanwhile. */
const AdminConsentDialog = ({ onUseLink, onConnectCalendar, onClose }) => {
  const { functionsClient, clipboard } = useServices();
  const { permission } = useSelector(selectDeviceCalendarState);
  const { value, failure } = useLoadedValue(() => functionsClient.call('getAdminConsentUrl', {}));
  const [isCopied, setIsCopied] = useState(false);
  const requestText = value && createRequestText(value.url);

  return (
    <Dialog
      title="Your administrator has to approve Daysheaf"
      message="Send this request to your IT team, and connect again once they have approved it."
      actions={[
        { label: 'Use a link', onPress: onUseLink },
        { label: 'Close', onPress: onClose },
      ]}
      onClose={onClose}
    >
      {!requestText && !failure && <Spinner />}
      {failure && (
        <Notice
          severity="error"
          message={failure.message}
          action={{ label: 'Try again', onPress: failure.retry }}
        />
      )}
      {requestText && (
        <>
          <Text variant="small" numberOfLines={3} selectable>
            “{requestText}”
          </Text>
          <Button
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={isCopied ? 'Copied' : 'Copy request'}
            onPress={async () => setIsCopied(await clipboard.copyText(requestText))}
          />
        </>
      )}
      <Text variant="label" headingLevel={3}>
        Until then
      </Text>
      <Text variant="small" tone="textMuted">
        If Daysheaf is already approved for calendars, you can connect without mail.
      </Text>
      <Button variant="secondary" label="Connect calendar only" onPress={onConnectCalendar} />
      <Text variant="small" tone="textMuted">
        If your work calendar is in your phone’s Calendar app, turn on “Calendars on this device”{' '}
        {permission === 'unavailable' ? 'in Daysheaf on that phone' : 'under Accounts'}. Or publish
        it in Outlook under Settings, Calendar, Shared calendars, and follow its ICS link.
      </Text>
    </Dialog>
  );
};

export default AdminConsentDialog;
