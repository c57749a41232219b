import {
  changeNotificationSettings,
  selectHasPhone,
  selectNotificationSettings,
} from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import NotificationBanner from './NotificationBanner.js';
import { AWAITING_PHONE_TEXT } from './usePhoneStatus.js';
import { useReportingDispatch } from './useReportingDispatch.js';

const KINDS = {
  alarms: { noun: 'Alarms', offSeverity: 'warning' },
  reminders: { noun: 'Reminders', offSeverity: 'info' },
};

/** What keeps `kind`, a key of the notification settings, from ringing on this device. */
const DeliveryNotices = ({ kind, style }) => {
  const dispatch = useReportingDispatch();
  const { isInPage } = useServices().notifier;
  const isEnabled = useSelector(selectNotificationSettings)[kind];
  const hasPhone = useSelector(selectHasPhone);
  const { noun, offSeverity } = KINDS[kind];

  if (!isEnabled) {
    const enableKind = () => dispatch(changeNotificationSettings({ [kind]: true }));
    return (
      <Notice
        severity={offSeverity}
        message={`${noun} don’t ring on this device.`}
        action={{ label: 'Turn on', onPress: enableKind }}
        style={style}
      />
    );
  }
  const phoneText = hasPhone ? '' : ` ${AWAITING_PHONE_TEXT}: sign in there to get them anywhere.`;
  const browserText = `${noun} ring here only while this tab stays open.${phoneText}`;
  return (
    <>
      <NotificationBanner style={style} />
      {isInPage && <Notice message={browserText} style={style} />}
    </>
  );
};

export default DeliveryNotices;
