import { SPACING } from '@daysheaf/config';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../general/Text.js';
import { useFormatter } from '../../theme/FormatterContext.js';
import { MAX_GRID_FONT_SCALE } from './gridMetrics.js';

/** The hours beside the time grid. When narrow, they lose their minutes and wrap before AM or PM. */
const HourLabels = ({ width, hourHeight, isNarrow }) => {
  const { uses24HourClock, formatTimeOfDay } = useFormatter();
  const formatHour = (hour) => {
    const text = formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`);
    if (uses24HourClock && !isNarrow) return text;
    return text.replace(':00', '').replace(' ', isNarrow ? '\n' : ' ');
  };

  return (
    <View aria-hidden style={{ width }}>
      {Array.from({ length: 23 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[
            styles.label,
            isNarrow ? styles.narrow : styles.wide,
            { top: (index + 0.9) * hourHeight },
          ]}
        >
          {formatHour(index + 1)}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  label: { position: 'absolute', width: '100%', lineHeight: 12 },
  wide: { paddingRight: SPACING.sm, fontSize: 11, textAlign: 'right' },
  narrow: { fontSize: 10, textAlign: 'center' },
});

export default memo(HourLabels);
