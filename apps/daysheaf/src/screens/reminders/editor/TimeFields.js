import { parseTimeOfDay } from '@daysheaf/core';
import { listReminderPresets } from '@daysheaf/core/reminderEdits';
import { selectClock } from '@daysheaf/store';
import { ChipGroup, DateRow, FormField, ListGroup, TimeField, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';

const PRESET_LABELS = {
  quarterHour: 'In 15 min',
  hour: 'In 1 hour',
  evening: 'This evening',
  tomorrow: 'Tomorrow morning',
  nextWeek: 'Next Monday',
};

/** When a reminder fires, or when its repeats start. */
const TimeFields = ({ form: { values, errors, hasSubmitted, setValues, submit } }) => {
  const { formatDate, formatTimeOfDay } = useFormatter();
  const presets = listReminderPresets(useSelector(selectClock));
  const time = parseTimeOfDay(values.time);
  const dateLabel = values.freq ? 'Start date' : 'Date';

  return (
    <>
      <ChipGroup
        label="Shortcuts"
        options={presets.map((preset) => ({ value: preset, label: PRESET_LABELS[preset.id] }))}
        value={presets.find((preset) => preset.date === values.date && preset.time === time)}
        onChange={(preset) => setValues({ date: preset.date, time: formatTimeOfDay(preset.time) })}
      />
      <FormField label={dateLabel}>
        <ListGroup>
          <DateRow
            icon="calendar-outline"
            label={dateLabel}
            value={values.date}
            valueText={formatDate(values.date, 'full')}
            onChange={(date) => setValues({ date })}
          />
        </ListGroup>
      </FormField>
      <TimeField
        label="Time"
        value={values.time}
        error={hasSubmitted ? errors.time : undefined}
        onChangeText={(text) => setValues({ time: text })}
        onSubmitEditing={submit}
      />
    </>
  );
};

export default TimeFields;
