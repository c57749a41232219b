import { Button, ColourField, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import DeleteContainerDialog from './DeleteContainerDialog.js';
import RecordForm from './RecordForm.js';
import { useRecordForm } from './useRecordForm.js';

/**
 * Edits a record with a name and a colour that holds other records, which are deleted with it.
 * `content` is that of `DeleteContainerDialog`.
 */
const ContainerEditor = ({ collection, noun, content, record, onClose }) => {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useRecordForm({
    collection,
    record,
    convertToValues: ({ name = '', colour }) => ({ name, colour }),
    convertToFields: ({ name, colour }) => ({ name: name.trim(), colour }),
    onClose,
  });

  return (
    <RecordForm title={`${record ? 'Edit' : 'New'} ${noun}`} form={form}>
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        autoFocus={!record}
        autoComplete="off"
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={form.submit}
      />
      <ColourField
        label="Colour"
        value={form.values.colour}
        onChange={(colour) => form.setValues({ colour })}
      />
      {record && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={`Delete ${noun}`}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <DeleteContainerDialog
          {...{ collection, noun, content, record }}
          onDelete={form.discardAndClose}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </RecordForm>
  );
};

export default ContainerEditor;
