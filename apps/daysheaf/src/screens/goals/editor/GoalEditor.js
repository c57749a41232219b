import { goalCollection, shiftDate } from '@daysheaf/core';
import { formatAmountInput, parseAmount } from '@daysheaf/core/goals';
import { DateField, Stack, TextField, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import RecordForm from '../../../shared/RecordForm.js';
import TitleField from '../../../shared/TitleField.js';
import { useRecordForm } from '../../../shared/useRecordForm.js';
import RequiredDateField from './RequiredDateField.js';

const listDeadlinePresets = (today) => [
  { label: 'In a month', value: shiftDate(today, { months: 1 }) },
  { label: 'In 3 months', value: shiftDate(today, { months: 3 }) },
  { label: 'End of year', value: `${today.slice(0, 4)}-12-31` },
];

function validateValues({ target, startDate, deadline }, formatter) {
  const { amount, message } = parseAmount(target, formatter);
  return {
    ...(!(amount > 0) && { target: message ?? 'The target must be more than 0.' }),
    ...(deadline && deadline < startDate && { deadline: 'The deadline is before the start.' }),
  };
}

const GoalEditor = ({ record, onClose }) => {
  const formatter = useFormatter();
  const form = useRecordForm({
    collection: goalCollection,
    record,
    convertToValues: ({ title = '', target, unit, startDate = formatter.today, deadline }) => ({
      ...{ title, unit, startDate, deadline },
      target: target ? formatAmountInput(target, formatter) : '',
    }),
    convertToFields: ({ title, target, unit, startDate, deadline }) => ({
      ...{ startDate, deadline },
      title: title.trim(),
      target: parseAmount(target, formatter).amount,
      unit: unit.trim(),
    }),
    validateValues: (values) => validateValues(values, formatter),
    onClose,
  });
  const { values, errors, setValues, submit } = form;

  return (
    <RecordForm title={record ? 'Edit goal' : 'New goal'} form={form}>
      <TitleField form={form} autoFocus={!record} placeholder="Read more books" />
      <Stack direction="wrap" gap="ms" style={styles.row}>
        <TextField
          label="Target"
          value={values.target}
          // A valid number such as "0.5" begins with an invalid one.
          error={form.hasSubmitted ? errors.target : undefined}
          inputMode="decimal"
          autoComplete="off"
          style={styles.field}
          onChangeText={(target) => setValues({ target })}
          onSubmitEditing={submit}
        />
        <TextField
          label="Unit"
          value={values.unit}
          error={errors.unit}
          placeholder="books, km, £"
          autoCapitalize="none"
          autoComplete="off"
          style={styles.field}
          onChangeText={(unit) => setValues({ unit })}
          onSubmitEditing={submit}
        />
      </Stack>
      <RequiredDateField
        label="Start"
        value={values.startDate}
        valueText={formatter.formatDate(values.startDate, 'withYear')}
        onChange={(startDate) => setValues({ startDate })}
      />
      <DateField
        label="Deadline"
        value={values.deadline}
        error={validateValues(values, formatter).deadline}
        presets={listDeadlinePresets(formatter.today)}
        onChange={(deadline) => setValues({ deadline })}
      />
    </RecordForm>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 140 },
});

export default GoalEditor;
