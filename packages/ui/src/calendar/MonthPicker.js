import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { getMonthStart, listMonthWeeks } from '@daysheaf/core';
import { useState } from 'react';
import { View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Text from '../general/Text.js';
import { useFormatter } from '../theme/FormatterContext.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import MonthStepper from './MonthStepper.js';

/**
 * A month grid that selects one `YYYY-MM-DD` date. With `isInDialog` it also steps by years, and
 * keeps its height so that the buttons stay under the pointer.
 */
const MonthPicker = ({ value, isInDialog, onChange }) => {
  const styles = useStyles();
  const { today, firstWeekday, formatDate, formatDayNumber } = useFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));
  const weeks = listMonthWeeks(monthStart, firstWeekday);

  const renderDay = (date, columnIndex) => {
    if (!date) return <View key={columnIndex} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={columnIndex}
        role="radio"
        aria-label={formatDate(date, 'full')}
        aria-checked={isSelected}
        onPress={() => onChange(date)}
        style={[styles.cell, date === today && styles.today]}
        activeStyle={isSelected && styles.selected}
      >
        <Text tone={isSelected ? 'textOnAccent' : 'text'} maxFontSizeMultiplier={1.6}>
          {formatDayNumber(date)}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.picker}>
      <MonthStepper monthStart={monthStart} hasYearSteps={isInDialog} onChange={setMonthStart} />
      <View aria-hidden style={styles.week}>
        {weeks[1].map((date) => (
          <Text key={date} variant="smallLabel" tone="textMuted" isCentred style={styles.cell}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={formatDate(monthStart, 'month')}
        style={isInDialog && styles.sixWeeks}
      >
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  picker: { padding: SPACING.sm, gap: SPACING.xs },
  sixWeeks: { minHeight: 6 * LAYOUT.touchTarget },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.transparent,
    borderRadius: RADII.card,
  },
  today: { borderColor: colours.accent },
  selected: { backgroundColor: colours.accent },
}));

export default MonthPicker;
