import { addTimerMinute, restartTimer } from '@daysheaf/core/timer';
import { Icon, Stack, Text, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import AnswerButton from '../../shared/AnswerButton.js';
import RingingView from '../../shared/RingingView.js';
import { formatLength, getTimerTitle } from './timerTexts.js';
import { TIMER_SOUND } from './timerThunks.js';
import { useTimerActions } from './useTimerActions.js';

/** The ringing timer that ended first. The others of `timers` follow it, under the same sound. */
const RingingTimer = ({ timers }) => {
  const { formatTime } = useFormatter();
  const { stopTimers, updateTimer } = useTimerActions();
  const [timer, ...otherTimers] = [...timers].sort((left, right) => left.endAt - right.endAt);
  const title = getTimerTitle(timer);

  // The key gives each timer's buttons their own input delay.
  const answers = (
    <Stack key={timer.id} gap="md">
      {otherTimers.length > 0 && (
        <AnswerButton label="Stop all" onPress={() => stopTimers(timers.map(({ id }) => id))} />
      )}
      <Stack direction="row" gap="md" style={styles.pair}>
        <AnswerButton
          label="+1 min"
          style={styles.half}
          onPress={() => updateTimer(timer.id, addTimerMinute)}
        />
        <AnswerButton
          label="Restart"
          detail={formatLength(timer.durationMs)}
          style={styles.half}
          onPress={() => updateTimer(timer.id, restartTimer)}
        />
      </Stack>
      <AnswerButton label="Stop" isPrimary onPress={() => stopTimers([timer.id])} />
    </Stack>
  );

  return (
    <RingingView title={title} soundId={TIMER_SOUND} answers={answers}>
      <Icon name="hourglass-outline" size={48} tone="accent" />
      <Text variant="title" isCentred maxFontSizeMultiplier={1.2} style={styles.headline}>
        Time’s up
      </Text>
      <Stack gap="xs" aria-live="polite" style={styles.fullWidth}>
        <Text variant="headline" headingLevel={1} isCentred>
          {title}
        </Text>
        <Text tone="textMuted" isCentred>{`Ended at ${formatTime(timer.endAt)}`}</Text>
        {otherTimers.length > 0 && (
          <Text isCentred>{`Also ended: ${otherTimers.map(getTimerTitle).join(', ')}`}</Text>
        )}
      </Stack>
    </RingingView>
  );
};

const styles = StyleSheet.create({
  headline: { fontSize: 40, lineHeight: 48 },
  fullWidth: { width: '100%' },
  pair: { alignItems: 'stretch' },
  half: { flex: 1 },
});

export default RingingTimer;
