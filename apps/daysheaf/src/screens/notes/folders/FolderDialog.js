import { noteFolderCollection } from '@daysheaf/core';
import { Dialog, Notice, TextField } from '@daysheaf/ui';
import { useRecordForm } from '../../../shared/useRecordForm.js';

/** Renames `folder`, or creates one and passes its id to `onCreate`. */
const FolderDialog = ({ folder, onCreate, onClose, children }) => {
  const form = useRecordForm({
    collection: noteFolderCollection,
    record: folder,
    convertToValues: ({ name = '' }) => ({ name }),
    convertToFields: ({ name }) => ({ name: name.trim() }),
    onCreate,
    onClose,
  });
  return (
    <Dialog
      title={folder ? 'Edit folder' : 'New folder'}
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

export default FolderDialog;
