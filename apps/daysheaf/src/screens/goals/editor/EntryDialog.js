import { useLatestHandler } from '@daysheaf/ui';
import FormDialog from '../../../shared/FormDialog.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import EntryFields from './EntryFields.js';
import { useEntryForm } from './useEntryForm.js';

/** Edits `entry` of `goal`, or without one, logs progress. */
const EntryDialog = ({ goal, entry, onClose }) => {
  const { deleteWithUndo } = useUndoableActions();
  const form = useEntryForm({ goal, entry, onClose });
  const setValues = useLatestHandler(form.setValues);
  const submit = useLatestHandler(form.submit);

  const deleteEntry = () => {
    form.discardAndClose();
    deleteWithUndo([{ collection: 'goalEntries', id: entry.id }], 'Entry deleted');
  };

  return (
    <FormDialog
      title={entry ? 'Edit entry' : 'Log progress'}
      message={goal.title}
      actions={entry && [{ label: 'Delete', variant: 'destructive', onPress: deleteEntry }]}
      form={form}
    >
      <EntryFields
        goal={goal}
        isNew={!entry}
        values={form.values}
        // A valid number such as "0.5" begins with an invalid one.
        amountError={form.hasSubmitted ? form.errors.amount : undefined}
        dateError={form.errors.date}
        onChange={setValues}
        onSubmit={submit}
      />
    </FormDialog>
  );
};

export default EntryDialog;
