import { joinDueAt, parseTimeOfDay, splitDueAt, taskCollection } from '@daysheaf/core';
import { selectProfile } from '@daysheaf/store';
import {
  Button,
  DateField,
  FormField,
  INVALID_TIME_MESSAGE,
  SegmentedControl,
  TextField,
  TimeField,
  useFormatter,
} from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import RecordForm from '../../shared/RecordForm.js';
import { useRecordForm } from '../../shared/useRecordForm.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import { PRIORITIES } from './priorities.js';

const LATER_TIME_PRESETS = ['12:00', '18:00'];

function convertToValues({ title = '', notes, priority, dueAt }, { timeZone, formatTimeOfDay }) {
  const { date, time } = splitDueAt(dueAt, timeZone);
  return { title, notes, priority, dueDate: date, dueTime: time ? formatTimeOfDay(time) : '' };
}

function convertToFields({ title, notes, priority, dueDate, dueTime }, { timeZone }) {
  const dueAt = joinDueAt({ date: dueDate, time: parseTimeOfDay(dueTime) }, timeZone);
  return { title: title.trim(), notes, priority, dueAt };
}

const validateValues = ({ dueTime }) =>
  dueTime.trim() === '' || parseTimeOfDay(dueTime) ? {} : { dueTime: INVALID_TIME_MESSAGE };

const TaskEditor = ({ record, onClose }) => {
  const formatter = useFormatter();
  const { wakeTime } = useSelector(selectProfile);
  const { deleteWithUndo } = useUndoableActions();
  const form = useRecordForm({
    collection: taskCollection,
    record,
    convertToValues: (fields) => convertToValues(fields, formatter),
    convertToFields: (values) => convertToFields(values, formatter),
    validateValues,
    onClose,
  });
  const { values, errors, setValues } = form;

  const deleteTask = () => {
    form.discardAndClose();
    deleteWithUndo([{ collection: 'tasks', id: record.id }], `Deleted “${record.title}”`);
  };

  return (
    <RecordForm title={record ? 'Edit task' : 'New task'} form={form}>
      <TextField
        label="Title"
        value={values.title}
        error={errors.title}
        autoFocus={!record}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(title) => setValues({ title })}
        onSubmitEditing={form.submit}
      />
      <DateField
        label="Due date"
        value={values.dueDate}
        onChange={(dueDate) => setValues(dueDate ? { dueDate } : { dueDate, dueTime: '' })}
      />
      {values.dueDate && (
        <TimeField
          label="Time"
          placeholder="Any time"
          value={values.dueTime}
          error={form.hasSubmitted ? errors.dueTime : undefined}
          presets={[...new Set([wakeTime, ...LATER_TIME_PRESETS])]}
          onChangeText={(dueTime) => setValues({ dueTime })}
          onSubmitEditing={form.submit}
        />
      )}
      <FormField label="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITIES}
          value={values.priority}
          onChange={(priority) => setValues({ priority })}
        />
      </FormField>
      <TextField
        label="Notes"
        value={values.notes}
        error={errors.notes}
        multiline
        onChangeText={(notes) => setValues({ notes })}
      />
      {record && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete task"
          onPress={deleteTask}
        />
      )}
    </RecordForm>
  );
};

export default TaskEditor;
