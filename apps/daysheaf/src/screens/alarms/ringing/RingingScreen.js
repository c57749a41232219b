import { canSnooze, getAlarmSound, getLocalTime } from '@daysheaf/core';
import { selectClock } from '@daysheaf/store';
import { Icon, Notice, Text, useFormatter } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AnswerButton from '../../../shared/AnswerButton.js';
import RingingView from '../../../shared/RingingView.js';
import ClockTime from '../ClockTime.js';

/** A sounding alarm. */
const RingingScreen = ({ ring, hasSnoozeFailed, onAnswer }) => {
  const { alarm, snoozeCount } = ring;
  const { today, formatCount, formatDate } = useFormatter();
  const { nowMs, timeZone } = useSelector(selectClock);
  const title = alarm.label || 'Alarm';

  const answers = (
    <>
      {canSnooze(ring) && (
        <AnswerButton
          label={`Snooze ${alarm.snoozeMin} min`}
          detail={`${formatCount(alarm.maxSnoozes - snoozeCount, 'snooze')} left`}
          onPress={() => onAnswer('snooze')}
        />
      )}
      {!canSnooze(ring) && snoozeCount > 0 && (
        <Text tone="textMuted" isCentred>
          No snoozes left
        </Text>
      )}
      <AnswerButton label="Stop" isPrimary onPress={() => onAnswer('stop')} />
    </>
  );

  return (
    <RingingView title={title} soundId={getAlarmSound(alarm).id} answers={answers}>
      <Icon name="alarm-outline" size={48} tone="accent" />
      <View style={styles.clock}>
        <ClockTime time={getLocalTime(nowMs, timeZone)} size={72} />
        <Text tone="textMuted">{formatDate(today, 'long')}</Text>
      </View>
      <Text variant="headline" headingLevel={1} isCentred style={styles.fullWidth}>
        {title}
      </Text>
      {hasSnoozeFailed && (
        <Notice
          severity="error"
          message="The alarm couldn’t be snoozed. Try again, or stop it."
          style={styles.fullWidth}
        />
      )}
    </RingingView>
  );
};

const styles = StyleSheet.create({ clock: { alignItems: 'center' }, fullWidth: { width: '100%' } });

export default RingingScreen;
