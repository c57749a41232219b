import { parseTimerDuration, validateTimerName } from '@daysheaf/core/timer';
import { Stack, Text, TextField, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import FormDialog from '../../shared/FormDialog.js';
import { useDraftForm } from '../../shared/useDraftForm.js';
import { getFieldProps } from './getFieldProps.js';

const UNIT_LABELS = { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' };
const EMPTY_VALUES = { hours: '', minutes: '', seconds: '', name: '' };

function validateValues(values, locale) {
  const name = validateTimerName(values.name.trim());
  return { ...parseTimerDuration(values, locale).errors, ...(name && { name }) };
}

const NewTimerDialog = ({ onStart, onClose }) => {
  const locale = useFormatter();
  const form = useDraftForm({
    draftId: 'countdowns:new',
    convertToValues: () => EMPTY_VALUES,
    convertToFields: (values) => ({
      name: values.name.trim(),
      durationMs: parseTimerDuration(values, locale).durationMs,
    }),
    validate: ({ values }) => validateValues(values, locale),
    // A timer runs even if storage refuses it, so a form that stayed open would start a second one.
    onSave: async ({ fields }) => void onStart(fields),
    onClose,
  });
  const { name: nameError, ...durationErrors } = form.errors;

  return (
    <FormDialog title="New timer" submitLabel="Start" form={form}>
      <Stack>
        <Stack direction="row">
          {Object.entries(UNIT_LABELS).map(([unit, label]) => (
            <TextField
              key={unit}
              label={label}
              placeholder="0"
              keyboardType="number-pad"
              selectTextOnFocus
              autoFocus={unit === 'minutes'}
              aria-invalid={unit in durationErrors || 'duration' in durationErrors}
              style={styles.unit}
              {...getFieldProps(form, unit)}
            />
          ))}
        </Stack>
        {Object.values(durationErrors).map((message) => (
          <Text key={message} role="alert" variant="small" tone="error">
            {message}
          </Text>
        ))}
      </Stack>
      <TextField
        label="Name"
        placeholder="Optional"
        error={nameError}
        {...getFieldProps(form, 'name')}
      />
    </FormDialog>
  );
};

const styles = StyleSheet.create({ unit: { flex: 1 } });

export default NewTimerDialog;
