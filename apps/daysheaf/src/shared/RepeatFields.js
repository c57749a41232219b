import { SPACING } from '@daysheaf/config';
import { createAllDayTimes, getWeekday, shiftDate } from '@daysheaf/core';
import {
  DateRow,
  FormField,
  ListGroup,
  ListRow,
  SelectRow,
  TextField,
  useFormatter,
} from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { convertToRepeat } from './repeatValues.js';
import WeekdayField from './WeekdayField.js';

const CUSTOM_FREQUENCY = 'custom';
const FREQUENCIES = [
  { value: 'none', label: 'Doesn’t repeat' },
  { value: 'daily', label: 'Daily', units: 'Days' },
  { value: 'weekly', label: 'Weekly', units: 'Weeks' },
  { value: 'monthly', label: 'Monthly', units: 'Months' },
  { value: 'yearly', label: 'Yearly', units: 'Years' },
];
const END_MODES = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After a number of times' },
];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

function listMonthlyModes(startDate, formatDate) {
  const day = Number(startDate.slice(8));
  const ordinal = ORDINALS[Math.floor((day - 1) / 7)];
  const weekdayName = formatDate(startDate, 'weekday');
  const isLastWeekday = shiftDate(startDate, { days: 7 }).slice(0, 7) !== startDate.slice(0, 7);
  return [
    { value: 'day', label: `Day ${day}`, isAvailable: true },
    { value: 'weekday', label: `The ${ordinal ?? 'fifth'} ${weekdayName}`, isAvailable: ordinal },
    { value: 'lastWeekday', label: `The last ${weekdayName}`, isAvailable: isLastWeekday },
  ];
}

const NumberRow = ({ label, value, onChange }) => (
  <ListRow
    title={label}
    accessory={
      <TextField
        label={label}
        isLabelHidden
        value={value}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={onChange}
        style={styles.number}
      />
    }
  />
);

const createDefaultRepeat = (date) =>
  convertToRepeat({ rule: null, times: createAllDayTimes(date) });

/**
 * How a record repeats. `repeat` is null while it keeps a rule that these fields cannot express.
 * `children` are further rows of a repeating record.
 */
const RepeatFields = ({ repeat, customText, startDate, hidesDays, error, onChange, children }) => {
  const { formatDate } = useFormatter();
  const [hasCustomRule] = useState(repeat === null);
  const changeRepeat = (changes) =>
    onChange({ ...(repeat ?? createDefaultRepeat(startDate)), ...changes });
  const frequency = repeat?.frequency ?? CUSTOM_FREQUENCY;
  const units = FREQUENCIES.find(({ value }) => value === frequency)?.units;

  return (
    <FormField error={error}>
      <ListGroup>
        <SelectRow
          label="Repeat"
          options={[
            ...FREQUENCIES,
            ...(hasCustomRule ? [{ value: CUSTOM_FREQUENCY, label: customText ?? 'Custom' }] : []),
          ]}
          value={frequency}
          onChange={(value) =>
            value === CUSTOM_FREQUENCY ? onChange(null) : changeRepeat({ frequency: value })
          }
        />
        {units && (
          <NumberRow
            label={`${units} between repeats`}
            value={repeat.interval}
            onChange={(interval) => changeRepeat({ interval })}
          />
        )}
        {units && children}
        {frequency === 'weekly' && !hidesDays && (
          <WeekdayField
            label="Repeat on"
            isLabelHidden
            value={repeat.weekdays.length > 0 ? repeat.weekdays : [getWeekday(startDate)]}
            style={styles.weekdays}
            onChange={(weekdays) => changeRepeat({ weekdays })}
          />
        )}
        {frequency === 'monthly' && !hidesDays && (
          <SelectRow
            label="Repeat on"
            options={listMonthlyModes(startDate, formatDate).filter(
              ({ value, isAvailable }) => isAvailable || value === repeat.monthlyMode,
            )}
            value={repeat.monthlyMode}
            onChange={(monthlyMode) => changeRepeat({ monthlyMode })}
          />
        )}
        {units && (
          <SelectRow
            label="Repeat ends"
            options={END_MODES}
            value={repeat.endMode}
            onChange={(endMode) => changeRepeat({ endMode })}
          />
        )}
        {units && repeat.endMode === 'date' && (
          <DateRow
            overline="Last day"
            label="Last day"
            value={repeat.endDate}
            valueText={formatDate(repeat.endDate, 'withYear')}
            onChange={(endDate) => changeRepeat({ endDate })}
          />
        )}
        {units && repeat.endMode === 'count' && (
          <NumberRow
            label="Number of times"
            value={repeat.count}
            onChange={(count) => changeRepeat({ count })}
          />
        )}
      </ListGroup>
    </FormField>
  );
};

const styles = StyleSheet.create({
  weekdays: { padding: SPACING.ms },
  number: { width: 72, margin: SPACING.xs, marginVertical: SPACING.sm },
});

export default RepeatFields;
