import { ListGroup, SelectRow, useFormatter } from '@daysheaf/ui';
import { useServices } from '../../context/ServicesContext.js';
import { useToolEntries } from '../../context/ToolsContext.js';
import { listWeekdays } from '../../shared/describeWeekdays.js';
import { useProfile } from '../../shared/useProfile.js';

const TIME_FORMAT_OPTIONS = [
  { value: '12h', label: '12-hour', description: '3:30 PM' },
  { value: '24h', label: '24-hour', description: '15:30' },
];

/** A choice among `options`, or null for the device's own `deviceValue`. */
const LocaleRow = ({ options, deviceValue, ...rowProps }) => {
  const deviceLabel = options.find(({ value }) => value === deviceValue).label;
  const automaticOption = {
    value: null,
    label: 'Automatic',
    description: `${deviceLabel} on this device`,
  };
  return (
    <SelectRow
      {...rowProps}
      options={[automaticOption, ...options]}
      valueText={rowProps.value === null ? `Automatic (${deviceLabel})` : undefined}
    />
  );
};

const DateTimeGroup = () => {
  const { formatDate } = useFormatter();
  const deviceSettings = useServices().locale.getSettings();
  const [profile, updateProfile] = useProfile();
  const weekdays = listWeekdays({ firstWeekday: 1, formatDate });
  return (
    <ListGroup title="Time and calendar">
      <LocaleRow
        icon="time-outline"
        label="Time format"
        options={TIME_FORMAT_OPTIONS}
        value={profile.timeFormat}
        deviceValue={deviceSettings.uses24HourClock ? '24h' : '12h'}
        onChange={(timeFormat) => updateProfile({ timeFormat })}
      />
      <LocaleRow
        icon="today-outline"
        label="First day of the week"
        options={weekdays.map(({ weekday, name }) => ({ value: weekday, label: name }))}
        value={profile.firstWeekday}
        deviceValue={deviceSettings.firstWeekday}
        onChange={(firstWeekday) => updateProfile({ firstWeekday })}
      />
      {useToolEntries('settingsRows').map(({ id, Row }) => (
        <Row key={id} />
      ))}
    </ListGroup>
  );
};

export default DateTimeGroup;
