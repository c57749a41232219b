import { findNextOccurrence } from '@daysheaf/core';
import { selectClock, selectLiveRecord, selectTaskLists } from '@daysheaf/store';
import {
  Button,
  FormField,
  ListGroup,
  SegmentedControl,
  SelectRow,
  Text,
  TextField,
  useFormatter,
} from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import RecordForm from '../../../shared/RecordForm.js';
import TitleField from '../../../shared/TitleField.js';
import { PRIORITIES } from '../priorities.js';
import { convertToOption, describeDueAt, INBOX } from '../taskTexts.js';
import { useSubtasks } from '../useSubtasks.js';
import { useTaskActions } from '../useTaskActions.js';
import DurationField from './DurationField.js';
import ReminderField from './ReminderField.js';
import ScheduleFields from './ScheduleFields.js';
import SubtasksField from './SubtasksField.js';
import TagsField from './TagsField.js';
import { useTaskForm } from './useTaskForm.js';

const ListField = ({ listId, onChange }) => {
  const lists = useSelector(selectTaskLists);
  if (lists.length === 0) return null;
  return (
    <ListGroup>
      <SelectRow
        label="List"
        options={[INBOX, ...lists].map(convertToOption)}
        value={lists.some(({ id }) => id === listId) ? listId : INBOX.id}
        onChange={onChange}
      />
    </ListGroup>
  );
};

const SkipButton = ({ task, form }) => {
  const formatter = useFormatter();
  const { skipOccurrence } = useTaskActions();
  const nextOccurrence = findNextOccurrence(task, useSelector(selectClock));
  if (!nextOccurrence || task.done) return null;
  return (
    <Button
      variant="secondary"
      icon="play-skip-forward-outline"
      label={`Skip to ${describeDueAt(nextOccurrence, formatter)}`}
      isDisabled={form.isDirty}
      onPress={() => {
        form.discardAndClose();
        skipOccurrence(task);
      }}
    />
  );
};

const TaskEditor = ({ record, onClose }) => {
  const form = useTaskForm(record, onClose);
  const { values, errors, setValues } = form;
  const { deleteTasks } = useTaskActions();
  const subtasks = useSubtasks(record?.id);
  const parent = useSelector((state) => selectLiveRecord(state, 'tasks', record?.parentId));
  const isTopLevel = !parent && !record?.completionOf;

  const deleteTask = () => {
    form.discardAndClose();
    deleteTasks([record]);
  };

  return (
    <RecordForm title={record ? 'Edit task' : 'New task'} form={form}>
      {parent && (
        <Text variant="small" tone="textMuted">
          Part of “{parent.title}”
        </Text>
      )}
      <TitleField form={form} autoFocus={!record} />
      {(isTopLevel || subtasks.length > 0) && <SubtasksField form={form} subtasks={subtasks} />}
      <ScheduleFields form={form} canRepeat={isTopLevel || Boolean(record.repeat)} />
      <ReminderField form={form} record={record} />
      {record && <SkipButton task={record} form={form} />}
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
      {!parent && <ListField listId={values.listId} onChange={(listId) => setValues({ listId })} />}
      <TagsField form={form} />
      <DurationField form={form} />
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
