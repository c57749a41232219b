import { FONT_FAMILIES, SECOND_MS } from '@daysheaf/config';
import { getStepElapsedMs } from '@daysheaf/core/runProgress';
import { Text } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext.js';
import { formatCountdown } from '../formatCountdown.js';
import { formatSeconds } from '../routineTexts.js';

function useElapsedSeconds(run) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    if (run.pausedAt !== null) return undefined;
    let timer;
    const scheduleTick = () => {
      const delayMs = SECOND_MS - (getStepElapsedMs(run, clock.now()) % SECOND_MS);
      timer = setTimeout(() => {
        setNowMs(clock.now());
        scheduleTick();
      }, delayMs);
    };
    scheduleTick();
    return () => clearTimeout(timer);
  }, [clock, run]);
  return Math.floor(getStepElapsedMs(run, nowMs) / SECOND_MS);
}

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

/** The current step's time. It needs a new `key` whenever `stepStartedAt` changes. */
const StepTimer = ({ run }) => {
  const { durationSec } = run.steps[run.stepIndex];
  const { digits, tone, caption } = describeTime(durationSec, useElapsedSeconds(run));
  return (
    <View>
      <Text role="timer" tone={tone} isCentred maxFontSizeMultiplier={1} style={styles.digits}>
        {digits}
      </Text>
      <Text aria-live="polite" tone="textMuted" isCentred>
        {run.pausedAt === null ? caption : 'Paused'}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  digits: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 64,
    lineHeight: 76,
    fontVariant: ['tabular-nums'],
  },
});

export default StepTimer;
