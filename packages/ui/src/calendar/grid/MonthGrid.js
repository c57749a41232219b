import { RADII } from '@daysheaf/config';
import { getDayGridDragTimes, layoutDayGrid } from '@daysheaf/core/calendarLayout';
import { useContext, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import Text from '../../general/Text.js';
import { useFormatter } from '../../theme/FormatterContext.js';
import { createStylesHook } from '../../theme/ThemeProvider.js';
import EventSurface from './EventSurface.js';
import { GridContext } from './GridContext.js';
import GridLines from './GridLines.js';
import { MAX_GRID_FONT_SCALE, NARROW_DAY_WIDTH, useGridMetrics } from './gridMetrics.js';

const MIN_ROW_COUNT = 2;

/**
 * The weeks of a month, with as many events in a cell as its height allows. A narrow cell is too
 * small for two actions, so a tap on it opens the day rather than a new event.
 */
const MonthGrid = ({ period, occurrences, size }) => {
  const styles = useStyles();
  const { today, formatDate, formatDayNumber } = useFormatter();
  const { onOpenDay } = useContext(GridContext);
  const { scale, rowHeight } = useGridMetrics();
  const { days, range } = period;
  const { width } = size;
  const dayWidth = width / 7;
  const isNarrow = dayWidth < NARROW_DAY_WIDTH * scale;
  const weekCount = days.length / 7;
  const headerHeight = rowHeight + 2;
  const weekHeight = Math.max(
    Math.floor((size.height - rowHeight) / weekCount),
    headerHeight + MIN_ROW_COUNT * rowHeight,
  );
  const geometry = useMemo(
    () => ({
      days,
      timeZone: range.timeZone,
      width,
      weekHeight,
      headerHeight,
      rowHeight,
      hasOverflowInHeader: isNarrow,
    }),
    [days, range.timeZone, width, weekHeight, headerHeight, rowHeight, isNarrow],
  );

  const renderDayNumber = ({ date }, index) => {
    const isInMonth = date.slice(0, 7) === period.date.slice(0, 7);
    const left = (index % 7) * dayWidth + (isNarrow ? 1 : 4);
    const top = Math.floor(index / 7) * weekHeight + 2;
    return (
      <Text
        key={index}
        role="button"
        aria-label={formatDate(date, 'full')}
        aria-current={date === today ? 'date' : undefined}
        variant={isInMonth ? 'captionLabel' : 'caption'}
        tone={isInMonth ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        onPress={() => onOpenDay(date)}
        style={[styles.number, date === today && styles.today, { left, top, width: rowHeight }]}
      >
        {formatDayNumber(date)}
      </Text>
    );
  };

  return (
    <>
      <View aria-hidden style={[styles.weekdays, { height: rowHeight }]}>
        {days.slice(0, 7).map(({ date }, index) => (
          <Text
            key={index}
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.weekday, isNarrow && styles.narrowWeekday]}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <ScrollView showsVerticalScrollIndicator={false} alwaysBounceVertical={false}>
        <EventSurface
          label={formatDate(period.date, 'month')}
          occurrences={occurrences}
          geometry={geometry}
          height={weekCount * weekHeight}
          layoutItems={layoutDayGrid}
          getDragTimes={getDayGridDragTimes}
          onTap={isNarrow ? ({ start }) => onOpenDay(start) : undefined}
        >
          <GridLines
            columnCount={7}
            columnWidth={dayWidth}
            rowCount={weekCount}
            rowHeight={weekHeight}
          />
          {days.map(renderDayNumber)}
        </EventSurface>
      </ScrollView>
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  weekdays: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  weekday: { flex: 1, paddingLeft: 8 },
  narrowWeekday: { paddingLeft: 5 },
  number: { position: 'absolute', lineHeight: 24, borderRadius: RADII.round, textAlign: 'center' },
  today: { color: colours.textOnAccent, backgroundColor: colours.accent },
}));

export default MonthGrid;
