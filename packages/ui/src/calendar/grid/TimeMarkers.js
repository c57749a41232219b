import { HOUR_MS } from '@daysheaf/config';
import { View } from 'react-native';
import Text from '../../general/Text.js';
import { createStylesHook } from '../../theme/ThemeProvider.js';

const DOT_SIZE = 10;

function getColumnFrame(dayIndex, timeOfDayMs, { days, width, hourHeight }) {
  const dayWidth = width / days.length;
  return { left: dayIndex * dayWidth, top: (timeOfDayMs / HOUR_MS) * hourHeight, width: dayWidth };
}

/** Marks the current time in today's column, if `geometry` has it. */
export const NowLine = ({ nowMs, geometry }) => {
  const styles = useStyles();
  const dayIndex = geometry.days.findIndex(({ fromMs, toMs }) => nowMs >= fromMs && nowMs < toMs);
  if (dayIndex < 0) return null;
  const { fromMs, clockChange } = geometry.days[dayIndex];
  const timeOfDayMs =
    nowMs >= clockChange?.instantMs
      ? clockChange.afterMs + nowMs - clockChange.instantMs
      : nowMs - fromMs;
  return (
    <View
      role="img"
      aria-label="Current time"
      style={[styles.line, getColumnFrame(dayIndex, timeOfDayMs, geometry)]}
    >
      <View style={styles.dot} />
    </View>
  );
};

/** Shades the hour that daylight saving skips or repeats, if `geometry` has one. */
export const ClockChangeBand = ({ geometry }) => {
  const styles = useStyles();
  const dayIndex = geometry.days.findIndex((day) => day.clockChange);
  if (dayIndex < 0) return null;
  const { beforeMs, afterMs } = geometry.days[dayIndex].clockChange;
  const frame = getColumnFrame(dayIndex, Math.min(beforeMs, afterMs), geometry);
  const height = (Math.abs(afterMs - beforeMs) / HOUR_MS) * geometry.hourHeight;
  return (
    <View style={[styles.band, frame, { height }]}>
      <Text
        variant="caption"
        tone="textMuted"
        isCentred
        allowFontScaling={false}
        style={styles.note}
      >
        {afterMs > beforeMs ? 'Clocks go forward' : 'Clocks go back'}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  line: { position: 'absolute', height: 2, pointerEvents: 'none', backgroundColor: colours.error },
  dot: {
    top: 1 - DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colours.error,
  },
  band: {
    position: 'absolute',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colours.chrome,
  },
  note: { fontSize: 11, lineHeight: 14 },
}));
