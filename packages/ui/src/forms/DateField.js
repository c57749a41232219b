import { shiftDate } from '@daysheaf/core';
import IconButton from '../buttons/IconButton.js';
import ListGroup from '../lists/ListGroup.js';
import { useFormatter } from '../theme/FormatterContext.js';
import ChipGroup from './ChipGroup.js';
import DateRow from './DateRow.js';
import FormField from './FormField.js';

const PRESETS = [
  { label: 'Today', days: 0 },
  { label: 'Tomorrow', days: 1 },
  { label: 'In a week', days: 7 },
];

/**
 * An optional `YYYY-MM-DD` date, chosen from presets or from a month grid that expands inline.
 * `presets`, each `{label, value}`, replace the default ones.
 */
const DateField = ({ label, value, error, presets, onChange }) => {
  const { today, formatDate } = useFormatter();
  return (
    <FormField label={label} error={error}>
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
      <ChipGroup
        label={`${label} shortcuts`}
        options={
          presets ??
          PRESETS.map((preset) => ({
            label: preset.label,
            value: shiftDate(today, { days: preset.days }),
          }))
        }
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
};

export default DateField;
