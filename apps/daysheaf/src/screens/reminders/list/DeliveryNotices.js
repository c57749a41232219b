import { SPACING } from '@daysheaf/config';
import { changeNotificationSettings, selectNotificationSettings } from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import BrowserNotice from '../../../shared/BrowserNotice.js';
import NotificationBanner from '../../../shared/NotificationBanner.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

/** What keeps reminders from ringing on this device. */
const DeliveryNotices = () => {
  const dispatch = useReportingDispatch();
  const isEnabled = useSelector((state) => selectNotificationSettings(state).reminders);
  const enableReminders = () => dispatch(changeNotificationSettings({ reminders: true }));
  return isEnabled ? (
    <>
      <NotificationBanner style={styles.notice} />
      <BrowserNotice noun="Reminders" style={styles.notice} />
    </>
  ) : (
    <Notice
      message="Reminders don’t ring on this device."
      action={{ label: 'Turn on', onPress: enableReminders }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({ notice: { marginTop: SPACING.ms } });

export default DeliveryNotices;
