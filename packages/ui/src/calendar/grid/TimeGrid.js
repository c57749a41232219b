import { HOUR_MS, SPACING } from '@daysheaf/config';
import {
  countBarLanes,
  getDayGridDragTimes,
  getTimeGridDragTimes,
  isDayLong,
  layoutDayGrid,
  layoutTimeGrid,
} from '@daysheaf/core/calendarLayout';
import { useMemo } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import Text from '../../general/Text.js';
import { createStylesHook } from '../../theme/ThemeProvider.js';
import DayHeadings from './DayHeadings.js';
import EventSurface from './EventSurface.js';
import GridLines from './GridLines.js';
import { MAX_GRID_FONT_SCALE, NARROW_DAY_WIDTH, useGridMetrics } from './gridMetrics.js';
import HourLabels from './HourLabels.js';
import { ClockChangeBand, NowLine } from './TimeMarkers.js';
import { useHourScroll } from './useHourScroll.js';

const MAX_ALL_DAY_ROW_COUNT = 3;
const MORNING_HOUR = 9;

function getInitialHour(days, nowMs) {
  const today = days.find(({ fromMs, toMs }) => nowMs >= fromMs && nowMs < toMs);
  return today ? Math.floor((nowMs - today.fromMs) / HOUR_MS) : MORNING_HOUR;
}

/** A day or a week: headings, the all-day row and 24 hours that open near the current one. */
const TimeGrid = ({ period, occurrences, nowMs, size }) => {
  const styles = useStyles();
  const { scale, rowHeight, hourHeight } = useGridMetrics();
  const { days, range } = period;
  const isNarrow = size.width < 8 * NARROW_DAY_WIDTH * scale;
  const gutterWidth = Math.round((isNarrow ? 24 : 56) * scale);
  const width = size.width - gutterWidth;
  const columns = { columnCount: days.length, columnWidth: width / days.length };
  // An event just before midnight keeps its minimum height.
  const hoursHeight = 24 * hourHeight + rowHeight;
  const { scrollProps, scrollTowards } = useHourScroll(
    hoursHeight,
    Math.max(0, getInitialHour(days, nowMs) * hourHeight - size.height / 4),
  );

  const [allDayRow, hours] = useMemo(() => {
    const geometry = { days, timeZone: range.timeZone, width, rowHeight };
    const dayLongOccurrences = occurrences.filter(isDayLong);
    const laneCount = countBarLanes(dayLongOccurrences, days);
    const weekHeight = Math.min(Math.max(laneCount, 1), MAX_ALL_DAY_ROW_COUNT) * rowHeight + 2;
    return [
      {
        occurrences: dayLongOccurrences,
        geometry: { ...geometry, weekHeight, headerHeight: 0 },
        height: weekHeight,
      },
      {
        occurrences: occurrences.filter((occurrence) => !isDayLong(occurrence)),
        geometry: { ...geometry, hourHeight },
      },
    ];
  }, [occurrences, days, range.timeZone, width, rowHeight, hourHeight]);

  return (
    <>
      <View style={[styles.header, { paddingLeft: gutterWidth }]}>
        <DayHeadings days={days} isNarrow={isNarrow} />
        {!isNarrow && (
          <Text
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.allDayLabel, { width: gutterWidth }]}
          >
            All day
          </Text>
        )}
        <EventSurface
          label="All day"
          {...allDayRow}
          layoutItems={layoutDayGrid}
          getDragTimes={getDayGridDragTimes}
        >
          <GridLines {...columns} />
        </EventSurface>
      </View>
      <ScrollView
        {...scrollProps}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        style={styles.viewport}
        contentContainerStyle={styles.hours}
      >
        <HourLabels width={gutterWidth} hourHeight={hourHeight} isNarrow={isNarrow} />
        <View>
          <EventSurface
            label="Hours"
            {...hours}
            height={hoursHeight}
            layoutItems={layoutTimeGrid}
            getDragTimes={getTimeGridDragTimes}
            scrollTowards={scrollTowards}
          >
            <ClockChangeBand geometry={hours.geometry} />
            <GridLines {...columns} rowCount={25} rowHeight={hourHeight} />
          </EventSurface>
          <NowLine nowMs={nowMs} geometry={hours.geometry} />
        </View>
      </ScrollView>
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colours.controlBorder },
  allDayLabel: {
    position: 'absolute',
    left: 0,
    bottom: 5,
    paddingRight: SPACING.sm,
    fontSize: 11,
    textAlign: 'right',
  },
  // Elements are reused for other events, so a browser must not keep one of them in place.
  viewport: { outlineOffset: -2, ...Platform.select({ web: { overflowAnchor: 'none' } }) },
  hours: { flexDirection: 'row' },
}));

export default TimeGrid;
