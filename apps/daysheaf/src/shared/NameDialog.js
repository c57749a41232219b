import { Dialog, Notice, TextField } from '@daysheaf/ui';
import { useRecordForm } from './useRecordForm.js';

/** Renames `record`, or creates one in `collection` and passes its id to `onCreate`. */
const NameDialog = ({ collection, noun, record, onCreate, onClose, children }) => {
  const form = useRecordForm({
    collection,
    record,
    convertToValues: ({ name }) => ({ name: record ? name : '' }),
    convertToFields: ({ name }) => ({ name: name.trim() }),
    onCreate,
    onClose,
  });
  return (
    <Dialog
      title={`${record ? 'Edit' : 'New'} ${noun}`}
      actions={[
        { label: 'Cancel', onPress: form.discardAndClose },
        { label: 'Save', isDisabled: form.isSaving, onPress: form.submit },
      ]}
      onClose={onClose}
    >
      {form.failure && <Notice severity="error" message={form.failure.message} />}
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        autoFocus
        autoComplete="off"
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={form.submit}
      />
      {children}
    </Dialog>
  );
};

export default NameDialog;
