import { shiftDate } from '@daysheaf/core';
import Chip from '../buttons/Chip.js';
import IconButton from '../buttons/IconButton.js';
import Stack from '../layout/Stack.js';
import ListGroup from '../lists/ListGroup.js';
import { useFormatter } from '../theme/FormatterContext.js';
import DateRow from './DateRow.js';
import FormField from './FormField.js';

const PRESETS = [
  { label: 'Today', days: 0 },
  { label: 'Tomorrow', days: 1 },
  { label: 'In a week', days: 7 },
];

/** An optional `YYYY-MM-DD` date, chosen from presets or from a month grid that expands inline. */
const DateField = ({ label, value, onChange }) => {
  const { today, formatDate } = useFormatter();
  return (
    <FormField label={label}>
      <ListGroup>
        <DateRow
          icon="calendar-outline"
          label={label}
          value={value}
          valueText={value ? formatDate(value, 'withYear') : 'No date'}
          onChange={onChange}
          accessory={
            value && (
              <IconButton
                icon="close"
                label={`Clear ${label.toLowerCase()}`}
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </ListGroup>
      <Stack role="radiogroup" aria-label={`${label} shortcuts`} direction="wrap">
        {PRESETS.map((preset) => {
          const date = shiftDate(today, { days: preset.days });
          return (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </Stack>
    </FormField>
  );
};

export default DateField;
