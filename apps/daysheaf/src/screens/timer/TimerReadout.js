import { HOUR_MS, SECOND_MS } from '@daysheaf/config';
import { formatCountdown } from '@daysheaf/core/clockDigits';
import { getRemainingMs } from '@daysheaf/core/timerState';
import { ProgressMeter, Stack, Text, useFormatter } from '@daysheaf/ui';
import { ClockDigits } from '@daysheaf/ui/clock';
import { StyleSheet } from 'react-native';
import { useTickingValue } from '../../shared/useTickingValue.js';
import { describeTimeSinceEnd, getElapsedUnitMs } from './timerTexts.js';
import { formatEndTime } from './useTimerSummary.js';

function getTickDelayMs(remainingMs) {
  if (remainingMs > 0) return remainingMs % SECOND_MS || SECOND_MS;
  const unitMs = getElapsedUnitMs(-remainingMs);
  return unitMs - (-remainingMs % unitMs);
}

/** The part of a timer's card that ticks. `children` stand beside the digits. */
const TimerReadout = ({ timer, children }) => {
  const formatter = useFormatter();
  const isPaused = timer.endAt === null;
  const remainingMs = useTickingValue(
    (nowMs) => getRemainingMs(timer, nowMs),
    (nowMs) => (isPaused ? null : getTickDelayMs(getRemainingMs(timer, nowMs))),
  );
  const secondCount = Math.max(Math.ceil(remainingMs / SECOND_MS), 0);
  const totalSecondCount = Math.ceil(timer.totalMs / SECOND_MS);
  const runningTone = secondCount > 0 ? 'text' : 'warning';

  return (
    <>
      <Stack direction="wrap" gap="xs" style={styles.row}>
        <ClockDigits
          size={timer.totalMs < 10 * HOUR_MS ? 40 : 32}
          tone={isPaused ? 'textMuted' : runningTone}
        >
          {formatCountdown(secondCount)}
        </ClockDigits>
        {children}
      </Stack>
      {secondCount > 0 ? (
        <ProgressMeter
          label={isPaused ? 'Paused' : `Ends ${formatEndTime(timer.endAt, formatter)}`}
          value={Math.min(secondCount, totalSecondCount)}
          total={totalSecondCount}
        />
      ) : (
        <Text variant="smallLabel" tone="warning">
          {describeTimeSinceEnd(-remainingMs, formatter)}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });

export default TimerReadout;
