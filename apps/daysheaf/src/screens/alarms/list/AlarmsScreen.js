import { getAlarmTime } from '@daysheaf/core/alarmEdits';
import {
  changeNotificationSettings,
  selectClock,
  selectNotificationSettings,
  selectRecords,
  selectRings,
} from '@daysheaf/store';
import {
  Button,
  ListGroup,
  ListRow,
  ScrollPage,
  Stack,
  StatusMessage,
  TitleBar,
  Toggle,
  useFormatter,
} from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import DeliveryNotices from '../../../shared/DeliveryNotices.js';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import AlarmCard from './AlarmCard.js';

const DEVICE_SWITCH_LABEL = 'Ring on this device';

function useAlarmRows() {
  const { timeZone } = useSelector(selectClock);
  const ringsById = new Map(useSelector(selectRings).map((ring) => [ring.alarm.id, ring]));
  return useSelector((state) => selectRecords(state, 'alarms'))
    .map((alarm) => {
      const ring = ringsById.get(alarm.id);
      const time = getAlarmTime(alarm, { isOn: Boolean(ring), timeZone });
      return { alarm, ring, time, sortKey: `${time} ${alarm.createdAt} ${alarm.id}` };
    })
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

const AlarmsScreen = () => {
  const dispatch = useReportingDispatch();
  const { formatNumber } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const isLoaded = useIsAccountLoaded();
  const ringsHere = useSelector(selectNotificationSettings).alarms;
  const rows = useAlarmRows();
  const onCount = rows.filter(({ ring }) => ring).length;
  const openNewAlarm = () => openRecordEditor({ collection: 'alarms' });
  const setRingsHere = (alarms) => dispatch(changeNotificationSettings({ alarms }));

  const renderAlarms = () => {
    if (rows.length > 0) {
      return rows.map(({ sortKey, ...row }) => (
        <AlarmCard key={row.alarm.id} {...row} ringsHere={ringsHere} />
      ));
    }
    if (!isLoaded) return <StatusMessage />;
    return (
      <StatusMessage
        icon="alarm-outline"
        title="No alarms yet"
        description="Set one for tomorrow morning, or for the same days every week."
      >
        <Button label="Set an alarm" onPress={openNewAlarm} />
      </StatusMessage>
    );
  };

  return (
    <>
      <TitleBar
        title="Alarms"
        subtitle={
          rows.length > 0
            ? `${formatNumber(onCount)} of ${formatNumber(rows.length)} on`
            : undefined
        }
        actions={[{ icon: 'add', label: 'New alarm', isPrimary: true, onPress: openNewAlarm }]}
      />
      <ScrollPage contentStyle={styles.page}>
        <Stack style={rows.length === 0 && styles.page}>
          <DeliveryNotices kind="alarms" />
          {renderAlarms()}
        </Stack>
        <ListGroup>
          <ListRow
            icon={ringsHere ? 'volume-high-outline' : 'volume-mute-outline'}
            title={DEVICE_SWITCH_LABEL}
            description="Your other devices aren’t affected."
            accessory={
              <Toggle label={DEVICE_SWITCH_LABEL} isOn={ringsHere} onChange={setRingsHere} />
            }
          />
        </ListGroup>
      </ScrollPage>
    </>
  );
};

const styles = StyleSheet.create({ page: { flexGrow: 1 } });

export default AlarmsScreen;
