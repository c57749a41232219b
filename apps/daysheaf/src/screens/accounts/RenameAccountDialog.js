import { accountCollection, validateFields } from '@daysheaf/core';
import { renameAccount } from '@daysheaf/store';
import { Dialog, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../shared/useAsyncAction.js';

const RenameAccountDialog = ({ account, onClose }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [text, setText] = useState(account.label);
  const label = text.trim();
  const errors = validateFields(accountCollection, { label });

  const saveLabel = () => {
    if (errors.label) return;
    runAction('rename', async () => {
      await dispatch(renameAccount({ accountId: account.id, label }));
      onClose();
    });
  };

  return (
    <Dialog
      title="Rename account"
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', isBusy: pendingName !== null, onPress: saveLabel },
      ]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={errors.label ?? failure?.message}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        onChangeText={setText}
        onSubmitEditing={saveLabel}
      />
    </Dialog>
  );
};

export default RenameAccountDialog;
