import { formatCentiseconds } from '@daysheaf/core/clockDigits';
import { getLap } from '@daysheaf/core/stopwatch';
import { Stack, Text, useFormatter } from '@daysheaf/ui';
import { ClockDigits } from '@daysheaf/ui/clock';
import { Platform, StyleSheet, View } from 'react-native';
import { describeCentiseconds } from './describeCentiseconds.js';
import { useDecimalMark } from './useDecimalMark.js';
import { useElapsedMs } from './useElapsedMs.js';

// An upper bound of the mean character width, as a share of the font size.
const CHARACTER_WIDTH = 0.6;
const LAP_LINE_HEIGHT = 34;

const LapText = (textProps) => (
  <Text
    variant="subtitle"
    tone="textMuted"
    maxFontSizeMultiplier={1.4}
    style={styles.lapText}
    {...textProps}
  />
);

/** The elapsed time, sized to `width`, and the unfinished lap. Nothing else renders per frame. */
const StopwatchDigits = ({ stopwatch, width }) => {
  const formatter = useFormatter();
  const decimalMark = useDecimalMark();
  const { number, duration, total } = getLap(stopwatch.laps, useElapsedMs(stopwatch));
  const digits = formatCentiseconds(total, decimalMark);
  // A label that changed in each frame would interrupt a screen reader.
  const describeTime = (count) =>
    describeCentiseconds(stopwatch.startedAt === null ? count : count - (count % 100), formatter);

  return (
    <View style={[styles.box, { width, height: Math.ceil(width / 4) + LAP_LINE_HEIGHT }]}>
      <ClockDigits
        size={Math.floor(width / (CHARACTER_WIDTH * digits.length))}
        aria-label={describeTime(total)}
      >
        {digits}
      </ClockDigits>
      <Stack direction="row" style={styles.lapLine}>
        <LapText aria-live="polite">
          {number > 1 ? `Lap ${formatter.formatNumber(number)}` : ''}
        </LapText>
        {number > 1 && (
          <LapText role="group" aria-label={describeTime(duration)}>
            {formatCentiseconds(duration, decimalMark)}
          </LapText>
        )}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  // With a fixed size, a change of the digits lays out nothing outside this box.
  box: { justifyContent: 'flex-end', ...Platform.select({ web: { contain: 'strict' } }) },
  lapText: { fontVariant: ['tabular-nums'] },
  lapLine: { height: LAP_LINE_HEIGHT, justifyContent: 'center' },
});

export default StopwatchDigits;
