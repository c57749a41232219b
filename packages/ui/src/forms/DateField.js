import { shiftDate } from '@daysheaf/core';
import { useState } from 'react';
import Chip from '../buttons/Chip.js';
import IconButton from '../buttons/IconButton.js';
import MonthPicker from '../calendar/MonthPicker.js';
import Stack from '../layout/Stack.js';
import ListGroup from '../lists/ListGroup.js';
import ListRow from '../lists/ListRow.js';
import { useFormatter } from '../theme/FormatterContext.js';
import FormField from './FormField.js';

const PRESETS = [
  { label: 'Today', days: 0 },
  { label: 'Tomorrow', days: 1 },
  { label: 'In a week', days: 7 },
];

/** An optional `YYYY-MM-DD` date, chosen from presets or from a month grid that expands inline. */
const DateField = ({ label, value, onChange }) => {
  const { today, formatDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueText = value ? formatDate(value, 'withYear') : 'No date';

  const handleChange = (date) => {
    setIsExpanded(false);
    onChange(date);
  };

  return (
    <FormField label={label}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={valueText}
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
          accessory={
            value && (
              <IconButton
                icon="close"
                label={`Clear ${label.toLowerCase()}`}
                onPress={() => handleChange(null)}
              />
            )
          }
        />
        {isExpanded && <MonthPicker value={value} onChange={handleChange} />}
      </ListGroup>
      <Stack role="radiogroup" aria-label={`${label} shortcuts`} direction="wrap">
        {PRESETS.map((preset) => {
          const date = shiftDate(today, { days: preset.days });
          return (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={date === value}
              onPress={() => handleChange(date)}
            />
          );
        })}
      </Stack>
    </FormField>
  );
};

export default DateField;
