import { shoppingListCollection } from '@daysheaf/core';
import { deleteShoppingList, selectShoppingEntries } from '@daysheaf/store/shopping';
import { Button, Dialog, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import NameDialog from '../../../shared/NameDialog.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';

const DeleteListDialog = ({ list, onDelete, onClose }) => {
  const { formatCount } = useFormatter();
  const { dispatchWithUndo } = useUndoableActions();
  const count = useSelector((state) => selectShoppingEntries(state, list.id).entriesByKey.size);
  const itemsText = count > 0 ? ` and its ${formatCount(count, 'item')}` : '';
  const deleteList = () => {
    dispatchWithUndo(deleteShoppingList(list.id), `Deleted “${list.name}”`);
    onDelete();
  };
  return (
    <Dialog
      title={`Delete “${list.name}”?`}
      message={`This deletes the list${itemsText} on all your devices.`}
      actions={[
        { label: 'Keep', onPress: onClose },
        { label: 'Delete', variant: 'destructive', onPress: deleteList },
      ]}
      onClose={onClose}
    />
  );
};

/** Renames or deletes `list`. */
const EditListDialog = ({ list, onDelete, onClose }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <NameDialog collection={shoppingListCollection} noun="list" record={list} onClose={onClose}>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete list"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteListDialog list={list} onDelete={onDelete} onClose={() => setIsConfirming(false)} />
      )}
    </NameDialog>
  );
};

export default EditListDialog;
