import { SECOND_MS } from '@daysheaf/config';
import { formatSeconds } from '@daysheaf/core';
import { formatCountdown } from '@daysheaf/core/clockDigits';
import { getStepElapsedMs } from '@daysheaf/core/runProgress';
import { Text } from '@daysheaf/ui';
import { ClockDigits } from '@daysheaf/ui/clock';
import { View } from 'react-native';
import { useTickingValue } from '../../../shared/useTickingValue.js';

const useElapsedSeconds = (run) =>
  useTickingValue(
    (nowMs) => Math.floor(getStepElapsedMs(run, nowMs) / SECOND_MS),
    (nowMs) =>
      run.pausedAt === null ? SECOND_MS - (getStepElapsedMs(run, nowMs) % SECOND_MS) : null,
  );

function describeTime(durationSec, elapsedSeconds) {
  if (!durationSec) {
    return {
      digits: formatCountdown(elapsedSeconds),
      tone: 'textMuted',
      caption: 'Take your time',
    };
  }
  const remainingSeconds = durationSec - elapsedSeconds;
  const digits = (remainingSeconds < 0 ? '+' : '') + formatCountdown(Math.abs(remainingSeconds));
  return remainingSeconds > 0
    ? { digits, tone: 'accent', caption: `of ${formatSeconds(durationSec)}` }
    : { digits, tone: 'warning', caption: 'Time’s up' };
}

/** The current step's time. */
const StepTimer = ({ run }) => {
  const { durationSec } = run.steps[run.stepIndex];
  const { digits, tone, caption } = describeTime(durationSec, useElapsedSeconds(run));
  return (
    <View>
      <ClockDigits tone={tone}>{digits}</ClockDigits>
      <Text aria-live="polite" tone="textMuted" isCentred>
        {run.pausedAt === null ? caption : 'Paused'}
      </Text>
    </View>
  );
};

export default StepTimer;
