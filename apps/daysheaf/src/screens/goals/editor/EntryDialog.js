import { Dialog, Notice, useLatestHandler } from '@daysheaf/ui';
import { useDiscardDialog } from '../../../shared/useDiscardDialog.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import EntryFields from './EntryFields.js';
import { useEntryForm } from './useEntryForm.js';

/** Edits `entry` of `goal`, or without one, logs progress. */
const EntryDialog = ({ goal, entry, onClose }) => {
  const { deleteWithUndo } = useUndoableActions();
  const form = useEntryForm({ goal, entry, onClose });
  const { requestClose, discardDialog } = useDiscardDialog(form);
  const setValues = useLatestHandler(form.setValues);
  const submit = useLatestHandler(form.submit);

  const deleteEntry = () => {
    form.discardAndClose();
    deleteWithUndo([{ collection: 'goalEntries', id: entry.id }], 'Entry deleted');
  };

  return (
    <Dialog
      title={entry ? 'Edit entry' : 'Log progress'}
      message={goal.title}
      footer={form.failure && <Notice severity="error" message={form.failure.message} />}
      actions={[
        entry && { label: 'Delete', variant: 'destructive', onPress: deleteEntry },
        { label: 'Cancel', onPress: requestClose },
        { label: 'Save', variant: 'primary', onPress: submit },
      ].filter(Boolean)}
      onClose={requestClose}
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
      {discardDialog}
    </Dialog>
  );
};

export default EntryDialog;
