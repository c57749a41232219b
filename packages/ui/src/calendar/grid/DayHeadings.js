import { RADII, SPACING } from '@daysheaf/config';
import { useContext } from 'react';
import { View } from 'react-native';
import Touchable from '../../buttons/Touchable.js';
import Text from '../../general/Text.js';
import { useFormatter } from '../../theme/FormatterContext.js';
import { createStylesHook } from '../../theme/ThemeProvider.js';
import { GridContext } from './GridContext.js';
import { MAX_GRID_FONT_SCALE } from './gridMetrics.js';

/** The dates above the columns of the time grid. In a week, each opens its day. */
const DayHeadings = ({ days, isNarrow }) => {
  const styles = useStyles();
  const { today, formatDate, formatDayNumber } = useFormatter();
  const { onOpenDay } = useContext(GridContext);

  if (days.length === 1) {
    const [{ date }] = days;
    return (
      <Text
        variant="smallLabel"
        tone={date === today ? 'accent' : 'text'}
        headingLevel={2}
        style={styles.singleDay}
      >
        {`${date === today ? 'Today · ' : ''}${formatDate(date, 'long')}`}
      </Text>
    );
  }
  return (
    <View style={styles.week}>
      {days.map(({ date }, index) => (
        <Touchable
          key={index}
          aria-label={formatDate(date, 'full')}
          aria-current={date === today ? 'date' : undefined}
          onPress={() => onOpenDay(date)}
          style={[styles.day, !isNarrow && styles.wideDay]}
        >
          <Text
            variant={isNarrow ? 'caption' : 'small'}
            tone={date === today ? 'accent' : 'textMuted'}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
          <Text
            variant="label"
            tone={date === today ? 'textOnAccent' : 'text'}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.number, date === today && styles.today]}
          >
            {formatDayNumber(date)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  singleDay: { padding: SPACING.sm },
  week: { flexDirection: 'row' },
  day: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center', paddingVertical: 2 },
  wideDay: { flexDirection: 'row', gap: SPACING.xs },
  number: { minWidth: 28, lineHeight: 28, borderRadius: RADII.round, textAlign: 'center' },
  today: { backgroundColor: colours.accent },
}));

export default DayHeadings;
