import {
  changeNotificationSettings,
  selectNotificationSettings,
  selectNotificationStatus,
} from '@daysheaf/store';
import { Button, ListGroup, ListRow, Toggle } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useToolEntries } from '../../context/ToolsContext.js';
import { usePermissionProblem } from '../../shared/usePermissionProblem.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const SWITCHES = [
  { name: 'alarms', icon: 'alarm-outline', title: 'Ring alarms' },
  { name: 'reminders', icon: 'notifications-outline', title: 'Reminders and due tasks' },
  { name: 'events', icon: 'calendar-outline', title: 'Event alerts' },
];

const PermissionRow = () => {
  const { permission } = useSelector(selectNotificationStatus);
  const problem = usePermissionProblem();
  return (
    <ListRow
      icon={problem ? 'notifications-off-outline' : 'checkmark-circle-outline'}
      title="Permission"
      description={problem?.message ?? (permission ? 'Notifications are allowed' : 'Checking…')}
      accessory={problem?.action && <Button variant="plain" {...problem.action} />}
    />
  );
};

/** What notifies on this device. It needs no plan, so that an alarm can always be silenced. */
const NotificationsGroup = () => {
  const dispatch = useReportingDispatch();
  const { openExactAlarmSettings } = useServices().notifier;
  const settings = useSelector(selectNotificationSettings);
  return (
    <ListGroup title="Notifications on this device">
      <PermissionRow />
      {openExactAlarmSettings && (
        <ListRow
          icon="timer-outline"
          title="Exact timing"
          description="Keep “Alarms & reminders” allowed, or they can be up to an hour late"
          trailingIcon="open-outline"
          onPress={() => dispatch(() => openExactAlarmSettings())}
        />
      )}
      {SWITCHES.map(({ name, icon, title }) => (
        <ListRow
          key={name}
          icon={icon}
          title={title}
          accessory={
            <Toggle
              label={title}
              isOn={settings[name]}
              onChange={(isOn) => dispatch(changeNotificationSettings({ [name]: isOn }))}
            />
          }
        />
      ))}
      {useToolEntries('notificationSettingsRows').map(({ id, Row }) => (
        <Row key={id} />
      ))}
    </ListGroup>
  );
};

export default NotificationsGroup;
