import {
  disableDeviceCalendar,
  enableDeviceCalendar,
  selectDeviceCalendarState,
} from '@daysheaf/store';
import { ListGroup, ListRow, Notice, Section, Toggle } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const TITLE = 'Calendars on this device';

/** The switch for the device's calendars. A device without any, such as a browser, shows nothing. */
const DeviceCalendarSection = () => {
  const dispatch = useReportingDispatch();
  const { openSystemSettings } = useServices().browser;
  const { permission, isEnabled } = useSelector(selectDeviceCalendarState);
  const enable = () => dispatch(enableDeviceCalendar());
  if (permission === 'unavailable') return null;

  return (
    <Section title="This device">
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title={TITLE}
          description="Their events never leave this device."
          accessory={
            <Toggle
              label={TITLE}
              isOn={isEnabled}
              onChange={(isOn) => (isOn ? enable() : dispatch(disableDeviceCalendar()))}
            />
          }
        />
      </ListGroup>
      {permission === 'denied' && (
        <Notice
          severity="warning"
          message="Daysheaf isn’t allowed to use this device’s calendars."
          action={{ label: 'Allow', onPress: enable }}
        />
      )}
      {permission === 'blocked' && (
        <Notice
          severity="warning"
          message="Give Daysheaf full access to calendars in this device’s settings."
          action={openSystemSettings && { label: 'Open settings', onPress: openSystemSettings }}
        />
      )}
    </Section>
  );
};

export default DeviceCalendarSection;
