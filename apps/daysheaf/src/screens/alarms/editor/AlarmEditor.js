import { LIMITS } from '@daysheaf/config';
import { alarmCollection } from '@daysheaf/core';
import { Button, Notice, Stack, Text, TextField, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { describeWeekdays } from '../../../shared/describeWeekdays.js';
import RecordForm from '../../../shared/RecordForm.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import WeekdayField from '../../../shared/WeekdayField.js';
import AlarmTimeField from './AlarmTimeField.js';
import SoundField from './SoundField.js';
import TestRingButton from './TestRingButton.js';
import { useAlarmForm } from './useAlarmForm.js';

const AlarmEditor = ({ record, onClose }) => {
  const formatter = useFormatter();
  const { deleteWithUndo } = useUndoableActions();
  const form = useAlarmForm(record, onClose);
  const { values, errors, setValues } = form;

  const getInputProps = (name) => ({
    value: values[name],
    error: errors[name],
    autoComplete: 'off',
    onChangeText: (text) => setValues({ [name]: text }),
    onSubmitEditing: form.submit,
  });
  const countProps = { keyboardType: 'number-pad', selectTextOnFocus: true, style: styles.count };

  const deleteAlarm = () => {
    const title = record.label || alarmCollection.trash.formatUntitled(record, formatter);
    form.discardAndClose();
    deleteWithUndo([{ collection: 'alarms', id: record.id }], `Deleted “${title}”`);
  };

  return (
    <RecordForm title={record ? 'Edit alarm' : 'New alarm'} form={form}>
      <AlarmTimeField form={form} />
      <Stack>
        <WeekdayField
          label="Repeat"
          value={values.weekdays}
          onChange={(weekdays) => setValues({ weekdays })}
        />
        <Text variant="small" tone="textMuted">
          {describeWeekdays(values.weekdays, formatter) || 'Rings once, then switches off.'}
        </Text>
      </Stack>
      <TextField label="Label" placeholder="Alarm" {...getInputProps('label')} />
      <SoundField value={values.sound} onChange={(sound) => setValues({ sound })} />
      <Stack direction="wrap" gap="md" style={styles.counts}>
        <TextField
          label="Snooze minutes"
          placeholder={`1 to ${LIMITS.alarmSnoozeMinutes}`}
          {...countProps}
          {...getInputProps('snoozeMin')}
        />
        <TextField
          label="Maximum snoozes"
          placeholder={`0 to ${LIMITS.alarmSnoozeCount}`}
          {...countProps}
          {...getInputProps('maxSnoozes')}
        />
      </Stack>
      <Stack gap="ms">
        <Notice message="To ring, this alarm needs notifications allowed and your ringer on." />
        <TestRingButton label={values.label.trim()} sound={values.sound} />
      </Stack>
      {record && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete alarm"
          onPress={deleteAlarm}
        />
      )}
    </RecordForm>
  );
};

const styles = StyleSheet.create({
  counts: { alignItems: 'flex-start' },
  count: { flexGrow: 1, flexBasis: 140 },
});

export default AlarmEditor;
