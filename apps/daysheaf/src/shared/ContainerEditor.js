import { selectRecords } from '@daysheaf/store';
import { Button, ColourField, Dialog, TextField, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import RecordForm from './RecordForm.js';
import { useRecordForm } from './useRecordForm.js';
import { useUndoableActions } from './useUndoableActions.js';

const DeleteDialog = ({ collection, noun, content, record, onDelete, onClose }) => {
  const { formatCount } = useFormatter();
  const { deleteWithUndo } = useUndoableActions();
  const contentReferences = useSelector((state) => selectRecords(state, content.collection))
    .filter((item) => item[content.fieldName] === record.id)
    .map(({ id }) => ({ collection: content.collection, id }));

  const deleteContainer = () => {
    onDelete();
    deleteWithUndo(
      [...contentReferences, { collection: collection.name, id: record.id }],
      `Deleted “${record.name}”`,
    );
  };

  return (
    <Dialog
      title={`Delete “${record.name}”?`}
      message={`This deletes the ${noun} and its ${formatCount(contentReferences.length, content.noun)} on all your devices.`}
      actions={[
        { label: 'Keep', onPress: onClose },
        { label: 'Delete', variant: 'destructive', onPress: deleteContainer },
      ]}
      onClose={onClose}
    />
  );
};

/**
 * Edits a record with a name and a colour that holds other records, which are deleted with it.
 * `content` has their `collection` name, their `noun` and the `fieldName` that refers to it.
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
        <DeleteDialog
          {...{ collection, noun, content, record }}
          onDelete={form.discardAndClose}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </RecordForm>
  );
};

export default ContainerEditor;
