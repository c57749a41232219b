import { mailSettingsCollection, validateFields } from '@daysheaf/core';
import { saveRecords } from '@daysheaf/store';
import { selectMailSettings } from '@daysheaf/store/mail';
import { Dialog, Notice, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';

/** Edits the name and the signature with which an account sends. */
const SignatureDialog = ({ account, onClose }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();
  const { senderName, signature } = useSelector((state) => selectMailSettings(state, account.id));
  const [edits, setEdits] = useState({});
  const fields = { senderName, signature, ...edits };
  const errors = validateFields(mailSettingsCollection, fields);

  const getInputProps = (name) => ({
    value: fields[name],
    error: errors[name],
    onChangeText: (text) => setEdits({ ...edits, [name]: text }),
  });
  const saveSettings = () => {
    if (Object.keys(errors).length > 0) return;
    runAction('save', async () => {
      await dispatch(
        saveRecords([{ collection: mailSettingsCollection.name, id: account.id, fields }]),
      );
      onClose();
    });
  };

  return (
    <Dialog
      title="Name and signature"
      message={`For mail sent from ${account.address}.`}
      footer={failure && <Notice severity="error" message={failure.message} />}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', isBusy: pendingName !== null, onPress: saveSettings },
      ]}
      onClose={onClose}
    >
      <TextField
        label="Your name"
        autoComplete="name"
        autoFocus
        onSubmitEditing={saveSettings}
        {...getInputProps('senderName')}
      />
      <TextField label="Signature" multiline {...getInputProps('signature')} />
    </Dialog>
  );
};

export default SignatureDialog;
