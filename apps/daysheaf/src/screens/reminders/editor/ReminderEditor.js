import { Button, ListGroup, ListRow, Toggle } from '@daysheaf/ui';
import RecordForm from '../../../shared/RecordForm.js';
import TitleField from '../../../shared/TitleField.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import RuleFields from './RuleFields.js';
import TimeFields from './TimeFields.js';
import { useReminderForm } from './useReminderForm.js';

const PauseField = ({ isPaused, onChange }) => (
  <ListGroup>
    <ListRow
      icon="pause-circle-outline"
      title="Paused"
      description="No notifications until you resume it."
      accessory={<Toggle label="Paused" isOn={isPaused} onChange={onChange} />}
    />
  </ListGroup>
);

const ReminderEditor = ({ record, onClose }) => {
  const form = useReminderForm(record, onClose);
  const { values, setValues } = form;
  const { deleteWithUndo } = useUndoableActions();

  const deleteReminder = () => {
    form.discardAndClose();
    deleteWithUndo([{ collection: 'reminders', id: record.id }], `Deleted “${record.title}”`);
  };

  return (
    <RecordForm title={record ? 'Edit reminder' : 'New reminder'} form={form}>
      <TitleField form={form} placeholder="Remind me to…" autoFocus={!record} />
      <TimeFields form={form} />
      <RuleFields form={form} />
      {record && (
        <>
          <PauseField
            isPaused={!values.active}
            onChange={(isPaused) => setValues({ active: !isPaused })}
          />
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete reminder"
            onPress={deleteReminder}
          />
        </>
      )}
    </RecordForm>
  );
};

export default ReminderEditor;
